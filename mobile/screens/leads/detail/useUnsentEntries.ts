import type { Activity } from '@forecourt/contract'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { followUpOutbox, type UnsentFollowUp } from '@/services/followUpOutbox'
import { noteOutbox, type UnsentNote } from '@/services/noteOutbox'
import type { OutboxEntry } from '@/stores/outbox'

export type UnsentActivity = OutboxEntry<Omit<UnsentNote, 'kind'> & { kind: Activity['kind'] }>

/** A finished task or a logged call, as the entry that it will put on the timeline. */
const outcomesOf = ({ payload, ...entry }: OutboxEntry<UnsentFollowUp>): UnsentActivity[] => {
  if (payload.action !== 'finish') {
    return []
  }
  const { kind = 'follow_up', outcome, written_at } = payload.body
  const body = outcome ?? t(kind === 'call' ? 'followUps.called' : 'followUps.done')
  return [{ ...entry, payload: { leadId: payload.leadId, kind, body, written_at } }]
}

/** What this device has yet to add to a lead's timeline, newest first. */
export const useUnsentEntries = (leadId: string, activities: Activity[] = []): UnsentActivity[] => {
  const notes: UnsentActivity[] = useOutbox(noteOutbox)
  const outcomes = useOutbox(followUpOutbox).flatMap(outcomesOf)
  // The timeline is read again before a sent entry leaves the outbox, so for a moment both have it.
  const isListed = ({ payload }: UnsentActivity): boolean =>
    activities.some(
      ({ kind, body, created_at }) =>
        created_at === payload.written_at && kind === payload.kind && body.includes(payload.body),
    )

  return [...notes, ...outcomes]
    .filter((entry) => entry.payload.leadId === leadId && !isListed(entry))
    .sort((one, other) => one.createdAt.localeCompare(other.createdAt))
    .reverse()
}
