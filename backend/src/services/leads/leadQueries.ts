import type { DueFilter, LeadFilter } from '@forecourt/contract'
import { dayRange, isOpenStage, MINUTE, type Stage, STAGES, wallClockOf } from '@forecourt/rules'
import { LRUCache } from 'lru-cache'
import type { QueryFilter } from 'mongoose'
import type { BusinessRow } from '@/models/Business'
import { type LeadRow, NEVER } from '@/models/Lead'
import { type Caller, inSight } from '@/services/core/scope'
import { now } from '@/utils/clock'
import { searchFilter } from './leadSearch'
import * as TotalService from './TotalService'

/** Up to this many leads, reading through a seller's own is quicker than picking theirs from the whole team's matches. */
const FEW_LEADS = 400

/** A query of leads, and the index that gives them by next follow-up. */
export interface LeadQuery {
  filter: QueryFilter<LeadRow>
  hint: string
}

/** The caller's leads, or the seller's among them; null when the caller may see none of that seller's. */
export const whoseLeads = (caller: Caller, sellerId: string | undefined): TotalService.Whose | null => {
  const sight = inSight(caller)
  if (!sellerId) {
    return sight
  }
  return (sight.assigned_member_id ?? sellerId) === sellerId ? { ...sight, assigned_member_id: sellerId } : null
}

/** When the business's day ends. */
export const endOfToday = ({ time_zone }: BusinessRow): Date => dayRange(wallClockOf(now(), time_zone).date, time_zone).to

const DUE_RANGES: Record<DueFilter, (business: BusinessRow) => QueryFilter<LeadRow>> = {
  overdue: () => ({ due_at: { $lt: now() } }),
  today: (business) => ({ due_at: { $gte: now(), $lt: endOfToday(business) } }),
  upcoming: (business) => ({ due_at: { $gte: endOfToday(business), $lt: NEVER } }),
  none: () => ({ due_at: NEVER }),
}

/** It only chooses between two indexes that give the same answer, so it may be a minute old. */
const hasFewLeads = new LRUCache<string, boolean, TotalService.Whose>({
  max: 5000,
  ttl: MINUTE,
  fetchMethod: async (_sellerId, _stale, { context }) => {
    const totals = await TotalService.byStage(context)
    return STAGES.reduce((sum, stage) => sum + totals(stage).count, 0) <= FEW_LEADS
  },
})

/** The query for some filters. */
export const queryOf = async (business: BusinessRow, whose: TotalService.Whose, filters: LeadFilter & { stage?: Stage }): Promise<LeadQuery> => {
  const { q, source, due, vehicle_id, stage } = filters
  const stages = (stage ? [stage] : [...STAGES]).filter((each) => !due || isOpenStage(each))
  const byStage = Boolean(stage ?? due ?? source)
  const search = q ? searchFilter(q, business.country) : null
  const filter: QueryFilter<LeadRow> = {
    ...whose,
    ...(byStage && { stage: { $in: stages } }),
    ...(source && { source }),
    ...(vehicle_id && { vehicle_ids: vehicle_id }),
    ...(due && DUE_RANGES[due](business)),
    ...search?.filter,
  }
  const sellerId = whose.assigned_member_id
  if (vehicle_id) {
    return { filter, hint: 'vehicle' }
  }
  if (search?.indexed && !(sellerId && await hasFewLeads.fetch(sellerId, { context: whose }))) {
    return { filter, hint: 'search' }
  }
  return { filter, hint: [sellerId ? 'seller' : 'team', byStage && (source ? 'source' : 'stage')].filter(Boolean).join('_') }
}
