import mongoose, { type Model } from 'mongoose'
import Business from '@/models/Business'
import BusinessLock from '@/models/BusinessLock'
import Channel from '@/models/Channel'
import Closure from '@/models/Closure'
import Event from '@/models/Event'
import MailFile from '@/models/MailFile'
import Media from '@/models/Media'
import Message from '@/models/Message'
import Partnership from '@/models/Partnership'
import Publication from '@/models/Publication'
import SentPicture from '@/models/SentPicture'
import Vehicle from '@/models/Vehicle'
import * as pictures from '@/services/stories/pictures'
import { now } from '@/utils/clock'

const ROWS_A_BATCH = 1000

/** Business and its lock stay for good, events expire by themselves, and each of the others has a step of its own. */
const NOT_PLAIN_RECORDS: unknown[] = [
  Business,
  BusinessLock,
  Event,
  Channel,
  Closure,
  MailFile,
  Media,
  Publication,
  SentPicture,
  Vehicle,
]

/** What a partner's deal shows of a car. Every other field is emptied. */
const KEPT_OF_A_CAR = [
  '_id',
  'business_id',
  'created_at',
  'make',
  'model',
  'version',
  'year',
  'mileage',
  'price_cents',
  'fuel',
  'transmission',
  'status',
]

/** Deletes one batch of the rows that match, and says whether there were any. */
export const deleteBatch = async <Row>(model: Model<Row>, filter: object): Promise<boolean> => {
  const rows = await model.collection.find(filter, { projection: { _id: 1 }, limit: ROWS_A_BATCH }).toArray()
  if (rows.length > 0) {
    await model.collection.deleteMany({ _id: { $in: rows.map(({ _id }) => _id) } })
  }
  return rows.length > 0
}

/** A row is a business's by its `business_id`, or else by having the business's id as its own. */
const rowsOf = (model: Model<unknown>, businessId: string): object => {
  if (model.modelName === Message.modelName) {
    // A partnership's chat is filed under the car's business, and its partner keeps it.
    return { business_id: businessId, partnership_id: null }
  }
  return model.schema.path('business_id') ? { business_id: businessId } : { _id: businessId }
}

/**
 * Deletes a batch of a business's records. It goes through all models, so a new one is covered without being listed.
 */
export const deleteRecords = async (businessId: string): Promise<boolean> => {
  for (const model of Object.values(mongoose.models).filter((each) => !NOT_PLAIN_RECORDS.includes(each))) {
    if (await deleteBatch(model, rowsOf(model, businessId))) {
      return true
    }
  }
  return false
}

/** Deletes a batch of a business's cars. Those in a partner's deal stay, with only what names them. */
export const deleteCars = async (business_id: string): Promise<boolean> => {
  const inDeals = await Partnership.distinct('vehicle_id', { owner_business_id: business_id })
  if (await deleteBatch(Vehicle, { business_id, _id: { $nin: inDeals } })) {
    return true
  }
  const defaults = Object.entries(new Vehicle({ deleted: true, in_stock: false }).toObject())
  const emptied = Object.fromEntries(defaults.filter(([field]) => !KEPT_OF_A_CAR.includes(field)))
  await Vehicle.updateMany({ business_id }, emptied)
  return false
}

/**
 * Deletes a batch of a business's artwork, or hands a batch of its photos and mail files to the jobs that delete those.
 */
export const deleteFiles = async (business_id: string): Promise<boolean> => {
  const artwork = await SentPicture.find({ business_id }, '_id').limit(ROWS_A_BATCH).lean()
  for (const { _id } of artwork) {
    await pictures.discard(_id)
  }
  const notYetDue = { business_id, run_at: { $not: { $lte: now() } } }
  const photos = await Media.find(notYetDue, '_id').limit(ROWS_A_BATCH).lean()
  await Media.updateMany({ _id: { $in: photos.map(({ _id }) => _id) } }, { holders: [], run_at: now() })
  await MailFile.updateMany(notYetDue, { run_at: now() })
  return artwork.length > 0 || photos.length > 0
}
