import type { Message as MessageView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { deliveryFields, type DeliveryRow } from './deliveryFields'
import { businessFields, type BusinessOwned, indexJobs, nullString, OPTIONS, requiredString } from './fields'

type Shown =
  | 'conversation_id'
  | 'sender'
  | 'sender_kind'
  | 'sender_member_id'
  | 'sender_business_id'
  | 'body'
  | 'client_id'
  | 'state'

/**
 * In a lead's thread or a partnership's; the latter is filed under the car's business.
 * Its job sends it through the messaging channel.
 */
export interface MessageRow extends BusinessOwned, DeliveryRow, Pick<MessageView, Shown> {
  lead_id: string | null
  partnership_id: string | null
  /** A picture that goes with it on the messaging channel. */
  image_url: string | null
  /** The provider's id for what a customer sent on the messaging channel. */
  inbound_id: string | null
  /** Present when its going out moves the lead from New to Contacted. */
  marks_contacted?: boolean
}

const schema = new Schema<MessageRow>(
  {
    ...businessFields,
    ...deliveryFields,
    lead_id: nullString,
    partnership_id: nullString,
    conversation_id: nullString,
    sender: requiredString,
    sender_kind: requiredString,
    sender_member_id: nullString,
    sender_business_id: nullString,
    body: requiredString,
    image_url: nullString,
    client_id: nullString,
    inbound_id: nullString,
    marks_contacted: Boolean,
    state: { type: String, default: 'sent' },
  },
  OPTIONS,
)

const IN_ORDER = { created_at: 1, _id: 1 } as const

schema.index({ business_id: 1, lead_id: 1, ...IN_ORDER }, { name: 'lead' })
schema.index({ business_id: 1, partnership_id: 1, ...IN_ORDER }, { name: 'partnership' })
schema.index({ business_id: 1, conversation_id: 1, ...IN_ORDER }, { name: 'conversation' })
schema.index({ business_id: 1, inbound_id: 1 })
indexJobs(schema)

export default model<MessageRow>('Message', schema)
