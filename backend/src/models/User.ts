import { model, Schema } from 'mongoose'
import { nullDate, nullString, OPTIONS, requiredString, type Row, rowFields } from './fields'

/** Someone's credentials, kept apart from the `Member` that every request reads. */
export interface UserRow extends Row {
  email: string
  password_hash: string
  reset_digest: string | null
  reset_expires_at: Date | null
}

const schema = new Schema<UserRow>(
  {
    ...rowFields,
    email: requiredString,
    password_hash: requiredString,
    reset_digest: nullString,
    reset_expires_at: nullDate,
  },
  OPTIONS,
)

schema.index({ email: 1 }, { unique: true })
schema.index({ reset_digest: 1 })

export default model<UserRow>('User', schema)
