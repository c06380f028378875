import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import type * as fontkit from 'fontkit'
import { LRUCache } from 'lru-cache'

const load = createRequire(import.meta.url)

/** Inter comes in a file per script; a character is drawn from the first that has it. */
const SUBSETS = ['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'cyrillic-ext', 'greek', 'greek-ext']

export const UNITS_PER_EM = 2048

export type Weight = 500 | 700 | 900

/** A word's outline in font units, with y upwards from the baseline, and how far it moves the pen. */
export interface Outline {
  path: string
  advance: number
}

const fonts = new Map<string, fontkit.Font>()

/** Opens a file on first use, and fontkit with it, so that a server that draws nothing holds neither. */
const open = (subset: string, weight: Weight): fontkit.Font => {
  const file = `@fontsource/inter/files/inter-${subset}-${weight}-normal.woff2`
  const font =
    fonts.get(file) ?? ((load('fontkit') as typeof fontkit).create(readFileSync(load.resolve(file))) as fontkit.Font)
  fonts.set(file, font)
  return font
}

const subsetOf = (character: string): string | undefined =>
  SUBSETS.find((subset) => open(subset, 700).hasGlyphForCodePoint(character.codePointAt(0) ?? 0))

/** Whether the fonts have a glyph for every character of a text. */
export const canDraw = (text: string): boolean =>
  [...text].every((character) => /\s/.test(character) || subsetOf(character))

/**
 * What can be drawn of a text: a character with no glyph becomes its plain form ("Ａ" is "A") or is dropped,
 * as are loose marks, which could be piled without end. Empty when no letter or digit is left.
 */
export const drawable = (text: string): string => {
  const plain = (character: string): string => [...character.normalize('NFKD')].filter(canDraw).join('')
  const kept = [...text.normalize('NFC')]
    .map((character) => (canDraw(character) ? character : plain(character)))
    .join('')
    .replace(/\s/g, ' ')
    .replace(/[\p{C}\p{M}\uFFFD]/gu, '')
    .replace(/ +/g, ' ')
    .trim()
  return /[\p{L}\p{N}]/u.test(kept) ? kept : ''
}

const shape = (word: string, weight: Weight): Outline => {
  const runs: { subset: string; text: string }[] = []
  for (const character of word) {
    const subset = subsetOf(character)
    const last = runs.at(-1)
    if (last && last.subset === subset) {
      last.text += character
    } else if (subset) {
      runs.push({ subset, text: character })
    }
  }

  const outline = { path: '', advance: 0 }
  for (const { subset, text } of runs) {
    const { glyphs, positions } = open(subset, weight).layout(text)
    positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
      outline.path += glyphs[index]?.path.translate(outline.advance + xOffset, yOffset).toSVG()
      outline.advance += xAdvance
    })
  }
  return outline
}

const outlines = new LRUCache<string, Outline>({ maxSize: 2_000_000, sizeCalculation: ({ path }) => path.length + 100 })

/** A word as a kerned outline. Text is drawn as outlines so that it needs no font where it is shown, and can never be read as markup. */
export const outlineOf = (word: string, weight: Weight): Outline => {
  const key = `${weight} ${word}`
  const outline = outlines.get(key) ?? shape(word, weight)
  outlines.set(key, outline)
  return outline
}
