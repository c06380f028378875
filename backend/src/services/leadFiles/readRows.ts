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
export interface SheetRow {
  row: number
  cells: string[]
}

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252']
const HEAD_BYTES = 32 * 1024
const MOST_COLUMNS = 300
const LONGEST_ROW = 200_000
/** As many as a spreadsheet has, which is what Excel may save of empty ones. */
const MOST_LINES = 1_048_576

/** A vCard, JSON, or the HTML and XML that some programs save as ".xls". */
const OTHER_TEXT_FORMAT = /^(BEGIN:VCARD|\[?\s*\{|<[?!]|<html|<table)/i

/** Excel obeys this first line, and does not show it. */
const SEPARATOR_LINE = /^"?sep=./i

/** A line of one cell, such as a title, says nothing of the separator. */
const LONE_CELL = /^[^,;\t|"\r\n]+$/gm

const encodingOf = async (bytes: Buffer): Promise<string | undefined> => {
  // The detector's tables take tens of megabytes for good, and most files have no need of them. UTF-16 is what holds zeros.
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
    throw invalid('file', /\.(xls[xmb]?|ods|numbers)$/i.test(name) ? 'leadFiles.workbook' : 'leadFiles.not_csv', {
      file: name,
    })
  }
  return { encoding, head }
}

/** Streams the rows of a CSV file, however it was saved. */
export const readRows = async function* (file: Upload): AsyncGenerator<SheetRow> {
  const { encoding, head } = await open(file)
  const hidden = SEPARATOR_LINE.test(head) ? 1 : 0
  const records = parse({
    // The parser's own `delimiter_auto` throws on any letter outside ASCII.
    delimiter: Papa.parse(head.replace(LONE_CELL, ''), { preview: 1, skipEmptyLines: true }).meta.delimiter,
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
    throw error instanceof CsvError
      ? invalid('file', 'leadFiles.broken_row', { row: records.info.records + 1 - hidden })
      : error
  }
}
