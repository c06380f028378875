import { API, type Route } from '@forecourt/contract'
import { DAY } from '@forecourt/rules'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { type InfiniteData, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query'
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import type { Answer, Input } from './api'
import type { ApiError } from './ApiError'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError
  }
}

/** One of the contract's groups of routes, such as `leadApi`. */
export type Area = Record<string, Route>

const KEPT_FOR = 14 * DAY
/** Android cannot read back a stored value of over 2 MB. */
const MOST_STORED_CHARACTERS = 1_200_000
const MOST_STORED_PAGES = 4

const areaNames = new Map<Area | Route, string>(
  Object.entries(API).flatMap(([name, area]) => [area, ...Object.values(area)].map((part) => [part, name] as const)),
)

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (error.isGone) {
        query.setState({ data: undefined })
      }
    },
  }),
  // Every call is tried even when the app seems offline, since an answer is how it learns otherwise. Retries are axios's.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 5000, gcTime: KEPT_FOR },
    mutations: { networkMode: 'always' },
  },
})

/** Where a route's answer is cached: under its area, so that one change refreshes all that may show it. */
export const keyOf = <R extends Route>(route: R, input?: Input<R>, shape: 'one' | 'pages' = 'one'): QueryKey => [
  areaNames.get(route),
  route.path,
  shape,
  input ?? {},
]

/** Marks areas as changed (a route stands for its area), and resolves once what is on screen has been read again. */
export const refresh = async (...areas: (Area | Route)[]): Promise<void> => {
  const names = new Set<unknown>(areas.map((area) => areaNames.get(area)))
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.has(queryKey[0]) })
}

/** Changes what `useRead` holds for a route, ahead of the server's answer. */
export const setCached = <R extends Route>(
  route: R,
  input: Input<R>,
  change: (held: Answer<R> | undefined) => Answer<R> | undefined,
): void => {
  queryClient.setQueryData<Answer<R> | undefined, QueryKey, Answer<R> | undefined>(keyOf(route, input), change)
}

/** Drops every cached answer that mentions an id. */
export const forget = (id: string): Promise<void> =>
  queryClient.resetQueries({ predicate: ({ queryKey, state }) => JSON.stringify([queryKey, state.data]).includes(id) })

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, MOST_STORED_PAGES),
  pageParams: pageParams.slice(0, MOST_STORED_PAGES),
})

/** Keeps the newest answers that fit, each marked as old so that it is read again once shown. */
const serialize = (client: PersistedClient): string => {
  let room = MOST_STORED_CHARACTERS
  const queries = [...client.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map(({ state, ...query }) => {
      const data = query.queryKey[2] === 'pages' ? firstPages(state.data as InfiniteData<unknown>) : state.data
      return JSON.stringify({
        ...query,
        state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
      })
    })
    .filter(({ length }) => {
      const fits = length < room
      room -= fits ? length : 0
      return fits
    })
  // Joined by hand, since turning a megabyte into text a second time would drop frames.
  return `{"buster":${JSON.stringify(client.buster)},"timestamp":${client.timestamp},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'forecourt.cache', serialize }),
  maxAge: KEPT_FOR,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
    shouldDehydrateMutation: () => false,
  },
}

/** Empties the cache, in memory and on the device. */
export const clearCache = async (): Promise<void> => {
  queryClient.clear()
  await persistOptions.persister.removeClient()
}
