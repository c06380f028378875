import { addDays } from '@forecourt/rules'

const A_SUNDAY = '2023-01-01'

/** Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0]

/** A weekday's name; 0 is Sunday. */
export const weekdayName = (weekday: number, locale: string, length: 'short' | 'long'): string => {
  const name = new Date(addDays(A_SUNDAY, weekday)).toLocaleDateString(locale, { weekday: length, timeZone: 'UTC' })
  return name.charAt(0).toUpperCase() + name.slice(1)
}
