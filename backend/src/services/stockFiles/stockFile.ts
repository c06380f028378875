import { type FileColumn, namesCars, type StockRole } from '@forecourt/contract'
import { readYearCell } from '@forecourt/rules'
import { headerReader } from '@/services/spreadsheets/headers'
import type { SampledColumn } from '@/services/spreadsheets/layout'
import type { FileRow } from '@/services/spreadsheets/readRows'
import type { FileKind } from '@/services/spreadsheets/readTable'

/** A cell that says something, in a column that is imported. */
export interface Cell {
  role: StockRole
  header: string
  text: string
}

/** What is kept of a row, not yet checked. */
export interface Entry {
  row: number
  cells: Cell[]
}

const headers = headerReader<StockRole>({
  filler:
    /^(\d+|of|the|in|on|de|do|da|del|em|en|el|car|vehicle|carro|veiculo|coche|vehiculo|auto|type|tipo|name|nome|nombre|r|usd|gbp|eur|brl|mxn)$/,
  patterns: {
    make: 'make|brand|manufacturer|marque|marca|fabricante|montadora',
    model: 'model|modelo',
    version: 'version|trim( level)?|variant|derivative|versao|acabamento|acabado',
    year: '(model |reg |registration )?(year|yr)|(ano|anio)( fab\\w*)?( mod\\w*)?',
    mileage:
      '(mileage|odometer|odo|hodometro|odometro|quilometragem|kilometragem|kilometraje|millaje)( value| km| mi| miles)?|kms?( rodados| atual)?|miles|millas|milhas|(kilo|quilo)met(er|re|ro)s',
    cost: '(cost|custo|coste|costo)( price)?|purchase( price)?|(preco|precio|valor) (compra|custo|coste|costo)',
    price:
      '(asking |retail |list |selling |sale |sales |internet |cash )?price|asking|retail|(preco|precio|valor)( venda| venta)?|pvp',
    fuel: 'fuel|fueltype|combustivel|combustible|carburante',
    transmission: 'transmission|trans|gearbox|(caixa |caja )?cambios?|caixa|caja|transmissao|transmision',
    body_style: 'body( style)?|bodystyle|bodytype|carroceria|carrocaria',
    color: '(exterior |ext )?(colou?r|cor)( exterior| externa)?',
    vin: '(numero |n |no )?(vin|chassis?|chasis|bastidor|niv)( number| no)?',
    stock_number:
      '(numero |n |n o |no |num |codigo |cod )?(stock|estoque|inventario)( number| no| num| id| ref)?|stk|ref|reference|referencia|codigo|cod',
    plate: '(licen[cs]e |number )?plate|(reg|registration)( number| no| plate)?|vrm|placa|matricula|patente',
    status: 'status|availability|situacao|estado|disponibilidade?',
    arrived_on:
      '(date |data |fecha )?(arrived|arrival|acquired|received|purchased?|entrada|chegada|chegou|llegada|llego|ingreso|compra)( date)?|date( stock| first lot)?|stock (date|since)',
    description: 'description|descricao|descripcion',
    id: 'forecourt id|id forecourt',
  },
})

/** What people type where there is nothing to say. */
const NOTHING = /^([-–—?.]+|#?n\/a|tb[acd]|none|null|unknown|s\/n|sem placa|sin (placa|matr[ií]cula))$/i
const YEAR_OF_MAKING = /fab(?!.*mod)/i
const WHOLE_VIN = /^[A-Z\d]{17}$/i

const guessRoles = (columns: SampledColumn<StockRole>[], takesCost: boolean): StockRole[] => {
  const years = columns.filter(({ role }) => role === 'year')
  return columns.map(({ role, header, cells }) => {
    // A Brazilian spreadsheet gives the year of making beside the model's.
    const isSpareYear = role === 'year' && years.length > 1 && YEAR_OF_MAKING.test(header)
    // A column that is headed "Stock" can also count the units, and would then make every row the same car.
    const isQuantity =
      role === 'stock_number' && new Set(cells).size * 2 <= cells.length && cells.every((cell) => cell.length === 1)
    return isSpareYear || isQuantity || (role === 'cost' && !takesCost) ? 'ignore' : role
  })
}

const entryReader =
  (columns: FileColumn<StockRole>[]) =>
  ({ row, cells }: FileRow): Entry => ({
    row,
    cells: columns
      .map(({ role, header }, place) => ({ role, header, text: cells[place] ?? '' }))
      .filter(({ role, text }) => role !== 'ignore' && text && !NOTHING.test(text)),
  })

/** A file of cars. Without `takesCost`, a column of costs is left out. */
export const stockFile = (takesCost: boolean): FileKind<StockRole, Entry> => ({
  headers,
  isIdentifier: (text) => WHOLE_VIN.test(text) || readYearCell(text) !== null,
  identifierRoles: ['vin', 'year'],
  guessRoles: (columns) => guessRoles(columns, takesCost),
  refusalOf: (roles) => (namesCars(roles) ? undefined : 'stockFiles.no_car_column'),
  entryReader,
})
