import { type Story, storyApi } from '@forecourt/contract'
import { dayRange } from '@forecourt/rules'
import { useEffect } from 'react'
import { useBusiness } from '@/stores/session'
import { type Pages, usePages } from './useApi'

/** Every Story of some days in the business's zone, however many pages that takes. */
export const useStoriesBetween = (
  firstDate: string,
  days: number,
  filter: Partial<Pick<Story, 'state'>> = {},
): Pages<Story> => {
  const { from, to } = dayRange(firstDate, useBusiness().time_zone, days)
  const stories = usePages(storyApi.list, {
    query: { ...filter, from: from.toISOString(), to: to.toISOString(), limit: 100 },
  })
  const { hasNextPage, isFetching, isError, fetchNextPage } = stories
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage()
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage])
  // Its list shows one day, but the days' counts need every page fresh.
  return { ...stories, inView: { current: null } }
}
