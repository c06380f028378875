import type { BoardColumn, leadApi, LeadFilter, Lead as LeadView, Page, PageQuery, QueryOf } from '@forecourt/contract'
import { type Stage, STAGES } from '@forecourt/rules'
import Lead from '@/models/Lead'
import type { Caller } from '@/services/core/scope'
import { pageOf } from '@/utils/paging'
import { type LeadQuery, queryOf, whoseLeads } from './leadQueries'
import * as LeadService from './LeadService'
import * as TotalService from './TotalService'

const CARDS_A_COLUMN = 10
const NO_PAGE: Page<LeadView> = { items: [], next_cursor: null }
const NO_TOTAL = { count: 0, value_cents: 0 }

const pageFor = async (caller: Caller, query: LeadQuery, page: PageQuery): Promise<Page<LeadView>> => {
  const { rows, next_cursor } = await pageOf(Lead, { ...query, by: 'due_at', order: 'ascending', select: LeadService.SHOWN_FIELDS }, page)
  return { items: await LeadService.presentAll(caller, rows), next_cursor }
}

/** A page of leads by next follow-up, none last. */
export const list = async (caller: Caller, { limit, cursor, ...filters }: QueryOf<typeof leadApi.list>): Promise<Page<LeadView>> => {
  const whose = whoseLeads(caller, filters.assigned_member_id)
  return whose ? pageFor(caller, await queryOf(caller.business, whose, filters), { limit, cursor }) : NO_PAGE
}

/** The running totals know sellers and sources; any other filter has its matches counted. */
const totalsFor = async (caller: Caller, whose: TotalService.Whose, filters: LeadFilter): Promise<TotalService.StageTotals> => {
  if (!filters.q && !filters.due && !filters.vehicle_id) {
    return TotalService.byStage(whose)
  }
  const { filter, hint } = await queryOf(caller.business, whose, filters)
  const groups = await Lead.aggregate<{ _id: Stage, count: number, value_cents: number }>([
    { $match: filter },
    { $group: { _id: '$stage', count: { $sum: 1 }, value_cents: { $sum: '$value_cents' } } },
  ]).hint(hint)
  return (stage) => groups.find(({ _id }) => _id === stage) ?? NO_TOTAL
}

/** Every column with its true count and value, and its first cards. */
export const board = async (caller: Caller, filters: LeadFilter): Promise<{ columns: BoardColumn[] }> => {
  const whose = whoseLeads(caller, filters.assigned_member_id)
  const totals = whose ? await totalsFor(caller, whose, filters) : () => NO_TOTAL
  const columns = await Promise.all(STAGES.map(async (stage) => {
    const { count, value_cents } = totals(stage, filters.source)
    return { stage, count, value_cents, ...(count > 0 ? await list(caller, { ...filters, stage, limit: CARDS_A_COLUMN }) : NO_PAGE) }
  }))
  return { columns }
}
