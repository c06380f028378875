import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  indexJobs,
  jobFields,
  type JobRow,
  OPTIONS,
  requiredString,
} from './fields'

/** A message that waits to be sent; it is deleted once it has been. */
export interface MailRow extends BusinessOwned, JobRow {
  to: string
  subject: string
  /** Encrypted, since it can hold a reset link. */
  text: string
  attachments: { filename: string; base64: string }[]
  /** The leads that it names. */
  lead_ids: string[]
  tries: number
}

const schema = new Schema<MailRow>(
  {
    ...businessFields,
    ...jobFields,
    to: requiredString,
    subject: requiredString,
    text: requiredString,
    attachments: [{ _id: false, filename: String, base64: String }],
    lead_ids: [String],
    tries: { type: Number, default: 0 },
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_ids: 1 })
indexJobs(schema)

export default model<MailRow>('Mail', schema)
