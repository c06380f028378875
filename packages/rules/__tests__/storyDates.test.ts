import fc from 'fast-check'
import {
  addDays,
  askedWallClock,
  after,
  DAY,
  earliestStoryTime,
  expandRepeat,
  HOUR,
  instantAt,
  isStoryMissed,
  MINUTE,
  moveWithSeries,
  nearbyStoryTimes,
  nextRetryAt,
  offerStoryTimes,
  type StoryRepeat,
  storyTimeFault,
  wallClockOf,
  weekdayOf,
} from '../src'
import { check, instants, iso, wallTimes, zones } from './support/arbitraries'

const NOW = new Date('2027-03-01T12:00Z')
const NEW_YORK = 'America/New_York'
const daily = (times: string[], from: string, until: string): StoryRepeat => ({
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  times,
  from,
  until,
})

describe('limits', () => {
  test('9:59 ahead is too soon, and 10:00 is accepted', () => {
    expect(storyTimeFault(after(NOW, 10 * MINUTE - 1000), NOW)).toBe('too_soon')
    expect(storyTimeFault(after(NOW, 10 * MINUTE), NOW)).toBeNull()
  })

  test('a year ahead is the last, with a leap day between', () => {
    expect(storyTimeFault(new Date('2028-03-01T12:00:00Z'), NOW)).toBeNull()
    expect(storyTimeFault(new Date('2028-03-01T12:00:01Z'), NOW)).toBe('too_far')
  })

  test('the time on offer is round, near, and still valid two minutes later', () => {
    check(
      fc.property(instants, zones, (now, zone) => {
        const offer = earliestStoryTime(now)
        expect(storyTimeFault(offer, after(now, 2 * MINUTE))).toBeNull()
        expect(offer < after(now, 17 * MINUTE)).toBe(true)
        expect(wallClockOf(offer, zone).time).toMatch(/[05]$/)
      }),
    )
  })

  test('retries come after 1, 5 and 15 minutes, then stop', () => {
    expect([1, 2, 3, 4].map((tries) => nextRetryAt(tries, NOW))).toEqual([
      after(NOW, MINUTE),
      after(NOW, 5 * MINUTE),
      after(NOW, 15 * MINUTE),
      null,
    ])
  })

  test('a Story is missed past an hour, or by hand after a day', () => {
    expect([HOUR, HOUR + 1].map((late) => isStoryMissed(NOW, after(NOW, late), 'automatic'))).toEqual([false, true])
    expect([DAY - 1, DAY].map((late) => isStoryMissed(NOW, after(NOW, late), 'byHand'))).toEqual([false, true])
  })

  test('Stories within 30 minutes are nearby', () => {
    const others = [-31, -30, 0, 30, 31].map((minutes) => after(NOW, minutes * MINUTE))
    expect(nearbyStoryTimes([NOW], others)).toEqual(others.slice(1, 4))
  })
})

