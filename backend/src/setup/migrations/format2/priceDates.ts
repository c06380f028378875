import type { mongo } from 'mongoose'

/** Format 1 kept the time of a drop but not of a rise, so a car without a drop counts as priced when it was entered. */
export const addPriceDates = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('vehicles')
    .updateMany({ priced_at: { $exists: false } }, [
      { $set: { priced_at: { $ifNull: ['$price_dropped_at', '$created_at'] } } },
    ])
}
