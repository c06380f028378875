import type { CreditFilter, SaleFilter } from '@forecourt/contract'
import { dayRange } from '@forecourt/rules'
import { type Caller, inBusiness, seesAll } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'

/** Narrows sales or opportunities to those asked for, among those that the caller may count. */
const credited = (caller: Caller, { assigned_member_id: asked, source, source_label }: CreditFilter): object => {
  const own = seesAll(caller.member) ? undefined : caller.member._id
  const asksForColleague = own && asked && asked !== own
  const member_id = asksForColleague ? { $in: [] } : (own ?? asked)
  return {
    ...inBusiness(caller),
    ...(member_id && { member_id }),
    ...(source && { source }),
    ...(source_label && { source_label }),
  }
}

/** The instants of some of the business's dates, both included, as a query. An absent end is open. */
export const during = ({ business }: Caller, { from, to }: SaleFilter): { $gte: Date; $lt?: Date } => {
  if (from && to && to < from) {
    throw invalid('to', 'leads.period_reversed')
  }
  const start = from ? dayRange(from, business.time_zone).from : new Date(0)
  return to ? { $gte: start, $lt: dayRange(to, business.time_zone).to } : { $gte: start }
}

/** The opportunities that a filter names, of any date. Those closed in the old CRM are not this business's figures. */
export const opportunitiesMatching = (caller: Caller, filter: CreditFilter): object => ({
  ...credited(caller, filter),
  is_history: { $ne: true },
})

/** The sales that a filter names. The report, the list and the export all take theirs from here. */
export const salesMatching = (caller: Caller, filter: SaleFilter): object => ({
  ...credited(caller, filter),
  sold_at: during(caller, filter),
})
