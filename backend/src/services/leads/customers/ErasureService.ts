import { commonLostReason, wordsOf } from '@forecourt/rules'
import Lead, { type LeadRow } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import Sale from '@/models/Sale'
import { emit } from '@/realtime/events'
import * as MailService from '@/services/core/MailService'
import { announce } from '@/services/core/reactions'
import * as ReceiptService from '@/services/core/ReceiptService'
import type { Caller } from '@/services/core/scope'
import { modelsWith } from './childRows'
import * as LeadService from './LeadService'

/** A reason for losing stays in the report, without typed words that could name the customer. */
const unnamedReason = (reason: OpportunityRow['lost_reason'], lead: LeadRow): OpportunityRow['lost_reason'] => {
  if (typeof reason !== 'string') {
    return reason
  }
  const nameWords = wordsOf(lead.name)
  const hasName = wordsOf(reason).some((word) => nameWords.includes(word))
  const hasEmailOrPhone = /@|\d{4}/.test(reason)
  return hasName || hasEmailOrPhone ? (commonLostReason(reason)?.en ?? { key: 'leads.reason_erased' }) : reason
}

/** Cuts a customer's sales, wins and losses loose from them, so that no month's figures change. */
const keepFigures = async (lead: LeadRow): Promise<void> => {
  const ofLead = { business_id: lead.business_id, lead_id: lead._id }
  await Sale.updateMany(ofLead, { lead_id: null })
  const closed = await Opportunity.find({ ...ofLead, outcome: { $in: ['won', 'lost'] } }).lean()
  for (const { _id, lost_reason } of closed) {
    await Opportunity.updateOne({ _id }, { lead_id: null, lost_reason: unnamedReason(lost_reason, lead) })
  }
}

/** Erases a customer with their child rows, and the waiting mail and stored replies that name them. */
export const erase = async (caller: Caller, id: string): Promise<void> => {
  const lead = await LeadService.findVisible(caller, id)
  const { _id, business_id } = lead
  await announce('leadErased', caller.business, _id)
  await keepFigures(lead)
  for (const model of modelsWith('lead_id')) {
    await model.deleteMany({ business_id, lead_id: _id })
  }
  await MailService.withdraw(business_id, [_id, ...lead.merged_ids])
  await ReceiptService.forget(business_id, [_id, ...lead.merged_ids])
  await Lead.deleteOne({ _id })
  await emit(business_id, 'lead.removed', { id: _id }, lead)
}
