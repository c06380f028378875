import { model, Schema } from 'mongoose'
import { OPTIONS, requiredDate, requiredNumber } from './fields'

/** How much of a limit someone has used. It is stored, so that the limit holds across nodes and restarts. */
export interface AllowanceRow {
  /** A digest of the limit and of whom it counts, so that no e-mail or network address is kept. */
  _id: string
  used: number
  /** When the count starts again, by the business clock. */
  period_ends_at: Date
  /** When the database deletes the row, by real time. */
  expires_at: Date
}

const schema = new Schema<AllowanceRow>(
  { _id: String, used: requiredNumber, period_ends_at: requiredDate, expires_at: requiredDate },
  OPTIONS,
)

schema.index({ expires_at: 1 }, { expireAfterSeconds: 0 })

export default model<AllowanceRow>('Allowance', schema)
