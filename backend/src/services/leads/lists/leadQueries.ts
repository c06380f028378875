import type { DueFilter, leadApi, PageQuery, QueryOf } from '@forecourt/contract'
import { after, dayRange, HOUR, OPEN_STAGES, STAGES, wallClockOf } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { BusinessRow } from '@/models/Business'
import { type LeadRow, type LeadStage, NEVER } from '@/models/Lead'
import { type Caller, inCareOf, inSight, maySee, type Whose } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { now } from '@/utils/clock'
import { readSearch } from './leadSearch'

/** A span of `due_at`. Without an end, it takes in the leads that have no follow-up. */
export interface DuePeriod {
  $gte?: Date
  $lt?: Date
}

export type ListFilter = Omit<QueryOf<typeof leadApi.list>, keyof PageQuery>

/** Matches the caller's leads, or a seller's among them. */
const whoseLeads = (caller: Caller, { assigned_member_id: sellerId, mine }: ListFilter): Whose => {
  const sight = mine ? inCareOf(caller.member) : inSight(caller)
  if (!sellerId) {
    return sight
  }
  const maySeeThem = maySee(caller.member, { assigned_member_id: sellerId })
  return { ...sight, assigned_member_id: maySeeThem ? sellerId : { $in: [] } }
}

/** When the business's day ends. */
export const endOfToday = ({ time_zone }: BusinessRow): Date =>
  dayRange(wallClockOf(now(), time_zone).date, time_zone).to

/** What each filter by follow-up takes in. */
const DUE_PERIODS: Record<DueFilter, (business: BusinessRow) => DuePeriod> = {
  overdue: () => ({ $lt: now() }),
  today: (business) => ({ $gte: now(), $lt: endOfToday(business) }),
  upcoming: (business) => ({ $gte: endOfToday(business), $lt: NEVER }),
  none: () => ({ $gte: NEVER }),
}

/** Matches the open leads whose follow-up is in a period. */
export const dueIn = (whose: Whose, due_at: DuePeriod): QueryFilter<LeadRow> => ({
  ...whose,
  stage: { $in: [...OPEN_STAGES] },
  due_at,
})

/** Matches the won, lost and past customers whose task is in a period. */
export const afterSaleDueIn = (whose: Whose, due_at: DuePeriod): QueryFilter<LeadRow> => ({
  ...whose,
  stage: { $in: stagesOf({ after_sale: true }) },
  due_at,
})

/** The stages that a list takes in. Past customers are in it only when asked for, or found by a search or a task. */
export const stagesOf = ({ q, stage, due, in_funnel, after_sale }: ListFilter): LeadStage[] => {
  const inFunnel: LeadStage[] = in_funnel === false ? [] : [...STAGES]
  const wantsPastCustomers = in_funnel === undefined ? Boolean(q || after_sale) : !in_funnel
  const stages: LeadStage[] = wantsPastCustomers ? [...inFunnel, 'none'] : inFunnel
  return stages
    .filter((each) => !stage || each === stage)
    .filter((each) => !due || LeadService.isOpen({ stage: each }))
    .filter((each) => !after_sale || !LeadService.isOpen({ stage: each }))
}

/** Matches what closed in the last days, and whatever else is among some stages. */
const closedWithin = (days: number, stages: LeadStage[]): QueryFilter<LeadRow> => {
  const since = after(now(), -days * 24 * HOUR)
  const closedStages = stages.filter((stage) => stage === 'won' || stage === 'lost')
  if (closedStages.length === 0) {
    return {}
  }
  return { closed_at: closedStages.length === stages.length ? { $gte: since } : { $not: { $lt: since } } }
}

/**
 * The database's filter for what a member chose. It always names the stages, so that an index by stage gives the order.
 */
export const filterOf = (caller: Caller, filters: ListFilter, stages: LeadStage[]): QueryFilter<LeadRow> => {
  const { q, source, source_label, due, vehicle_id, after_sale, closed_days } = filters
  const { keys, pattern } = q ? readSearch(q, caller.business.country) : {}
  return {
    ...whoseLeads(caller, filters),
    stage: { $in: stages },
    ...(source && { source }),
    ...(source_label && { source_label }),
    ...(vehicle_id && { vehicle_ids: vehicle_id }),
    ...(due && { due_at: DUE_PERIODS[due](caller.business) }),
    ...(after_sale && { due_at: { $lt: NEVER } }),
    ...(closed_days && closedWithin(closed_days, stages)),
    ...(keys && { terms: { $in: keys } }),
    ...(pattern && { words: { $regex: pattern } }),
  }
}
