import { vehicleTitle } from '@forecourt/rules'
import type { Reactions } from '@/services/core/reactions'
import * as CarChangeService from '@/services/leads/funnel/CarChangeService'
import * as BuyerService from '@/services/leads/sales/BuyerService'
import { wasPriceDrop } from '@/services/stock/priceHistory'
import * as HandoverService from '@/services/leads/sellers/HandoverService'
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
      await CarChangeService.start(after, {
        key: 'leads.car_cheaper',
        values: { from: { cents: before.price_cents }, to: { cents: after.price_cents } },
      })
    } else if (after.price_cents !== before.price_cents || vehicleTitle(after) !== vehicleTitle(before)) {
      await CarChangeService.start(after)
    }
  },

  vehicleSold: (_caller, { vehicle }) => CarChangeService.start(vehicle, { key: 'leads.car_sold', gone: true }),

  saleUndone: async (caller, sold) => {
    const sale = await BuyerService.saleOf(sold)
    await BuyerService.undoSale(sale, caller.member)
    await CarChangeService.start(sold, { key: 'leads.car_back', except: sale.lead_id })
  },

  vehicleDeleted: (_caller, vehicle) => CarChangeService.start(vehicle, { key: 'leads.car_gone', gone: true }),
}

export default leadReactions
