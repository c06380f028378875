import type { mongo } from 'mongoose'

/** Businesses gain the rest of their address, empty. */
export const addLotAddress = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('businesses')
    .updateMany({ province: { $exists: false } }, { $set: { province: '', postal_code: '', coordinates: '' } })
}
