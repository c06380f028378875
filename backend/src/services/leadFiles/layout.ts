import { type ColumnRole, type ImportPreview, missingRole } from '@forecourt/contract'
import { readPhoneCells, saysFax } from '@forecourt/rules'
import { invalid } from '@/utils/AppError'
import { areHeaders, isVague, labelColumnOf, roleOfHeader } from './headers'
import type { SheetRow } from './readRows'

export type Column = ImportPreview['columns'][number] & {
  /** The column that says what kind of phone this one holds, or -1. */
  labelAt: number
}

/** Where a file's table starts, and what each of its columns holds. */
export interface Layout {
  /** 0 when the file has no headers. */
  headerRow: number
  columns: Column[]
}

const EXAMPLES = 3
const LONGEST_EXAMPLE = 60

const isEmail = (text: string): boolean => /\S@\S/.test(text)
const isName = (text: string): boolean => /\p{L}{2}/u.test(text) && !/[@\d]/.test(text)

/** Headers that we know, under any titles; else the last row of mere words above the first phone. */
const findHeaders = (rows: SheetRow[], isPhone: (text: string) => boolean): SheetRow | undefined => {
  const aboveData = (): SheetRow[] =>
    rows.slice(
      0,
      Math.max(
        0,
        rows.findIndex(({ cells }) => cells.some(isPhone)),
      ),
    )
  return (
    rows.find(({ cells }) => areHeaders(cells)) ??
    aboveData().findLast(({ cells }) => cells.filter(Boolean).length > 1 && !cells.some((cell) => /@|\d{3}/.test(cell)))
  )
}

/** Gives the roles that no header named to the columns whose cells fit them. */
const guessRoles = (headers: string[], values: string[][], isPhone: (text: string) => boolean): ColumnRole[] => {
  const roles = headers.map(roleOfHeader)
  const guess = (role: ColumnRole, unless: ColumnRole[], fits: (text: string) => boolean): void => {
    if (unless.some((named) => roles.includes(named))) {
      return
    }
    const fitting = [...headers.entries()].filter(([place, header]) => {
      const cells = values[place] ?? []
      return (
        roles[place] === 'ignore' &&
        !saysFax(header) &&
        cells.length > 0 &&
        cells.filter(fits).length * 2 >= cells.length
      )
    })
    const [place] = fitting.find(([, header]) => isVague(header)) ?? fitting[0] ?? []
    if (place !== undefined) {
      roles[place] = role
    }
  }
  guess('phone', ['mobile', 'phone'], isPhone)
  guess('email', ['email'], isEmail)
  guess('name', ['name', 'first_name', 'last_name'], isName)
  return roles
}

/** Reads the layout from a file's first rows. `chosen` roles replace those that it would find. */
export const findLayout = (rows: SheetRow[], country: string, chosen?: ColumnRole[]): Layout => {
  const isPhone = (text: string): boolean => readPhoneCells([{ text, label: '' }], country).phones.length > 0
  const { row: headerRow = 0, cells: named = [] } = findHeaders(rows, isPhone) ?? {}
  const body = rows.filter(({ row }) => row > headerRow)
  if (body.length === 0) {
    throw invalid('file', 'leadFiles.empty')
  }
  const headers = Array.from(
    { length: Math.max(named.length, ...body.map(({ cells }) => cells.length)) },
    (_, place) => named[place] ?? '',
  )
  const values = headers.map((_, place) => body.map(({ cells }) => cells[place] ?? '').filter(Boolean))
  const roles = chosen?.slice(0, headers.length) ?? guessRoles(headers, values, isPhone)
  const missing = missingRole(roles)
  if (missing) {
    throw invalid(chosen ? 'columns' : 'file', `leadFiles.no_${missing}_column`)
  }
  const columns = headers.map((header, place) => ({
    header: header.slice(0, LONGEST_EXAMPLE),
    role: roles[place] ?? 'ignore',
    examples: (values[place] ?? []).slice(0, EXAMPLES).map((text) => text.slice(0, LONGEST_EXAMPLE)),
    labelAt: labelColumnOf(header, headers),
  }))
  return { headerRow, columns }
}
