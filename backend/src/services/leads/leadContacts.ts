import Lead from '@/models/Lead'

/** Who a lead is, as the rows that hang off it show. */
export interface LeadContact {
  name: string
  phone: string
}

/** The names and phones of some of a business's leads, by id. */
export const contactsOf = async (businessId: string, ids: string[]): Promise<Map<string, LeadContact>> => {
  const leads = ids.length > 0 ? await Lead.find({ _id: { $in: ids }, business_id: businessId }, 'name phones').hint('_id_').lean() : []
  return new Map(leads.map(({ _id, name, phones }) => [_id, { name, phone: phones[0] ?? '' }]))
}
