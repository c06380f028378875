import type { BoardColumn, leadApi, LeadFilter, Lead as LeadView, Page, PageQuery, QueryOf } from '@forecourt/contract'
import { STAGES } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import Lead, { type LeadRow } from '@/models/Lead'
import type { Totals } from '@/models/Tally'
import type { Caller } from '@/services/core/scope'
import { pageOf } from '@/utils/paging'
import { DUE_PERIODS, filterOf, whoseLeads } from './leadQueries'
import * as LeadService from './LeadService'
import * as TotalService from './TotalService'
import type { Whose } from './totalSheets'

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

/** The running totals know sellers, sources and follow-ups; a search or a car has its matches counted. */
const totalsFor = async ({ business }: Caller, whose: Whose, filters: LeadFilter): Promise<Totals> => {
  const { q, vehicle_id, due, source } = filters
  if (q || vehicle_id) {
    return TotalService.ofMatches(filterOf(business, whose, filters))
  }
  const counted = { ...whose, ...(source && { source }) }
  return due ? TotalService.ofDue(counted, DUE_PERIODS[due](business)) : TotalService.ofAll(counted)
}

/** Every column with its true count and value, and its first cards. */
export const board = async (caller: Caller, filters: LeadFilter): Promise<{ columns: BoardColumn[] }> => {
  const whose = whoseLeads(caller, filters.assigned_member_id)
  const totals = whose ? await totalsFor(caller, whose, filters) : {}
  const columns = await Promise.all(
    STAGES.map(async (stage) => {
      const total = TotalService.inStage(totals, stage)
      return {
        stage,
        ...total,
        ...(total.count > 0 ? await list(caller, { ...filters, stage, limit: CARDS_A_COLUMN }) : NO_PAGE),
      }
    }),
  )
  return { columns }
}
