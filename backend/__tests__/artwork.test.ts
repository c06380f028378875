import { contrastRatio, STORY_TEMPLATES } from '@forecourt/rules'
import fc from 'fast-check'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { type ArtworkImage, fingerprint, renderJpeg, renderPreview } from '@/artwork'
import { logoGround } from '@/artwork/pixels'
import { drawCar } from '@/standin/demo/carPictures'
import {
  type Changes,
  EVERY_TEXT,
  LINK,
  logo,
  marksIn,
  photos,
  pixels,
  renderSvg,
  shows,
  store,
  story,
  textOf,
  usePictures,
} from './support/artwork'

usePictures()

describe.each(['showroom', 'price_drop'] as const)('%s', (template) => {
  test.each(['landscape', 'portrait'] as const)('shows a %s photo whole', async (shape) => {
    const input = story({ design: { template, headline: 'One owner', show_qr: true }, photo: photos[shape] })
    const marks = marksIn(await pixels(await renderJpeg(input, 'full')))
    expect(marks).toHaveLength(4)
    const extent = (axis: 'x' | 'y') =>
      Math.max(...marks.map((mark) => mark[axis])) - Math.min(...marks.map((mark) => mark[axis]))
    expect(extent('x') / extent('y')).toBeCloseTo((photos[shape].width - 140) / (photos[shape].height - 140), 1)
  })
})

describe('Full photo', () => {
  const fullPhoto = (photo: ArtworkImage) => story({ design: { template: 'full_photo' }, photo })

  test('is filled by a 9:16 photo', async () => {
    const marks = marksIn(await pixels(await renderJpeg(fullPhoto(photos.tall), 'full')))
    const corners = marks.map(({ x, y }) => [Math.round(x / 10), Math.round(y / 10)])
    expect(corners.sort((one, other) => one[1]! - other[1]! || one[0]! - other[0]!)).toEqual([
      [2, 2],
      [96, 2],
      [2, 180],
      [96, 180],
    ])
  })

  test.each(['landscape', 'portrait'] as const)('shows a %s photo whole, from edge to edge', async (shape) => {
    const svg = await renderSvg(fullPhoto({ ...photos[shape], url: 'photo' }))
    const [, y, height] = /<image x="0" y="(\d+)" width="1080" height="(\d+)"[^>]+"photo"/.exec(svg)!.map(Number)
    expect(y! + height!).toBeLessThanOrEqual(1920)
  })

  test('stays white around a white studio photo', async () => {
    const picture = await pixels(await renderJpeg(fullPhoto(photos.white), 'full'))
    const margin = Array.from({ length: 96 }, (_, step) => picture[4 * (20 * step * 1080 + 4)]!)
    expect(Math.min(...margin)).toBeGreaterThan(248)
  })
})

test('a framing decides which part of the photo shows', async () => {
  const corner = story({ design: { framing: { zoom: 4, x: 0, y: 0 } } })
  const { photo } = await renderPreview(corner)
  const [first, ...rest] = marksIn(await pixels(await renderJpeg(corner, 'full')))
  expect(first!.x - photo.frame.x).toBeCloseTo((20 * 4 * 1080) / 1920, -1)
  expect(rest.every(({ x, y }) => x < 300 && y < photo.frame.y + 300)).toBe(true)
  expect(photo.framing).toMatchObject({ zoom: 4, x: 0.125 })
})

