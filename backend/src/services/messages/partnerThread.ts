import type { NewMessage } from '@forecourt/contract'
import Lead from '@/models/Lead'
import Message, { type MessageRow } from '@/models/Message'
import type { PartnershipRow } from '@/models/Partnership'
import { emit } from '@/realtime/events'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as NoticeService from '@/services/core/NoticeService'
import type { Caller } from '@/services/core/scope'
import { findPartnership } from '@/services/partnerships/access'
import { conflict, invalid } from '@/utils/AppError'
import { present, type Written } from './messageWrites'

/** Who looks after a deal on one side: whoever asked, or has its lead; else the owners. */
const contactsOf = async (deal: PartnershipRow, businessId: string): Promise<string[]> => {
  const lead =
    businessId === deal.owner_business_id && deal.owner_lead_id
      ? await Lead.findById(deal.owner_lead_id, { assigned_member_id: 1 }).lean()
      : null
  const team = await MemberService.teamOf(businessId)
  const involved = team.filter(({ _id }) => _id === deal.requester_member_id || _id === lead?.assigned_member_id)
  return (involved.length > 0 ? involved : team.filter(({ role }) => role === 'owner')).map(({ _id }) => _id)
}

/** A member's message in a partnership's thread, which both businesses read. */
export const writeToPartner = async (
  caller: Caller,
  { thread_id, conversation_id }: NewMessage,
  written: Written,
): Promise<MessageRow> => {
  const deal = await findPartnership(caller, thread_id)
  if (conversation_id) {
    throw invalid('conversation_id', 'messages.other_conversation')
  }
  for (const side of (await BusinessService.byIds(deal.business_ids)).values()) {
    if (side.deleted) {
      throw conflict('partner_gone', 'partnerships.partner_gone', { name: side.name })
    }
  }
  const row = (
    await Message.create({ ...written, business_id: deal.owner_business_id, partnership_id: deal._id })
  ).toObject()
  for (const businessId of deal.business_ids) {
    await emit(businessId, 'message.new', present(row))
    if (businessId !== caller.business._id) {
      await NoticeService.send(businessId, await contactsOf(deal, businessId), {
        kind: 'message',
        wording: {
          key: 'messages.partner_wrote',
          values: { name: caller.member.name, business: caller.business.name },
        },
        target: { screen: 'partnership', id: deal._id },
      })
    }
  }
  return row
}
