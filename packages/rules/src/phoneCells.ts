import { parsePhoneNumberFromString } from 'libphonenumber-js/max'
import { normalizePhone } from './phones'
import { fold } from './search'

/** A spreadsheet cell that may hold several phones. */
export interface PhoneCell {
  text: string
  /** What the file says that it is: "Mobile", "Home Fax". */
  label: string
  /** What the file keeps in columns of its own, to be dialled first: "31", "+55 31". */
  prefix?: string
}

export interface PhonesRead {
  /** In E.164, the best one to call first. */
  phones: string[]
  /** Why there are none. */
  fault?: { kind: 'missing' | 'fax' | 'mangled' | 'invalid'; text: string }
}

const FAX = /\b(tele)?fax|\bpager\b/
const MOBILE = /\b(mobile|cell?|cellphone|celular|movil|movel|whats|whatsapp|zap|iphone|telemovel)\b/

/** What stands between two phones: Google's ":::", a mark or word that people type, or a space before a new number. */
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

/** A piece of a cell, and the phone that it is, if it is one. */
interface Part {
  text: string
  phone: string | null
}

const readPart = (text: string, prefix: string | undefined, country: string): Part => {
  const typed = saysFax(text) ? null : unmangled(text.trim())
  if (!typed) {
    return { text, phone: null }
  }
  // The prefix goes first, since a few numbers are also valid without their area code.
  const withPrefix = prefix ? normalizePhone(`${prefix} ${typed}`, country) : null
  return { text: typed, phone: withPrefix ?? normalizePhone(typed, country) }
}

const partsOf = ({ text, label, prefix }: PhoneCell, country: string): Part[] => {
  if (text.length > LONGEST_CELL || saysFax(label) || unmangled(text) === null) {
    return [{ text, phone: null }]
  }
  // Whole first, since one number may hold a separator too: 202/555-0143.
  const whole = readPart(text, prefix, country)
  return whole.phone ? [whole] : text.split(BETWEEN_PHONES).map((part) => readPart(part, prefix, country))
}

/** Whether a cell holds nothing but valid phones: no extension, remark, fax or faulty number. */
export const holdsOnlyPhones = (cell: PhoneCell, country: string): boolean =>
  partsOf(cell, country)
    .filter(({ text }) => text.trim() !== '')
    .every(({ text, phone }) => phone && !/\p{L}/u.test(text) && text.replace(/\D/g, '').endsWith(phone.slice(-6)))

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
  const found = filled.flatMap((cell) =>
    partsOf(cell, country).flatMap(({ text, phone }) => (phone ? [{ phone, label: `${cell.label} ${text}` }] : [])),
  )
  if (found.length === 0) {
    return { phones: [], fault: faultOf(filled) }
  }
  if (found.length === 1) {
    return { phones: found.map(({ phone }) => phone) }
  }
  const calledMobiles = found.filter(({ label }) => saysMobile(label))
  const mobiles = found.filter(({ phone }) => parsePhoneNumberFromString(phone)?.getType() === 'MOBILE')
  return { phones: [...new Set([...calledMobiles, ...mobiles, ...found].map(({ phone }) => phone))] }
}
