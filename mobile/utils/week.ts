import type { Format } from '@/utils/format'

/** Portuguese and Spanish write months and weekdays in lower case, even as a heading. */
export const capitalized = (text: string): string => text.replace(/^./, (initial) => initial.toUpperCase())

/** A weekday's name, short enough for a seventh of a phone. */
export const shortWeekday = (date: string, format: Format): string =>
  capitalized(format.date(date, 'weekday').replace('.', ''))
