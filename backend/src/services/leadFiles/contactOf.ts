import { type CustomerRole, email as emailSchema, personName } from '@forecourt/contract'
import { holdsOnlyPhones, readPhoneCells, wordsOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import { excerptOf } from '@/services/spreadsheets/cells'
import type { Skip } from '@/services/spreadsheets/readTable'
import { asLine, type Cell, cellsOf, type Entry } from './customerFile'

/** Who a row is about, and how to reach them. */
export interface Contact {
  name: string
  /** In E.164, the best one to call first. There may be none when there is an e-mail address. */
  phones: string[]
  email: string | null
  /** The cells that say more than the fields above can hold, as lines for a note. */
  notes: string[]
  warnings: Wording[]
}

/** A longer cell is prose, and not worth searching for an address. */
const LONGEST_EMAIL_CELL = 500

const hasWordsOf = (whole: string, part: string): boolean =>
  ` ${wordsOf(whole).join(' ')} `.includes(` ${wordsOf(part).join(' ')} `)

const nameOf = (entry: Entry): string => {
  const under = (role: CustomerRole): string[] => cellsOf(entry, role).map(({ text }) => text)
  const [name = ''] = under('name')
  const firstNames = under('first_name')
  const laterNames = [...under('middle_name'), ...under('last_name')]
  // Beside "Apellidos" or "Sobrenome", a "Nombre" or "Nome" is only the first name.
  const isWhole = name !== '' && (firstNames.length > 0 || laterNames.every((part) => hasWordsOf(name, part)))
  const person = isWhole ? name : [name, ...firstNames, ...laterNames].join(' ').trim()
  return (person || (under('company')[0] ?? '')).replace(/\s+/g, ' ')
}

const addressesIn = ({ text }: Cell): string[] =>
  text
    .slice(0, LONGEST_EMAIL_CELL)
    .split(/[\s,;:<>/]+/)
    .filter((part) => part.includes('@'))
    .flatMap((part) => emailSchema.safeParse(part).data ?? [])

/** Checks a row by the rules of a typed lead. */
export const contactOf = (entry: Entry, country: string): Contact | Skip => {
  const { row } = entry
  const { phones, fault } = readPhoneCells(entry.phones, country)
  const phoneFault: Wording | undefined = fault && {
    key: `leadFiles.phone_${fault.kind}`,
    values: { text: excerptOf(fault.text) },
  }
  const emailCells = cellsOf(entry, 'email')
  const [email = null] = emailCells.flatMap(addressesIn)
  if (phoneFault && !email) {
    return { row, reason: phoneFault }
  }

  const { data: name, error } = personName.safeParse(nameOf(entry))
  if (!name) {
    const isTooLong = error?.issues[0]?.code === 'too_big'
    return { row, reason: { key: isTooLong ? 'leadFiles.name_too_long' : 'leadFiles.name_missing' } }
  }

  const nameCells = cellsOf(entry, 'name', 'first_name', 'middle_name', 'last_name', 'company')
  const leftOver = [
    ...nameCells.filter(({ text }) => !hasWordsOf(name, text)),
    ...entry.phones
      .filter((cell) => !holdsOnlyPhones(cell, country))
      .map((cell) => ({ ...cell, text: `${cell.prefix ?? ''} ${cell.text}`.trim() })),
    ...emailCells.filter(({ text }) => text.toLowerCase() !== email),
  ]
  const hasFaultyPhone = phoneFault && (fault?.kind === 'invalid' || fault?.kind === 'mangled')
  return { name, phones, email, notes: leftOver.map(asLine), warnings: hasFaultyPhone ? [phoneFault] : [] }
}
