import { Temporal } from 'temporal-polyfill'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** What a zone's calendar and clock show: "2027-03-01", "18:00". */
export interface WallClock {
  date: string
  time: string
}

/** The instant `milliseconds` after another; before it when negative. */
export const after = (instant: Date, milliseconds: number): Date => new Date(instant.getTime() + milliseconds)

/** The instant at which `zone` shows a wall-clock time. A skipped time moves on by the gap; a repeated one is the first. */
export const instantAt = ({ date, time }: WallClock, zone: string): Date =>
  new Date(
    Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone, { disambiguation: 'compatible' })
      .epochMilliseconds,
  )

/** What `zone` shows at an instant, to the minute. */
export const wallClockOf = (instant: Date, zone: string): WallClock => {
  const zoned = Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(zone)
  return { date: zoned.toPlainDate().toString(), time: zoned.toPlainTime().toString({ smallestUnit: 'minute' }) }
}

/** The calendar date some days after another. */
export const addDays = (date: string, days: number): string => Temporal.PlainDate.from(date).add({ days }).toString()

/** How many days one calendar date is after another; negative when before. */
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY

/** A calendar date's weekday; 0 is Sunday. */
export const weekdayOf = (date: string): number => Temporal.PlainDate.from(date).dayOfWeek % 7

/** The instants from the start of a calendar date in `zone` to the start of the date `days` later. */
export const dayRange = (date: string, zone: string, days = 1): { from: Date; to: Date } => ({
  from: instantAt({ date, time: '00:00' }, zone),
  to: instantAt({ date: addDays(date, days), time: '00:00' }, zone),
})

/** Whether a text names a time zone, such as "America/Chicago". */
export const isTimeZone = (zone: string): boolean => {
  try {
    return (
      /^[A-Za-z][\w+\-/]*$/.test(zone) && Boolean(Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(zone))
    )
  } catch {
    return false
  }
}
