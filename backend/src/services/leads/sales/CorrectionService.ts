import type { SaleCorrection } from '@forecourt/contract'
import { arrivedAt, instantAt, wallClockOf } from '@forecourt/rules'
import type { Value, Wording } from '@/lang/i18n'
import Opportunity from '@/models/Opportunity'
import Sale, { type SaleRow } from '@/models/Sale'
import type { VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import { seesCosts } from '@/services/core/ownerFigures'
import { announce } from '@/services/core/reactions'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { isPartnersLead } from '@/services/leads/customers/matching'
import { saveOpportunity } from '@/services/leads/funnel/opportunityWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as VehicleService from '@/services/stock/VehicleService'
import { saveVehicle } from '@/services/stock/vehicleWrites'
import { conflict, found, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as BuyerService from './BuyerService'

const find = async (caller: Caller, id: string): Promise<SaleRow> =>
  found(await Sale.findOne({ _id: id, ...inBusiness(caller) }).lean())

const isMoved = (before: SaleRow, after: SaleRow): boolean => before.sold_at.getTime() !== after.sold_at.getTime()

/** What changed, for the sale and its buyer's timeline. Sellers read it, so it never has the cost's amount. */
const changesOf = (before: SaleRow, after: SaleRow): Wording[] => {
  const fromTo = (valueOf: (sale: SaleRow) => Value): Wording['values'] => ({
    from: valueOf(before),
    to: valueOf(after),
  })
  const changes: (Wording | false)[] = [
    before.member_id !== after.member_id && {
      key: 'sales.seller_changed',
      values: fromTo(({ member_name }) => member_name ?? { key: 'leads.nobody' }),
    },
    before.price_cents !== after.price_cents && {
      key: 'sales.price_changed',
      values: fromTo(({ price_cents }) => ({ cents: price_cents })),
    },
    before.cost_cents !== after.cost_cents && { key: 'sales.cost_changed' },
    isMoved(before, after) && {
      key: 'sales.date_changed',
      values: fromTo(({ sold_at }) => ({ instant: sold_at, style: 'date' })),
    },
  ]
  return changes.filter((change) => change !== false)
}

/** An opportunity was won on the day of its first sale. */
const redateWin = async ({ business_id, lead_id, opportunity_id }: SaleRow): Promise<void> => {
  const won = await Opportunity.findOne({ _id: opportunity_id, outcome: 'won' }).lean()
  const first = await Sale.findOne({ business_id, lead_id, opportunity_id }).sort({ sold_at: 1 }).lean()
  if (won && first) {
    await saveOpportunity(won, { closed_at: first.sold_at })
  }
}

/** Stores a corrected sale with what changed, and carries the change to its buyer and its partner. */
const save = async (caller: Caller, before: SaleRow, after: SaleRow): Promise<void> => {
  const { business_id, lead_id, vehicle_title } = after
  const changes = changesOf(before, after)
  const corrections = changes.map((what) => ({ at: now(), author_name: caller.member.name, what }))
  await Sale.replaceOne({ _id: after._id }, { ...after, corrections: [...before.corrections, ...corrections] })
  if (after.price_cents !== before.price_cents) {
    await announce('saleRepriced', caller, after)
  }
  if (lead_id) {
    const buyer = { _id: lead_id, business_id }
    const entries = changes.map((what): [typeof buyer, ActivityService.Entry] => {
      const body: Wording = { key: 'sales.corrected', values: { car: vehicle_title ?? { key: 'sales.no_car' }, what } }
      return [buyer, { kind: 'stock', body, author: caller.member }]
    })
    await ActivityService.write(entries)
    if (isMoved(before, after)) {
      await redateWin(after)
    }
    await refreshLead(buyer)
  }
  // The reports of sellers who cannot see the buyer change too.
  await emit(business_id, 'leads.changed', { id: business_id })
}

const withBuyer = async (caller: Caller, sale: SaleRow, leadId: string): Promise<SaleRow> => {
  const lead = await LeadService.findVisible(caller, leadId)
  if (lead._id === sale.lead_id) {
    return sale
  }
  if (sale.opportunity_id) {
    throw conflict('already_sold', 'sales.has_buyer')
  }
  if (isPartnersLead(lead)) {
    throw invalid('lead_id', 'sales.partner_is_no_buyer')
  }
  await BuyerService.nameBuyer(sale, lead, caller.member)
  return find(caller, sale._id)
}

const sellerOf = async (sale: SaleRow, memberId = sale.member_id): Promise<Partial<SaleRow>> => {
  if (memberId === sale.member_id) {
    return {}
  }
  const seller = memberId ? await MemberService.requireInTeam(sale.business_id, memberId, 'member_id') : null
  return { member_id: memberId, member_name: seller?.name ?? null }
}

/** A sale's time of day on another date, and never later than now. */
const instantOn = ({ business }: Caller, { sold_at }: SaleRow, date?: string): Date => {
  const before = wallClockOf(sold_at, business.time_zone)
  if (!date || date === before.date) {
    return sold_at
  }
  if (date > wallClockOf(now(), business.time_zone).date) {
    throw invalid('sold_on', 'stock.date_in_future')
  }
  const moved = instantAt({ date, time: before.time }, business.time_zone)
  return moved > now() ? now() : moved
}

/** An owner's correction of a sale. Its car takes the new price, cost and date too. */
export const correct = async (caller: Caller, id: string, correction: SaleCorrection): Promise<SaleRow> => {
  const stored = await find(caller, id)
  const before = correction.lead_id ? await withBuyer(caller, stored, correction.lead_id) : stored
  const { price_cents = before.price_cents, cost_cents = before.cost_cents } = correction
  const sold_at = instantOn(caller, before, correction.sold_on)
  const after = { ...before, ...(await sellerOf(before, correction.member_id)), price_cents, cost_cents, sold_at }
  await save(caller, before, after)
  if (after.vehicle_id) {
    const car = await VehicleService.find(after.business_id, after.vehicle_id)
    await saveVehicle(car, { sale_price_cents: price_cents, cost_cents, sold_at })
  }
  return find(caller, id)
}

/** A cost or an arrival date that an owner gives a sold car corrects its sale. */
export const followCar = async (caller: Caller, before: VehicleRow, car: VehicleRow): Promise<void> => {
  const isChanged = before.cost_cents !== car.cost_cents || before.arrived_on !== car.arrived_on
  if (car.status === 'sold' && isChanged && seesCosts(caller)) {
    const sale = await BuyerService.saleOf(car)
    const arrived_at = arrivedAt(car, caller.business.time_zone)
    await save(caller, sale, { ...sale, cost_cents: car.cost_cents, arrived_at })
  }
}
