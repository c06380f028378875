import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { mainFontFor } from './fonts'

/** The side of the square in which each emoji is drawn. */
export const EMOJI_SIDE = 36

const PICTOGRAM = /[\p{Extended_Pictographic}\p{Emoji_Presentation}\u20E3]/u
const ASKS_FOR_COLOR = /\p{Emoji_Presentation}|\uFE0F/u

const folder = (): string => dirname(createRequire(import.meta.url).resolve('@twemoji/svg/package.json'))

/** The name of an emoji's picture; undefined for anything else, and for signs such as © that the font draws. */
export const emojiName = (character: string): string | undefined => {
  if (!PICTOGRAM.test(character) || (!ASKS_FOR_COLOR.test(character) && mainFontFor(character))) {
    return undefined
  }
  const codes = [...character].map((part) => part.codePointAt(0)?.toString(16))
  // Twemoji keeps the "in colour" mark in some of its file names, and not in others.
  const names = [codes.join('-'), codes.filter((code) => code !== 'fe0f').join('-')]
  return names.find((name) => existsSync(join(folder(), `${name}.svg`)))
}

/** An emoji's flat shapes, with ids that cannot clash with another's. */
export const emojiShapes = (name: string): string =>
  readFileSync(join(folder(), `${name}.svg`), 'utf8')
    .replace(/<\/?svg[^>]*>/g, '')
    .replace(/ id="|url\(#/g, `$&emoji-${name}-`)
