import fc from 'fast-check'
import { nextOpenInstant, wallClockOf, weekdayOf } from '../src'

const ZONE = 'America/New_York'
const openings = [
  { weekday: 2, start_time: '14:00', end_time: '18:00', slot_minutes: 60 },
  { weekday: 2, start_time: '08:00', end_time: '12:00', slot_minutes: 60 },
]

it('gives an instant within opening hours, never an earlier one, and leaves such an instant as it is', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true })
  fc.assert(
    fc.property(instants, (from) => {
      const open = nextOpenInstant(from, openings, ZONE)
      const { date, time } = wallClockOf(open, ZONE)
      expect(weekdayOf(date)).toBe(2)
      expect(openings.some(({ start_time, end_time }) => start_time <= time && time < end_time)).toBe(true)
      expect(open >= from).toBe(true)
      expect(nextOpenInstant(open, openings, ZONE)).toEqual(open)
    }),
    { seed: 1 },
  )
})

it('waits for Monday morning on a Sunday when no hours are set', () => {
  expect(nextOpenInstant(new Date('2027-03-07T17:00:00Z'), [], ZONE)).toEqual(new Date('2027-03-08T14:00:00Z'))
})
