import type { Driver } from './driver'

/** The marketplace pulls a list of the published ads, so there is nothing to send and nothing that can fail. */
const feedDriver: Driver = {
  capabilities: { callsProvider: false, byHand: false },
  status: async () => ({ kind: 'works', account: null }),
  send: async (_resource, id) => ({ kind: 'live', external_id: id }),
  find: async () => ({ kind: 'not_live' }),
  remove: async () => ({ kind: 'not_live' }),
}

export default feedDriver