describe.each(STORY_TEMPLATES)('%s', (template) => {
  test.each([
    ['landscape', null],
    ['portrait', { zoom: 1.7, x: 0.2, y: 0.1 }],
  ] as const)('a %s photo makes a 1080 × 1920 JPEG, the same as the preview', async (shape, framing) => {
    const design = { template, ...EVERY_TEXT, headline: '🔥 特価 deal', show_qr: true, framing }
    const input = story({ design, photo: photos[shape] })
    const jpeg = await renderJpeg(input, 'full')
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 })

    const svg = await renderSvg(input)
    const posted = await pixels(jpeg)
    const preview = await pixels(svg)
    const { abs } = Math
    let differing = 0
    for (let at = 1; at < posted.length; at += 4) {
      differing += abs(posted[at]! - preview[at]!) > 32 ? 1 : 0
    }
    expect(differing / (1080 * 1920)).toBeLessThan(0.001)
    const drawnByPhones = 'svg g defs rect polygon path circle ellipse image clipPath linearGradient stop'.split(' ')
    expect(drawnByPhones).toEqual(expect.arrayContaining([...new Set(svg.match(/(?<=<)\w+/g))]))
  })

  test('shows the whole phone, every text and the year, beside long names and a wide logo', async () => {
    const business = {
      name: 'Irmãos Albuquerque Multimarcas Seminovos e Importados',
      city: 'Santa Bárbara do Monte Verde de Minas Gerais',
      phone: '+55 (11) 99999-1234',
    }
    const car = { model: 'Land Cruiser Prado '.repeat(4) }
    const wide = { ...logo, height: 60 }
    const svg = await renderSvg(
      story({ design: { template, ...EVERY_TEXT, show_qr: true }, business, car, logo: wide }),
    )
    const texts = [business.phone, ...Object.values(EVERY_TEXT), ...(template === 'own_picture' ? [] : ['2021'])]
    expect(texts.filter((words) => !shows(svg, words))).toEqual([])
  })

  test('the QR code opens the link', async () => {
    const jpeg = await renderJpeg(story({ design: { template, show_qr: true } }), 'full')
    expect(jsQR(new Uint8ClampedArray(await pixels(jpeg)), 1080, 1920)?.data).toBe(LINK)
  })

  test.each(['#FFD400', '#FFFFFF', '#000000', '#808080', '#F37022'])(
    'every word has a contrast of 4.5 with a %s brand',
    async (color) => {
      const svg = await renderSvg(story({ design: { template, ...EVERY_TEXT }, business: { color } }))
      const behind = await pixels(svg.replace(/<path [^>]+>/g, ''))
      const contrasts = [...svg.matchAll(/<path fill="(#\w+)" transform="matrix\(\S+ 0 0 \S+ (\S+) (\S+)\)/g)].map(
        ([, fill, x, y]) => {
          const at = 4 * ((Math.round(Number(y)) - 6) * 1080 + Math.round(Number(x)) + 4)
          return contrastRatio(fill!, `#${behind.subarray(at, at + 3).toString('hex')}`)
        },
      )
      expect(contrasts.length).toBeGreaterThan(template === 'own_picture' ? 8 : 10)
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
    },
  )

  test("text stays clear of the networks' controls, whatever its length and the photo's shape", async () => {
    const typed = (most: number) =>
      fc.oneof(
        fc.string({ unit: fc.constantFrom(...'WWjgÅỄЖ@i1  '), minLength: 1, maxLength: most, size: 'max' }),
        fc.constantFrom('W'.repeat(most), 'Ễj '.repeat(most / 4), 'Kia'),
      )
    const changes = fc.record({
      design: fc.record({
        template: fc.constant(template),
        headline: fc.oneof(fc.constant(''), typed(40)),
        call_to_action: fc.oneof(fc.constant(''), typed(28)),
        badge: fc.option(typed(16)),
        show_price: fc.boolean(),
        show_qr: fc.boolean(),
      }),
      car: fc.record({
        make: typed(60),
        model: typed(80),
        version: typed(120),
        mileage: fc.nat(9_999_999),
        reserved: fc.boolean(),
        priceCents: fc.constantFrom(100, 124_990_000, 99_999_999_899),
        previousPriceCents: fc.constant(199_999_999_999),
      }),
      business: fc.record({
        name: typed(80),
        city: typed(80),
        phone: typed(40),
        language: fc.constantFrom('en', 'pt', 'es'),
      }),
      photo: fc
        .constantFrom([1920, 1440], [1440, 1920], [1920, 200], [200, 1920], [64, 64])
        .map(([width, height]) => ({ ...photos.landscape, url: 'photo', width, height })),
      logo: fc.constantFrom(null, { ...logo, url: 'logo' }, { ...logo, url: 'logo', height: 40 }),
    })
    await fc.assert(
      fc.asyncProperty(changes, async (some) => {
        const { info } = await sharp(Buffer.from(textOf(await renderSvg(story(some)))))
          .extractChannel('alpha')
          .raw()
          .toBuffer({ resolveWithObject: true })
          .then(({ data, info: raw }) =>
            sharp(data, { raw }).trim({ background: '#000' }).raw().toBuffer({ resolveWithObject: true }),
          )
        const [left, top] = [-info.trimOffsetLeft!, -info.trimOffsetTop!]
        expect(left).toBeGreaterThanOrEqual(65)
        expect(left + info.width).toBeLessThanOrEqual(1015)
        expect(top).toBeGreaterThanOrEqual(270)
        expect(top + info.height).toBeLessThanOrEqual(1536)
      }),
      { seed: 2027, numRuns: 10, endOnFailure: true },
    )
  })
})

