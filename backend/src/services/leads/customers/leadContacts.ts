import Lead, { type LeadRow } from '@/models/Lead'
import { createBatchedRead } from '@/utils/batchedRead'

/** Who a lead is, as its child rows show. */
export interface LeadContact {
  name: string
  phone: string
  do_not_contact: boolean
}

const readBriefs = createBatchedRead(Lead, 'business_id assigned_member_id name phones do_not_contact stage')

type LeadBrief = Pick<LeadRow, '_id' | 'assigned_member_id' | 'name' | 'phones' | 'do_not_contact' | 'stage'>

/** Who some of a business's leads are, and whose. */
export const briefsOf = async (businessId: string, ids: string[]): Promise<LeadBrief[]> =>
  (await readBriefs(ids)).filter((lead) => lead.business_id === businessId)

/** How a lead is reached. */
export const contactOf = ({ name, phones, do_not_contact }: LeadBrief): LeadContact => ({
  name,
  phone: phones[0] ?? '',
  do_not_contact,
})

/** How some of a business's leads are reached, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> => {
  const leads = await briefsOf(businessId, ids)
  return new Map(leads.map((lead) => [lead._id, contactOf(lead)]))
}
