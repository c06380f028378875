import type { Page, PublicVehicle, QueryOf, Store, storefrontApi } from '@forecourt/contract'
import type { BusinessRow } from '@/models/Business'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { mediaUrl, presentPhotos } from '@/services/media/mediaFiles'
import { found } from '@/utils/AppError'
import { storefrontUrl, vehicleUrl } from '@/utils/links'
import { pageOf } from '@/utils/paging'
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
  'business_id make model version year mileage price_cents color fuel transmission body_style description status photo_keys created_at'

/** A car as visitors and partners see it: no plate, no sale price, nothing of the team's. */
export const presentVehicle = ({ slug }: Pick<BusinessRow, 'slug'>, row: VehicleRow): PublicVehicle => ({
  id: row._id,
  make: row.make,
  model: row.model,
  version: row.version,
  year: row.year,
  mileage: row.mileage,
  price_cents: row.price_cents,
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

/** The filter for a business's cars for sale that hold every word of a search. */
export const forSale = (business_id: string, search?: string): object => ({
  business_id,
  in_stock: true,
  ...matching('public_terms', search),
})

/** A page of the cars for sale, newest first. */
export const list = async (business: BusinessRow, { q, ...query }: StockQuery): Promise<Page<PublicVehicle>> => {
  const filter = forSale(business._id, q)
  const { rows, next_cursor } = await pageOf(
    Vehicle,
    { filter, by: 'created_at', order: 'descending', select: SHOWN_FIELDS },
    query,
  )
  return { items: rows.map((row) => presentVehicle(business, row)), next_cursor }
}
