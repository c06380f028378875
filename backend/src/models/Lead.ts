import type { LeadSource } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredDate,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** The `due_at` of a lead with no follow-up, which sorts last. */
export const NEVER = new Date('9999-01-01T00:00:00Z')

/** A deal that a lead closed. */
export interface LeadSale {
  /** Null when it was won without naming a car. */
  vehicle_id: string | null
  price_cents: number
  at: Date
  /** Where an undo takes the lead. */
  from_stage: Stage
}

/** What follows from a lead's other fields, and from its cars. */
export interface DerivedLeadFields {
  due_at: Date
  value_cents: number
  terms?: string[]
  words?: string
}

/** Its job is the follow-up's reminder. */
export interface LeadRow extends BusinessOwned, JobRow, DerivedLeadFields {
  assigned_member_id: string | null
  name: string
  /** E.164: its own, then those of leads merged into it. None for a partner's lead. */
  phones: string[]
  email: string | null
  source: LeadSource
  stage: Stage
  /** The furthest open stage that it has reached, as its place in the funnel. */
  progress: number
  lost_reason: Wording | string | null
  lost_at: Date | null
  next_action_at: Date | null
  next_action_note: Wording | string | null
  vehicle_ids: string[]
  /** Its latest proposal. */
  proposal: { id: string; price_cents: number } | null
  /** Oldest first. The last is the one that it is won by; a repeat buyer keeps the others. */
  sales: LeadSale[]
  /** When the customer first made contact, and how long the team took to answer. */
  asked_at: Date | null
  first_reply_minutes: number | null
  /** The leads that were merged into it, which a phone that is offline may still write to. */
  merged_ids: string[]
}

const sale = new Schema<LeadSale>(
  { vehicle_id: nullString, price_cents: requiredNumber, at: requiredDate, from_stage: requiredString },
  { _id: false },
)

const schema = new Schema<LeadRow>(
  {
    ...businessFields,
    ...jobFields,
    assigned_member_id: nullString,
    name: requiredString,
    phones: [String],
    email: nullString,
    source: requiredString,
    stage: requiredString,
    lost_reason: whole,
    lost_at: nullDate,
    next_action_at: nullDate,
    next_action_note: whole,
    vehicle_ids: [String],
    proposal: whole,
    sales: [sale],
    asked_at: nullDate,
    first_reply_minutes: nullNumber,
    merged_ids: [String],
    due_at: requiredDate,
    value_cents: requiredNumber,
    progress: requiredNumber,
    terms: { type: [String], select: false },
    words: { ...emptyString, select: false },
  },
  OPTIONS,
)

const SOONEST = { due_at: 1, _id: 1 } as const
const PRESENT = { $gt: '' }
const DATED = { $gte: new Date(0) }

for (const [whose, scope] of [
  ['team', { business_id: 1 }],
  ['seller', { business_id: 1, assigned_member_id: 1 }],
] as const) {
  schema.index({ ...scope, ...SOONEST }, { name: whose })
  schema.index({ ...scope, stage: 1, ...SOONEST }, { name: `${whose}_stage` })
  schema.index({ ...scope, source: 1, stage: 1, ...SOONEST }, { name: `${whose}_source` })
  // With the value, the board's totals for a search of one word come from the index alone.
  schema.index({ ...scope, terms: 1, stage: 1, ...SOONEST, value_cents: 1 }, { name: `${whose}_search` })
}
schema.index({ business_id: 1, vehicle_ids: 1, ...SOONEST }, { name: 'vehicle' })
schema.index(
  { business_id: 1, phones: 1 },
  { name: 'phone', unique: true, partialFilterExpression: { phones: PRESENT } },
)
schema.index({ business_id: 1, created_at: 1, _id: 1 }, { name: 'created' })
schema.index({ business_id: 1, lost_at: 1 }, { name: 'lost', partialFilterExpression: { lost_at: DATED } })
schema.index({ business_id: 1, 'sales.at': 1 }, { name: 'sold', partialFilterExpression: { 'sales.at': DATED } })
schema.index(
  { business_id: 1, 'sales.vehicle_id': 1 },
  { name: 'buyer', partialFilterExpression: { 'sales.vehicle_id': PRESENT } },
)
schema.index({ business_id: 1, merged_ids: 1 }, { name: 'merged', partialFilterExpression: { merged_ids: PRESENT } })
indexJobs(schema)

export default model<LeadRow>('Lead', schema)
