import type { Page, PublicVehicle, Store, storefrontApi } from '@forecourt/contract'
import { type ApiError, call } from './api'

/** A page of the cars for sale. */
export const list = (store: Store, q: string, cursor: string): Promise<Page<PublicVehicle>> =>
  call<typeof storefrontApi.vehicles>(
    store,
    { method: 'get', path: '/public/{slug}/vehicles' },
    { query: { q, cursor } },
  )

/** One car; null when it is not for sale. */
export const read = (store: Store, id: string): Promise<PublicVehicle | null> =>
  call<typeof storefrontApi.vehicle>(store, { method: 'get', path: '/public/{slug}/vehicles/{id}' }, { id }).catch(
    (error: ApiError) => (error.status === 404 ? null : Promise.reject(error)),
  )
