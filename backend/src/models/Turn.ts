import { model, Schema } from 'mongoose'
import { OPTIONS } from './fields'

/** One row a business, which each of its transactions writes first; see `transact`. */
export interface TurnRow {
  _id: string
  taken: number
}

export default model<TurnRow>('Turn', new Schema<TurnRow>({ _id: String, taken: Number }, OPTIONS))
