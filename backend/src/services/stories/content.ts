import type { StoryDesign } from '@forecourt/contract'
import {
  arrivedAt,
  drawnTemplate,
  formatDistance,
  formatMoney,
  galleryPhotosOf,
  isNewArrival,
  localeOf,
  mainPhotoOf,
  VEHICLE_STATUS_NAMES,
  vehicleTitle,
} from '@forecourt/rules'
import type { ArtworkBusiness, ArtworkCar } from '@/artwork'
import { carriesLinks } from '@/channels'
import type { BusinessRow } from '@/models/Business'
import type { Connection } from '@/models/Channel'
import type { Recipe } from '@/models/SentPicture'
import type { VehicleRow } from '@/models/Vehicle'
import { now } from '@/utils/clock'
import { storefrontUrl, vehicleUrl } from '@/utils/links'
import { designCar } from './design'

/** What a Story or an ad shows, as things stand. */
export interface Content {
  /** Null while the car has no photo. */
  recipe: Recipe | null
  link: string | null
  caption: string
}

/** A Story that is not saved yet has no id, and an ad has no time either. */
export interface Subject {
  _id?: string
  design: StoryDesign
  scheduled_at?: Date
}

const carLine = (business: BusinessRow, car: VehicleRow, design: StoryDesign): string => {
  const name = `${vehicleTitle(car)} ${car.version}`.trim()
  if (design.template === 'sold') {
    return `${name} · ${VEHICLE_STATUS_NAMES.sold[business.language]}`
  }
  const locale = localeOf(business.language, business.country)
  const facts = [
    name,
    formatDistance(car.mileage, business.distance_unit, locale),
    design.show_price && formatMoney(car.price_cents, business.currency, locale),
    car.status === 'reserved' && VEHICLE_STATUS_NAMES.reserved[business.language],
  ]
  return facts.filter(Boolean).join(' · ')
}

const captionOf = (business: BusinessRow, car: VehicleRow | null, design: StoryDesign): string => {
  const lines = [design.headline, car && carLine(business, car, design), design.call_to_action]
  return lines.filter(Boolean).join('\n') || business.name
}

/** A sold car has no page, so its Story leads to the storefront, as one with no car does. */
const linkOf = (business: BusinessRow, car: VehicleRow | null, { _id, design }: Subject): string => {
  const page = car && design.template !== 'sold' ? vehicleUrl(business.slug, car._id) : storefrontUrl(business.slug)
  return _id ? `${page}?story=${_id}` : page
}

const isJustIn = (car: VehicleRow, zone: string, shownAt: Date): boolean => {
  const arrival = arrivedAt(car, zone)
  return arrival !== null && isNewArrival(arrival, shownAt)
}

const carFacts = (car: VehicleRow, zone: string, shownAt: Date): ArtworkCar => ({
  make: car.make,
  model: car.model,
  version: car.version,
  year: car.year,
  mileage: car.mileage,
  fuel: car.fuel,
  transmission: car.transmission,
  priceCents: car.price_cents,
  previousPriceCents: car.previous_price_cents,
  reserved: car.status === 'reserved',
  newArrival: isJustIn(car, zone, shownAt),
})

const businessFacts = (business: BusinessRow): ArtworkBusiness => {
  const { name, color, city, phone, language, country, currency } = business
  return { name, color, city, phone, language, country, currency, distanceUnit: business.distance_unit }
}

const recipeOf = (
  business: BusinessRow,
  car: VehicleRow | null,
  { design, scheduled_at = now() }: Subject,
  link: string | null,
): Recipe | null => {
  const photo =
    car && design.template !== 'own_picture' ? mainPhotoOf(car.photo_keys, design.photo_key) : design.photo_key
  if (!photo) {
    return null
  }
  const { photo_key, gallery_keys, ...choices } = design
  const template = drawnTemplate(design.template, designCar(car))
  // A framing was made for one photo, and would cut the one that takes its place at random.
  const photoIsGone = photo_key !== null && photo_key !== photo
  return {
    design: { ...choices, template, framing: photoIsGone ? null : design.framing },
    car: car && template !== 'own_picture' ? carFacts(car, business.time_zone, scheduled_at) : null,
    business: businessFacts(business),
    photo_key: photo,
    gallery_keys: car && template === 'gallery' ? galleryPhotosOf(car.photo_keys, photo, gallery_keys) : [],
    logo_key: business.logo_key,
    link: design.show_qr ? link : null,
  }
}

/** Nothing of this is stored before it goes out, so it is never stale. */
export const contentOf = (
  business: BusinessRow,
  car: VehicleRow | null,
  connection: Connection | null,
  subject: Subject,
): Content => {
  const link = carriesLinks(connection) ? linkOf(business, car, subject) : null
  return { recipe: recipeOf(business, car, subject, link), link, caption: captionOf(business, car, subject.design) }
}
