import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { DEFAULT_STORY_DESIGN } from '@forecourt/contract'
import sharp from 'sharp'
import { type ArtworkImage, type ArtworkInput, renderPreview } from '@/artwork'
import { outlineOf } from '@/artwork/text/outlines'
import { drawLogo } from '@/standin/demo/carPictures'

export const LINK = `https://cars.example.com/s/${'a-long-name-'.repeat(5)}/cars/3f2b8c1e-7a54-4e0b-9c1d-2f6a8b9e0d13?story=9a1c2e3f-4b5d-4c6e-8f70-123456789abc`

let folder: string
export let photos: Record<'landscape' | 'portrait' | 'tall' | 'white', ArtworkImage>
export let logo: ArtworkImage
let plain: ArtworkImage

/** Stores a picture, with itself as its address so that sharp can draw the preview. */
export const store = async (name: string, bytes: Buffer): Promise<ArtworkImage> => {
  const file = path.join(folder, name)
  const { width, height, format } = await sharp(bytes).toFile(file)
  return { path: file, smallPath: file, url: `data:image/${format};base64,${bytes.toString('base64')}`, width, height }
}

/** A grey photo with a magenta square near each corner. */
const markedPhoto = (width: number, height: number, ground = '#999') => {
  const marks = [20, width - 120].flatMap((x) =>
    [20, height - 120].map((y) => `<rect x="${x}" y="${y}" width="100" height="100" fill="#f0f"/>`),
  )
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="${ground}"/>${marks.join('')}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer()
}

export type Changes = { [Part in 'design' | 'car' | 'business']?: Partial<NonNullable<ArtworkInput[Part]>> } & Partial<
  Pick<ArtworkInput, 'photo' | 'logo' | 'link'>
>

export const story = ({ design, car, business, ...rest }: Changes = {}): ArtworkInput => ({
  design: { ...DEFAULT_STORY_DESIGN, ...design },
  gallery: design?.template === 'gallery' ? [plain, plain, plain] : [],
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

export const pixels = (picture: Buffer | string) => sharp(Buffer.from(picture)).ensureAlpha().raw().toBuffer()

export const renderSvg = async (input: ArtworkInput) => (await renderPreview(input)).svg

/** An SVG with only what is to be read: its paths. */
export const textOf = (svg: string) => `<svg width="1080" height="1920">${svg.match(/<path [^>]+>/g)!.join('')}</svg>`

export const shows = (svg: string, words: string) =>
  words
    .split(' ')
    .every((word) => ([500, 700, 900] as const).some((weight) => svg.includes(`d="${outlineOf(word, weight).path}"`)))

/** The top left corners of a marked photo's magenta squares in a picture. */
export const marksIn = (picture: Buffer) => {
  const marks: { x: number; y: number }[] = []
  // Taken once, since Jest makes every read of a global slow.
  const { floor, hypot } = Math
  for (let at = 0; at < picture.length; at += 4) {
    if (picture[at]! > 235 && picture[at + 1]! < 30 && picture[at + 2]! > 235) {
      const x = (at / 4) % 1080
      const y = floor(at / 4 / 1080)
      const mark = marks.find((known) => hypot(known.x - x, known.y - y) < 160)
      if (!mark) {
        marks.push({ x, y })
      } else if (x < mark.x) {
        // A JPEG blurs a square's first row, so its left edge may show only further down.
        mark.x = x
      }
    }
  }
  return marks
}

export const EVERY_TEXT = { headline: 'One owner', call_to_action: 'Call us today', badge: 'Low miles' }

/** Stores the photos and the logo for a file's tests. */
export const usePictures = () => {
  beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'forecourt-artwork-'))
    photos = {
      landscape: await store('landscape.jpg', await markedPhoto(1920, 1440)),
      portrait: await store('portrait.jpg', await markedPhoto(1440, 1920)),
      tall: await store('tall.jpg', await markedPhoto(1080, 1920)),
      white: await store('white.jpg', await markedPhoto(1920, 1440, '#fff')),
    }
    plain = await store(
      'plain.jpg',
      await sharp({ create: { width: 400, height: 300, channels: 3, background: '#468' } })
        .jpeg()
        .toBuffer(),
    )
    logo = await store('logo.png', await drawLogo('Demo Motors', '#123A6B'))
  })

  afterAll(() => rm(folder, { recursive: true }))
}
