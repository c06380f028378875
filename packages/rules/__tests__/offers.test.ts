import fc from 'fast-check'
import {
  feesOn,
  formatRate,
  looksYearly,
  monthlyRateOf,
  type Offer,
  offerLines,
  priceWithin,
  rateIn,
  repaymentOf,
  smallestUnitOf,
  subtotalOf,
} from '../src'
import { check } from './support/arbitraries'

const terms = {
  term_months: fc.integer({ min: 6, max: 72 }),
  monthly_rate_pct: fc.oneof(
    fc.constant(0),
    fc.integer({ min: 1, max: 12_000 }).map((yearly) => yearly / 1200),
  ),
}

describe.each(['USD', 'CLP'])('in %s', (currency) => {
  const unit = smallestUnitOf(currency)
  const amount = (min: number, max: number) => fc.integer({ min, max }).map((units) => units * unit)
  const percent = fc.option(fc.integer({ min: 0, max: 20_000 }).map((share) => share / 1000))
  const feeRules = fc.array(fc.record({ label: fc.constant('Fee'), amount_cents: amount(0, 90_000), percent }), {
    maxLength: 8,
  })

  test('the lines that a customer reads add up, in amounts that can be paid', () => {
    const sales = fc.record({
      ...terms,
      price_cents: amount(1_000_000, 9_000_000),
      rules: feeRules,
      trade_in_payoff_cents: amount(0, 900_000),
      trade_in_cents: amount(0, 500_000),
      paid: amount(0, 400_000),
    })
    check(
      fc.property(sales, ({ rules, paid, ...sale }) => {
        const given = {
          ...sale,
          fees: feesOn(sale.price_cents, rules, currency),
          down_cents: paid + sale.trade_in_cents,
        }
        const repayment = repaymentOf({ ...given, price_cents: subtotalOf(given) }, currency)
        const offer: Offer = { ...given, ...repayment, kind: 'financed', trade_in_title: '' }
        const lines = offerLines(offer, { language: 'en', locale: 'en-US', currency })
        const centsIn = (text: string) => Math.round(Number(text.replace(/^\d+ × |[^\d.]/g, '')) * 100)
        const read = (label: string) =>
          lines.filter((line) => line.label === label).reduce((sum, { value }) => sum + centsIn(value), 0)

        const subtotal = read('Price') + read('Fee') + read('Owed on the trade-in')
        const atTheStart = read('Trade-in') + read('Down payment')
        const last = offer.last_installment_cents === offer.installment_cents ? 'Installments' : 'Last installment'
        const repaid = read('Installments') * (offer.term_months - 1) + read(last)
        expect(read('Subtotal') || read('Price')).toBe(subtotal)
        expect(read('Down payment')).toBe(paid)
        expect(read('Amount financed')).toBe(subtotal - atTheStart)
        expect(read('Total')).toBe(atTheStart + repaid)
        expect(read('Total')).toBe(subtotal + read('Estimated interest'))
        expect([read('Fee') % unit, read('Installments') % unit, read(last) % unit]).toEqual([0, 0, 0])
      }),
    )
  })

  test('the price for a budget keeps the installment within it, and a clearly higher price does not', () => {
    const budgets = fc.record({
      ...terms,
      monthly_cents: amount(10_000, 300_000),
      down_cents: amount(0, 900_000),
      fees: feeRules,
      trade_in_payoff_cents: amount(0, 500_000),
    })
    check(
      fc.property(budgets, (budget) => {
        const installmentAt = (price_cents: number) => {
          const subtotal = subtotalOf({ ...budget, price_cents, fees: feesOn(price_cents, budget.fees, currency) })
          return repaymentOf({ ...budget, price_cents: subtotal }, currency).installment_cents
        }
        const price = priceWithin(budget, currency)
        expect(price === 0 || installmentAt(price) <= budget.monthly_cents).toBe(true)
        expect(installmentAt(price + 1000 + 80 * unit)).toBeGreaterThan(budget.monthly_cents)
      }),
    )
  })
})

test('1,175 a month over 48 months at 1.5%, with 10,000 down, buys a car of 50,000', () => {
  const budget = { monthly_cents: 117_500, down_cents: 1_000_000, term_months: 48, monthly_rate_pct: 1.5 }
  expect(priceWithin({ ...budget, fees: [], trade_in_payoff_cents: 0 }, 'USD')).toBe(5_000_000)
})

test('a yearly rate reads back as it was typed', () => {
  check(
    fc.property(fc.integer({ min: 0, max: 120_000_000 }), (millionths) => {
      expect(rateIn('yearly', monthlyRateOf('yearly', millionths / 1e6))).toBe(millionths / 1e6)
    }),
  )
  expect(formatRate('monthly', monthlyRateOf('yearly', 7.9), 'en-US')).toBe('0.6583%')
  expect(formatRate('monthly', 1.234567, 'en-US')).toBe('1.234567%')
})

test('a monthly rate looks yearly by what is usual in the currency', () => {
  expect([looksYearly(7.9, 'USD'), looksYearly(2.9, 'USD'), looksYearly(7.9, 'BRL')]).toEqual([true, true, true])
  expect([looksYearly(1.5, 'USD'), looksYearly(2.9, 'BRL')]).toEqual([false, false])
})
