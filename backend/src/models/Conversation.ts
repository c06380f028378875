import type { Conversation as ConversationView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { now } from '@/utils/clock'
import { businessFields, type BusinessOwned, newId, nullString, OPTIONS, requiredString } from './fields'

/**
 * One way of reaching a lead.
 * Anyone can type anyone's phone, so a visitor reads their conversation and never the lead's whole thread.
 */
export interface ConversationRow extends BusinessOwned, Pick<ConversationView, 'via' | 'name' | 'phone'> {
  lead_id: string
  vehicle_id: string | null
  /** Null while only the team has written. */
  customer_wrote_at: Date | null
  /** An id made at that moment, which orders conversations that were written in at the same instant. */
  wrote_order: string
  /** What finds it again on the messaging channel: the customer's phone. */
  handle: string | null
}

const schema = new Schema<ConversationRow>(
  {
    ...businessFields,
    lead_id: requiredString,
    via: requiredString,
    name: requiredString,
    phone: requiredString,
    vehicle_id: nullString,
    customer_wrote_at: { type: Date, default: now },
    wrote_order: { type: String, default: newId },
    handle: nullString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, customer_wrote_at: -1, wrote_order: -1 })
schema.index({ business_id: 1, handle: 1 })

export default model<ConversationRow>('Conversation', schema)
