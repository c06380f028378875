import type { Lead as LeadView } from '@forecourt/contract'
import { mergedStage } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import { announce } from '@/services/core/reactions'
import { type Caller, maySee } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { wasPlanned } from '@/services/leads/tasks/followUps'
import { followSeller, modelsWith } from './childRows'
import type { LeadChange } from './leadRows'
import * as LeadService from './LeadService'
import { deleteLead } from './leadWrites'
import * as stageWrites from '@/services/leads/funnel/stageWrites'

/** The two leads by a date of theirs; one that has none goes second. */
const inOrderOf = (one: LeadRow, other: LeadRow, dateOf: (lead: LeadRow) => Date | null): [LeadRow, LeadRow] =>
  (dateOf(other)?.getTime() ?? Infinity) < (dateOf(one)?.getTime() ?? Infinity) ? [other, one] : [one, other]

const combined = (kept: LeadRow, gone: LeadRow): LeadChange => {
  const [{ created_at }] = inOrderOf(kept, gone, (lead) => lead.created_at)
  const [{ asked_at, first_reply_minutes }] = inOrderOf(kept, gone, (lead) => lead.asked_at)
  // Ids grow with time, so they also order proposals that were made in the same instant.
  const { proposal } = (gone.proposal?.id ?? '') > (kept.proposal?.id ?? '') ? gone : kept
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
    proposal,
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
  await deleteLead(gone)

  const [{ next_action_at, next_action_note, run_at }, dueLater] = inOrderOf(kept, gone, (lead) => lead.next_action_at)
  const merged: ActivityService.Entry = {
    kind: 'assignment',
    body: { key: 'leads.merged', values: { contact: LeadService.describe(gone) } },
    author: by,
  }
  await ActivityService.write([...wasPlanned(dueLater), merged].map((entry) => [kept, entry]))
  const lead = await stageWrites.moveTo(kept, mergedStage(kept.stage, gone.stage), {
    by,
    change: { ...combined(kept, gone), next_action_at, next_action_note, run_at },
  })

  await followSeller(lead)
  for (const member of (await MemberService.teamOf(business._id)).filter((each) => maySee(each, gone))) {
    await emit(
      business._id,
      'lead.removed',
      { id: gone._id, ...(maySee(member, lead) && { merged_into: lead._id }) },
      { member_id: member._id },
    )
  }
  return LeadService.present(caller, lead)
}
