import { type QueryOf, STOCK_ROLES, type stockFileApi, type StockRole } from '@forecourt/contract'
import { BODY_STYLE_NAMES, FUEL_NAMES, type Language, TRANSMISSION_NAMES, VEHICLE_STATUS_NAMES } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { type Caller, inBusiness } from '@/services/core/scope'
import { amountOf, csvFile, type ExportColumn } from '@/services/spreadsheets/writeCsv'
import { pageOf } from '@/utils/paging'
import type Payload from '@/utils/Payload'

const cellsIn = (language: Language): Record<Exclude<StockRole, 'ignore'>, ExportColumn<VehicleRow>['value']> => ({
  make: (car) => car.make,
  model: (car) => car.model,
  version: (car) => car.version,
  year: (car) => car.year,
  mileage: (car) => car.mileage,
  price: (car) => amountOf(car.price_cents),
  fuel: (car) => FUEL_NAMES[car.fuel][language],
  transmission: (car) => TRANSMISSION_NAMES[car.transmission][language],
  body_style: (car) => car.body_style && BODY_STYLE_NAMES[car.body_style][language],
  color: (car) => car.color,
  vin: (car) => car.vin,
  stock_number: (car) => car.stock_number,
  plate: (car) => car.plate,
  status: (car) => VEHICLE_STATUS_NAMES[car.status][language],
  arrived_on: (car) => (car.arrived_on ? { day: car.arrived_on } : null),
  cost: (car) => amountOf(car.cost_cents),
  description: (car) => car.description,
  id: (car) => car._id,
})

/** The cars in stock as CSV, oldest first, in columns that the import reads back. */
export const csv = (caller: Caller, { separator }: QueryOf<typeof stockFileApi.export>): Payload => {
  const cells = cellsIn(caller.language)
  const columns = STOCK_ROLES.filter((role) => role !== 'ignore').map((role) => ({
    header: word(caller, { key: `stockFiles.${role}` }),
    value: cells[role],
  }))
  const filter = { ...inBusiness(caller), in_stock: true }
  return csvFile(caller, {
    subject: 'stock',
    separator,
    columns,
    readPage: (page) => pageOf(Vehicle, { filter, by: 'created_at', order: 'ascending' }, page),
  })
}
