import { model, Schema } from 'mongoose'
import { falseFlag, nullString, OPTIONS, requiredString } from './fields'

const KEPT_SECONDS = 30 * 24 * 60 * 60

/** The answer given to an Idempotency-Key. */
export interface ReceiptRow {
  /** The digest of the member and the key. */
  _id: string
  business_id: string
  /** The digest of the route and body. */
  request: string
  /** Encrypted; null once a record that it is about has been erased. */
  reply: string | null
  about: string[]
  /** It made a lead for a colleague, so its reply holds only what its sender typed. */
  given_away: boolean
  made_at: Date
}

const schema = new Schema<ReceiptRow>(
  {
    _id: String,
    business_id: requiredString,
    request: requiredString,
    reply: nullString,
    about: [String],
    given_away: falseFlag,
    made_at: { type: Date, default: () => new Date() },
  },
  OPTIONS,
)

schema.index({ business_id: 1, about: 1 })
schema.index({ made_at: 1 }, { expireAfterSeconds: KEPT_SECONDS })

export default model<ReceiptRow>('Receipt', schema)
