import Lead, { type LeadRow } from '@/models/Lead'
import { createBatchedRead } from '@/utils/batchedRead'

/** Who a lead is, as its child rows show. */
export interface LeadContact {
  name: string
  phone: string
}

const readBriefs = createBatchedRead(Lead, 'business_id assigned_member_id name phones')

/** Who some of a business's leads are, and whose. */
export const briefsOf = async (
  businessId: string,
  ids: string[],
): Promise<Pick<LeadRow, '_id' | 'assigned_member_id' | 'name' | 'phones'>[]> =>
  (await readBriefs(ids)).filter((lead) => lead.business_id === businessId)

/** The names and phones of some of a business's leads, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> =>
  new Map((await briefsOf(businessId, ids)).map(({ _id, name, phones }) => [_id, { name, phone: phones[0] ?? '' }]))
