import { ALIGN, type Align, type Block } from './blocks'
import { outlineOf, UNITS_PER_EM, type Weight } from './fonts'

export interface TextStyle {
  size: number
  weight: Weight
  color: string
  /** The room that it must fit. */
  width: number
  lines?: number
  /** The size below which it is cut short rather than shrunk. */
  least?: number
  align?: Align
}

export const LINE_HEIGHT = 1.16
/** From the top of a line, which puts Inter's capitals in its middle. */
export const BASELINE = 0.944
const SPACE = 0.25

/** A line's width in ems. */
const measure = (words: string[], weight: Weight): number =>
  words.reduce((sum, word) => sum + outlineOf(word, weight).advance / UNITS_PER_EM + SPACE, -SPACE)

const wrap = (words: string[], weight: Weight, room: number): string[][] => {
  const lines: string[][] = []
  for (const word of words) {
    const last = lines.at(-1)
    if (last && measure([...last, word], weight) <= room) {
      last.push(word)
    } else {
      lines.push([word])
    }
  }
  return lines
}

/** Fills lines letter by letter, for a text that no size fits, and ends it with an ellipsis if some is left. */
const cut = (content: string, weight: Weight, room: number, count: number): string[][] => {
  const lines: string[] = []
  let used = Infinity
  for (const letter of content) {
    const width = letter === ' ' ? SPACE : measure([letter], weight)
    if (used + width > room - 1) {
      lines.push('')
      used = 0
    }
    lines[lines.length - 1] += letter
    used += width
  }
  return lines
    .slice(0, count)
    .map((text, index) => `${text.trim()}${index === count - 1 && lines.length > count ? '…' : ''}`.split(' '))
}

/** The largest setting that fits. Each further line costs size, so that a long text takes about the room of a short one. */
const fit = (
  content: string,
  { size, weight, width, lines: most = 1, least = size / 2 }: TextStyle,
): { size: number; lines: string[][] } => {
  const words = content.split(' ')
  for (let tried = size; tried >= least; tried -= 2) {
    const room = width / tried
    const lines = wrap(words, weight, room)
    const allowed = Math.min(most, Math.max(1, Math.floor((1.45 * size) / tried)))
    if (lines.length <= allowed && lines.every((line) => measure(line, weight) <= room)) {
      // The narrowest wrap with as many lines, so that no word is left alone on the last.
      const even = [0.6, 0.7, 0.8, 0.9]
        .map((share) => wrap(words, weight, room * share))
        .find(({ length }) => length === lines.length)
      return { size: tried, lines: even ?? lines }
    }
  }
  return { size: least, lines: cut(content, weight, width / least, most) }
}

/** A drawable text, wrapped and shrunk to fit. An empty one takes no room. */
export const text = (content: string, style: TextStyle): Block => {
  const { weight, color, align = 'start' } = style
  const { size, lines } = content ? fit(content, style) : { size: 0, lines: [] }
  const width = Math.max(0, ...lines.map((line) => measure(line, weight) * size))
  const scale = (size / UNITS_PER_EM).toFixed(5)
  return {
    width,
    height: lines.length * size * LINE_HEIGHT,
    draw: (x, y) =>
      lines
        .flatMap((line, lineIndex) =>
          line.map((word, index) => {
            const left =
              x +
              (width - measure(line, weight) * size) * ALIGN[align] +
              (measure(line.slice(0, index), weight) + SPACE) * size
            const baseline = y + (lineIndex * LINE_HEIGHT + BASELINE) * size
            return `<path fill="${color}" transform="matrix(${scale} 0 0 -${scale} ${left.toFixed(1)} ${baseline.toFixed(1)})" d="${outlineOf(word, weight).path}"/>`
          }),
        )
        .join(''),
  }
}
