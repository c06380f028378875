import type { PublicVehicle, Store } from '@forecourt/contract'
import { FUEL_NAMES, TRANSMISSION_NAMES, vehicleTitle } from '@forecourt/rules'
import type { Site } from '@/context/site'
import pages from '@/lang/pages'

/** A car in one line: "38,400 mi · Automatic · Gasoline". */
export const factsOf = ({ t, distance }: Site, car: PublicVehicle): string =>
  [distance(car.mileage), t(TRANSMISSION_NAMES[car.transmission]), t(FUEL_NAMES[car.fuel])].join(' · ')

/** What a car's page is called. */
export const headlineOf = ({ money }: Site, car: PublicVehicle): string =>
  `${vehicleTitle(car)} · ${money(car.price_cents)}`

/** What the stock page is called. */
export const taglineOf = ({ t, store }: Site): string => t(pages.carsIn, { city: store.city })

/** A page's name in the browser's tab. */
export const tabTitle = ({ store }: Site, title: string): string => `${title} | ${store.name}`

/** The link that dials a dealer. */
export const dialLink = ({ phone }: Store): string => `tel:${phone.replace(/[^\d+]/g, '')}`
