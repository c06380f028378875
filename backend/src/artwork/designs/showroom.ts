import { mixColors, textColorOn } from '@forecourt/rules'
import { type Block, column, padded, spread } from '../blocks'
import { accentOn, carName, factLine, framedPhoto, INK, isUpright, photoBand, priceText, type Scene, signature, WHITE, widthBeside } from '../parts'
import { CANVAS, contain, CONTENT, fade, rect, slant } from '../shapes'
import { text } from '../text'

const MUTED = '#d3d8e0'

/** The facts one under another, for the room beside an upright photo. */
const factList = ({ words }: Scene, width: number, gap: number): Block => column(words.facts.map(({ label, value }) => column([
  text(label, { size: 24, weight: 700, color: MUTED, width }),
  text(value, { size: 46, weight: 900, color: WHITE, width, least: 20 }),
], 4)), gap)

/** The dealer's colour above, the photo from edge to edge, and the car's facts on a dark floor. */
const showroom = (scene: Scene): string => {
  const { words, brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const floor = mixColors(brand, INK, 0.9)
  const accent = accentOn(brand, floor)
  const upright = isUpright(photo)
  const width = widthBeside(qr)

  const head = column([
    signature(scene, onBrand),
    text(words.headline, { size: 62, weight: 900, color: onBrand, width: CONTENT.width, least: 22 }),
  ], 20)
  const price = padded(priceText(scene, 104, textColorOn(accent), width - 70), 0, 14, (box) =>
    slant({ ...box, x: -60, width: box.x + box.width + 90 }, { fill: accent }))
  const offer = spread(column([upright ? null : factLine(scene, MUTED, width), price], 28), qr, CONTENT.width, 'end')
  const details = column([carName(scene, 92, WHITE, MUTED), offer], upright ? 28 : 14)

  const top = CONTENT.top + head.height + 32
  const bottom = CONTENT.bottom - details.height - 36
  const band = photoBand(photo, upright ? { x: 0, width: 690 } : CANVAS, top, bottom)
  const box = upright ? { ...contain(photo, band), x: 0 } : band
  const sideX = box.width + 52
  const facts = upright ? factList(scene, CONTENT.x + CONTENT.width - sideX, Math.min(60, (box.height - 380) / 4)) : null
  const shine = { fill: onBrand === WHITE ? '#000000' : WHITE, opacity: 0.14 }

  return [
    rect(CANVAS, { fill: brand }),
    slant({ x: 620, y: 0, width: 190, height: box.y }, shine),
    slant({ x: 850, y: 0, width: 70, height: box.y }, shine),
    fade({ ...CANVAS, y: box.y, height: CANVAS.height - box.y }, [[mixColors(brand, INK, 0.84), 1], [floor, 1], [INK, 1]]),
    slant({ x: 560, y: 1620, width: 190, height: 300 }, { fill: accent, opacity: 0.16 }),
    slant({ x: 790, y: 1620, width: 70, height: 300 }, { fill: accent, opacity: 0.4 }),
    slant({ x: 900, y: 1620, width: 30, height: 300 }, { fill: accent }),
    framedPhoto(scene, box),
    facts?.draw(sideX, box.y + (box.height - facts.height) / 2 + 10),
    head.draw(CONTENT.x, box.y - 32 - head.height),
    details.draw(CONTENT.x, box.y + box.height + 36),
  ].join('')
}

export default showroom
