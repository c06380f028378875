import { type Lead, leadApi, type Route } from '@forecourt/contract'
import { isOpenStage } from '@forecourt/rules'
import { useEffect, useRef } from 'react'
import type { ApiError } from '@/services/ApiError'
import { forget } from '@/services/cache'
import * as LeadService from '@/services/LeadService'
import { useBoard } from '@/stores/board'
import { useRead, useWrite } from './useApi'

interface LeadQuery {
  data: Lead | undefined
  error: ApiError | null
  refetch: () => unknown
}

/** One lead: from any cached list until its own answer comes, and in the open stage that it is being moved to. */
export const useLead = (id: string): LeadQuery => {
  const { data, error, refetch } = useRead(leadApi.read, { params: { id } })
  const movingTo = useBoard(({ moves }) => moves.find((move) => move.lead.id === id && !move.acceptedAt)?.to)
  const gone = error?.isGone

  // A device that was offline missed the event that removes this lead from its lists, so it is removed here. That
  // reads the lead again, which would loop without the ref.
  const forgotten = useRef<string>(undefined)
  useEffect(() => {
    if (gone && forgotten.current !== id) {
      forgotten.current = id
      void forget(id)
    }
  }, [gone, id])

  const lead = gone ? undefined : (data ?? LeadService.listed().find((listed) => listed.id === id))
  // Moves into and out of Won and Lost ask questions first, so they show only once they are made.
  const isMoving = lead && movingTo && isOpenStage(movingTo) && isOpenStage(lead.stage)
  return { data: isMoving ? { ...lead, stage: movingTo } : lead, error, refetch }
}

/** `useWrite` for a route that answers with the lead, which then shows without waiting for a read. */
export const useLeadWrite = <R extends Route & Pick<typeof leadApi.read, 'response'>>(
  route: R,
): ReturnType<typeof useWrite<R>> =>
  useWrite(route, { refreshes: LeadService.LEAD_AREAS, onSuccess: (lead) => LeadService.remember(lead as Lead) })
