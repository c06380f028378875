import type { Opening } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import { OPTIONS, requiredString, whole } from './fields'

/** A business's weekly hours for bookings; its id is the business's. */
export interface AvailabilityRow {
  _id: string
  openings: Opening[]
}

export default model<AvailabilityRow>(
  'Availability',
  new Schema<AvailabilityRow>({ _id: requiredString, openings: whole }, OPTIONS),
)
