import type { Page, ResponseOf, Route } from '@forecourt/contract'
import { MINUTE } from '@forecourt/rules'
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { createContext, type RefObject, use, useMemo, useRef } from 'react'
import { t } from '@/lang/i18n'
import { type Answer, type AnyInput, call, type Input } from '@/services/api'
import type { ApiError } from '@/services/ApiError'
import { type Area, keyOf, queryClient, refresh } from '@/services/cache'
import { fulfil, newIntention } from '@/services/intention'
import { type HeldPage, isNearView, rowsOf } from '@/services/pages'
import { whileSaving } from '@/stores/saves'
import { toast, toastError } from '@/utils/toast'
import { useScreenKey } from './useSaving'

interface ReadOptions {
  enabled?: boolean
  /** Shows the last answer while the next loads, for searches and filters. */
  keepPrevious?: boolean
  /** The answer is not stored for offline use. That is always so for searches and POSTs. */
  fleeting?: boolean
}

/** While it is false, the reads under it keep their last answers and ask for no new ones. */
export const Watching = createContext(true)

const lifetimeOf = (route: Route, input: unknown, fleeting?: boolean) =>
  fleeting || route.method !== 'get' || (input as AnyInput | undefined)?.query?.q
    ? { gcTime: MINUTE, meta: { fleeting: true } }
    : {}

const useQueryOptions = (route: Route, input: unknown, { enabled = true, keepPrevious, fleeting }: ReadOptions) => ({
  // `subscribed: false` would also stop the requests, but the screen would then keep showing a lead
  // dropped from the cache.
  enabled: use(Watching) && enabled,
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  ...lifetimeOf(route, input, fleeting),
})

/** Reads an answer before `useRead` asks for it, unless the one held is younger than `staleTime`. */
export const readAhead = <R extends Route>(route: R, input: Input<R>, staleTime: number): Promise<void> =>
  queryClient.prefetchQuery({
    queryKey: keyOf(route, input),
    queryFn: () => call(route, input),
    staleTime,
    ...lifetimeOf(route, input),
  })

/** A route's answer: from the cache at once, then from the server. */
export const useRead = <R extends Route>(
  route: R,
  input?: Input<R>,
  options: ReadOptions = {},
): UseQueryResult<Answer<R>> =>
  useQuery({
    queryKey: keyOf(route, input),
    queryFn: ({ signal }): Promise<unknown> => call(route, input, { signal }),
    ...useQueryOptions(route, input, options),
  }) as UseQueryResult<Answer<R>>

type ItemOf<R extends Route> = ResponseOf<R> extends { items: (infer Item)[] } ? Item : never

/** A paged list, with the rows loaded so far in `items`. */
export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<HeldPage<Item>>> & {
  items: Item[]
  /** The ids of the rows in view, which `useScrollPaging` keeps. While it is null, a refresh reads every page. */
  inView: RefObject<string[] | null>
}

const pageOptions = <R extends Route>(route: R, input: Input<R> | undefined, inView: RefObject<string[] | null>) => {
  const parts = (input ?? {}) as AnyInput
  return infiniteQueryOptions({
    queryKey: keyOf(route, input, 'pages'),
    queryFn: async ({ client, queryKey, pageParam: { place, cursor }, signal }): Promise<HeldPage> => {
      const held = client.getQueryData<InfiniteData<HeldPage>>(queryKey)?.pages ?? []
      return held[place] && inView.current && !isNearView(held, place, inView.current)
        ? { ...held[place], outdated: true }
        : (call(route, { ...parts, query: { ...parts.query, cursor } } as Input<R>, { signal }) as Promise<Page<never>>)
    },
    initialPageParam: { place: 0, cursor: parts.query?.cursor },
    getNextPageParam: ({ next_cursor: cursor }, pages) => (cursor ? { place: pages.length, cursor } : null),
  })
}

/**
 * Reads the first page of a list before `usePages` asks for it.
 * One that is on a screen keeps itself fresh, and is left alone.
 */
export const readFirstPage = async <R extends Route>(route: R, input: Input<R>, staleTime: number): Promise<void> => {
  const options = pageOptions(route, input, { current: null })
  if (!queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive()) {
    await queryClient.prefetchInfiniteQuery({ ...options, pages: 1, staleTime })
  }
}

/** A paged route's rows, for `PagedList`. */
export const usePages = <R extends Route>(route: R, input?: Input<R>, options: ReadOptions = {}): Pages<ItemOf<R>> => {
  const inView = useRef<string[]>(null)
  const query = useInfiniteQuery({ ...pageOptions(route, input, inView), ...useQueryOptions(route, input, options) })
  const items = useMemo(() => rowsOf(query.data?.pages ?? []), [query.data])
  return { ...query, items, inView } as Pages<ItemOf<R>>
}

interface WriteOptions<R extends Route> {
  /** Areas to read again, besides the route's own. */
  refreshes?: Area[]
  /**
   * For a form that creates something: after a lost answer, the next tap creates nothing more, even if the form's
   * values have changed meanwhile. Without it, only a tap with the same values is safe.
   */
  once?: boolean
  /** The user did not ask for this write, so it does not lock the screen's fields. */
  background?: boolean
  /** A toast for when it worked. */
  success?: string
  onSuccess?: (answer: Answer<R>, input: Input<R>) => unknown
  /** Answer true for an error that the screen shows itself; any other becomes a toast. */
  onError?: (error: ApiError, input: Input<R>) => unknown
}

/** A write that needs a connection: `write.mutate({ params, body })`. */
export const useWrite = <R extends Route>(
  route: R,
  options: WriteOptions<R> = {},
): UseMutationResult<Answer<R>, ApiError, Input<R>> => {
  const screenKey = useScreenKey()
  const intention = useRef(newIntention<R>())
  const byEarlierTry = useRef(false)

  const send = async (input: Input<R>): Promise<Answer<R>> => {
    if (!options.once) {
      return call(route, input)
    }
    const fulfilled = await fulfil(intention.current, route, input)
    intention.current = newIntention()
    byEarlierTry.current = fulfilled.byEarlierTry
    return fulfilled.answer
  }

  return useMutation({
    mutationFn: (input: Input<R>): Promise<Answer<R>> =>
      options.background ? send(input) : whileSaving(screenKey, () => send(input)),
    onSuccess: async (answer, input) => {
      if (options.success) {
        toast(options.success)
      }
      await options.onSuccess?.(answer, input)
      if (byEarlierTry.current) {
        toast(t('common.earlierTryArrived'))
      }
    },
    onError: (error, input) => {
      if (options.onError?.(error, input) !== true) {
        toastError(error)
      }
    },
    onSettled: (_answer, error) => {
      // A conflict means that the screen was out of date.
      if (!error || error.status === 409 || error.isGone) {
        void refresh(route, ...(options.refreshes ?? []))
      }
    },
  })
}
