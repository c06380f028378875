import { createReadStream } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { pipeline } from 'node:stream'
import { CsvError, parse } from 'csv-parse'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import type { Upload } from '@/services/media/decodePhoto'
import { invalid, tooLarge } from '@/utils/AppError'
import { textOf } from './cells'
import { areHeaders } from './headers'

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number
  cells: string[]
}

/** How many rows are read to find the headers and to learn what the columns hold. */
export const FIRST_ROWS = 50

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
const HEAD_BYTES = 32 * 1024
const MOST_COLUMNS = 300
const LONGEST_ROW = 200_000
/** As many as a spreadsheet has, which is what Excel may save of empty ones. */
const MOST_LINES = 1_048_576

/** A vCard, JSON, or the HTML and XML that some programs save as ".xls". */
const OTHER_TEXT_FORMAT = /^(BEGIN:VCARD|\[?\s*\{|<[?!]|<html|<table)/i

/** Excel obeys this first line, and does not show it. */
const SEPARATOR_LINE = /^"?sep=.\W*$/i

const sniff = async ({ path, name }: Upload): Promise<{ encoding: string, lines: string[] }> => {
  const bytes = await readFile(path)
  // Loaded at first use: its tables take tens of megabytes.
  const { chardet } = await import('jschardet')
  const encoding = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1, compatNames: false }).encoding?.replace('-sig', '')
  const head = encoding ? iconv.decode(bytes.subarray(0, HEAD_BYTES), encoding) : ''
  if (!encoding || head.includes('\0') || OTHER_TEXT_FORMAT.test(head.trimStart())) {
    throw invalid('file', /\.(xls[xmb]?|ods|numbers)$/i.test(name) ? 'leadFiles.workbook' : 'leadFiles.not_csv', { file: name })
  }
  return { encoding, lines: head.split(/\r\n|\r|\n/) }
}

/** The separator of the line of headers where there is one, since titles above it and commas in names below it mislead. */
const separatorOf = (lines: string[]): string => {
  const table = lines.filter((line) => /[\p{L}\p{N}]/u.test(line)).slice(0, FIRST_ROWS)
  const read = (text: string): Papa.ParseResult<string[]> => Papa.parse<string[]>(text, { preview: 1 })
  const headers = table.map(read).find(({ data }) => areHeaders(data[0]?.slice(0, MOST_COLUMNS) ?? []))
  return (headers ?? read(table.slice(-10).join('\n'))).meta.delimiter
}

/** Streams the rows of a CSV file, however it was saved. */
export const readRows = async function* (file: Upload): AsyncGenerator<SheetRow> {
  const { encoding, lines } = await sniff(file)
  const hidden = SEPARATOR_LINE.test(lines[0] ?? '') ? 1 : 0
  const records = parse({
    delimiter: separatorOf(lines.slice(hidden)),
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    ignore_last_delimiters: MOST_COLUMNS,
    max_record_size: LONGEST_ROW,
  })
  // A fault in any of the three comes out of the loop below.
  pipeline(createReadStream(file.path, { highWaterMark: 16 * 1024 }), iconv.decodeStream(encoding), records, () => {})
  let row = -hidden
  try {
    for await (const record of records as AsyncIterable<string[]>) {
      row += 1
      if (row > MOST_LINES) {
        throw tooLarge('leadFiles.too_many_lines')
      }
      const cells = record.map(textOf)
      if (row > 0 && cells.some(Boolean)) {
        yield { row, cells }
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? invalid('file', 'leadFiles.broken_row', { row: records.info.records + 1 - hidden }) : error
  }
}
