import { leadApi } from '@forecourt/contract'
import { useRead } from '@/hooks/useApi'
import { useOutbox } from '@/hooks/useOutbox'
import { leadOutbox, type UnsentLead } from '@/services/leadOutbox'
import type { OutboxEntry } from '@/stores/outbox'

/** The queued entry of a lead that the server does not have yet. */
export const useUnsentLead = (id: string | undefined): OutboxEntry<UnsentLead> | undefined => {
  const entry = useOutbox(leadOutbox).find(({ payload }) => payload.id === id)
  // An entry stays queued until the lists have been read again, but the server's answer is cached before that.
  const answered = useRead(leadApi.read, { params: { id: id ?? '' } }, { enabled: false }).data
  return answered ? undefined : entry
}
