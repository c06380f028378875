import type { Lead as LeadView } from '@forecourt/contract'
import Lead, { type LeadRow } from '@/models/Lead'
import Notification from '@/models/Notification'
import type { OpportunityRow } from '@/models/Opportunity'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import { announce } from '@/services/core/reactions'
import { type Caller, maySee } from '@/services/core/scope'
import {
  currentOpportunity,
  discardOpportunity,
  isEmpty,
  joinOpportunities,
} from '@/services/leads/funnel/opportunityWrites'
import { recordMove } from '@/services/leads/funnel/stageWrites'
import { cancelUnaskedTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { joinWaits } from '@/services/leads/waiting/waitWrites'
import { conflict, invalid } from '@/utils/AppError'
import { followSeller, modelsWith } from './childRows'
import * as LeadService from './LeadService'
import { type LeadChange, saveLead } from './leadWrites'
import { isPartnersLead } from './matching'

const combinedFacts = async (kept: LeadRow, gone: LeadRow): Promise<LeadChange> => {
  const older = gone.created_at < kept.created_at ? gone : kept
  const lastToSpeak = Number(gone.last_word?.at ?? 0) > Number(kept.last_word?.at ?? 0) ? gone : kept
  return {
    do_not_contact: kept.do_not_contact || gone.do_not_contact,
    wanted: kept.wanted ?? gone.wanted,
    last_word: lastToSpeak.last_word,
    unanswered: joinWaits([kept, gone]),
    quiet_since: gone.quiet_since > kept.quiet_since ? gone.quiet_since : kept.quiet_since,
    created_at: older.created_at,
    first_source: older.first_source,
    first_source_label: older.first_source_label,
    phones: [...kept.phones, ...gone.phones],
    email: kept.email ?? gone.email,
    past_purchases: [...kept.past_purchases, ...gone.past_purchases],
    merged_ids: [...kept.merged_ids, ...gone.merged_ids, gone._id],
    note_words: await Lead.distinct('note_words', { _id: { $in: [kept._id, gone._id] } }),
  }
}

const latestClosedFirst = (one: OpportunityRow, other: OpportunityRow): number =>
  Number(other.closed_at) - Number(one.closed_at)

/**
 * The merged lead's current opportunity: the open one, else a win, else a loss.
 * If either lead is Won, an open one with nothing in it does not count.
 */
const combineOpportunities = async (leads: LeadRow[]): Promise<OpportunityRow | undefined> => {
  const current: OpportunityRow[] = []
  for (const lead of leads) {
    const opportunity = await currentOpportunity(lead)
    if (opportunity) {
      current.push(opportunity)
    }
  }
  const [open, otherOpen] = current.filter(({ outcome }) => outcome === null)
  if (open && otherOpen) {
    return joinOpportunities(open, otherOpen)
  }
  const hasBuyer = leads.some((lead) => LeadService.shownStage(lead) === 'won')
  if (open && hasBuyer && (await isEmpty(open))) {
    await discardOpportunity(open)
  } else if (open) {
    return open
  }
  const closed = current.filter(({ outcome }) => outcome !== null).sort(latestClosedFirst)
  return closed.find(({ outcome }) => outcome === 'won') ?? closed[0]
}

const moveChildRows = async (gone: LeadRow, kept: LeadRow): Promise<void> => {
  const ofGone = { business_id: gone.business_id, lead_id: gone._id }
  await Notification.updateMany({ ...ofGone, 'target.id': gone._id }, { 'target.id': kept._id })
  for (const model of modelsWith('lead_id')) {
    await model.updateMany(ofGone, { lead_id: kept._id })
  }
}

const tellOfRemoval = async (gone: LeadRow, kept: LeadRow): Promise<void> => {
  const team = await MemberService.teamOf(gone.business_id)
  for (const member of team.filter((each) => maySee(each, gone))) {
    const data = { id: gone._id, ...(maySee(member, kept) && { merged_into: kept._id }) }
    await emit(gone.business_id, 'lead.removed', data, { member_id: member._id })
  }
}

/** Merges another lead into this one, which keeps its name and seller, and gains every opportunity, sale and task. */
export const merge = async (caller: Caller, id: string, otherId: string): Promise<LeadView> => {
  const kept = await LeadService.findVisible(caller, id)
  if (otherId === id) {
    throw invalid('other_id', 'leads.merge_with_itself')
  }
  const gone = await LeadService.findVisible(caller, otherId)
  if (gone._id === kept._id) {
    return LeadService.present(caller, kept)
  }
  if (isPartnersLead(kept) || isPartnersLead(gone)) {
    throw conflict('partners_lead', 'leads.partners_lead')
  }
  await announce('leadsMerged', caller.business, kept._id, gone._id)
  const facts = await combinedFacts(kept, gone)
  const opportunity = await combineOpportunities([kept, gone])
  await moveChildRows(gone, kept)
  await Lead.deleteOne({ _id: gone._id })
  if (facts.do_not_contact) {
    await cancelUnaskedTasks(kept.business_id, [kept._id])
  }
  const lead = await saveLead(kept, { ...facts, opportunity_id: opportunity?._id ?? null })
  await followSeller(lead)

  const by = caller.member
  const contact = LeadService.describe(gone)
  await ActivityService.write([
    [lead, { kind: 'assignment', body: { key: 'leads.merged', values: { contact } }, author: by }],
  ])
  await recordMove(lead, kept.stage, lead.stage, { by })
  await tellOfRemoval(gone, lead)
  return LeadService.present(caller, lead)
}
