import { mixColors, textColorOn } from '@forecourt/rules'
import { type Block, column, padded, rowOrColumn } from '../blocks'
import { accentOn, BLACK, DARK, INK, WHITE } from '../palette'
import { badgeOnEdge, callToAction, details, priceText, roomUnderPhoto, signature, widthBeside } from '../parts'
import { CARD, cardBehind, isUpright, photoBox } from '../photos'
import type { Frame, Layers, Scene } from '../scene'
import { type Box, CANVAS, CONTENT, fade, rect, slant } from '../shapes'
import { text } from '../text'

/** To run from edge to edge, a photo may lose a little sky and ground, but keeps this share of its height. */
const LEAST_ACROSS = 0.9

/** The facts one under another, beside an upright photo. */
const factsBeside = ({ words }: Scene, photo: Box): string => {
  const left = photo.width + 52
  const width = CONTENT.x + CONTENT.width - left
  const facts = words.facts.map(({ label, value }) =>
    column(
      [
        text(label, { size: 26, weight: 700, color: DARK.muted, width }),
        text(value, { size: 52, weight: 900, color: WHITE, width }),
      ],
      4,
    ),
  )
  const list = column(facts, Math.min(64, (photo.height - 300) / 4))
  return list.draw(left, photo.y + (photo.height - list.height) / 2)
}

/** The price on a ribbon that runs in from the left edge. */
const priceRibbon = (scene: Scene, fill: string, width: number): Block => {
  const price = priceText(scene, 88, textColorOn(fill), width - 70)
  const ribbon = padded(price, 0, scene.words.price ? 8 : 24, (box) =>
    slant({ ...box, x: -60, width: box.x + box.width + 90 }, { fill }),
  )
  return { ...ribbon, width: ribbon.width + 56 }
}

/**
 * The photo runs from edge to edge, stands at the left when upright, and is a card when the text leaves it less room.
 */
const frameBetween = ({ photo }: Scene, top: number, bottom: number): Frame => {
  if (isUpright(photo)) {
    return { box: { ...photoBox(photo, { x: 0, width: 690 }, top, bottom), x: 0 } }
  }
  const wholeHeight = Math.round((CANVAS.width * photo.height) / photo.width)
  const height = Math.min(wholeHeight, Math.floor(bottom - top))
  if (height >= LEAST_ACROSS * wholeHeight) {
    return { box: { ...CANVAS, y: Math.round((top + bottom - height) / 2), height } }
  }
  return { box: photoBox(photo, CARD, top + 12, bottom - 8), radius: CARD.radius }
}

/** The dealer's colour above, and the car's facts on a dark floor. */
const showroom = (scene: Scene): Layers => {
  const { words, brand, photo, qr } = scene
  const onBrand = textColorOn(brand)
  const floor = mixColors(brand, INK, 0.9)
  const accent = accentOn(brand, floor)
  const upright = isUpright(photo)
  const width = widthBeside(qr)

  const headline = text(words.headline, { size: 62, weight: 900, color: onBrand, width: CONTENT.width, lines: 2 })
  const head = column([signature(scene, onBrand), headline], 18)
  const offer = rowOrColumn(priceRibbon(scene, accent, width), callToAction(scene, WHITE, width), width)
  const foot = details(scene, { ...DARK, size: 80, facts: !upright }, offer)

  const top = Math.round(CONTENT.top + head.height + 24)
  const frame = frameBetween(scene, top, CONTENT.bottom - foot.height - roomUnderPhoto(scene))
  const { box } = frame
  const photoBottom = box.y + box.height
  const isCard = frame.radius !== undefined
  const horizon = isCard ? Math.round(box.y + box.height * 0.6) : box.y
  const shine = { fill: onBrand === WHITE ? BLACK : WHITE, opacity: 0.14 }

  return {
    under: [
      rect({ ...CANVAS, height: horizon }, { fill: brand }),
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
      isCard ? cardBehind(box) : '',
    ],
    frame,
    over: [
      upright ? factsBeside(scene, box) : '',
      head.draw(CONTENT.x, CONTENT.top + Math.max(0, box.y - top - 12)),
      badgeOnEdge(scene, accent, box),
      foot.draw(CONTENT.x, photoBottom + roomUnderPhoto(scene)),
    ],
  }
}

export default showroom
