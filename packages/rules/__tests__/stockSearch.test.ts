import fc from 'fast-check'
import { priceSteps } from '../src'
import { check } from './support/arbitraries'

test('the top prices are round figures within the stock', () => {
  expect(priceSteps(790_000, 2_190_000)).toEqual([800_000, 1_000_000, 1_250_000, 1_500_000, 2_000_000])
  expect(priceSteps(0, 0)).toEqual([])
})

test('every top price keeps the cheapest car and leaves out the dearest', () => {
  check(
    fc.property(fc.nat(1e9), fc.nat(1e9), (cheapest, spread) =>
      priceSteps(cheapest, cheapest + spread).every((cents) => cents >= cheapest && cents < cheapest + spread),
    ),
  )
})
