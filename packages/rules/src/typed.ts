import { numberFormat } from './intl'

/** No amount in the product is longer, and longer ones would lose digits as floats. */
const MOST_DIGITS = 15

const plainSpaces = (text: string): string => text.replace(/\s/g, ' ').replace(/’/g, "'")

/** The marks with which a locale groups thousands and starts decimals. */
export const separatorsOf = (locale: string): { group: string; decimal: string } => {
  const parts = numberFormat(locale, {}).formatToParts(1_234_567.5)
  const mark = (type: string): string => plainSpaces(parts.find((part) => part.type === type)?.value ?? '')
  return { group: mark('group'), decimal: mark('decimal') }
}

/** The digits of a whole part, if its groups sit where they belong: a misplaced mark was probably meant as a decimal one. */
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
const parseScaled = (typed: string, locale: string, decimals: number): number | null => {
  const [whole = '', fraction = '', ...more] = plainSpaces(typed).trim().split(separatorsOf(locale).decimal)
  const digits = digitsOf(whole, locale)
  if (digits === null || more.length > 0 || fraction.length > decimals || !/^\d+$/.test(digits + fraction)) {
    return null
  }
  const scaled = digits + fraction.padEnd(decimals, '0')
  return scaled.length > MOST_DIGITS ? null : Number(scaled)
}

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
  numberFormat(locale, { style: 'currency', currency })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')?.value ?? currency
