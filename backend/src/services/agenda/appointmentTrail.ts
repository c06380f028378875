import { APPOINTMENT_KIND_NAMES, type AppointmentState } from '@forecourt/rules'
import type { Key, Wording } from '@/lang/i18n'
import type { AppointmentRow } from '@/models/Appointment'
import type { LeadRow } from '@/models/Lead'
import { followUp, stepIs } from '@/services/leads/tasks/followUps'
import { saveLead } from '@/services/leads/customers/leadWrites'
import * as VehicleService from '@/services/stock/VehicleService'
import { now } from '@/utils/clock'

/** An appointment in a few words: "Test drive (Toyota Corolla 2021) on Tue, Mar 2, 10:00". */
export const describe = async ({
  business_id,
  vehicle_id,
  kind,
  starts_at,
}: Pick<AppointmentRow, 'business_id' | 'vehicle_id' | 'kind' | 'starts_at'>): Promise<Wording> => {
  const values = { kind: APPOINTMENT_KIND_NAMES[kind], at: { instant: starts_at } }
  const car = vehicle_id && (await VehicleService.summaries(business_id, [vehicle_id])).get(vehicle_id)
  return car ? { key: 'agenda.what_car', values: { ...values, car: car.title } } : { key: 'agenda.what', values }
}

const NEXT_STEPS: Record<AppointmentState, Key> = {
  pending: 'agenda.step_confirm',
  confirmed: 'agenda.step_after',
  done: 'agenda.step_after',
  cancelled: 'agenda.step_rebook',
  no_show: 'agenda.step_rebook',
}

/** Keeps the follow-up that a booking set in step with its appointment. One that a member set is left alone. */
export const advanceFollowUp = async (lead: LeadRow, { state, ends_at }: AppointmentRow): Promise<void> => {
  if (stepIs(lead, Object.values(NEXT_STEPS))) {
    await saveLead(
      lead,
      followUp(state === 'confirmed' ? ends_at : (lead.next_action_at ?? now()), { key: NEXT_STEPS[state] }),
    )
  }
}
