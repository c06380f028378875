import { type CountryCode, getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/max'

/** Spellings that messaging apps give a number, each with the one that its owner types. */
const MESSAGING_SPELLINGS: [RegExp, string][] = [
  // Brazilian mobiles without their ninth digit.
  [/^(\+55\d{2})([6-9]\d{7})$/, '$19$2'],
  // Mexican mobiles with the 1 that dialling dropped in 2019.
  [/^\+521(\d{10})$/, '+52$1'],
]

/** The countries whose phone numbers can be read. */
export const COUNTRIES: string[] = getCountries()

/** A phone as typed in `country`, in the E.164 form by which leads are matched; null when it is no valid number. */
export const normalizePhone = (typed: string, country: string): string | null => {
  const parsed = parsePhoneNumberFromString(typed, country as CountryCode)
  if (!parsed) {
    return null
  }
  const number = MESSAGING_SPELLINGS.reduce<string>((text, [spelling, usual]) => text.replace(spelling, usual), parsed.number)
  return parsePhoneNumberFromString(number)?.isValid() ? number : null
}

/** Writes an E.164 number with its country's spacing. */
export const formatPhone = (phone: string): string => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
