import { NEW_CAR_ROLES } from '@forecourt/contract'
import { guessPriceChange, vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import type { Accepted } from '@/services/spreadsheets/importRows'
import type { Skip } from '@/services/spreadsheets/readTable'
import { priceHistory } from '@/services/stock/priceHistory'
import { now } from '@/utils/clock'
import { type CarRow, fieldOf } from './carOf'
import type { Lot, Match } from './Lot'

/** A checked row, with what its place in the file says. */
export interface PlacedRow extends CarRow {
  /** How many earlier rows have no code and look the same. */
  twinsBefore: number
  /** Later for each row, so that cars which look the same keep the file's order. */
  entered_at: Date
}

/** A row that is imported, with its car as it was and as it will be. */
export interface PlannedRow extends PlacedRow {
  before?: VehicleRow
  car: VehicleRow
}

const refusalOf = ({ fields }: PlacedRow, match?: Match): Wording | undefined => {
  if (!match) {
    const lacking = NEW_CAR_ROLES.find((role) => fields[fieldOf(role)] === undefined)
    return lacking && { key: 'stockFiles.lacks', values: { what: { key: `stockFiles.${lacking}` } } }
  }
  const title = vehicleTitle(match.car)
  if (match.clash) {
    return { key: 'stockFiles.clash', values: { what: { key: `stockFiles.${match.clash}` }, title } }
  }
  return match.car.in_stock ? undefined : { key: 'stockFiles.was_sold', values: { title } }
}

const newCar = (business_id: string, { fields, status, entered_at }: PlacedRow): VehicleRow =>
  new Vehicle({ ...fields, business_id, status, entered_late: true, created_at: entered_at }).toObject()

/** Nobody can be asked about each lower price, so it is taken for what the form would propose. */
const changedCar = (before: VehicleRow, { fields }: PlacedRow): VehicleRow => {
  const { price_cents = before.price_cents } = fields
  const guess = guessPriceChange({ cents: before.price_cents, since: before.priced_at }, price_cents, now())
  return { ...before, ...fields, ...priceHistory(before, { price_cents, price_change: guess?.likely }) }
}

/** Works out what each row of a batch does to the lot, and writes nothing. */
export const planRows = async (
  businessId: string,
  lot: Lot,
  rows: PlacedRow[],
): Promise<(Accepted<PlannedRow> | Skip)[]> => {
  await lot.load(rows)
  return rows.map((row) => {
    const match = lot.find(row, row.twinsBefore)
    const reason = refusalOf(row, match)
    if (reason) {
      return { row: row.row, reason }
    }
    const before = match?.car
    const car = before ? changedCar(before, row) : newCar(businessId, row)
    lot.put(car)
    return { outcome: before ? 'merged' : 'created', checked: { ...row, before, car } }
  })
}
