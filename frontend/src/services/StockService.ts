import type { PublicStock, PublicVehicle, QueryInput, Store, storefrontApi } from '@forecourt/contract'
import type { StockSearch } from '@forecourt/rules'
import { type ApiError, call } from './api'

type ListRoute = typeof storefrontApi.vehicles

/** A list of the cars for sale, one page longer than the one held. */
export const listMore = async (store: Store, search: StockSearch, held?: PublicStock): Promise<PublicStock> => {
  const query = { ...search, cursor: held?.next_cursor ?? search.cursor } as QueryInput<ListRoute>
  const page = await call<ListRoute>(store, { method: 'get', path: '/public/{slug}/vehicles' }, { query })
  // A car whose price changed between two pages can be on both.
  const earlier = held?.items.filter(({ id }) => !page.items.some((car) => car.id === id)) ?? []
  return { ...page, items: [...earlier, ...page.items] }
}

/** A list as it is now, to at least the length that the visitor has before them. */
export const listAgain = async (store: Store, search: StockSearch, length: number): Promise<PublicStock> => {
  let list = await listMore(store, search)
  while (list.next_cursor && list.items.length < length) {
    list = await listMore(store, search, list)
  }
  return list
}

/** One car; null when it is not for sale. */
export const read = (store: Store, id: string): Promise<PublicVehicle | null> =>
  call<typeof storefrontApi.vehicle>(store, { method: 'get', path: '/public/{slug}/vehicles/{id}' }, { id }).catch(
    (error: ApiError) => (error.status === 404 ? null : Promise.reject(error)),
  )
