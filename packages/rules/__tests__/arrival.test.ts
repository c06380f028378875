import fc from 'fast-check'
import { arrivedAt, daysBetween, daysInStock, wallClockOf } from '../src'
import { check, instants, zones } from './support/arbitraries'

const ZONE = 'America/New_York'
const created_at = new Date('2027-03-10T15:00:00Z')

it('takes the date given, else the day of entry, and knows none for a car entered late', () => {
  const given = arrivedAt({ arrived_on: '2027-02-01', entered_late: true, created_at }, ZONE)
  expect(given).toEqual(new Date('2027-02-01T05:00:00Z'))
  expect(arrivedAt({ arrived_on: null, entered_late: false, created_at }, ZONE)).toEqual(created_at)
  expect(arrivedAt({ arrived_on: null, entered_late: true, created_at }, ZONE)).toBeNull()
})

it("counts days in stock by the business's calendar, and never below zero", () => {
  expect(daysInStock(created_at, new Date('2027-03-11T03:00:00Z'), ZONE)).toBe(0)
  expect(daysInStock(created_at, new Date('2027-03-15T04:30:00Z'), ZONE)).toBe(5)
  expect(daysInStock(created_at, new Date('2027-03-01T12:00:00Z'), ZONE)).toBe(0)
})

it('counts the dates that the clocks of any zone have shown', () => {
  check(
    fc.property(instants, instants, zones, (arrival, until, zone) => {
      const days = daysBetween(wallClockOf(arrival, zone).date, wallClockOf(until, zone).date)
      expect(daysInStock(arrival, until, zone)).toBe(Math.max(0, days))
    }),
    300,
  )
})
