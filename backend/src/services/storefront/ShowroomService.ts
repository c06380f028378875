import type { PublicStock, PublicVehicle, QueryOf, Store, storefrontApi } from '@forecourt/contract'
import { hasPriceDrop, priceSteps } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { mediaUrl, presentPhotos } from '@/services/media/mediaFiles'
import { countCars, ORDERS, pageWithPhotosFirst, searchIndex, sortable, UNSOLD } from '@/services/stock/stockLists'
import { found } from '@/utils/AppError'
import { storefrontUrl, vehicleUrl } from '@/utils/links'
import { matching } from '@/utils/search'

export type StockQuery = QueryOf<typeof storefrontApi.vehicles>

/** A business as anyone may see it. Its fields are named one by one, so that a new one stays private. */
export const presentStore = (business: BusinessRow): Store => ({
  name: business.name,
  slug: business.slug,
  city: business.city,
  phone: business.phone,
  address: business.address,
  about: business.about,
  color: business.color,
  logo_url: business.logo_key && mediaUrl(business.logo_key, 'logo', 'medium'),
  storefront_url: storefrontUrl(business.slug),
  time_zone: business.time_zone,
  country: business.country,
  currency: business.currency,
  language: business.language,
  distance_unit: business.distance_unit,
})

/** All that a list reads. */
export const SHOWN_FIELDS =
  'business_id make model version year mileage price_cents previous_price_cents color fuel transmission body_style description status photo_keys created_at'

/** A car as visitors and partners see it: no plate, no sale price, nothing of the team's. */
export const presentVehicle = ({ slug }: Pick<BusinessRow, 'slug'>, row: VehicleRow): PublicVehicle => ({
  id: row._id,
  make: row.make,
  model: row.model,
  version: row.version,
  year: row.year,
  mileage: row.mileage,
  price_cents: row.price_cents,
  previous_price_cents: hasPriceDrop(row.price_cents, row.previous_price_cents) ? row.previous_price_cents : null,
  color: row.color,
  fuel: row.fuel,
  transmission: row.transmission,
  body_style: row.body_style,
  description: row.description,
  status: row.status,
  photos: presentPhotos(row.photo_keys, 'vehicle'),
  storefront_url: vehicleUrl(slug, row._id),
})

/** A car that the business has or once had, sold and deleted ones too. */
export const findEver = (businessId: string, id: string): Promise<VehicleRow | null> =>
  Vehicle.findOne({ _id: id, business_id: businessId }).lean()

/** A car for sale, or 404. */
export const read = async (business: BusinessRow, id: string): Promise<PublicVehicle> => {
  const row = await findEver(business._id, id)
  return presentVehicle(business, found(row?.in_stock ? row : null))
}

/** The filter for a business's cars for sale that a search finds. */
export const forSale = (business_id: string, search?: string): object => ({
  business_id,
  in_stock: true,
  ...matching('public_terms', search),
})

/** A page of the cars for sale; those without photos come last. */
export const list = async (business: BusinessRow, query: StockQuery): Promise<PublicStock> => {
  const { q, max_price_cents, sort } = query
  const filter = {
    ...forSale(business._id, q),
    ...sortable(UNSOLD),
    ...(max_price_cents && { price_cents: { $lte: max_price_cents } }),
  }
  const hint = searchIndex('public_search', query)
  const { rows, next_cursor } = await pageWithPhotosFirst(
    { filter, hint, ...ORDERS[sort], select: SHOWN_FIELDS },
    query,
  )
  const total = await countCars(business._id, filter, hint)
  return { items: rows.map((row) => presentVehicle(business, row)), next_cursor, total }
}

/** The top prices that a visitor can choose from. */
export const topPrices = async (business_id: string): Promise<number[]> => {
  const firstPrice = async (direction: 1 | -1): Promise<number> => {
    const cars = Vehicle.findOne({ business_id, ...sortable(UNSOLD) }, 'price_cents')
    const car = await cars.sort({ price_cents: direction }).lean()
    return car?.price_cents ?? 0
  }
  return priceSteps(await firstPrice(1), await firstPrice(-1))
}
