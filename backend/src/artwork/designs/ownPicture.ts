import { wholeZoom } from '@forecourt/rules'
import { column } from '../blocks'
import { WHITE } from '../palette'
import { badge, callToAction, widthBeside, withQr } from '../parts'
import { framingAround } from '../photos'
import type { Layers, Scene } from '../scene'
import { CANVAS, CONTENT, rect } from '../shapes'
import { brandSticker, signatureSticker, sticker, stickerColor } from '../stickers'

/** A picture this close to a Story's shape is trimmed to fill it. Any other shows whole, since it may be a poster. */
const NEARLY_FILLS = 0.94

/** A member's own picture, with only what they asked for on it. */
const ownPicture = (scene: Scene): Layers => {
  const { words, brand, photo, logo, qr } = scene
  const width = widthBeside(qr)
  const plain = stickerColor(photo.edges.bottom)

  const head = column([logo || words.business ? signatureSticker(scene) : null], 0)
  const headlineStyle = { size: 104, weight: 900, width, lines: 3, tallest: 2.2 } as const
  const headline = sticker(words.headline, brandSticker(brand, photo.edges.bottom), headlineStyle)
  const foot = withQr(scene, column([badge(scene, plain), headline, callToAction(scene, plain, width)], 14))

  const footTop = CONTENT.bottom - foot.height
  const hasWords = head.height + foot.height > 0
  const middle = hasWords ? (CONTENT.top + head.height + footTop) / 2 : CANVAS.height / 2
  const whole = wholeZoom(photo, CANVAS)
  const framing = framingAround(photo, CANVAS, whole >= NEARLY_FILLS ? 1 : whole, middle)

  return {
    // An upload may be transparent.
    under: [rect(CANVAS, { fill: WHITE })],
    frame: { box: CANVAS, framing, sharpEdges: true },
    over: [head.draw(CONTENT.x, CONTENT.top), foot.draw(CONTENT.x, footTop)],
  }
}

export default ownPicture
