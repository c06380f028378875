import { isDeepStrictEqual } from 'node:util'
import type { VehicleRow } from '@/models/Vehicle'
import type { Reactions } from '@/services/core/reactions'
import { isOnOffer, traitsOf } from './fitting'
import * as WantedNewsService from './WantedNewsService'

const followEdit = async (before: VehicleRow, after: VehicleRow): Promise<void> => {
  if (isOnOffer(before) !== isOnOffer(after)) {
    await WantedNewsService.start(isOnOffer(after) ? 'back' : 'gone', [after])
  } else if (!isDeepStrictEqual(traitsOf(before), traitsOf(after))) {
    // A corrected model or year can make a car fit, as a lower price can.
    const what = after.price_cents < before.price_cents ? 'cheaper' : 'arrived'
    await WantedNewsService.start(what, [after], traitsOf(before))
  }
}

const wantedReactions: Reactions = {
  vehicleAdded: (_caller, vehicle) => WantedNewsService.start('arrived', [vehicle]),
  vehiclesImported: (_caller, vehicles) => WantedNewsService.start('arrived', vehicles),
  vehicleEdited: (_caller, before, after) => followEdit(before, after),
  saleUndone: (_caller, sold) => WantedNewsService.start('back', [sold]),
  vehicleSold: (_caller, { vehicle }) => WantedNewsService.start('gone', [vehicle]),
  vehicleDeleted: (_caller, vehicle) => WantedNewsService.start('gone', [vehicle]),
}

export default wantedReactions
