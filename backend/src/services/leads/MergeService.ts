import type { Lead as LeadView } from '@forecourt/contract'
import { mergedStage } from '@forecourt/rules'
import Lead, { type LeadRow } from '@/models/Lead'
import Media from '@/models/Media'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import { announce } from '@/services/core/reactions'
import * as ReceiptService from '@/services/core/ReceiptService'
import { type Caller, maySee } from '@/services/core/scope'
import * as MediaService from '@/services/media/MediaService'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as ActivityService from './ActivityService'
import { wasPlanned } from './followUps'
import { followSeller, modelsWith } from './hangingRows'
import type { LeadChange } from './leadRows'
import * as LeadService from './LeadService'
import * as StageService from './StageService'
import * as TotalService from './TotalService'

const discard = async (lead: LeadRow): Promise<void> => {
  await Lead.deleteOne({ _id: lead._id })
  await TotalService.adjust(lead.business_id, [lead], [])
}

/** The two leads by a date of theirs; one that has none goes second. */
const inOrderOf = (one: LeadRow, other: LeadRow, dateOf: (lead: LeadRow) => Date | null | undefined): [LeadRow, LeadRow] =>
  ((dateOf(other)?.getTime() ?? Infinity) < (dateOf(one)?.getTime() ?? Infinity) ? [other, one] : [one, other])

const combined = (kept: LeadRow, gone: LeadRow): LeadChange => {
  const [{ created_at }] = inOrderOf(kept, gone, (lead) => lead.created_at)
  const [{ asked_at, first_reply_minutes }] = inOrderOf(kept, gone, (lead) => lead.asked_at)
  const [earlier, later] = inOrderOf(kept, gone, (lead) => lead.proposal?.at)
  const sales = [...kept.sales, ...gone.sales].sort((one, other) => one.at.getTime() - other.at.getTime())
  // With both won, undoing the later sale leaves the lead won by the earlier.
  const bothWon = kept.stage === 'won' && gone.stage === 'won'
  return {
    created_at,
    asked_at,
    first_reply_minutes,
    phones: [...kept.phones, ...gone.phones],
    email: kept.email ?? gone.email,
    vehicle_ids: [...new Set([...kept.vehicle_ids, ...gone.vehicle_ids])],
    proposal: later.proposal ?? earlier.proposal,
    progress: Math.max(kept.progress, gone.progress),
    sales: sales.map((sale) => (bothWon && sale === sales.at(-1) ? { ...sale, from_stage: 'won' } : sale)),
    merged_ids: [...kept.merged_ids, ...gone.merged_ids, gone._id],
  }
}

/** Merges another lead into this one, which keeps its name and seller. What has no place on the lead goes on its timeline. */
export const merge = async (caller: Caller, id: string, otherId: string): Promise<LeadView> => {
  const { business, member: by } = caller
  const kept = await LeadService.findVisible(caller, id)
  if (otherId === id) {
    throw invalid('other_id', 'leads.merge_with_itself')
  }
  const gone = await LeadService.findVisible(caller, otherId)
  await announce('leadsMerged', business, kept._id, gone._id)
  for (const model of modelsWith('lead_id')) {
    await model.updateMany({ business_id: business._id, lead_id: gone._id }, { lead_id: kept._id })
  }
  await followSeller(kept)
  await discard(gone)

  const [{ next_action_at, next_action_note, run_at }, dueLater] = inOrderOf(kept, gone, (lead) => lead.next_action_at)
  const merged: ActivityService.Entry = { kind: 'assignment', body: { key: 'leads.merged', values: { contact: LeadService.describe(gone) } }, author: by }
  await ActivityService.write([...wasPlanned(dueLater), merged].map((entry) => [kept, entry]))
  const lead = await StageService.moveTo(kept, mergedStage(kept.stage, gone.stage), { by, change: { ...combined(kept, gone), next_action_at, next_action_note, run_at } })

  for (const member of (await MemberService.teamOf(business._id)).filter((each) => maySee(each, gone))) {
    await emit(business._id, 'lead.removed', { id: gone._id, ...(maySee(member, lead) && { merged_into: lead._id }) }, { member_id: member._id })
  }
  return LeadService.present(caller, lead)
}

/** Erases a customer with all that hangs off them, their photos and the stored replies that name them. A car that they bought stays sold. */
export const erase = async (caller: Caller, id: string): Promise<void> => {
  const lead = await LeadService.findVisible(caller, id)
  const { business_id } = lead
  await announce('leadErased', caller.business, id)
  let erased = [id, ...lead.merged_ids]
  for (const model of modelsWith('lead_id')) {
    erased = erased.concat(await model.distinct('_id', { business_id, lead_id: id }))
    await model.deleteMany({ business_id, lead_id: id })
  }
  const holders = await Media.distinct('holders', { business_id, holders: { $in: erased } })
  for (const holder of holders.filter((each) => erased.includes(each))) {
    await MediaService.release(business_id, holder, now())
  }
  await ReceiptService.forget(business_id, erased)
  await discard(lead)
  await emit(business_id, 'lead.removed', { id }, lead)
}
