import { milestonesAfter, MINUTE, progressOf, type Stage } from '@forecourt/rules'
import { newId } from '@/models/fields'
import type { LeadFacts } from '@/models/Lead'
import type { OpportunityFigures, OpportunityRow } from '@/models/Opportunity'
import { now } from '@/utils/clock'

export type OpportunityChange = Partial<Omit<OpportunityRow, keyof OpportunityFigures | '_id' | 'business_id'>>
export type OpportunityFields = OpportunityChange & Pick<OpportunityRow, 'source'>

/** The board's column for an opportunity. */
export const stageOf = ({ stage, outcome }: OpportunityRow): Stage =>
  outcome === 'won' || outcome === 'lost' ? outcome : stage

/**
 * Moving a lead on from New says that someone has spoken to them, so it counts as a reply unless it
 * is taken back at once.
 */
const firstReplyMinutes = (row: Omit<OpportunityRow, keyof OpportunityFigures>): number | null => {
  const { asked_at, replied_at, milestones } = row
  if (!asked_at) {
    return null
  }
  const moves = milestones.map(({ at }) => at).filter((at) => at > asked_at)
  const replies = replied_at ? [replied_at, ...moves] : moves
  return replies.length > 0 ? (Math.min(...replies.map(Number)) - asked_at.getTime()) / MINUTE : null
}

/** An opportunity with its figures worked out afresh. */
export const withFigures = (row: Omit<OpportunityRow, keyof OpportunityFigures>): OpportunityRow => {
  const furthest = row.outcome === 'won' ? 'won' : (row.milestones.at(-1)?.stage ?? 'new')
  return { ...row, progress: progressOf(furthest), first_reply_minutes: firstReplyMinutes(row) }
}

/** A complete new row. */
export const buildOpportunity = (lead: LeadFacts, fields: OpportunityFields): OpportunityRow => {
  const { stage = 'new', created_at = now() } = fields
  return withFigures({
    _id: newId(),
    business_id: lead.business_id,
    created_at,
    lead_id: lead._id,
    member_id: lead.assigned_member_id,
    source_label: null,
    story_id: null,
    stage,
    milestones: milestonesAfter([], stage, created_at),
    vehicle_ids: [],
    asked_at: null,
    replied_at: null,
    outcome: null,
    closed_at: null,
    lost_reason: null,
    ...fields,
  })
}
