import { LRUCache } from 'lru-cache'
import sharp from 'sharp'
import type { ArtworkImage } from './input'
import type { Size } from './shapes'

const dataUri = (format: string, bytes: Buffer): string => `data:image/${format};base64,${bytes.toString('base64')}`

const hazes = new LRUCache<string, string>({
  max: 200,
  fetchMethod: async (path) => {
    const { data, info } = await sharp(path).resize(72, 72, { fit: 'fill' }).raw().toBuffer({ resolveWithObject: true })
    return dataUri('png', await sharp(data, { raw: info }).blur(4).png().toBuffer())
  },
})

const paleLogos = new LRUCache<string, boolean>({
  max: 500,
  fetchMethod: async (path) => {
    const pixels = await sharp(path)
      .resize(48, 48, { fit: 'fill' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer()
    let ink = 0
    let pale = 0
    for (let at = 0; at < pixels.length; at += 4) {
      const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(at, at + 4)
      ink += alpha / 255
      pale += 0.3 * red + 0.59 * green + 0.11 * blue > 190 ? alpha / 255 : 0
    }
    const bringsItsOwnGround = ink > (0.95 * pixels.length) / 4
    return !bringsItsOwnGround && pale > 0.6 * ink
  },
})

/** A tiny blurred copy of a photo, to stretch behind it. SVG's own blur is not drawn alike on phones. */
export const hazeOf = (photo: ArtworkImage): Promise<string> => hazes.forceFetch(photo.path)

/** Whether a logo would vanish on white. */
export const isPale = (logo: ArtworkImage): Promise<boolean> => paleLogos.forceFetch(logo.path)

/** A picture at the very size that it is drawn: sharp scales better and faster than its SVG renderer would. */
export const inline = async (
  picture: ArtworkImage,
  { width, height }: Size,
  format: 'jpeg' | 'png',
): Promise<string> => {
  const resized = sharp(picture.path).resize(Math.ceil(width), Math.ceil(height), { fit: 'fill' })
  return dataUri(
    format,
    await (format === 'png' ? resized.png() : resized.jpeg({ quality: 95, optimiseCoding: false })).toBuffer(),
  )
}
