import { mixColors, textColorOn } from '@forecourt/rules'
import { column, padded } from '../blocks'
import {
  accentOn,
  details,
  factLine,
  INK,
  photoBox,
  priceText,
  type Scene,
  signature,
  WHITE,
  widthBeside,
} from '../parts'
import { type Box, CANVAS, CONTENT, fade, image, rect } from '../shapes'
import { text } from '../text'

const MUTED = '#eef0f4'

/** The photo as large as it goes, over its own blur, with all the text below it. */
const fullPhoto = async (scene: Scene): Promise<string> => {
  const { words, brand, photo, qr } = scene
  const accent = accentOn(brand, INK)
  const width = widthBeside(qr)
  const plate = (radius: number) => (box: Box) => rect(box, { fill: accent, radius })

  const headline = words.headline
    ? padded(
        text(words.headline, {
          size: 46,
          weight: 900,
          color: textColorOn(accent),
          width: CONTENT.width - 48,
          least: 20,
        }),
        24,
        10,
        plate(12),
      )
    : null
  const price = padded(priceText(scene, 76, textColorOn(accent), width - 64), 32, 12, plate(24))
  const offer = column(
    [
      headline,
      details(scene, { size: 84, color: WHITE, muted: MUTED }, column([factLine(scene, MUTED, width), price], 20)),
    ],
    18,
  )
  const foot = column([offer, signature(scene, WHITE)], 36)

  const bottom = Math.round(CONTENT.bottom - foot.height - 44)
  const box = photoBox(scene, CANVAS, 0, bottom)

  return [
    image(await scene.haze(), CANVAS),
    fade({ ...CANVAS, height: bottom }, [
      [INK, 0],
      [INK, 0.1],
      [INK, 0.6],
    ]),
    // Dark enough for white text over a white photo.
    fade({ ...CANVAS, y: bottom, height: CANVAS.height - bottom }, [
      [INK, 0.72],
      [INK, 0.86],
      [mixColors(brand, INK, 0.72), 0.96],
    ]),
    photo.draw({ ...box, y: bottom - box.height }),
    rect({ ...CANVAS, y: bottom, height: 8 }, { fill: accent }),
    foot.draw(CONTENT.x, bottom + 44),
  ].join('')
}

export default fullPhoto
