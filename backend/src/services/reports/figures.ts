import type { Report } from '@forecourt/contract'
import { daysInStock } from '@forecourt/rules'
import type { SaleRow } from '@/models/Sale'
import type { Origin } from './sourceLines'

/** Opportunities of one seller and source that got equally far. */
export interface OpportunityGroup extends Origin {
  member_id: string | null
  progress: number
  count: number
  reply_minutes: number[]
}

/** What the report counts of a sale. */
export interface CountedSale extends Origin, Pick<SaleRow, 'member_id' | 'member_name' | 'price_cents'> {
  profit_cents: number | null
  days_in_stock: number | null
}

/** A sale's gross profit; null when its cost is unknown. */
export const profitOf = ({ price_cents, cost_cents }: Pick<SaleRow, 'price_cents' | 'cost_cents'>): number | null =>
  cost_cents === null ? null : price_cents - cost_cents

/** How long a sale's car was in stock; null when its arrival is unknown. */
export const daysInStockOf = (
  { arrived_at, sold_at }: Pick<SaleRow, 'arrived_at' | 'sold_at'>,
  zone: string,
): number | null => arrived_at && daysInStock(arrived_at, sold_at, zone)

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

const median = (values: number[]): number | null => {
  const sorted = Float64Array.from(values).sort()
  const low = sorted[Math.ceil(sorted.length / 2) - 1]
  const high = sorted[Math.floor(sorted.length / 2)]
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2)
}

const ownerFigures = (sales: CountedSale[]): Partial<Report['total']> => {
  const profits = sales.flatMap(({ profit_cents }) => profit_cents ?? [])
  const days = sales.flatMap(({ days_in_stock }) => days_in_stock ?? [])
  return {
    profit_cents: profits.length > 0 ? sum(profits) : null,
    sales_with_cost: profits.length,
    average_days_in_stock: days.length > 0 ? Math.round(sum(days) / days.length) : null,
  }
}

/** How many opportunities some groups hold. */
export const countOf = (groups: OpportunityGroup[]): number => sum(groups.map(({ count }) => count))

/** One row of the report. */
export const figuresOf = (groups: OpportunityGroup[], sales: CountedSale[], forOwner: boolean): Report['total'] => ({
  leads: countOf(groups),
  sales: sales.length,
  sales_cents: sum(sales.map(({ price_cents }) => price_cents)),
  median_first_reply_minutes: median(groups.flatMap(({ reply_minutes }) => reply_minutes)),
  ...(forOwner && ownerFigures(sales)),
})
