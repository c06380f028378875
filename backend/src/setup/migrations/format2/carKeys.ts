import {
  carCodeKeys,
  carKeys,
  type FindableCar,
  identityKeys,
  VEHICLE_STATUS_NAMES,
  type VehicleStatus,
  wordsOf,
} from '@forecourt/rules'
import type { mongo } from 'mongoose'

interface OldCar extends Omit<FindableCar, 'body_style'> {
  _id: string
  mileage: number
  plate: string | null
  status: VehicleStatus
  photo_keys: string[]
  created_at: Date
}

const BATCH = 500
const UNKNOWN = { vin: null, stock_number: null, body_style: null }

const newFields = (old: OldCar): object => {
  const car = { ...old, ...UNKNOWN }
  const public_terms = carKeys(car)
  const statusWords = Object.values(VEHICLE_STATUS_NAMES[car.status]).flatMap(wordsOf)
  return {
    ...UNKNOWN,
    has_photos: car.photo_keys.length > 0,
    stocked_at: car.created_at,
    identity_keys: identityKeys(car),
    public_terms,
    team_terms: [...new Set([...public_terms, ...carCodeKeys(car), ...statusWords])],
  }
}

/** Cars gain a VIN, a stock number and a body style, all unknown, and the keys by which they are found and sorted. */
export const addCarKeys = async (database: mongo.Db): Promise<void> => {
  const cars = database.collection<OldCar>('vehicles')
  let batch: mongo.AnyBulkWriteOperation<OldCar>[] = []
  for await (const car of cars.find({ has_photos: { $exists: false } })) {
    batch.push({ updateOne: { filter: { _id: car._id }, update: { $set: newFields(car) } } })
    if (batch.length === BATCH) {
      await cars.bulkWrite(batch)
      batch = []
    }
  }
  if (batch.length > 0) {
    await cars.bulkWrite(batch)
  }
}
