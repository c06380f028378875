import { z } from 'zod'
import { inboundSchema } from './channels'
import { id, requiredText, text } from './common'
import { route } from './route'

export const MOST_CHATBOT_QUESTIONS = 10

export const chatbotSettingsSchema = z.object({
  enabled: z.boolean(),
  greeting: text(1000),
  questions: z.array(requiredText(300)).max(MOST_CHATBOT_QUESTIONS),
  handoff_member_id: id.nullable().default(null),
})

export const chatbotSchema = chatbotSettingsSchema.extend({ business_id: id })
export type Chatbot = z.output<typeof chatbotSchema>

export const chatbotApi = {
  read: route({
    method: 'get',
    path: '/chatbot',
    summary: "The chatbot's settings",
    access: 'member',
    response: chatbotSchema,
  }),
  save: route({
    method: 'put',
    path: '/chatbot',
    summary: 'Set the chatbot up',
    access: 'owner',
    body: chatbotSettingsSchema,
    response: chatbotSchema,
  }),
  change: route({
    method: 'patch',
    path: '/chatbot',
    summary: "Change some of the chatbot's settings",
    access: 'owner',
    body: chatbotSettingsSchema.extend({ handoff_member_id: id.nullable() }).partial(),
    response: chatbotSchema,
  }),
  inbound: route({
    method: 'post',
    path: '/channels/{id}/inbound',
    summary: "A customer's message from the messaging connector, with its secret as Bearer",
    access: 'public',
    body: inboundSchema,
    response: z.object({ received: z.literal(true) }),
  }),
}
