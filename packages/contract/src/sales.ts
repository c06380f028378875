import { z } from 'zod'
import { cents, id, instant, localDate, price } from './common'
import { LEAD_SOURCES } from './leadFilters'
import { sourceLabel } from './leadSources'

export const saleSchema = z.object({
  id,
  sold_at: instant,
  /** 0 for a win that named no car and no price. */
  price_cents: cents,
  vehicle_id: id.nullable(),
  vehicle_title: z.string().nullable(),
  /** The buyer. Null too when they were erased, or are a lead that the caller may not see. */
  lead_id: id.nullable(),
  buyer_name: z.string().nullable(),
  /** False while no buyer was ever named. */
  has_buyer: z.boolean(),
  /** The seller who is credited, who may have left the team since. */
  member_id: id.nullable(),
  member_name: z.string().nullable(),
  source: z.enum(LEAD_SOURCES).nullable(),
  source_label: z.string().nullable(),
  partnership_id: id.nullable(),
  /** What owners have changed of it, oldest first, in the reader's language. */
  corrections: z.array(z.object({ at: instant, author_name: z.string(), what: z.string() })),
  /** These three are absent for anyone but an owner, and null when the car's cost or arrival is unknown. */
  cost_cents: cents.nullable().optional(),
  profit_cents: z.int().nullable().optional(),
  days_in_stock: z.int().nullable().optional(),
})
export type Sale = z.output<typeof saleSchema>

/** Whose figures, and from which source. A seller without `see_all` gets only their own. */
export const creditFilterSchema = z.object({
  assigned_member_id: id.optional(),
  source: z.enum(LEAD_SOURCES).optional(),
  source_label: sourceLabel.optional(),
})
export type CreditFilter = z.output<typeof creditFilterSchema>

/** The dates are the business's, both included. */
export const saleFilterSchema = creditFilterSchema.extend({ from: localDate.optional(), to: localDate.optional() })
export type SaleFilter = z.output<typeof saleFilterSchema>

export const saleCorrectionSchema = z
  .object({
    member_id: id.nullable(),
    price_cents: price,
    cost_cents: cents.nullable(),
    /** The business's date. The time of day stays. */
    sold_on: localDate,
    /** Names the buyer of a sale that has none. */
    lead_id: id,
  })
  .partial()
export type SaleCorrection = z.output<typeof saleCorrectionSchema>
