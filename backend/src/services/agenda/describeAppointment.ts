import { APPOINTMENT_KIND_NAMES } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { AppointmentRow } from '@/models/Appointment'
import * as VehicleService from '@/services/stock/VehicleService'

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
