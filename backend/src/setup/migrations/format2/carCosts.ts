import type { mongo } from 'mongoose'

/** Cars gain a cost and an arrival date, both unknown. */
export const addCarCosts = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('vehicles')
    .updateMany(
      { cost_cents: { $exists: false } },
      { $set: { cost_cents: null, arrived_on: null, entered_late: false } },
    )
}
