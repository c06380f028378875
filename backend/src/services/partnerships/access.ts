import Partnership, { type PartnershipRow } from '@/models/Partnership'
import type { Caller } from '@/services/core/scope'
import { found } from '@/utils/AppError'

/**
 * A request or deal of the caller's business, on either side, or 404. Whoever can read it can also write in its thread.
 */
export const findPartnership = async ({ business }: Pick<Caller, 'business'>, id: string): Promise<PartnershipRow> =>
  found(await Partnership.findOne({ _id: id, business_ids: business._id }).lean())
