import { budgetOf, carsFor, keysSaid, wholeKeys } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'

/** How many cars of each kind of candidate are weighed. */
const MOST_WEIGHED = 200
const MOST_KEYS = 200

/**
 * The cars to offer for a customer's answers.
 * It weighs those of a model that was named, those that a word finds, and the newest.
 */
export const matchingCars = async (business_id: string, answers: string[]): Promise<VehicleRow[]> => {
  const forSale = { business_id, in_stock: true, status: 'available' } as const
  const models = await Vehicle.distinct('model', forSale)
  const affordable = { ...forSale, price_cents: { $lte: budgetOf(answers, models) ?? Infinity } }
  const keys = keysSaid(answers).slice(0, MOST_KEYS)
  const named = models.filter((model) => wholeKeys(model).some((key) => keys.includes(key)))

  const candidates = new Map<string, VehicleRow>()
  for (const kind of [{ model: { $in: named } }, { public_terms: { $in: keys } }, {}]) {
    const cars = await Vehicle.find({ ...affordable, ...kind })
      .sort({ created_at: -1 })
      .limit(MOST_WEIGHED)
      .lean()
    cars.forEach((car) => candidates.set(car._id, car))
  }
  return carsFor(answers, [...candidates.values()])
}
