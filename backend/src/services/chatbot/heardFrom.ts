import { quickFollowUpTime } from '@forecourt/rules'
import Activity from '@/models/Activity'
import BotTalk from '@/models/BotTalk'
import type { BusinessRow } from '@/models/Business'
import Conversation from '@/models/Conversation'
import type { LeadRow } from '@/models/Lead'
import Task from '@/models/Task'
import * as LeadService from '@/services/leads/customers/LeadService'
import { findMatch } from '@/services/leads/customers/matching'
import { now } from '@/utils/clock'

/** Whether a member has written to a lead, noted, moved or assigned it, or planned a step. */
const isWorked = async ({ time_zone }: BusinessRow, { _id: lead_id, business_id }: LeadRow): Promise<boolean> => {
  // A customer's own task is due within the hour, so a later one was put off by a member.
  const putOff = { at: { $gt: quickFollowUpTime('in_an_hour', now(), time_zone) } }
  return Boolean(
    (await Activity.exists({ business_id, lead_id, author_member_id: { $ne: null } })) ??
    (await Task.exists({ business_id, lead_id, $or: [{ cause: 'member' }, putOff] })),
  )
}

/**
 * What the bot has heard from a phone so far.
 * Null when it must stay silent: it speaks only to a lead of its own that nobody has worked.
 */
export const heardFrom = async (business: BusinessRow, phone: string): Promise<string[] | null> => {
  const business_id = business._id
  const conversation = await Conversation.findOne({ business_id, handle: phone }).lean()
  if (!conversation) {
    const known = await findMatch(business_id, { phones: [phone], email: null })
    return known ? null : []
  }
  const talk = await BotTalk.findById(conversation._id).lean()
  if (!talk || talk.handed_off) {
    return null
  }
  const lead = await LeadService.find(business_id, conversation.lead_id)
  const isTheTeams = lead.first_source !== 'chatbot' || lead.do_not_contact || (await isWorked(business, lead))
  return isTheTeams ? null : talk.heard
}
