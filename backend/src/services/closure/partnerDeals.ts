import { OPEN_PARTNERSHIP_STATES } from '@forecourt/rules'
import Business from '@/models/Business'
import Message from '@/models/Message'
import Partnership from '@/models/Partnership'
import * as DealService from '@/services/partnerships/DealService'
import { transact } from '@/utils/transaction'
import { deleteBatch } from './records'

const DEALS_A_BATCH = 50

/** Closes a batch of a deleted business's open requests and deals as lost, and tells each partner why. */
export const closeOpenDeals = async (businessId: string): Promise<boolean> => {
  const open = { business_ids: businessId, state: { $in: OPEN_PARTNERSHIP_STATES } }
  const deals = await Partnership.find(open, 'owner_business_id').limit(DEALS_A_BATCH).lean()
  for (const { _id, owner_business_id } of deals) {
    await transact(owner_business_id, async () => {
      // Its partner may have closed it since it was listed.
      const deal = await Partnership.findOne({ _id, ...open }).lean()
      if (deal) {
        await DealService.lose(
          { member: null },
          deal,
          owner_business_id === businessId ? 'dealer_left' : 'requester_left',
        )
      }
    })
  }
  return deals.length > 0
}

/** Deletes a batch of the deals, with their chats, whose other side has been deleted too. */
export const deleteUnreadDeals = async (businessId: string): Promise<boolean> => {
  const sides = await Partnership.distinct('business_ids', { business_ids: businessId })
  const partners = sides.filter((id) => id !== businessId)
  const deleted = await Business.distinct('_id', { _id: { $in: partners }, deleted: true })
  const deals = await Partnership.find({ $and: [{ business_ids: businessId }, { business_ids: { $in: deleted } }] })
    .limit(DEALS_A_BATCH)
    .lean()
  for (const { _id, owner_business_id } of deals) {
    if (!(await deleteBatch(Message, { business_id: owner_business_id, partnership_id: _id }))) {
      await Partnership.deleteOne({ _id })
    }
  }
  return deals.length > 0
}
