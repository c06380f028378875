import type { PublicVehicle, Store } from '@forecourt/contract'
import { FUEL_NAMES, TRANSMISSION_NAMES, vehicleTitle } from '@forecourt/rules'
import type { Site } from '@/context/site'

const VOCABULARY = 'https://schema.org'
/** UN/CEFACT's codes, which schema.org asks for. */
const UNIT_CODES = { km: 'KMT', mi: 'SMI' }

/** JSON that cannot end the script element that holds it, whatever a user typed. */
export const scriptJson = (value: unknown): string => JSON.stringify(value).replaceAll('<', '\\u003c')

const dealerOf = (store: Store): object => ({
  '@type': 'AutoDealer',
  name: store.name,
  url: store.storefront_url,
  logo: store.logo_url ?? undefined,
  telephone: store.phone || undefined,
  address: {
    '@type': 'PostalAddress',
    streetAddress: store.address || undefined,
    addressLocality: store.city,
    addressCountry: store.country,
  },
})

const offerOf = (store: Store, car: PublicVehicle): object => ({
  '@type': 'Offer',
  url: car.storefront_url,
  price: (car.price_cents / 100).toFixed(2),
  priceCurrency: store.currency,
  availability: `${VOCABULARY}/${car.status === 'reserved' ? 'Reserved' : 'InStock'}`,
})

/** A dealer and the cars on a page of their stock, for search engines. */
export const describeDealer = ({ store }: Site, cars: PublicVehicle[]): object => ({
  '@context': VOCABULARY,
  ...dealerOf(store),
  description: store.about || undefined,
  makesOffer: cars.map((car) => ({ ...offerOf(store, car), name: vehicleTitle(car) })),
})

/** A car for sale, for search engines. */
export const describeCar = ({ store, t }: Site, car: PublicVehicle): object => ({
  '@context': VOCABULARY,
  '@type': 'Car',
  name: vehicleTitle(car),
  description: car.description || undefined,
  image: car.photos.map(({ url }) => url),
  brand: { '@type': 'Brand', name: car.make },
  model: car.model,
  vehicleConfiguration: car.version || undefined,
  vehicleModelDate: String(car.year),
  color: car.color || undefined,
  fuelType: t(FUEL_NAMES[car.fuel]),
  vehicleTransmission: t(TRANSMISSION_NAMES[car.transmission]),
  mileageFromOdometer: { '@type': 'QuantitativeValue', value: car.mileage, unitCode: UNIT_CODES[store.distance_unit] },
  offers: { ...offerOf(store, car), seller: dealerOf(store) },
})
