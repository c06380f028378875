import { contrastRatio, readableOn, textColorOn } from '@forecourt/rules'
import { type Block, column, row, spread } from '../blocks'
import { carName, factLine, framedPhoto, INK, isUpright, photoBand, pill, priceText, type Scene, signature, WHITE, widthBeside } from '../parts'
import { CANVAS, contain, CONTENT, grow, polygon, rect, rounded } from '../shapes'
import { text } from '../text'

const LIGHT = { ground: '#f7f5f0', color: INK, muted: '#4a505b' }
const DARK = { ground: INK, color: WHITE, muted: '#c5cad3' }
const FRAME = 10

const struck = (block: Block, color: string): Block => ({
  ...block,
  draw: (x, y) => block.draw(x, y) + rect({ x, y: y + block.height / 2 - 2, width: block.width, height: 4 }, { fill: color }),
})

/** A downward arrowhead across the canvas, with its point at `tip`. */
const chevron = (tip: number, thickness: number): [number, number][] => {
  const [middle, edge] = [CANVAS.width / 2, tip - 170]
  return [[0, edge - thickness], [middle, tip - thickness], [CANVAS.width, edge - thickness], [CANVAS.width, edge], [middle, tip], [0, edge]]
}

/** A poster: the dealer's colour points down at the photo, over the old price struck out and the new one. */
const priceDrop = (scene: Scene): string => {
  const { words, brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const { ground, color, muted } = contrastRatio(brand, LIGHT.ground) >= 3 ? LIGHT : DARK
  const accent = readableOn(brand, ground)
  const upright = isUpright(photo)
  const width = widthBeside(qr)

  const heading = (room: number, lines: number): Block => column([
    text(words.drop.heading, { size: words.headline && !upright ? 96 : 136, weight: 900, color: onBrand, width: room, lines, least: 40 }),
    text(words.headline, { size: 44, weight: 700, color: onBrand, width: room, lines, least: 22 }),
  ], upright ? 16 : 0)
  const head = column([signature(scene, onBrand), upright ? null : heading(CONTENT.width, 1)], 14)

  const was = struck(text(words.drop.was, { size: 46, weight: 700, color: muted, width: width * 0.42, least: 16 }), muted)
  const before = words.price ? row([was, pill(words.drop.saving, accent, 30, width - was.width - 22)], 22) : null
  const prices = column([before, priceText(scene, 136, accent, width)], 0)
  const offer = spread(column([factLine(scene, muted, width), prices], 22), qr, CONTENT.width, 'end')
  const details = column([carName(scene, 66, color, muted), offer], 8)

  const top = CONTENT.top + head.height + (upright ? 44 : 26)
  const bottom = CONTENT.bottom - details.height - 40
  const band = photoBand(photo, { x: CONTENT.x + FRAME, width: upright ? 540 : CONTENT.width - 2 * FRAME }, top, bottom)
  const box = upright ? { ...contain(photo, band), x: band.x } : band
  const sideX = box.x + box.width + 44
  const side = upright ? heading(CONTENT.x + CONTENT.width - sideX, 3) : null
  // Beside an upright photo the heading needs the dealer's colour all the way down.
  const tip = box.y + box.height - (upright ? 0 : 60)

  return [
    rect(CANVAS, { fill: ground }),
    polygon(chevron(tip, CANVAS.height), { fill: brand }),
    ...[110, 230].map((at) => polygon(chevron(at, 60), { fill: onBrand, opacity: 0.1 })),
    ...[0.12, 0.35, 1].map((opacity, index) => polygon(chevron(1800 + 80 * index, 40), { fill: brand, opacity })),
    rect({ ...grow(box, FRAME), y: box.y }, { fill: '#000000', opacity: 0.14, radius: 30 }),
    rect(grow(box, FRAME), { fill: WHITE, radius: 30 }),
    rounded(box, 20, framedPhoto(scene, box)),
    side?.draw(sideX, box.y + Math.max(0, (box.height - 170 - side.height) / 2)),
    head.draw(CONTENT.x, CONTENT.top + box.y - Math.round(top)),
    details.draw(CONTENT.x, box.y + box.height + 40),
  ].join('')
}

export default priceDrop
