import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, OPTIONS, requiredString } from './fields'

/** Says that a trade-in was added to stock. It does not name the sale, which may be undone and made again. */
export interface StockedTradeInRow extends BusinessOwned {
  lead_id: string
  vehicle_id: string
  /** The appraisal and the proposal that described it. */
  record_ids: string[]
}

const schema = new Schema<StockedTradeInRow>(
  { ...businessFields, lead_id: requiredString, vehicle_id: requiredString, record_ids: [String] },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1 }, { name: 'lead' })

export default model<StockedTradeInRow>('StockedTradeIn', schema)
