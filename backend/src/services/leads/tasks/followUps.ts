import { isDeepStrictEqual } from 'node:util'
import { MINUTE } from '@forecourt/rules'
import type { Key, Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import type { Entry } from '@/services/leads/timeline/ActivityService'
import type { LeadChange } from '@/services/leads/customers/leadRows'

/** Sets a follow-up, and its reminder. */
export const followUp = (at: Date, note: Wording | string | null): LeadChange => ({
  next_action_at: at,
  next_action_note: note,
  run_at: at,
})

export const NO_FOLLOW_UP: LeadChange = { next_action_at: null, next_action_note: null, run_at: null }

/** The entry that keeps a follow-up that will not take place. */
export const wasPlanned = ({ next_action_at: at, next_action_note: note }: LeadRow): Entry[] =>
  at
    ? [
        {
          kind: 'follow_up',
          body: { key: 'leads.displaced', values: { at: { instant: at }, note: note ?? { key: 'leads.a_follow_up' } } },
        },
      ]
    : []

/** Whether a follow-up is Forecourt's own, and says one of some things. */
export const stepIs = ({ next_action_note: note }: LeadRow, keys: Key[]): boolean =>
  typeof note !== 'string' && keys.some((key) => key === note?.key)

/** The entry that keeps what a member planned, when a member closes the lead or writes over it. */
export const membersPlan = (lead: LeadRow): Entry[] =>
  lead.next_action_note && typeof lead.next_action_note === 'object' ? [] : wasPlanned(lead)

/** Steps that are not worth keeping: news of a car is on the timeline already, and a nudge asks for nothing of its own. */
const PASSING: Key[] = [
  'leads.similar',
  'leads.car_sold',
  'leads.car_gone',
  'leads.car_back',
  'leads.car_cheaper',
  'leads.sale_undone',
  'leads.after_reply',
]

/** The entry that keeps a follow-up when Forecourt puts another in its place. */
export const displaced = (lead: LeadRow): Entry[] => (stepIs(lead, PASSING) ? [] : wasPlanned(lead))

/** The steps that a member's reply settles. */
export const AWAITING_REPLY: Key[] = ['leads.answer_contact', 'leads.answer_message']

/**
 * The text of a follow-up that is due sooner than a new step. A member's stays as it is. Forecourt's own names both,
 * and then waits for a member: were it only "Confirm their booking", confirming would put off the unanswered message too.
 */
export const withStep = (lead: LeadRow, step: Wording): LeadChange => {
  const note = lead.next_action_note
  if (
    !note ||
    typeof note === 'string' ||
    stepIs(lead, ['leads.both', ...(AWAITING_REPLY.includes(step.key) ? AWAITING_REPLY : [])]) ||
    isDeepStrictEqual(note, step)
  ) {
    return {}
  }
  return {
    next_action_note:
      note.key === 'leads.after_reply' ? step : { key: 'leads.both', values: { one: note, other: step } },
  }
}

/** Records the time to first reply, if this is the team's first answer to a customer who asked. */
export const firstReply = ({ asked_at, first_reply_minutes }: LeadRow, at: Date): LeadChange =>
  asked_at && first_reply_minutes === null && at >= asked_at
    ? { first_reply_minutes: (at.getTime() - asked_at.getTime()) / MINUTE }
    : {}
