import escapeHtml from 'escape-html'

// Only what react-native-svg and sharp draw alike: flat shapes, images, linear gradients and clips.
// An id is made from what it defines, because all the previews on one web page share their ids.

export const CANVAS = { x: 0, y: 0, width: 1080, height: 1920 } as const

/**
 * Where text goes: inside what the networks' own controls leave free (x 65–1015, y 270–1536), with
 * room for overhanging glyphs.
 */
export const CONTENT = { x: 72, width: 936, top: 280, bottom: 1528 } as const

export interface Size {
  width: number
  height: number
}

export interface Box extends Size {
  x: number
  y: number
}

export interface Paint {
  fill: string
  opacity?: number
  radius?: number
}

const place = ({ x, y, width, height }: Box): string =>
  `x="${Math.round(x)}" y="${Math.round(y)}" width="${Math.round(width)}" height="${Math.round(height)}"`

const idOf = (...parts: unknown[]): string =>
  `a${parts
    .flat(2)
    .join('-')
    .replace(/[^\w-]/g, '')}`

export const rect = (box: Box, { fill, opacity = 1, radius = 0 }: Paint): string =>
  `<rect ${place(box)} rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`

export const polygon = (points: [number, number][], { fill, opacity = 1 }: Paint): string =>
  `<polygon points="${points.flat().map(Math.round).join(' ')}" fill="${fill}" fill-opacity="${opacity}"/>`

/** A box whose top is pushed to the right by a quarter of its height, the lean that all the designs share. */
export const slant = ({ x, y, width, height }: Box, paint: Paint): string =>
  polygon(
    [
      [x + height / 4, y],
      [x + width + height / 4, y],
      [x + width, y + height],
      [x, y + height],
    ],
    paint,
  )

export type Stop = [color: string, opacity: number]

/** A box filled through evenly spaced colours. */
export const fade = (box: Box, stops: Stop[], direction: 'down' | 'right' = 'down'): string => {
  const id = idOf(stops, direction)
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"'
  const colors = stops.map(
    ([color, opacity], index) =>
      `<stop offset="${index / (stops.length - 1)}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  )
  const gradient = `<linearGradient id="${id}" x1="0" y1="0" ${end}>${colors.join('')}</linearGradient>`
  return `<defs>${gradient}</defs>${rect(box, { fill: `url(#${id})` })}`
}

/** A picture stretched over a box; `contain` gives the box that keeps its shape. */
export const image = (href: string, box: Box): string =>
  `<image ${place(box)} preserveAspectRatio="none" href="${escapeHtml(href)}"/>`

/** Shows only the part of `content` inside a box, whose corners may be round. */
export const clip = (box: Box, radius: number, content: string): string => {
  const id = idOf(box.x, box.y, box.width, box.height, radius)
  return `<defs><clipPath id="${id}"><rect ${place(box)} rx="${radius}"/></clipPath></defs><g clip-path="url(#${id})">${content}</g>`
}

/** The largest box of a picture's shape in the middle of `box`, in whole pixels. */
export const contain = (picture: Size, box: Box): Box => {
  const scale = Math.min(box.width / picture.width, box.height / picture.height)
  const width = Math.max(1, Math.round(picture.width * scale))
  const height = Math.max(1, Math.round(picture.height * scale))
  return {
    x: Math.round(box.x + (box.width - width) / 2),
    y: Math.round(box.y + (box.height - height) / 2),
    width,
    height,
  }
}

/** A box grown by `margin` on every side. */
export const grow = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
})

/** A box with its edges moved to the nearest pixels. */
export const wholePixels = ({ x, y, width, height }: Box): Box => ({
  x: Math.round(x),
  y: Math.round(y),
  width: Math.max(1, Math.round(x + width) - Math.round(x)),
  height: Math.max(1, Math.round(y + height) - Math.round(y)),
})

/** The part that two overlapping boxes share. */
export const overlap = (one: Box, other: Box): Box => {
  const x = Math.max(one.x, other.x)
  const y = Math.max(one.y, other.y)
  const right = Math.min(one.x + one.width, other.x + other.width)
  const bottom = Math.min(one.y + one.height, other.y + other.height)
  return { x, y, width: Math.max(1, right - x), height: Math.max(1, bottom - y) }
}
