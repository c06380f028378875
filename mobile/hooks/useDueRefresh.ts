import { leadApi, reportApi } from '@forecourt/contract'
import { useEffect, useRef } from 'react'
import { useRead } from './useApi'
import { useFormat } from './useFormat'
import { refresh } from '@/services/cache'

/**
 * Reads the lists and counts again when the next follow-up comes due or the day changes: time passing sends no event.
 */
export const useDueRefresh = (): void => {
  const { now, today } = useFormat()
  const next = useRead(leadApi.list, { query: { due: 'today', limit: 1 } }).data?.items[0]?.next_action_at
  const passed = next && new Date(next) < now ? next : null
  const day = useRef(today)

  useEffect(() => {
    if (passed || day.current !== today) {
      day.current = today
      void refresh(leadApi, reportApi)
    }
  }, [passed, today])
}
