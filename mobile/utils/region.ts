import type { Business } from '@forecourt/contract'
import { COUNTRIES, distanceUnitOf, type Language } from '@forecourt/rules'
import { getAllTimezones, getCountry, getCountryForTimezone, getTimezone } from 'countries-and-timezones'
import currencies from 'country-to-currency'
import { getCalendars, getLocales } from 'expo-localization'
import en from 'i18n-iso-countries/langs/en.json'
import es from 'i18n-iso-countries/langs/es.json'
import pt from 'i18n-iso-countries/langs/pt.json'
import { currentLanguage } from '@/stores/session'
import { cityOf } from './format'

export type Region = Pick<Business, 'country' | 'time_zone' | 'currency' | 'language' | 'distance_unit'>

interface Named {
  value: string
  label: string
  detail?: string
}

const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  pt: pt.countries,
  es: es.countries,
}
const CURRENCIES: Record<string, string> = currencies

export const CURRENCY_OPTIONS: Named[] = [...new Set(Object.values(CURRENCIES))]
  .sort()
  .map((value) => ({ value, label: value }))

/** A country's name in the user's language. */
export const countryName = (code: string): string => [COUNTRY_NAMES[currentLanguage()][code] ?? code].flat()[0] ?? code

/** The countries whose phone numbers can be read, by name. */
export const countryOptions = (): Named[] =>
  COUNTRIES.filter((code) => code in COUNTRY_NAMES.en)
    .map((value) => ({ value, label: countryName(value) }))
    .sort((one, other) => one.label.localeCompare(other.label))

const zonesOf = (country: string): string[] => getCountry(country)?.timezones ?? []

/** Where most people live, in the countries whose zones do not begin with that one in the alphabet. */
const MAIN_ZONES: Record<string, string> = {
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CL: 'America/Santiago',
  CY: 'Asia/Nicosia',
  ES: 'Europe/Madrid',
  GL: 'America/Nuuk',
  KI: 'Pacific/Tarawa',
  MN: 'Asia/Ulaanbaatar',
  MX: 'America/Mexico_City',
  PF: 'Pacific/Tahiti',
  PG: 'Pacific/Port_Moresby',
  PT: 'Europe/Lisbon',
  RU: 'Europe/Moscow',
  US: 'America/New_York',
  UZ: 'Asia/Tashkent',
  VN: 'Asia/Ho_Chi_Minh',
}

/** The zone for a newly chosen country: the present one if it lies there, else the country's main one. */
export const zoneIn = (country: string, present: string): string =>
  getCountryForTimezone(present)?.id === country ? present : (MAIN_ZONES[country] ?? zonesOf(country)[0] ?? present)

/** Every zone: the chosen one first, then its country's. */
export const zoneOptions = ({ country, time_zone }: Region): Named[] =>
  [
    ...new Set([
      time_zone,
      ...zonesOf(country),
      ...Object.keys(getAllTimezones()).filter((zone) => !/^(Etc|Factory)/.test(zone)),
    ]),
  ].map((value) => ({ value, label: cityOf(value), detail: `${value} · UTC${getTimezone(value)?.utcOffsetStr ?? ''}` }))

/** The currency and distance unit usual in a country. */
export const unitsOf = (country: string): Pick<Region, 'currency' | 'distance_unit'> => ({
  currency: CURRENCIES[country] ?? 'USD',
  distance_unit: distanceUnitOf(country),
})

/**
 * A guess from the device, for its owner to confirm. The zone says more about where a phone is than its language does.
 */
export const proposeRegion = (): Region => {
  const time_zone = getCalendars()[0].timeZone ?? 'UTC'
  const { regionCode } = getLocales()[0]
  const inZone: string[] = getTimezone(time_zone)?.countries ?? []
  const guesses = [inZone.find((code) => code === regionCode), getCountryForTimezone(time_zone)?.id, regionCode]
  const country = guesses.find((code) => code && COUNTRIES.includes(code)) ?? 'US'
  return { country, time_zone, language: currentLanguage(), ...unitsOf(country) }
}
