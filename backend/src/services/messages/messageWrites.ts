import type { Message as MessageView } from '@forecourt/contract'
import { type Reader, word } from '@/lang/i18n'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import { newId } from '@/models/fields'
import type { LeadRow } from '@/models/Lead'
import Message, { type MessageRow } from '@/models/Message'
import { emit } from '@/realtime/events'
import { now } from '@/utils/clock'

/** A new message: who wrote it, what it says, and whatever else it has. */
export type Written = Pick<MessageRow, 'sender' | 'sender_kind' | 'body'> & Partial<MessageRow>

/** A message as a member reads it. Only a failure needs a `reader`, to word it. */
export const present = (row: MessageRow, reader?: Reader): MessageView => ({
  id: row._id,
  thread_kind: row.partnership_id ? 'partnership' : 'lead',
  thread_id: row.partnership_id ?? (row.lead_id as string),
  conversation_id: row.conversation_id,
  sender: row.sender,
  sender_kind: row.sender_kind,
  sender_member_id: row.sender_member_id,
  sender_business_id: row.sender_business_id,
  body: row.body,
  sent_at: row.created_at.toISOString(),
  client_id: row.client_id,
  state: row.state,
  error: reader && row.error ? word(reader, row.error) : null,
})

/** Matches a conversation's messages. */
export const within = ({
  _id,
  business_id,
}: Pick<ConversationRow, '_id' | 'business_id'>): { business_id: string; conversation_id: string } => ({
  business_id,
  conversation_id: _id,
})

/**
 * The fields of a message that is to leave by the messaging channel.
 * Behind another it waits to be woken, so that they arrive in order.
 */
export const queued = async (
  conversation: Pick<ConversationRow, '_id' | 'business_id'>,
): Promise<Pick<MessageRow, 'state' | 'run_at'>> => ({
  state: 'sending',
  run_at: (await Message.exists({ ...within(conversation), state: 'sending' })) ? null : now(),
})

/** The one way in which a message joins a lead's thread. Only those who may see the lead hear of it. */
export const addToThread = async (lead: LeadRow, written: Written, reader?: Reader): Promise<MessageRow> => {
  const row = (await Message.create({ ...written, business_id: lead.business_id, lead_id: lead._id })).toObject()
  await emit(lead.business_id, 'message.new', present(row, reader), lead)
  return row
}

/** Adds a message to one of a lead's conversations, and enqueues it if it is to leave by the messaging channel. */
export const addToConversation = async (
  lead: LeadRow,
  conversation: ConversationRow,
  written: Written,
): Promise<MessageRow> => {
  const fromCustomer = written.sender_kind === 'customer'
  if (fromCustomer) {
    await Conversation.updateOne({ _id: conversation._id }, { customer_wrote_at: now(), wrote_order: newId() })
  }
  const delivery = !fromCustomer && conversation.via === 'messaging' && (await queued(conversation))
  return addToThread(lead, { ...written, ...within(conversation), ...delivery })
}
