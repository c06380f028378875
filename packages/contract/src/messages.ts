import { z } from 'zod'
import { id, instant, page, pageQuery, requiredText } from './common'
import { route } from './route'

export const messageText = requiredText(4000)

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
  body: z.string(),
  sent_at: instant,
})
export type Message = z.output<typeof messageSchema>

export const newMessageSchema = z.object({ ...thread, body: messageText, conversation_id: id.optional() })

export const messageApi = {
  list: route({
    method: 'get',
    path: '/messages',
    summary: 'A thread, oldest first; `after` is the id of the last message held',
    access: 'member',
    query: pageQuery.extend({ ...thread, after: z.string().max(40).optional() }),
    response: page(messageSchema),
  }),
  send: route({ method: 'post', path: '/messages', summary: 'Write in a thread', access: 'member', body: newMessageSchema, response: messageSchema, creates: true }),
}
