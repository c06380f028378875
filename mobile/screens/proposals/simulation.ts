import {
  cents,
  type Figures,
  figuresOf,
  inLanguage,
  type Proposal,
  type ProposalKind,
  proposalTermsSchema,
} from '@forecourt/contract'
import { downPaymentOf, type FeeRule, feesOn, FINANCING_LIMITS, type Language } from '@forecourt/rules'

/** A fee as it is typed. With a `percent`, its amount follows the price. */
export interface TypedFee extends Omit<FeeRule, 'amount_cents'> {
  amount_cents: number | null
}

/** What the simulator's fields hold. An amount is null when empty, and NaN when unclear. */
export interface Typed {
  kind: ProposalKind
  price: number | null
  fees: TypedFee[]
  /** Paid in money, on top of the trade-in. */
  down: number | null
  tradeIn: number | null
  tradeInTitle: string
  /** What is still owed on the trade-in. */
  payoff: number | null
  /** Monthly. */
  rate: number | null
  terms: number[]
  /** The term of the main option. */
  term?: number
}

/** What is wrong, by the field's name in `Typed`; a fee's is as "fees.0.label". */
export type Faults = Partial<Record<string, string>>

export interface Simulation {
  /** With an option for each term. Absent while anything is missing or wrong. */
  chosen?: Figures
  faults: Faults
}

const FIELDS: Partial<Record<string, string>> = {
  price_cents: 'price',
  down_cents: 'down',
  trade_in_cents: 'tradeIn',
  trade_in_payoff_cents: 'payoff',
  monthly_rate_pct: 'rate',
}

/** Whether a fee's row was added and left empty, which counts for nothing. */
const isBlankFee = ({ label, amount_cents }: TypedFee): boolean => label.trim() === '' && amount_cents === null

/** The typed fees, an empty amount being none. */
export const feeRulesOf = ({ fees }: Typed): FeeRule[] =>
  fees.map((fee) => ({ ...fee, amount_cents: fee.amount_cents ?? 0 }))

/** The term of the main option: the one that was tapped, or else the middle one. */
export const mainTermOf = ({ terms, term }: Typed): number | undefined =>
  terms.find((each) => each === term) ?? terms[Math.floor((terms.length - 1) / 2)]

const termsOf = (typed: Typed, currency: string): object => {
  // A trade-in that is wrong by itself must not put the down payment at fault too.
  const soundTradeIn = cents.safeParse(typed.tradeIn).data ?? 0
  const term_months = mainTermOf(typed) ?? FINANCING_LIMITS.longestTerm
  return {
    kind: typed.kind,
    price_cents: typed.price,
    fees: feesOn(typed.price || 0, feeRulesOf(typed), currency),
    down_cents: (typed.down ?? 0) + soundTradeIn,
    trade_in_cents: typed.tradeIn ?? 0,
    trade_in_payoff_cents: typed.payoff ?? 0,
    monthly_rate_pct: typed.rate ?? 0,
    term_months,
    other_terms: typed.terms.filter((term) => term !== term_months),
  }
}

/** Checks what is typed by the server's own schema, and works out the offer. An empty price is not yet a fault. */
export const simulate = (typed: Typed, language: Language, currency: string): Simulation => {
  const fees = typed.fees.filter((fee) => !isBlankFee(fee))
  const { data, error } = proposalTermsSchema.safeParse(termsOf({ ...typed, fees }, currency), inLanguage(language))
  const faults: Faults = {}
  for (const { path, message } of error?.issues ?? []) {
    const [name, place, part] = path
    const fee = fees[Number(place)]
    const field = fee ? `fees.${typed.fees.indexOf(fee)}.${String(part)}` : FIELDS[String(name)]
    if (field && (field !== 'price' || typed.price !== null)) {
      faults[field] ??= message
    }
  }
  const isComplete = typed.kind === 'cash' || (typed.rate !== null && typed.terms.length > 0)
  return { chosen: data && isComplete ? figuresOf(data, currency) : undefined, faults }
}

/** The fields as they were for a proposal that is being revised. */
export const typedFrom = (proposal: Proposal): Partial<Typed> => ({
  kind: proposal.kind,
  price: proposal.price_cents,
  fees: proposal.fees.map((fee) => ({ ...fee, percent: null })),
  down: downPaymentOf(proposal) || null,
  tradeIn: proposal.trade_in_cents || null,
  tradeInTitle: proposal.trade_in_title,
  payoff: proposal.trade_in_payoff_cents || null,
  ...(proposal.kind === 'financed' && {
    rate: proposal.monthly_rate_pct,
    terms: proposal.options.map(({ term_months }) => term_months),
    term: proposal.term_months,
  }),
})
