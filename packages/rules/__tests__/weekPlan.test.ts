import fc from 'fast-check'
import {
  after,
  DAY,
  HOUR,
  nearbyStoryTimes,
  type PlanCar,
  planWeek,
  storyTimeFault,
  wallClockOf,
  type WeekPlanInput,
} from '../src'
import { check, instants, iso, wallTimes, zones } from './support/arbitraries'

const NOW = new Date('2027-03-01T12:00Z')
const daysAgo = (days: number) => after(NOW, -days * DAY)
const car = (id: string, facts: Partial<PlanCar> = {}): PlanCar => ({
  id,
  createdAt: daysAgo(90),
  priceDropped: false,
  lastShownAt: null,
  ...facts,
})
const plan = (input: Partial<WeekPlanInput>) =>
  planWeek({ from: '2027-03-01', times: ['18:00'], zone: 'UTC', now: NOW, cars: [], existing: [], ...input })

test('new arrivals and price drops lead, then the longest unshown', () => {
  const cars = [
    car('recent', { lastShownAt: daysAgo(1) }),
    car('stale', { lastShownAt: daysAgo(40) }),
    car('never'),
    car('cheaper', { priceDropped: true }),
    car('fresh', { createdAt: daysAgo(2) }),
  ]
  expect(plan({ cars }).map(({ vehicleId, reason, template }) => `${vehicleId} ${reason} ${template}`)).toEqual([
    'fresh new_arrival showroom',
    'cheaper price_drop price_drop',
    'never longest_unshown showroom',
    'stale longest_unshown full_photo',
    'recent longest_unshown showroom',
    'fresh new_arrival full_photo',
    'cheaper price_drop price_drop',
  ])
})

test('a lorry-load of new arrivals leaves room for the rest', () => {
  const cars = [
    ...Array.from({ length: 50 }, (_, index) => car(`new ${index}`, { createdAt: NOW })),
    car('cheaper', { priceDropped: true }),
    car('old'),
  ]
  expect(plan({ cars }).map(({ vehicleId }) => vehicleId)).toEqual(expect.arrayContaining(['cheaper', 'old']))
})

test('times that are past or taken stay empty, as do days on which the only car shows already', () => {
  const existing = [
    { vehicleId: 'other', at: new Date('2027-03-02T09:20Z') },
    { vehicleId: 'only', at: new Date('2027-03-03T20:00Z') },
  ]
  expect(iso(plan({ cars: [car('only')], times: ['09:00'], existing }).map(({ at }) => at))).toEqual([
    '2027-03-04T09:00Z',
    '2027-03-05T09:00Z',
    '2027-03-06T09:00Z',
    '2027-03-07T09:00Z',
  ])
})

test('no stock, no plan', () => {
  expect(plan({})).toEqual([])
})

test('any plan can be scheduled, and has no car twice in a day', () => {
  const stock = fc.array(fc.record({ priceDropped: fc.boolean(), createdAt: instants }), {
    minLength: 1,
    maxLength: 12,
  })
  check(
    fc.property(
      instants,
      zones,
      fc.array(wallTimes, { minLength: 1, maxLength: 4 }),
      stock,
      fc.uniqueArray(fc.nat(6)),
      (now, zone, times, facts, days) => {
        const existing = days.map((day) => ({ vehicleId: '0', at: after(now, day * DAY + HOUR) }))
        const planned = planWeek({
          from: wallClockOf(now, zone).date,
          times,
          zone,
          now,
          existing,
          cars: facts.map((some, index) => car(String(index), some)),
        })
        for (const story of planned) {
          const sameDay = [...planned, ...existing].filter(
            ({ vehicleId, at }) =>
              vehicleId === story.vehicleId && wallClockOf(at, zone).date === wallClockOf(story.at, zone).date,
          )
          expect(sameDay).toEqual([story])
          expect(storyTimeFault(story.at, now)).toBeNull()
          expect(
            nearbyStoryTimes(
              [story.at],
              existing.map(({ at }) => at),
            ),
          ).toEqual([])
        }
      },
    ),
    60,
  )
})
