import { useEffect, useEffectEvent } from 'react'
import { followMerge } from '@/services/mergedLeads'
import { useLiveEvent } from './useLiveEvent'

/**
 * Tells a screen that was opened for the lead `id` which lead it has been merged into. It learns that from the live
 * event, or else from `answeredId`: asked for a merged lead, the server answers with the one that stayed.
 */
export const useMergedLead = (id: string, answeredId: string | undefined, onMerged: (keptId: string) => void): void => {
  const follow = useEffectEvent((keptId: string) => {
    followMerge(id, keptId)
    onMerged(keptId)
  })

  useLiveEvent('lead.removed', (gone) => gone.id === id && gone.merged_into && onMerged(gone.merged_into))
  useEffect(() => {
    if (answeredId && answeredId !== id) {
      follow(answeredId)
    }
  }, [id, answeredId])
}
