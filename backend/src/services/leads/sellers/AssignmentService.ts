import type { BusinessRow } from '@/models/Business'
import type { LeadRef, LeadRow } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import Rotation from '@/models/Rotation'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import * as NoticeService from '@/services/core/NoticeService'
import { maySee } from '@/services/core/scope'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { followSeller } from '@/services/leads/customers/childRows'
import * as LeadService from '@/services/leads/customers/LeadService'
import { saveLead } from '@/services/leads/customers/leadWrites'

/** Counts one more lead given out in turn, and says how many went before it. */
const advanceRotation = async (business_id: string): Promise<number> => {
  const before = await Rotation.findByIdAndUpdate(
    business_id,
    { $inc: { leads_given: 1 }, business_id },
    { upsert: true },
  ).lean()
  return before?.leads_given ?? 0
}

const takesATurn = ({ role, in_rotation, away }: MemberRow): boolean => role === 'seller' && in_rotation && !away

/** Who gets a lead that no member made, by the owner's rule. With no seller in the rotation, the owner does. */
export const nextSeller = async ({ _id, lead_assignment, lead_assignee_id }: BusinessRow): Promise<string | null> => {
  if (lead_assignment === 'member' && lead_assignee_id) {
    return lead_assignee_id
  }
  const team = await MemberService.teamOf(_id)
  const sellers = lead_assignment === 'in_turn' ? team.filter(takesATurn) : []
  if (sellers.length === 0) {
    const owners = team.filter(({ role }) => role === 'owner')
    return (owners.find(({ away }) => !away) ?? owners[0])?._id ?? null
  }
  const leadsGiven = await advanceRotation(_id)
  return sellers[leadsGiven % sellers.length]?._id ?? null
}

/** Tells a lead's seller that it is now theirs, unless they took it themselves. */
export const tellSeller = (lead: LeadRow, by: ActivityService.Author): Promise<void> =>
  NoticeService.send(lead.business_id, lead.assigned_member_id === by?._id ? [] : [lead.assigned_member_id], {
    kind: 'lead_assigned',
    wording: { key: 'leads.given_to_you', values: { name: lead.name } },
    target: { screen: 'lead', id: lead._id },
    lead,
    personal: true,
  })

/**
 * Gives a lead, with its child rows, to a member. `entry` replaces the usual line on the timeline, as a handoff does.
 */
export const assign = async (
  ref: LeadRef,
  seller: MemberRow,
  by: ActivityService.Author,
  entry?: ActivityService.Entry,
): Promise<LeadRow> => {
  const before = await LeadService.find(ref.business_id, ref._id)
  if (before.assigned_member_id === seller._id && !entry) {
    return before
  }
  const lead = await saveLead(before, { assigned_member_id: seller._id })
  await followSeller(lead)
  const assigned: ActivityService.Entry = {
    kind: 'assignment',
    body: { key: 'leads.assigned', values: { seller: seller.name } },
    author: by,
  }
  await ActivityService.write([[lead, entry ?? assigned]])
  await tellSeller(lead, by)
  const team = await MemberService.teamOf(lead.business_id)
  for (const { _id } of team.filter((member) => maySee(member, before) && !maySee(member, lead))) {
    await emit(lead.business_id, 'lead.removed', { id: lead._id }, { member_id: _id })
  }
  return lead
}
