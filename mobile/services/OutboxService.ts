import { nanoid } from 'nanoid'
import { serverNow } from '@/stores/clock'
import { type OutboxEntry, useOutboxStore } from '@/stores/outbox'
import { currentMemberId } from '@/stores/session'
import { reportCrash } from '@/utils/crashReports'
import { ApiError } from './ApiError'
import { type Area, refresh } from './cache'
import { requireMember } from './TokenService'

interface Handler<Payload> {
  /** Names an entry in the list of unsent work. */
  describe(payload: Payload): string
  /** Makes the write, with `id` as its Idempotency-Key. `save` keeps progress, such as the photos already up, across a restart. */
  send(payload: Payload, entry: { id: string; save: (payload: Payload) => void }): Promise<unknown>
  /** Frees what an entry kept on the device, once it is sent or discarded. */
  release?(payload: Payload): unknown
  /** Read again before a sent entry goes, so that the record takes its place with no gap. */
  refreshes: Area[]
}

/** One kind of write that can wait for a connection. */
export interface OutboxKind<Payload> {
  name: string
  /** Queues a write and answers its id. */
  add: (payload: Payload) => string
  /** Changes an entry, and tries it again. */
  replace: (id: string, payload: Payload) => void
}

const handlers = new Map<string, Handler<unknown>>()

const setEntries = (change: (entries: OutboxEntry[]) => OutboxEntry[]): void => {
  useOutboxStore.setState(({ entries }) => ({ entries: change(entries) }))
}

const update = (id: string, change: Partial<OutboxEntry>): void =>
  setEntries((entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)))

/** The signed-in member's unsent writes, oldest first. */
export const unsent = (): OutboxEntry[] =>
  useOutboxStore.getState().entries.filter(({ memberId }) => memberId === currentMemberId())

/** An entry's name in the list of unsent work. */
export const describe = ({ kind, payload }: OutboxEntry): string => handlers.get(kind)?.describe(payload) ?? ''

/** Drops an entry for good. */
export const discard = (id: string): void => {
  const entry = useOutboxStore.getState().entries.find((held) => held.id === id)
  if (entry) {
    setEntries((entries) => entries.filter((held) => held.id !== id))
    void handlers.get(entry.kind)?.release?.(entry.payload)
  }
}

const nextToSend = (): OutboxEntry | undefined => unsent().find(({ kind, refusal }) => !refusal && handlers.has(kind))

const sendInOrder = async (): Promise<void> => {
  for (let entry = nextToSend(); entry; entry = nextToSend()) {
    const { id, kind, payload, memberId } = entry
    const handler = handlers.get(kind)
    const save = (saved: unknown): void => {
      update(id, { payload: saved })
      // A write of several steps stops here once it is discarded, or its member has gone.
      requireMember(unsent().some((held) => held.id === id) ? memberId : undefined)
    }
    try {
      await handler?.send(payload, { id, save })
      await refresh(...(handler?.refreshes ?? []))
      discard(id)
    } catch (thrown) {
      const error = ApiError.from(thrown)
      if (error.isPassing) {
        return
      }
      if (error !== thrown) {
        reportCrash(thrown)
      }
      update(id, { refusal: { code: error.code, message: error.message, fields: error.fields } })
    }
  }
}

let sending: Promise<void> | undefined

/** Sends what waits, in order. It stops at the first write that cannot get through, and steps over refused ones. */
export const flush = (): Promise<void> => {
  sending ??= sendInOrder().finally(() => {
    sending = undefined
  })
  return sending
}

/** Tries a refused entry again. */
export const retry = (id: string): void => {
  update(id, { refusal: undefined })
  void flush()
}

/** Declares a kind of write. Its module must be listed in `outboxKinds.ts`, so that its entries are sent after a restart. */
export const define = <Payload>(name: string, handler: Handler<Payload>): OutboxKind<Payload> => {
  handlers.set(name, handler)
  return {
    name,
    add: (payload) => {
      const entry = {
        id: nanoid(),
        kind: name,
        memberId: currentMemberId() ?? '',
        payload,
        createdAt: serverNow().toISOString(),
      }
      setEntries((entries) => [...entries, entry])
      void flush()
      return entry.id
    },
    replace: (id, payload) => {
      update(id, { payload })
      retry(id)
    },
  }
}
