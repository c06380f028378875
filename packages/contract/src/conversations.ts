import { z } from 'zod'
import { id, instant, items, personName, phone, text } from './common'
import { clientId, LONGEST_MESSAGE, messageText } from './messages'
import { route } from './route'

/**
 * A random text of a visitor's.
 * The same form, sent again with the same one, has no second effect and gets the same answer.
 */
export const formId = clientId.min(20).optional()

/** With it, a form that was edited between two tries with one `client_id` amends the first, and makes no second. */
export const amendable = z.boolean().optional()

export const contactSchema = z.object({
  name: personName,
  phone,
  message: text(LONGEST_MESSAGE).optional(),
  vehicle_id: id.optional(),
  story_id: id.optional(),
  client_id: formId,
  amendable,
})
export type Contact = z.output<typeof contactSchema>

/** A message as its visitor reads it. */
export const visitorMessageSchema = z.object({
  id,
  sender: z.string(),
  mine: z.boolean(),
  body: z.string(),
  sent_at: instant,
})
export type VisitorMessage = z.output<typeof visitorMessageSchema>

export const conversationApi = {
  contact: route({
    method: 'post',
    path: '/public/{slug}/contacts',
    summary: 'Send an enquiry',
    access: 'public',
    body: contactSchema,
    response: z.object({ conversation_token: z.string() }),
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/public/{slug}/conversation',
    summary: 'The conversation whose token is sent as Bearer',
    access: 'public',
    response: items(visitorMessageSchema),
  }),
  write: route({
    method: 'post',
    path: '/public/{slug}/conversation',
    summary: 'Write in the conversation whose token is sent as Bearer',
    access: 'public',
    body: z.object({ body: messageText, client_id: clientId.optional() }),
    response: visitorMessageSchema,
    creates: true,
  }),
}
