import { type Align, type Block, column } from '../blocks'
import { type Fit, fit, lineWidth, SPACE, wordWidth } from './fit'
import { outlineOf, UNITS_PER_EM } from './outlines'

export { drawable, undrawable } from './characters'

export interface TextStyle extends Fit {
  color: string
  align?: Align
}

const LINE_HEIGHT = 1.16
/** From the top of a line, which puts Inter's capitals in its middle. */
const BASELINE = 0.944

const drawWord = (word: string, { weight, color, size }: TextStyle, left: number, baseline: number): string => {
  const { path, emoji } = outlineOf(word, weight)
  const scale = (size / UNITS_PER_EM).toFixed(5)
  const transform = `transform="matrix(${scale} 0 0 -${scale} ${left.toFixed(1)} ${baseline.toFixed(1)})"`
  const letters = path && `<path fill="${color}" ${transform} d="${path}"/>`
  return letters + (emoji && `<g ${transform}>${emoji}</g>`)
}

const line = (words: string[], style: TextStyle): Block => ({
  width: lineWidth(words, style.weight) * style.size,
  height: LINE_HEIGHT * style.size,
  draw: (x, y) => {
    let left = x
    let drawn = ''
    for (const word of words) {
      drawn += drawWord(word, style, left, y + BASELINE * style.size)
      left += (wordWidth(word, style.weight) + SPACE) * style.size
    }
    return drawn
  },
})

/** The lines of a drawable text, wrapped and shrunk to fit. */
export const textLines = (content: string, style: TextStyle): Block[] => {
  if (!content) {
    return []
  }
  const { size, lines } = fit(content, style)
  return lines.map((words) => line(words, { ...style, size }))
}

/** A drawable text, wrapped and shrunk to fit. An empty one takes no room. */
export const text = (content: string, style: TextStyle): Block => column(textLines(content, style), 0, style.align)

/** Whether a text fits on one line at its full size. */
export const fitsOneLine = (content: string, { size, weight, width }: Fit): boolean =>
  lineWidth(content.split(' '), weight) * size <= width
