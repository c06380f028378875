import type { LiveEvent } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { newId, OPTIONS, requiredString, whole } from './fields'

/** Who in a business receives an event: everyone, one member, or those who may see a lead. */
export type Audience = null | { member_id: string } | { assigned_member_id: string | null }

/** Written in the transaction of its change, and carried to every node by the change stream. */
export interface EventRow {
  _id: string
  business_id: string
  event: LiveEvent
  audience: Audience
  made_at: Date
}

const schema = new Schema<EventRow>(
  {
    _id: { type: String, default: newId },
    business_id: requiredString,
    event: whole,
    audience: whole,
    made_at: { type: Date, default: () => new Date() },
  },
  OPTIONS,
)

schema.index({ made_at: 1 }, { expireAfterSeconds: 60 })

export default model<EventRow>('Event', schema)
