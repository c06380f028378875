import { dateTimeFormat } from './intl'
import { LANGUAGES } from './language'
import { fold } from './search'
import { addDays, instantAt } from './zones'

/** Which comes first in "03/04/2027". */
export type DateOrder = 'day_first' | 'month_first'

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR']

/** A time at the end of a cell: "14:30", "T14:30:00.000Z", "2:30 PM", "14h30". */
const TIME =
  /(?:T|,?\s+(?:(?:at|[aà]s|a las|-)\s+)?)(\d{1,2})[:h](\d{2})(?::\d{2}(?:\.\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(Z|UTC|[+-]\d{2}:?\d{2})?$/i
const FILLER_WORDS = /^(de|del|of|st|nd|rd|th)$/

/** A spreadsheet's date that lost its format counts days from this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30'
const DAY_COUNT = /^(3[7-9]|[4-6]\d)\d{3}$/

/** The years that the API takes. */
const FIRST_YEAR = 2000
const LAST_YEAR = 2199

const MONTHS = Array.from({ length: 12 }, (_, place) => place + 1)

/** The number of a month that is named, whole or cut short, in any of our languages. */
const monthNamed = (word: string): number | undefined =>
  MONTHS.find((month) =>
    LANGUAGES.some((language) => {
      const name = dateTimeFormat(language, { month: 'long' }).format(Date.UTC(2001, month - 1, 15))
      return word.length >= 3 && fold(name).startsWith(word)
    }),
  )

const partsOf = (date: string): string[] =>
  (fold(date).match(/\d+|\p{L}+/gu) ?? []).filter((part) => !FILLER_WORDS.test(part))

/** A date's three parts as year, month and day. */
const inOrder = ([first = '', second = '', third = '']: string[], order: DateOrder): string[] => {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third]
  }
  const monthLeads = /\D/.test(first) || (order === 'month_first' && !/\D/.test(second))
  return monthLeads ? [third, first, second] : [third, second, first]
}

/** Two digits from 70 up are a year of the last century. */
const fullYear = (year: string): number => (/^[0-6]\d$/.test(year) ? FIRST_YEAR + Number(year) : Number(year))

const calendarDate = (text: string, order: DateOrder): string | null => {
  if (DAY_COUNT.test(text)) {
    return addDays(SPREADSHEET_DAY_ZERO, Number(text))
  }
  const parts = /^(\d{4})(\d{2})(\d{2})$/.exec(text)?.slice(1) ?? partsOf(text)
  const [yearText = '', monthText = '', dayText = ''] = inOrder(parts, order)
  const year = fullYear(yearText)
  const month = monthNamed(monthText) ?? Number(monthText)
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)))
  // A day or a month that is too large rolls over into the next.
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(dayText)
  return parts.length === 3 && exists && year >= FIRST_YEAR && year <= LAST_YEAR
    ? date.toISOString().slice(0, 10)
    : null
}

/** How a column writes its dates: as more of its own cells can be read, else as is usual in the country. */
export const dateOrderOf = (cells: string[], country: string): DateOrder => {
  const pairs = cells.flatMap((cell) => {
    const [, first, second] = /^(\d{1,2})\D(\d{1,2})\D/.exec(cell) ?? []
    return first ? [{ first: Number(first), second: Number(second) }] : []
  })
  const dayFirst = pairs.filter(({ first }) => first > 12).length
  const monthFirst = pairs.filter(({ second }) => second > 12).length
  if (dayFirst === monthFirst) {
    return MONTH_FIRST_COUNTRIES.includes(country) ? 'month_first' : 'day_first'
  }
  return dayFirst > monthFirst ? 'day_first' : 'month_first'
}

export interface DateReading {
  order: DateOrder
  zone: string
  /** For a cell that gives no time of day. */
  time: string
}

/** The instant that a spreadsheet cell names; null when it names none. */
export const readDateCell = (cell: string, { order, zone, time }: DateReading): Date | null => {
  const [, hour, minute, halfOfDay, offset] = TIME.exec(cell) ?? []
  const date = calendarDate(cell.replace(TIME, ''), order)
  if (!date || !hour) {
    return date ? instantAt({ date, time }, zone) : null
  }
  const afternoon = halfOfDay?.toLowerCase() === 'p' ? 12 : 0
  const hours = halfOfDay ? (Number(hour) % 12) + afternoon : Number(hour)
  if (hours > 23 || Number(minute) > 59) {
    return null
  }
  const given = `${String(hours).padStart(2, '0')}:${minute}`
  if (!offset) {
    return instantAt({ date, time: given }, zone)
  }
  const instant = new Date(`${date}T${given}${offset.replace(/^(utc|z)$/i, 'Z')}`)
  return Number.isNaN(instant.getTime()) ? null : instant
}

/** "$", "R$", "US$", "€". */
const CURRENCY_SIGN = /[A-Z]{0,3}\p{Sc}/u
/** Thousands come in threes, so a mark before one or two last digits can only start the cents. */
const AMOUNT = /^(\d{1,10}|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3}){0,2})(?:[.,](\d{1,2}))?$/

/** The cents of a spreadsheet cell, in whichever way its country writes them; null when it is no clear amount. */
export const readMoneyCell = (cell: string, currency: string): number | null => {
  const bare = cell.normalize('NFKC').toUpperCase().replace(CURRENCY_SIGN, '').replace(currency, '').trim()
  const [, whole, , fraction = ''] = AMOUNT.exec(bare) ?? []
  return whole ? Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) : null
}
