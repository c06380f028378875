import { numberFormat } from './intl'
import { countryOf } from './language'

/** No amount in the product is longer, and longer ones would lose digits as floats. */
const MOST_DIGITS = 15

const plainSpaces = (text: string): string => text.replace(/\s/g, ' ').replace(/’/g, "'")

/** The marks with which a locale groups thousands and starts decimals. */
export const separatorsOf = (locale: string): { group: string; decimal: string } => {
  // Read from the text, because Hermes has no formatToParts on iOS.
  const marks = plainSpaces(numberFormat(locale, {}).format(1_234_567.5)).match(/\P{Nd}/gu) ?? []
  return { group: marks[0] ?? '', decimal: marks.at(-1) ?? '' }
}

/**
 * The digits of a whole part, if its groups sit where they belong: a misplaced mark was probably
 * meant as a decimal one.
 */
const digitsOf = (whole: string, locale: string): string | null => {
  if (/^\d*$/.test(whole)) {
    return whole
  }
  const spaced = whole.replaceAll(separatorsOf(locale).group, ' ')
  const digits = spaced.replaceAll(' ', '')
  const inThrees = /^[1-9]\d{0,2}( \d{3})+$/.test(spaced)
  const asLocaleGroups = /^\d+$/.test(digits) && whole === plainSpaces(numberFormat(locale, {}).format(Number(digits)))
  return inThrees || asLocaleGroups ? digits : null
}

/** A typed number in units of its last allowed decimal, read as text so that no float rounds it. */
const parseIn = (typed: string, locale: string, decimals: number): number | null => {
  const [whole = '', fraction = '', ...more] = plainSpaces(typed).trim().split(separatorsOf(locale).decimal)
  const digits = digitsOf(whole, locale)
  if (digits === null || more.length > 0 || fraction.length > decimals || !/^\d+$/.test(digits + fraction)) {
    return null
  }
  const scaled = digits + fraction.padEnd(decimals, '0')
  return scaled.length > MOST_DIGITS ? null : Number(scaled)
}

/** The locale of most people in a reader's country: "pt-BR" for "en-BR". */
const localLocale = (locale: string): string => {
  const country = countryOf(locale)
  return `${new Intl.Locale(`und-${country}`).maximize().language}-${country}`
}

/** Someone who reads the app in another language may still type numbers as their country writes them. */
const parseScaled = (typed: string, locale: string, decimals: number): number | null =>
  parseIn(typed, locale, decimals) ?? parseIn(typed, localLocale(locale), decimals)

/** A number as a reader of `locale` types it; null when it is none, or could mean another amount. */
export const parseTypedNumber = (typed: string, locale: string, decimals = 0): number | null => {
  const scaled = parseScaled(typed, locale, decimals)
  return scaled === null ? null : scaled / 10 ** decimals
}

/** The cents of a typed amount; null when it is none, or could mean another amount. */
export const parseTypedMoney = (typed: string, locale: string): number | null => parseScaled(typed, locale, 2)

/** Writes a number for a field, in the form that `parseTypedNumber` reads back. */
export const writeTypedNumber = (value: number, locale: string, grouped = true): string =>
  numberFormat(locale, { maximumFractionDigits: 6, useGrouping: grouped }).format(value)

/** Writes cents for a field, in the form that `parseTypedMoney` reads back. */
export const writeTypedMoney = (cents: number, locale: string): string =>
  numberFormat(locale, { minimumFractionDigits: cents % 100 === 0 ? 0 : 2, maximumFractionDigits: 2 }).format(
    cents / 100,
  )

/** The sign that stands beside an amount's field: "R$". */
export const currencySymbol = (currency: string, locale: string): string =>
  numberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 0 })
    .format(0)
    .replace(/\p{Nd}/u, '')
    .trim()
