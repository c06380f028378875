import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, indexJobs, jobFields, type JobRow, OPTIONS } from './fields'

/** The job that ends a member's absence. Its id is the member's. */
export interface AbsenceRow extends BusinessOwned, JobRow {}

const schema = new Schema<AbsenceRow>({ ...businessFields, ...jobFields }, OPTIONS)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<AbsenceRow>('Absence', schema)
