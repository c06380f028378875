import type { FileColumn } from '@forecourt/contract'
import type { Key } from '@/lang/i18n'
import { invalid } from '@/utils/AppError'
import { type HeaderReader, readingsOf } from './headers'
import type { FileRow } from './readRows'

const EXAMPLES = 3
const LONGEST_EXAMPLE = 60

/** A column, with the cells that the first rows have in it. */
export interface SampledColumn<Role> {
  header: string
  role: Role | 'ignore'
  cells: string[]
}

/** What is particular to one kind of file, such as customers, in finding its columns. */
export interface ColumnRules<Role> {
  headers: HeaderReader<Role>
  /** Whether a text identifies a record, as a phone does. No header or title is such a text. */
  isIdentifier: (text: string) => boolean
  /** The roles of the columns that hold identifiers. */
  identifierRoles: Role[]
  /** Every column's role, once its cells have had their say. */
  guessRoles: (columns: SampledColumn<Role>[]) => (Role | 'ignore')[]
  /** The refusal of columns that lack a role which the import needs. */
  refusalOf: (roles: (Role | 'ignore')[]) => Key | undefined
}

/** Where a file's table starts, and what each of its columns holds. */
export interface Layout<Role> {
  /** 0 when the file has no headers. */
  headerRow: number
  columns: FileColumn<Role>[]
}

/** Whether a row names at least two different things that we know, and holds no data. */
const areKnownHeaders = <Role>({ roleOf, isVague }: HeaderReader<Role>, cells: string[]): boolean => {
  const meaningOf = (cell: string): Role | string => (isVague(cell) && /\p{L}{4}/u.test(cell) ? 'vague' : roleOf(cell))
  const namesTwo = (headers: string[]): boolean =>
    new Set(headers.map(meaningOf).filter((meaning) => meaning !== 'ignore')).size >= 2
  return !cells.some((cell) => /@|\d{4}/.test(cell)) && readingsOf(cells).some(namesTwo)
}

const areMereWords = (cells: string[]): boolean =>
  cells.filter(Boolean).length > 1 && !cells.some((cell) => /@|\d{3}/.test(cell))

/** Headers that we know, under any titles; else the last row of mere words above the first record. */
const findHeaders = <Role>(rows: FileRow[], rules: ColumnRules<Role>): FileRow | undefined => {
  const known = rows.find(({ cells }) => areKnownHeaders(rules.headers, cells))
  if (known) {
    return known
  }
  const firstRecord = rows.findIndex(({ cells }) => cells.some(rules.isIdentifier))
  return rows.slice(0, Math.max(0, firstRecord)).findLast(({ cells }) => areMereWords(cells))
}

/** The roles that the headers name. A shared prefix is dropped only when the import could not go on with it. */
const namedRoles = <Role>(headers: string[], rules: ColumnRules<Role>): (Role | 'ignore')[] => {
  const readings = readingsOf(headers).map((reading) => reading.map(rules.headers.roleOf))
  return readings.find((roles) => !rules.refusalOf(roles)) ?? headers.map(rules.headers.roleOf)
}

/** Reads the layout from a file's first rows. `chosen` roles replace those that it would find. */
export const findLayout = <Role>(rows: FileRow[], rules: ColumnRules<Role>, chosen?: Role[]): Layout<Role> => {
  const { row: headerRow = 0, cells: given = [] } = findHeaders(rows, rules) ?? {}
  const body = rows.filter(({ row }) => row > headerRow)
  if (body.length === 0) {
    throw invalid('file', 'spreadsheets.empty')
  }

  const width = Math.max(given.length, ...body.map(({ cells }) => cells.length))
  const headers = Array.from({ length: width }, (_, place) => given[place] ?? '')
  const sampled = namedRoles(headers, rules).map((role, place) => ({
    header: headers[place] ?? '',
    role,
    cells: body.map(({ cells }) => cells[place] ?? '').filter(Boolean),
  }))
  const roles = chosen?.slice(0, width) ?? rules.guessRoles(sampled)
  const refusal = rules.refusalOf(roles)
  if (refusal) {
    throw invalid(chosen ? 'columns' : 'file', refusal)
  }

  const columns = sampled.map(({ header, cells }, place) => ({
    header: header.slice(0, LONGEST_EXAMPLE),
    role: roles[place] ?? ('ignore' as const),
    examples: cells.slice(0, EXAMPLES).map((text) => text.slice(0, LONGEST_EXAMPLE)),
  }))
  return { headerRow, columns }
}
