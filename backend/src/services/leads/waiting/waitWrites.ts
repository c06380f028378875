import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRef, type LeadRow, type Unanswered } from '@/models/Lead'
import { openOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { startOf } from '@/services/leads/timeline/lastWord'
import { now } from '@/utils/clock'

/* These keep a lead's `unanswered`. The caller refreshes the lead, which works out `waiting_since` from it. */

const unansweredOf = async ({ _id }: LeadRef): Promise<Unanswered | null> =>
  (await Lead.findById(_id, 'unanswered').lean())?.unanswered ?? null

const save = async ({ _id }: LeadRef, unanswered: Unanswered | null): Promise<void> => {
  await Lead.updateOne({ _id }, { unanswered })
}

/** A customer has written. One who was waiting already keeps their place in the list. */
export const startWaiting = async (lead: LeadRow, body: Wording | string): Promise<void> =>
  save(lead, {
    since: lead.waiting_since ?? now(),
    at: now(),
    body: startOf(body),
    ends_with_close: Boolean(await openOpportunity(lead)),
  })

/**
 * A member answered at some instant. Says whether that leaves nothing unanswered: the customer may have written since.
 */
export const recordAnswer = async (lead: LeadRef, at: Date): Promise<boolean> => {
  const unanswered = await unansweredOf(lead)
  if (!unanswered || unanswered.at <= at) {
    await save(lead, null)
    return true
  }
  if (unanswered.since <= at) {
    await save(lead, { ...unanswered, since: unanswered.at })
  }
  return false
}

/** A new opportunity takes over a wait that is still going on, and does not bring back one that a close had ended. */
export const carryWait = (lead: LeadRow): Promise<void> =>
  save(lead, lead.waiting_since && lead.unanswered ? { ...lead.unanswered, ends_with_close: true } : null)

/** The wait of two leads that become one: from the earlier start, with the later words. */
export const joinWaits = (leads: LeadRow[]): Unanswered | null => {
  const [one, other] = leads.flatMap((lead) => (lead.waiting_since && lead.unanswered) ?? [])
  if (!one || !other) {
    return one ?? null
  }
  const latest = other.at > one.at ? other : one
  return { ...latest, since: other.since < one.since ? other.since : one.since }
}
