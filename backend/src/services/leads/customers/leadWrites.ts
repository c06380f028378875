import { newId } from '@/models/fields'
import Lead, { type LeadFacts, type LeadRef, type LeadRow } from '@/models/Lead'
import Opportunity from '@/models/Opportunity'
import { emit } from '@/realtime/events'
import { buildOpportunity, type OpportunityFields } from '@/services/leads/funnel/opportunityRows'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { readCars, readRecords } from './leadRecords'
import { summaryOf } from './leadSummary'

/*
 * Every change to a lead, or to its opportunities, tasks, proposals or sales, ends with `refreshLead` in the same
 * transaction. That keeps the summary on the lead true, and tells the apps.
 */

export type LeadChange = Partial<Omit<LeadFacts, '_id' | 'business_id'>>

/** A lead to add. Without an opportunity it is a past customer. */
export interface NewLead extends Partial<LeadFacts> {
  name: string
  phones: string[]
  first_source: LeadFacts['first_source']
  assigned_member_id: string | null
  opportunity: Omit<OpportunityFields, 'source' | 'source_label'> | null
}

/** A new lead's facts, with the defaults for those not given. */
export const buildFacts = (business_id: string, fields: Omit<NewLead, 'opportunity'>): LeadFacts => ({
  _id: newId(),
  business_id,
  created_at: now(),
  email: null,
  first_source_label: null,
  opportunity_id: null,
  past_purchases: [],
  merged_ids: [],
  note_words: [],
  do_not_contact: false,
  wanted: null,
  last_word: null,
  unanswered: null,
  mailed: null,
  quiet_since: fields.created_at ?? now(),
  ...fields,
})

/** Adds leads, each with its first opportunity. The caller tells the apps. */
export const insertLeads = async (businessId: string, newLeads: NewLead[]): Promise<LeadRow[]> => {
  const carIds = newLeads.flatMap(({ opportunity }) => opportunity?.vehicle_ids ?? [])
  const cars = await readCars(businessId, carIds)
  const built = newLeads.map(({ opportunity: first, ...fields }) => {
    const facts = buildFacts(businessId, fields)
    const origin = { source: facts.first_source, source_label: facts.first_source_label }
    const opportunity = first && buildOpportunity(facts, { ...first, ...origin })
    const summary = summaryOf(facts, { opportunity, cars, tasks: [], proposals: [], sales: [] })
    return { opportunity, lead: { ...facts, ...summary, opportunity_id: opportunity?._id ?? null } }
  })
  const leads = built.map(({ lead }) => lead)
  const opportunities = built.flatMap(({ opportunity }) => opportunity ?? [])
  await Lead.insertMany(leads, { lean: true })
  await Opportunity.insertMany(opportunities, { lean: true })
  return leads
}

/** Works out the summaries of up to some hundreds of leads afresh. The caller tells the apps. */
export const refreshLeads = async (business_id: string, ids: string[]): Promise<LeadRow[]> => {
  const leads = ids.length > 0 ? await Lead.find({ _id: { $in: ids }, business_id }, '+note_words').lean() : []
  if (leads.length === 0) {
    return []
  }
  const recordsOf = await readRecords(business_id, leads)
  const refreshed = leads.map((lead) => ({ lead, summary: summaryOf(lead, recordsOf(lead)) }))
  await Lead.bulkWrite(
    refreshed.map(({ lead, summary }) => ({ updateOne: { filter: { _id: lead._id }, update: { $set: summary } } })),
  )
  return refreshed.map(({ lead, summary }) => ({ ...lead, ...summary }))
}

/** Tells those who may see a lead that it, or one of its child rows, has changed. */
export const emitChanged = (lead: LeadRef & Pick<LeadRow, 'assigned_member_id'>): Promise<void> =>
  emit(lead.business_id, 'lead.changed', { id: lead._id }, lead)

/** Works out one lead's summary afresh, and tells the apps. */
export const refreshLead = async ({ _id, business_id }: LeadRef): Promise<LeadRow> => {
  const [refreshed] = await refreshLeads(business_id, [_id])
  const lead = found(refreshed)
  await emitChanged(lead)
  return lead
}

/** Changes a lead's own facts. Its seller changes through `AssignmentService`, which moves the child rows too. */
export const saveLead = async (lead: LeadRef, change: LeadChange): Promise<LeadRow> => {
  await Lead.updateOne({ _id: lead._id }, change)
  return refreshLead(lead)
}
