import fc from 'fast-check'
import {
  addDays,
  after,
  dayRange,
  daysBetween,
  HOUR,
  instantAt,
  isTimeZone,
  MINUTE,
  wallClockOf,
  weekdayOf,
} from '../src'
import { check, instants, zones } from './support/arbitraries'

test('a wall clock is what Intl shows, in years whose rules every runtime knows', () => {
  const past = fc.date({ min: new Date('2020-01-01'), max: new Date('2023-01-01'), noInvalidDate: true })
  check(
    fc.property(past, zones, (at, zone) => {
      const { date, time } = wallClockOf(at, zone)
      expect(`${date} ${time}`).toBe(at.toLocaleString('sv', { timeZone: zone }).slice(0, 16))
    }),
  )
})

test('a wall clock leads back to the first instant that shows it', () => {
  check(
    fc.property(instants, zones, (at, zone) => {
      const clock = wallClockOf(at, zone)
      const back = instantAt(clock, zone)
      expect(wallClockOf(back, zone)).toEqual(clock)
      expect(back <= at && at < after(back, 2 * HOUR + MINUTE)).toBe(true)
    }),
    300,
  )
})

test('an instant is within its own day, and days join up', () => {
  check(
    fc.property(instants, zones, (at, zone) => {
      const { date } = wallClockOf(at, zone)
      const { from, to } = dayRange(date, zone)
      expect(from <= at && at < to).toBe(true)
      expect(dayRange(addDays(date, 1), zone).from).toEqual(to)
    }),
  )
})

test('a day with no midnight starts when its clocks do', () => {
  expect(dayRange('2024-09-08', 'America/Santiago')).toEqual({
    from: new Date('2024-09-08T04:00Z'),
    to: new Date('2024-09-09T03:00Z'),
  })
})

test('days add up, and weekdays follow them', () => {
  check(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (days) => {
      const date = addDays('2027-03-01', days)
      expect(daysBetween('2027-03-01', date)).toBe(days)
      expect(weekdayOf(date)).toBe(new Date(date).getUTCDay())
    }),
  )
})

test("only a zone's name is a zone", () => {
  expect(
    ['UTC', 'Asia/Kolkata', 'America/Argentina/Buenos_Aires', 'Etc/GMT+3'].filter((zone) => !isTimeZone(zone)),
  ).toEqual([])
  expect(['', '+03:00', 'Mars/Olympus', '2027-01-01T00:00Z'].filter(isTimeZone)).toEqual([])
})
