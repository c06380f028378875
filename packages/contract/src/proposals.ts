import { FINANCING_LIMITS, repaymentOf } from '@forecourt/rules'
import { z } from 'zod'
import { cents, id, instant, localDate, page, pageQuery, price, text } from './common'
import { route } from './route'
import { fault } from './validation'
import { vehicleSummarySchema } from './vehicles'

export const PROPOSAL_KINDS = ['financed', 'cash'] as const
export type ProposalKind = (typeof PROPOSAL_KINDS)[number]

export const PROPOSAL_STATES = ['sent', 'accepted', 'declined'] as const
export type ProposalState = (typeof PROPOSAL_STATES)[number]

/** How long a proposal holds when no date is given. */
export const PROPOSAL_DAYS = 7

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
    en: 'The trade-in is part of the down payment, so it cannot be more',
    pt: 'A troca faz parte da entrada e não pode ser maior que ela',
    es: 'El coche entregado es parte de la entrada y no puede superarla',
  },
  'trade_in_cents',
)

const financedTerms = z
  .object({
    kind: z.literal('financed').optional(),
    price_cents: price,
    /** All that is paid at the start, the trade-in included. */
    down_cents: cents,
    trade_in_cents: cents.default(0),
    term_months: termMonths,
    monthly_rate_pct: monthlyRate,
  })
  .refine((terms) => terms.down_cents < terms.price_cents, downBelowPrice)
  .refine((terms) => terms.trade_in_cents <= terms.down_cents || terms.trade_in_cents === 0, tradeInWithinDown)

const cashTerms = z
  .object({ kind: z.literal('cash'), price_cents: price, trade_in_cents: cents.default(0) })
  .refine((terms) => terms.trade_in_cents < terms.price_cents, tradeInBelowPrice)

/** The figures of an offer, which the simulator checks as they are typed. */
export const proposalTermsSchema = z.discriminatedUnion('kind', [financedTerms, cashTerms])
export type ProposalTerms = z.output<typeof proposalTermsSchema>

const particulars = {
  vehicle_id: id,
  /** The customer's own car, as the proposal names it. */
  trade_in_title: text(160).optional(),
  /** In the business's zone, that day included. */
  valid_until: localDate.optional(),
  /** The proposal that this one replaces. */
  revises_id: id.optional(),
}

export const newProposalSchema = z.discriminatedUnion('kind', [
  financedTerms.safeExtend(particulars),
  cashTerms.safeExtend(particulars),
])
export type NewProposal = z.output<typeof newProposalSchema>

export const proposalSchema = z.object({
  id,
  lead_id: id,
  vehicle_id: id,
  /** The car as it is now. */
  vehicle: vehicleSummarySchema,
  /** Its name, version and mileage when the proposal was made. */
  vehicle_title: z.string(),
  vehicle_version: z.string(),
  vehicle_mileage: z.int(),
  /** A cash offer has no term, rate or installments, which are 0, and its down payment is its trade-in. */
  kind: z.enum(PROPOSAL_KINDS),
  price_cents: cents,
  down_cents: cents,
  trade_in_cents: cents,
  trade_in_title: z.string(),
  term_months: z.int(),
  monthly_rate_pct: z.number(),
  installment_cents: z.int(),
  last_installment_cents: z.int(),
  interest_cents: z.int(),
  total_cents: z.int(),
  state: z.enum(PROPOSAL_STATES),
  valid_until: localDate,
  /** The proposal that revised this one, or was accepted for the same car. This one can then not be accepted. */
  replaced_by_id: id.nullable(),
  author_name: z.string(),
  created_at: instant,
})
export type Proposal = z.output<typeof proposalSchema>

/** A proposal's amounts. */
export type Figures = Omit<
  Proposal,
  'id' | `${string}_id` | `vehicle${string}` | 'trade_in_title' | 'state' | 'valid_until' | 'author_name' | 'created_at'
>

/** What an offer comes to, on the server and in the simulator alike. */
export const figuresOf = (terms: ProposalTerms, currency: string): Figures => {
  const { price_cents, trade_in_cents } = terms
  if (terms.kind === 'cash') {
    const none = {
      term_months: 0,
      monthly_rate_pct: 0,
      installment_cents: 0,
      last_installment_cents: 0,
      interest_cents: 0,
    }
    return { kind: 'cash', price_cents, trade_in_cents, down_cents: trade_in_cents, total_cents: price_cents, ...none }
  }
  const { down_cents, term_months, monthly_rate_pct } = terms
  return {
    kind: 'financed',
    price_cents,
    trade_in_cents,
    down_cents,
    term_months,
    monthly_rate_pct,
    ...repaymentOf(terms, currency),
  }
}

export const proposalApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/proposals',
    summary: "A lead's proposals, newest first",
    access: 'member',
    query: pageQuery,
    response: page(proposalSchema),
  }),
  create: route({
    method: 'post',
    path: '/leads/{id}/proposals',
    summary: 'Save a proposal, whose figures the server computes',
    access: 'member',
    body: newProposalSchema,
    response: proposalSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/proposals/{id}',
    summary: 'One proposal',
    access: 'member',
    response: proposalSchema,
  }),
  answer: route({
    method: 'patch',
    path: '/proposals/{id}',
    summary: "Record the customer's answer; the figures never change",
    access: 'member',
    body: z.strictObject({ state: z.enum(PROPOSAL_STATES), expected_state: z.enum(PROPOSAL_STATES).optional() }),
    response: proposalSchema,
  }),
}
