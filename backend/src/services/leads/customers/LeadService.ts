import type { Lead as LeadView, VehicleSummary } from '@forecourt/contract'
import { formatPhone, normalizePhone, sameLine } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import { type Caller, visible } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found, invalid } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import { currentSale } from './leadRows'

/** All that a list reads. */
export const SHOWN_FIELDS =
  'business_id assigned_member_id name phones email source stage lost_reason next_action_at next_action_note vehicle_ids value_cents sales created_at due_at'

/** One of a business's leads, whoever it is assigned to, or 404. */
export const find = async (businessId: string, id: string): Promise<LeadRow> =>
  found(await Lead.findOne({ _id: id, business_id: businessId }).lean())

/** A lead that the caller may see: 404 when there is none, 403 when it is a colleague's. */
export const findVisible = async (caller: Caller, id: string): Promise<LeadRow> =>
  visible(caller, await find(caller.business._id, id))

/** The leads that have the line of any of some E.164 phones. */
export const withPhones = (businessId: string, phones: string[]): Promise<LeadRow[]> =>
  Lead.find({ business_id: businessId, phones: { $in: phones.flatMap(sameLine) } }).lean()

/** A typed phone in E.164, or 422. */
export const readPhone = ({ country }: BusinessRow, typed: string, field = 'phone'): string => {
  const phone = normalizePhone(typed, country)
  if (!phone) {
    throw invalid(field, 'leads.bad_phone')
  }
  return phone
}

/** Who a lead is, on one line. */
export const describe = ({
  name,
  phones,
  email,
}: Pick<LeadRow, 'name' | 'phones'> & { email?: string | null }): string =>
  [name, ...phones.map(formatPhone), email].filter(Boolean).join(' · ')

const presentWith = (caller: Caller, cars: ReadonlyMap<string, VehicleSummary>, row: LeadRow): LeadView => ({
  id: row._id,
  business_id: row.business_id,
  assigned_member_id: row.assigned_member_id,
  name: row.name,
  phone: row.phones[0] ?? '',
  other_phones: row.phones.slice(1),
  email: row.email,
  source: row.source,
  stage: row.stage,
  in_funnel: true,
  opportunity_id: null,
  closed_at: null,
  next_task_id: null,
  task_count: row.next_action_at ? 1 : 0,
  purchase_count: row.sales.length,
  lost_reason: row.lost_reason && word(caller, row.lost_reason),
  next_action_at: isoOrNull(row.next_action_at),
  next_action_note: row.next_action_note && word(caller, row.next_action_note),
  vehicle_ids: row.vehicle_ids,
  vehicles: row.vehicle_ids.flatMap((id) => cars.get(id) ?? []),
  value_cents: row.value_cents,
  sold_vehicle_id: currentSale(row)?.vehicle_id ?? null,
  created_at: row.created_at.toISOString(),
})

/** Leads as the caller reads them. */
export const presentAll = async (caller: Caller, rows: LeadRow[]): Promise<LeadView[]> => {
  const cars = await VehicleService.summaries(
    caller.business._id,
    rows.flatMap(({ vehicle_ids }) => vehicle_ids),
  )
  return rows.map((row) => presentWith(caller, cars, row))
}

/** A lead as the caller reads it. */
export const present = async (caller: Caller, row: LeadRow): Promise<LeadView> =>
  presentWith(caller, await VehicleService.summaries(row.business_id, row.vehicle_ids), row)

/** One lead. */
export const read = async (caller: Caller, id: string): Promise<LeadView> =>
  present(caller, await findVisible(caller, id))
