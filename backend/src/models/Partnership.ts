import type { Partnership as PartnershipView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { nullNumber, nullString, OPTIONS, requiredNumber, requiredString, type Row, rowFields } from './fields'

/** It belongs to two businesses and has a lead in each, so it has no `business_id` or `lead_id` of its own. */
export interface PartnershipRow
  extends Row, Omit<PartnershipView, 'id' | 'vehicle' | 'currency' | 'partner_name' | 'lead_id' | 'created_at'> {
  /** Both sides, so that one index lists a business's deals of either kind. */
  business_ids: string[]
  /** The lead that the car's business gets on accepting. */
  owner_lead_id: string | null
  /** The requester's customer. */
  requester_lead_id: string | null
  requester_member_id: string
}

const schema = new Schema<PartnershipRow>(
  {
    ...rowFields,
    vehicle_id: requiredString,
    business_ids: [String],
    owner_business_id: requiredString,
    owner_lead_id: nullString,
    requester_business_id: requiredString,
    requester_lead_id: nullString,
    requester_member_id: requiredString,
    requester_name: requiredString,
    state: { type: String, default: 'requested' },
    commission_pct: requiredNumber,
    requested_pct: requiredNumber,
    sale_price_cents: nullNumber,
    commission_cents: nullNumber,
    commission_state: { type: String, default: 'none' },
  },
  OPTIONS,
)

const NEWEST = { created_at: -1, _id: -1 } as const

schema.index({ business_ids: 1, ...NEWEST })
schema.index({ business_ids: 1, state: 1, ...NEWEST })
schema.index({ business_ids: 1, vehicle_id: 1, ...NEWEST })
schema.index({ owner_business_id: 1, owner_lead_id: 1 })
schema.index({ requester_business_id: 1, requester_lead_id: 1 })

export default model<PartnershipRow>('Partnership', schema)
