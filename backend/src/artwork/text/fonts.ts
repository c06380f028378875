import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import type * as fontkit from 'fontkit'
import { LRUCache } from 'lru-cache'

const load = createRequire(import.meta.url)

export type Weight = 500 | 700 | 900

/** A font file of an npm package, named up to its weight. */
export type FontFile = string

/** Inter comes in a file per script. */
const INTER: FontFile[] = ['latin', 'latin-ext', 'vietnamese', 'cyrillic', 'cyrillic-ext', 'greek', 'greek-ext'].map(
  (script) => `@fontsource/inter/files/inter-${script}`,
)

const JAPANESE = 'zen-kaku-gothic-new'

const fonts = new LRUCache<string, fontkit.Font>({
  max: 60,
  memoMethod: (file) => (load('fontkit') as typeof fontkit).create(readFileSync(load.resolve(file))) as fontkit.Font,
})

/** Opens a file on first use, and fontkit with it, so that a server that draws nothing holds neither. */
export const openFont = (file: FontFile, weight: Weight): fontkit.Font => fonts.memo(`${file}-${weight}-normal.woff2`)

const hasGlyph = (file: FontFile, codePoint: number): boolean => openFont(file, 700).hasGlyphForCodePoint(codePoint)

/** Whether a CSS unicode-range, such as "U+3041-3096,U+30fb", holds a code point. */
const isInRanges = (ranges: string, codePoint: number): boolean =>
  ranges.split(',').some((range) => {
    const [first = '', last = first] = range.slice(2).split('-')
    return parseInt(first, 16) <= codePoint && codePoint <= parseInt(last, 16)
  })

/** The Japanese font comes in a hundred small files, and its package lists which characters each is for. */
const japaneseFiles = (codePoint: number): FontFile[] =>
  Object.entries(load(`@fontsource/${JAPANESE}/unicode.json`) as Record<string, string>)
    .filter(([, ranges]) => isInRanges(ranges, codePoint))
    .map(([part]) => `@fontsource/${JAPANESE}/files/${JAPANESE}-${part.replace(/[[\]]/g, '')}`)

/** The file of the main font that has a character. */
export const mainFontFor = (character: string): FontFile | undefined =>
  INTER.find((file) => hasGlyph(file, character.codePointAt(0) ?? 0))

/** The file of any font that has a character. */
export const fontFor = (character: string): FontFile | undefined => {
  const codePoint = character.codePointAt(0) ?? 0
  return mainFontFor(character) ?? japaneseFiles(codePoint).find((file) => hasGlyph(file, codePoint))
}
