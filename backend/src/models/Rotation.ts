import { model, Schema } from 'mongoose'
import { OPTIONS, requiredNumber, requiredString } from './fields'

/** Where a business stands in giving new leads to its sellers in turn. Its id is the business's. */
export interface RotationRow {
  _id: string
  business_id: string
  leads_given: number
}

const schema = new Schema<RotationRow>(
  { _id: String, business_id: requiredString, leads_given: requiredNumber },
  OPTIONS,
)

export default model<RotationRow>('Rotation', schema)
