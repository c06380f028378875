import type { Conversation as ConversationView, NewMessage } from '@forecourt/contract'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import type { LeadRow } from '@/models/Lead'
import type { MessageRow } from '@/models/Message'
import type { Caller } from '@/services/core/scope'
import * as ChannelService from '@/services/channels/ChannelService'
import * as IntakeService from '@/services/leads/IntakeService'
import * as LeadService from '@/services/leads/LeadService'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, invalid } from '@/utils/AppError'
import { addToConversation, type Written } from './messageWrites'

const MOST_LISTED = 100
const LATEST_FIRST = { customer_wrote_at: -1, _id: -1 } as const

const ofLead = ({ _id, business_id }: LeadRow): { business_id: string, lead_id: string } => ({ business_id, lead_id: _id })

/** A lead's conversations, first the one where the customer last wrote. */
export const list = async (caller: Caller, leadId: string): Promise<{ items: ConversationView[] }> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const rows = await Conversation.find(ofLead(lead)).sort(LATEST_FIRST).limit(MOST_LISTED).lean()
  const cars = await VehicleService.summaries(lead.business_id, rows.flatMap(({ vehicle_id }) => vehicle_id ?? []))
  const items = rows.map(({ _id, via, name, phone, vehicle_id, created_at, customer_wrote_at }) => ({
    id: _id,
    via,
    name,
    phone,
    vehicle: cars.get(vehicle_id ?? '') ?? null,
    created_at: created_at.toISOString(),
    customer_wrote_at: customer_wrote_at.toISOString(),
  }))
  return { items }
}

const replyTarget = async (lead: LeadRow, id: string | undefined): Promise<ConversationRow> => {
  const conversation = await Conversation.findOne({ ...ofLead(lead), ...(id && { _id: id }) }).sort(LATEST_FIRST).lean()
  if (!conversation) {
    throw id ? invalid('conversation_id', 'messages.other_conversation') : conflict('no_conversation', 'messages.no_conversation', { name: lead.name })
  }
  return conversation
}

/** A member's answer to a lead, in the conversation that it names or else the customer's latest. */
export const reply = async (caller: Caller, { thread_id, conversation_id }: NewMessage, written: Written): Promise<MessageRow> => {
  const { business, member } = caller
  const lead = await LeadService.findVisible(caller, thread_id)
  const conversation = await replyTarget(lead, conversation_id)
  if (conversation.via === 'messaging') {
    ChannelService.requireConnected(await ChannelService.ofKind(business._id, 'messaging'))
  }
  await IntakeService.recordReply(business, lead, { kind: 'message', body: written.body, author: member, record_id: conversation._id })
  return addToConversation(lead, conversation, written)
}
