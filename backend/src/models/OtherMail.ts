import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  nullString,
  OPTIONS,
} from './fields'

/** What is kept of a message that held no ADF lead. */
export interface MailFacts {
  sender: string
  subject: string
  body: string
  /** The likeliest customer, and where they seem to come from. */
  name: string
  phone: string | null
  email: string | null
  source: string
  /** Every phone and address in it, so that it goes when any of those customers is erased. */
  contacts: string[]
}

/** A message that waits for an owner to make a lead of it. Its job deletes it. */
export interface OtherMailRow extends MailFacts, BusinessOwned, JobRow {}

const schema = new Schema<OtherMailRow>(
  {
    ...businessFields,
    ...jobFields,
    sender: emptyString,
    subject: emptyString,
    body: emptyString,
    name: emptyString,
    phone: nullString,
    email: nullString,
    source: emptyString,
    contacts: [String],
  },
  OPTIONS,
)

schema.index({ business_id: 1, created_at: -1, _id: -1 }, { name: 'newest' })
schema.index({ business_id: 1, contacts: 1 }, { name: 'contact' })
indexJobs(schema)

export default model<OtherMailRow>('OtherMail', schema)
