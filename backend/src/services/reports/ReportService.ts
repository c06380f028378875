import {
  type CreditFilter,
  LEAD_SOURCES,
  type MonthOfSales,
  type QueryOf,
  type Report,
  type reportApi,
} from '@forecourt/contract'
import {
  commonLostReason,
  dayRange,
  fold,
  FUNNEL_STAGES,
  monthOf,
  monthsUpTo,
  progressOf,
  wallClockOf,
} from '@forecourt/rules'
import { word } from '@/lang/i18n'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import Sale from '@/models/Sale'
import * as MemberService from '@/services/accounts/MemberService'
import { seesCosts } from '@/services/core/ownerFigures'
import type { Caller } from '@/services/core/scope'
import { now } from '@/utils/clock'
import { type CountedSale, countOf, daysInStockOf, figuresOf, type OpportunityGroup, profitOf } from './figures'
import { during, opportunitiesMatching, salesMatching } from './filters'
import { byLine } from './sourceLines'

type ReportQuery = QueryOf<typeof reportApi.funnel>

type NamedFigures = Report['by_source_label'][number]

const MOST_REASONS = 20
const MONTHS_CHARTED = 12

/** The opportunities that started in the period. One that was taken out of the funnel was never a new lead. */
const started = (caller: Caller, query: ReportQuery): Promise<OpportunityGroup[]> =>
  Opportunity.aggregate<OpportunityGroup>([
    {
      $match: {
        ...opportunitiesMatching(caller, query),
        created_at: during(caller, query),
        outcome: { $ne: 'withdrawn' },
      },
    },
    {
      $group: {
        _id: {
          member_id: '$member_id',
          source: '$source',
          source_label: '$source_label',
          story_id: '$story_id',
          progress: '$progress',
        },
        count: { $sum: 1 },
        reply_minutes: { $push: { $ifNull: ['$first_reply_minutes', '$$REMOVE'] } },
      },
    },
    { $replaceWith: { $mergeObjects: ['$_id', { count: '$count', reply_minutes: '$reply_minutes' }] } },
  ]).exec()

const sold = async (caller: Caller, query: ReportQuery): Promise<CountedSale[]> => {
  const fields = 'member_id member_name source source_label story_id price_cents cost_cents arrived_at sold_at -_id'
  const sales = await Sale.find(salesMatching(caller, query), fields).lean()
  return sales.map((sale) => ({
    ...sale,
    profit_cents: profitOf(sale),
    days_in_stock: daysInStockOf(sale, caller.business.time_zone),
  }))
}

/** A common reason counts as one in whatever language it was given, and a typed one whatever its case or accents. */
const lostReasons = async (caller: Caller, query: ReportQuery): Promise<Report['lost_reasons']> => {
  const given = await Opportunity.aggregate<{ _id: OpportunityRow['lost_reason']; count: number }>([
    { $match: { ...opportunitiesMatching(caller, query), outcome: 'lost', closed_at: during(caller, query) } },
    { $sortByCount: '$lost_reason' },
  ])
  const reasons = new Map<string, { reason: string; count: number }>()
  for (const { _id, count } of given) {
    const text = word(caller, _id ?? '')
    const reason = commonLostReason(text)?.[caller.language] ?? text
    const known = reasons.get(fold(reason))
    reasons.set(fold(reason), { reason: known?.reason ?? reason, count: count + (known?.count ?? 0) })
  }
  return [...reasons.values()]
    .sort((one, other) => other.count - one.count || one.reason.localeCompare(other.reason))
    .slice(0, MOST_REASONS)
}

const bestFirst = (one: NamedFigures, other: NamedFigures): number =>
  other.sales_cents - one.sales_cents || other.leads - one.leads || one.name.localeCompare(other.name)

const bySourceLabel = (caller: Caller, groups: OpportunityGroup[], sales: CountedSale[]): Report['by_source_label'] => {
  const groupsOf = byLine(caller, groups)
  const salesOf = byLine(caller, sales)
  const names = new Set([...groupsOf.keys(), ...salesOf.keys()])
  return [...names]
    .map((name) => ({ name, ...figuresOf(groupsOf.get(name) ?? [], salesOf.get(name) ?? [], seesCosts(caller)) }))
    .sort(bestFirst)
}

/** The report for a period of the business's calendar. It reads opportunities and sales, and never the leads. */
export const funnel = async (caller: Caller, query: ReportQuery): Promise<Report> => {
  const [groups, sales, lost_reasons, team] = await Promise.all([
    started(caller, query),
    sold(caller, query),
    lostReasons(caller, query),
    MemberService.teamOf(caller.business._id),
  ])
  const figuresWhere = (test: (row: OpportunityGroup | CountedSale) => boolean): Report['total'] =>
    figuresOf(groups.filter(test), sales.filter(test), seesCosts(caller))
  const nameOf = (memberId: string | null): string =>
    team.find(({ _id }) => _id === memberId)?.name ??
    sales.find(({ member_id }) => member_id === memberId)?.member_name ??
    word(caller, { key: memberId ? 'sales.former_member' : 'leads.nobody' })

  const sellerIds = new Set([...groups, ...sales].map(({ member_id }) => member_id))
  const bySeller = [...sellerIds].map((member_id) => ({
    member_id,
    name: nameOf(member_id),
    ...figuresWhere((row) => row.member_id === member_id),
  }))
  const bySource = LEAD_SOURCES.map((source) => ({ source, ...figuresWhere((row) => row.source === source) }))
  return {
    total: figuresWhere(() => true),
    funnel: FUNNEL_STAGES.map((stage) => ({
      stage,
      reached: countOf(groups.filter(({ progress }) => progress >= progressOf(stage))),
    })),
    by_seller: bySeller.sort(bestFirst),
    by_source: bySource.filter((figures) => figures.leads + figures.sales > 0),
    by_source_label: bySourceLabel(caller, groups, sales),
    lost_reasons,
  }
}

/** The sales of each of the last twelve months. */
export const months = async (caller: Caller, filter: CreditFilter): Promise<{ items: MonthOfSales[] }> => {
  const zone = caller.business.time_zone
  const today = wallClockOf(now(), zone).date
  const firstDays = monthsUpTo(today, MONTHS_CHARTED)
  const period = { from: firstDays[0], to: monthOf(today).to }
  const starts = firstDays.map((day) => dayRange(day, zone).from)
  const totals = await Sale.aggregate<{ _id: Date; sales: number; sales_cents: number }>([
    { $match: salesMatching(caller, { ...filter, ...period }) },
    {
      $bucket: {
        groupBy: '$sold_at',
        boundaries: [...starts, dayRange(period.to, zone).to],
        output: { sales: { $sum: 1 }, sales_cents: { $sum: '$price_cents' } },
      },
    },
  ])
  const items = firstDays.map((month, place) => {
    const { sales = 0, sales_cents = 0 } = totals.find(({ _id }) => _id.getTime() === starts[place]?.getTime()) ?? {}
    return { month, sales, sales_cents }
  })
  return { items }
}
