import Lead, { type LeadRow } from '@/models/Lead'

/** Who a lead is, as its child rows show. */
export interface LeadContact {
  name: string
  phone: string
}

/** Who some of a business's leads are, and whose. */
export const briefsOf = async (
  businessId: string,
  ids: string[],
): Promise<Pick<LeadRow, '_id' | 'assigned_member_id' | 'name' | 'phones'>[]> =>
  ids.length > 0
    ? Lead.find({ _id: { $in: ids }, business_id: businessId }, 'assigned_member_id name phones').lean()
    : []

/** The names and phones of some of a business's leads, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> =>
  new Map((await briefsOf(businessId, ids)).map(({ _id, name, phones }) => [_id, { name, phone: phones[0] ?? '' }]))
