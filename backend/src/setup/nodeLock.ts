import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { after } from '@forecourt/rules'
import type { mongo } from 'mongoose'
import { logFault, logger } from '@/utils/logger'
import { metaOf } from './meta'

/** How long the lock of a node that died stays taken. */
const HOLD_MS = 15_000
const RENEW_MS = 2000
const RETRY_MS = 250
const DUPLICATE_KEY = 11000

interface LockOptions {
  database: mongo.Db
  /** What the lock is for, as the log says it. */
  name: string
  /** Ends the wait. */
  signal?: AbortSignal
}

/** Runs long work that only one node may do at a time. The others wait, and then run it themselves. */
export const withNodeLock = async (
  { database, name, signal }: LockOptions,
  work: () => Promise<void>,
): Promise<void> => {
  const meta = metaOf(database)
  const _id = `lock: ${name}` as const
  const holder = randomUUID()
  const held = (): { holder: string; held_until: Date } => ({ holder, held_until: after(new Date(), HOLD_MS) })

  // While another node holds the lock, the filter matches nothing and the insert collides with that node's row.
  const take = (): Promise<boolean> =>
    meta.updateOne({ _id, held_until: { $lt: new Date() } }, { $set: held() }, { upsert: true }).then(
      () => true,
      (error: mongo.MongoError) => (error.code === DUPLICATE_KEY ? false : Promise.reject(error)),
    )
  for (let tries = 0; !(await take()); tries++) {
    if (tries === 0) {
      logger.info(`Waiting for another node to finish ${name}`)
    }
    await sleep(RETRY_MS, null, { signal })
  }

  const renewal = setInterval(() => {
    meta.updateOne({ _id, holder }, { $set: held() }).catch((error: unknown) => logFault('Renewing a lock', error))
  }, RENEW_MS)
  try {
    await work()
  } finally {
    clearInterval(renewal)
    await meta.deleteOne({ _id, holder })
  }
}
