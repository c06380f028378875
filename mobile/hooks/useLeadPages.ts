import { type Lead, leadApi, type LeadFilter, type LeadSort } from '@forecourt/contract'
import { queryTerms, searchTerms, type Stage } from '@forecourt/rules'
import * as LeadService from '@/services/LeadService'
import { type Pages, usePages } from './useApi'

export type LeadListFilter = LeadFilter & { stage?: Stage; in_funnel?: 'false'; sort?: LeadSort; descending?: 'true' }

const SAME = ['stage', 'source', 'source_label', 'assigned_member_id'] as const

/** A past customer is only in the Customers list, and in a search of every stage. */
const fitsFunnel = (lead: Lead, { in_funnel, q, stage }: LeadListFilter): boolean => {
  if (in_funnel === 'false') {
    return !lead.in_funnel
  }
  return lead.in_funnel || (Boolean(q) && !stage)
}

const fits = (lead: Lead, filter: LeadListFilter): boolean => {
  const words = searchTerms(lead.name, lead.email ?? '', ...lead.vehicles.map(({ title }) => title))
  const phones = [lead.phone, ...lead.other_phones]
  return (
    fitsFunnel(lead, filter) &&
    SAME.every((field) => !filter[field] || filter[field] === lead[field]) &&
    queryTerms(filter.q ?? '').every((term) => words.includes(term) || phones.some((phone) => phone.includes(term)))
  )
}

const dueAt = ({ next_action_at: at }: Lead): number => (at ? Date.parse(at) : Number.MAX_SAFE_INTEGER)

/** A list of leads. Offline, a search or a list that was never read is answered from the leads that the device has. */
export const useLeadPages = (filter: LeadListFilter): Omit<Pages<Lead>, 'items'> & { items: Lead[] } => {
  const leads = usePages(leadApi.list, { query: filter }, { keepPrevious: true })
  if (leads.data || !leads.error?.isOffline || filter.due) {
    return leads
  }
  const items = LeadService.listed()
    .filter((lead) => fits(lead, filter))
    .sort((one, other) => dueAt(one) - dueAt(other))
  // Finding none here does not mean that there are none.
  return items.length === 0
    ? leads
    : { ...leads, items, data: { pages: [{ items, next_cursor: null }], pageParams: [null] } }
}
