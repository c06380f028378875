import { emit } from '@/realtime/events'
import * as MailService from '@/services/core/MailService'
import { announce } from '@/services/core/reactions'
import * as ReceiptService from '@/services/core/ReceiptService'
import type { Caller } from '@/services/core/scope'
import { modelsWith } from './childRows'
import * as LeadService from './LeadService'
import { deleteLead } from './leadWrites'

/** Erases a customer with all that hangs off them, and the waiting mail and stored replies that name them. A car that they bought stays sold. */
export const erase = async (caller: Caller, id: string): Promise<void> => {
  const lead = await LeadService.findVisible(caller, id)
  const { business_id } = lead
  await announce('leadErased', caller.business, id)
  for (const model of modelsWith('lead_id')) {
    await model.deleteMany({ business_id, lead_id: id })
  }
  await MailService.withdraw(business_id, [id, ...lead.merged_ids])
  await ReceiptService.forget(business_id, [id, ...lead.merged_ids])
  await deleteLead(lead)
  await emit(business_id, 'lead.removed', { id }, lead)
}
