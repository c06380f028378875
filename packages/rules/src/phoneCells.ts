import { parsePhoneNumberFromString } from 'libphonenumber-js/max'
import { normalizePhone } from './phones'
import { fold } from './search'

/** A spreadsheet cell that may hold several phones. */
export interface PhoneCell {
  text: string
  /** What the file says that it is: "Mobile", "Home Fax". */
  label: string
}

export interface PhonesRead {
  /** In E.164, the best one to call first. */
  phones: string[]
  /** Why there are none. */
  fault?: { kind: 'missing' | 'fax' | 'mangled' | 'invalid'; text: string }
}

const FAX = /\b(tele)?fax|\bpager\b/
const MOBILE = /\b(mobile|cell?|cellphone|celular|movil|movel|whats|whatsapp|zap|iphone|telemovel)\b/

/** Google's ":::", the marks and words that people type, and a space before what can only start a number. */
const BETWEEN_PHONES = /:::|[/;|,\n]|\s(?:or|ou|and|[eoy])\s|(?<=\d{4})\s+(?:-\s+)?(?=[+(]|\d{10})/i

/** A longer cell is prose, and not worth searching. */
const LONGEST_CELL = 300

const SCIENTIFIC = /^\+?(\d)(?:[.,](\d+))?e\+?(\d+)$/i
/** What is left of 5.53199E+12 once the cell is formatted as a number again. */
const ROUNDED = /^\d{6}0{6,}$/

/** Whether a label or header says that its number is a mobile's. */
export const saysMobile = (label: string): boolean => MOBILE.test(fold(label))

/** Whether a label or header says that its number is not one to call. */
export const saysFax = (label: string): boolean => FAX.test(fold(label))

/** Undoes what a spreadsheet does to a phone that it takes for a number; null when digits were lost. */
const unmangled = (text: string): string | null => {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? []
  if (first) {
    return rest.length === Number(exponent) && !ROUNDED.test(first + rest) ? first + rest : null
  }
  const whole =
    /^(\d{7,}|\d{1,3}(?:,\d{3}){2,}|\d{1,3}(?:\.\d{3}){2,})(?:[.,]00?)?$/.exec(text)?.[1]?.replace(/\D/g, '') ?? text
  return ROUNDED.test(whole) ? null : whole
}

const phonesIn = ({ text, label }: PhoneCell, country: string): { phone: string; label: string }[] => {
  const read = (parts: string[]): { phone: string; label: string }[] =>
    parts.flatMap((part) => {
      const typed = saysFax(part) ? null : unmangled(part.trim())
      const phone = typed && normalizePhone(typed, country)
      return phone ? [{ phone, label: `${label} ${part}` }] : []
    })
  // Whole first, since one number may hold a separator too: 202/555-0143.
  const whole = read([text])
  return whole.length > 0 || unmangled(text) === null ? whole : read(text.split(BETWEEN_PHONES))
}

const faultOf = (filled: PhoneCell[]): PhonesRead['fault'] => {
  const callable = filled.filter(({ text, label }) => !saysFax(`${label} ${text}`))
  const mangled = callable.find(({ text }) => unmangled(text) === null)
  if (mangled) {
    return { kind: 'mangled', text: mangled.text }
  }
  const tried = callable.find(({ label }) => saysMobile(label)) ?? callable[0]
  return tried ? { kind: 'invalid', text: tried.text } : { kind: filled.length > 0 ? 'fax' : 'missing', text: '' }
}

/** The valid phones in a row's cells: those called mobiles, then those that are, then the rest. Never a fax. */
export const readPhoneCells = (cells: PhoneCell[], country: string): PhonesRead => {
  const filled = cells.filter(({ text }) => text !== '')
  const found = filled
    .filter(({ text, label }) => text.length <= LONGEST_CELL && !saysFax(label))
    .flatMap((cell) => phonesIn(cell, country))
  if (found.length === 0) {
    return { phones: [], fault: faultOf(filled) }
  }
  const mobiles =
    found.length === 1
      ? []
      : [
          ...found.filter(({ label }) => saysMobile(label)),
          ...found.filter(({ phone }) => parsePhoneNumberFromString(phone)?.getType() === 'MOBILE'),
        ]
  return { phones: [...new Set([...mobiles, ...found].map(({ phone }) => phone))] }
}
