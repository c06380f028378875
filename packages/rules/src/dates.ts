import timeData from 'cldr-core/supplemental/timeData.json' with { type: 'json' }
import weekData from 'cldr-core/supplemental/weekData.json' with { type: 'json' }
import { dateTimeFormat } from './intl'
import { countryOf } from './language'
import { addDays, type WallClock, wallClockOf, weekdayOf } from './zones'

const CLOCKS: Record<string, { _preferred: string }> = timeData.supplemental.timeData
const FIRST_DAYS: Record<string, string> = weekData.supplemental.weekData.firstDay
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat']

/** Whether a country's clocks read 3:00 PM rather than 15:00. */
export const hasTwelveHourClock = (country: string): boolean => CLOCKS[country]?._preferred === 'h'

/** The first day of a date's week, as a country counts weeks. */
export const weekStartOf = (date: string, country: string): string => {
  const firstWeekday = WEEKDAYS.indexOf(FIRST_DAYS[country] ?? 'mon')
  const daysIntoWeek = (weekdayOf(date) - firstWeekday + 7) % 7
  return addDays(date, -daysIntoWeek)
}

const DATE_STYLES = {
  time: { minute: '2-digit' },
  weekday: { weekday: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthInitial: { month: 'narrow' },
  dayTime: { weekday: 'short', day: 'numeric', month: 'short', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

/** Intl would choose the clock by language, and it has to follow the business's country. */
const hoursFor = (locale: string): Intl.DateTimeFormatOptions =>
  hasTwelveHourClock(countryOf(locale)) ? { hour: 'numeric', hourCycle: 'h12' } : { hour: '2-digit', hourCycle: 'h23' }

/** Intl gets the wall clock as a time in UTC, so that it never applies zone rules of its own. */
const formatWallClock = ({ date, time }: WallClock, style: DateStyle, locale: string): string => {
  const parts = DATE_STYLES[style]
  const options = { ...parts, ...('minute' in parts && hoursFor(locale)), timeZone: 'UTC' }
  return dateTimeFormat(locale, options).format(new Date(`${date}T${time}:00Z`))
}

/** Writes an instant as the clocks of `zone` show it. */
export const formatInstant = (instant: Date | string, style: DateStyle, zone: string, locale: string): string =>
  formatWallClock(wallClockOf(new Date(instant), zone), style, locale)

/** Writes a calendar date ("2027-03-01"), which belongs to no zone. */
export const formatLocalDate = (date: string, style: DateStyle, locale: string): string =>
  formatWallClock({ date, time: '12:00' }, style, locale)

/** Writes a time of day ("18:00") as the locale's country reads it: "6:00 PM". */
export const formatWallTime = (time: string, locale: string): string =>
  formatWallClock({ date: '2001-01-01', time }, 'time', locale)
