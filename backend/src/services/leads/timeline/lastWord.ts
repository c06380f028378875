import type { ActivityKind } from '@forecourt/contract'
import type { ActivityRow } from '@/models/Activity'
import Lead, { type LastWord } from '@/models/Lead'

const MOST_CHARACTERS = 200
const SPOKEN: ActivityKind[] = ['note', 'call', 'message']
const DEALINGS: ActivityKind[] = ['appointment', 'appraisal', 'proposal', 'handoff']

/** Whether an entry is a member's message that has failed, or has not gone out yet. */
export const isUnsent = ({ origin }: ActivityRow): boolean =>
  typeof origin === 'object' && (origin?.key === 'messages.undelivered' || origin?.key === 'messages.not_sent_yet')

const isChatbots = ({ origin }: ActivityRow): boolean =>
  typeof origin === 'object' && origin?.key === 'messages.from_bot'

/** Whether an entry is a message that the customer wrote. */
export const isFromCustomer = (row: ActivityRow): boolean =>
  row.kind === 'message' && row.author_member_id === null && !isChatbots(row)

/** The chatbot's lines do not count: after them the customer still waits for a person. */
const isSaid = (row: ActivityRow): boolean => {
  const isOutcome = row.kind === 'follow_up' && row.author_member_id !== null
  return !isUnsent(row) && !isChatbots(row) && (SPOKEN.includes(row.kind) || isOutcome)
}

/** As much of some words as a list shows. */
export const startOf = (body: ActivityRow['body']): ActivityRow['body'] =>
  typeof body === 'string' ? [...body].slice(0, MOST_CHARACTERS).join('') : body

const lastWordOf = (row: ActivityRow): LastWord => ({
  body: startOf(row.body),
  at: row.created_at,
  from_customer: isFromCustomer(row),
})

/** Copies what lists show of some new entries to their leads. An entry that waited offline may be older than theirs. */
export const followTimeline = async (rows: ActivityRow[]): Promise<void> => {
  const words = rows.filter(isSaid).map((row) => ({
    filter: { _id: row.lead_id, 'last_word.at': { $not: { $gt: row.created_at } } },
    update: { $set: { last_word: lastWordOf(row) } },
  }))
  const signsOfLife = rows
    .filter((row) => isSaid(row) || DEALINGS.includes(row.kind))
    .map((row) => ({ filter: { _id: row.lead_id }, update: { $max: { quiet_since: row.created_at } } }))
  if (signsOfLife.length > 0) {
    await Lead.bulkWrite([...words, ...signsOfLife].map((updateOne) => ({ updateOne })))
  }
}
