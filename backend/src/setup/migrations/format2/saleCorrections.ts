import type { mongo } from 'mongoose'

/** Format 1 could not correct a sale. */
export const addSaleCorrections = async (database: mongo.Db): Promise<void> => {
  await database.collection('sales').updateMany({ corrections: { $exists: false } }, { $set: { corrections: [] } })
}
