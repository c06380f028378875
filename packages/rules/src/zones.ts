// The zone rules of Node, a browser and a phone are of different ages, so all of them take the rules from this package.
import moment from 'moment-timezone'
import { DAY, MINUTE } from './durations'

const DATE = 'YYYY-MM-DD'

/** What a zone's calendar and clock show: "2027-03-01", "18:00". */
export interface WallClock {
  date: string
  time: string
}

/**
 * The instant at which `zone` shows a wall-clock time. A skipped time moves on by the gap; a repeated one is the first.
 */
export const instantAt = ({ date, time }: WallClock, zone: string): Date => moment.tz(`${date}T${time}`, zone).toDate()

/** What `zone` shows at an instant, to the minute. */
export const wallClockOf = (instant: Date, zone: string): WallClock => {
  const zoned = moment.tz(instant, zone)
  return { date: zoned.format(DATE), time: zoned.format('HH:mm') }
}

/** Numbers the dates that `zone` shows, one after another. Far quicker than `wallClockOf`, for a month's report. */
export const dayNumberOf = (instant: Date, zone: string): number => {
  const minutesBehindUtc = moment.tz.zone(zone)?.utcOffset(instant.getTime()) ?? 0
  return Math.floor((instant.getTime() - minutesBehindUtc * MINUTE) / DAY)
}

/** The calendar date some days after another. */
export const addDays = (date: string, days: number): string => moment.utc(date).add(days, 'days').format(DATE)

/** How many days one calendar date is after another; negative when before. */
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY

/** A calendar date's weekday; 0 is Sunday. */
export const weekdayOf = (date: string): number => moment.utc(date).day()

/** The instants from the start of a calendar date in `zone` to the start of the date `days` later. */
export const dayRange = (date: string, zone: string, days = 1): { from: Date; to: Date } => ({
  from: instantAt({ date, time: '00:00' }, zone),
  to: instantAt({ date: addDays(date, days), time: '00:00' }, zone),
})

/** Whether a text names a time zone, such as "America/Chicago". */
export const isTimeZone = (zone: string): boolean =>
  moment.tz.names().some((name) => name.toLowerCase() === zone.toLowerCase())
