import { type FileColumn, IMPORT_LIMITS } from '@forecourt/contract'
import type { Wording } from '@/lang/i18n'
import type { Upload } from '@/services/media/decodePhoto'
import { tooLarge } from '@/utils/AppError'
import { type ColumnRules, findLayout } from './layout'
import { readRows, type FileRow } from './readRows'

/** How many rows are read to find the headers and to learn what the columns hold. */
const FIRST_ROWS = 50

/** A row that is not imported, and why. */
export interface Skip {
  row: number
  reason: Wording
}

/** A file's columns, and what is kept of each row under its headers. */
export interface Table<Role, Entry> {
  columns: FileColumn<Role>[]
  rows: (Entry | Skip)[]
}

/** A kind of file: how its columns are found, and what is kept of a row. */
export interface FileKind<Role, Entry> extends ColumnRules<Role> {
  entryReader: (columns: FileColumn<Role>[]) => (row: FileRow) => Entry
}

/**
 * Whether a quotation mark left open has drawn later rows into one of this row's cells.
 * A stray mark further down can close it validly, so a line in a cell that reads as a record counts too.
 */
const swallowsRows = <Role>(row: FileRow, columns: FileColumn<Role>[], rules: ColumnRules<Role>): boolean => {
  const identifies = (text: string, place: number): boolean =>
    rules.identifierRoles.some((role) => role === columns[place]?.role) &&
    // In prose a space follows a comma, and in a file's own rows it does not.
    !text.startsWith(' ') &&
    rules.isIdentifier(text)
  return row.hasOpenQuote || row.innerLines.some((cells) => cells.length > 1 && cells.some(identifies))
}

const take = async (rows: AsyncGenerator<FileRow>, count: number): Promise<FileRow[]> => {
  const taken: FileRow[] = []
  while (taken.length < count) {
    const next = await rows.next()
    if (next.done) {
      break
    }
    taken.push(next.value)
  }
  return taken
}

/** Reads a whole file before any of it is stored, so that one which is broken or too long changes nothing. */
export const readTable = async <Role, Entry>(
  file: Upload,
  kind: FileKind<Role, Entry>,
  chosen?: Role[],
): Promise<Table<Role, Entry>> => {
  const stream = readRows(file)
  try {
    const first = await take(stream, FIRST_ROWS)
    const { headerRow, columns } = findLayout(first, kind, chosen)
    const entryOf = kind.entryReader(columns)
    const read = (row: FileRow): Entry | Skip =>
      swallowsRows(row, columns, kind)
        ? { row: row.row, reason: { key: 'spreadsheets.rows_joined', values: { count: row.innerLines.length } } }
        : entryOf(row)

    const rows = first.filter(({ row }) => row > headerRow).map(read)
    for await (const row of stream) {
      rows.push(read(row))
      if (rows.length > IMPORT_LIMITS.rows) {
        throw tooLarge('spreadsheets.too_many_rows', { limit: IMPORT_LIMITS.rows / 1000 })
      }
    }
    return { columns, rows }
  } finally {
    await stream.return(undefined)
  }
}
