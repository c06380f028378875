import type { BoardColumn, leadApi, LeadFilter, Lead as LeadView, Page, PageQuery, QueryOf } from '@forecourt/contract'
import { STAGES } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import Lead, { type LeadRow } from '@/models/Lead'
import type { Caller } from '@/services/core/scope'
import { pageOf } from '@/utils/paging'
import { filterOf, whoseLeads } from './leadQueries'
import * as LeadService from '@/services/leads/customers/LeadService'

const CARDS_A_COLUMN = 10
const NO_PAGE: Page<LeadView> = { items: [], next_cursor: null }

const pageFor = async (caller: Caller, filter: QueryFilter<LeadRow>, page: PageQuery): Promise<Page<LeadView>> => {
  const { rows, next_cursor } = await pageOf(
    Lead,
    { filter, by: 'due_at', order: 'ascending', select: LeadService.SHOWN_FIELDS },
    page,
  )
  return { items: await LeadService.presentAll(caller, rows), next_cursor }
}

/** A page of leads by next follow-up, none last. */
export const list = async (
  caller: Caller,
  { limit, cursor, ...filters }: QueryOf<typeof leadApi.list>,
): Promise<Page<LeadView>> => {
  const whose = whoseLeads(caller, filters.assigned_member_id)
  return whose ? pageFor(caller, filterOf(caller.business, whose, filters), { limit, cursor }) : NO_PAGE
}

const totalsOf = (filter: QueryFilter<LeadRow>): Promise<{ _id: string; count: number; value_cents: number }[]> =>
  Lead.aggregate([
    { $match: filter },
    { $group: { _id: '$stage', count: { $sum: 1 }, value_cents: { $sum: '$value_cents' } } },
  ]).exec()

/** Every column with its true count and value, and its first cards. */
export const board = async (caller: Caller, filters: LeadFilter): Promise<{ columns: BoardColumn[] }> => {
  const whose = whoseLeads(caller, filters.assigned_member_id)
  const totals = whose ? await totalsOf(filterOf(caller.business, whose, filters)) : []
  const columns = await Promise.all(
    STAGES.map(async (stage) => {
      const { _id, ...total } = totals.find((each) => each._id === stage) ?? { _id: stage, count: 0, value_cents: 0 }
      return {
        stage,
        ...total,
        ...(total.count > 0 ? await list(caller, { ...filters, stage, limit: CARDS_A_COLUMN }) : NO_PAGE),
      }
    }),
  )
  return { columns }
}
