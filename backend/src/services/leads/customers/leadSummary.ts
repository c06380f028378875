import { type PricedCar, sortNameOf, vehicleTitle, waysToWin } from '@forecourt/rules'
import { type LeadFacts, type LeadSummary, NEVER } from '@/models/Lead'
import type { OpportunityRow } from '@/models/Opportunity'
import type { ProposalRow } from '@/models/Proposal'
import type { SaleRow } from '@/models/Sale'
import type { TaskRow } from '@/models/Task'
import type { VehicleRow } from '@/models/Vehicle'
import { stageOf } from '@/services/leads/funnel/opportunityRows'
import { searchFields } from '@/services/leads/lists/leadSearch'

export type WantedCar = Pick<VehicleRow, '_id' | 'make' | 'model' | 'year' | 'price_cents' | 'status'>

/** The records from which a lead's summary is worked out. */
export interface LeadRecords {
  /** The current one. */
  opportunity: OpportunityRow | null
  /** The open ones, earliest first. */
  tasks: TaskRow[]
  /** Those of the current opportunity, newest first. */
  proposals: ProposalRow[]
  /** Newest first. */
  sales: SaleRow[]
  /** By id. A deleted car is absent. */
  cars: ReadonlyMap<string, WantedCar>
}

const wantedCars = ({ opportunity, cars }: LeadRecords): WantedCar[] =>
  opportunity?.vehicle_ids.flatMap((id) => cars.get(id) ?? []) ?? []

/** The cars and prices that the current opportunity can be won with, the likeliest first. Some may be sold. */
export const pricedCarsOf = (records: LeadRecords): PricedCar[] => {
  const proposals = records.proposals.filter(({ vehicle_id }) => records.cars.has(vehicle_id))
  const wanted = wantedCars(records).map(({ _id, price_cents }) => ({ vehicle_id: _id, price_cents }))
  return waysToWin(proposals, wanted)
}

const expectedPrice = (records: LeadRecords): number => {
  const ways = pricedCarsOf(records)
  const inStock = ways.find(({ vehicle_id }) => records.cars.get(vehicle_id)?.status !== 'sold')
  return (inStock ?? ways[0])?.price_cents ?? 0
}

const waitingSince = ({ unanswered }: LeadFacts, opportunity: OpportunityRow | null): Date | null => {
  const isClosed = opportunity === null || opportunity.outcome !== null
  return !unanswered || (unanswered.ends_with_close && isClosed) ? null : unanswered.since
}

/** The one place where a lead's summary is worked out. */
export const summaryOf = (lead: LeadFacts, records: LeadRecords): LeadSummary => {
  const { opportunity, tasks, sales } = records
  const wanted = wantedCars(records)
  const wonBy = sales.filter((sale) => sale.opportunity_id === opportunity?._id)
  const wonFor = wonBy.reduce((total, sale) => total + sale.price_cents, 0)
  const [nextTask] = tasks
  return {
    source: opportunity?.source ?? lead.first_source,
    source_label: opportunity ? opportunity.source_label : lead.first_source_label,
    stage: opportunity ? stageOf(opportunity) : 'none',
    closed_at: opportunity?.closed_at ?? null,
    lost_reason: opportunity?.lost_reason ?? null,
    vehicle_ids: wanted.map(({ _id }) => _id),
    value_cents: opportunity?.outcome === 'won' ? wonFor : expectedPrice(records),
    sold_vehicle_id: wonBy.find((sale) => sale.vehicle_id)?.vehicle_id ?? null,
    purchase_count: sales.length + lead.past_purchases.length,
    task_count: tasks.length,
    plan_id: tasks.find(({ cause }) => cause === 'plan')?.record_id ?? null,
    sort_name: sortNameOf(lead.name),
    next_task_id: nextTask?._id ?? null,
    next_action_at: nextTask?.at ?? null,
    next_action_note: nextTask?.note ?? null,
    due_at: nextTask?.at ?? NEVER,
    waiting_since: waitingSince(lead, opportunity),
    ...searchFields([lead.name, lead.email ?? '', ...wanted.map(vehicleTitle)], lead.phones, lead.note_words),
  }
}
