import type { Chatbot } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { emptyString, falseFlag, nullString, OPTIONS } from './fields'

export interface ChatbotRow extends Omit<Chatbot, 'business_id'> {
  /** Its business's id. */
  _id: string
}

export default model<ChatbotRow>(
  'Chatbot',
  new Schema<ChatbotRow>(
    { _id: String, enabled: falseFlag, greeting: emptyString, questions: [String], handoff_member_id: nullString },
    OPTIONS,
  ),
)
