import { hash } from 'node:crypto'
import { OVER_PHOTO_LAYER, type StoryPreview } from '@forecourt/contract'
import { limitFraming, type StoryTemplate } from '@forecourt/rules'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import sharp from 'sharp'
import fullPhoto from './designs/fullPhoto'
import gallery from './designs/gallery'
import ownPicture from './designs/ownPicture'
import payment from './designs/payment'
import priceDrop from './designs/priceDrop'
import showroom from './designs/showroom'
import sold from './designs/sold'
import type { ArtworkImage, ArtworkInput, ArtworkSize } from './input'
import { framedPhoto, ownFraming } from './photos'
import { type Cutout, edgesOf, inline, logoGround } from './pixels'
import { qrTile } from './qr'
import type { Layers, Photo, Picture, Scene } from './scene'
import { CANVAS, image } from './shapes'
import { wordsFor } from './words'

export type * from './input'
export { undrawable } from './text'

/** Raise it when a design changes, so that pictures cached under the old fingerprints are drawn again. */
const REVISION = 2

const DESIGNS: Record<StoryTemplate, (scene: Scene) => Layers> = {
  showroom,
  full_photo: fullPhoto,
  gallery,
  payment,
  price_drop: priceDrop,
  sold,
  own_picture: ownPicture,
}
const SCALES: Record<ArtworkSize, number> = { full: 1, thumb: 0.25 }

/** Writes the SVG element for a photo or logo. It is all that differs between the preview and the JPEG. */
type DrawCutout = (cutout: Cutout) => string

type Drawing = Pick<StoryPreview, 'svg' | 'photo'>

const sceneOf = async (input: ArtworkInput, drawCutout: DrawCutout): Promise<Scene> => {
  const { design, business, link } = input
  const pictureOf = (picture: ArtworkImage): Picture => ({
    width: picture.width,
    height: picture.height,
    draw: (whole, shown = whole) => drawCutout({ picture, whole, shown }),
  })
  const photoOf = async (picture: ArtworkImage): Promise<Photo> => ({
    ...pictureOf(picture),
    edges: await edgesOf(picture),
  })
  const logo = design.template === 'own_picture' && !design.show_logo ? null : input.logo
  const [photo, gallery] = await Promise.all([photoOf(input.photo), Promise.all(input.gallery.map(photoOf))])
  return {
    words: wordsFor(input),
    brand: business.color,
    photo,
    gallery,
    logo: logo && { ...pictureOf(logo), ground: await logoGround(logo) },
    qr: design.show_qr && link ? qrTile(link) : null,
  }
}

const draw = async (input: ArtworkInput, scale: number, drawCutout: DrawCutout): Promise<Drawing> => {
  const scene = await sceneOf(input, drawCutout)
  const { under, frame, over } = DESIGNS[input.design.template](scene)
  const framing = limitFraming(scene.photo, frame.box, input.design.framing ?? ownFraming(scene.photo, frame))
  const size = `width="${CANVAS.width * scale}" height="${CANVAS.height * scale}"`
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${CANVAS.width} ${CANVAS.height}">`,
    ...under,
    framedPhoto(scene.photo, frame, framing),
    `<g id="${OVER_PHOTO_LAYER}">${over.join('')}</g>`,
    '</svg>',
  ].join('')
  const { url, width, height } = input.photo
  return { svg, photo: { url, width, height, frame: frame.box, framing } }
}

const rasterize = async (input: ArtworkInput, scale: number): Promise<Buffer> => {
  const cutouts: Cutout[] = []
  const { svg } = await draw(input, scale, (cutout) => {
    cutouts.push(cutout)
    return image(`cutout:${cutouts.length - 1}`, cutout.shown)
  })
  const addresses = await Promise.all(
    cutouts.map((cutout) => inline(cutout, scale, cutout.picture.path.endsWith('.png') ? 'png' : 'jpeg')),
  )
  const complete = svg.replace(/cutout:(\d+)/g, (_, index: string) => addresses[Number(index)] ?? '')
  return sharp(Buffer.from(complete))
    .removeAlpha()
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer()
}

/** Three at a time, which leaves one of Node's threads for passwords and files while many Stories are fetched. */
const threeAtOnce = pLimit(3)

const jpegs = new LRUCache<string, Buffer, [ArtworkInput, ArtworkSize]>({
  maxSize: 6 * 1024 * 1024,
  sizeCalculation: ({ length }) => length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: [input, size] }) => threeAtOnce(rasterize, input, SCALES[size]),
})

/** A short text that changes whenever the picture would, given all that it is made from. */
export const fingerprint = (facts: object): string => hash('sha256', JSON.stringify([REVISION, facts])).slice(0, 20)

/** The preview: 1080 × 1920, with the photos and logo by address, and where its main photo lies. */
export const renderPreview = (input: ArtworkInput): Promise<Drawing> =>
  draw(input, 1, ({ picture, whole }) => image(picture.url, whole))

/** The picture that is posted (1080 × 1920), or its thumbnail (270 × 480). The latest are kept. */
export const renderJpeg = (input: ArtworkInput, size: ArtworkSize): Promise<Buffer> =>
  jpegs.forceFetch(`${size} ${fingerprint(input)}`, { context: [input, size] })
