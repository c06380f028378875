import type { BodyOf, BulkAction, leadBulkApi, ResponseOf } from '@forecourt/contract'
import { after, MINUTE } from '@forecourt/rules'
import BulkChange, { type BulkChangeRow, type Trace } from '@/models/BulkChange'
import Lead, { type LeadRow } from '@/models/Lead'
import Member, { type MemberRow } from '@/models/Member'
import Notification from '@/models/Notification'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import * as NoticeService from '@/services/core/NoticeService'
import { type Caller, inBusiness, inSight, maySee } from '@/services/core/scope'
import { refreshLeads } from '@/services/leads/customers/leadWrites'
import { AppError } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { assigning } from './assigning'
import { bringingBack, losing, takingOut } from './moving'
import type { Operation } from './operation'
import { rescheduling } from './rescheduling'

const UNDO_FOR = 10 * MINUTE

const operationOf = ({ assigned_member_id, follow_up, lost_reason, in_funnel }: BulkAction): Operation => {
  if (assigned_member_id) {
    return assigning(assigned_member_id)
  }
  if (follow_up) {
    return rescheduling(new Date(follow_up.at), follow_up.note)
  }
  if (lost_reason) {
    return losing(lost_reason)
  }
  return in_funnel ? bringingBack : takingOut
}

/** Refreshes a batch of leads, and tells whoever saw them before or sees them now. */
const refreshAndTell = async (business_id: string, before: LeadRow[]): Promise<void> => {
  const ids = before.map(({ _id }) => _id)
  const refreshed = await refreshLeads(business_id, ids)
  for (const assigned_member_id of new Set([...before, ...refreshed].map((lead) => lead.assigned_member_id))) {
    await emit(business_id, 'leads.changed', { id: business_id }, { assigned_member_id })
  }
}

/** The job is due at once while there is more to do, and after that when Undo runs out. */
const nextRun = (finished: boolean): Date => (finished ? after(now(), UNDO_FOR) : now())

/** Changes the next batch, and says whether it was the last. Each lead is checked again, as it may have changed. */
const applyBatch = async (change: BulkChangeRow, by: MemberRow): Promise<boolean> => {
  const { _id, business_id } = change
  const { batch, fits, apply } = operationOf(change.action)
  const fitting = await Lead.find({ ...fits, business_id, _id: { $in: change.waiting_ids.slice(0, batch) } }).lean()
  const leads = fitting.filter((lead) => maySee(by, lead))
  const traces = await apply(leads, by)
  await refreshAndTell(business_id, leads)
  const waiting_ids = change.waiting_ids.slice(batch)
  const finished = waiting_ids.length === 0
  await BulkChange.updateOne({ _id }, { waiting_ids, run_at: nextRun(finished), $push: { traces: { $each: traces } } })
  return finished
}

const undoBatch = async (change: BulkChangeRow, by: MemberRow): Promise<ResponseOf<typeof leadBulkApi.undo>> => {
  const { _id, business_id } = change
  const { batch, undo } = operationOf(change.action)
  const traces = change.traces.slice(0, batch)
  const leads = await Lead.find({ business_id, _id: { $in: traces.map(({ lead_id }) => lead_id) } }).lean()
  const changed = traces.flatMap((trace): [LeadRow, Trace][] => {
    const lead = leads.find((each) => each._id === trace.lead_id)
    return lead ? [[lead, trace]] : []
  })
  // Giving leads away is the one change that may be undone on leads that are now out of sight.
  const allowed = changed.filter(([lead]) => change.action.assigned_member_id || maySee(by, lead))
  const restored = await undo(allowed, by)
  await refreshAndTell(business_id, leads)
  const rest = change.traces.slice(batch)
  const finished = rest.length === 0
  await BulkChange.updateOne({ _id }, { undoing: true, waiting_ids: [], traces: rest, run_at: nextRun(finished) })
  return { left_alone: traces.length - restored, finished }
}

/** Changes many leads: one batch at once, and any others by a job. */
export const start = async (
  caller: Caller,
  { ids, ...action }: BodyOf<typeof leadBulkApi.change>,
): Promise<ResponseOf<typeof leadBulkApi.change>> => {
  const { member, business } = caller
  const heirId = action.assigned_member_id
  if (heirId) {
    await MemberService.requireInTeam(business._id, heirId, 'assigned_member_id')
  }
  const waiting_ids = await Lead.distinct('_id', {
    _id: { $in: ids },
    $and: [inSight(caller), operationOf(action).fits],
  })
  const count = waiting_ids.length
  const created = await BulkChange.create({
    ...inBusiness(caller),
    member_id: member._id,
    action,
    waiting_ids,
    traces: [],
  })
  const finished = await applyBatch(created.toObject(), member)
  if (heirId && heirId !== member._id && count > 0) {
    await NoticeService.send(business._id, [heirId], {
      kind: 'leads_assigned',
      wording: { key: 'team.given_many', values: { name: member.name, count } },
      target: { screen: 'leads', id: created._id },
    })
  }
  return { id: created._id, count, skipped: new Set(ids).size - count, finished }
}

/** Stops a change and takes it back, with the notice that it caused. */
export const undo = async (caller: Caller, id: string): Promise<ResponseOf<typeof leadBulkApi.undo>> => {
  const change = await BulkChange.findOne({ _id: id, ...inBusiness(caller), member_id: caller.member._id }).lean()
  if (!change) {
    throw new AppError(404, 'not_found', { key: 'team.undo_too_late' })
  }
  const heirId = change.action.assigned_member_id
  if (heirId) {
    await Notification.deleteMany({ ...inBusiness(caller), member_id: heirId, read: false, 'target.id': id })
  }
  return undoBatch(change, caller.member)
}

/** The job. It acts as the member who asked, with the rights that they have now, and ends if they are removed. */
export const resume = ({ _id, business_id }: BulkChangeRow): Promise<void> =>
  transact(business_id, async () => {
    const change = await BulkChange.findOne({ _id, run_at: { $lte: now() } }).lean()
    if (!change) {
      return
    }
    const by = await Member.findById(change.member_id).lean()
    if (by && change.waiting_ids.length > 0) {
      await applyBatch(change, by)
    } else if (by && change.undoing && change.traces.length > 0) {
      await undoBatch(change, by)
    } else {
      await BulkChange.deleteOne({ _id })
    }
  })
