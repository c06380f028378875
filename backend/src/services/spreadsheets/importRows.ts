import { setImmediate as nextTurn } from 'node:timers/promises'
import type { FilePreview, ImportCounts, RowRemark } from '@forecourt/contract'
import { word, type Wording } from '@/lang/i18n'
import { emit } from '@/realtime/events'
import type { CommitPart } from '@/services/core/ReceiptService'
import type { Caller } from '@/services/core/scope'
import type { Skip, Table } from './readTable'

/** Small enough that other requests, and the team's own writes, wait only a moment for their turn. */
const BATCH = 200
const SAMPLE_ROWS = 5
const MILLISECONDS_BETWEEN_REPORTS = 250

/** A row that is imported, or would be. */
export interface Accepted<Checked> {
  outcome: 'created' | 'merged'
  checked: Checked
}

/** A row that has passed its checks, with a warning for each cell that could not be used. */
export interface CheckedRow {
  row: number
  warnings: Wording[]
}

/**
 * What is particular to one kind of import, once its file is read.
 * A `Matched` row also knows the record that it is about.
 */
export interface Importer<Entry, Checked extends CheckedRow, Shown, Matched extends CheckedRow = Checked> {
  /** For rows that take longer to save than the usual batch allows. */
  batchSize?: number
  /** Checks a row by itself. */
  check: (entry: Entry) => Checked | Skip
  /** Says what saving a batch would do. It is given the batches in order, and remembers the earlier ones. */
  foresee: (batch: Checked[]) => Promise<(Accepted<Matched> | Skip)[]>
  /** Saves a batch, inside a transaction. */
  save: (batch: Checked[]) => Promise<(Accepted<Matched> | Skip)[]>
  /** What the preview shows of a row. */
  show: (checked: Matched) => Shown
}

const isSkip = (row: object): row is Skip => 'reason' in row
const passed = <Row extends object>(rows: (Row | Skip)[]): Row[] => rows.filter((row): row is Row => !isSkip(row))

const remarkOf = (caller: Caller, { row, reason }: Skip): RowRemark => ({ row, reason: word(caller, reason) })

const countsOf = (caller: Caller, rows: (Pick<Accepted<unknown>, 'outcome'> | Skip)[]): ImportCounts => ({
  created: passed(rows).filter(({ outcome }) => outcome === 'created').length,
  merged: passed(rows).filter(({ outcome }) => outcome === 'merged').length,
  skipped: rows.filter(isSkip).map((skip) => remarkOf(caller, skip)),
})

const sumOf = (parts: ImportCounts[]): ImportCounts => ({
  created: parts.reduce((total, { created }) => total + created, 0),
  merged: parts.reduce((total, { merged }) => total + merged, 0),
  skipped: parts.flatMap(({ skipped }) => skipped).sort((one, other) => one.row - other.row),
})

/** The checked rows, a batch at a time. With a `progressId`, the caller is told how far it has got. */
const checkedBatches = async function* <Entry extends object, Checked extends object>(
  { business, member }: Caller,
  rows: (Entry | Skip)[],
  { check, batchSize = BATCH }: { check: (entry: Entry) => Checked | Skip; batchSize?: number },
  progressId?: string,
): AsyncGenerator<(Checked | Skip)[]> {
  let reportedAt = -Infinity
  for (let done = 0; done < rows.length; done += batchSize) {
    if (progressId && performance.now() - reportedAt > MILLISECONDS_BETWEEN_REPORTS) {
      reportedAt = performance.now()
      const progress = { id: progressId, done, total: rows.length }
      await emit(business._id, 'import.progress', progress, { member_id: member._id })
    }
    const batch = rows.slice(done, done + batchSize).map((row) => (isSkip(row) ? row : check(row)))
    // Checking is all computation, so other requests get a turn after each batch.
    await nextTurn()
    yield batch
  }
}

/** What importing a table would do. */
export const previewRows = async <
  Role,
  Entry extends object,
  Checked extends CheckedRow,
  Shown,
  Matched extends CheckedRow,
>(
  caller: Caller,
  { columns, rows }: Table<Role, Entry>,
  importer: Importer<Entry, Checked, Shown, Matched>,
  progressId?: string,
): Promise<ImportCounts & { preview: FilePreview<Role, Shown> }> => {
  const parts: ImportCounts[] = []
  const preview: FilePreview<Role, Shown> = { columns, sample: [], warnings: [] }
  for await (const batch of checkedBatches(caller, rows, importer, progressId)) {
    const results = await importer.foresee(passed(batch))
    parts.push(countsOf(caller, [...batch.filter(isSkip), ...results]))
    for (const { outcome, checked } of passed(results)) {
      const { row, warnings } = checked
      preview.warnings.push(...warnings.map((reason) => remarkOf(caller, { row, reason })))
      if (preview.sample.length < SAMPLE_ROWS) {
        preview.sample.push({ row, outcome, ...importer.show(checked) })
      }
    }
  }
  return { ...sumOf(parts), preview }
}

/**
 * Imports a table, each batch in a transaction of its own. A repeat of the request goes on after the last one saved.
 */
export const saveRows = async <Role, Entry extends object, Checked extends CheckedRow, Matched extends CheckedRow>(
  caller: Caller,
  { rows }: Table<Role, Entry>,
  importer: Importer<Entry, Checked, unknown, Matched>,
  { commitPart, progressId }: { commitPart: CommitPart; progressId?: string },
): Promise<ImportCounts> => {
  const parts: ImportCounts[] = []
  for await (const batch of checkedBatches(caller, rows, importer, progressId)) {
    const save = async (): Promise<ImportCounts> => {
      const results = await importer.save(passed(batch))
      return countsOf(caller, [...batch.filter(isSkip), ...results])
    }
    parts.push(await commitPart(parts.length, save))
  }
  return sumOf(parts)
}
