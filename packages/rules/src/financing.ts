import currencies from 'currency-codes'
import Decimal from 'decimal.js-light'
import type { Phrase } from './language'

export const FINANCING_LIMITS = { shortestTerm: 6, longestTerm: 72, highestRate: 10, comparedTerms: 4 }

/** Goes with every figure that a customer may see. */
export const FINANCING_DISCLAIMER: Phrase = {
  en: 'Estimate only. This is not a bank offer or a credit approval; real rates depend on the lender.',
  pt: 'Apenas uma estimativa. Não é oferta de banco nem aprovação de crédito; as taxas reais dependem da financeira.',
  es: 'Solo una estimación. No es una oferta bancaria ni una aprobación de crédito; las tasas reales dependen de la entidad.',
}

export interface LoanTerms {
  term_months: number
  monthly_rate_pct: number
}

export interface Loan extends LoanTerms {
  price_cents: number
  /** All that is paid at the start, a trade-in included. */
  down_cents: number
}

export interface Repayment {
  installment_cents: number
  /** Differs from the others only when it takes the odd cents. */
  last_installment_cents: number
  total_cents: number
  interest_cents: number
}

/** A currency's smallest unit, in cents: 100 for one that has no cents, such as the Chilean peso. */
export const smallestUnitOf = (currency: string): number => (currencies.code(currency)?.digits === 0 ? 100 : 1)

/** Enough digits that an amount which falls exactly on half a cent is computed exactly. */
const Exact = Decimal.clone({ precision: 60 })

/**
 * P·i / (1 − (1+i)^−n), written as P·(1+i)^n / (1 + (1+i) + … + (1+i)^(n−1)).
 * This form subtracts nothing, so it keeps its digits at the tiniest rate and is P/n at none.
 */
const factorsOf = ({ term_months, monthly_rate_pct }: LoanTerms): { power: Decimal; sum: Decimal } => {
  const growth = new Exact(monthly_rate_pct).dividedBy(100).plus(1)
  let power = new Exact(1)
  let sum = new Exact(0)
  for (let month = 0; month < term_months; month++) {
    sum = sum.plus(power)
    power = power.times(growth)
  }
  return { power, sum }
}

const fixedInstallment = (financed: number, terms: LoanTerms, unit: number): number => {
  const { power, sum } = factorsOf(terms)
  const units = power.times(financed).dividedBy(sum.times(unit))
  return units.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber() * unit
}

/** The formula backwards: how much a monthly amount repays. */
export const largestLoan = (monthlyCents: number, terms: LoanTerms, currency: string): number => {
  const unit = smallestUnitOf(currency)
  const { power, sum } = factorsOf(terms)
  const units = sum.times(Math.floor(monthlyCents / unit)).dividedBy(power)
  return units.toDecimalPlaces(0, Decimal.ROUND_DOWN).toNumber() * unit
}

/** What a loan within `FINANCING_LIMITS` costs. The total is never below the price, and at 0% it is the price. */
export const repaymentOf = (loan: Loan, currency: string): Repayment => {
  const { price_cents, down_cents, term_months, monthly_rate_pct } = loan
  const financed = price_cents - down_cents
  const unit = smallestUnitOf(currency)
  const rounded = fixedInstallment(financed, loan, unit)
  const repaid = monthly_rate_pct === 0 ? financed : Math.max(financed, rounded * term_months)
  // On a loan of a few dollars, rounding up can pay it all off before the last month.
  const installment_cents =
    rounded * (term_months - 1) < repaid ? rounded : Math.floor(repaid / term_months / unit) * unit
  return {
    installment_cents,
    last_installment_cents: repaid - installment_cents * (term_months - 1),
    total_cents: down_cents + repaid,
    interest_cents: repaid - financed,
  }
}
