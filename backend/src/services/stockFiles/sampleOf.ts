import type { CarSample } from '@forecourt/contract'
import {
  formatDistance,
  formatLocalDate,
  formatMoney,
  FUEL_NAMES,
  localeOf,
  TRANSMISSION_NAMES,
  vehicleTitle,
} from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type { VehicleRow } from '@/models/Vehicle'
import type { Caller } from '@/services/core/scope'

/** A car as the preview shows it, so that a figure or a date that was misread stands out. */
export const sampleOf = (caller: Caller, car: VehicleRow): Pick<CarSample, 'title' | 'details'> => {
  const { language, business } = caller
  const locale = localeOf(language, business.country)
  const arrival = car.arrived_on && formatLocalDate(car.arrived_on, 'date', locale)
  const lines = [
    [
      formatMoney(car.price_cents, business.currency, locale),
      formatDistance(car.mileage, business.distance_unit, locale),
    ],
    [car.version, FUEL_NAMES[car.fuel][language], TRANSMISSION_NAMES[car.transmission][language], car.color],
    [car.stock_number, car.plate, car.vin],
    [arrival && `${word(caller, { key: 'stockFiles.arrived_on' })} ${arrival}`],
  ]
  return { title: vehicleTitle(car), details: lines.map((parts) => parts.filter(Boolean).join(' · ')).filter(Boolean) }
}
