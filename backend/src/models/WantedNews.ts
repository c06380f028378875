import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  OPTIONS,
  requiredString,
  whole,
} from './fields'

/** What decides whether a car fits what someone is looking for. */
export interface CarTraits {
  keys: string[]
  year: number
  price_cents: number
}

/** News of a car, or of a file of cars, that has still to reach some of the customers who are looking for one. */
export interface WantedNewsRow extends BusinessOwned, JobRow {
  what: 'arrived' | 'back' | 'cheaper' | 'gone'
  /** Ids grow with time, so a file's cars lie between these two. For one car they are the same. */
  first_vehicle_id: string
  last_vehicle_id: string
  /** The car before it was edited: to those whom it fitted then, it is no news. */
  before: CarTraits | null
  /** Leads are reached in the order of their ids, and this was the last. */
  reached_id: string
}

const schema = new Schema<WantedNewsRow>(
  {
    ...businessFields,
    ...jobFields,
    what: requiredString,
    first_vehicle_id: requiredString,
    last_vehicle_id: requiredString,
    before: whole,
    reached_id: emptyString,
  },
  OPTIONS,
)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<WantedNewsRow>('WantedNews', schema)
