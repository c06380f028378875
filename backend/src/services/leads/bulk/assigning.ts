import Lead, { type LeadRow } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import * as MemberService from '@/services/accounts/MemberService'
import { followSellerOfAll } from '@/services/leads/customers/childRows'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import type { Operation } from './operation'

const give = async (leads: LeadRow[], seller: MemberRow, author: MemberRow): Promise<void> => {
  if (leads.length === 0) {
    return
  }
  await Lead.updateMany({ _id: { $in: leads.map(({ _id }) => _id) } }, { assigned_member_id: seller._id })
  await followSellerOfAll(seller.business_id, leads, seller._id)
  const body = { key: 'leads.assigned', values: { seller: seller.name } } as const
  await ActivityService.write(leads.map((lead) => [lead, { kind: 'assignment', body, author }]))
}

/** Gives leads to a seller. It ends early if that seller is removed meanwhile. */
export const assigning = (sellerId: string): Operation => ({
  batch: 200,
  fits: { assigned_member_id: { $ne: sellerId } },

  apply: async (leads, by) => {
    const seller = (await MemberService.teamOf(by.business_id)).find(({ _id }) => _id === sellerId)
    if (!seller) {
      return []
    }
    await give(leads, seller, by)
    return leads.map((lead) => ({ lead_id: lead._id, former_seller_id: lead.assigned_member_id }))
  },

  undo: async (changed, by) => {
    const unchanged = changed.filter(([lead]) => lead.assigned_member_id === sellerId)
    let restored = 0
    for (const former of await MemberService.teamOf(by.business_id)) {
      const theirs = unchanged.filter(([, trace]) => trace.former_seller_id === former._id).map(([lead]) => lead)
      await give(theirs, former, by)
      restored += theirs.length
    }
    return restored
  },
})
