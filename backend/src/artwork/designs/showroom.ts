import { mixColors, textColorOn } from '@forecourt/rules'
import { type Block, column, gap, padded } from '../blocks'
import {
  accentOn,
  CARD,
  details,
  factLine,
  INK,
  isUpright,
  photoBox,
  photoCard,
  priceText,
  type Scene,
  signature,
  WHITE,
  widthBeside,
} from '../parts'
import { CANVAS, CONTENT, fade, rect, slant } from '../shapes'
import { text } from '../text'

const MUTED = '#d3d8e0'

/** The facts one under another, for the room beside an upright photo. */
const factList = ({ words }: Scene, width: number, spacing: number): Block =>
  column(
    words.facts.map(({ label, value }) =>
      column(
        [
          text(label, { size: 24, weight: 700, color: MUTED, width }),
          text(value, { size: 46, weight: 900, color: WHITE, width, least: 20 }),
        ],
        4,
      ),
    ),
    spacing,
  )

/** The dealer's colour above and the car's facts on a dark floor. The photo runs from edge to edge, or is a card when text needs its room. */
const showroom = (scene: Scene): string => {
  const { words, brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const floor = mixColors(brand, INK, 0.9)
  const accent = accentOn(brand, floor)
  const upright = isUpright(photo)
  const width = widthBeside(qr)

  const head = column(
    [
      signature(scene, onBrand),
      text(words.headline, { size: 62, weight: 900, color: onBrand, width: CONTENT.width, least: 22 }),
    ],
    18,
  )
  const price = padded(priceText(scene, 88, textColorOn(accent), width - 70), 0, words.price ? 8 : 24, (box) =>
    slant({ ...box, x: -60, width: box.x + box.width + 90 }, { fill: accent }),
  )
  const foot = details(
    scene,
    { size: 80, color: WHITE, muted: MUTED },
    column([upright ? gap(12) : factLine(scene, MUTED, width), price], upright ? 0 : 18),
  )

  const top = CONTENT.top + head.height + 24
  const bottom = CONTENT.bottom - foot.height - 28
  const across = photoBox(scene, CANVAS, top, bottom)
  const card = !upright && across.width < CANVAS.width
  const beside = { ...photoBox(scene, { x: 0, width: 690 }, top, bottom), x: 0 }
  const box = upright ? beside : card ? photoBox(scene, CARD, top + 12, bottom - 16) : across
  const horizon = card ? Math.round(box.y + box.height * 0.6) : box.y
  const spare = card ? 0 : box.y - Math.round(top)
  const sideX = box.width + 52
  const facts = upright
    ? factList(scene, CONTENT.x + CONTENT.width - sideX, Math.min(60, (box.height - 380) / 4))
    : null
  const shine = { fill: onBrand === WHITE ? '#000000' : WHITE, opacity: 0.14 }

  return [
    rect(CANVAS, { fill: brand }),
    slant({ x: 720 - horizon / 4, y: 0, width: 190, height: horizon }, shine),
    slant({ x: 950 - horizon / 4, y: 0, width: 70, height: horizon }, shine),
    fade({ ...CANVAS, y: horizon, height: CANVAS.height - horizon }, [
      [mixColors(brand, INK, 0.87), 1],
      [floor, 1],
      [INK, 1],
    ]),
    slant({ x: 560, y: 1620, width: 190, height: 300 }, { fill: accent, opacity: 0.08 }),
    slant({ x: 790, y: 1620, width: 70, height: 300 }, { fill: accent, opacity: 0.22 }),
    slant({ x: 900, y: 1620, width: 30, height: 300 }, { fill: accent, opacity: 0.7 }),
    card ? photoCard(scene, box) : photo.draw(box),
    facts?.draw(sideX, box.y + (box.height - facts.height) / 2 + 10),
    head.draw(CONTENT.x, CONTENT.top + spare),
    foot.draw(CONTENT.x, bottom + 28 - spare),
  ].join('')
}

export default showroom
