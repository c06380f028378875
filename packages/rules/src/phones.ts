import {
  type CountryCode,
  findPhoneNumbersInText,
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max'
import type { Phrase } from './language'

/** Other spellings of a number, each with the one that it is stored in, where that is valid. */
const SPELLINGS: [RegExp, string][] = [
  // Brazilian mobiles without their ninth digit, as messaging apps give them.
  [/^(\+55\d{2})([6-9]\d{7})$/, '$19$2'],
  // Mexican mobiles with the 1 that dialling dropped in 2019.
  [/^\+521(\d{10})$/, '+52$1'],
]

/** The countries whose phone numbers can be read. */
export const COUNTRIES: string[] = getCountries()

export const BAD_PHONE: Phrase = {
  en: 'This is not a valid phone number. Include the area code.',
  pt: 'Este telefone não é válido. Inclua o DDD.',
  es: 'Este teléfono no es válido. Incluye el prefijo.',
}

const isValid = (number: string): boolean => parsePhoneNumberFromString(number)?.isValid() ?? false

/** A text without the characters that show nothing, which come along when a phone is copied from a page or a chat. */
export const withoutInvisible = (text: string): string => text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')

/** A phone as typed in `country`, in the E.164 form by which leads are matched; null when it is no valid number. */
export const normalizePhone = (typed: string, country: string): string | null => {
  const parsed = parsePhoneNumberFromString(withoutInvisible(typed), country as CountryCode)
  if (!parsed) {
    return null
  }
  // Exports from messaging apps leave out the plus before the country's own code.
  const readings = [
    parsed.number,
    ...(parsed.nationalNumber.startsWith(parsed.countryCallingCode) ? [`+${parsed.nationalNumber}`] : []),
  ]
  const respelled = (number: string): string =>
    SPELLINGS.reduce((text, [spelling, stored]) => text.replace(spelling, stored), number)
  return readings.flatMap((number) => [respelled(number), number]).find(isValid) ?? null
}

/** The valid phones in a running text, in its order. */
export const phonesIn = (text: string, country: string): string[] => {
  const found = findPhoneNumbersInText(withoutInvisible(text), country as CountryCode)
  return [...new Set(found.flatMap(({ number }) => normalizePhone(number.number, country) ?? []))]
}

/**
 * A phone in the form in which two spellings of the same number are equal.
 * People type an Argentine mobile without its 9, and the digits do not tell it from a landline.
 */
export const lineOf = (phone: string): string => phone.replace(/^\+549(?=\d{10}$)/, '+54')

/** Every way in which a number's line can be stored. */
export const sameLine = (phone: string): string[] => [
  ...new Set([lineOf(phone), lineOf(phone).replace(/^\+54(?=\d{10}$)/, '+549')]),
]

/** The digits that start a country's numbers in E.164. */
export const callingCodeOf = (country: string): string => getCountryCallingCode(country as CountryCode)

/** Writes an E.164 number with its country's spacing. */
export const formatPhone = (phone: string): string => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
