import type { BusinessRow } from '@/models/Business'
import * as BusinessService from '@/services/accounts/BusinessService'
import { cachedResponse, type CachedResponse } from './responseCache'
import * as ShowroomService from './ShowroomService'

const asJson = async (slug: string, key: string, load: (business: BusinessRow) => unknown): Promise<CachedResponse> =>
  cachedResponse((await BusinessService.bySlug(slug))._id, key, async (business) => ({
    text: JSON.stringify(await load(business)),
  }))

/** A dealer's public details. */
export const store = (slug: string): Promise<CachedResponse> => asJson(slug, 'store', ShowroomService.presentStore)

/** A page of the cars for sale. */
export const vehicles = (slug: string, query: ShowroomService.StockQuery): Promise<CachedResponse> =>
  asJson(slug, `vehicles ${JSON.stringify(query)}`, (business) => ShowroomService.list(business, query))

/** One car for sale. */
export const vehicle = (slug: string, id: string): Promise<CachedResponse> =>
  asJson(slug, `vehicle ${id}`, (business) => ShowroomService.read(business, id))
