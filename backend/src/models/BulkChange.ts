import type { BulkAction } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  falseFlag,
  indexJobs,
  jobFields,
  type JobRow,
  OPTIONS,
  requiredString,
  whole,
} from './fields'

/** What Undo needs to know of one lead. Each kind of change fills in its own fields. */
export interface Trace {
  lead_id: string
  former_seller_id?: string | null
  opportunity_id?: string | null
  closed_at?: Date | null
  moved_tasks?: { id: string; from: Date }[]
  added_task_id?: string
  replaced_task_id?: string
}

/** One change to many leads. Its job works through them in batches, and deletes the row when Undo has run out. */
export interface BulkChangeRow extends BusinessOwned, JobRow {
  member_id: string
  action: BulkAction
  waiting_ids: string[]
  traces: Trace[]
  undoing: boolean
}

const schema = new Schema<BulkChangeRow>(
  {
    ...businessFields,
    ...jobFields,
    member_id: requiredString,
    action: whole,
    waiting_ids: whole,
    traces: whole,
    undoing: falseFlag,
  },
  OPTIONS,
)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<BulkChangeRow>('BulkChange', schema)
