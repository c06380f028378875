import { useCallback, useLayoutEffect, useRef } from 'react'
import type { ViewToken } from 'react-native'
import { type HeldPage, holdsAny } from '@/services/pages'
import type { Pages } from './useApi'

interface ScrollPaging {
  onEndReached: () => void
  onViewableItemsChanged: (change: { viewableItems: ViewToken<{ id: string }>[] }) => void
}

/**
 * The props with which a FlatList reads its pages as they come into view.
 * It never interrupts a read, which would lose a refresh.
 */
export const useScrollPaging = (query: Omit<Pages<unknown>, 'items'>): ScrollPaging => {
  const latest = useRef(query)
  const wantsMore = useRef(false)

  const catchUp = useCallback((): void => {
    const { data, inView, isFetching, isError, refetch, fetchNextPage } = latest.current
    if (isFetching || isError) {
      return
    }
    if (data?.pages.some((page) => page.outdated && holdsAny(page as HeldPage, inView.current ?? []))) {
      void refetch({ cancelRefetch: false })
    } else if (wantsMore.current) {
      wantsMore.current = false
      void fetchNextPage({ cancelRefetch: false })
    }
  }, [])

  useLayoutEffect(() => {
    latest.current = query
    query.inView.current ??= []
    catchUp()
  })

  return {
    onEndReached: () => {
      wantsMore.current = query.hasNextPage
      catchUp()
    },
    onViewableItemsChanged: useCallback(
      ({ viewableItems }) => {
        // In a browser, a list under another screen has no rows in view, though it keeps its place.
        if (viewableItems.length > 0) {
          latest.current.inView.current = viewableItems.map(({ item }) => item.id)
          catchUp()
        }
      },
      [catchUp],
    ),
  }
}
