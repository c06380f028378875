import { DAY } from '@forecourt/rules'
import { QueryCache, QueryClient } from '@tanstack/react-query'
import type { ApiError } from './ApiError'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError
  }
}

/** How long an answer is kept for reading offline. */
export const KEPT_FOR = 14 * DAY

/** Apart from cache.ts, which brings the whole contract with it, so that Sign in loads without that. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (error.isGone) {
        query.setState({ data: undefined })
      }
    },
  }),
  // Every call is tried even when the app seems offline, since an answer is how it learns otherwise.
  // Retries are axios's.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 5000, gcTime: KEPT_FOR },
    mutations: { networkMode: 'always' },
  },
})
