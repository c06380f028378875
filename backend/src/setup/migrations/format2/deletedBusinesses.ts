import type { mongo } from 'mongoose'

/** No business could be deleted in format 1. */
export const markBusinessesLive = async (database: mongo.Db): Promise<void> => {
  await database.collection('businesses').updateMany({ deleted: { $exists: false } }, { $set: { deleted: false } })
}
