import { leadBulkApi, MOST_BULK_LEADS } from '@forecourt/contract'
import { useCallback, useState } from 'react'
import type { LeadListFilter } from '@/hooks/useLeadPages'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { toast, toastError } from '@/utils/toast'

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null
  start: () => void
  toggle: (id: string) => void
  /** Selects all that match the list, loaded or not. */
  selectAll: () => Promise<void>
  end: () => void
}

/** The leads that are ticked in a list. Another list drops them, so that nothing out of view is changed. */
export const useSelection = (filter: LeadListFilter | null): Selection => {
  const list = JSON.stringify(filter)
  const [held, setHeld] = useState<{ list: string; ids: Set<string> } | null>(null)
  if (held && held.list !== list) {
    setHeld(null)
  }

  const toggle = useCallback(
    (id: string) =>
      setHeld((before) => {
        const ids = new Set(before?.ids)
        if (ids.has(id)) {
          ids.delete(id)
        } else {
          ids.add(id)
        }
        return { list, ids }
      }),
    [list],
  )

  const selectAll = async (): Promise<void> => {
    try {
      const { ids, has_more } = await call(leadBulkApi.matching, { query: filter ?? {} })
      setHeld({ list, ids: new Set(ids) })
      if (has_more) {
        toast(t('teamwork.firstOnly', { count: MOST_BULK_LEADS }))
      }
    } catch (error) {
      toastError(error)
    }
  }

  return {
    ids: held?.ids ?? null,
    start: () => setHeld({ list, ids: new Set() }),
    toggle,
    selectAll,
    end: () => setHeld(null),
  }
}
