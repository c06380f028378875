import type { Repayment } from './financing'

export const MOST_FEES = 8

/** A fee or a tax. */
export interface Fee {
  label: string
  amount_cents: number
}

/** What the customer is charged before any interest. */
export interface Charges {
  /** The car's alone. */
  price_cents: number
  fees: Fee[]
  /** What is still owed on the trade-in, which the dealer pays off. */
  trade_in_payoff_cents: number
}

/** One term of an offer, and what it comes to. */
export interface OfferOption extends Repayment {
  term_months: number
}

/** An offer's amounts, with the figures of one of its options. */
export interface Offer extends Charges, OfferOption {
  kind: 'financed' | 'cash'
  /** All that is paid at the start, the trade-in included. */
  down_cents: number
  trade_in_cents: number
  trade_in_title: string
  monthly_rate_pct: number
}

/** The price that the financing formula takes: the car, the fees, and what is owed on the trade-in. */
export const subtotalOf = ({ price_cents, fees, trade_in_payoff_cents }: Charges): number =>
  fees.reduce((sum, fee) => sum + fee.amount_cents, price_cents + trade_in_payoff_cents)

/** What every screen and page calls the down payment: the money, without the trade-in. */
export const downPaymentOf = (offer: Pick<Offer, 'down_cents' | 'trade_in_cents'>): number =>
  offer.down_cents - offer.trade_in_cents

/** An offer with the figures of its option for a term, or as it is when it has no such option. */
export const withOption = <Whole extends { options: OfferOption[] }>(offer: Whole, term?: number | null): Whole => ({
  ...offer,
  ...offer.options.find(({ term_months }) => term_months === term),
})
