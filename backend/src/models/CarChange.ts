import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  nullString,
  OPTIONS,
  requiredString,
  whole,
} from './fields'

/**
 * A change to a car that has still to reach some of the leads that want it, since they were too
 * many for one transaction.
 */
export interface CarChangeRow extends BusinessOwned, JobRow {
  vehicle_id: string
  /** What the open leads are told; null when the change is not worth a task. */
  note: Wording | null
  /** The cars in stock that the note offers in its place. */
  similar_ids: string[]
  /** The buyer, to whom it is no news. */
  except_id: string | null
  /** Leads are reached in the order of their ids, and this was the last. */
  reached_id: string
}

const schema = new Schema<CarChangeRow>(
  {
    ...businessFields,
    ...jobFields,
    vehicle_id: requiredString,
    note: whole,
    similar_ids: [String],
    except_id: nullString,
    reached_id: emptyString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, vehicle_id: 1 })
indexJobs(schema)

export default model<CarChangeRow>('CarChange', schema)
