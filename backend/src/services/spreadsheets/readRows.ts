import { isUtf8 } from 'node:buffer'
import { createReadStream } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { pipeline } from 'node:stream'
import { CsvError, parse } from 'csv-parse'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import type { Upload } from '@/services/media/decodePhoto'
import { invalid, tooLarge } from '@/utils/AppError'
import { textOf } from '@/services/spreadsheets/cells'

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface FileRow {
  row: number
  cells: string[]
  /** The further lines of cells that span several, each split as a row would be. */
  innerLines: string[][]
  /** A cell spans lines and its quotation marks do not pair up, so those lines were meant as rows. */
  hasOpenQuote: boolean
}

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
const HEAD_BYTES = 32 * 1024
const MOST_COLUMNS = 300
const LONGEST_ROW = 200_000
/** Excel may save every row of a spreadsheet, even the empty ones, and a spreadsheet has this many. */
const MOST_LINES = 1_048_576

/** A vCard, JSON, or the HTML and XML that some programs save as ".xls". */
const OTHER_TEXT_FORMAT = /^(BEGIN:VCARD|\[?\s*\{|<[?!]|<html|<table)/i

const WORKBOOK_NAME = /\.(xls[xmb]?|ods|numbers)$/i

const LINE_BREAK = /\r\n?|\n/

/** Excel obeys this first line, and does not show it. */
const SEPARATOR_LINE = /^"?sep=./i

/** A line of one cell, such as a title, says nothing of the separator. */
const LONE_CELL = /^[^,;\t|"\r\n]+$/gm

const encodingOf = async (bytes: Buffer): Promise<string | undefined> => {
  // The detector keeps tens of megabytes once loaded, so plain UTF-8 does without it. Zero bytes mean UTF-16.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return 'utf-8'
  }
  const { chardet } = await import('jschardet')
  return chardet
    .detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1, compatNames: false })
    .encoding?.replace('-sig', '')
}

/** A text file's encoding and its start; any other file is refused. */
const open = async ({ path, name }: Upload): Promise<{ encoding: string; head: string }> => {
  const bytes = await readFile(path)
  const encoding = await encodingOf(bytes)
  const head = encoding ? iconv.decode(bytes.subarray(0, HEAD_BYTES), encoding) : ''
  if (!encoding || head.includes('\0') || OTHER_TEXT_FORMAT.test(head.trimStart())) {
    throw invalid('file', WORKBOOK_NAME.test(name) ? 'spreadsheets.workbook' : 'spreadsheets.not_csv', { file: name })
  }
  return { encoding, head }
}

interface Parsed {
  record: string[]
  /** The row as the file has it. */
  raw: string
}

const quoted = (cell: string): string => `"${cell.replaceAll('"', '""')}"`

const fileRowOf = (row: number, { record, raw }: Parsed, separator: string): FileRow => {
  const spanning = record.filter((cell) => LINE_BREAK.test(cell))
  return {
    row,
    cells: record.map(textOf),
    innerLines: spanning.flatMap((cell) => cell.split(LINE_BREAK).slice(1)).map((line) => line.split(separator)),
    hasOpenQuote: spanning.some((cell) => !raw.includes(quoted(cell))),
  }
}

/** Streams the rows of a CSV file, however it was saved. */
export const readRows = async function* (file: Upload): AsyncGenerator<FileRow> {
  const { encoding, head } = await open(file)
  const hiddenRows = SEPARATOR_LINE.test(head) ? 1 : 0
  // The parser's own `delimiter_auto` throws on any letter outside ASCII.
  const { delimiter } = Papa.parse(head.replace(LONE_CELL, ''), { preview: 1, skipEmptyLines: true }).meta
  const records = parse({
    delimiter,
    raw: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    ignore_last_delimiters: MOST_COLUMNS,
    max_record_size: LONGEST_ROW,
  })
  // The callback is empty because the loop below throws whatever any of these streams fails with.
  pipeline(createReadStream(file.path, { highWaterMark: 16 * 1024 }), iconv.decodeStream(encoding), records, () => {})
  let row = -hiddenRows
  try {
    for await (const parsed of records as AsyncIterable<Parsed>) {
      row += 1
      if (row > MOST_LINES) {
        throw tooLarge('spreadsheets.too_many_lines')
      }
      const fileRow = fileRowOf(row, parsed, delimiter)
      if (row > 0 && fileRow.cells.some(Boolean)) {
        yield fileRow
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? invalid('file', 'spreadsheets.broken_row', { row: records.info.records + 1 - hiddenRows })
      : error
  }
}
