import type { AppointmentRow } from '@/models/Appointment'
import Lead from '@/models/Lead'
import Vehicle from '@/models/Vehicle'

/** The ids of the deleted cars and the lost leads that some appointments are for. */
export const marksOf = async (
  business_id: string,
  rows: AppointmentRow[],
): Promise<{ deletedCars: string[]; lostLeads: string[] }> => {
  const carIds = rows.flatMap(({ vehicle_id }) => vehicle_id ?? [])
  const leadIds = rows.map(({ lead_id }) => lead_id)
  return {
    deletedCars: await Vehicle.distinct('_id', { _id: { $in: carIds }, business_id, deleted: true }),
    lostLeads: await Lead.distinct('_id', { _id: { $in: leadIds }, business_id, stage: 'lost' }),
  }
}
