import type { BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import { isOpenStage, progressOf, type Stage, STAGE_NAMES, vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRow, type LeadSale } from '@/models/Lead'
import type { VehicleRow } from '@/models/Vehicle'
import type { Caller } from '@/services/core/scope'
import * as SaleService from '@/services/stock/SaleService'
import { now } from '@/utils/clock'
import * as ActivityService from './ActivityService'
import { displaced, firstReply, followUp, NO_FOLLOW_UP } from './followUps'
import { currentSale, type LeadChange } from './leadRows'
import * as LeadService from './LeadService'
import { type LeadRef, saveLead } from './leadWrites'

interface Move {
  by: ActivityService.Author
  /** For Lost, the reason. */
  why?: Wording | string
  /** What else changes with it. */
  change?: LeadChange
}

/** The timeline's words for a change of stage. */
export const movedWording = (from: Stage, to: Stage, why?: Wording | string): Wording => {
  const what: Wording = { key: 'leads.moved', values: { from: STAGE_NAMES[from], to: STAGE_NAMES[to] } }
  return why ? { key: 'leads.because', values: { what, why } } : what
}

/** Moves a lead and writes its Activity. A lead that closes loses its follow-up, whose text stays on the timeline. It sells no car: `SaleService.sell` does. */
export const moveTo = async (ref: LeadRef, stage: Stage, { by, why, change }: Move): Promise<LeadRow> => {
  const before = await LeadService.find(ref.business_id, ref._id)
  if (before.stage === stage) {
    return change ? saveLead(before, change) : before
  }
  const closes = !isOpenStage(stage)
  const lost = stage === 'lost' ? { lost_reason: why ?? null, lost_at: now() } : { lost_reason: null, lost_at: null }
  const lead = await saveLead(before, { stage, ...lost, ...(closes && NO_FOLLOW_UP), ...change })
  const what = movedWording(before.stage, stage, why)
  const sale = currentSale(before)
  const body: Wording = by && sale?.vehicle_id && lead.sales.some(({ vehicle_id }) => vehicle_id === sale.vehicle_id) ? { key: 'leads.sale_stands', values: { what } } : what
  const entries = [...closes ? displaced(before) : [], { kind: 'stage_change', body, author: by } as const]
  await ActivityService.write(entries.map((entry) => [lead, entry]))
  return lead
}

/** Makes a price the lead's latest proposal, adds its car to those wanted, and moves an earlier stage to Proposal. */
export const recordProposal = async (ref: LeadRef, proposal: { price_cents: number, vehicle_id: string }, by: ActivityService.Author): Promise<LeadRow> => {
  const lead = await LeadService.find(ref.business_id, ref._id)
  const stage = isOpenStage(lead.stage) && progressOf(lead.stage) < progressOf('proposal') ? 'proposal' : lead.stage
  const vehicle_ids = [...new Set([...lead.vehicle_ids, proposal.vehicle_id])]
  return moveTo(lead, stage, { by, change: { proposal: { price_cents: proposal.price_cents, at: now() }, vehicle_ids, ...firstReply(lead, now()) } })
}

/** A deal that was won without naming a car is no more than its stage, and goes when a member changes that. */
const withoutBareSale = (lead: LeadRow): LeadSale[] => (currentSale(lead)?.vehicle_id === null ? lead.sales.slice(0, -1) : lead.sales)

const withSale = (lead: LeadRow, vehicle_id: string | null, price_cents: number): LeadSale[] => {
  const sale = currentSale(lead)
  return [...withoutBareSale(lead), { vehicle_id, price_cents, at: now(), from_stage: sale?.vehicle_id === null ? sale.from_stage : lead.stage }]
}

/** The buyer's side of a sale. */
export const recordSale = async (lead: LeadRow, vehicle: VehicleRow, by: ActivityService.Author): Promise<void> => {
  const cents = vehicle.sale_price_cents ?? vehicle.price_cents
  const values = { car: vehicleTitle(vehicle), price: { cents } }
  const change = { sales: withSale(lead, vehicle._id, cents), vehicle_ids: [...new Set([vehicle._id, ...lead.vehicle_ids])] }
  await moveTo(lead, 'won', { by, why: { key: 'leads.bought', values }, change })
  if (lead.stage === 'won') {
    await ActivityService.write([[lead, { kind: 'stock', body: { key: 'leads.sale_added', values }, author: by }]])
  }
}

/** The buyer's side of an undo. Only a lead that is still won by this very sale goes back; says who the buyer was. */
export const undoSale = async ({ member: by }: Caller, vehicle: VehicleRow): Promise<string | undefined> => {
  const lead = await Lead.findOne({ business_id: vehicle.business_id, 'sales.vehicle_id': vehicle._id }).hint('buyer').lean()
  const undone = lead?.sales.find(({ vehicle_id }) => vehicle_id === vehicle._id)
  if (!lead || !undone) {
    return undefined
  }
  const next = lead.sales[lead.sales.indexOf(undone) + 1]
  const sales = lead.sales.filter((sale) => sale !== undone).map((sale) => (sale === next && sale.from_stage === 'won' ? { ...sale, from_stage: undone.from_stage } : sale))
  const why: Wording = { key: 'leads.sale_undone', values: { car: vehicleTitle(vehicle) } }
  if (currentSale(lead) === undone && (undone.from_stage !== 'won' || sales.length === 0)) {
    const stage = isOpenStage(undone.from_stage) ? undone.from_stage : 'negotiating'
    await moveTo(lead, stage, { by, why, change: { sales, ...(!lead.next_action_at && followUp(now(), why)) } })
  } else {
    await ActivityService.write([[await saveLead(lead, { sales }), { kind: 'stock', body: why, author: by }]])
  }
  return lead._id
}

type StageChange = BodyOf<typeof leadApi.setStage>

const win = async (caller: Caller, lead: LeadRow, { vehicle_id, sale_price_cents, partnership_id }: StageChange): Promise<LeadRow> => {
  const by = caller.member
  if (vehicle_id) {
    await SaleService.sell(caller, vehicle_id, { lead_id: lead._id, sale_price_cents, partnership_id })
    return LeadService.find(lead.business_id, lead._id)
  }
  // A card that was dragged out of Won and back returns to the sale that still stands, which is not counted twice.
  const hasCar = Boolean(lead.sales.at(-1)?.vehicle_id)
  const isSameSale = lead.stage === 'won' ? hasCar || !sale_price_cents : hasCar && !sale_price_cents
  return moveTo(lead, 'won', { by, change: isSameSale ? undefined : { sales: withSale(lead, null, sale_price_cents ?? lead.value_cents) } })
}

/** A member's move in the funnel. A car that the lead bought stays sold, so that a returning buyer can be worked again. */
export const setStage = async (caller: Caller, id: string, input: StageChange): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, id)
  const { stage, reason } = input
  if (stage === 'won') {
    return LeadService.present(caller, await win(caller, lead, input))
  }
  const change = { sales: withoutBareSale(lead), ...(progressOf(stage) > progressOf('new') && firstReply(lead, now())) }
  return LeadService.present(caller, await moveTo(lead, stage, { by: caller.member, why: reason, change }))
}
