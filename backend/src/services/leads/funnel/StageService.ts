import type { BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import { isWithinUndoTime, type OpenStage } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import Sale from '@/models/Sale'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { isPartnersLead } from '@/services/leads/customers/matching'
import * as BuyerService from '@/services/leads/sales/BuyerService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as SaleService from '@/services/stock/SaleService'
import { conflict, invalid, requireAsSeen } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { currentOpportunity, discardOpportunity, isEmpty, makeCurrent, saveOpportunity } from './opportunityWrites'
import { close, moveOpen, recordMove, reopen, startOpportunity } from './stageWrites'

type StageChange = BodyOf<typeof leadApi.setStage>

/**
 * Whether a move out of Lost takes the loss back.
 * Unless the caller says, it does when the loss was marked only moments ago.
 */
const takesLossBack = ({ outcome, closed_at }: OpportunityRow, input: StageChange): boolean =>
  outcome === 'lost' && (input.reopen ?? (closed_at !== null && isWithinUndoTime(closed_at, now())))

/** Brings a lead to an open stage: by its open opportunity, by a loss that is taken back, or by a new opportunity. */
const moveToOpen = async (
  { member: by }: Caller,
  lead: LeadRow,
  stage: OpenStage,
  input: StageChange,
): Promise<void> => {
  const current = await currentOpportunity(lead)
  const why = input.reason
  if (current?.outcome === null) {
    await moveOpen(lead, current, stage, { by, why })
  } else if (current && takesLossBack(current, input)) {
    await reopen(lead, current, stage, { by, why })
  } else if (lead.stage === 'won') {
    await startOpportunity(lead, { source: 'manual', stage }, { by, why: { key: 'leads.purchase_stands' } })
  } else {
    const fields = { source: 'manual', stage, vehicle_ids: lead.vehicle_ids } as const
    await startOpportunity(lead, fields, { by, why: why || { key: 'leads.new_opportunity' } })
  }
}

const lose = async ({ member: by }: Caller, lead: LeadRow, reason = ''): Promise<void> => {
  const current = await currentOpportunity(lead)
  if (current?.outcome !== 'lost') {
    const open = current?.outcome === null ? current : await startOpportunity(lead, { source: 'manual' }, { by })
    await close(lead, open, 'lost', { by, why: reason })
  } else if (reason !== current.lost_reason) {
    await saveOpportunity(current, { lost_reason: reason })
    await ActivityService.write([
      [lead, { kind: 'note', body: { key: 'leads.new_reason', values: { why: reason } }, author: by }],
    ])
  }
}

/**
 * A lead that was moved out of Won by mistake and straight back returns to its sale, and books no second one.
 * Says whether it did.
 */
const returnToWon = async ({ member: by }: Caller, lead: LeadRow, open: OpportunityRow): Promise<boolean> => {
  if (!isWithinUndoTime(open.created_at, now()) || !(await isEmpty(open))) {
    return false
  }
  const previous = await Opportunity.findOne({
    business_id: lead.business_id,
    lead_id: lead._id,
    _id: { $ne: open._id },
  })
    .sort({ closed_at: -1, _id: -1 })
    .lean()
  if (previous?.outcome !== 'won') {
    return false
  }
  await discardOpportunity(open)
  await makeCurrent(lead, previous)
  await recordMove(lead, open.stage, 'won', { by })
  return true
}

/** Winning a won lead again books nothing, unless the caller saw it won and names a price: that is a second sale. */
const winAgain = async (
  caller: Caller,
  lead: LeadRow,
  { sale_price_cents, expected_stage }: StageChange,
): Promise<void> => {
  if (!sale_price_cents) {
    return
  }
  const { _id, business_id, opportunity_id } = lead
  if (expected_stage === 'won') {
    await BuyerService.recordSaleWithoutCar(caller, lead, sale_price_cents)
  } else if (!(await Sale.exists({ business_id, lead_id: _id, opportunity_id, price_cents: sale_price_cents }))) {
    throw conflict('already_won', 'leads.already_won')
  }
}

/** A partner's deal books its one sale when its car is sold, so until then only the card moves. */
const winPartnersLead = async (
  { member: by }: Caller,
  lead: LeadRow,
  { sale_price_cents }: StageChange,
): Promise<void> => {
  const current = await currentOpportunity(lead)
  if (sale_price_cents || !current || (current.outcome !== null && current.outcome !== 'won')) {
    throw invalid('vehicle_id', 'leads.partners_sale')
  }
  if (current.outcome === null) {
    await close(lead, current, 'won', { by })
  }
}

const winWithoutCar = async (caller: Caller, lead: LeadRow, input: StageChange): Promise<void> => {
  const price = input.sale_price_cents
  if (isPartnersLead(lead)) {
    return winPartnersLead(caller, lead, input)
  }
  if (lead.stage === 'won') {
    return winAgain(caller, lead, input)
  }
  const current = await currentOpportunity(lead)
  if (!price && current?.outcome === null && (await returnToWon(caller, lead, current))) {
    return
  }
  // If a car that they wanted was marked sold with no buyer, this win is that sale, unless the prices differ.
  const unclaimed = await BuyerService.salesWithoutBuyer(lead.business_id, lead.vehicle_ids)
  const theirs = unclaimed.find(({ price_cents }) => !price || price === price_cents)
  return theirs
    ? BuyerService.nameBuyer(theirs, lead, caller.member)
    : BuyerService.recordSaleWithoutCar(caller, lead, price)
}

const win = async (caller: Caller, before: LeadRow, input: StageChange): Promise<void> => {
  const { vehicle_id, sale_price_cents, partnership_id, reservation_id } = input
  const current = await currentOpportunity(before)
  let lead = before
  if (current && takesLossBack(current, input)) {
    await reopen(before, current, current.stage, { by: caller.member })
    lead = await refreshLead(before)
  }
  if (vehicle_id) {
    await SaleService.sell(caller, vehicle_id, { lead_id: lead._id, sale_price_cents, partnership_id, reservation_id })
  } else {
    await winWithoutCar(caller, lead, input)
  }
}

/** A member's move in the funnel. It never takes a sale back: an owner's undo does. */
export const setStage = async (caller: Caller, id: string, input: StageChange): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, id)
  requireAsSeen(input.expected_stage, LeadService.shownStage(lead))
  if (input.stage === 'won') {
    await win(caller, lead, input)
  } else if (input.stage === 'lost') {
    await lose(caller, lead, input.reason)
  } else {
    await moveToOpen(caller, lead, input.stage, input)
  }
  return LeadService.present(caller, await refreshLead(lead))
}
