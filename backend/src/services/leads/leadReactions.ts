import { vehicleTitle } from '@forecourt/rules'
import type { Reactions } from '@/services/core/reactions'
import { wasPriceDrop } from '@/services/stock/priceHistory'
import * as BuyerService from '@/services/leads/funnel/BuyerService'
import * as HandoverService from '@/services/leads/sellers/HandoverService'
import * as InterestService from '@/services/leads/funnel/InterestService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as ReminderService from '@/services/leads/tasks/ReminderService'

const leadReactions: Reactions = {
  memberJoined: ReminderService.planMorningMail,
  memberRemoved: (_caller, member, successor) => HandoverService.start(member, successor),

  businessChanged: async (before, after) => {
    if (before.time_zone !== after.time_zone) {
      await ReminderService.planMorningMail(after)
    }
  },

  vehicleEdited: async (_caller, before, after) => {
    if (after.in_stock && wasPriceDrop(before, after)) {
      await InterestService.followCar(after, {
        key: 'leads.car_cheaper',
        values: { from: { cents: before.price_cents }, to: { cents: after.price_cents } },
      })
    } else if (after.price_cents !== before.price_cents || vehicleTitle(after) !== vehicleTitle(before)) {
      await InterestService.followCar(after)
    }
  },

  vehicleSold: async (caller, { vehicle, lead_id }) => {
    if (lead_id) {
      await BuyerService.recordSale(await LeadService.findVisible(caller, lead_id), vehicle, caller.member)
    }
    await InterestService.followCar(vehicle, { key: 'leads.car_sold', gone: true })
  },

  saleUndone: async (caller, sold) =>
    InterestService.followCar(sold, { key: 'leads.car_back', except: await BuyerService.undoSale(caller, sold) }),

  vehicleDeleted: (_caller, vehicle) => InterestService.followCar(vehicle, { key: 'leads.car_gone', gone: true }),
}

export default leadReactions
