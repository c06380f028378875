import { hash } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import sharp from 'sharp'
import fullPhoto from './designs/fullPhoto'
import priceDrop from './designs/priceDrop'
import showroom from './designs/showroom'
import type { ArtworkImage, ArtworkInput, ArtworkSize } from './input'
import { type Picture, qrTile } from './parts'
import { hazeOf, inline, isPale } from './pictures'
import { CANVAS, image, type Size } from './shapes'
import { wordsFor } from './words'

export type * from './input'

/** Raise it when a design changes, so that pictures cached under the old fingerprints are drawn again. */
const EDITION = 1

const DESIGNS = {
  showroom,
  gallery: showroom,
  payment: showroom,
  sold: showroom,
  own_picture: fullPhoto,
  full_photo: fullPhoto,
  price_drop: priceDrop,
}
const SCALES: Record<ArtworkSize, number> = { full: 1, thumb: 0.25 }

/** The one source of preview and JPEG, which differ only in how a picture of a given size is addressed. */
const draw = async (
  input: ArtworkInput,
  scale: number,
  addressOf: (picture: ArtworkImage, size: Size) => string,
): Promise<string> => {
  const { design, business, photo, logo, link } = input
  const placed = (picture: ArtworkImage): Picture => ({
    width: picture.width,
    height: picture.height,
    draw: (box) => image(addressOf(picture, box), box),
  })
  const { template } = design
  const content = await DESIGNS[template]({
    words: wordsFor(input),
    brand: business.color,
    photo: placed(photo),
    haze: () => hazeOf(photo),
    logo: logo && { ...placed(logo), pale: await isPale(logo) },
    qr: design.show_qr && link ? qrTile(link) : null,
  })
  const { width, height } = CANVAS
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${content}</svg>`
}

const rasterize = async (input: ArtworkInput, scale: number): Promise<Buffer> => {
  const wanted: [ArtworkImage, Size][] = []
  const svg = await draw(input, scale, (picture, size) => `picture:${wanted.push([picture, size]) - 1}`)
  const pictures = await Promise.all(
    wanted.map(([picture, { width, height }]) =>
      inline(picture, { width: width * scale, height: height * scale }, picture === input.logo ? 'png' : 'jpeg'),
    ),
  )
  return sharp(Buffer.from(svg.replace(/picture:(\d+)/g, (_, index: string) => pictures[Number(index)] ?? '')))
    .removeAlpha()
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer()
}

/** Three at a time, which leaves one of Node's threads for passwords and files while a crowd of Stories is fetched. */
const inTurn = pLimit(3)

const jpegs = new LRUCache<string, Buffer, [ArtworkInput, ArtworkSize]>({
  maxSize: 6 * 1024 * 1024,
  sizeCalculation: ({ length }) => length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: [input, size] }) => inTurn(rasterize, input, SCALES[size]),
})

/** A short text that changes whenever the picture would, given all that it is made from. */
export const fingerprint = (facts: object): string => hash('sha256', JSON.stringify([EDITION, facts])).slice(0, 20)

/** The preview: 1080 × 1920, with the photo and logo by address. */
export const renderSvg = (input: ArtworkInput): Promise<string> => draw(input, 1, ({ url }) => url)

/** The picture that is posted (1080 × 1920), or its thumbnail (270 × 480). The latest are kept. */
export const renderJpeg = (input: ArtworkInput, size: ArtworkSize): Promise<Buffer> =>
  jpegs.forceFetch(`${size} ${fingerprint(input)}`, { context: [input, size] })
