import type { Chatbot as ChatbotView } from '@forecourt/contract'
import Chatbot from '@/models/Chatbot'
import * as MemberService from '@/services/accounts/MemberService'
import type { Reactions } from '@/services/core/reactions'
import type { Caller } from '@/services/core/scope'

/** A business's settings; off until it saves some. */
export const read = async (business_id: string): Promise<ChatbotView> => {
  const { _id, ...settings } = (await Chatbot.findById(business_id).lean()) ?? new Chatbot().toObject()
  return { business_id, ...settings }
}

/** Replaces the settings. */
export const save = async ({ business }: Caller, settings: Omit<ChatbotView, 'business_id'>): Promise<ChatbotView> => {
  if (settings.handoff_member_id) {
    await MemberService.requireInTeam(business._id, settings.handoff_member_id, 'handoff_member_id')
  }
  await Chatbot.replaceOne({ _id: business._id }, settings, { upsert: true })
  return { business_id: business._id, ...settings }
}

/** Changes some of the settings, and leaves the others. */
export const change = async (caller: Caller, edited: Partial<ChatbotView>): Promise<ChatbotView> => {
  const { business_id, ...settings } = await read(caller.business._id)
  return save(caller, { ...settings, ...edited })
}

export const reactions: Reactions = {
  memberRemoved: (_caller, member, successor) =>
    Chatbot.updateOne({ _id: member.business_id, handoff_member_id: member._id }, { handoff_member_id: successor._id }),
}
