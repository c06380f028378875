import { contrastRatio, textColorOn } from '@forecourt/rules'
import QRCode from 'qrcode'
import { type Align, type Block, column, padded, row, spread } from './blocks'
import { type Box, CONTENT, contain, grow, rect, rounded, type Size } from './shapes'
import { BASELINE, LINE_HEIGHT, text } from './text'
import type { Words } from './words'

export const WHITE = '#ffffff'
export const INK = '#0c1017'

/** A photo or logo that a design places. */
export interface Picture extends Size {
  draw: (box: Box) => string
}

/** What a design is drawn from. */
export interface Scene {
  words: Words
  brand: string
  photo: Picture
  /** The photo, blurred, as an address. */
  haze: () => Promise<string>
  logo: (Picture & { pale: boolean }) | null
  qr: Block | null
}

const FRAME = 8

/** The width that a photo card may take, so that its frame lines up with the text. */
export const CARD = { x: CONTENT.x + FRAME, width: CONTENT.width - 2 * FRAME } as const

const QR_SIDE = 266
const QR_MARGIN = 4

/** A QR code on a white tile, with every module on whole pixels. */
export const qrTile = (link: string): Block => {
  const { modules } = QRCode.create(link, { errorCorrectionLevel: 'L' })
  const unit = Math.floor(QR_SIDE / (modules.size + 2 * QR_MARGIN))
  const side = unit * (modules.size + 2 * QR_MARGIN)
  const path = Array.from({ length: modules.size }, (_, y) =>
    [
      ...modules.data
        .subarray(y * modules.size, (y + 1) * modules.size)
        .join('')
        .matchAll(/1+/g),
    ]
      .map(({ index, 0: run }) => `M${index + QR_MARGIN} ${y + QR_MARGIN}h${run.length}v1h-${run.length}z`)
      .join(''),
  ).join('')
  return {
    width: side,
    height: side,
    draw: (x, y) =>
      rect({ x, y, width: side, height: side }, { fill: WHITE, radius: 16 }) +
      `<path fill="#000000" transform="matrix(${unit} 0 0 ${unit} ${Math.round(x)} ${Math.round(y)})" d="${path}"/>`,
  }
}

/** The brand's colour where it stands out from a ground, else plain white or black. */
export const accentOn = (brand: string, ground: string): string =>
  contrastRatio(brand, ground) >= 2 ? brand : textColorOn(ground)

/** A short text on a rounded plate. */
export const pill = (content: string, fill: string, size: number, width: number): Block =>
  padded(
    text(content, { size, weight: 900, color: textColorOn(fill), width: width - 1.4 * size, least: 16 }),
    0.7 * size,
    0.36 * size,
    (box) => rect(box, { fill, radius: Math.floor(box.height / 2) }),
  )

const logoTile = (logo: NonNullable<Scene['logo']>): Block => {
  const { width, height } = contain(logo, { x: 0, y: 0, width: 250, height: 76 })
  return padded(
    { width, height, draw: (x, y) => logo.draw({ x, y, width, height }) },
    Math.max(14, (104 - width) / 2),
    (104 - height) / 2,
    (box) => rect(box, { fill: logo.pale ? INK : WHITE, radius: 22 }),
  )
}

/** Whose Story it is: logo, name, city and phone, with the badge at the far end. */
export const signature = ({ words, logo }: Scene, color: string): Block => {
  const badge = words.badge ? pill(words.badge, color, 28, 260) : null
  const tile = logo && logoTile(logo)
  const width = CONTENT.width - (badge ? badge.width + 24 : 0) - (tile ? tile.width + 24 : 0)
  const names = column(
    [
      text(words.business, { size: 44, weight: 700, color, width, lines: 2, least: 24 }),
      text(words.contact, { size: 29, weight: 500, color, width, least: 21 }),
    ],
    4,
  )
  return spread(row([tile, names], 24), badge, CONTENT.width)
}

/** Year, mileage, transmission and fuel on one line. */
export const factLine = ({ words }: Scene, color: string, width: number): Block =>
  text(words.facts.map(({ value }) => value).join(' · '), { size: 36, weight: 500, color, width, least: 20 })

/** The price, or the invitation that stands for a hidden one. It shrinks as far as it must, since a cut price is a wrong one. */
export const priceText = ({ words }: Scene, size: number, color: string, width: number): Block =>
  text(words.price || words.invitation, { size: words.price ? size : 56, weight: 900, color, width, least: 16 })

/** The width left beside a QR code. */
export const widthBeside = (qr: Block | null): number => CONTENT.width - (qr ? qr.width + 36 : 0)

interface DetailsStyle {
  size: number
  color: string
  muted: string
  align?: Align
}

/** The car's name, with its version on the same baseline when both fit, else below. */
const carName = ({ words }: Scene, { size, color, muted, align }: DetailsStyle, width: number): Block => {
  const title = text(words.title, { size, weight: 900, color, width, lines: 3, least: 34, align })
  const version = text(words.version, { size: 38, weight: 700, color: muted, width, least: 26 })
  const beside = title.height <= size * LINE_HEIGHT && title.width + 20 + version.width <= width
  const lift = (title.height - version.height) * (1 - BASELINE / LINE_HEIGHT)
  return beside
    ? row([title, { ...version, draw: (x, y) => version.draw(x, y - lift) }], 20, 'end')
    : column([title, version], 0, align)
}

/** The longest name that still reads well beside a QR code. */
const SHORT_NAME = 18

/** The car's name over a design's own offer, with the QR code at their right: beside both, or under a long name. */
export const details = (scene: Scene, style: DetailsStyle, offer: Block): Block => {
  const { words, qr } = scene
  if (qr && words.title.length <= SHORT_NAME && words.version.length <= 2 * SHORT_NAME) {
    return spread(column([carName(scene, style, widthBeside(qr)), offer], 6), qr, CONTENT.width, 'end')
  }
  return column(
    [carName(scene, style, CONTENT.width), qr ? spread(offer, qr, CONTENT.width, 'end') : offer],
    qr ? 20 : 6,
    style.align,
  )
}

/** A photo with rounded corners, in a white frame with a shadow. */
export const photoCard = ({ photo }: Scene, box: Box): string =>
  rect({ ...grow(box, FRAME), y: box.y }, { fill: '#000000', opacity: 0.16, radius: 28 }) +
  rect(grow(box, FRAME), { fill: WHITE, radius: 28 }) +
  rounded(box, 20, photo.draw(box))

/** Whether a photo is better shown with text beside it than across the whole width. */
export const isUpright = ({ width, height }: Size): boolean => width < 0.95 * height

/** The whole photo, as large as it goes in a width and between two heights. */
export const photoBox = ({ photo }: Scene, { x, width }: Pick<Box, 'x' | 'width'>, top: number, bottom: number): Box =>
  contain(photo, { x, y: top, width, height: bottom - top })
