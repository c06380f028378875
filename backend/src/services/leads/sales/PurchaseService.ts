import type { Purchase, WinChoice } from '@forecourt/contract'
import Sale from '@/models/Sale'
import { type Caller, inBusiness } from '@/services/core/scope'
import { readRecords } from '@/services/leads/customers/leadRecords'
import * as LeadService from '@/services/leads/customers/LeadService'
import { pricedCarsOf } from '@/services/leads/customers/leadSummary'
import * as SaleService from '@/services/stock/SaleService'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import * as BuyerService from './BuyerService'

const newestFirst = (one: Purchase, other: Purchase): number =>
  (other.bought_at ?? '').localeCompare(one.bought_at ?? '')

/** What a customer has bought, here and before Forecourt. */
export const list = async (caller: Caller, leadId: string): Promise<{ items: Purchase[] }> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const sales = await Sale.find({ ...inBusiness(caller), lead_id: lead._id })
    .sort({ _id: -1 })
    .lean()
  const here = sales.map((sale) => ({
    sale_id: sale._id,
    opportunity_id: sale.opportunity_id,
    vehicle_id: sale.vehicle_id,
    vehicle_title: sale.vehicle_title,
    price_cents: sale.price_cents || null,
    bought_at: sale.sold_at.toISOString(),
    seller_name: sale.member_name,
  }))
  const before = lead.past_purchases.map(({ vehicle_title, price_cents, bought_at }) => ({
    sale_id: null,
    opportunity_id: null,
    vehicle_id: null,
    vehicle_title,
    price_cents,
    bought_at: isoOrNull(bought_at),
    seller_name: null,
  }))
  return { items: [...here, ...before].sort(newestFirst) }
}

/** What a lead can be won with, the likeliest first. A sold car is among them only if it went to no buyer. */
export const winChoices = async (caller: Caller, leadId: string): Promise<{ items: WinChoice[] }> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const recordsOf = await readRecords(lead.business_id, [lead])
  const priced = pricedCarsOf(recordsOf(lead))
  const carIds = priced.map(({ vehicle_id }) => vehicle_id)
  const cars = await VehicleService.summaries(lead.business_id, carIds)
  const unclaimed = await BuyerService.salesWithoutBuyer(lead.business_id, carIds)
  const items = priced.flatMap(({ vehicle_id, price_cents }) => {
    const vehicle = found(cars.get(vehicle_id))
    if (vehicle.status !== 'sold') {
      return { vehicle, price_cents }
    }
    const sale = unclaimed.find((each) => each.vehicle_id === vehicle_id)
    return sale ? { vehicle, price_cents: sale.price_cents } : []
  })
  return { items }
}

/** An owner's Undo sale. */
export const undo = async (caller: Caller, saleId: string): Promise<void> => {
  const sale = found(await Sale.findOne({ _id: saleId, ...inBusiness(caller) }).lean())
  if (sale.vehicle_id) {
    await SaleService.undo(caller, await VehicleService.find(sale.business_id, sale.vehicle_id))
  } else {
    await BuyerService.undoSale(sale, caller.member)
  }
}
