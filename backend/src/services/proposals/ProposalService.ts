import {
  type BodyOf,
  figuresOf,
  type NewProposal,
  type Page,
  type PageQuery,
  PROPOSAL_DAYS,
  type proposalApi,
  type ProposalState,
  type Proposal as ProposalView,
} from '@forecourt/contract'
import { addDays, vehicleTitle, wallClockOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Proposal, { type ProposalRow } from '@/models/Proposal'
import Sale from '@/models/Sale'
import { type Caller, inBusiness } from '@/services/core/scope'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import * as OpportunityService from '@/services/leads/funnel/OpportunityService'
import {
  currentOpportunity,
  recordFirstReply,
  carsWith,
  saveOpportunity,
} from '@/services/leads/funnel/opportunityWrites'
import { advanceTo } from '@/services/leads/funnel/stageWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, found, invalid, requireAsSeen } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { replaceRevised, replaceRivals, restoreRivals } from './replacing'

const presentAll = async ({ business }: Caller, rows: ProposalRow[]): Promise<ProposalView[]> => {
  const cars = await VehicleService.summaries(
    business._id,
    rows.map(({ vehicle_id }) => vehicle_id),
  )
  return rows.map(({ _id, business_id, opportunity_id, revises_id, created_at, ...fields }) => ({
    id: _id,
    ...fields,
    vehicle: found(cars.get(fields.vehicle_id)),
    created_at: created_at.toISOString(),
  }))
}

const present = async (caller: Caller, row: ProposalRow): Promise<ProposalView> =>
  found((await presentAll(caller, [row]))[0])

const findWithLead = async (caller: Caller, id: string): Promise<[ProposalRow, LeadRow]> => {
  const row = found(await Proposal.findOne({ _id: id, ...inBusiness(caller) }).lean())
  return [row, await LeadService.findVisible(caller, row.lead_id)]
}

const offerOf = (row: ProposalRow): Wording => {
  const offer = { car: row.vehicle_title, price: { cents: row.price_cents } }
  return row.kind === 'cash'
    ? { key: 'proposals.cash', values: offer }
    : {
        key: 'proposals.financed',
        values: { ...offer, term: row.term_months, installment: { cents: row.installment_cents } },
      }
}

const record = (
  caller: Caller,
  lead: LeadRow,
  row: ProposalRow,
  what: 'made' | 'revised' | ProposalState,
): Promise<unknown> =>
  ActivityService.write([
    [
      lead,
      {
        kind: 'proposal',
        body: { key: `proposals.${what}`, values: { offer: offerOf(row) } },
        author: caller.member,
        record_id: row._id,
      },
    ],
  ])

/** A car that this very lead bought may still have its terms put in writing. */
const carFor = async (lead: LeadRow, vehicleId: string): ReturnType<typeof VehicleService.find> => {
  const car = await VehicleService.find(lead.business_id, vehicleId)
  if (
    car.status === 'sold' &&
    !(await Sale.exists({ business_id: lead.business_id, lead_id: lead._id, vehicle_id: vehicleId }))
  ) {
    throw conflict('already_sold', 'stock.already_sold')
  }
  return car
}

/** The id of the opportunity that a proposal for a car belongs to, which now wants that car. A past customer gets a new one. */
const opportunityFor = async ({ member }: Caller, lead: LeadRow, vehicleId: string): Promise<string> => {
  const current = await currentOpportunity(lead)
  const opportunity = current
    ? await saveOpportunity(current, { vehicle_ids: carsWith(current, [vehicleId]) })
    : await OpportunityService.wantCar(lead, vehicleId, member)
  return opportunity._id
}

/** A page of a lead's proposals. */
export const list = async (caller: Caller, leadId: string, query: PageQuery): Promise<Page<ProposalView>> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const filter = { ...inBusiness(caller), lead_id: lead._id }
  const { rows, next_cursor } = await pageOf(Proposal, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}

/** One proposal. */
export const read = async (caller: Caller, id: string): Promise<ProposalView> =>
  present(caller, (await findWithLead(caller, id))[0])

/** Saves an offer, which moves an earlier stage to Proposal. */
export const create = async (caller: Caller, leadId: string, input: NewProposal): Promise<ProposalView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const car = await carFor(lead, input.vehicle_id)
  const today = wallClockOf(now(), caller.business.time_zone).date
  const { valid_until = addDays(today, PROPOSAL_DAYS), revises_id } = input
  if (valid_until < today) {
    throw invalid('valid_until', 'proposals.already_expired')
  }
  const row = (
    await Proposal.create({
      ...inBusiness(caller),
      ...figuresOf(input, caller.business.currency),
      lead_id: lead._id,
      opportunity_id: await opportunityFor(caller, lead, car._id),
      revises_id,
      vehicle_id: car._id,
      vehicle_title: vehicleTitle(car),
      vehicle_version: car.version,
      vehicle_mileage: car.mileage,
      trade_in_title: input.trade_in_cents > 0 ? input.trade_in_title : '',
      valid_until,
      author_name: caller.member.name,
    })
  ).toObject()
  if (revises_id) {
    await replaceRevised(revises_id, row)
  }
  await recordFirstReply(lead, now())
  await advanceTo(lead, 'proposal', caller.member)
  await record(caller, lead, row, revises_id ? 'revised' : 'made')
  await refreshLead(lead)
  return present(caller, row)
}

/** Records the customer's answer, or takes it back. Accepting sells nothing: that is the lead's Won. */
export const answer = async (
  caller: Caller,
  id: string,
  { state, expected_state }: BodyOf<typeof proposalApi.answer>,
): Promise<ProposalView> => {
  const [before, lead] = await findWithLead(caller, id)
  requireAsSeen(expected_state, before.state)
  if (state === 'accepted' && before.replaced_by_id) {
    throw conflict('replaced', 'proposals.replaced')
  }
  if (state === before.state) {
    return present(caller, before)
  }
  const row = { ...before, state }
  if (state === 'accepted') {
    await carFor(lead, row.vehicle_id)
    // A customer who is back may take an offer that was made in an earlier opportunity.
    row.opportunity_id = await opportunityFor(caller, lead, row.vehicle_id)
    await replaceRivals(row)
  } else if (before.state === 'accepted') {
    await restoreRivals(row)
  }
  await Proposal.updateOne({ _id: id }, { state, opportunity_id: row.opportunity_id })
  await record(caller, lead, row, state)
  await refreshLead(lead)
  return present(caller, row)
}
