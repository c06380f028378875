import type { DueFilter, LeadFilter } from '@forecourt/contract'
import { dayRange, isOpenStage, OPEN_STAGES, type Stage, STAGES, wallClockOf } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { BusinessRow } from '@/models/Business'
import { type LeadRow, NEVER } from '@/models/Lead'
import { type Caller, inSight } from '@/services/core/scope'
import { now } from '@/utils/clock'
import { readSearch } from './leadSearch'

/** A business's leads, or one seller's. */
export interface Whose {
  business_id: string
  assigned_member_id?: string
}

/** A span of `due_at`. Without an end, it takes in the leads that have no follow-up. */
export interface DuePeriod {
  $gte?: Date
  $lt?: Date
}

/** The caller's leads, or the seller's among them; null when the caller may see none of that seller's. */
export const whoseLeads = (caller: Caller, sellerId: string | undefined): Whose | null => {
  const sight = inSight(caller)
  if (!sellerId) {
    return sight
  }
  return (sight.assigned_member_id ?? sellerId) === sellerId ? { ...sight, assigned_member_id: sellerId } : null
}

/** When the business's day ends. */
export const endOfToday = ({ time_zone }: BusinessRow): Date =>
  dayRange(wallClockOf(now(), time_zone).date, time_zone).to

/** What each filter by follow-up takes in. */
export const DUE_PERIODS: Record<DueFilter, (business: BusinessRow) => DuePeriod> = {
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

/** The database's filter for the filters that a member chose. */
export const filterOf = (
  business: BusinessRow,
  whose: Whose,
  filters: LeadFilter & { stage?: Stage },
): QueryFilter<LeadRow> => {
  const { q, source, due, vehicle_id, stage } = filters
  const { keys, pattern } = q ? readSearch(q, business.country) : {}
  const stages = (stage ? [stage] : [...STAGES]).filter((each) => !due || isOpenStage(each))
  return {
    ...whose,
    // Naming every stage lets an index by stage give its leads by next follow-up.
    ...((keys ?? source ?? stage ?? due) && { stage: { $in: stages } }),
    ...(source && { source }),
    ...(vehicle_id && { vehicle_ids: vehicle_id }),
    ...(due && { due_at: DUE_PERIODS[due](business) }),
    ...(keys && { terms: { $in: keys } }),
    ...(pattern && { words: { $regex: pattern } }),
  }
}
