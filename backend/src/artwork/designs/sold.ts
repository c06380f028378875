import { textColorOn } from '@forecourt/rules'
import { type Block, column } from '../blocks'
import { WHITE } from '../palette'
import { badgeOnEdge, callToAction, carName, signature, widthBeside, withQr } from '../parts'
import { CARD, cardBehind, isUpright, photoBox } from '../photos'
import type { Layers, Scene } from '../scene'
import { CANVAS, CONTENT, polygon, rect } from '../shapes'
import { text } from '../text'

const SQUARE = 90
/** An upright photo loses some sky and ground, since a narrow card would be lost under the heading. */
const UPRIGHT_CARD = { width: 6, height: 5 }
const GOLD = '#ffc93c'

/** A finish flag across the foot, fading in towards the edge. */
const chequeredFlag = (fill: string): string[] =>
  [0.14, 0.4, 0.9].flatMap((opacity, line) =>
    [0, 2, 4, 6, 8, 10].map((place) => {
      const x = (place + (line % 2)) * SQUARE
      return rect({ x, y: CANVAS.height - (3 - line) * SQUARE, width: SQUARE, height: SQUARE }, { fill, opacity })
    }),
  )

/** Scraps of paper above the text. Their places come from their numbers, so that every drawing is the same. */
const confetti = (color: string): string[] =>
  Array.from({ length: 34 }, (_, index) => {
    const x = (index * 0.618 * CANVAS.width) % CANVAS.width
    const y = 10 + 235 * (index / 34) ** 1.4
    const turn = index * 2.1
    const reach = 16 + (index % 4) * 4
    const corners = [-0.42, 0.42, Math.PI - 0.42, Math.PI + 0.42].map((angle): [number, number] => [
      x + reach * Math.cos(turn + angle),
      y + reach * Math.sin(turn + angle),
    ])
    return polygon(corners, index % 3 === 0 ? { fill: GOLD } : { fill: color, opacity: index % 3 === 1 ? 0.9 : 0.4 })
  })

const centred = (block: Block, y: number): string => block.draw((CANVAS.width - block.width) / 2, y)

/** A celebration, which tells neither the buyer nor any price. */
const sold = (scene: Scene): Layers => {
  const { words, brand, photo, qr } = scene
  const color = textColorOn(brand)
  const width = widthBeside(qr)
  const align = qr ? 'start' : 'middle'

  const heading = text(words.sold.heading, { size: 250, weight: 900, color, width: CONTENT.width })
  const message = text(words.headline || words.sold.thanks, { size: 44, weight: 500, color, width, lines: 2, align })
  const about = column([carName(scene, 68, color, width, align), message], 4, align)
  const foot = withQr(
    scene,
    column([about, callToAction(scene, color, width), signature(scene, color, width, align)], 26, align),
  )

  // Capitals leave the top and the bottom of their line empty.
  const headingTop = CONTENT.top - 0.08 * heading.height
  const top = Math.round(headingTop + 0.96 * heading.height)
  const bottom = Math.round(CONTENT.bottom - foot.height - 46)
  const box = photoBox(isUpright(photo) ? UPRIGHT_CARD : photo, CARD, top, bottom)
  const photoBottom = box.y + box.height

  return {
    under: [rect(CANVAS, { fill: brand }), ...confetti(color), ...chequeredFlag(color), cardBehind(box)],
    frame: { box, radius: CARD.radius },
    over: [
      centred(heading, headingTop + box.y - top),
      badgeOnEdge(scene, color === WHITE ? GOLD : color, box),
      centred(foot, photoBottom + 46),
    ],
  }
}

export default sold
