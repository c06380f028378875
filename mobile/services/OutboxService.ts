import { onlineManager } from '@tanstack/react-query'
import { nanoid } from 'nanoid'
import { serverNow } from '@/stores/clock'
import { type OutboxEntry, useOutboxStore } from '@/stores/outbox'
import { currentMemberId } from '@/stores/session'
import { reportCrash } from '@/utils/crashReports'
import { ApiError } from './ApiError'
import { type Area, refresh } from './cache'
import { requireMember } from './TokenService'

/** How long a form waits for the server before it leaves its write to the outbox. */
const FORM_WAIT = 2500

interface Handler<Payload, Answer = unknown> {
  /** Names an entry in the list of unsent work. */
  describe(payload: Payload): string
  /**
   * Makes the write, with `id` as its Idempotency-Key.
   * `save` keeps progress, such as the photos already up, across a restart.
   */
  send(payload: Payload, entry: { id: string; save: (payload: Payload) => void }): Promise<Answer>
  /** The lead that an entry is about. The entry is dropped when that lead is erased or taken from the member. */
  leadOf?(payload: Payload): string | undefined
  /** The id of the lead that an entry will create. */
  newLeadOf?(payload: Payload): string | undefined
  /** Frees what an entry kept on the device, once it is sent or discarded. */
  release?(payload: Payload): unknown
  /** Read again before a sent entry goes, so that the record takes its place with no gap. */
  refreshes: Area[]
}

/** How a form's write stands: the server has it, or it waits in the outbox. */
export type Submitted<Answer> = { sent: true; answer: Answer } | { sent: false; id: string }

/** One kind of write that can wait for a connection. */
export interface OutboxKind<Payload, Answer = unknown> {
  name: string
  /** Queues a write and answers its id. */
  add: (payload: Payload) => string
  /**
   * For a form: queues a write, then waits a moment for the server. A refusal within that moment is thrown and leaves
   * nothing queued, so that the form can show it. With `entryId`, it changes that entry, which a refusal leaves queued.
   */
  submit: (payload: Payload, entryId?: string) => Promise<Submitted<Answer>>
  /** Changes an entry, and tries it again. */
  replace: (id: string, payload: Payload) => void
}

const handlers = new Map<string, Handler<unknown>>()

type Outcome = { state: 'sent'; answer: unknown } | { state: 'refused'; error: ApiError } | { state: 'waiting' }

/** The forms that are waiting to hear what became of an entry, by its id. */
const waitingForms = new Map<string, (outcome: Outcome) => void>()

const outcomeOf = (id: string): Promise<Outcome> =>
  new Promise((resolve) => {
    const settle = (outcome: Outcome): void => {
      clearTimeout(timer)
      waitingForms.delete(id)
      resolve(outcome)
    }
    const timer = setTimeout(() => settle({ state: 'waiting' }), onlineManager.isOnline() ? FORM_WAIT : 0)
    waitingForms.set(id, settle)
  })

const setEntries = (change: (entries: OutboxEntry[]) => OutboxEntry[]): void => {
  useOutboxStore.setState(({ entries }) => ({ entries: change(entries) }))
}

const update = (id: string, change: Partial<OutboxEntry>): void =>
  setEntries((entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)))

/** The signed-in member's unsent writes, oldest first. */
export const unsent = (): OutboxEntry[] =>
  useOutboxStore.getState().entries.filter(({ memberId }) => memberId === currentMemberId())

const isQueued = (id: string): boolean => unsent().some((entry) => entry.id === id)

/** An entry's name in the list of unsent work. */
export const describe = ({ kind, payload }: OutboxEntry): string => handlers.get(kind)?.describe(payload) ?? ''

/** The lead that an entry is about, if any. */
export const leadOf = ({ kind, payload }: OutboxEntry): string | undefined => handlers.get(kind)?.leadOf?.(payload)

/** The lead that an entry will create, if any. */
export const newLeadOf = ({ kind, payload }: OutboxEntry): string | undefined =>
  handlers.get(kind)?.newLeadOf?.(payload)

const remove = (id: string): void => setEntries((entries) => entries.filter((held) => held.id !== id))

/** Drops an entry for good. */
export const discard = (id: string): void => {
  const entry = useOutboxStore.getState().entries.find((held) => held.id === id)
  if (entry) {
    remove(id)
    void handlers.get(entry.kind)?.release?.(entry.payload)
  }
}

/** The entry that is on its way now. `ended` says whether the server took it. */
let attempt: { id: string; withdrawn: boolean; ended: Promise<boolean> } | undefined

/**
 * Discards an entry at the user's wish, and answers false if it was too late.
 * One that is on its way stops at its next step.
 */
export const withdraw = async (id: string): Promise<boolean> => {
  if (attempt?.id === id) {
    attempt.withdrawn = true
    if (await attempt.ended) {
      return false
    }
  }
  const wasQueued = isQueued(id)
  discard(id)
  return wasQueued
}

const nextToSend = (): OutboxEntry | undefined => unsent().find(({ kind, refusal }) => !refusal && handlers.has(kind))

const send = async ({ id, kind, payload, memberId }: OutboxEntry): Promise<unknown> => {
  const save = (progress: unknown): void => {
    update(id, { payload: progress })
    // A write of several steps stops here once it is discarded, or its member has gone.
    const stopped = !isQueued(id) || (attempt?.id === id && attempt.withdrawn)
    requireMember(stopped ? undefined : memberId)
  }
  return handlers.get(kind)?.send(payload, { id, save })
}

const sendInOrder = async (): Promise<void> => {
  for (let entry = nextToSend(); entry; entry = nextToSend()) {
    const { id, kind } = entry
    const answered = send(entry)
    const ended = answered.then(
      () => true,
      () => false,
    )
    attempt = { id, withdrawn: false, ended }
    try {
      const answer = await answered
      waitingForms.get(id)?.({ state: 'sent', answer })
      await refresh(...(handlers.get(kind)?.refreshes ?? []))
      discard(id)
    } catch (thrown) {
      const error = ApiError.from(thrown)
      if (error.isPassing) {
        waitingForms.forEach((settle) => settle({ state: 'waiting' }))
        return
      }
      if (error !== thrown) {
        reportCrash(thrown)
      }
      update(id, { refusal: { code: error.code, message: error.message, fields: error.fields } })
      waitingForms.get(id)?.({ state: 'refused', error })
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

/**
 * Declares a kind of write.
 * Its module must be listed in `outboxKinds.ts`, so that its entries are sent after a restart.
 */
export const define = <Payload, Answer = unknown>(
  name: string,
  handler: Handler<Payload, Answer>,
): OutboxKind<Payload, Answer> => {
  handlers.set(name, handler)

  const add = (payload: Payload): string => {
    const id = nanoid()
    const entry = { id, kind: name, memberId: currentMemberId() ?? '', payload, createdAt: serverNow().toISOString() }
    setEntries((entries) => [...entries, entry])
    void flush()
    return id
  }

  const replace = (id: string, payload: Payload): void => {
    update(id, { payload })
    retry(id)
  }

  const submit = async (payload: Payload, entryId?: string): Promise<Submitted<Answer>> => {
    if (entryId) {
      replace(entryId, payload)
    }
    const id = entryId ?? add(payload)
    const outcome = await outcomeOf(id)
    if (outcome.state === 'refused') {
      if (!entryId) {
        // The form still holds all of it, photos included, so nothing is released.
        remove(id)
      }
      throw outcome.error
    }
    return outcome.state === 'sent' ? { sent: true, answer: outcome.answer as Answer } : { sent: false, id }
  }

  return { name, add, submit, replace }
}
