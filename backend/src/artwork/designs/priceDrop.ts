import { readableOn, textColorOn } from '@forecourt/rules'
import { type Align, ALIGN, type Block, column, row } from '../blocks'
import { type Palette, paletteFor } from '../palette'
import { badgeOnEdge, callToAction, details, pill, priceText, signature, widthBeside } from '../parts'
import { CARD, cardBehind, isUpright, photoBox } from '../photos'
import type { Layers, Scene } from '../scene'
import { CANVAS, CONTENT, polygon, rect } from '../shapes'
import { text } from '../text'

/** How far an arrowhead's point is below its ends. */
const DIP = 170

const struckOut = (block: Block, color: string): Block => ({
  ...block,
  draw: (x, y) =>
    block.draw(x, y) + rect({ x, y: y + block.height / 2 - 2, width: block.width, height: 4 }, { fill: color }),
})

/** A downward arrowhead across the canvas, with its point at `tip`. */
const chevron = (tip: number, thickness: number): [number, number][] => {
  const middle = CANVAS.width / 2
  const ends = tip - DIP
  return [
    [0, ends - thickness],
    [middle, tip - thickness],
    [CANVAS.width, ends - thickness],
    [CANVAS.width, ends],
    [middle, tip],
    [0, ends],
  ]
}

/** "Price drop" and the headline, across the top or in a narrow column beside an upright photo. */
const heading = ({ words, brand }: Scene, width: number, beside: boolean): Block => {
  const style = { color: textColorOn(brand), width }
  const size = words.headline && !beside ? 92 : 120
  const title = text(words.drop.heading, {
    ...style,
    size,
    weight: 900,
    ...(beside && { lines: 3, tallest: 2.4, least: 40 }),
  })
  const headline = text(words.headline, {
    ...style,
    size: 44,
    weight: 700,
    ...(beside && { lines: 4, tallest: 3, least: 24 }),
  })
  return beside ? column([title, headline], 16) : column([title, headline], 0, 'middle')
}

/** The old price struck out, the saving, the new price and the call to action. */
const prices = (scene: Scene, { ground, color, muted }: Palette, align: Align): Block => {
  const { words, brand, qr } = scene
  const width = widthBeside(qr)
  const accent = readableOn(brand, ground)
  const was = struckOut(text(words.drop.was, { size: 46, weight: 700, color: muted, width: width * 0.42 }), muted)
  const before = row([was, pill(words.drop.saving, accent, 30, width - was.width - 22)], 22)
  const now = column([before, priceText(scene, 124, accent, width)], 0, align)
  return column([now, callToAction(scene, color, width)], 10, align)
}

/** A poster: the dealer's colour points down at the photo, over the old price and the new one. */
const priceDrop = (scene: Scene): Layers => {
  const { brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const palette = paletteFor(brand)
  const upright = isUpright(photo)
  const align = qr || upright ? 'start' : 'middle'

  const head = column(
    [
      signature(scene, onBrand, CONTENT.width, upright ? 'start' : 'middle'),
      upright ? null : heading(scene, CONTENT.width, false),
    ],
    14,
    'middle',
  )
  const foot = details(scene, { ...palette, size: 64, align }, prices(scene, palette, align))

  const top = Math.round(CONTENT.top + head.height + (upright ? 44 : 24))
  const bottom = CONTENT.bottom - foot.height - 46
  const box = upright
    ? { ...photoBox(photo, { x: 0, width: 540 }, top, bottom), x: CARD.x }
    : photoBox(photo, CARD, top, bottom)
  const photoBottom = box.y + box.height
  const sideLeft = box.x + box.width + 44
  const side = upright ? heading(scene, CONTENT.x + CONTENT.width - sideLeft, true) : null
  // Beside an upright photo the heading needs the dealer's colour all the way down.
  const tip = upright ? photoBottom : Math.max(box.y + DIP, photoBottom - 90)
  const alignedLeft = (block: Block): number => CONTENT.x + (CONTENT.width - block.width) * ALIGN[align]

  return {
    under: [
      rect(CANVAS, { fill: palette.ground }),
      polygon(chevron(tip, CANVAS.height), { fill: brand }),
      ...[110, 230].map((at) => polygon(chevron(at, 60), { fill: onBrand, opacity: 0.1 })),
      ...[0.12, 0.35, 1].map((opacity, index) => polygon(chevron(1800 + 80 * index, 40), { fill: brand, opacity })),
      cardBehind(box),
    ],
    frame: { box, radius: CARD.radius },
    over: [
      side?.draw(sideLeft, box.y + Math.max(0, (box.height - DIP - side.height) / 2)) ?? '',
      head.draw(upright ? CONTENT.x : (CANVAS.width - head.width) / 2, CONTENT.top + box.y - top),
      badgeOnEdge(scene, palette.color, box),
      foot.draw(alignedLeft(foot), Math.max(tip, photoBottom) + 46),
    ],
  }
}

export default priceDrop
