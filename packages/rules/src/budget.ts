import Decimal from 'decimal.js-light'
import { largestLoan, type LoanTerms, smallestUnitOf } from './financing'
import { type Fee, subtotalOf } from './offers'

/** A fee before the car's price is known. With a `percent` it is that share of the price, whatever its amount. */
export interface FeeRule extends Fee {
  percent: number | null
}

/** What some fees come to on a price. A share is rounded half up to the currency's smallest unit. */
export const feesOn = (priceCents: number, rules: FeeRule[], currency: string): Fee[] => {
  const unit = smallestUnitOf(currency)
  const shareOf = (percent: number): number => {
    const units = new Decimal(priceCents).times(percent).dividedBy(100 * unit)
    return units.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber() * unit
  }
  return rules.map(({ label, amount_cents, percent }) => ({
    label,
    amount_cents: percent === null ? amount_cents : shareOf(percent),
  }))
}

/** What a customer can pay, and on which terms. */
export interface Budget extends LoanTerms {
  monthly_cents: number
  /** All that is paid at the start, the trade-in included. */
  down_cents: number
  fees: FeeRule[]
  trade_in_payoff_cents: number
}

/**
 * The highest price of a car, without cents, that a budget pays for. It is 0 when the fees and the debt take it all.
 */
export const priceWithin = (budget: Budget, currency: string): number => {
  const available = largestLoan(budget.monthly_cents, budget, currency) + budget.down_cents
  const subtotalAt = (price_cents: number): number =>
    subtotalOf({ ...budget, price_cents, fees: feesOn(price_cents, budget.fees, currency) })
  const percent = budget.fees.reduce((sum, fee) => sum + (fee.percent ?? 0), 0)
  const unrounded = (available - subtotalAt(0)) / (1 + percent / 100)
  let price = Math.floor(unrounded / 100) * 100
  // Shares that were rounded up can take it just past the budget.
  while (price > 0 && subtotalAt(price) > available) {
    price -= 100
  }
  return Math.max(price, 0)
}
