import type { mongo } from 'mongoose'

/** Drops the running totals, and keeps the one figure among them that cannot be counted again: whose turn is next. */
export const keepRotation = async (database: mongo.Db): Promise<void> => {
  const tallies = database.collection<{ business_id: string; turns: number }>('tallies')
  const rotations = database.collection<{ _id: string }>('rotations')
  for await (const { business_id, turns } of tallies.find({ turns: { $exists: true } })) {
    await rotations.updateOne({ _id: business_id }, { $set: { business_id, leads_given: turns } }, { upsert: true })
  }
  await tallies.drop()
}
