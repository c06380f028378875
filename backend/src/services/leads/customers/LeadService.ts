import type { Lead as LeadView, VehicleSummary } from '@forecourt/contract'
import { formatPhone, isOpenStage, normalizePhone, type Stage } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import { type Caller, inBusiness, visible } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found, invalid } from '@/utils/AppError'
import { createBatchedRead } from '@/utils/batchedRead'
import { isoOrNull } from '@/utils/clock'

/** Leaves out of a list's rows what it does not show. */
export const SHOWN_FIELDS = '-past_purchases -merged_ids'

const readLeads = createBatchedRead(Lead)

/** One of a business's leads, whoever it is assigned to, or 404. The id of a merged lead gives the one that stayed. */
export const find = async (business_id: string, id: string): Promise<LeadRow> => {
  const lead = (await readLeads([id])).find((row) => row.business_id === business_id)
  return lead ?? found(await Lead.findOne({ business_id, merged_ids: id }).lean())
}

/** A lead that the caller may see: 404 when there is none, 403 when it is a colleague's. */
export const findVisible = async (caller: Caller, id: string): Promise<LeadRow> =>
  visible(caller, await find(caller.business._id, id))

/** Whether a lead has an open opportunity. */
export const isOpen = ({ stage }: Pick<LeadRow, 'stage'>): boolean => stage !== 'none' && isOpenStage(stage)

/** A lead's stage as the API gives it, where a past customer has one too. */
export const shownStage = ({ stage, purchase_count }: LeadRow): Stage => {
  if (stage !== 'none') {
    return stage
  }
  return purchase_count > 0 ? 'won' : 'contacted'
}

/** A typed phone in E.164, or 422. */
export const readPhone = ({ country }: BusinessRow, typed: string, field = 'phone'): string => {
  const phone = normalizePhone(typed, country)
  if (!phone) {
    throw invalid(field, 'leads.bad_phone')
  }
  return phone
}

/** The cars that a member chose for a lead, each once, or 422 when one is not the business's. */
export const readCarIds = async (caller: Caller, ids: string[] = []): Promise<string[]> => {
  const distinct = [...new Set(ids)]
  const filter = { _id: { $in: distinct }, ...inBusiness(caller), deleted: false }
  if (distinct.length > 0 && (await Vehicle.countDocuments(filter)) < distinct.length) {
    throw invalid('vehicle_ids', 'leads.unknown_vehicle')
  }
  return distinct
}

/** Who a lead is, on one line. */
export const describe = (lead: Pick<LeadRow, 'name' | 'phones'> & { email?: string | null }): string =>
  [lead.name, ...lead.phones.map(formatPhone), lead.email].filter(Boolean).join(' · ')

const presentWith = (caller: Caller, cars: ReadonlyMap<string, VehicleSummary>, row: LeadRow): LeadView => ({
  id: row._id,
  business_id: row.business_id,
  assigned_member_id: row.assigned_member_id,
  name: row.name,
  phone: row.phones[0] ?? '',
  other_phones: row.phones.slice(1),
  email: row.email,
  in_funnel: row.stage !== 'none',
  opportunity_id: row.opportunity_id,
  source: row.source,
  source_label: row.source_label,
  stage: shownStage(row),
  closed_at: isoOrNull(row.closed_at),
  lost_reason: row.lost_reason && word(caller, row.lost_reason),
  next_task_id: row.next_task_id,
  task_count: row.task_count,
  plan_id: row.plan_id,
  next_action_at: isoOrNull(row.next_action_at),
  next_action_note: row.next_action_note && word(caller, row.next_action_note),
  vehicle_ids: row.vehicle_ids,
  vehicles: row.vehicle_ids.flatMap((id) => cars.get(id) ?? []),
  wanted: row.wanted && {
    words: row.wanted.words,
    max_price_cents: row.wanted.max_price_cents,
    min_year: row.wanted.min_year,
  },
  value_cents: row.value_cents,
  sold_vehicle_id: row.sold_vehicle_id,
  purchase_count: row.purchase_count,
  do_not_contact: row.do_not_contact,
  last_word: row.last_word && {
    body: word(caller, row.last_word.body),
    at: row.last_word.at.toISOString(),
    from_customer: row.last_word.from_customer,
  },
  quiet_since: row.quiet_since.toISOString(),
  created_at: row.created_at.toISOString(),
})

/** Leads as the caller reads them. */
export const presentAll = async (caller: Caller, rows: LeadRow[]): Promise<LeadView[]> => {
  const carIds = rows.flatMap(({ vehicle_ids }) => vehicle_ids)
  const cars = await VehicleService.summaries(caller.business._id, carIds)
  return rows.map((row) => presentWith(caller, cars, row))
}

/** A lead as the caller reads it. */
export const present = async (caller: Caller, row: LeadRow): Promise<LeadView> =>
  presentWith(caller, await VehicleService.summaries(row.business_id, row.vehicle_ids), row)

/** One lead. */
export const read = async (caller: Caller, id: string): Promise<LeadView> =>
  present(caller, await findVisible(caller, id))
