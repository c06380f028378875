import { type Language, PUBLIC_CAR_SORTS, type StockSearch } from '@forecourt/rules'
import { z } from 'zod'
import { businessSchema } from './business'
import { page, pageQuery, price, searchText } from './common'
import { route } from './route'
import { vehicleSchema } from './vehicles'

export const storeSchema = businessSchema.pick({
  name: true,
  slug: true,
  city: true,
  phone: true,
  address: true,
  about: true,
  color: true,
  logo_url: true,
  storefront_url: true,
  time_zone: true,
  country: true,
  currency: true,
  language: true,
  distance_unit: true,
})
export type Store = z.output<typeof storeSchema>

export const publicVehicleSchema = vehicleSchema.pick({
  id: true,
  make: true,
  model: true,
  version: true,
  year: true,
  mileage: true,
  price_cents: true,
  previous_price_cents: true,
  color: true,
  fuel: true,
  transmission: true,
  body_style: true,
  description: true,
  status: true,
  photos: true,
  storefront_url: true,
})
export type PublicVehicle = z.output<typeof publicVehicleSchema>

/** `total` counts the cars on all the pages. */
const publicStockSchema = page(publicVehicleSchema).extend({ total: z.int() })
export type PublicStock = z.output<typeof publicStockSchema>

/** What a storefront page is drawn from: on the server, and again when the browser takes over. */
export interface PageContent {
  /** What the browser files drafts and conversations under, since a slug can change. */
  store_id: string
  store: Store
  /** Each car with its first photo only, and no description. */
  stock: PublicStock
  search: StockSearch
  /** The top prices that a visitor can choose from. */
  price_steps: number[]
  /** The car that the address names; `car` is null when it is not for sale. */
  vehicle: { id: string; car: PublicVehicle | null } | null
}

/** What the storefront's server bundle exports. `path` follows the slug: "/", "/sell". */
export interface PageRenderer {
  renderPage: (path: string, content: PageContent) => string
  renderNoStore: (language: Language) => string
}

export const storefrontApi = {
  store: route({
    method: 'get',
    path: '/public/{slug}',
    summary: "A dealer's public details",
    access: 'public',
    response: storeSchema,
  }),
  vehicles: route({
    method: 'get',
    path: '/public/{slug}/vehicles',
    summary: 'The cars for sale, newest first unless sorted; those without photos come last',
    access: 'public',
    query: pageQuery.extend({
      q: searchText.optional(),
      max_price_cents: z.coerce.number<number | string>().pipe(price).optional(),
      sort: z.enum(PUBLIC_CAR_SORTS).default('newest'),
    }),
    response: publicStockSchema,
  }),
  vehicle: route({
    method: 'get',
    path: '/public/{slug}/vehicles/{id}',
    summary: 'One car for sale',
    access: 'public',
    response: publicVehicleSchema,
  }),
}