describe('a repeat', () => {
  const expanded = (repeat: StoryRepeat, zone = NEW_YORK) => iso(expandRepeat(repeat, zone, NOW).instants)

  test('09:00 stays 09:00 across a clock change', () => {
    expect(expanded(daily(['09:00'], '2027-03-13', '2027-03-14'))).toEqual(['2027-03-13T14:00Z', '2027-03-14T13:00Z'])
  })

  test('a skipped time moves on by the gap, and a repeated one is the first; each posts once', () => {
    expect(expanded(daily(['02:30'], '2027-03-14', '2027-03-14'))).toEqual(['2027-03-14T07:30Z'])
    expect(expanded(daily(['02:30', '03:30'], '2027-03-14', '2027-03-14'))).toEqual(['2027-03-14T07:30Z'])
    expect(expanded(daily(['01:30'], '2027-11-07', '2027-11-07'))).toEqual(['2027-11-07T05:30Z'])
  })

  test('18:00 in São Paulo is 21:00Z', () => {
    expect(expanded(daily(['18:00'], '2027-03-10', '2027-03-10'), 'America/Sao_Paulo')).toEqual(['2027-03-10T21:00Z'])
    expect(wallClockOf(new Date('2027-03-10T21:00Z'), 'America/Sao_Paulo').time).toBe('18:00')
  })

  test('makes 200 Stories and no more', () => {
    expect(expanded(daily(['09:00'], '2027-03-02', addDays('2027-03-02', 199)))).toHaveLength(200)
    expect(expandRepeat(daily(['09:00'], '2027-03-02', addDays('2027-03-02', 200)), NEW_YORK, NOW).fault).toBe(
      'too_many',
    )
  })

  test.each([
    ['too_many', daily(['09:00'], '0001-01-01', '9999-12-31')],
    ['too_far', { ...daily(['09:00'], '2027-03-02', '9999-12-31'), weekdays: [1] }],
    ['too_far', daily(['09:00'], '9000-01-01', '9999-12-31')],
    ['too_soon', daily(['07:05'], '1000-01-01', '2027-03-01')],
    ['ends_before_start', daily(['09:00'], '2027-03-05', '2027-03-04')],
    ['no_dates', { ...daily(['09:00'], '2027-03-02', '2027-03-04'), weekdays: [0] }],
  ])('is refused as %s', (fault, repeat) => {
    expect(expandRepeat(repeat, NEW_YORK, NOW)).toMatchObject({ fault, instants: [] })
  })

  test('agrees with walking every date, in any zone', () => {
    const choices = fc.record({
      weekdays: fc.array(fc.nat(6), { minLength: 1 }),
      times: fc.array(wallTimes, { minLength: 1, maxLength: 3 }),
    })
    check(
      fc.property(
        instants,
        zones,
        choices,
        fc.integer({ min: -30, max: 30 }),
        fc.nat(60),
        (now, zone, chosen, start, length) => {
          const from = addDays(wallClockOf(now, zone).date, start)
          const all = Array.from({ length: length + 1 }, (_, day) => addDays(from, day))
            .filter((date) => chosen.weekdays.includes(weekdayOf(date)))
            .flatMap((date) => [...new Set(chosen.times)].map((time) => instantAt({ date, time }, zone)))
          const ahead = all.filter((at) => at >= after(now, 10 * MINUTE))

          const series = expandRepeat({ ...chosen, from, until: addDays(from, length) }, zone, now)
          expect(iso(series.instants)).toEqual([...new Set(iso(ahead))].sort())
          expect(series.leftOut).toBe(all.length - ahead.length)
          expect(series.fault === null).toBe(ahead.length > 0)
        },
      ),
    )
  })
})

describe('moving', () => {
  test('the rest of a series keeps one wall-clock time across a clock change', () => {
    const series = expandRepeat(daily(['02:30'], '2027-03-13', '2027-03-15'), NEW_YORK, NOW).wallClocks
    const move = { from: series[0]!, to: { date: '2027-03-13', time: '18:30' } }
    expect(iso(series.map((at) => instantAt(moveWithSeries(at, move), NEW_YORK)))).toEqual([
      '2027-03-13T23:30Z',
      '2027-03-14T22:30Z',
      '2027-03-15T22:30Z',
    ])
  })

  test('a later Story lands as many days after the moved one as it was', () => {
    check(
      fc.property(
        instants,
        fc.nat(200),
        fc.integer({ min: -40, max: 40 }),
        wallTimes,
        wallTimes,
        (now, later, days, was, time) => {
          const { date } = wallClockOf(now, 'UTC')
          const move = { from: { date, time: was }, to: { date: addDays(date, days), time } }
          expect(moveWithSeries({ date: addDays(date, later), time: was }, move)).toEqual({
            date: addDays(date, days + later),
            time,
          })
        },
      ),
    )
  })

  test('a Story stands for the skipped time that it was asked for, until it is given another', () => {
    const asked = { date: '2027-03-14', time: '02:30' }
    expect(
      ['2027-03-14T07:30Z', '2027-03-14T08:30Z'].map((at) => askedWallClock(new Date(at), asked, NEW_YORK).time),
    ).toEqual(['02:30', '04:30'])
  })

  test('a missed Story is offered its time of day on the first free date', () => {
    const missed = ['2027-02-26T18:00Z', '2027-02-27T18:00Z', '2027-02-28T09:00Z'].map((at) => new Date(at))
    expect(iso(offerStoryTimes(missed, [new Date('2027-03-02T18:15Z')], 'UTC', NOW))).toEqual([
      '2027-03-01T18:00Z',
      '2027-03-03T18:00Z',
      '2027-03-02T09:00Z',
    ])
  })

  test('offers are valid and clear of each other, in any zone', () => {
    check(
      fc.property(instants, zones, fc.array(fc.nat(5000), { maxLength: 12 }), (now, zone, minutesAgo) => {
        const offers = offerStoryTimes(
          minutesAgo.map((minutes) => after(now, -minutes * MINUTE)),
          [],
          zone,
          now,
        )
        expect(offers.map((at) => [storyTimeFault(at, now), nearbyStoryTimes([at], offers).length])).toEqual(
          minutesAgo.map(() => [null, 1]),
        )
      }),
    )
  })
})
