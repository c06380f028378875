import type { Stage } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import { OPTIONS, requiredString, whole } from './fields'

/** How many leads there are in each stage, and their value. */
export type Totals = Partial<Record<Stage, { count?: number; value_cents?: number }>>

/** A sheet of a business's running totals, written in the transaction of what it counts. */
export interface TallyRow {
  /** The business, whose leads it counts, and which sheet it is. */
  _id: string
  business_id: string
  lines?: Record<number, Totals>
  /** On a sheet of its own: the leads given out to sellers in turn. */
  turns?: number
}

const schema = new Schema<TallyRow>({ _id: String, business_id: requiredString, lines: whole, turns: Number }, OPTIONS)

schema.index({ business_id: 1 })

export default model<TallyRow>('Tally', schema)
