import type { LeadFacts } from '@/models/Lead'
import Opportunity from '@/models/Opportunity'
import Proposal from '@/models/Proposal'
import Sale from '@/models/Sale'
import Task from '@/models/Task'
import Vehicle from '@/models/Vehicle'
import { EARLIEST_FIRST } from '@/services/leads/tasks/taskWrites'
import type { LeadRecords } from './leadSummary'

/** Some of a business's cars as a lead's summary reads them. */
export const readCars = async (business_id: string, ids: string[]): Promise<LeadRecords['cars']> => {
  const filter = { _id: { $in: [...new Set(ids)] }, business_id, deleted: false }
  const cars = ids.length > 0 ? await Vehicle.find(filter, 'make model year price_cents status').lean() : []
  return new Map(cars.map((car) => [car._id, car]))
}

/** Reads the records of up to some hundreds of leads at once, and gives a function that picks out those of one. */
export const readRecords = async (
  business_id: string,
  leads: LeadFacts[],
): Promise<(lead: LeadFacts) => LeadRecords> => {
  const ofLeads = { business_id, lead_id: { $in: leads.map(({ _id }) => _id) } }
  const currentIds = leads.flatMap(({ opportunity_id }) => opportunity_id ?? [])
  const opportunities = await Opportunity.find({ _id: { $in: currentIds } }).lean()
  const tasks = await Task.find({ ...ofLeads, state: 'open' })
    .sort(EARLIEST_FIRST)
    .lean()
  const proposals = await Proposal.find(ofLeads).sort({ created_at: -1, _id: -1 }).lean()
  const sales = await Sale.find(ofLeads).sort({ sold_at: -1, _id: -1 }).lean()
  const cars = await readCars(business_id, [
    ...opportunities.flatMap(({ vehicle_ids }) => vehicle_ids),
    ...proposals.map(({ vehicle_id }) => vehicle_id),
  ])
  return (lead) => ({
    opportunity: opportunities.find(({ _id }) => _id === lead.opportunity_id) ?? null,
    tasks: tasks.filter(({ lead_id }) => lead_id === lead._id),
    proposals: proposals.filter(({ opportunity_id }) => opportunity_id === lead.opportunity_id),
    sales: sales.filter(({ lead_id }) => lead_id === lead._id),
    cars,
  })
}
