import type { StoryDesign } from '@forecourt/contract'
import {
  formatDistance,
  formatMoney,
  isNewArrival,
  localeOf,
  VEHICLE_STATUS_NAMES,
  vehicleTitle,
} from '@forecourt/rules'
import { carriesLinks } from '@/channels'
import type { BusinessRow } from '@/models/Business'
import type { Connection } from '@/models/Channel'
import type { Recipe } from '@/models/SentPicture'
import type { StoryRow } from '@/models/Story'
import type { VehicleRow } from '@/models/Vehicle'
import { now } from '@/utils/clock'
import { vehicleUrl } from '@/utils/links'

/** What a Story or an ad shows, as things stand. */
export interface Content {
  /** Null while the car has no photo. */
  recipe: Recipe | null
  link: string | null
  caption: string
}

/** A Story that is not saved yet has no id. */
type Subject = Pick<StoryRow, 'design'> & { _id?: string }

const captionOf = (business: BusinessRow, car: VehicleRow, design: StoryDesign): string => {
  const locale = localeOf(business.language, business.country)
  const facts = [
    `${vehicleTitle(car)} ${car.version}`.trim(),
    formatDistance(car.mileage, business.distance_unit, locale),
    design.show_price && formatMoney(car.price_cents, business.currency, locale),
    car.status === 'reserved' && VEHICLE_STATUS_NAMES.reserved[business.language],
  ]
  return [design.headline, facts.filter(Boolean).join(' · ')].filter(Boolean).join('\n')
}

const recipeOf = (
  business: BusinessRow,
  car: VehicleRow,
  { photo_key: chosen, ...design }: StoryDesign,
  link: string | null,
): Recipe | null => {
  const photo_key = car.photo_keys.find((key) => key === chosen) ?? car.photo_keys[0]
  if (!photo_key) {
    return null
  }
  const { make, model, version, year, mileage, fuel, transmission } = car
  const { name, color, city, phone, language, country, currency, logo_key } = business
  const [reserved, newArrival] = [car.status === 'reserved', isNewArrival(car.created_at, now())]
  return {
    design,
    car: {
      make,
      model,
      version,
      year,
      mileage,
      fuel,
      transmission,
      priceCents: car.price_cents,
      previousPriceCents: car.previous_price_cents,
      reserved,
      newArrival,
    },
    business: { name, color, city, phone, language, country, currency, distanceUnit: business.distance_unit },
    photo_key,
    logo_key,
    link: design.show_qr ? link : null,
  }
}

/** Nothing of this is stored before it goes out, so it is never stale. */
export const contentOf = (
  business: BusinessRow,
  car: VehicleRow,
  connection: Connection | null,
  { _id, design }: Subject,
): Content => {
  const link = carriesLinks(connection) ? vehicleUrl(business.slug, car._id) + (_id ? `?story=${_id}` : '') : null
  return { recipe: recipeOf(business, car, design, link), link, caption: captionOf(business, car, design) }
}
