import type { Activity as ActivityView, ActivityKind, Page, PageQuery } from '@forecourt/contract'
import { word, type Wording } from '@/lang/i18n'
import Activity, { type ActivityRow } from '@/models/Activity'
import { newId } from '@/models/fields'
import type { LeadRef, LeadRow } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import type { TaskRow } from '@/models/Task'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { emitChanged } from '@/services/leads/customers/leadWrites'
import * as VehicleService from '@/services/stock/VehicleService'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { followTimeline, isFromCustomer, isUnsent } from './lastWord'

/** The member behind a change; null for the customer or Forecourt itself. */
export type Author = Pick<MemberRow, '_id' | 'name'> | null

/** A new entry of a timeline. */
export interface Entry {
  _id?: string
  kind: ActivityKind
  /** A text is what a person typed. */
  body: Wording | string
  author?: Author
  origin?: Wording | string | null
  story_id?: string | null
  record_id?: string | null
  vehicle_ids?: string[]
  created_at?: Date
}

/** A complete new row. */
export const buildActivity = (lead: LeadRef, entry: Entry): ActivityRow => ({
  _id: entry._id ?? newId(),
  business_id: lead.business_id,
  lead_id: lead._id,
  kind: entry.kind,
  body: entry.body,
  origin: entry.origin ?? null,
  story_id: entry.story_id ?? null,
  author_member_id: entry.author?._id ?? null,
  author_name: entry.author?.name ?? null,
  record_id: entry.record_id ?? null,
  vehicle_ids: entry.vehicle_ids ?? [],
  created_at: entry.created_at ?? now(),
})

/** Writes entries without telling the apps, for a change that does so itself. */
export const write = async (entries: [LeadRef, Entry][]): Promise<ActivityRow[]> => {
  const rows = entries.map(([lead, entry]) => buildActivity(lead, entry))
  await Activity.insertMany(rows, { lean: true })
  await followTimeline(rows)
  return rows
}

/** Writes what a file says of the past, which is neither the last thing said nor a sign of life. */
export const writeImported = async (entries: [LeadRef, Entry][]): Promise<void> => {
  const rows = entries.map(([lead, entry]) => buildActivity(lead, entry))
  await Activity.insertMany(rows, { lean: true })
}

/** Keeps on the timeline what members had planned, when those tasks will not take place. */
export const keepPlans = async (lead: LeadRef, tasks: TaskRow[]): Promise<void> => {
  const entryOf = ({ at, note }: TaskRow): Entry => ({
    kind: 'follow_up',
    body: { key: 'leads.displaced', values: { at: { instant: at }, note: note ?? { key: 'leads.a_follow_up' } } },
  })
  const planned = tasks.filter(({ cause }) => cause === 'member')
  await write(planned.map((task) => [lead, entryOf(task)]))
}

/** Adds an entry to a lead's timeline, and tells the apps. */
export const add = async (lead: LeadRef & Pick<LeadRow, 'assigned_member_id'>, entry: Entry): Promise<ActivityRow> => {
  const row = buildActivity(lead, entry)
  await Activity.insertMany([row], { lean: true })
  await followTimeline([row])
  await emitChanged(lead)
  return row
}

/** Entries as the caller reads them. */
export const presentAll = async (caller: Caller, rows: ActivityRow[]): Promise<ActivityView[]> => {
  const cars = await VehicleService.summaries(
    caller.business._id,
    rows.flatMap(({ vehicle_ids }) => vehicle_ids),
  )
  return rows.map((row) => ({
    id: row._id,
    lead_id: row.lead_id,
    kind: row.kind,
    body: word(caller, row.body),
    origin: row.origin && word(caller, row.origin),
    unsent: isUnsent(row),
    from_customer: isFromCustomer(row),
    story_id: row.story_id,
    author_member_id: row.author_member_id,
    author_name: row.author_name,
    record_id: row.record_id,
    vehicles: row.vehicle_ids.flatMap((id) => cars.get(id) ?? []),
    created_at: row.created_at.toISOString(),
  }))
}

/** A page of a lead's timeline. */
export const list = async (caller: Caller, leadId: string, query: PageQuery): Promise<Page<ActivityView>> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const filter = { ...inBusiness(caller), lead_id: lead._id }
  const { rows, next_cursor } = await pageOf(Activity, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}
