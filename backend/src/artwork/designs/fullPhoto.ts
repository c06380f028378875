import { textColorOn } from '@forecourt/rules'
import { column, rowOrColumn } from '../blocks'
import { badge, callToAction, factLines, plate, priceText, widthBeside, withQr } from '../parts'
import { carZoom, framingAround } from '../photos'
import type { Layers, Scene } from '../scene'
import { CANVAS, CONTENT } from '../shapes'
import { brandSticker, signatureSticker, sticker, stickerColor } from '../stickers'

/** The photo is the whole picture, with the words on stickers above and below the car. */
const fullPhoto = (scene: Scene): Layers => {
  const { words, brand, photo, qr } = scene
  const width = widthBeside(qr)
  const plain = stickerColor(photo.edges.bottom)
  const accent = brandSticker(brand, photo.edges.bottom)

  const headlineStyle = { size: 56, weight: 900, width: CONTENT.width, lines: 2 } as const
  const headline = sticker(words.headline, brandSticker(brand, photo.edges.top), headlineStyle)
  const head = column([signatureSticker(scene), headline], 14)

  const name = sticker(words.title, plain, {
    size: 68,
    weight: 900,
    width,
    lines: 2,
    tallest: 1.6,
    least: 42,
    keepLast: true,
  })
  const values = words.facts.map(({ value }) => value)
  const facts = factLines(words.version, values, width - 48).map((line) =>
    sticker(line, plain, { size: 32, weight: 500, width, least: 22 }),
  )
  const price = plate(priceText(scene, 84, textColorOn(accent), width - 48), accent, 24, words.price ? 6 : 14)
  const offer = rowOrColumn(price, callToAction(scene, plain, width), width)
  const foot = withQr(scene, column([badge(scene, accent), name, ...facts, offer], 8))

  const footTop = CONTENT.bottom - foot.height
  const freeMiddle = (CONTENT.top + head.height + footTop) / 2
  // A car stands a little below the middle of its photo.
  const framing = framingAround(photo, CANVAS, carZoom(photo, CANVAS), freeMiddle - 30)

  return {
    under: [],
    frame: { box: CANVAS, framing },
    over: [head.draw(CONTENT.x, CONTENT.top), foot.draw(CONTENT.x, footTop)],
  }
}

export default fullPhoto
