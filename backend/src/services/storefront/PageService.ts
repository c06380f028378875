import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { type PageContent, type PageRenderer, type PublicVehicle, storefrontApi } from '@forecourt/contract'
import { type Language, parametersOf, type StockSearch, WHOLE_STOCK } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import { DIST_DIR } from '@/paths'
import { found } from '@/utils/AppError'
import { cachedResponse, type CachedResponse } from './responseCache'
import * as ShowroomService from './ShowroomService'

export const STOREFRONT_DIR = path.join(DIST_DIR, 'storefront')

const CAR_PAGE = /^\/vehicles\/([\w-]{1,40})(\/contact|\/book)?$/
const OTHER_PAGES = ['/', '/contact', '/book', '/sell', '/conversation', '/proposal']
/** Every address that names no page shares one entry in the cache. */
const NO_PAGE = '/missing'

/** A page's address: what follows the slug, and the stock page's parameters as they were typed. */
export interface Address {
  path: string
  search: StockSearch
}

// Loaded on first use, so that a node which serves no page never holds React.
const renderer = (): Promise<PageRenderer> => import(pathToFileURL(path.join(STOREFRONT_DIR, 'server.js')).href)

const asCard = (car: PublicVehicle): PublicVehicle => ({ ...car, description: '', photos: car.photos.slice(0, 1) })

const write = async (
  business: BusinessRow,
  { path: page, search }: Address,
): Promise<{ status: number; text: string }> => {
  const [, id, form] = CAR_PAGE.exec(page) ?? []
  const [stock, price_steps, row] = await Promise.all([
    ShowroomService.list(business, found(storefrontApi.vehicles.query.safeParse(parametersOf(search)).data)),
    ShowroomService.topPrices(business._id),
    id ? ShowroomService.findEver(business._id, id) : null,
  ])
  const car = row?.in_stock ? ShowroomService.presentVehicle(business, row) : null
  const content: PageContent = {
    store_id: business._id,
    store: ShowroomService.presentStore(business),
    stock: { ...stock, items: stock.items.map(asCard) },
    search,
    price_steps,
    vehicle: id ? { id, car } : null,
  }
  const missing = page === NO_PAGE || (id && !car && !form)
  return { status: missing ? (row ? 410 : 404) : 200, text: (await renderer()).renderPage(page, content) }
}

/** A page of a storefront as HTML. A car that was sold or deleted answers 410, and one that never was 404. */
export const page = (businessId: string, asked: Address): Promise<CachedResponse> => {
  const known = OTHER_PAGES.includes(asked.path) || CAR_PAGE.test(asked.path)
  const address = asked.path === '/' ? asked : { path: known ? asked.path : NO_PAGE, search: WHOLE_STOCK }
  return cachedResponse(businessId, `page ${JSON.stringify(address)}`, (business) => write(business, address))
}

/** The HTML for an address that names no dealer. */
export const noStore = async (language: Language): Promise<string> => (await renderer()).renderNoStore(language)
