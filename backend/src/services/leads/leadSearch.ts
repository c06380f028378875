import { normalizePhone, queryTerms, searchTerms } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { LeadRow } from '@/models/Lead'

/**
 * A phone is indexed by its runs of these lengths, a third as many as all its parts. A number is looked up by its last run,
 * where phones differ most, and then checked whole against `digits`.
 */
const RUN_LENGTHS = [6, 4, 3]
const SHORTEST_FULL_PHONE = 7

const isNumber = (word: string): boolean => /^\d+$/.test(word)

const lastRunOf = (number: string): string | undefined => RUN_LENGTHS.filter((length) => length <= number.length).map((length) => number.slice(-length))[0]

const runsOf = (number: string): string[] =>
  RUN_LENGTHS.flatMap((length) => Array.from({ length: number.length - length + 1 }, (_, start) => number.slice(start, start + length)))

/** What a lead is found by: the start of any word of `texts`, and any part of a phone. */
export const searchFields = (texts: string[], phones: string[]): Required<Pick<LeadRow, 'terms' | 'digits'>> => {
  const starts = searchTerms(...texts)
  const terms = [...starts.flatMap((start) => (isNumber(start) ? lastRunOf(start) ?? [] : start)), ...phones.flatMap((phone) => runsOf(phone.slice(1)))]
  return { terms: [...new Set(terms)], digits: ['', ...phones, ...starts.filter(isNumber)].join(' ') }
}

/** A typed phone may be spelled otherwise than it is stored: with a dialling zero, or without Brazil's ninth digit. */
const spellingsOf = (number: string, typed: string, country: string): string[] => (number.length < SHORTEST_FULL_PHONE
  ? [number]
  : [number, number.replace(/^0{1,2}(?=\d{6})/, ''), normalizePhone(typed, country)?.slice(1) ?? number])

/** The filter for a search, and whether the search index can serve it; one or two digits are in most phones, and need none. */
export const searchFilter = (search: string, country: string): { filter: QueryFilter<LeadRow>, indexed: boolean } => {
  const isPhone = /^[\d\s()+./-]+$/.test(search)
  const words = isPhone ? search.replace(/\D/g, '').match(/\d+/g) ?? [] : queryTerms(search)
  const terms = words.flatMap((word) => (isNumber(word) ? lastRunOf(word) ?? [] : word)).sort((one, other) => other.length - one.length)
  const numbers = words.filter(isNumber).map((number) => `(?=.*(?: |\\+\\d*)(?:${spellingsOf(number, isPhone ? search : number, country).join('|')}))`)
  const indexed = terms.length > 0 || numbers.length === 0
  return { filter: { ...(indexed && { terms: { $all: terms } }), ...(numbers.length > 0 && { digits: { $regex: `^${numbers.join('')}` } }) }, indexed }
}
