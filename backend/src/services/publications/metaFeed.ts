import type { CarGap } from '@forecourt/contract'
import { type BodyStyle, type Fuel, vehicleTitle } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import type { VehicleRow } from '@/models/Vehicle'
import { now } from '@/utils/clock'
import { vehicleUrl } from '@/utils/links'
import { type FeedFormat, photoColumns, priceCell } from './feedFormat'

const MOST_PHOTOS = 20
const WHOLE_VIN = /^.{17}$/

const BODY_STYLES: Record<BodyStyle, string> = {
  hatchback: 'HATCHBACK',
  sedan: 'SEDAN',
  suv: 'SUV',
  wagon: 'WAGON',
  pickup: 'TRUCK',
  coupe: 'COUPE',
  convertible: 'CONVERTIBLE',
  minivan: 'MINIVAN',
  van: 'VAN',
  other: 'OTHER',
}

const FUELS: Record<Fuel, string> = {
  gasoline: 'GASOLINE',
  diesel: 'DIESEL',
  flex: 'FLEX',
  hybrid: 'HYBRID',
  electric: 'ELECTRIC',
  ethanol: 'OTHER',
  lpg: 'OTHER',
  other: 'OTHER',
}

/** How a car shows each gap: to the database, and as a row. */
export const GAPS: Record<CarGap, { filter: object; isIn: (car: VehicleRow) => boolean }> = {
  vin: { filter: { vin: { $not: WHOLE_VIN } }, isIn: (car) => !WHOLE_VIN.test(car.vin ?? '') },
  body_style: { filter: { body_style: null }, isIn: (car) => !car.body_style },
  color: { filter: { color: '' }, isIn: (car) => !car.color },
  photos: { filter: { has_photos: false }, isIn: (car) => !car.has_photos },
}

/** An old car with no mileage is more likely one whose mileage is unknown. */
const isNew = ({ mileage, year }: VehicleRow): boolean => mileage === 0 && year >= now().getUTCFullYear() - 1

const coordinate = ({ coordinates }: BusinessRow, place: 0 | 1): number | '' =>
  coordinates ? Number(coordinates.split(',')[place]) : ''

/** The format of Meta's vehicle catalogue: https://developers.facebook.com/docs/marketing-api/auto-ads/reference/ */
export const META_FEED: FeedFormat = {
  vehicle_id: (car) => car._id,
  title: vehicleTitle,
  description: (car) => car.description || `${vehicleTitle(car)} ${car.version}`.trim(),
  url: (car, { slug }) => vehicleUrl(slug, car._id),
  make: (car) => car.make,
  model: (car) => car.model,
  trim: (car) => car.version,
  year: (car) => car.year,
  'mileage.value': (car) => car.mileage,
  'mileage.unit': (_, business) => business.distance_unit.toUpperCase(),
  price: priceCell,
  vin: (car) => (car.vin && WHOLE_VIN.test(car.vin) ? car.vin : ''),
  body_style: (car) => BODY_STYLES[car.body_style ?? 'other'],
  exterior_color: (car) => car.color,
  fuel_type: (car) => FUELS[car.fuel],
  transmission: (car) => (car.transmission === 'manual' ? 'MANUAL' : 'AUTOMATIC'),
  state_of_vehicle: (car) => (isNew(car) ? 'NEW' : 'USED'),
  availability: (car) => (car.status === 'available' ? 'AVAILABLE' : 'NOT_AVAILABLE'),
  dealer_name: (_, business) => business.name,
  'address.addr1': (_, business) => business.address,
  'address.city': (_, business) => business.city,
  'address.region': (_, business) => business.province,
  'address.postal_code': (_, business) => business.postal_code,
  'address.country': (_, business) => business.country,
  latitude: (_, business) => coordinate(business, 0),
  longitude: (_, business) => coordinate(business, 1),
  'image[0].tag[0]': (car) => (car.has_photos ? vehicleTitle(car) : ''),
  ...photoColumns(MOST_PHOTOS),
}
