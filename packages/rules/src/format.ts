import { dateTimeFormat, numberFormat } from './intl'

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

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  dayTime: { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

/** Writes an instant as the clocks of `zone` show it. */
export const formatInstant = (instant: Date | string, style: DateStyle, zone: string, locale: string): string =>
  dateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: zone }).format(new Date(instant))

/** Writes a calendar date ("2027-03-01"), which belongs to no zone. */
export const formatLocalDate = (date: string, style: DateStyle, locale: string): string =>
  formatInstant(`${date}T12:00:00Z`, style, 'UTC', locale)

/** The unit in which a country's odometers read. */
export const distanceUnitOf = (country: string | undefined): DistanceUnit =>
  country === 'US' || country === 'GB' ? 'mi' : 'km'
