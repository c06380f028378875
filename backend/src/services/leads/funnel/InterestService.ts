import type { VehicleSummary } from '@forecourt/contract'
import { type ComparableCar, SIMILAR_PRICE_SPREAD, similarCars } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import * as ShowroomService from '@/services/storefront/ShowroomService'
import * as LeadService from '@/services/leads/customers/LeadService'

/** How many of the newest cars of a model, and of a price, are compared. */
const CANDIDATES = 100
const MOST_OFFERED = 6

type Alternative = ComparableCar & Pick<VehicleRow, '_id' | 'status' | 'photo_keys'>

/** Available cars like one, the closest first. */
export const similarTo = async (car: VehicleRow, except: string[], most?: number): Promise<Alternative[]> => {
  const newest = (filter: object): Promise<Alternative[]> =>
    Vehicle.find(
      { business_id: car.business_id, in_stock: true, status: 'available', _id: { $nin: except }, ...filter },
      'make model year price_cents status photo_keys',
    )
      .sort({ created_at: -1, _id: -1 })
      .limit(CANDIDATES)
      .lean()
      .exec()
  const sameModel = await newest(ShowroomService.forSale(car.business_id, `${car.make} ${car.model}`))
  const samePrice = await newest({
    price_cents: {
      $gte: car.price_cents * (1 - SIMILAR_PRICE_SPREAD),
      $lte: car.price_cents * (1 + SIMILAR_PRICE_SPREAD),
    },
  })
  const candidates = new Map([...sameModel, ...samePrice].map((row) => [row._id, row]))
  return similarCars(car, [...candidates.values()], most)
}

/** Available cars like the first that a lead wants. */
export const similarVehicles = async (caller: Caller, id: string): Promise<{ items: VehicleSummary[] }> => {
  const { vehicle_ids } = await LeadService.findVisible(caller, id)
  const wanted = vehicle_ids[0] && (await Vehicle.findOne({ _id: vehicle_ids[0], ...inBusiness(caller) }).lean())
  return { items: wanted ? (await similarTo(wanted, vehicle_ids, MOST_OFFERED)).map(VehicleService.summarize) : [] }
}
