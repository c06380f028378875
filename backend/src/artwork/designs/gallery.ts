import { readableOn, textColorOn } from '@forecourt/rules'
import { column, rowOrColumn } from '../blocks'
import { paletteFor } from '../palette'
import { badge, callToAction, details, priceText, signature, widthBeside } from '../parts'
import { framedPhoto, isUpright } from '../photos'
import type { Layers, Scene } from '../scene'
import { type Box, CANVAS, CONTENT, rect, slant, wholePixels } from '../shapes'
import { text } from '../text'

const GUTTER = 10

interface Mosaic {
  main: Box
  tiles: Box[]
}

/** Where each of `count` equal parts of a length starts, and how long it is. */
const split = (length: number, count: number): { start: number; size: number }[] => {
  const size = (length - GUTTER * (count - 1)) / count
  return Array.from({ length: count }, (_, index) => ({ start: index * (size + GUTTER), size }))
}

/** A wide main photo has the others in a row under it, and an upright one has them in a column beside it. */
const mosaic = ({ photo, gallery }: Scene, height: number): Mosaic => {
  if (isUpright(photo)) {
    const main = { x: 0, y: 0, width: 640, height }
    const x = main.width + GUTTER
    const tiles = split(height, gallery.length).map(({ start, size }) => ({
      x,
      y: start,
      width: CANVAS.width - x,
      height: size,
    }))
    return { main, tiles }
  }
  const tileHeight = Math.round(height * (gallery.length > 2 ? 0.25 : 0.32))
  const y = height - tileHeight
  const tiles = split(CANVAS.width, gallery.length).map(({ start, size }) => ({
    x: start,
    y,
    width: size,
    height: tileHeight,
  }))
  return { main: { ...CANVAS, height: y - GUTTER }, tiles }
}

/** A magazine page: three or four photos, the car's facts on paper, and the dealer's colour at the foot. */
const gallery = (scene: Scene): Layers => {
  const { words, brand, qr } = scene
  const palette = paletteFor(brand)
  const accent = readableOn(brand, palette.ground)
  const onBrand = textColorOn(brand)
  const width = widthBeside(qr)

  const headline = text(words.headline, { size: 42, weight: 900, color: accent, width: CONTENT.width })
  const offer = rowOrColumn(priceText(scene, 84, accent, width), callToAction(scene, palette.color, width), width)
  const body = column([headline, details(scene, { ...palette, size: 68 }, offer)], 4)
  const foot = signature(scene, onBrand)

  const footTop = CONTENT.bottom - foot.height
  const band = Math.round(footTop - 28)
  const bodyTop = band - 24 - body.height
  const { main, tiles } = mosaic(scene, Math.round(bodyTop - 30))
  const label = badge(scene, brand)
  const stripe = { fill: onBrand, opacity: 0.12 }

  return {
    under: [
      rect({ ...CANVAS, height: band }, { fill: palette.ground }),
      rect({ ...CANVAS, y: band, height: CANVAS.height - band }, { fill: brand }),
      slant({ x: 640, y: 1620, width: 170, height: 300 }, stripe),
      slant({ x: 850, y: 1620, width: 60, height: 300 }, stripe),
      ...scene.gallery.map((photo, index) => framedPhoto(photo, { box: wholePixels(tiles[index] ?? main) })),
    ],
    frame: { box: main },
    over: [
      label?.draw(CONTENT.x, main.height - label.height - 24) ?? '',
      body.draw(CONTENT.x, bodyTop),
      foot.draw(CONTENT.x, footTop),
    ],
  }
}

export default gallery
