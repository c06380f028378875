import { milestonesAfter, type OpenStage, type Phrase, progressOf, STAGE_NAMES } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRef, LeadRow, LeadStage } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import { startAutomaticPlan } from '@/services/leads/plans/planWrites'
import { cancelTasks, closeTasks, restoreTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { carryWait } from '@/services/leads/waiting/waitWrites'
import { now } from '@/utils/clock'
import { buildOpportunity, type OpportunityFields, stageOf } from './opportunityRows'
import {
  currentOpportunity,
  joinOpportunities,
  makeCurrent,
  openOpportunity,
  saveOpportunity,
} from './opportunityWrites'

/*
 * The moves that a lead can make in the funnel. Each writes its entry on the timeline; the caller refreshes the lead.
 */

export interface Move {
  by: ActivityService.Author
  /** For Lost, the reason. */
  why?: Wording | string
}

const nameOf = (stage: LeadStage): Phrase | Wording =>
  stage === 'none' ? { key: 'leads.past_customers' } : STAGE_NAMES[stage]

/** Puts a change of stage on the timeline. */
export const recordMove = async (lead: LeadRef, from: LeadStage, to: LeadStage, { by, why }: Move): Promise<void> => {
  if (from !== to) {
    const what: Wording = { key: 'leads.moved', values: { from: nameOf(from), to: nameOf(to) } }
    const body: Wording = why ? { key: 'leads.because', values: { what, why } } : what
    await ActivityService.write([[lead, { kind: 'stage_change', body, author: by }]])
  }
}

/** Starts an opportunity for a lead that has none open. The earlier ones stay as they closed. */
export const startOpportunity = async (
  lead: LeadRow,
  fields: OpportunityFields,
  move: Move,
): Promise<OpportunityRow> => {
  const opportunity = buildOpportunity(lead, fields)
  await Opportunity.insertMany([opportunity], { lean: true })
  await makeCurrent(lead, opportunity)
  await carryWait(lead)
  await recordMove(lead, lead.stage, opportunity.stage, move)
  return opportunity
}

const atStage = ({ milestones }: OpportunityRow, stage: OpenStage): Pick<OpportunityRow, 'stage' | 'milestones'> => ({
  stage,
  milestones: milestonesAfter(milestones, stage, now()),
})

/** Moves an open opportunity to another open stage. */
export const moveOpen = async (lead: LeadRef, open: OpportunityRow, stage: OpenStage, move: Move): Promise<void> => {
  if (stage !== open.stage) {
    await saveOpportunity(open, atStage(open, stage))
    await recordMove(lead, open.stage, stage, move)
  }
}

/** Moves a lead on to a stage, unless it is closed or further already. */
export const advanceTo = async (lead: LeadRef, stage: OpenStage, by: Move['by']): Promise<void> => {
  const open = await openOpportunity(lead)
  if (open && progressOf(open.stage) < progressOf(stage)) {
    await moveOpen(lead, open, stage, { by })
  }
}

/** Wins or loses an open opportunity, which ends its tasks. */
export const close = async (
  lead: LeadRow,
  open: OpportunityRow,
  outcome: 'won' | 'lost',
  move: Move,
): Promise<OpportunityRow> => {
  const lost_reason = outcome === 'lost' ? (move.why ?? null) : null
  const closed = await saveOpportunity(open, {
    outcome,
    closed_at: now(),
    lost_reason,
    member_id: lead.assigned_member_id,
  })
  await ActivityService.keepPlans(lead, await closeTasks(lead, open._id))
  await recordMove(lead, open.stage, outcome, move)
  if (outcome === 'won') {
    await startAutomaticPlan(lead, 'after_sale')
  }
  return closed
}

/** Takes back a win or a loss, with the tasks that it ended. It joins the opportunity that is open, if one is. */
export const reopen = async (
  lead: LeadRow,
  closed: OpportunityRow,
  stage: OpenStage,
  move: Move,
): Promise<OpportunityRow> => {
  const alreadyOpen = await openOpportunity(lead)
  const reopened = await saveOpportunity(closed, {
    ...atStage(closed, stage),
    outcome: null,
    closed_at: null,
    lost_reason: null,
    is_history: undefined,
    member_id: lead.assigned_member_id,
  })
  if (closed.outcome === 'won') {
    await cancelTasks(lead, { cause: 'plan', opportunity_id: null, created_at: { $gte: closed.created_at } })
  }
  await restoreTasks(lead, closed._id)
  const opportunity = alreadyOpen ? await joinOpportunities(alreadyOpen, reopened) : reopened
  await makeCurrent(lead, opportunity)
  await recordMove(lead, closed.outcome === 'withdrawn' ? 'none' : stageOf(closed), opportunity.stage, move)
  return opportunity
}

/** Makes a lead a past customer. An open opportunity is withdrawn, which is no loss. */
export const leaveFunnel = async (lead: LeadRef, by: Move['by']): Promise<void> => {
  const current = await currentOpportunity(lead)
  if (!current) {
    return
  }
  if (current.outcome === null) {
    await saveOpportunity(current, { outcome: 'withdrawn', closed_at: now() })
    await ActivityService.keepPlans(lead, await closeTasks(lead, current._id))
  }
  await makeCurrent(lead, null)
  await recordMove(lead, stageOf(current), 'none', { by })
}
