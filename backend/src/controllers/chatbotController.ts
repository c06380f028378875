import type { chatbotApi } from '@forecourt/contract'
import * as ChatbotService from '@/services/chatbot/ChatbotService'
import * as TalkService from '@/services/chatbot/TalkService'
import type { Handler } from './handler'

export const read: Handler<typeof chatbotApi.read> = ({ caller }) => ChatbotService.read(caller.business._id)

export const save: Handler<typeof chatbotApi.save> = ({ caller, body }) => ChatbotService.save(caller, body)

export const inbound: Handler<typeof chatbotApi.inbound> = ({ params, bearer, body }) =>
  TalkService.receive(params.id, bearer, body)

export const change: Handler<typeof chatbotApi.change> = ({ caller, body }) => ChatbotService.change(caller, body)
