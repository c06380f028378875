import fc from 'fast-check'
import {
  commonLostReason,
  LOST_REASONS,
  mergedStage,
  nextMorningMail,
  QUICK_FOLLOW_UPS,
  quickFollowUpTime,
  similarCars,
  STAGES,
  wallClockOf,
  weekdayOf,
} from '../src'

const moments = fc.tuple(
  fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true }),
  fc.constantFrom('Europe/Warsaw', 'America/Sao_Paulo', 'America/New_York', 'Pacific/Auckland', 'Asia/Kolkata'),
)

it("offers times ahead, at nine in the business's zone, next week being a Monday", () => {
  fc.assert(
    fc.property(moments, ([now, zone]) => {
      const [soon, tomorrow, nextWeek] = QUICK_FOLLOW_UPS.map((choice) => quickFollowUpTime(choice, now, zone)) as [
        Date,
        Date,
        Date,
      ]
      expect([now < soon, soon < tomorrow, tomorrow <= nextWeek]).toEqual([true, true, true])
      expect([
        wallClockOf(tomorrow, zone).time,
        wallClockOf(nextWeek, zone).time,
        weekdayOf(wallClockOf(nextWeek, zone).date),
      ]).toEqual(['09:00', '09:00', 1])
    }),
    { seed: 9 },
  )
  expect(quickFollowUpTime('tomorrow_morning', new Date('2027-03-11T01:30:00Z'), 'America/Sao_Paulo')).toEqual(
    new Date('2027-03-11T12:00:00Z'),
  )
})

it("mails at the next seven o'clock", () => {
  fc.assert(
    fc.property(moments, ([now, zone]) => {
      const next = nextMorningMail(now, zone)
      expect([wallClockOf(next, zone).time, next > now, +next - +now <= 25 * 3_600_000]).toEqual(['07:00', true, true])
    }),
    { seed: 9 },
  )
})

it('knows a common lost reason in every language, with or without a note after it', () => {
  for (const phrase of LOST_REASONS) {
    expect(
      Object.values(phrase)
        .flatMap((text) => [text.toUpperCase(), `${text}: details`])
        .map(commonLostReason),
    ).toEqual(Array(6).fill(phrase))
  }
  expect(commonLostReason('Price too highly placed')).toBeUndefined()
})

it('offers the same model first, then cars near in price, and no others', () => {
  const car = (make: string, model: string, price_cents: number) => ({ make, model, year: 2021, price_cents })
  const stock = [
    car('Honda', 'Civic', 100),
    car('Porsche', '911', 500),
    car('Toyota', 'Yaris', 95),
    car('toyota', 'COROLLA', 140),
  ]
  expect(similarCars(car('Toyota', 'Corolla', 100), stock, 4).map(({ model }) => model)).toEqual([
    'COROLLA',
    'Yaris',
    'Civic',
  ])
})

it('merges stages the same way round, never hiding an open opportunity', () => {
  STAGES.forEach((one) => STAGES.forEach((other) => expect(mergedStage(one, other)).toBe(mergedStage(other, one))))
  expect([mergedStage('new', 'proposal'), mergedStage('won', 'new'), mergedStage('lost', 'won')]).toEqual([
    'proposal',
    'new',
    'won',
  ])
})
