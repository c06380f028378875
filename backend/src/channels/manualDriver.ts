import { BY_HAND, type Driver } from './driver'

/** A member posts from their own phone, and only they know what is live. */
const manualDriver: Driver = {
  status: async () => null,
  send: async () => BY_HAND,
  find: async () => null,
  remove: async () => BY_HAND,
}

export default manualDriver
