import Lead, { type LeadRow } from '@/models/Lead'
import { createReader } from '@/utils/batch'

/** Who a lead is, as the rows that hang off it show. */
export interface LeadContact {
  name: string
  phone: string
}

const readContacts = createReader(Lead, 'business_id assigned_member_id name phones')

/** Who some of a business's leads are, and whose. */
export const briefsOf = async (
  businessId: string,
  ids: string[],
): Promise<Pick<LeadRow, '_id' | 'assigned_member_id' | 'name' | 'phones'>[]> =>
  (await readContacts(ids)).filter(({ business_id }) => business_id === businessId)

/** The names and phones of some of a business's leads, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> =>
  new Map((await briefsOf(businessId, ids)).map(({ _id, name, phones }) => [_id, { name, phone: phones[0] ?? '' }]))