test.each([
  ['dark lettering', '#111', '#d00', '#ffffff'],
  ['white lettering beside a larger red emblem', '#fff', '#d00', '#0c1017'],
  ['white lettering beside a black emblem', '#fff', '#000', '#6b7280'],
])('a logo with %s gets a ground on which all of it shows', async (name, letters, emblem, ground) => {
  const bars = [300, 380, 460, 540].map((x) => `<rect x="${x}" y="80" width="30" height="100" fill="${letters}"/>`)
  const svg = `<svg width="600" height="260"><circle cx="130" cy="130" r="120" fill="${emblem}"/>${bars.join('')}</svg>`
  expect(await logoGround(await store(`${name}.png`, await sharp(Buffer.from(svg)).png().toBuffer()))).toBe(ground)
})

test('Sold tells no price, even when asked to', async () => {
  const at = (priceCents: number) => renderSvg(story({ design: { template: 'sold' }, car: { priceCents } }))
  expect(await at(100_000)).toBe(await at(7_777_700))
})

test('an Own picture with no logo or words is the picture alone', async () => {
  const svg = await renderSvg({ ...story({ design: { template: 'own_picture', show_logo: false } }), car: null })
  expect(svg.match(/<(image|path) /g)).toEqual(['<image '])
})

// A monthly payment cannot be shown without its total.
test.each(STORY_TEMPLATES.filter((name) => name !== 'payment'))(
  '%s tells nothing of a hidden price',
  async (template) => {
    const at = (priceCents: number) =>
      renderSvg(
        story({ design: { template, show_price: false }, car: { priceCents, previousPriceCents: 2 * priceCents } }),
      )
    expect(await at(100_000)).toBe(await at(7_777_700))
  },
)

test('there is no QR code without a link', async () => {
  expect(await renderSvg(story({ design: { show_qr: true }, link: null }))).toBe(await renderSvg(story()))
})

test('the fingerprint follows price, photo, status and branding', () => {
  const changes: Changes[] = [
    {},
    { car: { priceCents: 1 } },
    { photo: photos.portrait },
    { car: { reserved: true } },
    { business: { color: '#000000' } },
    { logo: null },
  ]
  expect(new Set(changes.map((some) => fingerprint(story(some)))).size).toBe(changes.length)
})

test('a drawn car makes a thumbnail', async () => {
  const photo = await store(
    'car.jpg',
    await drawCar({ body: 'suv', paint: '#1D5C46', backdrop: 'city', view: 'front', portrait: true }),
  )
  expect(photo).toMatchObject({ width: 1200, height: 1600 })
  expect(await sharp(await renderJpeg(story({ photo }), 'thumb')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 270,
    height: 480,
  })
})
