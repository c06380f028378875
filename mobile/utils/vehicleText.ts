import type { PublicVehicle, VehicleSummary } from '@forecourt/contract'
import { BODY_STYLE_NAMES, FUEL_NAMES, TRANSMISSION_NAMES, vehicleTitle } from '@forecourt/rules'
import { translate } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'
import type { Format } from './format'

/** A car as a `VehicleRow` takes it. */
export const summaryOf = (vehicle: PublicVehicle): VehicleSummary => ({
  id: vehicle.id,
  title: vehicleTitle(vehicle),
  price_cents: vehicle.price_cents,
  status: vehicle.status,
  thumb_url: vehicle.photos[0]?.thumb_url ?? null,
})

/** What tells two cars of the same name apart. */
export const detailOf = ({ version, mileage, color }: PublicVehicle, format: Format): string =>
  [format.distance(mileage), version, color].filter(Boolean).join(' · ')

/** The facts that a buyer may read, each with its label. */
export const factsOf = (
  { year, mileage, fuel, transmission, body_style, color }: PublicVehicle,
  format: Format,
  language = currentLanguage(),
): { label: string; value: string }[] =>
  [
    { label: translate(language, 'stock.year'), value: String(year) },
    { label: translate(language, 'stock.mileage'), value: format.distance(mileage) },
    { label: translate(language, 'stock.fuel'), value: FUEL_NAMES[fuel][language] },
    { label: translate(language, 'stock.transmission'), value: TRANSMISSION_NAMES[transmission][language] },
    { label: translate(language, 'stock.bodyStyle'), value: body_style ? BODY_STYLE_NAMES[body_style][language] : '' },
    { label: translate(language, 'stock.color'), value: color },
  ].filter(({ value }) => value)
