import { sortNameOf } from '@forecourt/rules'
import type { mongo } from 'mongoose'

/** A message that did not go out, and a line of the chatbot, are nobody's last word. */
const UNSAID = ['messages.undelivered', 'messages.not_sent_yet', 'messages.from_bot']
const SAID = {
  'origin.key': { $nin: UNSAID },
  $or: [{ kind: { $in: ['note', 'call', 'message'] } }, { kind: 'follow_up', author_member_id: { $ne: null } }],
}
const DEALT = { kind: { $in: ['appointment', 'appraisal', 'proposal', 'handoff'] } }

const INTO_LEADS = { $merge: { into: 'leads', whenNotMatched: 'discard' } }
const startOf = (body: string): object => ({
  $cond: [{ $eq: [{ $type: body }, 'string'] }, { $substrCP: [body, 0, 200] }, body],
})

const copyFromTimelines = async (database: mongo.Db): Promise<void> => {
  const activities = database.collection('activities')
  const from_customer = { $and: [{ $eq: ['$kind', 'message'] }, { $not: ['$author_member_id'] }] }
  const output = { body: startOf('$body'), at: '$created_at', from_customer }
  const lastWords = { _id: '$lead_id', last_word: { $top: { sortBy: { created_at: -1, _id: -1 }, output } } }
  await activities.aggregate([{ $match: SAID }, { $group: lastWords }, INTO_LEADS]).toArray()
  const lastSigns = { _id: '$lead_id', quiet_since: { $max: '$created_at' } }
  await activities.aggregate([{ $match: { $or: [SAID, DEALT] } }, { $group: lastSigns }, INTO_LEADS]).toArray()
}

const addSortNames = async (database: mongo.Db): Promise<void> => {
  const leads = database.collection<{ _id: string; name: string; sort_name?: string }>('leads')
  const unsorted = leads.find({ sort_name: { $exists: false } }, { projection: { name: 1 } })
  while (await unsorted.hasNext()) {
    const changes = unsorted.readBufferedDocuments().map(({ _id, name }) => ({
      updateOne: { filter: { _id }, update: { $set: { sort_name: sortNameOf(name), plan_id: null } } },
    }))
    await leads.bulkWrite(changes)
  }
}

/** Nobody is away or out of the rotation, and every lead may be contacted. Leads gain the last thing said on them. */
export const addTeamwork = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('members')
    .updateMany({ away: { $exists: false } }, { $set: { in_rotation: true, away: null, covering_ids: [] } })
  await database
    .collection('leads')
    .updateMany({ do_not_contact: { $exists: false } }, [
      { $set: { do_not_contact: false, last_word: null, quiet_since: '$created_at' } },
    ])
  await copyFromTimelines(database)
  await addSortNames(database)
}
