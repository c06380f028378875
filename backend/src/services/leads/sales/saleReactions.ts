import type { Reactions } from '@/services/core/reactions'
import * as LeadService from '@/services/leads/customers/LeadService'
import { conflict } from '@/utils/AppError'
import * as BuyerService from './BuyerService'
import * as CorrectionService from './CorrectionService'

/** Listed first, so that the other areas find the sale on the books. */
const saleReactions: Reactions = {
  vehicleSold: (caller, { vehicle, lead_id }) => BuyerService.recordCarSale(caller, vehicle, lead_id),

  vehicleEdited: CorrectionService.followCar,

  buyerNamed: async (caller, vehicle, leadId) => {
    const lead = await LeadService.findVisible(caller, leadId)
    const [sale] = await BuyerService.salesWithoutBuyer(vehicle.business_id, [vehicle._id])
    // A partner's lead buys only through its deal, which closed when the car went to someone else.
    if (!sale || lead.source === 'partner') {
      throw conflict('already_sold', 'stock.already_sold')
    }
    await BuyerService.nameBuyer(sale, lead, caller.member)
  },
}

export default saleReactions
