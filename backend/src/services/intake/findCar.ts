import { carQueryKeys, codeKey } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { matching } from '@/utils/search'
import type { NamedCar } from './enquiry'

/** More look-alikes than this are not told apart. */
const MOST_COMPARED = 20

/** Whether a car has a VIN or stock number other than the one that the customer named. */
const contradicts = (car: VehicleRow, named: NamedCar, code: 'vin' | 'stock_number'): boolean => {
  const own = codeKey(car, code)
  const wanted = codeKey(named, code)
  return own !== null && wanted !== null && own !== wanted
}

/** A car that was sold and bought back has two records, and the one in stock is meant. */
const byCode = async (
  business_id: string,
  named: NamedCar,
  code: 'vin' | 'stock_number',
): Promise<VehicleRow | undefined> => {
  const key = codeKey(named, code)
  const cars = key ? await Vehicle.find({ business_id, identity_keys: key, deleted: false }).lean() : []
  const possible = cars.filter((car) => !contradicts(car, named, 'vin'))
  return possible.find(({ in_stock }) => in_stock) ?? possible[0]
}

/** The one car in stock that some words find. Between several, the seller chooses. */
const byWords = async (business_id: string, named: NamedCar, words: string): Promise<VehicleRow | undefined> => {
  if (carQueryKeys(words).length === 0) {
    return undefined
  }
  const cars = await Vehicle.find({ business_id, in_stock: true, ...matching('public_terms', words) })
    .limit(MOST_COMPARED)
    .lean()
  const possible = cars.filter((car) => !contradicts(car, named, 'vin'))
  return possible.length === 1 && cars.length < MOST_COMPARED ? possible[0] : undefined
}

/** The business's car that an enquiry names: by VIN, then stock number, then its words. */
export const findCar = async (businessId: string, named: NamedCar): Promise<VehicleRow | undefined> =>
  (await byCode(businessId, named, 'vin')) ??
  (await byCode(businessId, named, 'stock_number')) ??
  (await byWords(businessId, named, named.words)) ??
  (named.words && named.trim ? byWords(businessId, named, `${named.words} ${named.trim}`) : undefined)
