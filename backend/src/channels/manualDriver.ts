import type { Driver } from './driver'

/** A member posts from their own phone, and only they know what is live. */
const manualDriver: Driver = {
  capabilities: { callsProvider: false, byHand: true },
  status: async () => ({ kind: 'works', account: null }),
  send: async () => ({ kind: 'by_hand' }),
  find: async () => ({ kind: 'not_live' }),
  remove: async () => ({ kind: 'by_hand' }),
}

export default manualDriver
