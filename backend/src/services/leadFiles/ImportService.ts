import { setImmediate as nextTurn } from 'node:timers/promises'
import type { ImportPreview, ImportQuery, ImportResult } from '@forecourt/contract'
import { lineOf } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import { emit } from '@/realtime/events'
import type { CommitPart } from '@/services/core/ReceiptService'
import { type Caller } from '@/services/core/scope'
import * as BulkLeadService from '@/services/leads/customers/BulkLeadService'
import type { Upload } from '@/services/media/decodePhoto'
import { type Contact, contactOf, type Skip } from './contacts'
import { type Entry, readEntries } from './entries'

/** Small enough that other requests, and the team's own writes, wait only a moment for their turn. */
const BATCH = 250
const SAMPLE_ROWS = 5
const PROGRESS_EVERY = 250

type Outcome = BulkLeadService.ImportOutcome

/** Stores one batch, or only says what that would do. */
type Settle = (part: number, firsts: Contact[], repeats: Contact[]) => Promise<Outcome[]>

/** Rows that repeat a phone go second, to be merged into the lead that its first row made, or would make. */
const settleBatch = async (
  caller: Caller,
  firsts: Contact[],
  repeats: Contact[],
  dryRun: boolean,
  stage?: ImportQuery['stage'],
): Promise<Outcome[]> => {
  const settle = async (contacts: Contact[]): Promise<Outcome[]> =>
    contacts.length > 0
      ? BulkLeadService.importBatch(
          caller,
          contacts.map(({ name, phone, email, note }) => ({
            name,
            phones: [phone],
            email,
            notes: note ? [note] : [],
            seller_id: null,
            stage: stage ?? 'new',
            source: 'import',
            next_step: null,
            purchase: null,
          })),
          dryRun,
        )
      : []
  return [
    ...(await settle(firsts)),
    ...(await settle(repeats)).map((outcome) => (outcome === 'created' ? 'merged' : outcome)),
  ]
}

const byRow = (one: { row: number }, other: { row: number }): number => one.row - other.row

/** Tells the importer how far it has got, a few times a second. */
const progressReporter = (
  { business, member }: Caller,
  total: number,
  id?: string,
): ((done: number) => Promise<void>) => {
  let toldAt = -Infinity
  return async (done) => {
    if (id && performance.now() - toldAt > PROGRESS_EVERY) {
      toldAt = performance.now()
      await emit(business._id, 'import.progress', { id, done, total }, { member_id: member._id })
    }
  }
}

/** Checks the rows a batch at a time, and counts what `settle` makes of those that pass. */
const tally = async (
  caller: Caller,
  entries: Entry[],
  settle: Settle,
  progressId?: string,
): Promise<ImportResult & Pick<ImportPreview, 'sample'>> => {
  const report = progressReporter(caller, entries.length, progressId)
  const seen = new Set<string>()
  const counts = { created: 0, merged: 0 }
  const skipped: ImportResult['skipped'] = []
  const sample: ImportPreview['sample'] = []
  const skip = ({ row, reason }: Skip): void => void skipped.push({ row, reason: word(caller, reason) })

  for (let start = 0; start < entries.length; start += BATCH) {
    await report(start)
    const firsts: Contact[] = []
    const repeats: Contact[] = []
    for (const checked of entries.slice(start, start + BATCH).map((entry) => contactOf(caller, entry))) {
      if ('reason' in checked) {
        skip(checked)
      } else {
        ;(seen.has(lineOf(checked.phone)) ? repeats : firsts).push(checked)
        seen.add(lineOf(checked.phone))
      }
    }
    await nextTurn()

    const contacts = [...firsts, ...repeats]
    const outcomes = await settle(start / BATCH, firsts, repeats)
    outcomes.forEach((outcome, at) => {
      const { note, ...contact } = contacts[at] as Contact
      if (typeof outcome !== 'string') {
        skip({ row: contact.row, reason: { key: 'leadFiles.colleagues', values: { name: outcome.colleague } } })
        return
      }
      counts[outcome] += 1
      if (sample.length < SAMPLE_ROWS) {
        sample.push({ ...contact, outcome })
      }
    })
  }
  return { ...counts, skipped: skipped.sort(byRow), sample: sample.sort(byRow) }
}

/** What importing a file would do. */
export const preview = async (caller: Caller, file: Upload, query: ImportQuery): Promise<ImportResult> => {
  const { entries, columns } = await readEntries(file, caller.business.country, query.columns)
  const settle: Settle = (_part, firsts, repeats) => settleBatch(caller, firsts, repeats, true)
  const { sample, ...result } = await tally(caller, entries, settle, query.progress_id)
  return { ...result, preview: { columns: columns.map(({ labelAt, ...column }) => column), sample } }
}

/** Imports a file, each batch in a transaction of its own. */
export const run = async (
  caller: Caller,
  file: Upload,
  query: ImportQuery,
  commitPart: CommitPart,
): Promise<ImportResult> => {
  const { entries } = await readEntries(file, caller.business.country, query.columns)
  const settle: Settle = (part, firsts, repeats) =>
    commitPart(part, () => settleBatch(caller, firsts, repeats, false, query.stage))
  const { sample, ...result } = await tally(caller, entries, settle, query.progress_id)
  await emit(caller.business._id, 'leads.changed', { id: caller.business._id })
  return result
}
