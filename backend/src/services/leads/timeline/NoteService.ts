import type { activityApi, Activity as ActivityView, BodyOf } from '@forecourt/contract'
import type { ActivityRow } from '@/models/Activity'
import Lead, { type LeadRef } from '@/models/Lead'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { recordFirstReply } from '@/services/leads/funnel/opportunityWrites'
import { noteWordsOf } from '@/services/leads/lists/leadSearch'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as ActivityService from './ActivityService'

/** When something that waited offline was written. A phone's clock may run fast, so it is never in the future. */
export const timeWritten = (writtenAt: string | undefined): Date =>
  writtenAt && new Date(writtenAt) < now() ? new Date(writtenAt) : now()

/** Puts a member's words on the timeline and into the search. The caller refreshes the lead. */
export const write = async (lead: LeadRef, entry: ActivityService.Entry): Promise<ActivityRow> => {
  if (typeof entry.body === 'string') {
    await Lead.updateOne({ _id: lead._id }, { $addToSet: { note_words: { $each: noteWordsOf(entry.body) } } })
  }
  const [row] = await ActivityService.write([[lead, entry]])
  return found(row)
}

/** Adds a note or logs a call. */
export const add = async (
  caller: Caller,
  id: string,
  { body, kind, written_at }: BodyOf<typeof activityApi.addNote>,
): Promise<ActivityView> => {
  const lead = await LeadService.findVisible(caller, id)
  const created_at = timeWritten(written_at)
  const row = await write(lead, { kind, body, created_at, author: caller.member })
  if (kind === 'call') {
    await recordFirstReply(lead, created_at)
  }
  await refreshLead(lead)
  const [view] = await ActivityService.presentAll(caller, [row])
  return found(view)
}
