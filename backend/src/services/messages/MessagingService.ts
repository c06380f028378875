import type { inboundSchema } from '@forecourt/contract'
import { formatPhone, normalizePhone } from '@forecourt/rules'
import type { z } from 'zod'
import { word } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import { newId } from '@/models/fields'
import type { LeadRow } from '@/models/Lead'
import Message, { type MessageRow } from '@/models/Message'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { found } from '@/utils/AppError'
import { transact } from '@/utils/transaction'
import { addToConversation } from './messageWrites'

/** What came of a customer's message on the messaging channel. */
export interface Arrival {
  lead: LeadRow
  conversation: ConversationRow
  message: MessageRow
}

/** The phone that a message came from. Messaging apps leave out the plus, of foreign numbers too. */
export const senderOf = (business: BusinessRow, from: string): string =>
  normalizePhone(from, business.country) ?? LeadService.readPhone(business, `+${from.replace(/^00/, '')}`, 'from')

/**
 * A customer's message arrived on the messaging channel; null when its id was seen before.
 * With `notify` false, the seller gets no notice.
 */
export const receive = (
  business: BusinessRow,
  inbound: z.output<typeof inboundSchema>,
  { notify = true } = {},
): Promise<Arrival | null> =>
  transact(business._id, async () => {
    const inbound_id = inbound.id
    const body = inbound.body || word({ language: business.language, business }, { key: 'messages.no_text' })
    const business_id = business._id
    if (await Message.exists({ business_id, inbound_id })) {
      return null
    }
    const phone = senderOf(business, inbound.from)
    const known = await Conversation.findOne({ business_id, handle: phone }).lean()
    const name = inbound.name || known?.name || formatPhone(phone)
    const entry = { kind: 'message', body, record_id: known?._id ?? newId() } as const
    const lead = await (known
      ? IntakeService.receiveMessage(business, known.lead_id, { source: 'chatbot', entry, notify })
      : IntakeService.receiveContact(business, { name, phone, source: 'chatbot', entry, notify }))
    const conversation =
      known ??
      (
        await Conversation.create({
          _id: entry.record_id,
          business_id,
          lead_id: lead._id,
          via: 'messaging',
          name,
          phone,
          handle: phone,
        })
      ).toObject()
    const message = await addToConversation(lead, conversation, {
      sender: name,
      sender_kind: 'customer',
      body,
      inbound_id,
    })
    return { lead, conversation, message }
  })

/** The chatbot's message in a conversation. It is on the timeline, and does not count as the team's reply. */
export const sendAsBot = (
  business: BusinessRow,
  conversationId: string,
  body: string,
  image_url: string | null = null,
): Promise<MessageRow> =>
  transact(business._id, async () => {
    const conversation = found(await Conversation.findOne({ _id: conversationId, business_id: business._id }).lean())
    const lead = await LeadService.find(business._id, conversation.lead_id)
    await ActivityService.add(lead, {
      kind: 'message',
      body,
      origin: { key: 'messages.from_bot' },
      record_id: conversationId,
    })
    return addToConversation(lead, conversation, {
      sender: business.name,
      sender_kind: 'bot',
      sender_business_id: business._id,
      body,
      image_url,
    })
  })
