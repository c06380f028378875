import { type PaymentTerms, storyApi, type StorySuggestion } from '@forecourt/contract'
import { type StoryTimeFault, storyTimeFault } from '@forecourt/rules'
import { useState } from 'react'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import type { ApiError } from '@/services/ApiError'

/** One Story of a plan, as it was suggested or as the dealer has edited it. */
export interface Suggestion extends Omit<StorySuggestion, 'reason' | 'template'> {
  /** The time that it was suggested for, which names it however it is edited. */
  slot: string
  reason: StorySuggestion['reason'] | 'your_pick'
  dropped?: boolean
  /** Why its time cannot be scheduled. */
  fault: StoryTimeFault | null
}

export interface Plan {
  /** For a `QueryView`. */
  query: { data: Suggestion[] | undefined; error: ApiError | null; refetch: () => unknown }
  /** The server would now suggest something else. */
  outdated: boolean
  edited: boolean
  planAgain: () => Promise<void>
  edit: (suggestion: Suggestion) => void
  /** Sets the terms of every Monthly payment. */
  setTerms: (terms: PaymentTerms) => void
}

const outline = (items: StorySuggestion[]): string =>
  items.map(({ vehicle, scheduled_at }) => `${vehicle.id} ${scheduled_at}`).join()

/** A plan under review. It stays as it first arrived, whatever colleagues do, until the dealer asks for another. */
export const usePlan = (channelIds: string[], from: string | undefined, days: number): Plan => {
  const { now } = useFormat()
  const query = { channel_ids: channelIds.join(), from, days }
  const latest = useRead(storyApi.suggest, { query }, { enabled: channelIds.length > 0, fleeting: true })
  const asked = JSON.stringify(query)
  const [held, setHeld] = useState<{ asked: string; items: StorySuggestion[] }>()
  // Kept by slot, so that the dealer's choices outlast a new plan.
  const [edits, setEdits] = useState<Record<string, Suggestion>>({})
  const [terms, setTerms] = useState<PaymentTerms>()
  if (held?.asked !== asked && latest.data && !latest.isFetching) {
    setHeld({ asked, items: latest.data.items })
  }

  const items = held?.asked === asked ? held.items : undefined
  const suggestions = items?.map((item): Suggestion => {
    const slot = item.scheduled_at
    const current = edits[slot] ?? item
    const design = { ...current.design, payment: terms ?? current.design.payment }
    return { ...current, slot, design, fault: storyTimeFault(new Date(current.scheduled_at), now) }
  })
  const planAgain = async (): Promise<void> => {
    const { data } = await latest.refetch()
    setHeld(data && { asked, items: data.items })
  }

  return {
    query: { data: suggestions, error: latest.error, refetch: latest.refetch },
    outdated: Boolean(items && latest.data && outline(items) !== outline(latest.data.items)),
    edited: Object.keys(edits).length > 0,
    planAgain,
    edit: (suggestion) => setEdits((before) => ({ ...before, [suggestion.slot]: suggestion })),
    setTerms,
  }
}
