import { vehicleTitle, waysToWin } from '@forecourt/rules'
import { noteWordsOf, searchFields } from '@/services/leads/lists/leadSearch'
import { idOf, type LeadHistory, type OldCar, type OldProposal, type OldSale } from './format1'
import { type NewOpportunity, opportunitiesOf } from './opportunities'
import { tasksOf } from './tasks'
import { sellerAt } from './timeline'

export interface NewRow {
  _id: string
}

/** What one lead of format 1 becomes. Of the lead and its proposals, only the fields to set. */
export type Split = Record<'leads' | 'opportunities' | 'sales' | 'tasks' | 'proposals', NewRow[]>

const NOTE_KINDS = ['note', 'call', 'follow_up']

/** A sale that has no buyer yet. A car's has the same id whoever bought it. */
export const saleRow = (
  _id: string,
  business_id: string,
  sale: Pick<OldSale, 'at' | 'price_cents'>,
  car?: OldCar,
): NewRow & Record<string, unknown> => ({
  _id: car ? idOf(car._id, 'sale') : _id,
  business_id,
  created_at: sale.at,
  sold_at: sale.at,
  price_cents: sale.price_cents,
  cost_cents: null,
  arrived_at: car?.created_at ?? null,
  vehicle_id: car?._id ?? null,
  vehicle_title: car ? vehicleTitle(car) : null,
  member_id: null,
  member_name: null,
  source: null,
  story_id: null,
  partnership_id: null,
  lead_id: null,
  opportunity_id: null,
})

const salesOf = (history: LeadHistory, opportunity: NewOpportunity, sales: OldSale[]): NewRow[] => {
  const { lead, cars } = history
  return sales.map((sale, place) => ({
    ...saleRow(idOf(opportunity._id, `sale ${place}`), lead.business_id, sale, cars.get(sale.vehicle_id ?? '')),
    ...sellerAt(history, sale.at),
    source: lead.source,
    story_id: opportunity.story_id,
    lead_id: lead._id,
    opportunity_id: opportunity._id,
  }))
}

const wantedCars = ({ lead, cars }: LeadHistory): OldCar[] => lead.vehicle_ids.flatMap((id) => cars.get(id) ?? [])

/** The price that Won would start from. Format 1 took the latest proposal's, even a declined one. */
const expectedPrice = (history: LeadHistory, proposals: OldProposal[]): number => {
  const wanted = wantedCars(history).map(({ _id, price_cents }) => ({ vehicle_id: _id, price_cents }))
  const ways = waysToWin(proposals.toReversed(), wanted)
  const inStock = ways.find(({ vehicle_id }) => history.cars.get(vehicle_id)?.status !== 'sold')
  return (inStock ?? ways[0])?.price_cents ?? 0
}

const searchOf = (history: LeadHistory): object => {
  const { lead, entries } = history
  const notes = entries.flatMap(({ kind, body }) => (NOTE_KINDS.includes(kind) && typeof body === 'string' ? body : []))
  const note_words = [...new Set(notes.flatMap(noteWordsOf))]
  const texts = [lead.name, lead.email ?? '', ...wantedCars(history).map(vehicleTitle)]
  return { note_words, ...searchFields(texts, lead.phones, note_words) }
}

/**
 * Splits a lead into the customer, their opportunities, sales and tasks.
 * Its stage, cars and next step stay as they were.
 */
export const splitLead = (history: LeadHistory): Split => {
  const { lead, proposals } = history
  const passes = opportunitiesOf(history)
  const opportunities = passes.map(({ opportunity }) => opportunity)
  const { opportunity: current, sales: wonBy } = passes.at(-1) as (typeof passes)[number]
  const holderOf = (proposal: OldProposal): NewOpportunity =>
    opportunities.findLast(({ created_at }) => created_at <= proposal.created_at) ?? current
  const currentProposals = proposals.filter((proposal) => holderOf(proposal) === current)
  const wonFor = wonBy.reduce((total, sale) => total + sale.price_cents, 0)
  const tasks = tasksOf(history, current.outcome === null ? current._id : null)
  const summary = {
    _id: lead._id,
    first_source: lead.source,
    opportunity_id: current._id,
    past_purchases: [],
    closed_at: current.closed_at,
    value_cents: lead.stage === 'won' ? wonFor : expectedPrice(history, currentProposals),
    sold_vehicle_id: wonBy.findLast(({ vehicle_id }) => vehicle_id)?.vehicle_id ?? null,
    purchase_count: lead.sales.length,
    task_count: tasks.length,
    next_task_id: tasks[0]?._id ?? null,
    next_action_note: tasks[0]?.note ?? null,
    ...searchOf(history),
  }
  return {
    leads: [summary],
    opportunities,
    sales: passes.flatMap(({ opportunity, sales }) => salesOf(history, opportunity, sales)),
    tasks,
    proposals: proposals.map((proposal) => ({
      _id: proposal._id,
      opportunity_id: holderOf(proposal)._id,
      revises_id: proposals.find(({ replaced_by_id }) => replaced_by_id === proposal._id)?._id ?? null,
    })),
  }
}
