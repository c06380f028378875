import { carCodeKeys, carKeys, identityKeys, VEHICLE_STATUS_NAMES, wordsOf } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import { now } from '@/utils/clock'

type Derived = Pick<
  VehicleRow,
  'in_stock' | 'has_photos' | 'stocked_at' | 'public_terms' | 'team_terms' | 'identity_keys'
>

/** The fields that follow from a car's others. */
export const derivedFields = (row: VehicleRow): Derived => {
  const public_terms = carKeys(row)
  // A status is found by its whole name only: "dis" looks for a Discovery, and not for all that is "disponível".
  const status = Object.values(VEHICLE_STATUS_NAMES[row.status]).flatMap(wordsOf)
  return {
    in_stock: row.status !== 'sold' && !row.deleted,
    has_photos: row.photo_keys.length > 0,
    stocked_at: row.arrived_on ? new Date(row.arrived_on) : row.created_at,
    identity_keys: identityKeys(row),
    public_terms,
    team_terms: [...new Set([...public_terms, ...carCodeKeys(row), ...status])],
  }
}

const asStored = (row: VehicleRow): VehicleRow => ({ ...row, ...derivedFields(row), updated_at: now() })

/** Writes a car, new or changed. */
export const saveVehicle = async (before: VehicleRow, change: Partial<VehicleRow>): Promise<VehicleRow> => {
  const vehicle = asStored({ ...before, ...change })
  await Vehicle.replaceOne({ _id: vehicle._id }, vehicle, { upsert: true })
  await emit(vehicle.business_id, 'vehicle.changed', { id: vehicle._id })
  return vehicle
}

/** Writes many of a business's cars at once. One event is enough for caches and apps to read them all again. */
export const saveVehicles = async (rows: VehicleRow[]): Promise<void> => {
  const [first] = rows
  if (first) {
    await Vehicle.bulkWrite(
      rows.map((row) => ({ replaceOne: { filter: { _id: row._id }, replacement: asStored(row), upsert: true } })),
    )
    await emit(first.business_id, 'vehicle.changed', { id: first._id })
  }
}
