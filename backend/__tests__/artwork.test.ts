import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { DEFAULT_STORY_DESIGN } from '@forecourt/contract'
import { STORY_TEMPLATES } from '@forecourt/rules'
import { contrastRatio } from '@forecourt/rules'
import fc from 'fast-check'
import jsQR from 'jsqr'
import sharp from 'sharp'
import { type ArtworkImage, type ArtworkInput, fingerprint, renderJpeg, renderSvg } from '@/artwork'
import { wordsFor } from '@/artwork/words'
import { drawCar, drawLogo } from '@/standin/demo/carPictures'

const LINK = `https://cars.example.com/s/${'a-long-name-'.repeat(5)}/cars/3f2b8c1e-7a54-4e0b-9c1d-2f6a8b9e0d13?story=9a1c2e3f-4b5d-4c6e-8f70-123456789abc`

let folder: string
let photos: Record<'landscape' | 'portrait', ArtworkImage>
let logo: ArtworkImage

/** Stores a picture, with itself as its address so that sharp can draw the preview. */
const store = async (name: string, bytes: Buffer): Promise<ArtworkImage> => {
  const file = path.join(folder, name)
  const { width, height, format } = await sharp(bytes).toFile(file)
  return { path: file, url: `data:image/${format};base64,${bytes.toString('base64')}`, width, height }
}

/** A grey photo with a magenta square near each corner. */
const markedPhoto = (width: number, height: number) => {
  const marks = [20, width - 120].flatMap((x) =>
    [20, height - 120].map((y) => `<rect x="${x}" y="${y}" width="100" height="100" fill="#f0f"/>`),
  )
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#999"/>${marks.join('')}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer()
}

type Changes = { [Part in 'design' | 'car' | 'business']?: Partial<ArtworkInput[Part]> } & Partial<
  Pick<ArtworkInput, 'photo' | 'logo' | 'link'>
>

const story = ({ design, car, business, ...rest }: Changes = {}): ArtworkInput => ({
  design: { ...DEFAULT_STORY_DESIGN, ...design },
  gallery: [],
  car: {
    make: 'Toyota',
    model: 'Corolla',
    version: '2.0',
    year: 2021,
    mileage: 38_400,
    fuel: 'hybrid',
    transmission: 'automatic',
    priceCents: 2_190_000,
    previousPriceCents: 2_390_000,
    reserved: false,
    newArrival: true,
    ...car,
  },
  business: {
    name: 'Demo Motors',
    color: '#123A6B',
    city: 'Springfield',
    phone: '',
    language: 'en',
    country: 'US',
    currency: 'USD',
    distanceUnit: 'mi',
    ...business,
  },
  photo: photos.landscape,
  logo,
  link: LINK,
  ...rest,
})

const pixels = (picture: Buffer | string) => sharp(Buffer.from(picture)).ensureAlpha().raw().toBuffer()

/** An SVG with only what is to be read: its paths. */
const textOf = (svg: string) => `<svg width="1080" height="1920">${svg.match(/<path [^>]+>/g)!.join('')}</svg>`

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'forecourt-artwork-'))
  photos = {
    landscape: await store('landscape.jpg', await markedPhoto(1920, 1440)),
    portrait: await store('portrait.jpg', await markedPhoto(1440, 1920)),
  }
  logo = await store('logo.png', await drawLogo('Demo Motors', '#123A6B'))
})

afterAll(() => rm(folder, { recursive: true }))

