import { type CustomerRole, type FileColumn, missingCustomerRole } from '@forecourt/contract'
import type { PhoneCell } from '@forecourt/rules'
import type { FileRow } from '@/services/spreadsheets/readRows'
import type { FileKind } from '@/services/spreadsheets/readTable'
import { guessRoles, isEmail, isPhone } from './columnRoles'
import { customerHeaders } from './vocabulary'

type Column = FileColumn<CustomerRole>

/** A cell that is not empty, in a column that is imported. */
export interface Cell {
  role: CustomerRole
  header: string
  text: string
}

/** What is kept of a row, not yet checked. */
export interface Entry {
  row: number
  cells: Cell[]
  phones: (PhoneCell & Cell)[]
}

const PHONE_ROLES: CustomerRole[] = ['mobile', 'phone']
const PARTS_OF_PHONES: CustomerRole[] = [...PHONE_ROLES, 'area_code', 'country_code']

const numberIn = (header: string): number => Number(/\d+/.exec(header)?.[0] ?? 1)

/** Where Google Contacts says what kind of phone a column holds: "Phone 1 - Label" for "Phone 1 - Value". Else -1. */
const labelPlace = (columns: Column[], header: string): number => {
  const stem = /^(.+ - )value$/i.exec(header)?.[1]
  return stem
    ? columns.findIndex((other) => other.header.startsWith(stem) && /- (label|type)$/i.test(other.header))
    : -1
}

/** The code that goes with a phone column: the nearest on its left, else the first on its right. Else -1. */
const codePlace = (columns: Column[], phonePlace: number, role: CustomerRole): number => {
  const onTheLeft = columns.slice(0, phonePlace).findLastIndex((column) => column.role === role)
  return onTheLeft >= 0 ? onTheLeft : columns.findIndex((column) => column.role === role)
}

const digitsOf = (cell = ''): string => cell.replace(/[.,]0+$|\D/g, '')

const entryReader = (columns: Column[]): ((row: FileRow) => Entry) => {
  const placed = columns.map(({ role, header }, place) => ({ role, header, place }))
  const plainColumns = placed.filter(({ role }) => role !== 'ignore' && !PARTS_OF_PHONES.includes(role))
  // "Phone 1" comes before "Phone 2", wherever their columns are.
  const phoneColumns = placed
    .filter(({ role }) => PHONE_ROLES.includes(role))
    .sort((one, other) => numberIn(one.header) - numberIn(other.header))
    .map((column) => ({
      ...column,
      labelAt: labelPlace(columns, column.header),
      countryAt: codePlace(columns, column.place, 'country_code'),
      areaAt: codePlace(columns, column.place, 'area_code'),
    }))

  return ({ row, cells }) => ({
    row,
    cells: plainColumns
      .filter(({ place }) => cells[place])
      .map(({ role, header, place }) => ({ role, header, text: cells[place] ?? '' })),
    phones: phoneColumns
      .filter(({ place }) => cells[place])
      .map(({ role, header, place, labelAt, countryAt, areaAt }) => {
        const countryCode = digitsOf(cells[countryAt])
        const prefix = (countryCode && `+${countryCode}`) + digitsOf(cells[areaAt])
        return { role, header, text: cells[place] ?? '', label: cells[labelAt] || role, prefix }
      }),
  })
}

/** A file of customers, for a business in `country`. */
export const customerFile = (country: string): FileKind<CustomerRole, Entry> => ({
  headers: customerHeaders,
  isIdentifier: (text) => isEmail(text) || isPhone(text, country),
  identifierRoles: [...PHONE_ROLES, 'email'],
  guessRoles: (columns) => guessRoles(columns, country),
  refusalOf: (roles) => {
    const missing = missingCustomerRole(roles)
    return missing && `leadFiles.no_${missing}_column`
  },
  entryReader,
})

/** The cells of a row that have any of some roles. */
export const cellsOf = ({ cells }: Entry, ...roles: CustomerRole[]): Cell[] =>
  cells.filter(({ role }) => roles.includes(role))

/** A cell as a line of a note, under its header. */
export const asLine = ({ header, text }: Cell): string => (header ? `${header}: ${text}` : text)
