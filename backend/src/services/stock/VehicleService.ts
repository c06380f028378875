import type { QueryOf, Vehicle as VehicleView, vehicleApi, VehiclePage, VehicleSummary } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { createRowCache } from '@/realtime/cache'
import { seesCosts } from '@/services/core/ownerFigures'
import { type Caller, inBusiness } from '@/services/core/scope'
import { mediaUrl, presentPhotos } from '@/services/media/mediaFiles'
import { found } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import { vehicleUrl } from '@/utils/links'
import { pageOf } from '@/utils/paging'
import { countCars, ORDERS, searchIndex, sortable, teamSearch, UNSOLD } from './stockLists'

/** A car as a member of its team sees it. */
export const present = (caller: Caller, row: VehicleRow): VehicleView => ({
  id: row._id,
  business_id: row.business_id,
  make: row.make,
  model: row.model,
  version: row.version,
  year: row.year,
  mileage: row.mileage,
  price_cents: row.price_cents,
  color: row.color,
  fuel: row.fuel,
  transmission: row.transmission,
  plate: row.plate,
  vin: row.vin,
  stock_number: row.stock_number,
  body_style: row.body_style,
  description: row.description,
  partner_eligible: row.partner_eligible,
  arrived_on: row.arrived_on,
  entered_late: row.entered_late,
  ...(seesCosts(caller) && { cost_cents: row.cost_cents }),
  status: row.status,
  previous_price_cents: row.previous_price_cents,
  priced_at: row.priced_at.toISOString(),
  sale_price_cents: row.sale_price_cents,
  sold_at: isoOrNull(row.sold_at),
  photos: presentPhotos(row.photo_keys, 'vehicle'),
  storefront_url: vehicleUrl(caller.business.slug, row._id),
  created_at: row.created_at.toISOString(),
  updated_at: row.updated_at.toISOString(),
})

/** All that `summarize` reads. */
export const SUMMARY_FIELDS = { make: 1, model: 1, year: 1, price_cents: 1, status: 1, photo_keys: { $slice: 1 } }

/** A car as other records show it. */
export const summarize = (
  row: Pick<VehicleRow, '_id' | 'make' | 'model' | 'year' | 'price_cents' | 'status' | 'photo_keys'>,
): VehicleSummary => ({
  id: row._id,
  title: vehicleTitle(row),
  price_cents: row.price_cents,
  status: row.status,
  thumb_url: row.photo_keys[0] ? mediaUrl(row.photo_keys[0], 'vehicle', 'thumb') : null,
})

// Speed target: signed-in lists, for both caches below.
// Most lists name a car in each row, and reading those cars costs as much as the list.

/** The summaries of some of a business's cars, deleted ones too, by id. */
export const summaries = createRowCache<VehicleSummary>(
  { outdatedBy: ['vehicle.changed'], capacity: 15_000 },
  async (business_id, ids) => {
    const rows = await Vehicle.find({ _id: { $in: ids }, business_id }, SUMMARY_FIELDS).lean()
    return new Map(rows.map((row) => [row._id, summarize(row)]))
  },
)

/** Some of a business's cars, sold and deleted ones too, by id. Requests share these rows, so none may change one. */
export const byIds = createRowCache<VehicleRow>(
  { outdatedBy: ['vehicle.changed'], capacity: 1000 },
  async (business_id, ids) => {
    const rows = await Vehicle.find({ _id: { $in: ids }, business_id }).lean()
    return new Map(rows.map((row) => [row._id, row]))
  },
)

/** One of a business's cars, or 404. */
export const find = async (businessId: string, id: string): Promise<VehicleRow> =>
  found(await Vehicle.findOne({ _id: id, business_id: businessId, deleted: false }).lean())

/** One car, for its team. */
export const read = async (caller: Caller, id: string): Promise<VehicleView> =>
  present(caller, await find(caller.business._id, id))

type StockQuery = QueryOf<typeof vehicleApi.list>

const narrowing = ({ status, has_photos, sort }: StockQuery): object => {
  if (sort === 'newest' && has_photos === undefined) {
    return { deleted: false, ...(status === 'in_stock' ? { in_stock: true } : status && { status }) }
  }
  return sortable(status === 'in_stock' ? UNSOLD : status && [status], has_photos)
}

/** A page of stock. */
export const list = async (caller: Caller, query: StockQuery): Promise<VehiclePage> => {
  const withinPrice = query.max_price_cents && { price_cents: { $lte: query.max_price_cents } }
  const search = await teamSearch(caller.business._id, query.q)
  const filter = { ...inBusiness(caller), ...narrowing(query), ...withinPrice, ...search }
  const hint = searchIndex('team_search', query)
  const { rows, next_cursor } = await pageOf(Vehicle, { filter, ...ORDERS[query.sort], hint }, query)
  const isWholeList = !query.cursor && !next_cursor
  const total = isWholeList ? rows.length : await countCars(caller.business._id, filter, hint)
  return { items: rows.map((row) => present(caller, row)), next_cursor, total }
}
