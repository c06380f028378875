import type { mongo } from 'mongoose'

/** No customer is looking for a car yet. */
export const addWantedCars = async (database: mongo.Db): Promise<void> => {
  await database.collection('leads').updateMany({ wanted: { $exists: false } }, { $set: { wanted: null } })
}
