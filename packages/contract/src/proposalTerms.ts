import {
  type Charges,
  FINANCING_LIMITS,
  MOST_FEES,
  type Offer,
  type OfferOption,
  repaymentOf,
  subtotalOf,
} from '@forecourt/rules'
import { z } from 'zod'
import { cents, price } from './common'
import { feeSchema } from './fees'
import { fault } from './validation'

export const PROPOSAL_KINDS = ['financed', 'cash'] as const
export type ProposalKind = (typeof PROPOSAL_KINDS)[number]

/** A term that can be financed. */
export const termMonths = z.int().min(FINANCING_LIMITS.shortestTerm).max(FINANCING_LIMITS.longestTerm)
const monthlyRate = z.number().min(0).max(FINANCING_LIMITS.highestRate)

const downBelowPrice = fault(
  {
    en: 'The down payment must be less than the price',
    pt: 'A entrada deve ser menor que o preço',
    es: 'La entrada debe ser menor que el precio',
  },
  'down_cents',
)

const somethingToFinance = fault(
  {
    en: 'This leaves nothing to finance. Lower it, or make a cash offer',
    pt: 'Assim não sobra nada para financiar. Diminua o valor ou faça uma oferta à vista',
    es: 'Así no queda nada que financiar. Bájala o haz una oferta al contado',
  },
  'down_cents',
)

const tradeInBelowPrice = fault(
  {
    en: 'The trade-in must be less than the price',
    pt: 'A troca deve valer menos que o preço',
    es: 'El coche entregado debe valer menos que el precio',
  },
  'trade_in_cents',
)

const tradeInWithinDown = fault(
  {
    en: 'The trade-in is part of down_cents, so it cannot be more',
    pt: 'A troca faz parte de down_cents e não pode ser maior',
    es: 'El coche entregado es parte de down_cents y no puede superarlo',
  },
  'trade_in_cents',
)

const charges = {
  /** The car's alone. */
  price_cents: price,
  fees: z.array(feeSchema).max(MOST_FEES).default([]),
  trade_in_cents: cents.default(0),
  /** What is still owed on the trade-in. */
  trade_in_payoff_cents: cents.default(0),
}

type Amounts = Charges & Pick<Offer, 'trade_in_cents' | 'down_cents'>

const isPlain = (terms: Amounts): boolean => terms.trade_in_cents === 0 && subtotalOf(terms) === terms.price_cents
const tradeInFits = (terms: Omit<Amounts, 'down_cents'>): boolean =>
  terms.trade_in_cents === 0 || terms.trade_in_cents < subtotalOf(terms)
/** A trade-in that is too high by itself has its own fault. */
const downFits = (terms: Amounts): boolean => terms.down_cents < subtotalOf(terms) || !tradeInFits(terms)

export const financedTerms = z
  .object({
    kind: z.literal('financed').optional(),
    ...charges,
    /** All that is paid at the start, the trade-in included. */
    down_cents: cents,
    term_months: termMonths,
    /** The terms of further options. */
    other_terms: z
      .array(termMonths)
      .max(FINANCING_LIMITS.comparedTerms - 1)
      .default([]),
    monthly_rate_pct: monthlyRate,
  })
  .refine(tradeInFits, tradeInBelowPrice)
  .refine((terms) => downFits(terms) || !isPlain(terms), downBelowPrice)
  .refine((terms) => downFits(terms) || isPlain(terms), somethingToFinance)
  .refine((terms) => terms.trade_in_cents <= terms.down_cents || terms.trade_in_cents === 0, tradeInWithinDown)

export const cashTerms = z.object({ kind: z.literal('cash'), ...charges }).refine(tradeInFits, tradeInBelowPrice)

/** The figures of an offer, which the simulator checks as they are typed. */
export const proposalTermsSchema = z.discriminatedUnion('kind', [financedTerms, cashTerms])
export type ProposalTerms = z.output<typeof proposalTermsSchema>

const optionSchema = z.object({
  term_months: z.int(),
  installment_cents: z.int(),
  last_installment_cents: z.int(),
  interest_cents: z.int(),
  total_cents: z.int(),
})

/** An offer's amounts. Its own term and installments are those of the accepted option, or else of the main one. */
export const figuresSchema = z.object({
  /** A cash offer has no options, its term, rate and installments are 0, and its `down_cents` is its trade-in. */
  kind: z.enum(PROPOSAL_KINDS),
  price_cents: cents,
  fees: z.array(feeSchema),
  down_cents: cents,
  trade_in_cents: cents,
  trade_in_payoff_cents: cents,
  monthly_rate_pct: z.number(),
  ...optionSchema.shape,
  /** Shortest term first. */
  options: z.array(optionSchema),
})
export type Figures = z.output<typeof figuresSchema>

const NO_LOAN = {
  term_months: 0,
  monthly_rate_pct: 0,
  installment_cents: 0,
  last_installment_cents: 0,
  interest_cents: 0,
}

/** What an offer comes to, on the server and in the simulator alike. */
export const figuresOf = (terms: ProposalTerms, currency: string): Figures => {
  const { price_cents, fees, trade_in_cents, trade_in_payoff_cents } = terms
  const given = { price_cents, fees, trade_in_cents, trade_in_payoff_cents }
  const subtotal = subtotalOf(terms)
  if (terms.kind === 'cash') {
    return { kind: 'cash', ...given, ...NO_LOAN, down_cents: trade_in_cents, total_cents: subtotal, options: [] }
  }
  const { down_cents, monthly_rate_pct } = terms
  const optionFor = (term_months: number): OfferOption => ({
    term_months,
    ...repaymentOf({ price_cents: subtotal, down_cents, term_months, monthly_rate_pct }, currency),
  })
  const main = optionFor(terms.term_months)
  const otherTerms = [...new Set(terms.other_terms)].filter((term) => term !== main.term_months)
  const options = [main, ...otherTerms.map(optionFor)].sort((one, other) => one.term_months - other.term_months)
  return { kind: 'financed', ...given, down_cents, monthly_rate_pct, ...main, options }
}
