import type { BodyOf, partnershipApi, Partnership as PartnershipView } from '@forecourt/contract'
import { OPEN_PARTNERSHIP_STATES, PARTNERSHIP_MOVES, type PartnershipState } from '@forecourt/rules'
import Partnership, { type PartnershipRow } from '@/models/Partnership'
import Vehicle from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { type Caller, requireOwner } from '@/services/core/scope'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { isPartnersLead } from '@/services/leads/customers/matching'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { openOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { close } from '@/services/leads/funnel/stageWrites'
import * as SaleService from '@/services/stock/SaleService'
import { AppError, conflict, found, invalid, notFound, requireAsSeen } from '@/utils/AppError'
import { transact } from '@/utils/transaction'
import { findPartnership } from './access'
import { leadOf, type News, saveDeal, tell, wordingOf } from './dealWrites'
import * as PartnershipService from './PartnershipService'
import * as TermsService from './TermsService'

/** Asks another business for a partnership on one of the cars that it shares. */
export const request = async (
  caller: Caller,
  { vehicle_id, lead_id, expected_commission_pct }: BodyOf<typeof partnershipApi.request>,
): Promise<PartnershipView> => {
  const { business, member } = caller
  const car = found(await Vehicle.findById(vehicle_id).lean())
  if (car.business_id === business._id) {
    throw invalid('vehicle_id', 'partnerships.own_car')
  }
  // Locking the car's business runs all this again if the car was sold, or the terms changed, since
  // the transaction began.
  return transact(car.business_id, async () => {
    const { enabled, commission_pct } = await TermsService.termsOf(car.business_id)
    if (!enabled || !car.partner_eligible || car.deleted) {
      throw notFound()
    }
    if (!car.in_stock) {
      throw new AppError(404, 'not_found', { key: 'partnerships.car_sold' })
    }
    requireAsSeen(expected_commission_pct, commission_pct)
    const open = await Partnership.exists({
      business_ids: business._id,
      vehicle_id,
      state: { $in: OPEN_PARTNERSHIP_STATES },
    })
    if (open) {
      throw conflict(
        'already_requested',
        'partnerships.already_requested',
        {},
        { details: { partnership_id: open._id } },
      )
    }
    const deal = (
      await Partnership.create({
        vehicle_id,
        business_ids: [car.business_id, business._id],
        owner_business_id: car.business_id,
        requester_business_id: business._id,
        requester_lead_id: lead_id ? (await LeadService.findVisible(caller, lead_id))._id : null,
        requester_member_id: member._id,
        requester_name: member.name,
        commission_pct,
        requested_pct: commission_pct,
      })
    ).toObject()
    await tell(deal, 'requested')
    return PartnershipService.present(caller, deal)
  })
}

const accept = async ({ business }: Caller, deal: PartnershipRow): Promise<void> => {
  const { commission_pct } = await TermsService.termsOf(business._id)
  const partner = await BusinessService.byId(deal.requester_business_id)
  const lead = await IntakeService.openPartnerLead(business, `${deal.requester_name} (${partner.name})`, {
    vehicle_id: deal.vehicle_id,
    entry: { kind: 'stock', body: await wordingOf(deal, 'requested'), record_id: deal._id },
    task: { cause: 'partnership', record_id: deal._id, note: { key: 'partnerships.step' } },
  })
  const news = commission_pct === deal.requested_pct ? 'accepted' : 'accepted_otherwise'
  await saveDeal(deal, { state: 'accepted', commission_pct, owner_lead_id: lead._id }, news)
}

/** Closes a request or deal as lost, and with it the lead that stood for nothing else. */
export const lose = async (
  { member: by }: { member: Caller['member'] | null },
  deal: PartnershipRow,
  news: News,
): Promise<void> => {
  await saveDeal(deal, { state: 'closed_lost' }, news)
  const lead = await leadOf(deal, 'owner')
  const open = lead && isPartnersLead(lead) && (await openOpportunity(lead))
  if (open) {
    await close(lead, open, 'lost', { by, why: { key: 'partnerships.lead_lost' } })
    await refreshLead(lead)
  }
}

/** The business that asked takes back its request, or leaves its deal. A repeat changes nothing. */
export const withdraw = async (caller: Caller, id: string): Promise<PartnershipView> => {
  const deal = await findPartnership(caller, id)
  if (deal.requester_business_id !== caller.business._id) {
    throw new AppError(403, 'owner_only', { key: 'partnerships.not_your_request' })
  }
  if (deal.state === 'closed_won') {
    throw conflict('wrong_state', 'partnerships.over')
  }
  if (OPEN_PARTNERSHIP_STATES.includes(deal.state)) {
    await transact(deal.owner_business_id, () => lose({ member: null }, deal, 'withdrawn'))
  }
  return PartnershipService.read(caller, id)
}

const whyNot = (from: PartnershipState): AppError => {
  const keys = {
    requested: 'accept_first',
    accepted: 'answered',
    rejected: 'answered',
    closed_won: 'over',
    closed_lost: 'over',
  } as const
  return conflict('wrong_state', `partnerships.${keys[from]}`)
}

/** An owner answers a request. Any member closes a deal, since any member can sell the car. */
const move = async (
  caller: Caller,
  deal: PartnershipRow,
  state: PartnershipState,
  terms: { sale_price_cents?: number; reservation_id?: string },
): Promise<unknown> => {
  if (!PARTNERSHIP_MOVES[deal.state].includes(state)) {
    throw whyNot(deal.state)
  }
  if (state === 'closed_won') {
    return SaleService.sell(caller, deal.vehicle_id, { partnership_id: deal._id, ...terms })
  }
  if (state === 'closed_lost') {
    return lose(caller, deal, 'lost')
  }
  requireOwner(caller)
  return state === 'accepted' ? accept(caller, deal) : saveDeal(deal, { state }, 'rejected')
}

const settle = async (caller: Caller, deal: PartnershipRow, commission_state: 'due' | 'paid'): Promise<void> => {
  requireOwner(caller)
  if (deal.state !== 'closed_won') {
    throw conflict('wrong_state', 'partnerships.nothing_due')
  }
  if (deal.commission_state !== commission_state) {
    await saveDeal(deal, { commission_state }, commission_state)
  }
}

/** Accepts, rejects, closes or marks paid, which only the car's business does. */
export const change = async (
  caller: Caller,
  id: string,
  {
    state,
    expected_state,
    expected_commission_pct,
    sale_price_cents,
    reservation_id,
    commission_state,
  }: BodyOf<typeof partnershipApi.change>,
): Promise<PartnershipView> => {
  const deal = await findPartnership(caller, id)
  requireAsSeen(expected_state, deal.state)
  requireAsSeen(expected_commission_pct, deal.commission_pct)
  if (deal.owner_business_id !== caller.business._id) {
    throw new AppError(403, 'owner_only', { key: 'partnerships.not_your_car' })
  }
  if (sale_price_cents && state !== 'closed_won') {
    throw invalid('sale_price_cents', 'partnerships.price_without_sale')
  }
  // A repeat changes nothing, unless it names another price, which cannot be taken silently.
  if (state && (state !== deal.state || (sale_price_cents && sale_price_cents !== deal.sale_price_cents))) {
    await move(caller, deal, state, { sale_price_cents, reservation_id })
  }
  if (commission_state) {
    await settle(caller, await findPartnership(caller, id), commission_state)
  }
  return PartnershipService.read(caller, id)
}
