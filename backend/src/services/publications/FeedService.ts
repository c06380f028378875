import { pipeline } from 'node:stream'
import { CAR_GAPS, type CarGaps, type Page, type PageQuery } from '@forecourt/contract'
import { type Options, stringify } from 'csv-stringify'
import Channel from '@/models/Channel'
import Publication from '@/models/Publication'
import Vehicle from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { pageOf } from '@/utils/paging'
import Payload from '@/utils/Payload'
import type { FeedFormat } from './feedFormat'
import { GAPS } from './metaFeed'

/** Matches the ads that went out by a feed. */
export const IN_FEED = { 'attempt.through.mode': 'feed' }

/** A text that a spreadsheet would run as a formula is made plain. A number, such as a longitude, keeps its minus. */
const NO_FORMULAS: Options = {
  escape_formulas: true,
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
}

const listedCarIds = (ads: { business_id: string; channel_id?: string }): Promise<string[]> =>
  Publication.distinct('vehicle_id', { ...ads, state: 'published', ...IN_FEED }).exec()

/** The cars published on a channel in feed mode, as they are now. */
export const read = async (token: string, format: FeedFormat): Promise<Payload> => {
  const { _id, business_id } = found(await Channel.findOne({ 'connection.token': token, state: 'connected' }).lean())
  const business = await BusinessService.byId(business_id)
  const listed = await listedCarIds({ business_id, channel_id: _id })
  const cars = Vehicle.find({ _id: { $in: listed }, business_id })
    .lean()
    .cursor()
    .map((car) => Object.values(format).map((cellOf) => cellOf(car, business)))
  const csv = stringify({ header: true, columns: Object.keys(format), ...NO_FORMULAS })
  // A fault destroys the last stream, and so reaches the answer that reads it.
  return new Payload(
    'text/csv',
    pipeline(cars, csv, () => undefined),
  )
}

/** A page of the cars in a business's feeds that lack something which Meta's catalogue asks for. */
export const gaps = async (caller: Caller, query: PageQuery): Promise<Page<CarGaps>> => {
  const filter = {
    ...inBusiness(caller),
    in_stock: true,
    _id: { $in: await listedCarIds(inBusiness(caller)) },
    $or: CAR_GAPS.map((gap) => GAPS[gap].filter),
  }
  const { rows, next_cursor } = await pageOf(Vehicle, { filter, by: 'created_at', order: 'descending' }, query)
  const items = rows.map((car) => ({
    ...VehicleService.summarize(car),
    lacks: CAR_GAPS.filter((gap) => GAPS[gap].isIn(car)),
  }))
  return { items, next_cursor }
}
