import { text as typedText } from '@forecourt/contract'
import { fold, formatPhone, MINUTE, quickFollowUpTime } from '@forecourt/rules'
import { word, type Wording } from '@/lang/i18n'
import type { LeadRow, PastPurchase } from '@/models/Lead'
import type { TaskRow } from '@/models/Task'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { hasPhone } from '@/services/leads/customers/matching'
import { now } from '@/utils/clock'
import type { Customer } from './customerOf'
import { isSameName, type Person } from './Directory'
import { IMPORTED, type RowSource } from './historyOf'

/** A lead's notes, tasks and purchases: those that it has, or those that an import adds. */
export interface Records {
  notes: (Wording | string)[]
  tasks: Pick<TaskRow, 'at' | 'note'>[]
  purchases: PastPurchase[]
}

/** What a row cannot change of a lead. Where the row says otherwise, that is kept as a note. */
export type Standing = Pick<LeadRow, 'assigned_member_id' | 'stage' | 'source' | 'source_label' | 'lost_reason'>

const UNKNOWN_PURCHASE: PastPurchase = { vehicle_title: null, price_cents: null, bought_at: null }
const NOTE_TEXT = typedText(Infinity)

/** An export writes instants to the minute. */
const minuteOf = (instant: Date | null): number | null => instant && Math.floor(instant.getTime() / MINUTE)

const isSamePurchase = (one: PastPurchase, other: PastPurchase): boolean =>
  one.vehicle_title === other.vehicle_title &&
  one.price_cents === other.price_cents &&
  minuteOf(one.bought_at) === minuteOf(other.bought_at)

/** A named source is known by its name alone, since that is all that an export writes of it. */
const isSameSource = (row: RowSource, lead: RowSource): boolean =>
  row.source_label ? fold(row.source_label) === fold(lead.source_label ?? '') : row.source === lead.source

/** Works out what some rows add to one lead, leaving out what it has, so that a file can be imported twice. */
export class Additions {
  readonly added: Records = { notes: [], tasks: [], purchases: [] }

  constructor(
    private readonly caller: Caller,
    private readonly person: Person,
    private readonly standing: Standing,
    private readonly had: Records,
  ) {}

  /** Takes in one row about the lead. */
  take(row: Customer): void {
    this.addSighting(row)
    this.addPurchases(row)
    const stepLines = this.addTask(row)
    this.addNote([...this.contactLines(row), ...this.standingLines(row), ...stepLines, ...row.notes])
  }

  private all<Kind extends keyof Records>(kind: Kind): Records[Kind][number][] {
    return [...this.had[kind], ...this.added[kind]]
  }

  /** Says on the timeline that a file had the customer, unless they came from one under this very name. */
  private addSighting(row: Customer): void {
    const { lead } = this.person
    const firstCame = lead && { source: lead.first_source, source_label: lead.first_source_label }
    const cameByFile = !firstCame || isSameSource(row.source?.value ?? IMPORTED, firstCame)
    const contact = LeadService.describe({ ...row, phones: [] })
    const body: Wording = { key: 'leads.imported_again', values: { contact } }
    const isSaid = this.all('notes').some((note) => JSON.stringify(note) === JSON.stringify(body))
    if (!isSaid && !(cameByFile && isSameName(row, this.person))) {
      this.added.notes.push(body)
    }
  }

  private addPurchases({ purchases, stage }: Customer): void {
    const isNew = (purchase: PastPurchase): boolean =>
      !this.all('purchases').some((had) => isSamePurchase(had, purchase))
    this.added.purchases.push(...purchases.filter(isNew))
    if (stage?.value === 'won' && !this.person.lead && this.added.purchases.length === 0) {
      this.added.purchases.push(UNKNOWN_PURCHASE)
    }
  }

  /**
   * A step that the lead has under another date, since it was snoozed or the file is newer, is given back as a line.
   */
  private addTask({ nextStep }: Customer): string[] {
    if (!nextStep) {
      return []
    }
    const { at, note } = nextStep.value
    const tasks = this.all('tasks')
    const atSameTime = tasks.filter((task) => minuteOf(task.at) === minuteOf(at))
    const withSameNote = tasks.filter((task) => note && task.note && word(this.caller, task.note) === note)
    if (atSameTime.some((task) => !note || withSameNote.includes(task))) {
      return []
    }
    if (withSameNote.length > 0) {
      return at ? [nextStep.line] : []
    }
    const tomorrow = (): Date => quickFollowUpTime('tomorrow_morning', now(), this.caller.business.time_zone)
    this.added.tasks.push({ at: at ?? tomorrow(), note })
    return []
  }

  /** The row's phones that are another lead's, and an address other than the lead's own. */
  private contactLines({ phones, email }: Customer): string[] {
    const line = (key: 'phone' | 'email', value: string): string =>
      `${word(this.caller, { key: `leadFiles.${key}` })}: ${value}`
    const othersPhones = phones.filter((phone) => !hasPhone(this.person, phone))
    const lines = othersPhones.map((phone) => line('phone', formatPhone(phone)))
    return email && email !== this.person.email ? [...lines, line('email', email)] : lines
  }

  private standingLines({ seller, stage, source, lostReason }: Customer): string[] {
    const { standing } = this
    const isPastBuyer = standing.stage === 'none' && this.all('purchases').length > 0
    const differing = [
      seller?.value._id !== standing.assigned_member_id && seller,
      stage?.value !== standing.stage && !(stage?.value === 'won' && isPastBuyer) && stage,
      source && !isSameSource(source.value, standing) && source,
      lostReason?.value !== word(this.caller, standing.lost_reason ?? '') && lostReason,
    ]
    return differing.flatMap((fact) => (fact ? fact.line : []))
  }

  private addNote(lines: string[]): void {
    const typed = this.all('notes').filter((note) => typeof note === 'string')
    const isNew = (line: string): boolean => !typed.some((note) => `\n${note}\n`.includes(`\n${line}\n`))
    const cleaned = lines.map((line) => NOTE_TEXT.parse(line))
    const note = [...new Set(cleaned)].filter((line) => line && isNew(line)).join('\n')
    if (note) {
      this.added.notes.push(note)
    }
  }
}
