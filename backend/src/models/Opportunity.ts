import type { LeadSource, OpportunityOutcome } from '@forecourt/contract'
import type { Milestone, OpenStage } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredDate,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** What the report reads, worked out from an opportunity's other fields whenever it is saved. */
export interface OpportunityFigures {
  /** The furthest stage that it reached, as its place in the funnel (`progressOf`). */
  progress: number
  first_reply_minutes: number | null
}

/** One pass of a lead through the funnel. A lead has at most one that is open. */
export interface OpportunityRow extends BusinessOwned, OpportunityFigures {
  /** Null once the customer is erased. */
  lead_id: string | null
  /** The lead's seller while it is open. It stays as it is from the close on. */
  member_id: string | null
  source: LeadSource
  source_label: string | null
  story_id: string | null
  /** Once it is closed, the stage to which it would reopen. */
  stage: OpenStage
  milestones: Milestone[]
  vehicle_ids: string[]
  /** When the customer first made contact, and when the team first answered. */
  asked_at: Date | null
  replied_at: Date | null
  /** Null while it is open. */
  outcome: OpportunityOutcome | null
  closed_at: Date | null
  lost_reason: Wording | string | null
  /** It was won or lost before Forecourt and came by import, so no report counts it. Absent on all others. */
  is_history?: boolean
}

const milestone = new Schema<Milestone>({ stage: requiredString, at: requiredDate }, { _id: false })

const schema = new Schema<OpportunityRow>(
  {
    ...businessFields,
    lead_id: nullString,
    member_id: nullString,
    source: requiredString,
    source_label: nullString,
    story_id: nullString,
    stage: requiredString,
    milestones: [milestone],
    vehicle_ids: [String],
    asked_at: nullDate,
    replied_at: nullDate,
    outcome: nullString,
    closed_at: nullDate,
    lost_reason: whole,
    is_history: Boolean,
    progress: requiredNumber,
    first_reply_minutes: nullNumber,
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, created_at: -1, _id: -1 }, { name: 'lead' })

// For the speed target of a month's report, these two hold all that it reads.
const REPORTED = { member_id: 1, source: 1, source_label: 1, story_id: 1, is_history: 1 } as const
schema.index(
  { business_id: 1, created_at: 1, ...REPORTED, outcome: 1, progress: 1, first_reply_minutes: 1 },
  { name: 'created' },
)
schema.index({ business_id: 1, outcome: 1, closed_at: 1, ...REPORTED, lost_reason: 1 }, { name: 'closed' })

export default model<OpportunityRow>('Opportunity', schema)
