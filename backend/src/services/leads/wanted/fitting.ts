import { carKeys } from '@forecourt/rules'
import type { WantedCar } from '@/models/Lead'
import type { VehicleRow } from '@/models/Vehicle'
import type { CarTraits } from '@/models/WantedNews'
import { matching } from '@/utils/search'

/* A car fits a customer when their words find it, within their top price and from their earliest year. */

/** The leads that are looking for a car, and may be told of one. */
export const LOOKING = { 'wanted.words': { $gt: '' }, do_not_contact: false }

/** Whether a car can be offered to a new customer. */
export const isOnOffer = ({ in_stock, status }: VehicleRow): boolean => in_stock && status === 'available'

/** What decides whom a car fits. */
export const traitsOf = (car: VehicleRow): CarTraits => ({
  keys: carKeys(car),
  year: car.year,
  price_cents: car.price_cents,
})

/** The filter for the leads that a car fits. */
export const leadsFittedBy = ({ keys, year, price_cents }: CarTraits): object => ({
  // The car has every one of their keys. `$in` says nothing more, but lets the index find them.
  'wanted.keys': { $in: keys, $not: { $elemMatch: { $nin: keys } } },
  'wanted.max_price_cents': { $not: { $lt: price_cents } },
  'wanted.min_year': { $not: { $gt: year } },
})

/** The filter for the available cars that fit a customer. */
export const carsThatFit = (
  business_id: string,
  { words, max_price_cents, min_year }: Omit<WantedCar, 'keys'>,
): object => ({
  business_id,
  in_stock: true,
  status: 'available',
  ...matching('public_terms', words),
  ...(max_price_cents && { price_cents: { $lte: max_price_cents } }),
  ...(min_year && { year: { $gte: min_year } }),
})
