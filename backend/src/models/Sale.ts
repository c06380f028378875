import type { LeadSource } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredDate,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** One thing that an owner changed of a sale. */
export interface Correction {
  at: Date
  author_name: string
  what: Wording
}

/** A sold car, or a win without a car from stock, as it was on the day. Only a correction changes it. */
export interface SaleRow extends BusinessOwned {
  sold_at: Date
  /** 0 for a win that named no car and no price. */
  price_cents: number
  /** What the car cost the business. For owners only. */
  cost_cents: number | null
  /** When the car came into stock, if that is known. */
  arrived_at: Date | null
  vehicle_id: string | null
  vehicle_title: string | null
  /** The seller who is credited. The name is kept here, so that it outlives their account. */
  member_id: string | null
  member_name: string | null
  source: LeadSource | null
  source_label: string | null
  story_id: string | null
  partnership_id: string | null
  /** Null when no buyer was named, and once the buyer is erased. */
  lead_id: string | null
  /** Null only when no buyer was named. */
  opportunity_id: string | null
  /** Oldest first. They are kept here too, since a sale with no buyer is on no timeline. */
  corrections: Correction[]
}

const correction = new Schema<Correction>(
  { at: requiredDate, author_name: requiredString, what: whole },
  { _id: false },
)

const schema = new Schema<SaleRow>(
  {
    ...businessFields,
    sold_at: requiredDate,
    price_cents: requiredNumber,
    cost_cents: nullNumber,
    arrived_at: nullDate,
    vehicle_id: nullString,
    vehicle_title: nullString,
    member_id: nullString,
    member_name: nullString,
    source: nullString,
    source_label: nullString,
    story_id: nullString,
    partnership_id: nullString,
    lead_id: nullString,
    opportunity_id: nullString,
    corrections: [correction],
  },
  OPTIONS,
)

const NEWEST = { sold_at: -1, _id: -1 } as const

schema.index({ business_id: 1, ...NEWEST }, { name: 'team' })
schema.index({ business_id: 1, member_id: 1, ...NEWEST }, { name: 'seller' })
schema.index({ business_id: 1, lead_id: 1 }, { name: 'lead' })
schema.index({ business_id: 1, story_id: 1 }, { name: 'story', partialFilterExpression: { story_id: { $gt: '' } } })
schema.index(
  { business_id: 1, vehicle_id: 1 },
  { name: 'vehicle', unique: true, partialFilterExpression: { vehicle_id: { $gt: '' } } },
)

export default model<SaleRow>('Sale', schema)
