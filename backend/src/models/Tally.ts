import { model, Schema } from 'mongoose'
import { OPTIONS, requiredString, whole } from './fields'

/** A sheet of a business's running totals, written in the transaction of what it counts. */
export interface TallyRow {
  /** The business, whose leads it counts, and which sheet it is. */
  _id: string
  business_id: string
  counts: Record<string, number>
}

const schema = new Schema<TallyRow>({ _id: String, business_id: requiredString, counts: whole }, OPTIONS)

schema.index({ business_id: 1 })

export default model<TallyRow>('Tally', schema)
