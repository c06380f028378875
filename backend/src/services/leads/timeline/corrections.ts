import { formatPhone } from '@forecourt/rules'
import Activity from '@/models/Activity'
import type { BusinessRow } from '@/models/Business'
import type { LeadRow } from '@/models/Lead'
import * as LeadService from '@/services/leads/customers/LeadService'
import { hasPhone } from '@/services/leads/customers/matching'
import * as ActivityService from './ActivityService'

/**
 * Notes once that a visitor sent their form again with another phone.
 * The lead may be a known customer's, so only a member changes it.
 */
export const noteOtherPhone = async (
  business: BusinessRow,
  lead: LeadRow,
  visitor: { name: string; phone: string },
): Promise<void> => {
  const phone = LeadService.readPhone(business, visitor.phone)
  const body = { key: 'messages.other_phone', values: { name: visitor.name, phone: formatPhone(phone) } } as const
  const noted = { business_id: business._id, lead_id: lead._id, 'body.values.phone': body.values.phone }
  if (!hasPhone(lead, phone) && !(await Activity.exists(noted))) {
    await ActivityService.add(lead, { kind: 'note', body })
  }
}
