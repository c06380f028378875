import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, falseFlag, OPTIONS, requiredString } from './fields'

/** How far the chatbot has got in a conversation, whose id it shares. */
export interface BotTalkRow extends BusinessOwned {
  lead_id: string
  /** All that the customer has written to it; the first came before any question. */
  heard: string[]
  handed_off: boolean
}

const schema = new Schema<BotTalkRow>(
  { ...businessFields, lead_id: requiredString, heard: [String], handed_off: falseFlag },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1 })

export default model<BotTalkRow>('BotTalk', schema)
