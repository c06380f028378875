import { DEFAULT_STORY_DESIGN } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { Bodies } from '@/channels'
import type { BusinessRow } from '@/models/Business'
import type { Connection } from '@/models/Channel'
import type { VehicleRow } from '@/models/Vehicle'
import { type Content, contentOf } from '@/services/stories/content'
import * as ShowroomService from '@/services/storefront/ShowroomService'

/** A car as a connector gets it: what the storefront shows and no more, with the units of its price and mileage. */
export const listingOf = (business: BusinessRow, car: VehicleRow): Bodies['listings'] => {
  const { photos, storefront_url, ...facts } = ShowroomService.presentVehicle(business, car)
  const vehicle = {
    ...facts,
    title: vehicleTitle(car),
    currency: business.currency,
    distance_unit: business.distance_unit,
  }
  return { vehicle, image_urls: photos.map(({ url }) => url), link: storefront_url }
}

/** The picture, link and text for posting an ad by hand. */
export const adContentOf = (business: BusinessRow, car: VehicleRow, connection: Connection | null): Content => {
  const content = contentOf(business, car, connection, { design: DEFAULT_STORY_DESIGN })
  return { ...content, caption: [content.caption, car.description].filter(Boolean).join('\n\n') }
}
