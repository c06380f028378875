import { after, DAY, isLiveProposal, vehicleTitle } from '@forecourt/rules'
import Appraisal, { type AppraisalRow } from '@/models/Appraisal'
import type { LeadRow } from '@/models/Lead'
import Opportunity from '@/models/Opportunity'
import Proposal, { type ProposalRow } from '@/models/Proposal'
import Sale, { type SaleRow } from '@/models/Sale'
import { now } from '@/utils/clock'

/** After this long, a trade-in was surely entered by hand or sold on. */
const RECENT_DAYS = 30
const NEWEST = { created_at: -1, _id: -1 } as const

/** A car that was taken in a sale, as its proposal and its appraisal describe it. */
export interface TakenCar {
  /** The appraisal's id, then the proposal's; either may be missing. The first is the trade-in's id. */
  record_ids: string[]
  title: string
  value_cents: number
  appraisal?: AppraisalRow
}

/** The proposal that a sale was made by: the accepted one, else the latest that still stood. */
const proposalOf = (sale: SaleRow, proposals: ProposalRow[]): ProposalRow | undefined => {
  const standing = proposals
    .filter(({ vehicle_id }) => vehicle_id === sale.vehicle_id)
    // A lost customer who accepts is won in a new opportunity, and the proposal stays in the lost one.
    .filter(({ opportunity_id, state }) => opportunity_id === sale.opportunity_id || state === 'accepted')
    .filter(isLiveProposal)
  return standing.find(({ state }) => state === 'accepted') ?? standing[0]
}

/**
 * A proposal names its trade-in as the appraisal does. One that does not can only mean the opportunity's one appraisal.
 */
const takenByProposal = (proposal: ProposalRow, all: AppraisalRow[], ofOpportunity: AppraisalRow[]): TakenCar[] => {
  if (proposal.trade_in_cents === 0) {
    return []
  }
  const named = all.find((each) => vehicleTitle(each) === proposal.trade_in_title)
  const only = !proposal.trade_in_title && ofOpportunity.length === 1 ? ofOpportunity[0] : undefined
  const appraisal = named ?? only
  return [
    {
      record_ids: appraisal ? [appraisal._id, proposal._id] : [proposal._id],
      title: appraisal ? vehicleTitle(appraisal) : proposal.trade_in_title,
      value_cents: proposal.trade_in_cents,
      appraisal,
    },
  ]
}

/** In a sale with no proposal, the trade-ins are those with an offer that stands. */
const takenByOffers = (appraisals: AppraisalRow[]): TakenCar[] =>
  appraisals
    .filter(({ intent, state }) => intent === 'trade_in' && state === 'offered')
    .map((appraisal) => ({
      record_ids: [appraisal._id],
      title: vehicleTitle(appraisal),
      value_cents: appraisal.offered_cents ?? 0,
      appraisal,
    }))

/** The cars that were taken in a customer's recent sales, each once, whether or not they are in stock yet. */
export const takenCarsOf = async ({ _id, business_id }: LeadRow): Promise<TakenCar[]> => {
  const ofLead = { business_id, lead_id: _id }
  const sales = await Sale.find({ ...ofLead, sold_at: { $gte: after(now(), -RECENT_DAYS * DAY) } }).lean()
  const proposals = await Proposal.find(ofLead).sort(NEWEST).lean()
  const appraisals = await Appraisal.find(ofLead).sort(NEWEST).lean()
  const opportunities = await Opportunity.find(ofLead).lean()

  const taken = sales.flatMap((sale) => {
    const won = opportunities.find((opportunity) => opportunity._id === sale.opportunity_id)
    const ofOpportunity = appraisals.filter(
      ({ created_at }) => won && created_at >= won.created_at && created_at <= sale.created_at,
    )
    const proposal = proposalOf(sale, proposals)
    return proposal ? takenByProposal(proposal, appraisals, ofOpportunity) : takenByOffers(ofOpportunity)
  })
  return taken.filter((car, place) => place === taken.findIndex((other) => other.record_ids[0] === car.record_ids[0]))
}
