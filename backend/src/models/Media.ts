import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  indexJobs,
  jobFields,
  type JobRow,
  OPTIONS,
  requiredNumber,
  requiredString,
} from './fields'

export type MediaUse = 'vehicle' | 'logo' | 'appraisal'

/** An upload, whose id is its storage key. Its job sweeps it away when nothing holds it. */
export interface MediaRow extends BusinessOwned, JobRow {
  use: MediaUse
  /** Of the large size. */
  width: number
  height: number
  /** The ids of the records that show it. */
  holders: string[]
}

const schema = new Schema<MediaRow>(
  {
    ...businessFields,
    ...jobFields,
    use: requiredString,
    width: requiredNumber,
    height: requiredNumber,
    holders: [String],
  },
  OPTIONS,
)

schema.index({ business_id: 1, holders: 1 })
indexJobs(schema)

export default model<MediaRow>('Media', schema)
