import type { Phrase } from './language'
import { after, DAY, HOUR, MINUTE } from './durations'
import { addDays, instantAt, wallClockOf, weekdayOf } from './zones'

export const APPOINTMENT_KINDS = ['visit', 'test_drive'] as const
export type AppointmentKind = (typeof APPOINTMENT_KINDS)[number]

export const APPOINTMENT_KIND_NAMES: Record<AppointmentKind, Phrase> = {
  visit: { en: 'Visit', pt: 'Visita', es: 'Visita' },
  test_drive: { en: 'Test drive', pt: 'Test drive', es: 'Prueba de conducción' },
}

export const APPOINTMENT_STATES = ['pending', 'confirmed', 'cancelled', 'done', 'no_show'] as const
export type AppointmentState = (typeof APPOINTMENT_STATES)[number]

/** The states in which an appointment keeps its time from others. */
export const HOLDING_STATES: AppointmentState[] = ['pending', 'confirmed']

/** Where an appointment can go from each state. Each final state can be undone, in case it was tapped by mistake. */
export const APPOINTMENT_MOVES: Record<AppointmentState, AppointmentState[]> = {
  pending: ['confirmed', 'done', 'no_show', 'cancelled'],
  confirmed: ['pending', 'done', 'no_show', 'cancelled'],
  cancelled: ['pending', 'confirmed'],
  done: ['confirmed', 'no_show'],
  no_show: ['confirmed', 'done'],
}

/** How soon and how far ahead a visitor can book. */
export const BOOKING_WINDOW = { hours: 2, days: 30 } as const
export const SLOT_MINUTES = { least: 5, usual: 60, most: 480 } as const

/** Hours in which a business takes bookings on one weekday, by its own clocks. */
export interface Opening {
  weekday: number
  start_time: string
  end_time: string
  slot_minutes: number
}

/** From `starts_at` up to, but not including, `ends_at`. */
export interface Slot {
  starts_at: Date
  ends_at: Date
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

/** When an opening ends. No time picker offers 24:00, so an end at 00:00 is the end of the day too. */
const endOf = ({ end_time }: Opening): string => (end_time === '00:00' ? '24:00' : end_time)

const shareHours = (one: Opening, other: Opening): boolean =>
  one.start_time < endOf(other) && other.start_time < endOf(one)

/** What an edited opening replaces: itself and, on each other weekday that gets its hours, the opening in its place. */
export const openingsReplaced = (openings: Opening[], before: Opening, edited: Opening[]): Opening[] => {
  const counterparts = (hours: Opening): Opening[] => {
    const thatDay = openings.filter(({ weekday }) => weekday === hours.weekday)
    const likeBefore = thatDay.filter((held) => shareHours(held, before))
    return likeBefore.length > 0 ? likeBefore : thatDay.filter((held) => shareHours(held, hours))
  }
  return [before, ...edited.filter(({ weekday }) => weekday !== before.weekday).flatMap(counterparts)]
}

/** Whether an opening is long enough for one of its slots. */
export const holdsASlot = (opening: Opening): boolean =>
  minutesOf(endOf(opening)) - minutesOf(opening.start_time) >= opening.slot_minutes

/** Whether two slots share any time; back to back, they do not. */
export const overlap = (one: Slot, other: Slot): boolean =>
  one.starts_at < other.ends_at && other.starts_at < one.ends_at

// Stepping in real time keeps each slot at its full length on the day that the clocks change.
const cut = (opening: Opening, date: string, zone: string): Slot[] => {
  const opens = instantAt({ date, time: opening.start_time }, zone)
  const closes = instantAt({ date, time: endOf(opening) }, zone)
  const length = opening.slot_minutes * MINUTE
  return Array.from({ length: Math.floor((closes.getTime() - opens.getTime()) / length) }, (_, place) => ({
    starts_at: after(opens, place * length),
    ends_at: after(opens, (place + 1) * length),
  }))
}

/** The slots of some days from a calendar date on, in order. Of those that start together, the shortest is kept. */
export const slotsFrom = (openings: Opening[], zone: string, firstDate: string, days: number): Slot[] =>
  Array.from({ length: days }, (_, day) => addDays(firstDate, day))
    .flatMap((date) => {
      const weekday = weekdayOf(date)
      return openings.filter((opening) => opening.weekday === weekday).flatMap((opening) => cut(opening, date, zone))
    })
    .sort(
      (one, other) =>
        one.starts_at.getTime() - other.starts_at.getTime() || one.ends_at.getTime() - other.ends_at.getTime(),
    )
    .filter((slot, place, all) => slot.starts_at.getTime() !== all[place - 1]?.starts_at.getTime())

/** The slots that no appointment overlaps. */
export const freeSlots = (slots: Slot[], taken: Slot[]): Slot[] =>
  slots.filter((slot) => !taken.some((held) => overlap(slot, held)))

/** Whether a visitor can book this far ahead; both ends of the window count. */
export const isInBookingWindow = (startsAt: Date, now: Date): boolean =>
  startsAt >= after(now, BOOKING_WINDOW.hours * HOUR) && startsAt <= after(now, BOOKING_WINDOW.days * DAY)

/** The slot of the weekly hours that starts at an instant, if one does. */
export const slotStartingAt = (openings: Opening[], zone: string, startsAt: Date): Slot | undefined =>
  // From the day before, whose last slots a clock change can push past midnight.
  slotsFrom(openings, zone, addDays(wallClockOf(startsAt, zone).date, -1), 2).find(
    (slot) => slot.starts_at.getTime() === startsAt.getTime(),
  )

/** An appointment at any time: as long as the slots of that hour, or else of that weekday, or else of the week. */
export const slotAround = (openings: Opening[], zone: string, startsAt: Date): Slot => {
  const { date, time } = wallClockOf(startsAt, zone)
  const thatDay = openings.filter(({ weekday }) => weekday === weekdayOf(date))
  const nearest =
    thatDay.find((opening) => opening.start_time <= time && time < endOf(opening)) ?? thatDay[0] ?? openings[0]
  return (
    slotStartingAt(openings, zone, startsAt) ?? {
      starts_at: startsAt,
      ends_at: after(startsAt, (nearest?.slot_minutes ?? SLOT_MINUTES.usual) * MINUTE),
    }
  )
}
