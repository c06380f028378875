import type { Message as MessageView } from '@forecourt/contract'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import { FRESH_START } from '@/models/deliveryFields'
import Message, { type MessageRow } from '@/models/Message'
import { emit } from '@/realtime/events'
import { connectionTo, unchanged } from '@/services/channels/attempts'
import * as ChannelService from '@/services/channels/ChannelService'
import * as DeliveryService from '@/services/channels/DeliveryService'
import { failed, type Outcome, SERVER_FAULT } from '@/services/channels/outcomes'
import * as NoticeService from '@/services/core/NoticeService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { conflict, found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { present, queued, within } from './messageWrites'
import { recordFailed, recordSent } from './replies'

const STATE_AFTER = { done: 'sent', by_hand: 'sent', retry: 'sending', failed: 'failed' } as const

const record = async (row: MessageRow, conversation: ConversationRow, change: Partial<MessageRow>): Promise<void> => {
  const message = await Message.findOneAndUpdate(unchanged(row), change, {
    returnDocument: 'after',
  }).lean()
  if (!message?.lead_id) {
    return
  }
  if (row.state === 'sending' && message.state !== 'sending') {
    await Message.findOneAndUpdate(
      { ...within(conversation), state: 'sending' },
      { run_at: now() },
      { sort: { created_at: 1, _id: 1 } },
    )
  }
  const lead = await LeadService.find(message.business_id, message.lead_id)
  await emit(lead.business_id, 'message.state', { id: message._id }, lead)
  if (message.state === 'sent') {
    await recordSent(lead, message)
  }
  if (message.state === 'failed') {
    await recordFailed(lead, message)
    await NoticeService.send(lead.business_id, [message.sender_member_id, lead.assigned_member_id], {
      kind: 'message_failed',
      wording: { key: 'messages.not_delivered', values: { name: lead.name, reason: message.error ?? '' } },
      target: { screen: 'conversation', id: lead._id },
      lead,
    })
  }
}

const recordOutcome = async (row: MessageRow, conversation: ConversationRow, outcome: Outcome): Promise<void> => {
  if (outcome.kind === 'nothing') {
    return
  }
  const state = STATE_AFTER[outcome.kind]
  // An attempt holds a copy of the secret, for which a sent message has no more use.
  const change = { ...outcome.change, state, ...(state === 'sent' && { attempt: null }) }
  await transact(row.business_id, () => record(row, conversation, change))
}

/**
 * The message job: one try at the messaging channel.
 * Once a message is sent or has failed, the next of its conversation goes.
 */
export const deliver = async (row: MessageRow): Promise<void> => {
  const conversation = await Conversation.findById(row.conversation_id).lean()
  if (!conversation) {
    // Its customer was erased just now, and this row with them.
    return
  }
  const delivery = {
    model: Message,
    row,
    channel: await ChannelService.ofKind(row.business_id, 'messaging'),
    resource: 'messages',
  } as const
  const body = { to: conversation.phone, body: row.body, image_url: row.image_url ?? undefined }
  const outcome = await (row.state === 'failed'
    ? DeliveryService.recheck(delivery)
    : DeliveryService.deliver(delivery, async () => ({ body })))
  await recordOutcome(row, conversation, outcome)
}

/** Fails a message whose job keeps throwing, which also lets the next of its conversation go. */
export const giveUp = async (row: MessageRow): Promise<void> => {
  const conversation = await Conversation.findById(row.conversation_id).lean()
  if (conversation && row.state === 'sending') {
    await recordOutcome(row, conversation, failed(SERVER_FAULT))
  } else {
    await Message.updateOne(unchanged(row), { run_at: null })
  }
}

/**
 * Sends a failed message again.
 * The provider is asked first; if it cannot say, the member's word that it did not arrive is believed.
 */
export const retry = async (caller: Caller, id: string): Promise<MessageView> => {
  const row = found(await Message.findOne({ _id: id, ...inBusiness(caller) }).lean())
  const lead = await LeadService.findVisible(caller, found(row.lead_id))
  if (row.state !== 'failed') {
    throw conflict('not_failed', 'messages.not_failed')
  }
  if (!row.conversation_id) {
    throw conflict('no_conversation', 'messages.no_conversation')
  }
  const channel = ChannelService.requireConnected(await ChannelService.ofKind(row.business_id, 'messaging'))
  const provider = row.attempt && connectionTo(row.attempt, channel)
  const change = {
    ...FRESH_START,
    attempt: provider && ({ state: 'unconfirmed', through: provider } as const),
    revision: row.revision + 1,
    ...(await queued({ _id: row.conversation_id, business_id: row.business_id })),
  }
  await Message.updateOne({ _id: id }, change)
  await emit(row.business_id, 'message.state', { id }, lead)
  return present({ ...row, ...change })
}
