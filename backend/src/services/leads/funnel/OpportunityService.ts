import type { Opportunity as OpportunityView, Page, PageQuery } from '@forecourt/contract'
import { word } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import type { Author } from '@/services/leads/timeline/ActivityService'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, found } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { stageOf } from './opportunityRows'
import { carsWith, openOpportunity, saveOpportunity } from './opportunityWrites'
import { startOpportunity } from './stageWrites'

const presentAll = async (caller: Caller, lead: LeadRow, rows: OpportunityRow[]): Promise<OpportunityView[]> => {
  const carIds = rows.flatMap(({ vehicle_ids }) => vehicle_ids)
  const cars = await VehicleService.summaries(lead.business_id, carIds)
  return rows.map((row) => ({
    id: row._id,
    lead_id: lead._id,
    member_id: row.member_id,
    source: row.source,
    source_label: row.source_label,
    story_id: row.story_id,
    stage: stageOf(row),
    outcome: row.outcome,
    lost_reason: row.lost_reason && word(caller, row.lost_reason),
    vehicle_ids: row.vehicle_ids,
    vehicles: row.vehicle_ids.flatMap((id) => cars.get(id) ?? []),
    created_at: row.created_at.toISOString(),
    closed_at: isoOrNull(row.closed_at),
  }))
}

/** A page of a lead's opportunities. */
export const list = async (caller: Caller, leadId: string, query: PageQuery): Promise<Page<OpportunityView>> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const filter = { ...inBusiness(caller), lead_id: lead._id }
  const { rows, next_cursor } = await pageOf(Opportunity, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: await presentAll(caller, lead, rows), next_cursor }
}

/** A member's New opportunity. */
export const create = async (caller: Caller, leadId: string, carIds?: string[]): Promise<OpportunityView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  if (LeadService.isOpen(lead)) {
    throw conflict('already_open', 'leads.already_open')
  }
  const vehicle_ids = await LeadService.readCarIds(caller, carIds)
  const move = { by: caller.member, why: { key: 'leads.new_opportunity' } } as const
  const opportunity = await startOpportunity(lead, { source: 'manual', vehicle_ids }, move)
  await refreshLead(lead)
  const [view] = await presentAll(caller, lead, [opportunity])
  return found(view)
}

/** Adds a car to a lead's open opportunity, or starts one for it. The caller refreshes the lead. */
export const wantCar = async (lead: LeadRow, vehicleId: string, by: Author): Promise<OpportunityRow> => {
  const open = await openOpportunity(lead)
  if (open) {
    return saveOpportunity(open, { vehicle_ids: carsWith(open, [vehicleId]) })
  }
  return startOpportunity(
    lead,
    { source: 'manual', vehicle_ids: [vehicleId] },
    { by, why: { key: 'leads.new_opportunity' } },
  )
}
