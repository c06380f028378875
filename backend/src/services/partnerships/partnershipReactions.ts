import { commissionOf, OPEN_PARTNERSHIP_STATES, type PartnershipState, vehicleTitle } from '@forecourt/rules'
import Business from '@/models/Business'
import Partnership, { type PartnershipRow } from '@/models/Partnership'
import type { VehicleRow } from '@/models/Vehicle'
import type { Reactions, Sale } from '@/services/core/reactions'
import type { Caller } from '@/services/core/scope'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import * as BuyerService from '@/services/leads/sales/BuyerService'
import { conflict, invalid } from '@/utils/AppError'
import * as DealService from './DealService'
import { leadOf, saveDeal } from './dealWrites'

const dealsOn = ({ _id, business_id }: VehicleRow, states: PartnershipState[]): Promise<PartnershipRow[]> =>
  Partnership.find({ business_ids: business_id, vehicle_id: _id, state: { $in: states } }).lean()

const win = async ({ member: by }: Caller, deal: PartnershipRow, { vehicle }: Sale): Promise<void> => {
  const sale_price_cents = vehicle.sale_price_cents ?? vehicle.price_cents
  await saveDeal(
    deal,
    {
      state: 'closed_won',
      sale_price_cents,
      commission_cents: commissionOf(sale_price_cents, deal.commission_pct),
      commission_state: 'due',
    },
    'due',
  )
  await BuyerService.creditPartner(vehicle, deal._id, await leadOf(deal, 'owner'), by)
}

const repoint = async (businessId: string, fromId: string, toId: string | null): Promise<void> => {
  await Partnership.updateMany({ owner_business_id: businessId, owner_lead_id: fromId }, { owner_lead_id: toId })
  await Partnership.updateMany(
    { requester_business_id: businessId, requester_lead_id: fromId },
    { requester_lead_id: toId },
  )
}

/** Listed before the leads' reactions, which then find a partner's lead already won or lost. */
const partnershipReactions: Reactions = {
  vehicleSold: async (caller, sale) => {
    const open = await dealsOn(sale.vehicle, OPEN_PARTNERSHIP_STATES)
    // A sale to a partner's lead came through that partner, whether or not it says so.
    const won = open.find(
      ({ _id, state, owner_lead_id }) =>
        state === 'accepted' &&
        (sale.partnership_id ? _id === sale.partnership_id : sale.lead_id !== null && owner_lead_id === sale.lead_id),
    )
    if (won) {
      await win(caller, won, sale)
    } else if (sale.partnership_id) {
      throw invalid('partnership_id', 'partnerships.not_accepted')
    }
    for (const deal of open.filter((other) => other !== won)) {
      await DealService.lose(caller, deal, 'sold_elsewhere')
    }
  },

  saleUndone: async ({ member: by }, sold) => {
    const [deal] = await dealsOn(sold, ['closed_won'])
    if (!deal) {
      return
    }
    if (deal.commission_state === 'paid') {
      throw conflict('commission_paid', 'partnerships.commission_paid')
    }
    await saveDeal(
      deal,
      { state: 'accepted', sale_price_cents: null, commission_cents: null, commission_state: 'none' },
      'undone',
    )
    const lead = await leadOf(deal, 'owner')
    // A partner's lead that holds the sale itself is reopened with it, by the leads' own reaction.
    if (lead) {
      await BuyerService.reopenIfUnsold(lead, lead.opportunity_id, by, {
        key: 'leads.sale_undone',
        values: { car: vehicleTitle(sold) },
      })
      await refreshLead(lead)
    }
  },

  saleRepriced: async (_caller, { partnership_id, price_cents }) => {
    const deal = partnership_id && (await Partnership.findById(partnership_id).lean())
    if (!deal) {
      return
    }
    if (deal.commission_state === 'paid') {
      throw conflict('commission_paid', 'partnerships.paid_on_price')
    }
    const commission_cents = commissionOf(price_cents, deal.commission_pct)
    await saveDeal(deal, { sale_price_cents: price_cents, commission_cents }, 'repriced')
  },

  vehicleDeleted: async (caller, vehicle) => {
    for (const deal of await dealsOn(vehicle, OPEN_PARTNERSHIP_STATES)) {
      await DealService.lose(caller, deal, 'car_gone')
    }
  },

  leadsMerged: ({ _id }, keptId, goneId) => repoint(_id, goneId, keptId),
  leadErased: ({ _id }, leadId) => repoint(_id, leadId, null),
  memberRemoved: (_caller, { _id, business_id }, successor) =>
    Partnership.updateMany(
      { requester_business_id: business_id, requester_member_id: _id },
      { requester_member_id: successor._id },
    ),
}

/** Listed after the leads' reactions, which reopen the partner's lead that this closes with its deal. */
export const latePartnershipReactions: Reactions = {
  saleUndone: async (caller, sold) => {
    for (const deal of await dealsOn(sold, ['accepted'])) {
      if (await Business.exists({ _id: deal.requester_business_id, deleted: true })) {
        await DealService.lose(caller, deal, 'requester_left')
      }
    }
  },
}

export default partnershipReactions
