import type { mongo } from 'mongoose'

const SENT_THROUGH_CHANNELS = ['stories', 'publications', 'messages']

/** Brings the delivery fields of Stories, ads and messages to format 2. */
export const migrateDelivery = async (database: mongo.Db): Promise<void> => {
  for (const name of SENT_THROUGH_CHANNELS) {
    await database.collection(name).updateMany({ edition: { $exists: true } }, { $rename: { edition: 'revision' } })
  }
}
