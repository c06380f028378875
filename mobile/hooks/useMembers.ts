import { type Member, teamApi } from '@forecourt/contract'
import { useEffect } from 'react'
import { usePages } from './useApi'

/** The whole team, for choosing or naming a seller. */
export const useMembers = (): Member[] => {
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = usePages(teamApi.list, { query: { limit: 100 } })
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage()
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage])
  return items
}
