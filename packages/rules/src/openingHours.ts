import { startOfWork } from './followUps'
import type { Opening } from './slots'
import { addDays, instantAt, wallClockOf, weekdayOf } from './zones'

/** The hours taken for a business that has set none: 09:00 to 18:00, Monday to Saturday. */
const USUAL_HOURS = [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start_time: '09:00', end_time: '18:00' }))

/** When a business opens and closes on a date, in milliseconds. */
const spansOn = (date: string, openings: Opening[], zone: string): { opens: number; closes: number }[] =>
  (openings.length > 0 ? openings : USUAL_HOURS)
    .filter(({ weekday }) => weekday === weekdayOf(date))
    .map(({ start_time, end_time }) => ({
      opens: instantAt({ date, time: start_time }, zone).getTime(),
      closes: instantAt({ date, time: end_time }, zone).getTime(),
    }))

/** The first instant from `from` on at which a business is open: `from` itself within opening hours. */
export const nextOpenInstant = (from: Date, openings: Opening[], zone: string): Date => {
  const today = wallClockOf(from, zone).date
  const dates = Array.from({ length: 15 }, (_, days) => addDays(today, days))
  for (const date of dates) {
    const starts = spansOn(date, openings, zone)
      .map(({ opens, closes }) => ({ opens: Math.max(from.getTime(), opens), closes }))
      .filter(({ opens, closes }) => opens < closes)
      .map(({ opens }) => opens)
    if (starts.length > 0) {
      return new Date(Math.min(...starts))
    }
  }
  return from
}

/** The latest instant since which a business has been open for a length of time, looking back a year at most. */
export const openTimeAgo = (now: Date, milliseconds: number, openings: Opening[], zone: string): Date => {
  const today = wallClockOf(now, zone).date
  let left = milliseconds
  let reached = now.getTime()
  for (let days = 0; days <= 365; days++) {
    const latestFirst = spansOn(addDays(today, -days), openings, zone).sort((one, other) => other.closes - one.closes)
    for (const { opens, closes } of latestFirst) {
      const end = Math.min(closes, reached)
      if (end - opens >= left) {
        return new Date(end - left)
      }
      left -= Math.max(0, end - opens)
      reached = Math.min(reached, opens)
    }
  }
  return new Date(reached)
}

/** When a plan's step is due, some days after its start: in the morning, or as soon after as the business is open. */
export const planStepTime = (start: Date, days: number, openings: Opening[], zone: string): Date => {
  const morning = startOfWork(addDays(wallClockOf(start, zone).date, days), zone)
  return nextOpenInstant(morning > start ? morning : start, openings, zone)
}
