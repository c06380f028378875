import type { mongo } from 'mongoose'

/**
 * Format 1 kept neither the name given with a booking nor the rate that a partner asked at; the present rate stands in.
 */
export const addFirstAsked = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('appointments')
    .updateMany({ given_name: { $exists: false } }, { $set: { given_name: null } })
  await database
    .collection('partnerships')
    .updateMany({ requested_pct: { $exists: false } }, [{ $set: { requested_pct: '$commission_pct' } }])
}
