import type { mongo } from 'mongoose'

interface Entry {
  kind: string
  body: unknown
  origin: { key?: string } | string | null
  author_member_id: string | null
  created_at: Date
}

interface EnquiryTask {
  business_id: string
  lead_id: string
  opportunity_id: string | null
  created_at: Date
}

const NO_ANSWER = ['messages.undelivered', 'messages.not_sent_yet', 'messages.from_bot']
const MOST_CHARACTERS = 200

/** What a customer has written since a member last wrote, called or finished a follow-up, newest first. */
const unansweredEntries = async (database: mongo.Db, { business_id, lead_id }: EnquiryTask): Promise<Entry[]> => {
  const filter = {
    business_id,
    lead_id,
    'origin.key': { $nin: NO_ANSWER },
    $or: [{ kind: 'message' }, { kind: { $in: ['call', 'follow_up'] }, author_member_id: { $ne: null } }],
  }
  const entries = await database
    .collection<Entry>('activities')
    .find(filter)
    .sort({ created_at: -1, _id: -1 })
    .toArray()
  const isCustomers = ({ author_member_id }: Entry): boolean => !author_member_id
  const answerAt = entries.findIndex((entry) => !isCustomers(entry))
  const unanswered = answerAt < 0 ? entries : entries.slice(0, answerAt)
  // Format 1 did not record whether a call reached them. Their task still stands, so their last words do too.
  return unanswered.length > 0 ? unanswered : entries.filter(isCustomers).slice(0, 1)
}

const startWait = async (database: mongo.Db, task: EnquiryTask): Promise<void> => {
  const entries = await unansweredEntries(database, task)
  const [latest] = entries
  const since = entries.at(-1)?.created_at ?? task.created_at
  const words = latest?.body ?? { key: 'messages.asked' }
  const unanswered = {
    since,
    at: latest?.created_at ?? since,
    body: typeof words === 'string' ? [...words].slice(0, MOST_CHARACTERS).join('') : words,
    ends_with_close: task.opportunity_id !== null,
  }
  await database
    .collection<{ _id: string }>('leads')
    .updateOne({ _id: task.lead_id }, { $set: { unanswered, waiting_since: since } })
}

/** A lead that had a task to answer is waiting. Members get enquiries by mail, and have no calendar address yet. */
export const addWaiting = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('businesses')
    .updateMany({ chat_link: { $exists: false } }, { $set: { chat_link: null, waiting_alert_minutes: null } })
  await database
    .collection('members')
    .updateMany({ enquiry_email: { $exists: false } }, { $set: { enquiry_email: true, calendar_key: null } })
  await database
    .collection('leads')
    .updateMany({ unanswered: { $exists: false } }, { $set: { unanswered: null, waiting_since: null, mailed: null } })
  for (const task of await database
    .collection<EnquiryTask>('tasks')
    .find({ cause: 'enquiry', state: 'open' })
    .toArray()) {
    await startWait(database, task)
  }
}
