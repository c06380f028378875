import type { TaskCause } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  falseFlag,
  indexJobs,
  jobFields,
  type JobRow,
  nullString,
  OPTIONS,
  requiredDate,
  requiredString,
  whole,
} from './fields'

/** One thing to do for a lead. Its job is its reminder. */
export interface TaskRow extends BusinessOwned, JobRow {
  lead_id: string
  /** The open opportunity with which it ends, if any. */
  opportunity_id: string | null
  at: Date
  /** A text is what a member typed. */
  note: Wording | string | null
  cause: TaskCause
  /** The appointment, appraisal, car or partnership that caused it. */
  record_id: string | null
  /** True while its cause stands whether the lead is won or lost, as a booked visit does. */
  outlasts_close: boolean
  /**
   * A member has `done` it, or it was `cancelled` with its cause, or `closed` with its opportunity.
   * An ended task is kept, since a phone that was offline may still name it.
   */
  state: 'open' | 'done' | 'cancelled' | 'closed'
}

const schema = new Schema<TaskRow>(
  {
    ...businessFields,
    ...jobFields,
    lead_id: requiredString,
    opportunity_id: nullString,
    at: requiredDate,
    note: whole,
    cause: requiredString,
    record_id: nullString,
    outlasts_close: falseFlag,
    state: requiredString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, state: 1 }, { name: 'lead' })
schema.index(
  { business_id: 1, record_id: 1, state: 1 },
  { name: 'wanted', partialFilterExpression: { cause: 'wanted' } },
)
indexJobs(schema)

export default model<TaskRow>('Task', schema)
