import { textColorOn } from '@forecourt/rules'
import { type Align, type Block, column, padded, row, spread } from './blocks'
import type { Palette } from './palette'
import type { Scene } from './scene'
import { type Box, CONTENT, contain, polygon, rect } from './shapes'
import { fitsOneLine, text } from './text'

/** A block on a rounded plate. */
export const plate = (block: Block, fill: string, sides: number, ends: number, radius = 14): Block =>
  padded(block, sides, ends, (box) => rect(box, { fill, radius: Math.min(radius, Math.floor(box.height / 2)) }))

/** A short text on a plate with round ends; null for an empty one. */
export const pill = (content: string, fill: string, size: number, width: number): Block | null => {
  const label = text(content, { size, weight: 900, color: textColorOn(fill), width: width - 1.4 * size })
  return content ? plate(label, fill, 0.7 * size, 0.36 * size, size) : null
}

/** "Just in", "Reserved" or a member's own word. */
export const badge = ({ words }: Scene, fill: string): Block | null => pill(words.badge, fill, 32, 520)

/** The badge lying across the lower edge of a photo, in line with the text or else just inside the photo's corner. */
export const badgeOnEdge = (scene: Scene, fill: string, photo: Box): string => {
  const block = badge(scene, fill)
  const x = photo.x < CONTENT.x ? CONTENT.x : photo.x + 24
  return block ? block.draw(x, photo.y + photo.height - block.height / 2) : ''
}

/** The room between a photo and the text under it, which is wider when the badge lies there. */
export const roomUnderPhoto = ({ words }: Scene): number => (words.badge ? 46 : 28)

const arrow = (color: string): Block => ({
  width: 18,
  height: 26,
  draw: (x, y) =>
    polygon(
      [
        [x, y],
        [x + 18, y + 13],
        [x, y + 26],
      ],
      { fill: color },
    ),
})

/** The call to action, drawn as a button. */
export const callToAction = ({ words }: Scene, fill: string, width: number): Block | null => {
  const color = textColorOn(fill)
  const label = text(words.callToAction, { size: 36, weight: 700, color, width: width - 100 })
  return words.callToAction ? plate(row([label, arrow(color)], 18), fill, 32, 16, 40) : null
}

const LOGO_TILE = 104

const logoTile = (logo: NonNullable<Scene['logo']>): Block => {
  const { width, height } = contain(logo, { x: 0, y: 0, width: 270, height: 78 })
  const picture: Block = {
    width,
    height,
    draw: (x, y) => logo.draw({ x: Math.round(x), y: Math.round(y), width, height }),
  }
  return plate(picture, logo.ground, Math.max(18, (LOGO_TILE - width) / 2), (LOGO_TILE - height) / 2, 22)
}

/** The phone is never cut, so a city that leaves it no room gets a line of its own. */
const contact = ({ words: { city, phone } }: Scene, color: string, width: number, align: Align): Block => {
  const style = { size: 30, weight: 500, color, width } as const
  const together = [city, phone].filter(Boolean).join(' · ')
  return fitsOneLine(together, { ...style, size: 27 })
    ? text(together, style)
    : column([text(city, { ...style, size: 27, least: 22 }), text(phone, style)], 0, align)
}

/** Whose Story it is: logo, name, city and phone. */
export const signature = (
  scene: Scene,
  color: string,
  room: number = CONTENT.width,
  wanted: Align = 'start',
): Block => {
  const tile = scene.logo && logoTile(scene.logo)
  const width = room - (tile ? tile.width + 24 : 0)
  const align = tile ? 'start' : wanted
  const name = text(scene.words.business, { size: 44, weight: 700, color, width, lines: 2, least: 26, align })
  return row([tile, column([name, contact(scene, color, width, align)], 4, align)], 24)
}

/** The price, or the invitation that stands for a hidden one. */
export const priceText = ({ words }: Scene, size: number, color: string, width: number): Block =>
  text(words.price || words.invitation, { size: words.price ? size : 56, weight: 900, color, width })

/** The width left beside a QR code. */
export const widthBeside = (qr: Block | null): number => CONTENT.width - (qr ? qr.width + 36 : 0)

/** A block with the QR code, if there is one, at the far end of its row. */
export const withQr = ({ qr }: Scene, block: Block): Block => (qr ? spread(block, qr, CONTENT.width, 'end') : block)

/** Make, model and year. The year is as large as the name, and stays when a long name is shortened. */
export const carName = ({ words }: Scene, size: number, color: string, width: number, align?: Align): Block =>
  text(words.title, { size, weight: 900, color, width, lines: 2, tallest: 1.6, least: 42, keepLast: true, align })

/** The version and the facts: on one line if they fit, else on two. */
export const factLines = (version: string, facts: string[], width: number): string[] => {
  const together = [version, ...facts].filter(Boolean).join(' · ')
  const lines = fitsOneLine(together, { size: 32, weight: 500, width }) ? [together] : [version, facts.join(' · ')]
  return lines.filter(Boolean)
}

interface DetailsStyle extends Omit<Palette, 'ground'> {
  /** Of the car's name. */
  size: number
  align?: Align
  /** False when the design lists mileage, transmission and fuel elsewhere. */
  facts?: boolean
}

/** The car's name and facts over a design's own offer. The QR code is beside all of it, or under a long name. */
export const details = (
  scene: Scene,
  { size, color, muted, align, facts = true }: DetailsStyle,
  offer: Block,
): Block => {
  const { words, qr } = scene
  const width = widthBeside(qr)
  const values = facts ? words.facts.map(({ value }) => value) : []
  const lines = factLines(words.version, values, width).map((line) =>
    text(line, { size: 36, weight: 500, color: muted, width, least: 24 }),
  )
  const below = column([column(lines, 2, align), offer], 20, align)
  const nameFitsBeside = fitsOneLine(words.title, { size: 0.75 * size, weight: 900, width })
  return nameFitsBeside
    ? withQr(scene, column([carName(scene, size, color, width, align), below], 6, align))
    : column([carName(scene, size, color, CONTENT.width, align), withQr(scene, below)], 10, align)
}
