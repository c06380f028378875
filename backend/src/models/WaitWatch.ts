import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, indexJobs, jobFields, type JobRow, OPTIONS, requiredDate } from './fields'

/** The job that tells a business's owners of customers who have waited too long. Its id is the business's. */
export interface WaitWatchRow extends BusinessOwned, JobRow {
  /** The owners have been told of every wait that began up to this instant. */
  told_until: Date
}

const schema = new Schema<WaitWatchRow>({ ...businessFields, ...jobFields, told_until: requiredDate }, OPTIONS)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<WaitWatchRow>('WaitWatch', schema)
