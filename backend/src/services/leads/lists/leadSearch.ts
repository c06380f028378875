import { callingCodeOf, normalizePhone, queryTerms, withoutInvisible, wordsOf } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'

/*
 * A search looks up one rare key among the leads' `terms`, and checks each lead that has it against its `words`.
 * The keys are every start of a word, a phone's runs of digits, and pairs of words.
 */

/**
 * A number is looked up by this many of its last digits, where phones differ most.
 * A search that is one digit shorter tries each digit after it.
 */
const RUN = 4
const DIGITS = [...'0123456789']
const PAIRED_LETTERS = 3
const SHORTEST_FULL_PHONE = 7
const SHORTEST_NOTE_TERM = 3
/** Every start of these is in two indexes, which each change of the lead's stage or next step rewrites. */
const MOST_NOTE_WORDS = 2000
const WITHOUT_SPACES =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u

const isNumber = (word: string): boolean => /^\d+$/.test(word)

const longestFirst = (one: string, other: string): number => other.length - one.length

/** The last is one digit short, so that the digits at a number's very end are found too. */
const runsOf = (number: string): string[] =>
  Array.from({ length: number.length - RUN + 2 }, (_, start) => number.slice(start, start + RUN))

const keysOfNumber = (number: string): string[] =>
  number.length < RUN ? [number, ...DIGITS.map((digit) => number + digit)] : [number.slice(-RUN)]

/**
 * The words of a text. In scripts that leave out spaces a word can start at any letter, so the text
 * from each letter on counts as a word too.
 */
const searchWordsOf = (text: string): string[] => {
  const words = [...wordsOf(text), ...wordsOf(text.replace(/[-.'’]/g, ''))]
  const endsOf = (word: string): string[] => [...word].map((_, start, letters) => letters.slice(start).join(''))
  const withEnds = words.flatMap((word) => (WITHOUT_SPACES.test(word) ? endsOf(word) : word))
  return queryTerms(withEnds.join(' '))
}

const startsOf = (word: string): string[] => Array.from({ length: word.length }, (_, end) => word.slice(0, end + 1))

/**
 * A key for every two words, from their first letters. Speed target: a search by name among 100,000 customers, where
 * a first name and a surname are each common, but rare together.
 */
const pairsOf = (words: string[]): string[] => {
  const starts = words.map((word) => word.slice(0, PAIRED_LETTERS))
  const paired = [...new Set(starts)].filter((start) => start.length === PAIRED_LETTERS && !isNumber(start))
  return paired.flatMap((one, at) => paired.slice(at + 1).map((other) => [one, other].sort().join(' ')))
}

/** Notes have too many words to pair, so theirs are keys of their own kind. */
const noteKey = (start: string): string => `note:${start}`

/** One or two Latin letters would match nearly every note. */
const isTelling = (term: string): boolean => term.length >= SHORTEST_NOTE_TERM || WITHOUT_SPACES.test(term)

/** What a note adds to its lead's search. */
export const noteWordsOf = (note: string): string[] => searchWordsOf(note).filter(isTelling)

/** What a lead is found by: the start of any word of `texts` or of its notes, and any part of a phone. */
export const searchFields = (
  texts: string[],
  phones: string[],
  noteWords: string[] = [],
): Required<Pick<LeadRow, 'terms' | 'words'>> => {
  const ownWords = searchWordsOf(texts.join(' '))
  const latestNoteWords = noteWords.slice(-MOST_NOTE_WORDS)
  const ownStarts = ownWords.flatMap(startsOf)
  const noteStarts = latestNoteWords.flatMap(startsOf).filter(isTelling)
  const numbers = [...ownStarts, ...noteStarts, ...phones.map((phone) => phone.slice(1))].filter(isNumber)
  const terms = [
    ...ownStarts.filter((start) => !isNumber(start)),
    ...pairsOf(ownWords),
    ...noteStarts.filter((start) => !isNumber(start)).map(noteKey),
    ...numbers.flatMap(runsOf),
  ]
  return { terms: [...new Set(terms)], words: ['', ...phones, ...ownWords, ...latestNoteWords].join(' ') }
}

/**
 * A typed phone may be spelled otherwise than it is stored: with a dialling zero, without Brazil's
 * ninth digit, or with Argentina's 15.
 */
const spellingsOf = (number: string, typed: string, country: string): string[] => {
  if (number.length >= SHORTEST_FULL_PHONE) {
    return [number, number.replace(/^0{1,2}(?=\d{6})/, ''), normalizePhone(typed, country)?.slice(1) ?? number]
  }
  // Countries that share +1 dial no zero, so "0143" there is only ever part of a number.
  const code = callingCodeOf(country)
  return /^0[1-9]\d/.test(number) && code !== '1' ? [number, `+${code}${number.slice(1)}`] : [number]
}

/** Digits start a word or are anywhere in a phone; with a plus, they start a phone. */
const patternOf = (spelling: string): string =>
  spelling.startsWith('+') ? `\\${spelling}` : `(?: |\\+\\d*)${spelling}`

/** A match has the search's two longest words among its own words, or else one of them in a note. */
const keysOfWords = (longestFirstWords: string[]): string[] | undefined => {
  const [longest] = longestFirstWords
  const two = longestFirstWords.slice(0, 2)
  const [pair] = pairsOf(two)
  if (pair) {
    return [pair, ...two.map(noteKey)]
  }
  return longest ? [longest, noteKey(longest)] : undefined
}

/** How to find a search's leads. */
export interface LeadSearch {
  /**
   * Each match has one of these among its `terms`. A search of one or two digits has none, since most phones hold them.
   */
  keys?: string[]
  /** What a match's `words` hold, unless its key says it all. */
  pattern?: string
}

/** Reads a typed search. */
export const readSearch = (typed: string, country: string): LeadSearch => {
  const search = withoutInvisible(typed)
  const isPhone = /^[\d\s()+./-]+$/.test(search)
  const words = isPhone ? wordsOf(search.replace(/\D/g, '')) : queryTerms(search)
  if (words.length === 0) {
    return { keys: [] }
  }
  // Words hold only letters and digits, so none can be read as a pattern.
  const spelled = (word: string): string[] => spellingsOf(word, isPhone ? search : word, country)
  const checks = words.map((word) =>
    isNumber(word) ? `(?=.*(?:${spelled(word).map(patternOf).join('|')}))` : `(?=.* ${word})`,
  )
  const letters = words.filter((word) => !isNumber(word)).sort(longestFirst)
  const numbers = words
    .filter((word) => isNumber(word) && word.length >= RUN - 1)
    .sort(longestFirst)
    .map((number) => [...new Set(spelled(number).flatMap((spelling) => keysOfNumber(spelling.replace('+', ''))))])
  const keys = numbers[0] ?? keysOfWords(letters)
  return words.length === 1 && !isNumber(words.join('')) ? { keys } : { keys, pattern: `^${checks.join('')}` }
}
