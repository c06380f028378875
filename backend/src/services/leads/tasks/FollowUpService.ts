import type { BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import type { Caller } from '@/services/core/scope'
import { now } from '@/utils/clock'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { firstReply, followUp, membersPlan, NO_FOLLOW_UP } from './followUps'
import * as LeadService from '@/services/leads/customers/LeadService'
import { saveLead } from '@/services/leads/customers/leadWrites'

/** Sets or snoozes the next step. A note that another replaces stays on the timeline. */
export const set = async (
  caller: Caller,
  id: string,
  { at, note }: BodyOf<typeof leadApi.setFollowUp>,
): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const next = note === undefined ? before.next_action_note : note || null
  if (before.next_action_note && next !== before.next_action_note) {
    await ActivityService.write(membersPlan(before).map((entry) => [before, entry]))
  }
  const alreadyReminded = before.run_at === null && before.next_action_at?.getTime() === Date.parse(at)
  return LeadService.present(
    caller,
    await saveLead(before, { ...followUp(new Date(at), next), ...(alreadyReminded && { run_at: null }) }),
  )
}

/** Records how a follow-up went, under what was planned, and sets the next one or none. */
export const complete = async (
  caller: Caller,
  id: string,
  { outcome, kind, next }: BodyOf<typeof leadApi.completeFollowUp>,
): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const body = outcome || ({ key: kind === 'call' ? 'leads.called' : 'leads.follow_up_done' } as const)
  await ActivityService.write([[before, { kind, body, origin: before.next_action_note, author: caller.member }]])
  const change = next ? followUp(new Date(next.at), next.note || null) : NO_FOLLOW_UP
  return LeadService.present(caller, await saveLead(before, { ...change, ...firstReply(before, now()) }))
}
