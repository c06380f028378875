import type { BoardColumn, leadApi, LeadFilter, Lead as LeadView, Page, PageQuery, QueryOf } from '@forecourt/contract'
import { isOpenStage, OPEN_STAGES, type Stage, STAGES } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import Lead, { type LeadRow } from '@/models/Lead'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { pageOf, type RowPage } from '@/utils/paging'
import { filterOf, type ListFilter, stagesOf } from './leadQueries'

const CARDS_A_COLUMN = 10
const CLOSED_STAGES: Stage[] = ['won', 'lost']

const SORTED_BY = {
  name: 'sort_name',
  value: 'value_cents',
  due: 'due_at',
  quiet: 'quiet_since',
} as const

interface Total {
  _id: Stage
  count: number
  value_cents: number
}

/**
 * For the target that a search be half as quick as a bare query. Left alone, the database finds a common name soonest
 * by stage, keeps that plan, and then reads thousands of leads for a rare one.
 */
const searchIndexFor = (filter: QueryFilter<LeadRow>): { hint?: string } => {
  const scope = 'assigned_member_id' in filter ? 'seller' : 'team'
  return 'terms' in filter ? { hint: `${scope}_search` } : {}
}

const rowsFor = (caller: Caller, filters: ListFilter, page: PageQuery): Promise<RowPage<LeadRow>> => {
  const isClosedColumn = filters.stage && !isOpenStage(filters.stage)
  const usual = isClosedColumn
    ? ({ by: 'closed_at', order: 'descending' } as const)
    : ({ by: 'due_at', order: 'ascending' } as const)
  const order = filters.descending ? ('descending' as const) : ('ascending' as const)
  const sorting = filters.sort ? { by: SORTED_BY[filters.sort], order } : usual
  const filter = filterOf(caller, filters, stagesOf(filters))
  return pageOf(Lead, { filter, ...sorting, ...searchIndexFor(filter), select: LeadService.SHOWN_FIELDS }, page)
}

/** A page of leads by next follow-up, none last; of won or lost ones, the latest first. */
export const list = async (
  caller: Caller,
  { limit, cursor, ...filters }: QueryOf<typeof leadApi.list>,
): Promise<Page<LeadView>> => {
  const { rows, next_cursor } = await rowsFor(caller, filters, { limit, cursor })
  return { items: await LeadService.presentAll(caller, rows), next_cursor }
}

const totalsOf = async (filter: QueryFilter<LeadRow>): Promise<Total[]> => {
  const byStage = { $group: { _id: '$stage', count: { $sum: 1 }, value_cents: { $sum: '$value_cents' } } }
  // For the board's speed target: inside $facet, MongoDB 8.0 groups index keys in a quarter of the time.
  const pipeline = [{ $match: filter }, { $facet: { totals: [byStage] } }]
  const [result] = await Lead.aggregate<{ totals: Total[] }>(pipeline, searchIndexFor(filter))
  return result?.totals ?? []
}

/** Every column with its true count and value, and its first cards. */
export const board = async (caller: Caller, filters: LeadFilter): Promise<{ columns: BoardColumn[] }> => {
  // Open and closed leads are counted apart, since each kind has its own index.
  const [openTotals, closedTotals, pages] = await Promise.all([
    totalsOf(filterOf(caller, filters, [...OPEN_STAGES])),
    filters.due ? [] : totalsOf(filterOf(caller, filters, CLOSED_STAGES)),
    Promise.all(STAGES.map((stage) => rowsFor(caller, { ...filters, stage }, { limit: CARDS_A_COLUMN }))),
  ])
  const totals = [...openTotals, ...closedTotals]
  const rows = pages.flatMap((page) => page.rows)
  const cards = await LeadService.presentAll(caller, rows)
  const columns = STAGES.map((stage, place) => {
    const { count = 0, value_cents = 0 } = totals.find(({ _id }) => _id === stage) ?? {}
    const items = cards.filter((card) => card.stage === stage)
    return { stage, count, value_cents, items, next_cursor: pages[place]?.next_cursor ?? null }
  })
  return { columns }
}
