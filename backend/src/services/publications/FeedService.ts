import { pipeline } from 'node:stream'
import { PHOTO_LIMITS, vehicleTitle } from '@forecourt/rules'
import { stringify } from 'csv-stringify'
import type { BusinessRow } from '@/models/Business'
import Channel from '@/models/Channel'
import Publication from '@/models/Publication'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { mediaUrl } from '@/services/media/mediaFiles'
import { found } from '@/utils/AppError'
import { vehicleUrl } from '@/utils/links'
import Payload from '@/utils/Payload'

const PHOTO_PLACES = [...Array(PHOTO_LIMITS.vehicle.count).keys()]

/** Matches the ads that went out by a feed. */
export const IN_FEED = { 'attempt.through.mode': 'feed' }

const COLUMNS = [
  'vehicle_id',
  'title',
  'description',
  'url',
  'make',
  'model',
  'trim',
  'year',
  'mileage.value',
  'mileage.unit',
  'price',
  'exterior_color',
  'fuel_type',
  'transmission',
  'availability',
  ...PHOTO_PLACES.map((index) => `image[${index}].url`),
]

const cellsOf = ({ slug, currency, distance_unit }: BusinessRow, car: VehicleRow): (string | number)[] => [
  car._id,
  vehicleTitle(car),
  car.description,
  vehicleUrl(slug, car._id),
  car.make,
  car.model,
  car.version,
  car.year,
  car.mileage,
  distance_unit,
  `${(car.price_cents / 100).toFixed(car.price_cents % 100 === 0 ? 0 : 2)} ${currency}`,
  car.color,
  car.fuel,
  car.transmission,
  car.status,
  ...PHOTO_PLACES.map((index) => (car.photo_keys[index] ? mediaUrl(car.photo_keys[index], 'vehicle', 'large') : '')),
]

/** The cars published on a channel in feed mode, as they are now. A cell that a spreadsheet would run as a formula is made text. */
export const read = async (token: string): Promise<Payload> => {
  const { _id, business_id } = found(await Channel.findOne({ 'connection.token': token, state: 'connected' }).lean())
  const business = await BusinessService.byId(business_id)
  const listed = await Publication.distinct('vehicle_id', {
    business_id,
    channel_id: _id,
    state: 'published',
    ...IN_FEED,
  })
  const cars = Vehicle.find({ _id: { $in: listed }, business_id })
    .lean()
    .cursor()
    .map((car) => cellsOf(business, car))
  // A fault destroys the last stream, and so reaches the answer that reads it.
  return new Payload(
    'text/csv',
    pipeline(cars, stringify({ header: true, columns: COLUMNS, escape_formulas: true }), () => undefined),
  )
}
