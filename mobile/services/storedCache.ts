import { API, leadApi } from '@forecourt/contract'
import { BOARD_CLOSED_DAYS } from '@forecourt/rules'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { hashKey, type InfiniteData } from '@tanstack/react-query'
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { addMissingFields } from '@/utils/olderShapes'
import { KEPT_FOR, keyOf, queryClient } from './cache'

type StoredQuery = PersistedClient['clientState']['queries'][number]

/** Android cannot read back a stored value of over 2 MB. */
const MOST_STORED_CHARACTERS = 1_200_000
const MOST_STORED_PAGES = 4
/** Stamped on the stored cache. A cache with another stamp is upgraded before any screen sees it. */
const WRITTEN_BY = `${Constants.expoConfig?.version}, format 2`

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, MOST_STORED_PAGES),
  pageParams: pageParams.slice(0, MOST_STORED_PAGES),
})

/** An answer as text, marked as old so that it is read again once shown. */
const textOf = ({ state, ...query }: StoredQuery): string => {
  const data = query.queryKey[2] === 'pages' ? firstPages(state.data as InfiniteData<unknown>) : state.data
  return JSON.stringify({
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  })
}

/** Keeps the newest answers that fit. */
const serialize = ({ buster, timestamp, clientState }: PersistedClient): string => {
  const newestFirst = [...clientState.queries].sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
  const kept: string[] = []
  let room = MOST_STORED_CHARACTERS
  for (const text of newestFirst.map(textOf)) {
    if (text.length < room) {
      kept.push(text)
      room -= text.length
    }
  }
  // Joined by hand, since turning a megabyte into text a second time would drop frames.
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${kept.join()}]}}`
}

/** The server's answers within a stored query: its pages, a list that was read whole, or the one answer. */
const answersOf = ({ queryKey, state: { data } }: StoredQuery): object[] => {
  if (queryKey[2] === 'pages') {
    return (data as InfiniteData<object>).pages
  }
  return [Array.isArray(data) ? { items: data, next_cursor: null } : (data as object)]
}

/** Brings a query up to today's contract, and says whether that was possible. */
const upgrade = (query: StoredQuery): boolean => {
  const [area, path] = query.queryKey as string[]
  const routes = Object.values(API[area ?? ''] ?? {})
  const schema = routes.find((route) => route.method === 'get' && route.path === path)?.response
  return schema !== undefined && answersOf(query).every((answer) => addMissingFields(schema, answer))
}

/** The first release asked for the board without `closed_days`, so its stored board lies under another key. */
const withTodaysKey = (query: StoredQuery): StoredQuery => {
  if (query.queryHash !== hashKey(keyOf(leadApi.board, { query: {} }))) {
    return query
  }
  const queryKey = keyOf(leadApi.board, { query: { closed_days: BOARD_CLOSED_DAYS } })
  return { ...query, queryKey, queryHash: hashKey(queryKey) }
}

const deserialize = (text: string): PersistedClient => {
  const stored: PersistedClient = JSON.parse(text)
  if (stored.buster === WRITTEN_BY) {
    return stored
  }
  // An older version's notices do not say which lead they name, so they could not be removed with it.
  const queries = stored.clientState.queries.filter((query) => query.queryKey[0] !== 'notifications' && upgrade(query))
  return { ...stored, buster: WRITTEN_BY, clientState: { mutations: [], queries: queries.map(withTodaysKey) } }
}

/** How the cache outlives a restart, and an upgrade of the app. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'forecourt.cache', serialize, deserialize }),
  maxAge: KEPT_FOR,
  buster: WRITTEN_BY,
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
