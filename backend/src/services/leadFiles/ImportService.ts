import type { CustomerImport, CustomerImportQuery, CustomerRole, CustomerSample } from '@forecourt/contract'
import { dateOrderOf } from '@forecourt/rules'
import type { MemberRow } from '@/models/Member'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import type { CommitPart } from '@/services/core/ReceiptService'
import { type Caller, maySee, seesAll } from '@/services/core/scope'
import { possibleMatches } from '@/services/leads/customers/matching'
import type { Upload } from '@/services/media/decodePhoto'
import { type Accepted, type Importer, previewRows, saveRows } from '@/services/spreadsheets/importRows'
import { readTable, type Skip, type Table } from '@/services/spreadsheets/readTable'
import { cellsOf, customerFile, type Entry } from './customerFile'
import { type Customer, customerOf, sampleOf } from './customerOf'
import { Directory, type Person } from './Directory'
import { saveCustomers } from './saveCustomers'

type CustomerImporter = Importer<Entry, Customer, Omit<CustomerSample, 'row' | 'outcome'>>

interface Matched {
  results: (Accepted<Customer> | Skip)[]
  rowsAbout: Map<Person, Customer[]>
}

/** Finds whom each row is about. A colleague's customer is left untouched, and the importer learns only whose it is. */
const match = async (caller: Caller, team: MemberRow[], directory: Directory, rows: Customer[]): Promise<Matched> => {
  directory.enter(await possibleMatches(caller.business._id, rows))
  const rowsAbout: Matched['rowsAbout'] = new Map()
  const results = rows.map((row): Accepted<Customer> | Skip => {
    const known = directory.find(row)
    const stored = known?.lead
    if (stored && !maySee(caller.member, stored)) {
      const name = team.find(({ _id }) => _id === stored.assigned_member_id)?.name ?? ''
      return { row: row.row, reason: { key: 'leadFiles.colleagues', values: { name } } }
    }
    const person = known ?? { name: row.name, phones: [], email: null, lead: null }
    directory.extend(person, row)
    rowsAbout.set(person, [...(rowsAbout.get(person) ?? []), row])
    return { outcome: known ? 'merged' : 'created', checked: row }
  })
  return { results, rowsAbout }
}

const datesIn = ({ rows }: Table<CustomerRole, Entry>): string[] =>
  rows.flatMap((row) => ('cells' in row ? cellsOf(row, 'purchase_date', 'next_step_date') : [])).map(({ text }) => text)

const open = async (
  caller: Caller,
  file: Upload,
  query: CustomerImportQuery,
): Promise<{ table: Table<CustomerRole, Entry>; importer: CustomerImporter }> => {
  const { business, member } = caller
  const table = await readTable(file, customerFile(business.country), query.columns)
  const team = await MemberService.teamOf(business._id)
  const setting = {
    business,
    sellers: seesAll(member) ? team : [member],
    dateOrder: dateOrderOf(datesIn(table), business.country),
  }
  // A dry run stores nothing, so it remembers here whom its earlier batches would have added.
  const foreseen = new Directory()

  const importer: CustomerImporter = {
    check: (entry) => customerOf(entry, setting),
    show: (customer) => sampleOf(caller, customer),
    foresee: async (rows) => (await match(caller, team, foreseen, rows)).results,
    save: async (rows) => {
      // Read again in the batch's own transaction, so that no lead goes to a seller who has just been removed.
      const present = await MemberService.teamOf(business._id)
      const hasSeller = ({ seller }: Customer): boolean => present.some(({ _id }) => _id === seller?.value._id)
      const current = rows.map((row) => (hasSeller(row) ? row : { ...row, seller: undefined }))
      const { results, rowsAbout } = await match(caller, present, new Directory(), current)
      await saveCustomers(caller, [...rowsAbout], query.stage)
      return results
    },
  }
  return { table, importer }
}

/** What importing a file would do. */
export const preview = async (caller: Caller, file: Upload, query: CustomerImportQuery): Promise<CustomerImport> => {
  const { table, importer } = await open(caller, file, query)
  return previewRows(caller, table, importer, query.progress_id)
}

/** Imports a file of customers. */
export const run = async (
  caller: Caller,
  file: Upload,
  query: CustomerImportQuery,
  commitPart: CommitPart,
): Promise<CustomerImport> => {
  const { table, importer } = await open(caller, file, query)
  const counts = await saveRows(caller, table, importer, { commitPart, progressId: query.progress_id })
  await emit(caller.business._id, 'leads.changed', { id: caller.business._id })
  return counts
}
