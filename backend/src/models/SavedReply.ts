import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, falseFlag, OPTIONS, requiredString } from './fields'

/** A business's own reply, or what it has made of one of the starter set, whose id it then has. */
export interface SavedReplyRow extends BusinessOwned {
  title: string
  body: string
  /** Only a starter reply is kept once deleted, since it would otherwise come back. */
  deleted: boolean
}

const schema = new Schema<SavedReplyRow>(
  { ...businessFields, title: requiredString, body: requiredString, deleted: falseFlag },
  OPTIONS,
)

schema.index({ business_id: 1, created_at: 1, _id: 1 })

export default model<SavedReplyRow>('SavedReply', schema)
