import fc from 'fast-check'
import { commissionOf } from '../src'
import { check } from './support/arbitraries'

it('takes 3% of 40,000 as 1,200', () => {
  expect(commissionOf(4_000_000, 3)).toBe(120_000)
})

it('rounds half a cent up, also where floats fall just short', () => {
  expect(Math.round((3000 * 1.15) / 100)).toBe(34)
  expect(commissionOf(3000, 1.15)).toBe(35)
})

it('is within half a cent of the exact share, and never above the price', () => {
  check(
    fc.property(fc.integer({ min: 1, max: 1_000_000_000_000 }), fc.nat(10_000), (price, hundredths) => {
      const commission = commissionOf(price, hundredths / 100)
      const error = BigInt(commission) * 10_000n - BigInt(price) * BigInt(hundredths)
      expect(error > -5000n && error <= 5000n && commission <= price).toBe(true)
    }),
    1000,
  )
})
