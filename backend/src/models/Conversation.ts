import type { Conversation as ConversationView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { now } from '@/utils/clock'
import { businessFields, type BusinessOwned, nullString, OPTIONS, requiredString } from './fields'

/** One way of reaching a lead. Anyone can type anyone's phone, so a visitor reads their conversation and never the lead's whole thread. */
export interface ConversationRow extends BusinessOwned, Pick<ConversationView, 'via' | 'name' | 'phone'> {
  lead_id: string
  vehicle_id: string | null
  customer_wrote_at: Date
  /** What finds it again: a phone on the messaging channel, or the digest of an enquiry that may be sent twice. */
  handle: string | null
}

const schema = new Schema<ConversationRow>({
  ...businessFields,
  lead_id: requiredString,
  via: requiredString,
  name: requiredString,
  phone: requiredString,
  vehicle_id: nullString,
  customer_wrote_at: { type: Date, default: now },
  handle: nullString,
}, OPTIONS)

schema.index({ business_id: 1, lead_id: 1, customer_wrote_at: -1, _id: -1 })
schema.index({ business_id: 1, handle: 1 })

export default model<ConversationRow>('Conversation', schema)
