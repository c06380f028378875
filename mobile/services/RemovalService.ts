import { MOST_REMOVAL_IDS, type Removal, removalApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { draftedThreads, dropDraft } from '@/stores/messageDrafts'
import { currentMemberId } from '@/stores/session'
import { toastError } from '@/utils/toast'
import { call } from './api'
import { forget } from './cache'
import { cachedLeadIds, isServerId } from './heldLeads'
import { followMerge } from './mergedLeads'
import * as OutboxService from './OutboxService'

const dropUnsentWork = (leadId: string): void => {
  dropDraft(currentMemberId() ?? '', leadId)
  const entries = OutboxService.unsent().filter((entry) => OutboxService.leadOf(entry) === leadId)
  entries.forEach(({ id }) => OutboxService.discard(id))
  if (entries.length > 0) {
    toastError(t('common.unsentRemoved'))
  }
}

/**
 * Clears the device of leads that the member may no longer see. Their reminders go when the follow-ups are read again.
 */
export const removeLeads = (removals: Removal[]): void => {
  for (const { id, merged_into } of removals) {
    if (merged_into) {
      followMerge(id, merged_into)
    } else {
      dropUnsentWork(id)
    }
  }
  void forget(...removals.map(({ id }) => id))
}

const heldIds = (): string[] => {
  const queued = OutboxService.unsent().map(OutboxService.leadOf)
  const drafted = draftedThreads(currentMemberId() ?? '')
  const held = [...new Set([...cachedLeadIds(), ...queued, ...drafted])].filter(isServerId)
  // The server cannot know a lead that is itself still in the outbox.
  const notSentYet = OutboxService.unsent().map(OutboxService.newLeadOf)
  return held.filter((id) => !notSentYet.includes(id))
}

let due = false

/** Notes that removals may have been missed, as at the start and whenever the live events were cut off. */
export const markMissed = (): void => {
  due = true
}

/** Asks the server which of the device's leads are gone, if any may have been missed. After a failure it stays due. */
export const catchUp = async (): Promise<void> => {
  if (!due) {
    return
  }
  due = false
  try {
    const ids = heldIds()
    while (ids.length > 0) {
      const { items } = await call(removalApi.check, { body: { ids: ids.splice(0, MOST_REMOVAL_IDS) } })
      if (items.length > 0) {
        removeLeads(items)
      }
    }
  } catch {
    due = true
  }
}
