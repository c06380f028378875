import { z } from 'zod'
import { id, instant, items, page, pageQuery, requiredText } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

export const LONGEST_MESSAGE = 4000

export const messageText = requiredText(LONGEST_MESSAGE)

/** The writer's own name for a message, by which they know it when it comes back. */
export const clientId = z.string().min(1).max(100)

const thread = { thread_kind: z.enum(['partnership', 'lead']), thread_id: id }

export const messageSchema = z.object({
  id,
  ...thread,
  /** Which of a lead's conversations it belongs to. */
  conversation_id: id.nullable(),
  /** The writer's name. */
  sender: z.string(),
  sender_kind: z.enum(['member', 'customer', 'bot']),
  sender_member_id: id.nullable(),
  /** The business that wrote it, which tells a partnership's two sides apart; null for a customer. */
  sender_business_id: id.nullable(),
  body: z.string(),
  sent_at: instant,
  client_id: z.string().nullable(),
  /**
   * A message that leaves by the messaging channel is `sending` first.
   * One that had no way to reach its lead is `failed`, in no conversation.
   */
  state: z.enum(['sending', 'sent', 'failed']),
  error: z.string().nullable(),
})
export type Message = z.output<typeof messageSchema>

export const newMessageSchema = z.object({
  ...thread,
  body: messageText,
  conversation_id: id.optional(),
  client_id: clientId.optional(),
  /** Moves a lead from New to Contacted once the message has gone out. */
  marks_contacted: z.boolean().optional(),
})
export type NewMessage = z.output<typeof newMessageSchema>

/** One way of reaching a lead: a visitor's private page on the storefront, or a phone on the messaging channel. */
export const conversationSchema = z.object({
  id,
  via: z.enum(['storefront', 'messaging']),
  /** As given in this conversation, which need not be the lead's. */
  name: z.string(),
  phone: z.string(),
  vehicle: vehicleSummarySchema.nullable(),
  created_at: instant,
  /** Null while only the team has written. */
  customer_wrote_at: instant.nullable(),
})
export type Conversation = z.output<typeof conversationSchema>

export const messageApi = {
  list: route({
    method: 'get',
    path: '/messages',
    summary: 'A thread, oldest first unless order=newest; `after` is the id of the last message held',
    access: 'member',
    query: pageQuery.extend({
      ...thread,
      after: z.string().max(40).optional(),
      order: z.enum(['oldest', 'newest']).default('oldest'),
    }),
    response: page(messageSchema),
  }),
  send: route({
    method: 'post',
    path: '/messages',
    summary: 'Write in a thread; to a lead, in the conversation where the customer last wrote unless another is named',
    access: 'member',
    body: newMessageSchema,
    response: messageSchema,
    creates: true,
  }),
  retry: route({
    method: 'post',
    path: '/messages/{id}/retry',
    summary: 'Send a failed message again',
    access: 'member',
    response: messageSchema,
  }),
  conversations: route({
    method: 'get',
    path: '/leads/{id}/conversations',
    summary:
      "A lead's conversations, first the one where the customer last wrote; `reachable` says whether a message can get to them",
    access: 'member',
    response: items(conversationSchema).extend({ reachable: z.boolean() }),
  }),
}
