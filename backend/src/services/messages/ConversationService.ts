import type { messageApi, NewMessage, ResponseOf } from '@forecourt/contract'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import type { LeadRow } from '@/models/Lead'
import type { MessageRow } from '@/models/Message'
import type { Caller } from '@/services/core/scope'
import * as ChannelService from '@/services/channels/ChannelService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as VehicleService from '@/services/stock/VehicleService'
import { invalid } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import { addToConversation, addToThread, type Written } from './messageWrites'
import { recordSent } from './replies'

const MOST_LISTED = 100
const LATEST_FIRST = { customer_wrote_at: -1, wrote_order: -1 } as const

const ofLead = ({ _id, business_id }: LeadRow): { business_id: string; lead_id: string } => ({
  business_id,
  lead_id: _id,
})

/** The team can write first only through the messaging channel. */
const phoneToWriteTo = async ({ business_id, phones }: LeadRow): Promise<string | undefined> =>
  (await ChannelService.ofKind(business_id, 'messaging')).state === 'connected' ? phones[0] : undefined

/** A lead's conversations, first the one where the customer last wrote. */
export const list = async (caller: Caller, leadId: string): Promise<ResponseOf<typeof messageApi.conversations>> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const rows = await Conversation.find(ofLead(lead)).sort(LATEST_FIRST).limit(MOST_LISTED).lean()
  const cars = await VehicleService.summaries(
    lead.business_id,
    rows.flatMap(({ vehicle_id }) => vehicle_id ?? []),
  )
  const items = rows.map(({ _id, via, name, phone, vehicle_id, created_at, customer_wrote_at }) => ({
    id: _id,
    via,
    name,
    phone,
    vehicle: cars.get(vehicle_id ?? '') ?? null,
    created_at: created_at.toISOString(),
    customer_wrote_at: isoOrNull(customer_wrote_at),
  }))
  return { items, reachable: items.length > 0 || Boolean(await phoneToWriteTo(lead)) }
}

const start = async (lead: LeadRow): Promise<ConversationRow | null> => {
  const phone = await phoneToWriteTo(lead)
  if (!phone) {
    return null
  }
  // The phone may once have been another lead's; its answers now belong here.
  await Conversation.updateMany({ business_id: lead.business_id, handle: phone }, { handle: null })
  return (
    await Conversation.create({
      ...ofLead(lead),
      via: 'messaging',
      name: lead.name,
      phone,
      handle: phone,
      customer_wrote_at: null,
    })
  ).toObject()
}

const replyTarget = async (lead: LeadRow, id: string | undefined): Promise<ConversationRow | null> => {
  const conversation = await Conversation.findOne({ ...ofLead(lead), ...(id && { _id: id }) })
    .sort(LATEST_FIRST)
    .lean()
  if (id && !conversation) {
    throw invalid('conversation_id', 'messages.other_conversation')
  }
  return conversation ?? start(lead)
}

/**
 * With no way to reach the customer, the text is kept and marked as not delivered.
 * It is no reply, so their follow-up stands.
 */
const keepUndelivered = async (caller: Caller, lead: LeadRow, written: Written): Promise<MessageRow> => {
  await ActivityService.add(lead, {
    kind: 'message',
    body: written.body,
    origin: { key: 'messages.undelivered' },
    author: caller.member,
  })
  return addToThread(lead, { ...written, state: 'failed', error: { key: 'messages.no_conversation' } }, caller)
}

/**
 * A member's message to a lead: in the conversation that it names, else the customer's latest, else
 * a new one on the messaging channel.
 */
export const reply = async (
  caller: Caller,
  { thread_id, conversation_id }: NewMessage,
  written: Written,
): Promise<MessageRow> => {
  const { business, member } = caller
  const lead = await LeadService.findVisible(caller, thread_id)
  const conversation = await replyTarget(lead, conversation_id)
  if (!conversation) {
    return keepUndelivered(caller, lead, written)
  }
  if (conversation.via === 'messaging') {
    ChannelService.requireConnected(await ChannelService.ofKind(business._id, 'messaging'))
  }
  const message = await addToConversation(lead, conversation, written)
  const isSent = message.state === 'sent'
  await ActivityService.add(lead, {
    _id: message._id,
    kind: 'message',
    body: written.body,
    origin: isSent ? null : { key: 'messages.not_sent_yet' },
    author: member,
    record_id: conversation._id,
  })
  if (isSent) {
    await recordSent(lead, message)
  }
  return message
}
