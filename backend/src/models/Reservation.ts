import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, nullNumber, OPTIONS, requiredString } from './fields'

/** A car that is held for a customer. It is deleted when it ends, and the timeline keeps its history. */
export interface ReservationRow extends BusinessOwned {
  vehicle_id: string
  lead_id: string
  deposit_cents: number | null
  /** The business's date. */
  last_day: string
}

const schema = new Schema<ReservationRow>(
  {
    ...businessFields,
    vehicle_id: requiredString,
    lead_id: requiredString,
    deposit_cents: nullNumber,
    last_day: requiredString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, vehicle_id: 1 }, { name: 'vehicle', unique: true })
schema.index({ business_id: 1, lead_id: 1 }, { name: 'lead' })

export default model<ReservationRow>('Reservation', schema)
