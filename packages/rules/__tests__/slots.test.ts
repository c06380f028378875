import fc from 'fast-check'
import {
  addDays,
  after,
  DAY,
  freeSlots,
  holdsASlot,
  HOUR,
  instantAt,
  isInBookingWindow,
  MINUTE,
  overlap,
  slotAround,
  slotsFrom,
  slotStartingAt,
  weekdayOf,
} from '../src'
import { check, instants, iso, wallTimes, zones } from './support/arbitraries'

const NEW_YORK = 'America/New_York'
const hours = (weekday: number, start_time: string, end_time: string, slot_minutes = 60) => ({
  weekday,
  start_time,
  end_time,
  slot_minutes,
})
const starts = (...input: Parameters<typeof slotsFrom>) => iso(slotsFrom(...input).map(({ starts_at }) => starts_at))

// Clocks change on weekends, so the openings and the dates lean that way.
const openings = fc.array(
  fc
    .tuple(fc.constantFrom(0, 0, 0, 6, 5, 2), wallTimes, wallTimes, fc.constantFrom(20, 45, 60, 90, 480))
    .map(([weekday, one, other, minutes]) => hours(weekday, ...([one, other].sort() as [string, string]), minutes))
    .filter(holdsASlot),
  { minLength: 1, maxLength: 5 },
)
const dates = fc.oneof(
  fc.constantFrom(
    '2027-03-12',
    '2027-03-26',
    '2027-04-02',
    '2027-09-03',
    '2027-09-24',
    '2027-10-01',
    '2027-10-29',
    '2027-11-05',
  ),
  instants.map((instant) => instant.toISOString().slice(0, 10)),
)

it('cuts an opening into whole slots', () => {
  expect(starts([hours(2, '10:00', '12:00', 45)], NEW_YORK, '2027-03-01', 7)).toEqual([
    '2027-03-02T15:00Z',
    '2027-03-02T15:45Z',
  ])
})

it('keeps the wall-clock time across a clock change, and offers no hour that does not exist', () => {
  expect(starts([hours(2, '10:00', '11:00')], NEW_YORK, '2027-03-08', 14)).toEqual([
    '2027-03-09T15:00Z',
    '2027-03-16T14:00Z',
  ])
  expect(starts([hours(0, '01:00', '04:00')], NEW_YORK, '2027-03-14', 1)).toEqual([
    '2027-03-14T06:00Z',
    '2027-03-14T07:00Z',
  ])
  expect(starts([hours(0, '02:30', '03:00', 30)], NEW_YORK, '2027-03-14', 1)).toEqual([])
})

it('offers a time once when hours overlap', () => {
  const slots = slotsFrom([hours(2, '10:00', '12:00'), hours(2, '10:00', '11:00', 30)], 'UTC', '2027-03-02', 1)
  expect(
    slots.map(({ starts_at, ends_at }) =>
      iso([starts_at, ends_at])
        .map((text) => text.slice(11, 16))
        .join('-'),
    ),
  ).toEqual(['10:00-10:30', '10:30-11:00', '11:00-12:00'])
})

it('gives slots in order, each at full length inside an opening, whatever the order of the hours', () => {
  check(
    fc.property(openings, zones, dates, (week, zone, first) => {
      const slots = slotsFrom(week, zone, first, 4)
      const spans = [0, 1, 2, 3]
        .map((day) => addDays(first, day))
        .flatMap((date) =>
          week
            .filter(({ weekday }) => weekday === weekdayOf(date))
            .map((opening) => ({
              opens: instantAt({ date, time: opening.start_time }, zone),
              closes: instantAt({ date, time: opening.end_time.replace('00:00', '24:00') }, zone),
              length: opening.slot_minutes * MINUTE,
            })),
        )
      slots.forEach(({ starts_at, ends_at }, place) => {
        expect(starts_at.getTime()).toBeGreaterThan(slots[place - 1]?.starts_at.getTime() ?? 0)
        expect(
          spans.some(
            ({ opens, closes, length }) =>
              opens <= starts_at && ends_at <= closes && ends_at.getTime() - starts_at.getTime() === length,
          ),
        ).toBe(true)
      })
      expect(slotsFrom([...week].reverse(), zone, first, 4)).toEqual(slots)
    }),
  )
})

it('recognises every slot that it offers, and no time beside one', () => {
  check(
    fc.property(openings, zones, dates, fc.nat(), (week, zone, first, pick) => {
      const slots = slotsFrom(week, zone, first, 7)
      fc.pre(slots.length > 0)
      const slot = slots[pick % slots.length]!
      expect(slotStartingAt(week, zone, slot.starts_at)).toEqual(slot)
      expect(slotStartingAt(week, zone, after(slot.starts_at, 1000))).toBeUndefined()
    }),
  )
})

it('never double-books, in whatever order free slots are taken', () => {
  check(
    fc.property(
      openings,
      zones,
      dates,
      fc.array(fc.nat(), { minLength: 8, maxLength: 20 }),
      (week, zone, first, picks) => {
        const slots = slotsFrom(week, zone, first, 4)
        const taken = picks
          .reduce<typeof slots>((held, pick) => {
            const free = freeSlots(slots, held)
            return free.length > 0 ? [...held, free[pick % free.length]!] : held
          }, [])
          .sort((one, other) => one.starts_at.getTime() - other.starts_at.getTime())
        expect(taken.filter((slot, place) => place > 0 && slot.starts_at < taken[place - 1]!.ends_at)).toEqual([])
      },
    ),
  )
})

it('lets appointments follow one another with no gap', () => {
  const [ten, eleven] = slotsFrom([hours(2, '10:00', '12:00')], 'UTC', '2027-03-02', 1)
  expect(overlap(ten!, eleven!)).toBe(false)
  expect(overlap({ ...ten!, ends_at: after(ten!.ends_at, 1) }, eleven!)).toBe(true)
})

it('opens the window at 2 hours and closes it at 30 days', () => {
  const now = new Date('2027-03-01T12:00:00Z')
  expect(
    [2 * HOUR - 1, 2 * HOUR, 30 * DAY, 30 * DAY + 1].map((ahead) => isInBookingWindow(after(now, ahead), now)),
  ).toEqual([false, true, true, false])
})

it('gives a time off the grid the length of the nearest hours', () => {
  const week = [hours(1, '09:00', '12:00', 20), hours(2, '09:00', '12:00', 30), hours(2, '14:00', '18:00', 90)]
  const minutes = (openHours: typeof week, at: string) =>
    (slotAround(openHours, 'UTC', new Date(at)).ends_at.getTime() - Date.parse(at)) / MINUTE
  expect(['2027-03-02T14:10Z', '2027-03-02T20:00Z', '2027-03-03T10:00Z'].map((at) => minutes(week, at))).toEqual([
    90, 30, 20,
  ])
  expect(minutes([], '2027-03-02T14:10Z')).toBe(60)
})
