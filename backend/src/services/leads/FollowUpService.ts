import type { activityApi, Activity as ActivityView, BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import Lead from '@/models/Lead'
import { type Caller, inBusiness } from '@/services/core/scope'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as ActivityService from './ActivityService'
import { displaced, firstReply, followUp, NO_FOLLOW_UP } from './followUps'
import * as LeadService from './LeadService'
import { saveLead } from './leadWrites'

/** Sets or snoozes the next step. A note that another replaces stays on the timeline. */
export const set = async (caller: Caller, id: string, { at, note }: BodyOf<typeof leadApi.setFollowUp>): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const next = note === undefined ? before.next_action_note : note || null
  if (before.next_action_note && next !== before.next_action_note) {
    await ActivityService.write(displaced(before).map((entry) => [before, entry]))
  }
  const alreadyReminded = before.run_at === null && before.next_action_at?.getTime() === Date.parse(at)
  return LeadService.present(caller, await saveLead(before, { ...followUp(new Date(at), next), ...(alreadyReminded && { run_at: null }) }))
}

/** Records how a follow-up went, under what was planned, and sets the next one or none. */
export const complete = async (caller: Caller, id: string, { outcome, kind, next }: BodyOf<typeof leadApi.completeFollowUp>): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const body = outcome || { key: kind === 'call' ? 'leads.called' : 'leads.follow_up_done' } as const
  await ActivityService.write([[before, { kind, body, origin: before.next_action_note, author: caller.member }]])
  const change = next ? followUp(new Date(next.at), next.note || null) : NO_FOLLOW_UP
  return LeadService.present(caller, await saveLead(before, { ...change, ...firstReply(before, now()) }))
}

/** Adds a note or logs a call. One that waited offline keeps its time, and follows its lead through a merge. */
export const addNote = async (caller: Caller, id: string, { body, kind, written_at }: BodyOf<typeof activityApi.addNote>): Promise<ActivityView> => {
  const heir = await Lead.findOne({ ...inBusiness(caller), merged_ids: id }, '_id').hint('merged').lean()
  const lead = await LeadService.findVisible(caller, heir?._id ?? id)
  const created_at = written_at && new Date(written_at) < now() ? new Date(written_at) : now()
  const row = await ActivityService.add(lead, { kind, body, created_at, author: caller.member })
  if (kind === 'call') {
    await saveLead(lead, firstReply(lead, created_at))
  }
  return found((await ActivityService.presentAll(caller, [row]))[0])
}
