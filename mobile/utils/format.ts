import type { Business } from '@forecourt/contract'
import {
  addDays,
  currencySymbol,
  type DateStyle,
  fold,
  formatDistance,
  formatInstant,
  formatLocalDate,
  formatMoney,
  formatNumber,
  formatWallTime,
  type Language,
  localeOf,
  type WallClock,
  wallClockOf,
  weekStartOf,
} from '@forecourt/rules'
import { differenceInHours } from 'date-fns/differenceInHours'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { t } from '@/lang/i18n'

type Instant = Date | string

/** Writes values for one reader, in their business's currency, unit and zone. */
export interface Format {
  locale: string
  zone: string
  /** "Chicago". */
  zoneCity: string
  /** "Chicago time". */
  zoneName: string
  currencySymbol: string
  now: Date
  /** The business's date: "2027-03-01". */
  today: string
  money: (cents: number) => string
  distance: (distance: number) => string
  number: (value: number) => string
  wallClock: (instant: Instant) => WallClock
  instant: (instant: Instant, style?: DateStyle) => string
  /** A calendar date in one of the fixed styles. */
  date: (date: string, style?: DateStyle) => string
  /** A calendar date as "Today", "Tomorrow", "Yesterday" or "Fri, Mar 5". */
  day: (date: string) => string
  /** A time of day ("18:00") on the country's clock: "6:00 PM". */
  time: (time: string) => string
  /** The seven dates of a date's week, from the country's first day. */
  week: (date: string) => string[]
  /** The first of those. */
  weekStart: (date: string) => string
  /** "Today 14:30". */
  when: (instant: Instant) => string
  /** "Just now", "5 min ago", then as `when`. */
  ago: (instant: Instant) => string
  /** "2 days late". */
  late: (instant: Instant) => string
}

/** Zones are named in plain ASCII, which misspells these. */
const ACCENTED_CITIES = [
  'São Paulo',
  'Belém',
  'Maceió',
  'Cuiabá',
  'Araguaína',
  'Santarém',
  'Eirunepé',
  'Bogotá',
  'Asunción',
  'Córdoba',
  'Tucumán',
  'Mérida',
  'Cancún',
  'Mazatlán',
]
const SPELLINGS = new Map(ACCENTED_CITIES.map((city) => [fold(city), city]))

/** The place that names a zone: "São Paulo". */
export const cityOf = (zone: string): string => {
  const plain = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ')
  return SPELLINGS.get(plain.toLowerCase()) ?? plain
}

/** A time zone as people say it, such as "Madrid time". */
export const zoneNameOf = (zone: string): string =>
  cityOf(zone) === 'UTC' ? t('common.universalTime') : t('common.zoneTime', { city: cityOf(zone) })

/** Makes the `Format` of a reader at one moment. */
export const createFormat = (
  { country, currency, distance_unit, time_zone: zone }: Business,
  language: Language,
  now: Date,
): Format => {
  const locale = localeOf(language, country)
  const wallClock = (instant: Instant): WallClock => wallClockOf(new Date(instant), zone)
  const today = wallClock(now).date
  const nearDays = {
    [addDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [addDays(today, 1)]: t('common.tomorrow'),
  }
  const day = (date: string): string =>
    nearDays[date] ?? formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'date', locale)
  const when = (instant: Instant): string => {
    const { date, time } = wallClock(instant)
    return `${day(date)} ${formatWallTime(time, locale)}`
  }

  return {
    locale,
    zone,
    zoneCity: cityOf(zone),
    zoneName: zoneNameOf(zone),
    currencySymbol: currencySymbol(currency, locale),
    now,
    today,
    money: (cents) => formatMoney(cents, currency, locale),
    distance: (distance) => formatDistance(distance, distance_unit, locale),
    number: (value) => formatNumber(value, locale),
    wallClock,
    instant: (instant, style = 'dayTime') => formatInstant(instant, style, zone, locale),
    date: (date, style = 'day') => formatLocalDate(date, style, locale),
    day,
    time: (time) => formatWallTime(time, locale),
    week: (date) => Array.from({ length: 7 }, (_, days) => addDays(weekStartOf(date, country), days)),
    weekStart: (date) => weekStartOf(date, country),
    when,
    ago: (instant) => {
      const count = differenceInMinutes(now, instant)
      if (count < 0 || count >= 60) {
        return when(instant)
      }
      return count === 0 ? t('common.justNow') : t('common.minutesAgo', { count })
    },
    late: (instant) => {
      const hours = differenceInHours(now, instant)
      if (hours >= 24) {
        return t('common.daysLate', { count: Math.floor(hours / 24) })
      }
      return hours > 0
        ? t('common.hoursLate', { count: hours })
        : t('common.minutesLate', { count: Math.max(1, differenceInMinutes(now, instant)) })
    },
  }
}
