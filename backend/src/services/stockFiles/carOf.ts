import { NEW_CAR_ROLES, type NewVehicle, newVehicleSchema, type StockRole } from '@forecourt/contract'
import {
  currencySymbol,
  type DateOrder,
  distanceUnitIn,
  latestModelYear,
  localeOf,
  readBodyStyleCell,
  readDateCell,
  readFuelCell,
  readMileageCell,
  readMoneyCell,
  readStatusCell,
  readTransmissionCell,
  readYearCell,
  type VehicleStatus,
  wallClockOf,
} from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import { excerptOf } from '@/services/spreadsheets/cells'
import type { CheckedRow } from '@/services/spreadsheets/importRows'
import type { Skip } from '@/services/spreadsheets/readTable'
import { now } from '@/utils/clock'
import type { Cell, Entry } from './stockFile'

/** What a row says of a car. An empty cell says nothing, and so clears nothing. */
export interface CarRow extends CheckedRow {
  fields: Partial<NewVehicle>
  status: VehicleStatus
  /** The car's own id, in a file that was exported. */
  id?: string
}

export interface Setting {
  business: BusinessRow
  dateOrder: DateOrder
}

type FieldRole = Exclude<StockRole, 'status' | 'id' | 'ignore'>
type Reader = (text: string, setting: Setting) => unknown

const KILOMETRES_A_MILE = 1.609344

const oneLine: Reader = (text) => text.replace(/\s+/g, ' ')
/** A spreadsheet can take a stock number, or a model such as the 3008, for a figure and give it decimals. */
const withoutDecimals: Reader = (text, setting) => oneLine(text.replace(/^(\d+)[.,]0+$/, '$1'), setting)
const money: Reader = (text, { business }) => readMoneyCell(text, business.currency)

const year: Reader = (text) => {
  const read = readYearCell(text)
  return read && read <= latestModelYear(now()) ? read : null
}

const mileage: Reader = (text, { business }) => {
  const read = readMileageCell(text)
  if (!read?.unit || read.unit === business.distance_unit) {
    return read?.distance
  }
  return Math.round(read.unit === 'mi' ? read.distance * KILOMETRES_A_MILE : read.distance / KILOMETRES_A_MILE)
}

const pastDay: Reader = (text, { business, dateOrder }) => {
  const zone = business.time_zone
  const instant = readDateCell(text, { order: dateOrder, zone, time: '00:00' })
  return instant && instant <= now() ? wallClockOf(instant, zone).date : null
}

const READERS: Record<FieldRole, Reader> = {
  make: oneLine,
  model: withoutDecimals,
  version: oneLine,
  year,
  mileage,
  price: money,
  fuel: readFuelCell,
  transmission: readTransmissionCell,
  body_style: readBodyStyleCell,
  color: oneLine,
  vin: oneLine,
  stock_number: withoutDecimals,
  plate: oneLine,
  arrived_on: pastDay,
  cost: money,
  description: (text) => text.replace(/\r\n?/g, '\n'),
}

/** The field of a car that a column fills. */
export const fieldOf = (role: FieldRole): keyof NewVehicle =>
  role === 'price' || role === 'cost' ? `${role}_cents` : role

/** A cell's value, if it passes the same checks as in the form. */
const valueOf = (role: FieldRole, { text }: Cell, setting: Setting): unknown =>
  newVehicleSchema.shape[fieldOf(role)].safeParse(READERS[role](text, setting) ?? undefined).data

/** Says where a row seems to be in another currency or unit than the business, whose own it is taken for. */
const unitWarnings = (cells: Cell[], { business }: Setting): Wording[] => {
  const { currency, distance_unit, language, country } = business
  const sign = cells.find(({ role }) => role === 'price')?.text.match(/\p{Sc}/u)?.[0]
  const isOtherCurrency = sign && !currencySymbol(currency, localeOf(language, country)).includes(sign)
  const isOtherUnit = cells.some(
    ({ role, header, text }) =>
      role === 'mileage' && !readMileageCell(text)?.unit && (distanceUnitIn(header) ?? distance_unit) !== distance_unit,
  )
  const currencyWarning: Wording = { key: 'stockFiles.other_currency', values: { currency } }
  const unitWarning: Wording = { key: 'stockFiles.other_unit', values: { unit: distance_unit } }
  return [...(isOtherCurrency ? [currencyWarning] : []), ...(isOtherUnit ? [unitWarning] : [])]
}

/** Checks a row. Where several columns have one role, the first cell that can be read counts. */
export const carOf = ({ row, cells }: Entry, setting: Setting): CarRow | Skip => {
  const status = readStatusCell(cells.find(({ role }) => role === 'status')?.text ?? '')
  if (status === 'sold') {
    return { row, reason: { key: 'stockFiles.says_sold' } }
  }
  const fields: Record<string, unknown> = {}
  const warnings = unitWarnings(cells, setting)
  for (const role of Object.keys(READERS) as FieldRole[]) {
    const given = cells.filter((cell) => cell.role === role)
    const value = given.map((cell) => valueOf(role, cell, setting)).find((read) => read !== undefined)
    if (value !== undefined) {
      fields[fieldOf(role)] = value
    } else if (given[0]) {
      const values = { what: { key: `stockFiles.${role}` as const }, text: excerptOf(given[0].text) }
      if (NEW_CAR_ROLES.some((needed) => needed === role)) {
        return { row, reason: { key: 'stockFiles.unusable', values } }
      }
      warnings.push({ key: 'stockFiles.left_out', values })
    }
  }
  return { row, warnings, status, fields, id: cells.find(({ role }) => role === 'id')?.text }
}
