import { MINUTE } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import type { Entry } from './ActivityService'
import type { LeadChange } from './leadRows'

/** Sets a follow-up, and its reminder. */
export const followUp = (at: Date, note: Wording | string | null): LeadChange => ({ next_action_at: at, next_action_note: note, run_at: at })

export const NO_FOLLOW_UP: LeadChange = { next_action_at: null, next_action_note: null, run_at: null }

/** The entry that keeps a follow-up that will not take place. */
export const wasPlanned = ({ next_action_at: at, next_action_note: note }: LeadRow): Entry[] =>
  (at ? [{ kind: 'follow_up', body: { key: 'leads.displaced', values: { at: { instant: at }, note: note ?? { key: 'leads.a_follow_up' } } } }] : [])

/** The entry that keeps a member's plan when something else takes its place; Forecourt's own notes are on the timeline already. */
export const displaced = (lead: LeadRow): Entry[] => (lead.next_action_note && typeof lead.next_action_note === 'object' ? [] : wasPlanned(lead))

/** Records the time to first reply, if this is the team's first answer to a customer who asked. */
export const firstReply = ({ asked_at, first_reply_minutes }: LeadRow, at: Date): LeadChange =>
  (asked_at && first_reply_minutes === null && at >= asked_at ? { first_reply_minutes: (at.getTime() - asked_at.getTime()) / MINUTE } : {})
