import type { Weight } from './fonts'
import { outlineOf, UNITS_PER_EM } from './outlines'

export interface Fit {
  size: number
  weight: Weight
  /** The room that it must fit. */
  width: number
  /** The most lines that it may take. */
  lines?: number
  /**
   * How tall it may grow, counted in lines of its full size.
   * By default, a long text takes little more than a short one.
   */
  tallest?: number
  /** The size below which words are left out. With none it shrinks as far as it must, as a price or a phone does. */
  least?: number
  /** The last word stays when others are left out, as a car's year does. */
  keepLast?: boolean
}

export interface Fitted {
  size: number
  /** The words of each line. */
  lines: string[][]
}

/** The width of a space, in ems. */
export const SPACE = 0.25

/** A word's width in ems. */
export const wordWidth = (word: string, weight: Weight): number => outlineOf(word, weight).width / UNITS_PER_EM

/** A line's width in ems. */
export const lineWidth = (words: string[], weight: Weight): number =>
  words.reduce((sum, word) => sum + wordWidth(word, weight) + SPACE, -SPACE)

const wrap = (words: string[], weight: Weight, room: number): string[][] => {
  const lines: string[][] = []
  for (const word of words) {
    const last = lines.at(-1)
    if (last && lineWidth([...last, word], weight) <= room) {
      last.push(word)
    } else {
      lines.push([word])
    }
  }
  return lines
}

/** The narrowest wrap with as many lines, so that no word is left alone on the last. */
const wrapEvenly = (words: string[], weight: Weight, room: number): string[][] => {
  const widest = wrap(words, weight, room)
  const narrower = [0.6, 0.7, 0.8, 0.9].map((share) => wrap(words, weight, room * share))
  return narrower.find(({ length }) => length === widest.length) ?? widest
}

/** The size at which the widest of some lines fits. */
const shrink = (lines: string[][], { weight, width }: Fit, size: number): Fitted => {
  const widest = Math.max(...lines.map((line) => lineWidth(line, weight)))
  return { size: Math.min(size, width / widest), lines }
}

/** For a text too long even at its least size: leaves out whole words, never part of one. */
const shorten = (words: string[], style: Fit, least: number): Fitted => {
  const { weight, width, lines: most = 1, keepLast } = style
  const ending = keepLast ? words.slice(-1) : []
  const kept = words.slice(0, words.length - ending.length)
  let shown = words
  while (kept.length > 1 && wrap(shown, weight, width / least).length > most) {
    kept.pop()
    shown = [...kept.slice(0, -1), `${kept.at(-1)}…`, ...ending]
  }
  const lines = wrap(shown, weight, width / least)
  return shrink(lines.length > most ? [shown] : lines, style, least)
}

/** The largest size at which a text fits, and its lines. Lines break only between words. */
export const fit = (content: string, style: Fit): Fitted => {
  const { size, weight, width, lines: most = 1, tallest = 1.45, least } = style
  const words = content.split(' ')
  for (let tried = size; tried >= (least ?? size / 2); tried -= 2) {
    const room = width / tried
    const lines = wrap(words, weight, room)
    const allowed = Math.min(most, Math.floor((tallest * size) / tried))
    if (lines.length <= allowed && lines.every((line) => lineWidth(line, weight) <= room)) {
      return { size: tried, lines: wrapEvenly(words, weight, room) }
    }
  }
  return least === undefined ? shrink([words], style, size) : shorten(words, style, least)
}
