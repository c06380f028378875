import type { conversationApi, messageApi } from '@forecourt/contract'
import * as ConversationService from '@/services/messages/ConversationService'
import * as EnquiryService from '@/services/messages/EnquiryService'
import * as MessageService from '@/services/messages/MessageService'
import * as OutgoingService from '@/services/messages/OutgoingService'
import * as VisitorService from '@/services/messages/VisitorService'
import type { Handler } from './handler'

export const contact: Handler<typeof conversationApi.contact> = ({ params, body }) =>
  EnquiryService.contact(params.slug, body)

export const readAsVisitor: Handler<typeof conversationApi.read> = ({ params, bearer }) =>
  VisitorService.read(params.slug, bearer)

export const writeAsVisitor: Handler<typeof conversationApi.write> = ({ params, bearer, body }) =>
  VisitorService.write(params.slug, bearer, body)

export const list: Handler<typeof messageApi.list> = ({ caller, query }) => MessageService.list(caller, query)

export const send: Handler<typeof messageApi.send> = ({ caller, body }) => MessageService.send(caller, body)

export const retry: Handler<typeof messageApi.retry> = ({ caller, params }) => OutgoingService.retry(caller, params.id)

export const conversations: Handler<typeof messageApi.conversations> = ({ caller, params }) =>
  ConversationService.list(caller, params.id)
