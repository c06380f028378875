import type { mongo } from 'mongoose'

/** Leads, opportunities and sales gain the dealer's own name for their source, which none has yet. */
export const addSourceLabels = async (database: mongo.Db): Promise<void> => {
  const without = { source_label: { $exists: false } }
  await database.collection('leads').updateMany(without, { $set: { source_label: null, first_source_label: null } })
  await database.collection('opportunities').updateMany(without, { $set: { source_label: null } })
  await database.collection('sales').updateMany(without, { $set: { source_label: null } })
}
