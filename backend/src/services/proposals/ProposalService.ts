import {
  type BodyOf,
  figuresOf,
  figuresSchema,
  type NewProposal,
  type Page,
  type PageQuery,
  PROPOSAL_DAYS,
  type proposalApi,
  type ProposalState,
  type Proposal as ProposalView,
} from '@forecourt/contract'
import { addDays, vehicleTitle, wallClockOf, withOption } from '@forecourt/rules'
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
import { AppError, conflict, found, invalid, requireAsSeen } from '@/utils/AppError'
import { isoOrNull, now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { describeProposal } from './describeProposal'
import * as ExpiryService from './ExpiryService'
import { proposalUrl } from './linkToken'
import { replaceRevised, replaceRivals, restoreRivals } from './replacing'

const presentAll = async ({ business }: Caller, rows: ProposalRow[]): Promise<ProposalView[]> => {
  const cars = await VehicleService.byIds(
    business._id,
    rows.map(({ vehicle_id }) => vehicle_id),
  )
  return rows.map((row) => {
    const { _id, business_id, opportunity_id, revises_id, run_at, lease, leased_until, job_fault, ...fields } = row
    const car = found(cars.get(row.vehicle_id))
    return {
      id: _id,
      ...fields,
      vehicle: { ...VehicleService.summarize(car), deleted: car.deleted },
      public_url: proposalUrl(business.slug, _id),
      shared_at: isoOrNull(row.shared_at),
      opened_at: isoOrNull(row.opened_at),
      created_at: row.created_at.toISOString(),
    }
  })
}

const present = async (caller: Caller, row: ProposalRow): Promise<ProposalView> =>
  found((await presentAll(caller, [row]))[0])

const findWithLead = async (caller: Caller, id: string): Promise<[ProposalRow, LeadRow]> => {
  const row = found(await Proposal.findOne({ _id: id, ...inBusiness(caller) }).lean())
  return [row, await LeadService.findVisible(caller, row.lead_id)]
}

const record = (
  caller: Caller,
  lead: LeadRow,
  row: ProposalRow,
  what: 'made' | 'revised' | 'shared' | ProposalState,
): Promise<unknown> =>
  ActivityService.write([
    [
      lead,
      {
        kind: 'proposal',
        body: { key: `proposals.${what}`, values: { offer: describeProposal(row) } },
        author: caller.member,
        record_id: row._id,
      },
    ],
  ])

/** A car that this very lead bought may still have its terms put in writing. */
const carFor = async (lead: LeadRow, vehicleId: string): ReturnType<typeof VehicleService.find> => {
  const cars = await VehicleService.byIds(lead.business_id, [vehicleId])
  const car = found(cars.get(vehicleId))
  if (car.deleted) {
    throw new AppError(404, 'not_found', { key: 'proposals.car_deleted' })
  }
  if (
    car.status === 'sold' &&
    !(await Sale.exists({ business_id: lead.business_id, lead_id: lead._id, vehicle_id: vehicleId }))
  ) {
    throw conflict('already_sold', 'stock.already_sold')
  }
  return car
}

/**
 * The id of the opportunity that a proposal for a car belongs to, which now wants that car.
 * A past customer gets a new one.
 */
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
      run_at: ExpiryService.reminderTime(valid_until, caller.business.time_zone),
      author_name: caller.member.name,
    })
  ).toObject()
  if (revises_id) {
    await replaceRevised(revises_id, row)
    await ExpiryService.endSettledTasks(lead)
  }
  await recordFirstReply(lead, now())
  await advanceTo(lead, 'proposal', caller.member)
  await record(caller, lead, row, revises_id ? 'revised' : 'made')
  await refreshLead(lead)
  return present(caller, row)
}

const withAcceptedOption = (row: ProposalRow, term?: number): ProposalRow => {
  const unnamed = row.state === 'accepted' ? row.term_months : row.preferred_term_months
  const accepted = withOption(row, term ?? unnamed)
  if (term !== undefined && accepted.term_months !== term) {
    throw invalid('term_months', 'proposals.no_such_option')
  }
  return accepted
}

/** Records the customer's answer or a withdrawal, or takes it back. Accepting sells nothing: that is the lead's Won. */
export const answer = async (
  caller: Caller,
  id: string,
  { state, expected_state, term_months }: BodyOf<typeof proposalApi.answer>,
): Promise<ProposalView> => {
  const [before, lead] = await findWithLead(caller, id)
  requireAsSeen(expected_state, before.state)
  if (state === 'accepted' && before.replaced_by_id) {
    throw conflict('replaced', 'proposals.replaced')
  }
  const row = { ...(state === 'accepted' ? withAcceptedOption(before, term_months) : before), state }
  if (state === before.state && row.term_months === before.term_months) {
    return present(caller, before)
  }
  if (state === 'accepted') {
    await carFor(lead, row.vehicle_id)
    // A customer who is back may take an offer that was made in an earlier opportunity.
    row.opportunity_id = await opportunityFor(caller, lead, row.vehicle_id)
    await replaceRivals(row)
  } else if (before.state === 'accepted') {
    await restoreRivals(row)
  }
  await Proposal.updateOne({ _id: id }, { ...figuresSchema.parse(row), state, opportunity_id: row.opportunity_id })
  await ExpiryService.endSettledTasks(lead)
  await record(caller, lead, row, state)
  await refreshLead(lead)
  return present(caller, row)
}

/** Records the first time that a proposal went to its customer. */
export const markShared = async (caller: Caller, id: string): Promise<ProposalView> => {
  const [before, lead] = await findWithLead(caller, id)
  if (before.shared_at) {
    return present(caller, before)
  }
  const row = { ...before, shared_at: now() }
  await Proposal.updateOne({ _id: id }, { shared_at: row.shared_at })
  await record(caller, lead, row, 'shared')
  await refreshLead(lead)
  return present(caller, row)
}
