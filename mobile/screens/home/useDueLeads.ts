import { type Lead, leadApi, type Page } from '@forecourt/contract'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/hooks/useApi'

const SHOWN = 4

export interface DueLeads {
  overdue: UseQueryResult<Page<Lead>>
  today: Page<Lead> | undefined
  late: Lead[]
  coming: Lead[]
}

/** The first few follow-ups that are overdue, and of the rest of today's. */
export const useDueLeads = (): DueLeads => {
  const overdue = useRead(leadApi.list, { query: { due: 'overdue', limit: SHOWN } })
  const today = useRead(leadApi.list, { query: { due: 'today', limit: SHOWN } }).data
  const late = overdue.data?.items ?? []
  // The two lists are read apart, so a follow-up that has just come due can be in both.
  return { overdue, today, late, coming: today?.items.filter(({ id }) => !late.some((lead) => lead.id === id)) ?? [] }
}
