import { type ColumnRole, IMPORT_LIMITS } from '@forecourt/contract'
import { type PhoneCell, wordsOf } from '@forecourt/rules'
import type { Upload } from '@/services/media/decodePhoto'
import { tooLarge } from '@/utils/AppError'
import { type Column, findLayout, type Layout } from './layout'
import { readRows, type SheetRow } from './readRows'

/** How many rows are read to find the headers and to learn what the columns hold. */
const FIRST_ROWS = 50

/** What is kept of a row, not yet checked. */
export interface Entry {
  row: number
  name: string
  phones: PhoneCell[]
  emails: string
  note: string
}

const nameOf = (under: (role: ColumnRole) => string[]): string => {
  const [name = ''] = under('name')
  const [first, rest] = [under('first_name'), [...under('middle_name'), ...under('last_name')]]
  // Beside "Apellidos" or "Sobrenome", a "Nombre" or "Nome" is only the first name.
  const isWhole =
    first.length > 0 || rest.every((part) => ` ${wordsOf(name).join(' ')} `.includes(` ${wordsOf(part).join(' ')} `))
  return (name && isWhole ? name : [name, ...first, ...rest].join(' ').trim()) || (under('company')[0] ?? '')
}

/** "Phone 1" comes before "Phone 2", wherever their columns are. */
const numberIn = (header: string): number => Number(/\d+/.exec(header)?.[0] ?? 1)

const entryReader = (columns: Column[]): ((row: SheetRow) => Entry) => {
  const used = columns.map((column, place) => ({ ...column, place })).filter(({ role }) => role !== 'ignore')
  const phoneColumns = used
    .filter(({ role }) => role === 'mobile' || role === 'phone')
    .sort((one, other) => numberIn(one.header) - numberIn(other.header))
  return ({ row, cells }) => {
    const under = (wanted: ColumnRole): string[] =>
      used
        .filter(({ role }) => role === wanted)
        .map(({ place }) => cells[place] ?? '')
        .filter(Boolean)
    const phones = phoneColumns
      .filter(({ place }) => cells[place])
      .map(({ place, role, labelAt }) => ({ text: cells[place] ?? '', label: cells[labelAt] || role }))
    return { row, name: nameOf(under), phones, emails: under('email').join(' '), note: under('note').join('\n') }
  }
}

/** Reads a whole file before any of it is stored, so that one which is broken or too long changes nothing. */
export const readEntries = async (
  file: Upload,
  country: string,
  chosen?: ColumnRole[],
): Promise<Layout & { entries: Entry[] }> => {
  const rows = readRows(file)
  try {
    const first: SheetRow[] = []
    for (let next = await rows.next(); !next.done; next = await rows.next()) {
      if (first.push(next.value) === FIRST_ROWS) {
        break
      }
    }
    const layout = findLayout(first, country, chosen)
    const entryOf = entryReader(layout.columns)
    const entries = first.filter(({ row }) => row > layout.headerRow).map(entryOf)
    for await (const row of rows) {
      if (entries.push(entryOf(row)) > IMPORT_LIMITS.rows) {
        throw tooLarge('leadFiles.too_many_rows', { limit: IMPORT_LIMITS.rows / 1000 })
      }
    }
    return { ...layout, entries }
  } finally {
    await rows.return(undefined)
  }
}
