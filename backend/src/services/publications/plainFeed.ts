import { PHOTO_LIMITS, vehicleTitle } from '@forecourt/rules'
import { vehicleUrl } from '@/utils/links'
import { type FeedFormat, photoColumns, priceCell } from './feedFormat'

/** Forecourt's own feed, with values as in its API. Marketplaces rely on these columns, so they never change. */
export const PLAIN_FEED: FeedFormat = {
  vehicle_id: (car) => car._id,
  title: vehicleTitle,
  description: (car) => car.description,
  url: (car, { slug }) => vehicleUrl(slug, car._id),
  make: (car) => car.make,
  model: (car) => car.model,
  trim: (car) => car.version,
  year: (car) => car.year,
  'mileage.value': (car) => car.mileage,
  'mileage.unit': (_, business) => business.distance_unit,
  price: priceCell,
  exterior_color: (car) => car.color,
  fuel_type: (car) => car.fuel,
  transmission: (car) => car.transmission,
  availability: (car) => car.status,
  ...photoColumns(PHOTO_LIMITS.vehicle.count),
}
