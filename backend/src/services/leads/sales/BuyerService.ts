import { arrivedAt, vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Member from '@/models/Member'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import Sale, { type SaleRow } from '@/models/Sale'
import type { VehicleRow } from '@/models/Vehicle'
import * as MemberService from '@/services/accounts/MemberService'
import * as NoticeService from '@/services/core/NoticeService'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { currentOpportunity, openOpportunity, saveOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { close, reopen, startOpportunity } from '@/services/leads/funnel/stageWrites'
import { cancelTasks, setTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { endSearchIfFound } from '@/services/leads/wanted/wantedWrites'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'

type Author = ActivityService.Author

/** A sold car's sale. */
export const saleOf = async ({ _id, business_id }: VehicleRow): Promise<SaleRow> =>
  found(await Sale.findOne({ business_id, vehicle_id: _id }).lean())

/** The sales of some cars that were marked sold with no buyer. */
export const salesWithoutBuyer = (business_id: string, vehicleIds: string[]): Promise<SaleRow[]> =>
  Sale.find({ business_id, vehicle_id: { $in: vehicleIds }, opportunity_id: null }).lean()

const purchaseWording = ({ vehicle_title, price_cents }: SaleRow, isSecond: boolean): Wording | undefined => {
  const price = { cents: price_cents }
  if (vehicle_title) {
    return { key: isSecond ? 'leads.sale_added' : 'leads.bought', values: { car: vehicle_title, price } }
  }
  return price_cents > 0
    ? { key: isSecond ? 'leads.other_sale_added' : 'leads.bought_other', values: { price } }
    : undefined
}

/**
 * Gives the opportunity that a lead's new sale belongs to.
 * One that is won already is used as it is; otherwise the open one, or a new one, is closed as won.
 */
const winOpportunity = async (sale: SaleRow, lead: LeadRow, by: Author): Promise<OpportunityRow> => {
  const current = await currentOpportunity(lead)
  if (current?.outcome === 'won') {
    const body = purchaseWording(sale, true)
    await ActivityService.write(body ? [[lead, { kind: 'stock', body, author: by }]] : [])
    return current
  }
  const open = current?.outcome === null ? current : await startOpportunity(lead, { source: 'manual' }, { by })
  return close(lead, open, 'won', { by, why: purchaseWording(sale, false) })
}

/**
 * Makes a lead the buyer of a sale that has none.
 * The sale takes the lead's source, and the lead's seller unless it names one already.
 */
export const nameBuyer = async (sale: SaleRow, lead: LeadRow, by: Author): Promise<void> => {
  const opportunity = await winOpportunity(sale, lead, by)
  if (sale.vehicle_id) {
    await saveOpportunity(opportunity, { vehicle_ids: [...new Set([sale.vehicle_id, ...opportunity.vehicle_ids])] })
    // If it was reserved for them and marked sold to nobody, there is no deposit to settle after all.
    await cancelTasks(lead, { cause: 'reservation', record_id: sale.vehicle_id })
    await endSearchIfFound(lead, sale.vehicle_id)
  }
  const seller = await Member.findById(lead.assigned_member_id).lean()
  // A sale that a partner brought stays theirs, whoever turns out to be the buyer.
  const { source, source_label, story_id } = sale.partnership_id ? sale : opportunity
  await Sale.updateOne(
    { _id: sale._id },
    {
      lead_id: lead._id,
      opportunity_id: opportunity._id,
      member_id: sale.member_id ?? lead.assigned_member_id,
      member_name: sale.member_name ?? seller?.name ?? null,
      source,
      source_label,
      story_id,
    },
  )
  await refreshLead(lead)
}

/** Books the sale of a car that has just been marked sold. */
export const recordCarSale = async (caller: Caller, car: VehicleRow, leadId: string | null): Promise<void> => {
  const sale = await Sale.create({
    business_id: car.business_id,
    sold_at: car.sold_at ?? now(),
    price_cents: car.sale_price_cents ?? car.price_cents,
    cost_cents: car.cost_cents,
    arrived_at: arrivedAt(car, caller.business.time_zone),
    vehicle_id: car._id,
    vehicle_title: vehicleTitle(car),
  })
  if (leadId) {
    await nameBuyer(sale.toObject(), await LeadService.findVisible(caller, leadId), caller.member)
  }
}

/** Books a win without a car from stock. With no price, no amount is booked. */
export const recordSaleWithoutCar = async (caller: Caller, lead: LeadRow, price_cents = 0): Promise<void> => {
  const sale = await Sale.create({ business_id: lead.business_id, sold_at: now(), price_cents })
  await nameBuyer(sale.toObject(), lead, caller.member)
}

/** Credits a car's sale to a partner's deal. The partner's lead is won, and is the buyer unless another was named. */
export const creditPartner = async (
  car: VehicleRow,
  partnership_id: string,
  partnersLead: LeadRow | null,
  by: Author,
): Promise<void> => {
  const sale = await saleOf(car)
  const open = partnersLead && (await openOpportunity(partnersLead))
  if (partnersLead && !sale.lead_id) {
    await nameBuyer(sale, partnersLead, by)
  } else if (partnersLead && open) {
    await close(partnersLead, open, 'won', { by })
    await refreshLead(partnersLead)
  }
  await Sale.updateOne({ _id: sale._id }, { source: 'partner', source_label: null, partnership_id })
}

/** Reopens a won opportunity that no longer holds a sale, and says whether it did. An imported win stays won. */
export const reopenIfUnsold = async (
  lead: LeadRow,
  opportunityId: string | null,
  by: Author,
  why: Wording,
): Promise<boolean> => {
  const won = await Opportunity.findOne({ _id: opportunityId, outcome: 'won' }).lean()
  const ofOpportunity = { business_id: lead.business_id, lead_id: lead._id, opportunity_id: opportunityId }
  if (!won || won.is_history || (await Sale.exists(ofOpportunity))) {
    return false
  }
  await reopen(lead, won, won.stage, { by, why })
  return true
}

/** A sale with no buyer is on no timeline, so the owners and its seller get a notice of its undoing. */
const tellOfUndoing = async (sale: SaleRow, by: Author): Promise<void> => {
  const { business_id, vehicle_id } = sale
  const team = await MemberService.teamOf(business_id)
  const readerIds = team.filter(({ _id, role }) => role === 'owner' || _id === sale.member_id).map(({ _id }) => _id)
  const values: Wording['values'] = {
    name: by?.name ?? '',
    car: sale.vehicle_title ?? { key: 'sales.no_car' },
    price: { cents: sale.price_cents },
    day: { instant: sale.sold_at, style: 'date' },
  }
  await NoticeService.send(business_id, readerIds, {
    kind: 'sale_undone',
    wording: { key: 'sales.undone', values },
    target: vehicle_id ? { screen: 'vehicle', id: vehicle_id } : { screen: 'leads' },
  })
}

/** Takes a sale off the books. Its buyer goes back to where they were, with a task, unless they bought another. */
export const undoSale = async (sale: SaleRow, by: Author): Promise<void> => {
  const { business_id, lead_id, opportunity_id, vehicle_id, vehicle_title } = sale
  await Sale.deleteOne({ _id: sale._id })
  if (!lead_id) {
    await tellOfUndoing(sale, by)
    // The buyer was erased or never named, so nobody is left to reopen it for.
    if (opportunity_id && !(await Sale.exists({ business_id, lead_id: null, opportunity_id }))) {
      await Opportunity.deleteOne({ _id: opportunity_id })
    }
    return
  }
  const lead = await LeadService.find(business_id, lead_id)
  const why: Wording = vehicle_title
    ? { key: 'leads.sale_undone', values: { car: vehicle_title } }
    : { key: 'leads.other_sale_undone' }
  if (await reopenIfUnsold(lead, opportunity_id, by, why)) {
    await setTask(lead, { cause: 'car', record_id: vehicle_id, at: now(), note: why })
  } else {
    await ActivityService.write([[lead, { kind: 'stock', body: why, author: by }]])
  }
  await refreshLead(lead)
}
