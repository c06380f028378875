import { contrastRatio, readableOn, textColorOn } from '@forecourt/rules'
import { ALIGN, type Block, column, row } from '../blocks'
import {
  CARD,
  details,
  factLine,
  INK,
  isUpright,
  photoBox,
  photoCard,
  pill,
  priceText,
  type Scene,
  signature,
  WHITE,
  widthBeside,
} from '../parts'
import { CANVAS, CONTENT, polygon, rect } from '../shapes'
import { text } from '../text'

const LIGHT = { ground: '#f7f5f0', color: INK, muted: '#4a505b' }
const DARK = { ground: INK, color: WHITE, muted: '#c5cad3' }

/** How far an arrowhead's point is below its ends. */
const DIP = 170

const struck = (block: Block, color: string): Block => ({
  ...block,
  draw: (x, y) =>
    block.draw(x, y) + rect({ x, y: y + block.height / 2 - 2, width: block.width, height: 4 }, { fill: color }),
})

/** A downward arrowhead across the canvas, with its point at `tip`. */
const chevron = (tip: number, thickness: number): [number, number][] => {
  const [middle, edge] = [CANVAS.width / 2, tip - DIP]
  return [
    [0, edge - thickness],
    [middle, tip - thickness],
    [CANVAS.width, edge - thickness],
    [CANVAS.width, edge],
    [middle, tip],
    [0, edge],
  ]
}

/** A poster: the dealer's colour points down at the photo, over the old price struck out and the new one. */
const priceDrop = (scene: Scene): string => {
  const { words, brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const { ground, color, muted } = contrastRatio(brand, LIGHT.ground) >= 3 ? LIGHT : DARK
  const accent = readableOn(brand, ground)
  const upright = isUpright(photo)
  const width = widthBeside(qr)
  const align = qr || upright ? 'start' : 'middle'

  const heading = (room: number, lines: number): Block =>
    column(
      [
        text(words.drop.heading, {
          size: words.headline && !upright ? 92 : 120,
          weight: 900,
          color: onBrand,
          width: room,
          lines,
          least: 40,
        }),
        text(words.headline, { size: 44, weight: 700, color: onBrand, width: room, lines, least: 22 }),
      ],
      upright ? 16 : 0,
      upright ? 'start' : 'middle',
    )
  const head = column([signature(scene, onBrand), upright ? null : heading(CONTENT.width, 1)], 14, 'middle')

  const was = struck(
    text(words.drop.was, { size: 46, weight: 700, color: muted, width: width * 0.42, least: 16 }),
    muted,
  )
  const before = words.price ? row([was, pill(words.drop.saving, accent, 30, width - was.width - 22)], 22) : null
  const prices = column([before, priceText(scene, 124, accent, width)], 0, align)
  const foot = details(
    scene,
    { size: 64, color, muted, align },
    column([factLine(scene, muted, width), prices], 20, align),
  )

  const top = CONTENT.top + head.height + (upright ? 44 : 24)
  const bottom = CONTENT.bottom - foot.height - 40
  const box = upright
    ? { ...photoBox(scene, { x: 0, width: 540 }, top, bottom), x: CARD.x }
    : photoBox(scene, CARD, top, bottom)
  const sideX = box.x + box.width + 44
  const side = upright ? heading(CONTENT.x + CONTENT.width - sideX, 3) : null
  // Beside an upright photo the heading needs the dealer's colour all the way down.
  const tip = upright ? box.y + box.height : Math.max(box.y + DIP, box.y + box.height - 90)

  return [
    rect(CANVAS, { fill: ground }),
    polygon(chevron(tip, CANVAS.height), { fill: brand }),
    ...[110, 230].map((at) => polygon(chevron(at, 60), { fill: onBrand, opacity: 0.1 })),
    ...[0.12, 0.35, 1].map((opacity, index) => polygon(chevron(1800 + 80 * index, 40), { fill: brand, opacity })),
    photoCard(scene, box),
    side?.draw(sideX, box.y + Math.max(0, (box.height - DIP - side.height) / 2)),
    head.draw(CONTENT.x, CONTENT.top + box.y - Math.round(top)),
    foot.draw(CONTENT.x + (CONTENT.width - foot.width) * ALIGN[align], Math.max(tip, box.y + box.height) + 40),
  ].join('')
}

export default priceDrop
