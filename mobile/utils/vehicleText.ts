import type { PublicVehicle, VehicleSummary } from '@forecourt/contract'
import { FUEL_NAMES, TRANSMISSION_NAMES, vehicleTitle } from '@forecourt/rules'
import { t } from '@/lang/i18n'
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
export const factsOf = (vehicle: PublicVehicle, format: Format): { label: string; value: string }[] =>
  [
    { label: t('stock.year'), value: String(vehicle.year) },
    { label: t('stock.mileage'), value: format.distance(vehicle.mileage) },
    { label: t('stock.fuel'), value: FUEL_NAMES[vehicle.fuel][currentLanguage()] },
    { label: t('stock.transmission'), value: TRANSMISSION_NAMES[vehicle.transmission][currentLanguage()] },
    { label: t('stock.color'), value: vehicle.color },
  ].filter(({ value }) => value)
