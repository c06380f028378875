import type { BodyOf, conversationApi, VisitorMessage } from '@forecourt/contract'
import type { BusinessRow } from '@/models/Business'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import Message, { type MessageRow } from '@/models/Message'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import { unauthorized } from '@/utils/AppError'
import { sameSecret, signature } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import { addToConversation, within } from './messageWrites'

/** How far back a visitor's page goes. */
const MOST_SHOWN = 300

/** What opens a conversation to its visitor. It is signed, so nothing that opens one is stored. */
export const tokenOf = (conversationId: string): string =>
  `${conversationId}.${signature(`conversation ${conversationId}`)}`

const open = async (business: BusinessRow, token: string): Promise<ConversationRow> => {
  const [id = ''] = token.split('.')
  const conversation =
    sameSecret(token, tokenOf(id)) && (await Conversation.findOne({ _id: id, business_id: business._id }).lean())
  if (!conversation) {
    throw unauthorized('messages.not_yours')
  }
  return conversation
}

const present = ({ _id, sender, sender_kind, body, created_at }: MessageRow): VisitorMessage => ({
  id: _id,
  sender,
  mine: sender_kind === 'customer',
  body,
  sent_at: created_at.toISOString(),
})

/** The conversation that a token opens, oldest message first. */
export const read = async (slug: string, token: string): Promise<{ items: VisitorMessage[] }> => {
  const conversation = await open(await BusinessService.bySlug(slug), token)
  const rows = await Message.find(within(conversation), 'sender sender_kind body created_at')
    .sort({ created_at: -1, _id: -1 })
    .limit(MOST_SHOWN)
    .lean()
  return { items: rows.reverse().map(present) }
}

/** A visitor's message, which sets a follow-up and tells the seller. A repeated `client_id` has no second effect. */
export const write = async (
  slug: string,
  token: string,
  { body, client_id }: BodyOf<typeof conversationApi.write>,
): Promise<VisitorMessage> => {
  const business = await BusinessService.bySlug(slug)
  // Checked before the transaction too, so that a stranger's tries never hold up the business's writes.
  await open(business, token)
  return present(
    await transact(business._id, async () => {
      const conversation = await open(business, token)
      const earlier =
        client_id &&
        (await Message.findOne({ ...within(conversation), sender_kind: 'customer', client_id, body }).lean())
      if (earlier) {
        return earlier
      }
      const lead = await IntakeService.receiveMessage(business, conversation.lead_id, {
        source: 'storefront',
        entry: { kind: 'message', body, record_id: conversation._id },
      })
      return addToConversation(lead, conversation, {
        sender: conversation.name,
        sender_kind: 'customer',
        body,
        client_id,
      })
    }),
  )
}
