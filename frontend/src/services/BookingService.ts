import { appointmentApi, type BodyInput, type Store } from '@forecourt/contract'
import { call } from './api'

/** The start of every free slot, in order. */
export const freeSlots = async (store: Store): Promise<string[]> =>
  (await call<typeof appointmentApi.slots>(store, appointmentApi.slots)).items.map(({ starts_at }) => starts_at)

/** Asks for a visit or a test drive. */
export const book = (store: Store, body: BodyInput<typeof appointmentApi.book>): Promise<unknown> =>
  call<typeof appointmentApi.book>(store, appointmentApi.book, { body })
