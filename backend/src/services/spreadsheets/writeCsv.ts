import { Readable } from 'node:stream'
import type { PageQuery, Separator } from '@forecourt/contract'
import { wallClockOf } from '@forecourt/rules'
import { stringify } from 'csv-stringify/sync'
import type { Caller } from '@/services/core/scope'
import { now } from '@/utils/clock'
import type { RowPage } from '@/utils/paging'
import Payload from '@/utils/Payload'
import { asText } from './cells'

const ROWS_A_PAGE = 200

const MARKS = { comma: { delimiter: ',', decimal: '.' }, semicolon: { delimiter: ';', decimal: ',' } }

/** What stands between several values in one cell. */
export const BETWEEN_VALUES = ' | '

/** A text, a whole number, an amount, a calendar day or an instant; null leaves the cell empty. */
type Value = string | number | { cents: number } | { day: string } | Date | null

/** An amount of money as a cell's value. */
export const amountOf = (cents: number | null | undefined): Value => (typeof cents === 'number' ? { cents } : null)

export interface ExportColumn<Row> {
  header: string
  value: (row: Row) => Value | Value[]
}

export interface Export<Row> {
  /** The part of the file's name that says what it holds. */
  subject: string
  separator: Separator
  columns: ExportColumn<Row>[]
  readPage: (page: PageQuery) => Promise<RowPage<Row>>
}

/** Writes values so that a spreadsheet opens texts as text, and amounts and dates as such in any language. */
const cellWriter = (zone: string, decimalMark: string): ((value: Value | Value[]) => string) => {
  const plain = (value: Value): string => {
    if (value instanceof Date) {
      const { date, time } = wallClockOf(value, zone)
      return `${date} ${time}`
    }
    if (typeof value !== 'object' || value === null) {
      return String(value ?? '')
    }
    return 'day' in value ? value.day : (value.cents / 100).toFixed(2).replace('.', decimalMark)
  }
  return (given) => {
    const values = [given].flat()
    const cell = values.map(plain).join(BETWEEN_VALUES)
    return values.some((value) => typeof value === 'string') ? asText(cell) : cell
  }
}

const lines = async function* <Row>(
  zone: string,
  { separator, columns, readPage }: Export<Row>,
): AsyncGenerator<string> {
  const { delimiter, decimal } = MARKS[separator]
  const cellOf = cellWriter(zone, decimal)
  // A cell with either separator is quoted, whichever of them the spreadsheet splits at.
  const options = { delimiter, record_delimiter: 'windows', quoted_match: /[,;\t\r\n]/ }
  // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
  yield stringify([columns.map(({ header }) => header)], { ...options, bom: true })
  let cursor: string | undefined
  do {
    const { rows, next_cursor } = await readPage({ limit: ROWS_A_PAGE, cursor })
    const records = rows.map((row) => columns.map(({ value }) => cellOf(value(row))))
    yield stringify(records, options)
    cursor = next_cursor ?? undefined
  } while (cursor)
}

/** A CSV file to download, read from the database only as fast as the client takes it. */
export const csvFile = <Row>({ business }: Caller, content: Export<Row>): Payload => {
  const today = wallClockOf(now(), business.time_zone).date
  const name = `${business.slug}-${content.subject}-${today}.csv`
  const stream = Readable.from(lines(business.time_zone, content), { objectMode: false })
  return new Payload('text/csv; charset=utf-8', stream, { 'Content-Disposition': `attachment; filename="${name}"` })
}
