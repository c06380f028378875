import { contrastRatio, readableOn, textColorOn } from '@forecourt/rules'
import { type Block, column, row, rowOrColumn, spread } from '../blocks'
import { INK, LIGHT, WHITE } from '../palette'
import { badge, callToAction, carName, plate, signature } from '../parts'
import { carZoom, framingAround } from '../photos'
import type { Layers, Scene } from '../scene'
import { CANVAS, CONTENT, rect, slant } from '../shapes'
import { text } from '../text'

const PADDING = 40
/** The card is a little wider than the text of the other designs, and its own text stays within theirs. */
const CARD = { x: CONTENT.x - 24, width: CONTENT.width + 48 }
const INSIDE = CARD.width - 2 * PADDING
/** How far the photo goes on behind the card. */
const TUCKED = 70

const rule: Block = {
  width: INSIDE,
  height: 2,
  draw: (x, y) => rect({ x, y, width: INSIDE, height: 2 }, { fill: '#dfe2e7' }),
}

/** Price, down payment, rate and total in one row, all at the largest size at which they fit. */
const terms = ({ words }: Scene): Block => {
  const cellsAt = (size: number): Block[] =>
    words.payment.terms.map(({ label, value }) =>
      column(
        [
          text(label, { size: Math.min(27, size), weight: 500, color: LIGHT.muted, width: INSIDE }),
          text(value, { size, weight: 700, color: INK, width: INSIDE }),
        ],
        2,
      ),
    )
  const spareWith = (cells: Block[]): number => INSIDE - row(cells, 0).width
  let size = 38
  while (size > 12 && spareWith(cellsAt(size)) < 90) {
    size -= 2
  }
  const cells = cellsAt(size)
  return row(cells, spareWith(cells) / (cells.length - 1))
}

const card = (scene: Scene): Block => {
  const { words, brand, qr } = scene
  // A yellow or white brand would have to be darkened to olive or grey.
  const accent = contrastRatio(brand, WHITE) < 2.2 ? INK : readableOn(brand, WHITE)
  const width = INSIDE - (qr ? qr.width + 12 : 0)
  const offer = column(
    [
      text(words.headline, { size: 36, weight: 900, color: accent, width, lines: 2, tallest: 1.7 }),
      carName(scene, 58, INK, width),
      text(words.payment.heading, { size: 36, weight: 500, color: LIGHT.muted, width }),
      text(words.payment.amount, { size: 136, weight: 900, color: accent, width }),
    ],
    4,
  )
  const notice = text(words.payment.notice, {
    size: 28,
    weight: 500,
    color: LIGHT.muted,
    width: INSIDE,
    lines: 3,
    tallest: 2,
  })
  const top = column([spread(offer, qr, INSIDE), rule], 6)
  return plate(column([top, terms(scene), notice], 16), WHITE, PADDING, 30, 36)
}

/** The monthly payment on a card under the photo, with all its terms and the notice that it is an estimate. */
const payment = (scene: Scene): Layers => {
  const { brand, photo } = scene
  const onBrand = textColorOn(brand)
  const offer = card(scene)
  const foot = rowOrColumn(signature(scene, onBrand), callToAction(scene, onBrand, CONTENT.width), CONTENT.width)

  const footTop = CONTENT.bottom - foot.height
  const cardTop = Math.round(footTop - 30 - offer.height)
  const box = { ...CANVAS, height: cardTop + TUCKED }
  const framing = framingAround(photo, box, carZoom(photo, box), cardTop / 2 + 30)
  const label = badge(scene, brand)
  const stripe = { fill: onBrand, opacity: 0.12 }

  return {
    under: [
      rect({ ...CANVAS, y: box.height - 1, height: CANVAS.height - box.height + 1 }, { fill: brand }),
      ...[0, 1, 2, 3, 4, 5].map((step) =>
        slant({ x: 330 + step * 120, y: 1870 - step * 50, width: 76, height: 50 + step * 50 }, stripe),
      ),
    ],
    frame: { box, framing },
    over: [
      // The shadow keeps the card's edge on a white photo or a white brand.
      rect(
        { x: CARD.x - 3, y: cardTop - 3, width: CARD.width + 6, height: offer.height + 10 },
        { fill: INK, opacity: 0.14, radius: 39 },
      ),
      offer.draw(CARD.x, cardTop),
      label?.draw(CONTENT.x, cardTop - label.height - 18) ?? '',
      foot.draw(CONTENT.x, footTop),
    ],
  }
}

export default payment
