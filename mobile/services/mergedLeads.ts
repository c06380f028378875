import { draftKey, keepDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { currentMemberId } from '@/stores/session'

/**
 * Moves a half-written reply from a lead that was merged away to the one that stayed.
 * Queued writes need no change: the server takes the old id to mean the merged lead.
 */
export const followMerge = (goneId: string, keptId: string): void => {
  const memberId = currentMemberId() ?? ''
  const goneKey = draftKey(memberId, goneId)
  const keptKey = draftKey(memberId, keptId)
  const { [goneKey]: gone, [keptKey]: kept } = useMessageDrafts.getState().drafts
  if (gone) {
    const text = kept ? `${kept.text}\n\n${gone.text}` : gone.text
    keepDraft(keptKey, { ...gone, ...kept, text })
    keepDraft(goneKey, { text: '' })
  }
}
