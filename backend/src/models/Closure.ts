import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, indexJobs, jobFields, type JobRow, OPTIONS } from './fields'

/** A business that was deleted at `created_at`. Its job removes what the business still has. */
export interface ClosureRow extends BusinessOwned, JobRow {}

const schema = new Schema<ClosureRow>({ ...businessFields, ...jobFields }, OPTIONS)

indexJobs(schema)

export default model<ClosureRow>('Closure', schema)
