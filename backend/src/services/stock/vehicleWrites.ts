import { queryTerms, searchTerms, VEHICLE_STATUS_NAMES } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import { now } from '@/utils/clock'

/** The fields that follow from a car's others. */
export const derivedFields = (row: VehicleRow): Pick<VehicleRow, 'in_stock' | 'public_terms' | 'team_terms'> => {
  const public_terms = searchTerms(row.make, row.model, row.version, String(row.year), row.color)
  // A status is found by its whole name only: "dis" looks for a Discovery, and not for all that is "disponível".
  const status = queryTerms(Object.values(VEHICLE_STATUS_NAMES[row.status]).join(' '))
  return {
    in_stock: row.status !== 'sold' && !row.deleted,
    public_terms,
    team_terms: [...new Set([...public_terms, ...searchTerms(row.plate), ...status])],
  }
}

/** The one way in which a car is written, new or changed. */
export const saveVehicle = async (before: VehicleRow, change: Partial<VehicleRow>): Promise<VehicleRow> => {
  const changed = { ...before, ...change, updated_at: now() }
  const vehicle = { ...changed, ...derivedFields(changed) }
  await Vehicle.replaceOne({ _id: vehicle._id }, vehicle, { upsert: true })
  await emit(vehicle.business_id, 'vehicle.changed', { id: vehicle._id })
  return vehicle
}
