import type { mongo } from 'mongoose'
import { markRestoredDeliveries } from '@/services/channels/afterRestore'
import { metaOf } from './meta'

const RESTORED = { _id: 'restored' } as const

/**
 * Leaves word for the next start, since a backup's rows may be in an older format until that start has migrated them.
 */
export const noteRestore = async (database: mongo.Db): Promise<void> => {
  await metaOf(database).replaceOne(RESTORED, {}, { upsert: true })
}

/**
 * On the first start after a restore, and before any job runs, keeps what has gone out since the
 * backup from going out again.
 */
export const finishRestore = async (database: mongo.Db): Promise<void> => {
  if (await metaOf(database).findOne(RESTORED)) {
    await markRestoredDeliveries()
    await metaOf(database).deleteOne(RESTORED)
  }
}
