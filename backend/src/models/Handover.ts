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

/**
 * The leads of a removed member that are still to reach their successor, when they were too many for one transaction.
 */
export interface HandoverRow extends BusinessOwned, JobRow {
  former_id: string
  former_name: string
  successor_id: string
}

const schema = new Schema<HandoverRow>(
  {
    ...businessFields,
    ...jobFields,
    former_id: requiredString,
    former_name: requiredString,
    successor_id: requiredString,
  },
  OPTIONS,
)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<HandoverRow>('Handover', schema)
