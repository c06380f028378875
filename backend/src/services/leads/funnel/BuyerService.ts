import { isOpenStage, vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRow, type LeadSale } from '@/models/Lead'
import type { VehicleRow } from '@/models/Vehicle'
import type { Caller } from '@/services/core/scope'
import { now } from '@/utils/clock'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { followUp } from '@/services/leads/tasks/followUps'
import { currentSale } from '@/services/leads/customers/leadRows'
import { saveLead } from '@/services/leads/customers/leadWrites'
import * as stageWrites from './stageWrites'

/** A deal that was won without naming a car is no more than its stage, and goes when a member changes that. */
export const withoutBareSale = (lead: LeadRow): LeadSale[] =>
  currentSale(lead)?.vehicle_id === null ? lead.sales.slice(0, -1) : lead.sales

/** A lead's sales with one more. */
export const withSale = (lead: LeadRow, vehicle_id: string | null, price_cents: number, at = now()): LeadSale[] => {
  const sale = currentSale(lead)
  return [
    ...withoutBareSale(lead),
    { vehicle_id, price_cents, at, from_stage: sale?.vehicle_id === null ? sale.from_stage : lead.stage },
  ]
}

/** The buyer's side of a sale. */
export const recordSale = async (lead: LeadRow, vehicle: VehicleRow, by: ActivityService.Author): Promise<void> => {
  const cents = vehicle.sale_price_cents ?? vehicle.price_cents
  const values = { car: vehicleTitle(vehicle), price: { cents } }
  const change = {
    sales: withSale(lead, vehicle._id, cents, vehicle.sold_at ?? now()),
    vehicle_ids: [...new Set([vehicle._id, ...lead.vehicle_ids])],
  }
  await stageWrites.moveTo(lead, 'won', { by, why: { key: 'leads.bought', values }, change })
  if (lead.stage === 'won') {
    await ActivityService.write([[lead, { kind: 'stock', body: { key: 'leads.sale_added', values }, author: by }]])
  }
}

/** Wins a lead that stood for a buyer who has a lead of their own. The sale is the buyer's, so that it counts once. */
export const shareSale = (lead: LeadRow, by: ActivityService.Author): Promise<LeadRow> =>
  stageWrites.moveTo(lead, 'won', { by, change: { sales: withoutBareSale(lead) } })

/** The buyer's side of an undo. Only a lead that is still won by this very sale goes back; says who the buyer was. */
export const undoSale = async ({ member: by }: Caller, vehicle: VehicleRow): Promise<string | undefined> => {
  const lead = await Lead.findOne({ business_id: vehicle.business_id, 'sales.vehicle_id': vehicle._id }).lean()
  const undone = lead?.sales.find(({ vehicle_id }) => vehicle_id === vehicle._id)
  if (!lead || !undone) {
    return undefined
  }
  const next = lead.sales[lead.sales.indexOf(undone) + 1]
  const sales = lead.sales
    .filter((sale) => sale !== undone)
    .map((sale) => (sale === next && sale.from_stage === 'won' ? { ...sale, from_stage: undone.from_stage } : sale))
  const why: Wording = { key: 'leads.sale_undone', values: { car: vehicleTitle(vehicle) } }
  if (currentSale(lead) === undone && (undone.from_stage !== 'won' || sales.length === 0)) {
    const stage = isOpenStage(undone.from_stage) ? undone.from_stage : 'negotiating'
    await stageWrites.moveTo(lead, stage, {
      by,
      why,
      change: { sales, ...(!lead.next_action_at && followUp(now(), why)) },
    })
  } else {
    await ActivityService.write([[await saveLead(lead, { sales }), { kind: 'stock', body: why, author: by }]])
  }
  return lead._id
}
