import { addDays, weekdayOf } from '@forecourt/rules'
import type { Format } from '@/utils/format'

/** The Monday of a date's week. */
export const mondayOf = (date: string): string => addDays(date, -((weekdayOf(date) + 6) % 7))

/** A date's week, Monday first. */
export const weekOf = (date: string): string[] => Array.from({ length: 7 }, (_, day) => addDays(mondayOf(date), day))

/** Portuguese and Spanish write months and weekdays in lower case, even as a heading. */
export const capitalized = (text: string): string => text.replace(/^./, (initial) => initial.toUpperCase())

/** A weekday's name, short enough for a seventh of a phone. */
export const shortWeekday = (date: string, format: Format): string =>
  capitalized(format.date(date, 'weekday').replace('.', ''))
