import type { DueFilter, LeadFilter } from '@forecourt/contract'
import { dayRange, isOpenStage, type Stage, STAGES, wallClockOf } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow, NEVER } from '@/models/Lead'
import { type Caller, inSight } from '@/services/core/scope'
import { now } from '@/utils/clock'
import { rarest } from '@/utils/search'
import { readSearch } from './leadSearch'
import type { DuePeriod } from './TotalService'
import type { Whose } from './totalSheets'

/** A query of leads, and the index that gives them by next follow-up. */
export interface LeadQuery {
  filter: QueryFilter<LeadRow>
  hint: string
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

/** The query for some filters. */
export const queryOf = async (
  business: BusinessRow,
  whose: Whose,
  filters: LeadFilter & { stage?: Stage },
): Promise<LeadQuery> => {
  const { q, source, due, vehicle_id, stage } = filters
  const { keys = [], pattern } = q ? readSearch(q, business.country) : {}
  const index = (keys.length > 0 && 'search') || (source && 'source') || ((stage ?? due) && 'stage')
  const filter: QueryFilter<LeadRow> = {
    ...whose,
    // Naming every stage lets an index by stage give its leads by next follow-up.
    ...(index && { stage: { $in: (stage ? [stage] : [...STAGES]).filter((each) => !due || isOpenStage(each)) } }),
    ...(source && { source }),
    ...(vehicle_id && { vehicle_ids: vehicle_id }),
    ...(due && { due_at: DUE_PERIODS[due](business) }),
    ...(keys.length > 0 && {
      terms: {
        $in: await rarest(
          { model: Lead, hint: 'team_search', field: 'terms', within: { business_id: business._id } },
          keys,
        ),
      },
    }),
    ...(pattern && { words: { $regex: pattern } }),
  }
  return {
    filter,
    hint: vehicle_id ? 'vehicle' : [whose.assigned_member_id ? 'seller' : 'team', index].filter(Boolean).join('_'),
  }
}
