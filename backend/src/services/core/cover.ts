import Member, { type MemberRow } from '@/models/Member'

/** The colleagues who cover for a seller now: none unless the seller is away. */
export const coversOf = async (business_id: string, sellerId: string | null): Promise<MemberRow[]> =>
  sellerId ? Member.find({ business_id, covering_ids: sellerId }).lean() : []
