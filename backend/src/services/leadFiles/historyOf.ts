import { type CustomerRole, sourceLabel, text as typedText } from '@forecourt/contract'
import { type DateOrder, fold, readDateCell, readMoneyCell, wordsOf } from '@forecourt/rules'
import type { Key, Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import type { LeadRow, PastPurchase } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import { excerptOf } from '@/services/spreadsheets/cells'
import { BETWEEN_VALUES } from '@/services/spreadsheets/writeCsv'
import { asLine, type Cell, cellsOf, type Entry } from './customerFile'
import { marksNoContact, type RowStage, sourceNamed, stageNamed } from './vocabulary'

/** A value read from a row, with the line that keeps it in a note where it cannot be applied. */
export interface Fact<Value> {
  value: Value
  line: string
}

export type RowSource = Pick<LeadRow, 'source' | 'source_label'>

/** The source of a row that names none. */
export const IMPORTED: RowSource = { source: 'import', source_label: null }

/** What the old CRM knew of a customer. */
export interface History {
  seller?: Fact<MemberRow>
  stage?: Fact<RowStage>
  lostReason?: Fact<string>
  source?: Fact<RowSource>
  nextStep?: Fact<{ at: Date | null; note: string | null }>
  purchases: PastPurchase[]
  doNotContact: boolean
  /** The row's own notes, and the cells that could not be read, as lines for a note. */
  notes: string[]
  warnings: Wording[]
}

/** What a row is read against. */
export interface Setting {
  business: BusinessRow
  /** The members to whom the importer may give a lead. */
  sellers: MemberRow[]
  dateOrder: DateOrder
}

const SHORT_TEXT = typedText(500)
const MOST_LISTED = 100
const NEXT_STEP_TIME = '09:00'
/** Midday is on the same date in the zones around the business's too. */
const PURCHASE_TIME = '12:00'

/** The one member whom a cell names: in full, by e-mail address, or by the start of their name. */
const sellerNamed = (cell: string, sellers: MemberRow[]): MemberRow | undefined => {
  const plain = (text: string): string => `${wordsOf(text).join(' ')} `
  const exact = sellers.filter(({ name, email }) => plain(name) === plain(cell) || email === fold(cell))
  const named = exact.length > 0 ? exact : sellers.filter(({ name }) => plain(name).startsWith(plain(cell)))
  return named.length === 1 ? named[0] : undefined
}

const shortText = (cell: string): string | undefined => SHORT_TEXT.safeParse(cell).data

/** A source that is not one of Forecourt's own is the dealer's name for it. */
const sourceIn = (cell: string): RowSource | undefined => {
  const source = sourceNamed(cell)
  if (source) {
    return { source, source_label: null }
  }
  const source_label = sourceLabel.safeParse(cell).data
  return source_label ? { source: 'import', source_label } : undefined
}

/** Reads a row's cells by role. A cell that cannot be used is never dropped: it is set aside for the note. */
class RowReader {
  readonly notes: string[] = []
  readonly warnings: Wording[] = []

  constructor(private readonly entry: Entry) {}

  /** The first cell of a role that `parse` can read. */
  read<Value>(role: CustomerRole, parse: (text: string) => Value | undefined, warning?: Key): Fact<Value> | undefined {
    let fact: Fact<Value> | undefined
    for (const cell of cellsOf(this.entry, role)) {
      const value = fact ? undefined : parse(cell.text)
      if (value === undefined) {
        this.setAside(cell, fact ? undefined : warning)
      } else {
        fact = { value, line: asLine(cell) }
      }
    }
    return fact
  }

  /** As `read`, for a cell that can list several values, any of them blank. */
  readList<Value>(role: CustomerRole, parse: (text: string) => Value | null, warning?: Key): (Value | null)[] {
    const parseAll = (text: string): (Value | null)[] | undefined => {
      const parts = text.split(BETWEEN_VALUES.trim()).map((part) => part.trim())
      const values = parts.map((part) => (part ? parse(part) : null))
      const hasUnread = values.some((value, place) => value === null && parts[place])
      return hasUnread || parts.length > MOST_LISTED ? undefined : values
    }
    return this.read(role, parseAll, warning)?.value ?? []
  }

  private setAside(cell: Cell, warning?: Key): void {
    this.notes.push(asLine(cell))
    if (warning) {
      this.warnings.push({ key: warning, values: { text: excerptOf(cell.text) } })
    }
  }
}

const nextStepOf = (reader: RowReader, { business, dateOrder }: Setting): History['nextStep'] => {
  const reading = { order: dateOrder, zone: business.time_zone, time: NEXT_STEP_TIME }
  const date = reader.read('next_step_date', (text) => readDateCell(text, reading) ?? undefined, 'leadFiles.no_date')
  const note = reader.read('next_step', shortText)
  if (!date && !note) {
    return undefined
  }
  const value = { at: date?.value ?? null, note: note?.value ?? null }
  return { value, line: [note?.line, date?.line].filter(Boolean).join('\n') }
}

const purchasesOf = (reader: RowReader, { business, dateOrder }: Setting): PastPurchase[] => {
  const reading = { order: dateOrder, zone: business.time_zone, time: PURCHASE_TIME }
  const cars = reader.readList('car_bought', (text) => shortText(text) ?? null)
  const dates = reader.readList('purchase_date', (text) => readDateCell(text, reading), 'leadFiles.no_date')
  const prices = reader.readList(
    'purchase_price',
    (text) => readMoneyCell(text, business.currency),
    'leadFiles.no_price',
  )
  const count = Math.max(cars.length, dates.length, prices.length)
  return Array.from({ length: count }, (_, place) => ({
    vehicle_title: cars[place] ?? null,
    // Programs write a price of zero for someone who has bought nothing.
    price_cents: prices[place] || null,
    bought_at: dates[place] ?? null,
  })).filter((purchase) => Object.values(purchase).some(Boolean))
}

/** Reads what a row says besides who the customer is. */
export const historyOf = (entry: Entry, setting: Setting): History => {
  const reader = new RowReader(entry)
  const history = {
    seller: reader.read('seller', (text) => sellerNamed(text, setting.sellers), 'leadFiles.no_seller'),
    stage: reader.read('stage', stageNamed, 'leadFiles.no_stage'),
    lostReason: reader.read('lost_reason', shortText),
    source: reader.read('source', sourceIn),
    nextStep: nextStepOf(reader, setting),
    purchases: purchasesOf(reader, setting),
    doNotContact: cellsOf(entry, 'do_not_contact').some(({ text }) => marksNoContact(text)),
  }
  const interests = cellsOf(entry, 'interest').map(asLine)
  const ownNotes = cellsOf(entry, 'note').map(({ text }) => text)
  return { ...history, notes: [...reader.notes, ...interests, ...ownNotes], warnings: reader.warnings }
}
