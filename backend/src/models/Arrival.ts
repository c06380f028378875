import { model, Schema } from 'mongoose'
import { indexJobs, jobFields, type JobRow, OPTIONS, requiredString } from './fields'

/** The mark that an enquiry or a message has been counted. Its job deletes it. */
export interface ArrivalRow extends JobRow {
  /** A digest of what arrived, so that nothing of the customer is kept here. */
  _id: string
  business_id: string
}

const schema = new Schema<ArrivalRow>({ _id: String, business_id: requiredString, ...jobFields }, OPTIONS)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<ArrivalRow>('Arrival', schema)
