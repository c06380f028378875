import type { BodyOf, Vehicle as VehicleView, vehicleApi } from '@forecourt/contract'
import type { VehicleRow } from '@/models/Vehicle'
import { announce } from '@/services/core/reactions'
import { type Caller, requireOwner } from '@/services/core/scope'
import { conflict, requireAsSeen } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as VehicleService from './VehicleService'
import { saveVehicle } from './vehicleWrites'

type StatusChange = BodyOf<typeof vehicleApi.setStatus>

/** Sells a car. Mark sold, Won and a partner's closed deal are all this one step, and the other areas react to it. */
export const sell = async (
  caller: Caller,
  vehicleId: string,
  terms: Omit<StatusChange, 'status' | 'expected_status'>,
): Promise<VehicleRow> => {
  const before = await VehicleService.find(caller.business._id, vehicleId)
  if (before.status === 'sold') {
    if (!terms.lead_id || terms.partnership_id) {
      throw conflict('already_sold', 'stock.already_sold')
    }
    // The car was marked sold earlier, so all that is left is to name its buyer.
    await announce('buyerNamed', caller, before, terms.lead_id)
    return before
  }
  const vehicle = await saveVehicle(before, {
    status: 'sold',
    sale_price_cents: terms.sale_price_cents ?? before.price_cents,
    sold_at: now(),
  })
  await announce('vehicleSold', caller, {
    vehicle,
    lead_id: terms.lead_id ?? null,
    partnership_id: terms.partnership_id ?? null,
    reservation_id: terms.reservation_id,
  })
  return vehicle
}

/** The owner's undo of a sale. */
export const undo = async (caller: Caller, sold: VehicleRow): Promise<VehicleRow> => {
  requireOwner(caller)
  const vehicle = await saveVehicle(sold, { status: 'available', sale_price_cents: null, sold_at: null })
  await announce('saleUndone', caller, sold)
  return vehicle
}

const changeStatus = async (
  caller: Caller,
  id: string,
  { status, expected_status, ...terms }: StatusChange,
): Promise<VehicleRow> => {
  const before = await VehicleService.find(caller.business._id, id)
  requireAsSeen(expected_status, before.status)
  if (status === 'sold') {
    return sell(caller, id, terms)
  }
  if (before.status === 'sold') {
    if (status === 'reserved') {
      throw conflict('already_sold', 'stock.undo_first')
    }
    return undo(caller, before)
  }
  if (before.status === 'reserved' && status === 'available') {
    await announce('vehicleReleased', caller, before, terms.reservation_id)
  }
  const vehicle = await saveVehicle(before, { status })
  await announce('vehicleEdited', caller, before, vehicle)
  return vehicle
}

/** Reserves, releases, sells, or undoes a sale. */
export const setStatus = async (caller: Caller, id: string, change: StatusChange): Promise<VehicleView> =>
  VehicleService.present(caller, await changeStatus(caller, id, change))
