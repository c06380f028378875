import type { activityApi, Activity as ActivityView, BodyOf } from '@forecourt/contract'
import Lead from '@/models/Lead'
import { type Caller, inBusiness } from '@/services/core/scope'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as ActivityService from './ActivityService'
import { firstReply } from '@/services/leads/tasks/followUps'
import * as LeadService from '@/services/leads/customers/LeadService'
import { saveLead } from '@/services/leads/customers/leadWrites'

/** Adds a note or logs a call. One that waited offline keeps its time, and follows its lead through a merge. */
export const add = async (
  caller: Caller,
  id: string,
  { body, kind, written_at }: BodyOf<typeof activityApi.addNote>,
): Promise<ActivityView> => {
  const heir = await Lead.findOne({ ...inBusiness(caller), merged_ids: id }, '_id').lean()
  const lead = await LeadService.findVisible(caller, heir?._id ?? id)
  const created_at = written_at && new Date(written_at) < now() ? new Date(written_at) : now()
  const row = await ActivityService.add(lead, { kind, body, created_at, author: caller.member })
  if (kind === 'call') {
    await saveLead(lead, firstReply(lead, created_at))
  }
  return found((await ActivityService.presentAll(caller, [row]))[0])
}
