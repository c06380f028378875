import { after, DAY } from '@forecourt/rules'
import type { mongo } from 'mongoose'
import { newId } from '@/models/fields'
import { now } from '@/utils/clock'

/** Gives each Story its group and its count of visits, and each business its calendar of Stories. */
export const addStoryPlanning = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('stories')
    .updateMany({ visit_count: { $exists: false } }, { $set: { group_id: null, visit_count: 0 } })

  for (const business_id of await database.collection('businesses').distinct('_id')) {
    const job = { run_at: after(now(), DAY), lease: null, leased_until: null }
    const calendar = { _id: newId(), created_at: now(), quiet_days: [], noticed_week: null, ...job }
    await database.collection('storycalendars').updateOne({ business_id }, { $setOnInsert: calendar }, { upsert: true })
  }
}
