import { isDeepStrictEqual } from 'node:util'
import type { CarSample, StockImport, StockImportQuery, StockRole } from '@forecourt/contract'
import { CAR_CODES, dateOrderOf } from '@forecourt/rules'
import Vehicle from '@/models/Vehicle'
import { seesCosts } from '@/services/core/ownerFigures'
import { announce } from '@/services/core/reactions'
import type { CommitPart } from '@/services/core/ReceiptService'
import { type Caller, inBusiness, requireOwner } from '@/services/core/scope'
import type { Upload } from '@/services/media/decodePhoto'
import { type Importer, previewRows, saveRows } from '@/services/spreadsheets/importRows'
import { readTable, type Skip, type Table } from '@/services/spreadsheets/readTable'
import * as StockService from '@/services/stock/StockService'
import { saveVehicles } from '@/services/stock/vehicleWrites'
import { now } from '@/utils/clock'
import { carOf, type Setting } from './carOf'
import { likenessOf, Lot } from './Lot'
import { type PlacedRow, type PlannedRow, planRows } from './planRows'
import { sampleOf } from './sampleOf'
import { type Entry, stockFile } from './stockFile'

/** Ads, leads and Stories follow each changed car, so a batch of cars is smaller than one of customers. */
const BATCH = 25

interface Opened {
  table: Table<StockRole, Entry>
  importer: Importer<Entry, PlacedRow, Omit<CarSample, 'row' | 'outcome'>, PlannedRow>
  /** The ids of the cars that the latest batch added. */
  lastAdded: () => string[]
}

/** Gives a function that checks a file's rows, which must come to it in order. */
const rowChecker = (setting: Setting, lastRow: number): ((entry: Entry) => PlacedRow | Skip) => {
  const started = now().getTime()
  const twins = new Map<string, number>()
  return (entry) => {
    const checked = carOf(entry, setting)
    if ('reason' in checked) {
      return checked
    }
    const { fields, row } = checked
    const description = JSON.stringify([likenessOf(fields), fields.version, fields.color]).toLowerCase()
    const twinsBefore = twins.get(description) ?? 0
    if (!CAR_CODES.some((code) => fields[code])) {
      twins.set(description, twinsBefore + 1)
    }
    return { ...checked, twinsBefore, entered_at: new Date(started - lastRow + row) }
  }
}

const write = async (caller: Caller, rows: PlannedRow[]): Promise<void> => {
  const changes = rows.filter(({ before, car }) => !isDeepStrictEqual(before, car))
  if (changes.length > 0) {
    await StockService.lockUnits(caller)
    await saveVehicles(changes.map(({ car }) => car))
  }
  for (const { before, car } of changes) {
    if (before) {
      await announce('vehicleEdited', caller, before, car)
    }
  }
}

const open = async (caller: Caller, file: Upload, { columns }: StockImportQuery): Promise<Opened> => {
  const { business } = caller
  if (columns?.includes('cost')) {
    requireOwner(caller)
  }
  const table = await readTable(file, stockFile(seesCosts(caller)), columns)
  const cells = table.rows.flatMap((row) => ('cells' in row ? row.cells : []))
  const dates = cells.filter(({ role }) => role === 'arrived_on').map(({ text }) => text)
  const codes = CAR_CODES.filter((code) => cells.some(({ role }) => role === code))
  // A dry run stores nothing, so it remembers here what its earlier batches would have done.
  const foreseen = new Lot(business, codes)
  let added: string[] = []

  const importer: Opened['importer'] = {
    batchSize: BATCH,
    check: rowChecker({ business, dateOrder: dateOrderOf(dates, business.country) }, table.rows.at(-1)?.row ?? 0),
    show: ({ car }) => sampleOf(caller, car),
    foresee: (rows) => planRows(business._id, foreseen, rows),
    save: async (rows) => {
      const results = await planRows(business._id, new Lot(business, codes), rows)
      const planned = results.flatMap((result) => ('checked' in result ? result.checked : []))
      await write(caller, planned)
      added = planned.filter(({ before }) => !before).map(({ car }) => car._id)
      return results
    },
  }
  return { table, importer, lastAdded: () => added }
}

/** What importing a file would do. */
export const preview = async (caller: Caller, file: Upload, query: StockImportQuery): Promise<StockImport> => {
  const { table, importer } = await open(caller, file, query)
  return previewRows(caller, table, importer, query.progress_id)
}

/** Imports a file of cars. Gives the last step, which must be committed: it tells the other areas of the new cars. */
export const run = async (
  caller: Caller,
  file: Upload,
  query: StockImportQuery,
  commitPart: CommitPart,
): Promise<() => Promise<StockImport>> => {
  const { table, importer, lastAdded } = await open(caller, file, query)
  const addedIds: string[] = []
  // The ids are kept with each batch's receipt, so that an import which was cut short still announces every car.
  const commitWithIds: CommitPart = async (part, work) => {
    const { reply, ids } = await commitPart(part, async () => ({ reply: await work(), ids: lastAdded() }))
    addedIds.push(...ids)
    return reply
  }
  const counts = await saveRows(caller, table, importer, { commitPart: commitWithIds, progressId: query.progress_id })
  const added = await Vehicle.find({ ...inBusiness(caller), _id: { $in: addedIds }, in_stock: true }).lean()

  return async () => {
    if (added.length > 0) {
      await announce('vehiclesImported', caller, added)
    }
    return counts
  }
}
