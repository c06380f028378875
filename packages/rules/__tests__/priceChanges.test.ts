import fc from 'fast-check'
import { after, assumedPriceChange, DAY, guessPriceChange, HOUR, MINUTE } from '../src'

const since = new Date('2027-03-01T12:00:00Z')

test('a price that stood under an hour is taken for a mistake', () => {
  expect(assumedPriceChange(since, after(since, HOUR - 1))).toBe('correction')
  expect(assumedPriceChange(since, after(since, HOUR))).toBe('drop')
})

test.each([
  [219_000, 21_900, 30 * DAY, { likely: 'correction', shouldAsk: true }],
  [21_900, 20_900, 5 * MINUTE, { likely: 'correction', shouldAsk: true }],
  [21_900, 20_900, 3 * HOUR, { likely: 'drop', shouldAsk: true }],
  [21_900, 20_900, 7 * DAY, { likely: 'drop', shouldAsk: false }],
])('%d lowered to %d after %d ms is %j', (cents, lower, stood, guess) => {
  expect(guessPriceChange({ cents, since }, lower, after(since, stood))).toEqual(guess)
})

test('a form proposes a correction only while it asks, and nothing for a price that is not lower', () => {
  const price = fc.integer({ min: 1, max: 1e9 })
  fc.assert(
    fc.property(price, price, fc.nat(30 * DAY), (cents, next, stood) => {
      const guess = guessPriceChange({ cents, since }, next, after(since, stood))
      expect(guess === null).toBe(next >= cents)
      expect(guess).not.toEqual({ likely: 'correction', shouldAsk: false })
    }),
    { seed: 1 },
  )
})
