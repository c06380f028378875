import { contrastRatio, textColorOn } from '@forecourt/rules'
import { type Block, column } from './blocks'
import { INK, WHITE } from './palette'
import { plate, signature } from './parts'
import type { Scene } from './scene'
import { CONTENT } from './shapes'
import { textLines, type TextStyle } from './text'

// Text over a photo sits on solid plates. They can be read on any photo, and leave no grey veil on a white one.

/** Dark on a pale ground, else white. */
export const stickerColor = (behind: string): string => (contrastRatio(behind, WHITE) < 1.8 ? INK : WHITE)

/** The brand's colour, unless a plate of it would be lost in its ground. */
export const brandSticker = (brand: string, behind: string): string => {
  const isLost = [WHITE, INK].some(
    (extreme) => contrastRatio(brand, extreme) < 1.3 && contrastRatio(behind, extreme) < 1.8,
  )
  return isLost ? stickerColor(behind) : brand
}

/** A text with a plate behind each of its lines. */
export const sticker = (content: string, fill: string, style: Omit<TextStyle, 'color'>): Block => {
  const sides = 24
  const lines = textLines(content, { ...style, color: textColorOn(fill), width: style.width - 2 * sides })
  // The plates overlap, so that their round corners leave no notches between the lines.
  const plates = column(
    lines.map((line) => plate({ ...line, draw: () => '' }, fill, sides, 10)),
    -20,
    style.align,
  )
  const words = column(lines, 0, style.align)
  return { ...plates, draw: (x, y) => plates.draw(x, y) + words.draw(x + sides, y + 10) }
}

/** Logo, name and phone on one plate. */
export const signatureSticker = (scene: Scene): Block => {
  const fill = stickerColor(scene.photo.edges.top)
  const block = signature(scene, textColorOn(fill), CONTENT.width - 56)
  const roomy = { ...block, width: block.width + (scene.logo ? 16 : 0) }
  return plate(roomy, fill, scene.logo ? 12 : 28, 12, 30)
}
