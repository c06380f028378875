import type { Appraisal as AppraisalView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  nullNumber,
  nullString,
  OPTIONS,
  requiredNumber,
  requiredString,
} from './fields'

export interface AppraisalRow extends BusinessOwned, Omit<AppraisalView, 'id' | 'lead' | 'photos' | 'created_at'> {
  assigned_member_id: string | null
  photo_keys: string[]
}

const schema = new Schema<AppraisalRow>(
  {
    ...businessFields,
    lead_id: requiredString,
    assigned_member_id: nullString,
    make: requiredString,
    model: requiredString,
    year: requiredNumber,
    mileage: requiredNumber,
    intent: requiredString,
    photo_keys: [String],
    offered_cents: nullNumber,
    state: { type: String, default: 'new' },
  },
  OPTIONS,
)

const NEWEST = { created_at: -1, _id: -1 } as const

schema.index({ business_id: 1, ...NEWEST })
schema.index({ business_id: 1, state: 1, ...NEWEST })
schema.index({ business_id: 1, assigned_member_id: 1, ...NEWEST })
schema.index({ business_id: 1, lead_id: 1, ...NEWEST })

export default model<AppraisalRow>('Appraisal', schema)
