import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, indexJobs, jobFields, type JobRow, nullString, OPTIONS } from './fields'

/** A business has one. Its job looks each morning whether the coming week is empty. */
export interface StoryCalendarRow extends BusinessOwned, JobRow {
  /** Calendar dates, in order, that repeats and Fill my week skip. */
  quiet_days: string[]
  /** The first date of the last week that the owners were told is empty. */
  noticed_week: string | null
}

const schema = new Schema<StoryCalendarRow>(
  { ...businessFields, ...jobFields, quiet_days: [String], noticed_week: nullString },
  OPTIONS,
)

schema.index({ business_id: 1 }, { unique: true })
indexJobs(schema)

export default model<StoryCalendarRow>('StoryCalendar', schema)
