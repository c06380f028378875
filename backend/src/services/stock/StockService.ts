import type { NewVehicle, Vehicle as VehicleView, VehicleChange } from '@forecourt/contract'
import { applyPhotoChanges, PHOTO_LIMITS, wallClockOf } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { announce } from '@/services/core/reactions'
import { type Caller, inBusiness, requireOwner } from '@/services/core/scope'
import * as MediaService from '@/services/media/MediaService'
import { conflict, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { requireRealYear } from './modelYear'
import { type PriceEdit, priceHistory } from './priceHistory'
import * as VehicleService from './VehicleService'
import { saveVehicle } from './vehicleWrites'

const checkCostAndArrival = (caller: Caller, { cost_cents, arrived_on }: Partial<NewVehicle>): void => {
  if (cost_cents !== undefined) {
    requireOwner(caller)
  }
  if (arrived_on && arrived_on > wallClockOf(now(), caller.business.time_zone).date) {
    throw invalid('arrived_on', 'stock.date_in_future')
  }
}

const write = async (before: VehicleRow, edit: Partial<NewVehicle> & PriceEdit): Promise<VehicleRow> => {
  const { photo_keys, price_change, previous_price_cents, ...input } = edit
  if (photo_keys) {
    await MediaService.hold(before.business_id, before._id, 'vehicle', photo_keys)
  }
  const { plate, vin, stock_number } = { ...before, ...input }
  return saveVehicle(before, {
    ...input,
    ...priceHistory(before, { price_cents: input.price_cents, price_change, previous_price_cents }),
    plate: plate || null,
    vin: vin || null,
    stock_number: stock_number || null,
    photo_keys: [...new Set(photo_keys ?? before.photo_keys)],
  })
}

/** Fixes the currency and the unit of distance, once a car is entered in them. */
export const lockUnits = async ({ business }: Caller): Promise<void> => {
  // Read again, since an import's caller dates from before its first batch.
  if (!business.units_locked && !(await BusinessService.byId(business._id)).units_locked) {
    await BusinessService.update(business._id, { units_locked: true })
  }
}

/** Adds a car. `knownCost` is what the business's own records say that it cost, whoever adds it. */
export const create = async (caller: Caller, input: NewVehicle, knownCost?: number): Promise<VehicleView> => {
  checkCostAndArrival(caller, input)
  requireRealYear(input.year)
  await lockUnits(caller)
  const blank = new Vehicle({ ...input, ...inBusiness(caller) }).toObject()
  const vehicle = await write(blank, { ...input, cost_cents: input.cost_cents ?? knownCost ?? null })
  await announce('vehicleAdded', caller, vehicle)
  return VehicleService.present(caller, vehicle)
}

const withPhotosMerged = (
  before: VehicleRow,
  { photo_changes, ...input }: VehicleChange,
): Partial<NewVehicle> & PriceEdit => {
  if (!photo_changes) {
    return input
  }
  const photo_keys = applyPhotoChanges(input.photo_keys ?? before.photo_keys, photo_changes)
  const limit = PHOTO_LIMITS.vehicle.count
  if (photo_keys.length > limit) {
    throw invalid('photo_changes', 'stock.too_many_photos', { total: photo_keys.length, limit })
  }
  return { ...input, photo_keys }
}

/** Changes a car's data or photos. */
export const change = async (caller: Caller, id: string, input: VehicleChange): Promise<VehicleView> => {
  const before = await VehicleService.find(caller.business._id, id)
  checkCostAndArrival(caller, input)
  if (input.year && input.year !== before.year) {
    requireRealYear(input.year)
  }
  const vehicle = await write(before, withPhotosMerged(before, input))
  await announce('vehicleEdited', caller, before, vehicle)
  return VehicleService.present(caller, vehicle)
}

/** Deletes a car that is not sold. */
export const remove = async (caller: Caller, id: string): Promise<void> => {
  const before = await VehicleService.find(caller.business._id, id)
  if (before.status === 'sold') {
    throw conflict('already_sold', 'stock.undo_first')
  }
  await MediaService.hold(before.business_id, id, 'vehicle', [])
  await announce('vehicleDeleted', caller, await saveVehicle(before, { deleted: true, photo_keys: [] }))
}
