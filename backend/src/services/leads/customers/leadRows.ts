import type { VehicleSummary } from '@forecourt/contract'
import { progressOf } from '@forecourt/rules'
import { newId } from '@/models/fields'
import { type DerivedLeadFields, type LeadRow, type LeadSale, NEVER } from '@/models/Lead'
import { now } from '@/utils/clock'
import { searchFields } from '@/services/leads/lists/leadSearch'

/** The cars that some leads name, by id. */
export type Cars = ReadonlyMap<string, Pick<VehicleSummary, 'title' | 'price_cents'>>

export type LeadChange = Partial<Omit<LeadRow, keyof DerivedLeadFields | 'business_id' | 'lease' | 'leased_until'>>
export type LeadFields = LeadChange & Pick<LeadRow, 'business_id' | 'name' | 'phones' | 'source' | 'assigned_member_id'>

/** The sale that a lead is won by. */
export const currentSale = ({ stage, sales }: Pick<LeadRow, 'stage' | 'sales'>): LeadSale | undefined =>
  stage === 'won' ? sales.at(-1) : undefined

/** A lead with its derived fields worked out afresh. */
export const withDerivedFields = (lead: Omit<LeadRow, keyof DerivedLeadFields>, cars: Cars): LeadRow => {
  const wanted = lead.vehicle_ids.flatMap((id) => cars.get(id) ?? [])
  return {
    ...lead,
    due_at: lead.next_action_at ?? NEVER,
    // A partner's lead that is won by another lead's sale has no value of its own.
    value_cents: (lead.stage === 'won' ? currentSale(lead) : (lead.proposal ?? wanted[0]))?.price_cents ?? 0,
    // Won is left out: it holds only while there is a sale.
    progress: Math.max(lead.progress, Math.min(progressOf(lead.stage), progressOf('negotiating'))),
    ...searchFields([lead.name, ...wanted.map(({ title }) => title)], lead.phones),
  }
}

/** A complete new row. Whoever inserts it without `insertLeads` recounts the business's totals afterwards. */
export const buildLead = (fields: LeadFields, cars: Cars = new Map()): LeadRow =>
  withDerivedFields(
    {
      _id: newId(),
      created_at: now(),
      email: null,
      stage: 'new',
      lost_reason: null,
      lost_at: null,
      next_action_at: null,
      next_action_note: null,
      vehicle_ids: [],
      proposal: null,
      sales: [],
      asked_at: null,
      first_reply_minutes: null,
      merged_ids: [],
      progress: 0,
      run_at: null,
      lease: null,
      leased_until: null,
      ...fields,
    },
    cars,
  )
