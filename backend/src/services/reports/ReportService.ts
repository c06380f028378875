import { LEAD_SOURCES, type LeadSource, type QueryOf, type Report, type reportApi } from '@forecourt/contract'
import { commonLostReason, dayRange, daysBetween, fold, FUNNEL_STAGES, progressOf } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import Lead, { type LeadRow } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness, seesAll } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import { whoseLeads } from '@/services/leads/lists/leadQueries'

const MOST_REASONS = 20
const GROUP = { seller: '$assigned_member_id', source: '$source' }

/** Some of one seller's leads from one source. */
interface Group {
  _id: { seller: string | null; source?: LeadSource; reached?: number }
  leads?: number
  replies?: number[]
  sales?: number
  sales_cents?: number
  /** The sales among them that name a car. */
  cars?: number
  cars_cents?: number
}

const median = (values: number[]): number | null => {
  const sorted = Float64Array.from(values).sort()
  const [low, high] = [sorted[Math.ceil(sorted.length / 2) - 1], sorted[Math.floor(sorted.length / 2)]]
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2)
}

const sum = (groups: Group[], field: Exclude<keyof Group, '_id' | 'replies'>): number =>
  groups.reduce((total, group) => total + (group[field] ?? 0), 0)

const figuresOf = (groups: Group[]): Report['total'] => ({
  leads: sum(groups, 'leads'),
  sales: sum(groups, 'sales'),
  sales_cents: sum(groups, 'sales_cents'),
  median_first_reply_minutes: median(groups.flatMap(({ replies = [] }) => replies)),
})

const arrivals = (match: object): Promise<Group[]> =>
  Lead.aggregate<Group>([
    { $match: match },
    {
      $group: {
        _id: {
          ...GROUP,
          reached: {
            $cond: [{ $or: [{ $eq: ['$stage', 'won'] }, { $size: '$sales' }] }, progressOf('won'), '$progress'],
          },
        },
        leads: { $sum: 1 },
        replies: { $push: { $ifNull: ['$first_reply_minutes', '$$REMOVE'] } },
      },
    },
  ]).exec()

const sales = (match: object, period: object): Promise<Group[]> =>
  Lead.aggregate<Group>([
    { $match: { ...match, sales: { $elemMatch: { at: period } } } },
    { $unwind: '$sales' },
    { $match: { 'sales.at': period } },
    {
      $group: {
        _id: GROUP,
        sales: { $sum: 1 },
        sales_cents: { $sum: '$sales.price_cents' },
        cars: { $sum: { $cond: ['$sales.vehicle_id', 1, 0] } },
        cars_cents: { $sum: { $cond: ['$sales.vehicle_id', '$sales.price_cents', 0] } },
      },
    },
  ]).exec()

/** The cars that no lead bought: marked sold with no buyer, or their buyer was erased. */
const otherSales = async (caller: Caller, period: object, toLeads: Group[]): Promise<Group[]> => {
  const [all] = await Vehicle.aggregate<{ cars: number; cents: number }>([
    { $match: { ...inBusiness(caller), sold_at: period } },
    { $group: { _id: null, cars: { $sum: 1 }, cents: { $sum: '$sale_price_cents' } } },
  ])
  const [cars, cents] = [(all?.cars ?? 0) - sum(toLeads, 'cars'), (all?.cents ?? 0) - sum(toLeads, 'cars_cents')]
  return cars > 0 ? [{ _id: { seller: null }, sales: cars, sales_cents: cents }] : []
}

/** A common reason counts as one in whatever language it was given, and a typed one whatever its case or accents. */
const lostReasons = async (caller: Caller, match: object): Promise<Report['lost_reasons']> => {
  const given = await Lead.aggregate<{ _id: LeadRow['lost_reason']; count: number }>([
    { $match: match },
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

/** The sales report for a period of the business's calendar, over the leads that the caller may see. */
export const funnel = async (
  caller: Caller,
  { from, to, assigned_member_id, source }: QueryOf<typeof reportApi.funnel>,
): Promise<Report> => {
  if (to < from) {
    throw invalid('to', 'leads.period_reversed')
  }
  const range = dayRange(from, caller.business.time_zone, daysBetween(from, to) + 1)
  const period = { $gte: range.from, $lt: range.to }
  const match = {
    ...(whoseLeads(caller, assigned_member_id) ?? { ...inBusiness(caller), assigned_member_id: { $in: [] } }),
    ...(source && { source }),
  }
  const [came, sold, lost_reasons, team] = await Promise.all([
    arrivals({ ...match, created_at: period }),
    sales(match, period),
    lostReasons(caller, { ...match, lost_at: period }),
    MemberService.teamOf(caller.business._id),
  ])
  const isWholeBusiness = seesAll(caller.member) && !assigned_member_id && !source
  const groups = [...came, ...sold, ...(isWholeBusiness ? await otherSales(caller, period, sold) : [])]
  const where = (test: (id: Group['_id']) => boolean): Report['total'] =>
    figuresOf(groups.filter(({ _id }) => test(_id)))
  return {
    total: figuresOf(groups),
    funnel: FUNNEL_STAGES.map((stage) => ({
      stage,
      reached: where(({ reached = 0 }) => reached >= progressOf(stage)).leads,
    })),
    by_seller: [...new Set(groups.map(({ _id }) => _id.seller))]
      .map((member_id) => ({
        member_id,
        name: team.find(({ _id }) => _id === member_id)?.name ?? word(caller, { key: 'leads.nobody' }),
        ...where(({ seller }) => seller === member_id),
      }))
      .sort(
        (one, other) =>
          other.sales_cents - one.sales_cents || other.leads - one.leads || one.name.localeCompare(other.name),
      ),
    by_source: LEAD_SOURCES.map((each) => ({ source: each, ...where((id) => id.source === each) })).filter(
      (figures) => figures.leads + figures.sales > 0,
    ),
    lost_reasons,
  }
}
