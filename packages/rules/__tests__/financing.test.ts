import fc from 'fast-check'
import { repaymentOf } from '../src'
import { check } from './support/arbitraries'

const repay = (price_cents: number, down_cents: number, term_months: number, monthly_rate_pct: number) =>
  repaymentOf({ price_cents, down_cents, term_months, monthly_rate_pct }, 'USD')

test('50,000 with 10,000 down over 48 months at 1.5%', () => {
  expect(repay(5_000_000, 1_000_000, 48, 1.5)).toEqual({
    installment_cents: 117_500,
    last_installment_cents: 117_500,
    total_cents: 6_640_000,
    interest_cents: 1_640_000,
  })
})

test.each([
  ['rounds down', 1_000_000, 7, 142_857, 142_858],
  ['rounds up', 1_000_000, 6, 166_667, 166_665],
  ['rounds half up', 1_000_005, 6, 166_668, 166_665],
  ['would be paid off early by rounding up', 36, 72, 0, 36],
])(
  'at 0%% the last installment takes the odd cents when the share %s',
  (_name, price, term, installment_cents, last_installment_cents) => {
    expect(repay(price, 0, term, 0)).toEqual({
      installment_cents,
      last_installment_cents,
      total_cents: price,
      interest_cents: 0,
    })
  },
)

test.each([1e-7, 1e-15, 1e-300, Number.MIN_VALUE])(
  'a rate of %d%% neither divides by zero nor totals below the price',
  (rate) => {
    expect(repay(1_000_000, 0, 7, rate)).toEqual({
      installment_cents: 142_857,
      last_installment_cents: 142_858,
      total_cents: 1_000_000,
      interest_cents: 0,
    })
  },
)

test('exactly half a cent rounds up', () => {
  // 3,857,805 × 1.1^6 / 7.71561 is 885,780.5.
  expect(repay(3_857_805, 0, 6, 10).installment_cents).toBe(885_781)
})

const prices = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.integer({ min: 100_000, max: 50_000_000 }),
  fc.integer({ min: 1, max: 1_000_000_000_000 }),
)
const amounts = prices.chain((price) => fc.tuple(fc.constant(price), fc.integer({ min: 0, max: price - 1 })))
const terms = fc.integer({ min: 6, max: 72 })
const millionths = fc.integer({ min: 1, max: 10_000_000 })
const rates = fc.oneof(
  fc.constant(0),
  fc.double({ min: 0, max: 10, noNaN: true }),
  millionths.map((rate) => rate / 1e6),
)

test('the installment is the formula in exact fractions, rounded half up', () => {
  check(
    fc.property(fc.integer({ min: 10_000, max: 1_000_000_000_000 }), terms, millionths, (financed, term, rate) => {
      const [one, months] = [100_000_000n, BigInt(term)]
      const grown = (one + BigInt(rate)) ** months
      const [above, below] = [BigInt(financed) * BigInt(rate) * grown, one * (grown - one ** months)]
      expect(repay(financed, 0, term, rate / 1e6).installment_cents).toBe(Number((2n * above + below) / (2n * below)))
    }),
    500,
  )
})

test('the payments add up to the total, which is the price and the interest', () => {
  check(
    fc.property(amounts, terms, rates, ([price, down], term, rate) => {
      const { installment_cents, last_installment_cents, total_cents, interest_cents } = repay(price, down, term, rate)
      expect(down + installment_cents * (term - 1) + last_installment_cents).toBe(total_cents)
      expect(total_cents).toBe(rate === 0 ? price : Math.max(price, down + installment_cents * term))
      expect(interest_cents).toBe(total_cents - price)
      expect(last_installment_cents).toBeGreaterThan(0)
    }),
    500,
  )
})

test('a longer term never raises the installment, and a higher rate never lowers it', () => {
  check(
    fc.property(
      fc.integer({ min: 10_000, max: 1_000_000_000 }),
      terms,
      terms,
      rates,
      rates,
      (price, term, otherTerm, rate, otherRate) => {
        const dearest = repay(price, 0, Math.min(term, otherTerm), Math.max(rate, otherRate))
        expect(repay(price, 0, term, rate).installment_cents).toBeLessThanOrEqual(dearest.installment_cents)
      },
    ),
    300,
  )
})

test('a currency without cents has whole installments, which still add up', () => {
  const pesos = (min: number, max: number) => fc.integer({ min, max }).map((amount) => amount * 100)
  const loans = fc.record({
    price_cents: pesos(1_000_000, 90_000_000),
    down_cents: pesos(0, 999_999),
    term_months: fc.integer({ min: 6, max: 72 }),
    monthly_rate_pct: fc.constantFrom(0, 0.99, 1.5, 10),
  })
  check(
    fc.property(loans, (loan) => {
      const { installment_cents, last_installment_cents, total_cents } = repaymentOf(loan, 'CLP')
      expect([installment_cents % 100, last_installment_cents % 100]).toEqual([0, 0])
      expect(total_cents).toBe(loan.down_cents + installment_cents * (loan.term_months - 1) + last_installment_cents)
      expect(Math.abs(installment_cents - repaymentOf(loan, 'USD').installment_cents)).toBeLessThanOrEqual(50)
    }),
  )
})
