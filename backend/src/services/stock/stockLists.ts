import type { PageQuery } from '@forecourt/contract'
import { carQueryKeys, type CarSort, VEHICLE_STATUSES, type VehicleStatus } from '@forecourt/rules'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { createCache } from '@/realtime/cache'
import { type Listing, pageOf, type RowPage } from '@/utils/paging'
import { matching } from '@/utils/search'

/** Each key of a search costs a count, so a long search is not sorted by them. */
const MOST_COMPARED_KEYS = 6

export const UNSOLD: VehicleStatus[] = ['available', 'reserved']

export const ORDERS: Record<CarSort, Pick<Listing<VehicleRow>, 'by' | 'order'>> = {
  newest: { by: 'created_at', order: 'descending' },
  longest_in_stock: { by: 'stocked_at', order: 'ascending' },
  price_asc: { by: 'price_cents', order: 'ascending' },
  price_desc: { by: 'price_cents', order: 'descending' },
  year_desc: { by: 'year', order: 'descending' },
  year_asc: { by: 'year', order: 'ascending' },
  mileage_asc: { by: 'mileage', order: 'ascending' },
}

/** The filter that lets a sorted list use its index, which needs every status and photo state spelled out. */
export const sortable = (statuses: readonly VehicleStatus[] = VEHICLE_STATUSES, hasPhotos?: boolean): object => ({
  deleted: false,
  status: { $in: statuses },
  has_photos: hasPhotos ?? { $in: [true, false] },
})

/**
 * Speed target: a search is at most twice as slow at 100 times the data. Left alone, the database tries each of the
 * cars' many indexes for a search, and may keep one that reads the whole stock.
 */
export const searchIndex = (name: 'team_search' | 'public_search', { q }: { q?: string }): string | undefined =>
  q ? name : undefined

// Speed target: the stock list is at most twice as slow at 100 times the data, which counting for each page is not.
const counts = createCache<number>({ outdatedBy: ['vehicle.changed'], capacity: 5000 })

/** How many of a business's cars pass a filter. */
export const countCars = (businessId: string, filter: object, hint?: string): Promise<number> =>
  counts(businessId, JSON.stringify(filter), () => Vehicle.countDocuments(filter, hint ? { hint } : {}).exec())

/**
 * The filter for the team's search, with its rarest key first, since the database reads its index by that one.
 * Speed target: a search is at most twice as slow at 100 times the data.
 */
export const teamSearch = async (business_id: string, search = ''): Promise<object> => {
  const keys = carQueryKeys(search)
  if (keys.length < 2 || keys.length > MOST_COMPARED_KEYS) {
    return matching('team_terms', search)
  }
  const counted: { key: string; cars: number }[] = []
  for (const key of keys) {
    counted.push({ key, cars: await countCars(business_id, { business_id, team_terms: key }, 'team_search') })
  }
  counted.sort((one, other) => one.cars - other.cars)
  return { team_terms: { $all: counted.map(({ key }) => key) } }
}

/** Starts a cursor that has passed the last car with photos. */
const PAST_PHOTOS = '~'

/** A page of a list that runs through the cars with photos, and then through those without. */
export const pageWithPhotosFirst = async (
  listing: Listing<VehicleRow>,
  { limit, cursor }: PageQuery,
): Promise<RowPage<VehicleRow>> => {
  const only = (has_photos: boolean): Listing<VehicleRow> => ({ ...listing, filter: { ...listing.filter, has_photos } })
  const isPastPhotos = cursor?.startsWith(PAST_PHOTOS)
  const pictured = isPastPhotos ? { rows: [], next_cursor: null } : await pageOf(Vehicle, only(true), { limit, cursor })
  if (pictured.next_cursor) {
    return pictured
  }
  const room = limit - pictured.rows.length
  if (room === 0) {
    const hasMore = await Vehicle.exists(only(false).filter)
    return { rows: pictured.rows, next_cursor: hasMore ? PAST_PHOTOS : null }
  }
  const rest = await pageOf(Vehicle, only(false), { limit: room, cursor: isPastPhotos ? cursor?.slice(1) : undefined })
  return { rows: [...pictured.rows, ...rest.rows], next_cursor: rest.next_cursor && PAST_PHOTOS + rest.next_cursor }
}
