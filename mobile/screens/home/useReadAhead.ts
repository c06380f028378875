import { activityApi, leadApi, leadSourceApi, savedReplyApi, vehicleApi } from '@forecourt/contract'
import { BOARD_CLOSED_DAYS, MINUTE } from '@forecourt/rules'
import { useEffect } from 'react'
import { readAhead, readFirstPage } from '@/hooks/useApi'
import { useOnline } from '@/hooks/useOnline'
import { useServerNow } from '@/hooks/useServerNow'
import { useMember } from '@/stores/session'

/** Milliseconds to wait, so that reading ahead does not slow the first drawing of Home. */
const PAUSE = 3000
const EVERY = 10 * MINUTE
const OWN_LEADS = 100

const useWhenIdle = (read: (subject: string) => unknown, subject: string): void => {
  const online = useOnline()
  const round = Math.floor(useServerNow().getTime() / EVERY)
  useEffect(() => {
    const timer = online ? setTimeout(() => read(subject), PAUSE) : undefined
    return () => clearTimeout(timer)
  }, [read, subject, online, round])
}

const readLists = (memberId: string): Promise<unknown> =>
  Promise.all([
    readAhead(leadApi.board, { query: { closed_days: BOARD_CLOSED_DAYS } }, EVERY),
    readAhead(leadApi.list, { query: { assigned_member_id: memberId, limit: OWN_LEADS } }, EVERY),
    readAhead(savedReplyApi.list, {}, EVERY),
    readAhead(leadSourceApi.list, {}, EVERY),
    readFirstPage(vehicleApi.list, { query: {} }, EVERY),
  ])

const readTimelines = (leadIds: string): Promise<unknown> =>
  Promise.all(
    leadIds
      .split(',')
      .filter(Boolean)
      .map((id) => readFirstPage(activityApi.list, { params: { id } }, EVERY)),
  )

/**
 * Caches what a seller needs offline: the board, their leads, the stock, and the timelines of the leads that are
 * due.
 */
export const useReadAhead = (dueIds: string[]): void => {
  useWhenIdle(readLists, useMember().id)
  useWhenIdle(readTimelines, dueIds.join())
}
