import { conversationApi, messageApi } from '@forecourt/contract'
import * as messageController from '@/controllers/messageController'
import { endpoint } from './endpoint'

export default [
  endpoint(conversationApi.contact, messageController.contact),
  endpoint(conversationApi.read, messageController.readAsVisitor),
  endpoint(conversationApi.write, messageController.writeAsVisitor),
  endpoint(messageApi.list, messageController.list),
  endpoint(messageApi.send, messageController.send),
  endpoint(messageApi.retry, messageController.retry),
  endpoint(messageApi.conversations, messageController.conversations),
]
