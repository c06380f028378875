import { callingCodeOf, normalizePhone, queryTerms, searchTerms, wordsOf } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { LeadRow } from '@/models/Lead'

/*
 * A search looks up one telling key among the leads' `terms`, and checks each lead that has it against its `words`.
 * The keys are every start of a word, a phone's runs of digits, and the starts of each two words, since a first name
 * and a surname that are both common are rare together.
 */

/** A third as many as all of a phone's parts. A number is looked up by its last run, where phones differ most. */
const RUN_LENGTHS = [6, 4, 3]
const TELLING_RUN = 4
const PAIRED_LETTERS = 3
const SHORTEST_FULL_PHONE = 7

const isNumber = (word: string): boolean => /^\d+$/.test(word)

const longestFirst = (one: string, other: string): number => other.length - one.length

const lastRunOf = (number: string): string[] => RUN_LENGTHS.filter((length) => length <= number.length).slice(0, 1).map((length) => number.slice(-length))

const runsOf = (number: string): string[] =>
  RUN_LENGTHS.flatMap((length) => Array.from({ length: number.length - length + 1 }, (_, start) => number.slice(start, start + length)))

const pairsOf = (words: string[]): string[] => {
  const starts = [...new Set(words.filter((word) => word.length >= PAIRED_LETTERS).map((word) => word.slice(0, PAIRED_LETTERS)))].filter((start) => !isNumber(start))
  return starts.flatMap((one, at) => starts.slice(at + 1).map((other) => [one, other].sort().join(' ')))
}

/** What a lead is found by: the start of any word of `texts`, and any part of a phone. */
export const searchFields = (texts: string[], phones: string[]): Required<Pick<LeadRow, 'terms' | 'words'>> => {
  const starts = searchTerms(...texts)
  const terms = [...starts.flatMap((start) => (isNumber(start) ? lastRunOf(start) : start)), ...pairsOf(starts), ...phones.flatMap((phone) => runsOf(phone.slice(1)))]
  const words = starts.filter((start) => !starts.some((longer) => longer !== start && longer.startsWith(start)))
  return { terms: [...new Set(terms)], words: ['', ...phones, ...words].join(' ') }
}

/** A typed phone may be spelled otherwise than it is stored: with a dialling zero, without Brazil's ninth digit, or with Argentina's 15. */
const spellingsOf = (number: string, typed: string, country: string): string[] => {
  if (number.length >= SHORTEST_FULL_PHONE) {
    return [number, number.replace(/^0{1,2}(?=\d{6})/, ''), normalizePhone(typed, country)?.slice(1) ?? number]
  }
  // Countries that share +1 dial no zero, so "0143" there is only ever part of a number.
  const code = callingCodeOf(country)
  return /^0[1-9]\d/.test(number) && code !== '1' ? [number, `+${code}${number.slice(1)}`] : [number]
}

/** Digits start a word or are anywhere in a phone; with a plus, they start a phone. */
const patternOf = (spelling: string): string => (spelling.startsWith('+') ? `\\${spelling}` : `(?: |\\+\\d*)${spelling}`)

const keyOf = (words: string[]): string | undefined => {
  const runs = words.filter(isNumber).flatMap(lastRunOf).sort(longestFirst)
  const letters = words.filter((word) => !isNumber(word)).sort(longestFirst)
  return runs.find((run) => run.length >= TELLING_RUN) ?? pairsOf(letters)[0] ?? [...runs, ...letters].sort(longestFirst)[0]
}

/** The filter for a search, and whether the search index can serve it; one or two digits are in most phones, and have no key. */
export const searchFilter = (search: string, country: string): { filter: QueryFilter<LeadRow>, indexed: boolean } => {
  const isPhone = /^[\d\s()+./-]+$/.test(search)
  const words = isPhone ? wordsOf(search.replace(/\D/g, '')) : queryTerms(search)
  if (words.length === 0) {
    return { filter: { terms: { $in: [] } }, indexed: true }
  }
  // Words hold only letters and digits, so none can be read as a pattern.
  const spelled = (word: string): string[] => spellingsOf(word, isPhone ? search : word, country)
  const checks = words.map((word) => (isNumber(word) ? `(?=.*(?:${spelled(word).map(patternOf).join('|')}))` : `(?=.* ${word})`))
  const readings = [words, words.map((word) => (isNumber(word) ? spelled(word).at(-1)?.replace('+', '') ?? word : word))]
  const keys = [...new Set(readings.flatMap((reading) => keyOf(reading) ?? []))]
  const keySuffices = words.length === 1 && !isNumber(words.join(''))
  return { filter: { ...(keys.length > 0 && { terms: { $in: keys } }), ...(!keySuffices && { words: { $regex: `^${checks.join('')}` } }) }, indexed: keys.length > 0 }
}
