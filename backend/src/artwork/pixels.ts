import { contrastRatio } from '@forecourt/rules'
import { LRUCache } from 'lru-cache'
import sharp from 'sharp'
import type { ArtworkImage } from './input'
import { INK, WHITE } from './palette'
import type { Box } from './shapes'

/** The usual colour along each edge of a photo. */
export type Edges = Record<'top' | 'bottom' | 'left' | 'right', string>

const hex = (channels: Iterable<number>): string => `#${Buffer.from([...channels]).toString('hex')}`

const median = (values: number[]): number => values.sort((one, other) => one - other)[values.length >> 1] ?? 0

const PHOTO_SAMPLE = 24

const readEdges = async (path: string): Promise<Edges> => {
  const pixels = await sharp(path)
    .resize(PHOTO_SAMPLE, PHOTO_SAMPLE, { fit: 'fill' })
    .flatten({ background: WHITE })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
  const colorAlong = (first: number, step: number): string => {
    const places = Array.from({ length: PHOTO_SAMPLE }, (_, index) => 3 * (first + index * step))
    return hex([0, 1, 2].map((channel) => median(places.map((at) => pixels[at + channel] ?? 0))))
  }
  return {
    top: colorAlong(0, 1),
    bottom: colorAlong(PHOTO_SAMPLE * (PHOTO_SAMPLE - 1), 1),
    left: colorAlong(0, PHOTO_SAMPLE),
    right: colorAlong(PHOTO_SAMPLE - 1, PHOTO_SAMPLE),
  }
}

const LOGO_SAMPLE = 64
/** Grey is for a logo that has both white and black parts. */
const LOGO_GROUNDS = [WHITE, INK, '#6b7280']
/** Below this contrast a part of a logo is lost in its ground. */
const VISIBLE = 1.6

/** Only a logo's rim meets its ground: white letters inside a blue shield show on anything. */
const rimColors = (pixels: Buffer): string[] => {
  const colors: string[] = []
  for (let at = 0; at < pixels.length; at += 4) {
    const around = [0, -1, 1, -LOGO_SAMPLE, LOGO_SAMPLE].map((step) => pixels[at + 4 * step + 3] ?? 255)
    const isInk = (around[0] ?? 0) > 60
    if (isInk && Math.min(...around) < 200) {
      colors.push(hex(pixels.subarray(at, at + 3)))
    }
  }
  return colors
}

const readLogoGround = async (path: string): Promise<string> => {
  const pixels = await sharp(path)
    .resize(LOGO_SAMPLE, LOGO_SAMPLE, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
  const rim = rimColors(pixels)
  const losses = LOGO_GROUNDS.map((ground) => rim.filter((color) => contrastRatio(color, ground) < VISIBLE).length)
  const bearable = Math.min(...losses) + 0.04 * rim.length
  return LOGO_GROUNDS[losses.findIndex((lost) => lost <= bearable)] ?? WHITE
}

// Every keystroke asks for a preview, whose speed target leaves no time to read the same files again.
const edges = new LRUCache<string, Edges>({ max: 500, fetchMethod: readEdges })
const logoGrounds = new LRUCache<string, string>({ max: 500, fetchMethod: readLogoGround })

/** The colours that continue a photo where it does not fill its frame. */
export const edgesOf = (photo: ArtworkImage): Promise<Edges> => edges.forceFetch(photo.smallPath)

/** The colour on which all of a logo shows: white unless it has white lettering. */
export const logoGround = (logo: ArtworkImage): Promise<string> => logoGrounds.forceFetch(logo.smallPath)

/** A picture stretched over `whole`, of which only the part `shown` is wanted. */
export interface Cutout {
  picture: ArtworkImage
  whole: Box
  shown: Box
}

/**
 * A cutout as a data address, at the very size that it is drawn: sharp scales better and faster than its SVG renderer.
 */
export const inline = async (
  { picture, whole, shown }: Cutout,
  scale: number,
  format: 'jpeg' | 'png',
): Promise<string> => {
  const left = Math.floor((shown.x - whole.x) * scale)
  const top = Math.floor((shown.y - whole.y) * scale)
  const part = sharp(picture.path)
    .resize(Math.ceil(whole.width * scale), Math.ceil(whole.height * scale), { fit: 'fill' })
    .extract({ left, top, width: Math.ceil(shown.width * scale), height: Math.ceil(shown.height * scale) })
  const encoded = format === 'png' ? part.png() : part.jpeg({ quality: 95, optimiseCoding: false })
  return `data:image/${format};base64,${(await encoded.toBuffer()).toString('base64')}`
}
