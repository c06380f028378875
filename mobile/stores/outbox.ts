import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

/** A write that the server does not have yet. */
export interface OutboxEntry<Payload = unknown> {
  /** Also its Idempotency-Key. */
  id: string
  kind: string
  /** Only this member sees and sends it. */
  memberId: string
  payload: Payload
  createdAt: string
  /** Why the server would not take it; it then waits for Retry or Discard. */
  refusal?: { code: string; message: string; fields?: Record<string, string> }
}

/** Every member's unsent writes on this device, oldest first. */
export const useOutboxStore = create<{ entries: OutboxEntry[] }>()(
  persist((): { entries: OutboxEntry[] } => ({ entries: [] }), { name: 'forecourt.outbox', storage: deviceStorage() }),
)
