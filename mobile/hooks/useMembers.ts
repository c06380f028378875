import { type Member, teamApi } from '@forecourt/contract'
import { MINUTE } from '@forecourt/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { keyOf } from '@/services/cache'

const NOBODY: Member[] = []

const readFrom = async (cursor?: string): Promise<Member[]> => {
  const { items, next_cursor } = await call(teamApi.list, { query: { limit: 100, cursor } })
  return next_cursor ? [...items, ...(await readFrom(next_cursor))] : items
}

// Every lead's card asks, so scrolling must not read it again; a live event says when it changes.
const TEAM = { queryKey: [...keyOf(teamApi.list), 'whole'], queryFn: () => readFrom(), staleTime: 10 * MINUTE }

/** The whole team, for choosing or naming a seller. */
export const useMembers = (): Member[] => useQuery(TEAM).data ?? NOBODY
