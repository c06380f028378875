import { type Lead, leadApi, type Page } from '@forecourt/contract'
import { useRead } from '@/hooks/useApi'
import type { ApiError } from '@/services/ApiError'

const SHOWN = 4

export interface DueLeads {
  overdue: Page<Lead> | undefined
  today: Page<Lead> | undefined
  late: Lead[]
  coming: Lead[]
  error: ApiError | null
}

/** The first few follow-ups that are overdue, and of the rest of today's, except those that Home shows already. */
export const useDueLeads = (exceptIds: string[]): DueLeads => {
  const { data: overdue, error } = useRead(leadApi.list, { query: { due: 'overdue', limit: SHOWN } })
  const { data: today, error: todayError } = useRead(leadApi.list, { query: { due: 'today', limit: SHOWN } })
  const late = overdue?.items.filter(({ id }) => !exceptIds.includes(id)) ?? []
  const shownIds = [...exceptIds, ...late.map(({ id }) => id)]
  // The lists are two requests, so a follow-up that has just come due can be in both.
  return {
    overdue,
    today,
    error: error ?? todayError,
    late,
    coming: today?.items.filter(({ id }) => !shownIds.includes(id)) ?? [],
  }
}
