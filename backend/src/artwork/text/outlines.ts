import { LRUCache } from 'lru-cache'
import { charactersOf } from './characters'
import { EMOJI_SIDE, emojiName, emojiShapes } from './emoji'
import { type FontFile, fontFor, openFont, type Weight } from './fonts'

export const UNITS_PER_EM = 2048

/** A word in font units, with y upwards from the baseline. */
export interface Outline {
  /** The letters, as a path's data. */
  path: string
  /** The emoji, as SVG elements. */
  emoji: string
  width: number
}

/** An emoji is one em square, centred on the capitals, with a little room at each side. */
const EMOJI = { scale: UNITS_PER_EM / EMOJI_SIDE, top: 1770, margin: 100 }

/** Neighbouring characters of one font, or one emoji. */
type Run = { font: FontFile; text: string } | { emoji: string }

const runsOf = (word: string): Run[] => {
  const runs: Run[] = []
  for (const character of charactersOf(word)) {
    const emoji = emojiName(character)
    const font = emoji ? undefined : fontFor(character)
    const last = runs.at(-1)
    if (emoji) {
      runs.push({ emoji })
    } else if (last && 'font' in last && last.font === font) {
      last.text += character
    } else if (font) {
      runs.push({ font, text: character })
    }
  }
  return runs
}

const addEmoji = (outline: Outline, name: string): void => {
  const { scale, top, margin } = EMOJI
  const place = `matrix(${scale.toFixed(2)} 0 0 -${scale.toFixed(2)} ${Math.round(outline.width + margin)} ${top})`
  outline.emoji += `<g transform="${place}">${emojiShapes(name)}</g>`
  outline.width += UNITS_PER_EM + 2 * margin
}

const addLetters = (outline: Outline, text: string, file: FontFile, weight: Weight): void => {
  const font = openFont(file, weight)
  const scale = UNITS_PER_EM / font.unitsPerEm
  const { glyphs, positions } = font.layout(text)
  positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
    const left = outline.width + xOffset * scale
    outline.path += glyphs[index]?.path.transform(scale, 0, 0, scale, left, yOffset * scale).toSVG()
    outline.width += xAdvance * scale
  })
}

const trace = (word: string, weight: Weight): Outline => {
  const outline = { path: '', emoji: '', width: 0 }
  for (const run of runsOf(word)) {
    if ('emoji' in run) {
      addEmoji(outline, run.emoji)
    } else {
      addLetters(outline, run.text, run.font, weight)
    }
  }
  return outline
}

/** Fitting a text measures each word many times, which the preview's speed target could not afford uncached. */
const outlines = new LRUCache<string, Outline>({
  maxSize: 2_000_000,
  sizeCalculation: ({ path, emoji }) => path.length + emoji.length + 100,
})

/**
 * A word as a kerned outline. Text is drawn so that it needs no font where it is shown, and is never read as markup.
 */
export const outlineOf = (word: string, weight: Weight): Outline => {
  const key = `${weight} ${word}`
  const outline = outlines.get(key) ?? trace(word, weight)
  outlines.set(key, outline)
  return outline
}
