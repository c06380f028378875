import { addDays } from '@forecourt/rules'
import type { Format } from '@/utils/format'

/** Portuguese and Spanish write months and weekdays in lower case, even as a heading. */
export const capitalized = (text: string): string => text.replace(/^./, (initial) => initial.toUpperCase())

/** A weekday's name, short enough for a seventh of a phone. */
export const shortWeekday = (date: string, format: Format): string =>
  capitalized(format.date(date, 'weekday').replace('.', ''))

/** The first date of a date's month. */
export const monthStart = (date: string): string => `${date.slice(0, 8)}01`

/** Every date of a date's month. */
export const monthOf = (date: string): string[] => {
  const first = monthStart(date)
  return Array.from({ length: 31 }, (_, days) => addDays(first, days)).filter((day) => monthStart(day) === first)
}
