import {
  type Figures,
  figuresOf,
  inLanguage,
  type Proposal,
  type ProposalKind,
  proposalTermsSchema,
} from '@forecourt/contract'
import { FINANCING_LIMITS, type Language } from '@forecourt/rules'

/** What the simulator's fields hold. An amount is null when empty, and NaN when unclear. */
export interface Typed {
  kind: ProposalKind
  price: number | null
  /** Paid in money, on top of the trade-in. */
  down: number | null
  tradeIn: number | null
  tradeInTitle: string
  rate: number | null
  terms: number[]
  /** The term that a proposal would be saved with. */
  term?: number
}

export interface Simulation {
  /** One for each term, or the one cash offer; none while anything is missing or wrong. */
  offers: Figures[]
  chosen?: Figures
  faults: Partial<Record<'price' | 'down' | 'tradeIn' | 'rate', string>>
}

const FIELDS = {
  price_cents: 'price',
  down_cents: 'down',
  trade_in_cents: 'tradeIn',
  monthly_rate_pct: 'rate',
} as const

/** Checks what is typed by the server's own schema, and works out each offer. An empty field is not yet a fault. */
export const simulate = (typed: Typed, language: Language, currency: string): Simulation => {
  const { kind, price, down, tradeIn, rate, terms, term } = typed
  const read = (term_months: number = FINANCING_LIMITS.longestTerm): ReturnType<typeof proposalTermsSchema.safeParse> =>
    proposalTermsSchema.safeParse(
      {
        kind,
        price_cents: price,
        down_cents: (down ?? 0) + (tradeIn || 0),
        trade_in_cents: tradeIn ?? 0,
        monthly_rate_pct: rate ?? 0,
        term_months,
      },
      inLanguage(language),
    )
  const faults: Simulation['faults'] = {}
  for (const {
    path: [name],
    message,
  } of read().error?.issues ?? []) {
    const field = name === 'down_cents' && down === null ? 'tradeIn' : FIELDS[name as keyof typeof FIELDS]
    if (typed[field] !== null) {
      faults[field] ??= message
    }
  }
  const results = kind === 'cash' ? [read()] : (rate === null ? [] : terms).map(read)
  const offers = results.flatMap(({ data }) => (data ? figuresOf(data, currency) : []))
  return {
    offers,
    chosen: offers.find(({ term_months }) => term_months === term) ?? offers[Math.floor((offers.length - 1) / 2)],
    faults,
  }
}

/** The fields as they were for a proposal that is being revised. */
export const typedFrom = (proposal: Proposal): Partial<Typed> => ({
  kind: proposal.kind,
  price: proposal.price_cents,
  down: proposal.down_cents - proposal.trade_in_cents || null,
  tradeIn: proposal.trade_in_cents || null,
  tradeInTitle: proposal.trade_in_title,
  ...(proposal.kind === 'financed' && {
    rate: proposal.monthly_rate_pct,
    terms: [proposal.term_months],
    term: proposal.term_months,
  }),
})
