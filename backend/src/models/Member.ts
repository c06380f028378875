import type { Member as MemberView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  falseFlag,
  indexJobs,
  jobFields,
  type JobRow,
  nullString,
  OPTIONS,
  requiredString,
  whole,
} from './fields'

/** Its job is the morning e-mail. */
export interface MemberRow extends BusinessOwned, JobRow, Omit<MemberView, 'id'> {
  /** Access tokens carry it, so raising it ends them all. */
  token_epoch: number
  /** What their calendar address is made from. Null while they have none. */
  calendar_key: string | null
}

const schema = new Schema<MemberRow>(
  {
    ...businessFields,
    ...jobFields,
    user_id: requiredString,
    role: requiredString,
    see_all: falseFlag,
    name: requiredString,
    email: requiredString,
    language: requiredString,
    morning_email: { type: Boolean, default: true },
    enquiry_email: { type: Boolean, default: true },
    calendar_key: nullString,
    in_rotation: { type: Boolean, default: true },
    away: whole,
    covering_ids: [String],
    token_epoch: { type: Number, default: 0 },
  },
  OPTIONS,
)

schema.index({ business_id: 1, created_at: 1, _id: 1 })
schema.index({ user_id: 1 }, { unique: true })
indexJobs(schema)

export default model<MemberRow>('Member', schema)
