import { textColorOn } from '@forecourt/rules'
import { column, padded, spread } from '../blocks'
import { accentOn, carName, factLine, INK, isUpright, photoBand, priceText, type Scene, signature, WHITE, widthBeside } from '../parts'
import { type Box, CANVAS, contain, CONTENT, fade, image, rect } from '../shapes'
import { text } from '../text'

const MUTED = '#eef0f4'

/** Dark enough for white text over a white photo. */
const SHADE = 0.62

/** The photo as large as it goes, over its own blur. An upright one rises to the top edge, and the dealer signs below. */
const fullPhoto = (scene: Scene): string => {
  const { words, brand, photo, qr } = scene
  const upright = isUpright(photo)
  const accent = accentOn(brand, INK)
  const width = widthBeside(qr)
  const plate = (radius: number) => (box: Box) => rect(box, { fill: accent, radius })

  const dealer = signature(scene, WHITE)
  const headline = words.headline
    ? padded(text(words.headline, { size: 46, weight: 900, color: textColorOn(accent), width: CONTENT.width - 48, least: 20 }), 24, 10, plate(12))
    : null
  const price = padded(priceText(scene, upright ? 68 : 80, textColorOn(accent), width - 64), 32, 12, plate(24))
  const offer = spread(column([factLine(scene, MUTED, width), price], 24), qr, CONTENT.width, 'end')
  const details = column([headline, column([carName(scene, upright ? 72 : 84, WHITE, MUTED), offer], 10)], 18)
  const foot = upright ? column([details, dealer], 30) : details

  const bottom = CONTENT.bottom - foot.height - 36
  const box = contain(photo, photoBand(photo, CANVAS, upright ? 0 : CONTENT.top + dealer.height + 32, bottom))
  const below = box.y + box.height

  return [
    image(scene.haze, CANVAS),
    fade({ ...CANVAS, height: below }, upright ? [[INK, 0.15], [INK, 0.25], [INK, SHADE]] : [[INK, SHADE], [INK, SHADE]]),
    fade({ ...CANVAS, y: below, height: CANVAS.height - below }, [[INK, SHADE], [INK, 0.8], [INK, 0.9]]),
    photo.draw(box),
    upright ? '' : dealer.draw(CONTENT.x, box.y - 32 - dealer.height),
    foot.draw(CONTENT.x, below + 36),
  ].join('')
}

export default fullPhoto
