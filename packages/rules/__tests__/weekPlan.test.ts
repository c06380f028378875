import fc from 'fast-check'
import {
  addDays,
  after,
  comingWeek,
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
  arrivedAt: daysAgo(90),
  priceDroppedAt: null,
  templates: ['showroom', 'full_photo'],
  photoCount: 1,
  lastShownAt: null,
  timesShown: 0,
  ...facts,
})
const plan = (input: Partial<WeekPlanInput>) =>
  planWeek({
    from: '2027-03-01',
    days: 7,
    quietDays: [],
    times: ['18:00'],
    zone: 'UTC',
    now: NOW,
    cars: [],
    existing: [],
    ...input,
  })

test('new arrivals and price drops lead, then the longest unshown', () => {
  const cars = [
    car('recent', { lastShownAt: daysAgo(1) }),
    car('stale', { lastShownAt: daysAgo(40) }),
    car('never'),
    car('cheaper', { priceDroppedAt: NOW }),
    car('fresh', { arrivedAt: daysAgo(2) }),
  ]
  expect(plan({ cars }).map(({ vehicleId, reason, template }) => `${vehicleId} ${reason} ${template}`)).toEqual([
    'fresh new_arrival showroom',
    'cheaper price_drop price_drop',
    'never longest_unshown full_photo',
    'stale longest_unshown showroom',
    'recent longest_unshown full_photo',
    'fresh new_arrival showroom',
    'cheaper price_drop full_photo',
  ])
})

test('a lorry-load of new arrivals leaves room for the rest', () => {
  const cars = [
    ...Array.from({ length: 50 }, (_, index) => car(`new ${index}`, { arrivedAt: NOW })),
    car('cheaper', { priceDroppedAt: NOW }),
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

test('a car that shows again has another design and another photo', () => {
  const templates: PlanCar['templates'] = ['showroom', 'full_photo', 'gallery', 'payment']
  const cars = ['a', 'b', 'c', 'd'].map((id) => car(id, { templates, photoCount: 8, timesShown: 1 }))
  const planned = plan({ cars, days: 12 })
  const ofA = planned.filter(({ vehicleId }) => vehicleId === 'a')
  expect(new Set(ofA.map(({ template }) => template)).size).toBe(3)
  expect(ofA.map(({ photo }) => photo)).toEqual([1, 2, 0])
  expect(planned.filter(({ template }, place) => template === planned[place - 1]?.template)).toEqual([])
})

test('a car is a new arrival only while it is one on the day of its Story', () => {
  const planned = plan({ cars: [car('fresh', { arrivedAt: daysAgo(13) })], days: 2 })
  expect(planned.map(({ reason }) => reason)).toEqual(['new_arrival', 'longest_unshown'])
})

test("next week is coming in a week's last three days, by the country's calendar", () => {
  const days = ['03', '04', '05', '06', '07', '08'].map((day) => `2027-03-${day}`)
  expect(days.map((day) => comingWeek(day, 'US')?.slice(-2))).toEqual([
    undefined,
    '07',
    '07',
    '07',
    undefined,
    undefined,
  ])
  expect(days.map((day) => comingWeek(day, 'ES')?.slice(-2))).toEqual([
    undefined,
    undefined,
    '08',
    '08',
    '08',
    undefined,
  ])
})

test('no stock, no plan', () => {
  expect(plan({})).toEqual([])
})

test('any plan can be scheduled, skips quiet days, and has no car twice in a day', () => {
  const stock = fc.array(
    fc.record({
      priceDroppedAt: fc.option(instants),
      arrivedAt: fc.option(instants),
      photoCount: fc.integer({ min: 1, max: 5 }),
    }),
    {
      minLength: 1,
      maxLength: 12,
    },
  )
  check(
    fc.property(
      instants,
      zones,
      fc.array(wallTimes, { minLength: 1, maxLength: 4 }),
      stock,
      fc.uniqueArray(fc.nat(6)),
      fc.uniqueArray(fc.nat(13)),
      (now, zone, times, facts, days, quiet) => {
        const from = wallClockOf(now, zone).date
        const quietDays = quiet.map((day) => addDays(from, day))
        const existing = days.map((day) => ({ vehicleId: '0', at: after(now, day * DAY + HOUR) }))
        const planned = planWeek({
          from,
          days: 14,
          quietDays,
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
          expect(quietDays).not.toContain(wallClockOf(story.at, zone).date)
          expect(story.photo).toBeLessThan(facts[Number(story.vehicleId)]!.photoCount)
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
