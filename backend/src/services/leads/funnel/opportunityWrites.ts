import { MOST_LEAD_VEHICLES } from '@forecourt/contract'
import { progressOf } from '@forecourt/rules'
import Lead, { type LeadRef } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import Proposal from '@/models/Proposal'
import Task from '@/models/Task'
import { type OpportunityChange, withFigures } from './opportunityRows'

/** A lead's open opportunity, if it has one. */
export const openOpportunity = ({ _id, business_id }: LeadRef): Promise<OpportunityRow | null> =>
  Opportunity.findOne({ business_id, lead_id: _id, outcome: null }).lean()

/** The opportunity by which a lead is on the board, read afresh; null for a past customer. */
export const currentOpportunity = async ({ _id }: LeadRef): Promise<OpportunityRow | null> => {
  const lead = await Lead.findById(_id, 'opportunity_id').lean()
  return lead?.opportunity_id ? Opportunity.findById(lead.opportunity_id).lean() : null
}

/** Puts a lead on the board by one of its opportunities, or takes it off. */
export const makeCurrent = async ({ _id }: LeadRef, opportunity: OpportunityRow | null): Promise<void> => {
  await Lead.updateOne({ _id }, { opportunity_id: opportunity?._id ?? null })
}

/** The one way in which an opportunity is changed. */
export const saveOpportunity = async (before: OpportunityRow, change: OpportunityChange): Promise<OpportunityRow> => {
  const opportunity = withFigures({ ...before, ...change })
  await Opportunity.replaceOne({ _id: opportunity._id }, opportunity)
  return opportunity
}

/** An opportunity's cars with some more, as far as the limit allows. */
export const carsWith = ({ vehicle_ids }: OpportunityRow, more: string[]): string[] =>
  [...new Set([...vehicle_ids, ...more])].slice(0, Math.max(MOST_LEAD_VEHICLES, vehicle_ids.length))

/** Records the team's first answer to a customer who has asked something. */
export const recordFirstReply = async (lead: LeadRef, at: Date): Promise<void> => {
  const open = await openOpportunity(lead)
  if (open?.asked_at && !open.replied_at && at >= open.asked_at) {
    await saveOpportunity(open, { replied_at: at })
  }
}

/** Matches an opportunity's proposals or tasks. */
const childrenOf = ({ _id, business_id, lead_id }: OpportunityRow): object => ({
  business_id,
  lead_id,
  opportunity_id: _id,
})

/** Whether an opportunity has no car, no proposal and no contact from the customer. */
export const isEmpty = async (opportunity: OpportunityRow): Promise<boolean> =>
  opportunity.vehicle_ids.length === 0 && !opportunity.asked_at && !(await Proposal.exists(childrenOf(opportunity)))

/** Deletes an empty opportunity. Its tasks stay with the lead. */
export const discardOpportunity = async (opportunity: OpportunityRow): Promise<void> => {
  await Task.updateMany(childrenOf(opportunity), { opportunity_id: null })
  await Opportunity.deleteOne({ _id: opportunity._id })
}

const askedFirst = (one: OpportunityRow, other: OpportunityRow): OpportunityRow =>
  other.asked_at && (!one.asked_at || other.asked_at < one.asked_at) ? other : one

/** Makes two open opportunities one: the older, at the further stage, with the cars, proposals and tasks of both. */
export const joinOpportunities = async (one: OpportunityRow, other: OpportunityRow): Promise<OpportunityRow> => {
  const older = other.created_at < one.created_at ? other : one
  const newer = older === one ? other : one
  await Proposal.updateMany(childrenOf(newer), { opportunity_id: older._id })
  await Task.updateMany(childrenOf(newer), { opportunity_id: older._id })
  await Opportunity.deleteOne({ _id: newer._id })
  const { asked_at, replied_at } = askedFirst(one, other)
  return saveOpportunity(older, {
    stage: progressOf(newer.stage) > progressOf(older.stage) ? newer.stage : older.stage,
    milestones: [...older.milestones, ...newer.milestones].sort((a, b) => progressOf(a.stage) - progressOf(b.stage)),
    vehicle_ids: [...new Set([...one.vehicle_ids, ...other.vehicle_ids])],
    source_label: older.source_label ?? newer.source_label,
    story_id: older.story_id ?? newer.story_id,
    asked_at,
    replied_at,
  })
}
