import Lead, { type LeadRow } from '@/models/Lead'
import { createBatchedRead } from '@/utils/batchedRead'

/** Who a lead is, as its child rows show. */
export interface LeadContact {
  name: string
  phone: string
  do_not_contact: boolean
}

const readBriefs = createBatchedRead(Lead, 'business_id assigned_member_id name phones do_not_contact')

/** Who some of a business's leads are, and whose. */
export const briefsOf = async (
  businessId: string,
  ids: string[],
): Promise<Pick<LeadRow, '_id' | 'assigned_member_id' | 'name' | 'phones' | 'do_not_contact'>[]> =>
  (await readBriefs(ids)).filter((lead) => lead.business_id === businessId)

/** How some of a business's leads are reached, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> => {
  const leads = await briefsOf(businessId, ids)
  return new Map(
    leads.map(({ _id, name, phones, do_not_contact }) => [_id, { name, phone: phones[0] ?? '', do_not_contact }]),
  )
}
