import { useShallow } from 'zustand/react/shallow'
import type { OutboxKind } from '@/services/OutboxService'
import { type OutboxEntry, useOutboxStore } from '@/stores/outbox'
import { useMember } from '@/stores/session'

/** The member's unsent writes, oldest first: all of them, or those of one kind. */
export const useOutbox = <Payload = unknown>(kind?: OutboxKind<Payload>): OutboxEntry<Payload>[] => {
  const { id } = useMember()
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.memberId === id && (!kind || entry.kind === kind.name)),
    ),
  ) as OutboxEntry<Payload>[]
}
