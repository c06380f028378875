import { numberFormat } from './intl'

export const DISTANCE_UNITS = ['km', 'mi'] as const
export type DistanceUnit = (typeof DISTANCE_UNITS)[number]

/** Writes an amount, with cents only when it has some. */
export const formatMoney = (cents: number, currency: string, locale: string): string => {
  const digits = cents % 100 === 0 ? 0 : 2
  return numberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(cents / 100)
}

/** Writes a number with the locale's separators. */
export const formatNumber = (value: number, locale: string): string =>
  numberFormat(locale, { maximumFractionDigits: 6 }).format(value)

/** Writes a mileage with its unit. */
export const formatDistance = (distance: number, unit: DistanceUnit, locale: string): string =>
  `${formatNumber(distance, locale)} ${unit}`

/** The unit in which a country's odometers read. */
export const distanceUnitOf = (country: string | undefined): DistanceUnit =>
  country === 'US' || country === 'GB' ? 'mi' : 'km'
