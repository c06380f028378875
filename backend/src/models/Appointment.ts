import type { AppointmentKind, AppointmentState, Slot } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, nullString, OPTIONS, requiredDate, requiredString } from './fields'

/** Its end is stored, so that it keeps its whole time when the weekly hours change. */
export interface AppointmentRow extends BusinessOwned, Slot {
  lead_id: string
  assigned_member_id: string | null
  vehicle_id: string | null
  /** The name that the visitor typed; null for a member's booking. */
  given_name: string | null
  kind: AppointmentKind
  state: AppointmentState
}

const schema = new Schema<AppointmentRow>(
  {
    ...businessFields,
    lead_id: requiredString,
    assigned_member_id: nullString,
    vehicle_id: nullString,
    given_name: nullString,
    kind: requiredString,
    starts_at: requiredDate,
    ends_at: requiredDate,
    state: { type: String, default: 'pending' },
  },
  OPTIONS,
)

schema.index({ business_id: 1, starts_at: 1, _id: 1 }, { name: 'by_time' })
schema.index({ business_id: 1, lead_id: 1, starts_at: 1, _id: 1 }, { name: 'of_lead' })
schema.index(
  { business_id: 1, state: 1, starts_at: 1, _id: 1 },
  { name: 'to_confirm', partialFilterExpression: { state: 'pending' } },
)

export default model<AppointmentRow>('Appointment', schema)
