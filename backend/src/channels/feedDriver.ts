import type { Driver } from './driver'

/** The marketplace pulls a list of the published ads, so there is nothing to send and nothing that can fail. */
const feedDriver: Driver = {
  status: async () => null,
  send: async (_resource, id) => id,
  find: async () => null,
  remove: async () => null,
}

export default feedDriver
