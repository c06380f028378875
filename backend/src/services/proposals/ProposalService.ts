import {
  figuresOf,
  type NewProposal,
  type Page,
  type PageQuery,
  PROPOSAL_DAYS,
  type ProposalState,
  type Proposal as ProposalView,
} from '@forecourt/contract'
import { addDays, vehicleTitle, wallClockOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Proposal, { type ProposalRow } from '@/models/Proposal'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as stageWrites from '@/services/leads/funnel/stageWrites'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, found, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'

const presentAll = async ({ business }: Caller, rows: ProposalRow[]): Promise<ProposalView[]> => {
  const cars = await VehicleService.summaries(
    business._id,
    rows.map(({ vehicle_id }) => vehicle_id),
  )
  return rows.map(({ _id, business_id, created_at, ...fields }) => ({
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
  ActivityService.add(lead, {
    kind: 'proposal',
    body: { key: `proposals.${what}`, values: { offer: offerOf(row) } },
    author: caller.member,
    record_id: row._id,
  })

/** A car that this very lead bought may still have its terms put in writing. */
const carFor = async (lead: LeadRow, vehicleId: string): ReturnType<typeof VehicleService.find> => {
  const car = await VehicleService.find(lead.business_id, vehicleId)
  if (car.status === 'sold' && !lead.sales.some(({ vehicle_id }) => vehicle_id === vehicleId)) {
    throw conflict('already_sold', 'stock.already_sold')
  }
  return car
}

const markReplaced = async (id: string, by: ProposalRow): Promise<void> => {
  const revised = await Proposal.findOneAndUpdate(
    { _id: id, business_id: by.business_id, lead_id: by.lead_id },
    { replaced_by_id: by._id },
  ).lean()
  if (!revised) {
    throw invalid('revises_id', 'proposals.not_this_leads')
  }
}

/** A page of a lead's proposals. */
export const list = async (caller: Caller, leadId: string, query: PageQuery): Promise<Page<ProposalView>> => {
  await LeadService.findVisible(caller, leadId)
  const { rows, next_cursor } = await pageOf(
    Proposal,
    { filter: { ...inBusiness(caller), lead_id: leadId }, by: 'created_at', order: 'descending' },
    query,
  )
  return { items: await presentAll(caller, rows), next_cursor }
}

/** One proposal. */
export const read = async (caller: Caller, id: string): Promise<ProposalView> =>
  present(caller, (await findWithLead(caller, id))[0])

/** Saves an offer, which becomes the lead's value and moves an earlier stage to Proposal. */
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
    await markReplaced(revises_id, row)
  }
  await stageWrites.recordProposal(lead, row, caller.member)
  await record(caller, lead, row, revises_id ? 'revised' : 'made')
  return present(caller, row)
}

/** Records the customer's answer, or takes it back. Accepting sells nothing: that is the lead's Won. */
export const answer = async (caller: Caller, id: string, state: ProposalState): Promise<ProposalView> => {
  const [row, lead] = await findWithLead(caller, id)
  if (state !== row.state) {
    if (state === 'accepted') {
      await carFor(lead, row.vehicle_id)
    }
    await Proposal.updateOne({ _id: id }, { state })
    await record(caller, lead, row, state)
  }
  return present(caller, { ...row, state })
}
