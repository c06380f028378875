import { addDays } from './zones'

/** Calendar dates, both included. */
export interface Period {
  from: string
  to: string
}

/** The first day of a date's month. */
export const monthStartOf = (date: string): string => `${date.slice(0, 8)}01`

/** The whole month that a date is in. */
export const monthOf = (date: string): Period => {
  const from = monthStartOf(date)
  const nextMonth = monthStartOf(addDays(from, 31))
  return { from, to: addDays(nextMonth, -1) }
}

/** The first days of `count` months in a row, ending with the month of `date`. */
export const monthsUpTo = (date: string, count: number): string[] => {
  const month = monthStartOf(date)
  return count > 1 ? [...monthsUpTo(addDays(month, -1), count - 1), month] : [month]
}