describe.each(STORY_TEMPLATES)('%s', (template) => {
  test.each(['landscape', 'portrait'] as const)(
    'S9 a %s photo shows whole in a 1080 × 1920 JPEG, the same as the preview',
    async (shape) => {
      const input = story({ design: { template, headline: 'One owner', show_qr: true }, photo: photos[shape] })
      const [jpeg, svg] = [await renderJpeg(input, 'full'), await renderSvg(input)]
      expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 })

      const [posted, preview] = [await pixels(jpeg), await pixels(svg)]
      const marks: { x: number; y: number }[] = []
      // Taken once, since Jest makes every read of a global slow.
      const { abs, floor, hypot } = Math
      let differing = 0
      for (let at = 0; at < posted.length; at += 4) {
        differing += abs(posted[at + 1]! - preview[at + 1]!) > 32 ? 1 : 0
        const [x, y] = [(at / 4) % 1080, floor(at / 4 / 1080)]
        if (
          posted[at]! > 235 &&
          posted[at + 1]! < 30 &&
          posted[at + 2]! > 235 &&
          !marks.some((mark) => hypot(mark.x - x, mark.y - y) < 120)
        ) {
          marks.push({ x, y })
        }
      }
      expect(differing / (1080 * 1920)).toBeLessThan(0.001)
      expect(marks).toHaveLength(4)
      const extent = (axis: 'x' | 'y') =>
        Math.max(...marks.map((mark) => mark[axis])) - Math.min(...marks.map((mark) => mark[axis]))
      expect(extent('x') / extent('y')).toBeCloseTo((photos[shape].width - 140) / (photos[shape].height - 140), 1)
    },
  )

  test('the QR code opens the link', async () => {
    const jpeg = await renderJpeg(story({ design: { template, show_qr: true } }), 'full')
    expect(jsQR(new Uint8ClampedArray(await pixels(jpeg)), 1080, 1920)?.data).toBe(LINK)
  })

  test.each(['#FFD400', '#FFFFFF', '#000000', '#808080', '#F37022'])(
    'every word has a contrast of 4.5 with a %s brand',
    async (color) => {
      const svg = await renderSvg(story({ design: { template, headline: 'One owner' }, business: { color } }))
      const behind = await pixels(svg.replace(/<path [^>]+>/g, ''))
      const contrasts = [...svg.matchAll(/<path fill="(#\w+)" transform="matrix\(\S+ 0 0 \S+ (\S+) (\S+)\)/g)].map(
        ([, fill, x, y]) => {
          const at = 4 * ((Math.round(Number(y)) - 6) * 1080 + Math.round(Number(x)) + 4)
          return contrastRatio(fill!, `#${behind.subarray(at, at + 3).toString('hex')}`)
        },
      )
      expect(contrasts.length).toBeGreaterThan(10)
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
      { seed: 2027, numRuns: 20, endOnFailure: true },
    )
  })
})

describe('words', () => {
  test.each([
    ['Škoda Citroën Łódź İş', 'Škoda Citroën Łódź İş'],
    ['Citroe\u0308n', 'Citroën'],
    ['Лада Ωμέγα Việt', 'Лада Ωμέγα Việt'],
    ['トヨタ Corolla 🚗\u200D\uFE0F', 'Corolla'],
    ['ＧＲ８６', 'GR86'],
    ['Two\nlines\u202E', 'Two lines'],
    ['トヨタ - 🚗', 'For sale'],
  ])('%j is drawn as %j', (make, title) => {
    expect(wordsFor(story({ car: { make, model: '' } })).title).toBe(title)
  })

  test('a character with no glyph leaves no trace', async () => {
    expect(await renderSvg(story({ design: { headline: '🔥 Hot 特価' } }))).toBe(
      await renderSvg(story({ design: { headline: 'Hot' } })),
    )
  })

  test("are in the business's language, and a currency sign with no glyph becomes its code", () => {
    expect(
      wordsFor(
        story({
          car: { reserved: true },
          business: { language: 'pt', country: 'BR', currency: 'BRL', distanceUnit: 'km' },
        }),
      ),
    ).toMatchObject({
      badge: 'RESERVADO',
      price: 'R$ 21.900',
      drop: { was: 'R$ 23.900', saving: 'Economize R$ 2.000' },
    })
    expect(wordsFor(story({ business: { language: 'pt', country: 'BR', currency: 'THB' } })).price).toBe('THB 21.900')
  })

  test('never become markup', async () => {
    const svg = await renderSvg(
      story({
        design: { template: 'price_drop', headline: '"/><script>a</script>' },
        business: { name: '<b> & picture:0' },
      }),
    )
    expect(new Set(svg.match(/(?<=<)\w+/g))).toEqual(
      new Set(['svg', 'rect', 'polygon', 'defs', 'clipPath', 'g', 'image', 'path']),
    )
  })
})

test.each([null, 2_190_000, 1_000_000])('a price drop from %s is drawn as the showroom', async (previousPriceCents) => {
  const car = { previousPriceCents }
  expect(await renderSvg(story({ design: { template: 'price_drop' }, car }))).toBe(await renderSvg(story({ car })))
})

test.each(STORY_TEMPLATES)('%s tells nothing of a hidden price', async (template) => {
  const at = (priceCents: number) =>
    renderSvg(
      story({ design: { template, show_price: false }, car: { priceCents, previousPriceCents: 2 * priceCents } }),
    )
  expect(await at(100_000)).toBe(await at(7_777_700))
})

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
