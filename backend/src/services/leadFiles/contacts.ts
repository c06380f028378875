import { email, personName, text } from '@forecourt/contract'
import { formatPhone, readPhoneCells } from '@forecourt/rules'
import { word, type Wording } from '@/lang/i18n'
import type { Caller } from '@/services/core/scope'
import type { Entry } from './entries'

/** A row that can become a lead. */
export interface Contact {
  row: number
  name: string
  /** E.164. */
  phone: string
  email: string | null
  note: string
}

export interface Skip {
  row: number
  reason: Wording
}

const LONGEST_QUOTE = 24
const LONGEST_SEARCH = 500
const LONGEST_NOTE = 5000
const noteText = text(LONGEST_NOTE)

const quote = (cell: string): string => (cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell)

const firstEmail = (cell: string): string | null =>
  cell
    .slice(0, LONGEST_SEARCH)
    .split(/[\s,;:<>/]+/)
    .map((part) => (part.includes('@') ? email.safeParse(part).data : undefined))
    .find(Boolean) ?? null

/** Checks a row by the rules of a typed lead. What a lead has no field for, such as a second phone, goes into its note. */
export const contactOf = (caller: Caller, entry: Entry): Contact | Skip => {
  const { row } = entry
  if (/\d{4}[^\n\r]*[\n\r]/.test(entry.name.slice(0, LONGEST_SEARCH))) {
    return { row, reason: { key: 'leadFiles.rows_joined' } }
  }
  const {
    phones: [phone, ...others],
    fault,
  } = readPhoneCells(entry.phones, caller.business.country)
  if (!phone) {
    return {
      row,
      reason: { key: `leadFiles.phone_${fault?.kind ?? 'missing'}`, values: { text: quote(fault?.text ?? '') } },
    }
  }
  const name = personName.safeParse(entry.name.replace(/\s+/g, ' '))
  if (!name.success) {
    return {
      row,
      reason: { key: name.error.issues[0]?.code === 'too_big' ? 'leadFiles.name_too_long' : 'leadFiles.name_missing' },
    }
  }
  const address = firstEmail(entry.emails)
  const labelled = (key: 'other_phones' | 'email', value: string): string =>
    `${word(caller, { key: `leadFiles.${key}` })}: ${value}`
  const note = [
    others.length > 0 && labelled('other_phones', others.map(formatPhone).join(', ')),
    entry.emails.toLowerCase() !== (address ?? '') && labelled('email', entry.emails),
    entry.note,
  ]
    .filter(Boolean)
    .join('\n')
  return {
    row,
    name: name.data,
    phone,
    email: address,
    note: note && noteText.parse(note.normalize().slice(0, LONGEST_NOTE)),
  }
}
