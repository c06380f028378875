import { isOpenStage, progressOf, type Stage, STAGE_NAMES } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import type { ProposalRow } from '@/models/Proposal'
import { now } from '@/utils/clock'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { firstReply, membersPlan, NO_FOLLOW_UP } from '@/services/leads/tasks/followUps'
import { currentSale, type LeadChange } from '@/services/leads/customers/leadRows'
import * as LeadService from '@/services/leads/customers/LeadService'
import { type LeadRef, saveLead } from '@/services/leads/customers/leadWrites'

interface Move {
  by: ActivityService.Author
  /** For Lost, the reason. */
  why?: Wording | string
  /** What else changes with it. */
  change?: LeadChange
}

const movedWording = (from: Stage, to: Stage, why?: Wording | string): Wording => {
  const what: Wording = { key: 'leads.moved', values: { from: STAGE_NAMES[from], to: STAGE_NAMES[to] } }
  return why ? { key: 'leads.because', values: { what, why } } : what
}

/** Moves a lead and writes its Activity. A lead that closes loses its follow-up, whose text stays on the timeline. It sells no car: `SaleService.sell` does. */
export const moveTo = async (ref: LeadRef, stage: Stage, { by, why, change }: Move): Promise<LeadRow> => {
  const before = await LeadService.find(ref.business_id, ref._id)
  if (before.stage === stage) {
    return change ? saveLead(before, change) : before
  }
  const closes = !isOpenStage(stage)
  const lost = stage === 'lost' ? { lost_reason: why ?? null, lost_at: now() } : { lost_reason: null, lost_at: null }
  const lead = await saveLead(before, { stage, ...lost, ...(closes && NO_FOLLOW_UP), ...change })
  const what = movedWording(before.stage, stage, why)
  const sale = currentSale(before)
  const body: Wording =
    by && sale?.vehicle_id && lead.sales.some(({ vehicle_id }) => vehicle_id === sale.vehicle_id)
      ? { key: 'leads.sale_stands', values: { what } }
      : what
  const entries = [...(closes ? membersPlan(before) : []), { kind: 'stage_change', body, author: by } as const]
  await ActivityService.write(entries.map((entry) => [lead, entry]))
  return lead
}

/** Makes a price the lead's latest proposal, adds its car to those wanted, and moves an earlier stage to Proposal. */
export const recordProposal = async (
  ref: LeadRef,
  proposal: ProposalRow,
  by: ActivityService.Author,
): Promise<LeadRow> => {
  const lead = await LeadService.find(ref.business_id, ref._id)
  const stage = isOpenStage(lead.stage) && progressOf(lead.stage) < progressOf('proposal') ? 'proposal' : lead.stage
  const vehicle_ids = [...new Set([...lead.vehicle_ids, proposal.vehicle_id])]
  return moveTo(lead, stage, {
    by,
    change: {
      proposal: { id: proposal._id, price_cents: proposal.price_cents },
      vehicle_ids,
      ...firstReply(lead, now()),
    },
  })
}
