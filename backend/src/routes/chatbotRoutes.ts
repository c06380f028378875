import { chatbotApi } from '@forecourt/contract'
import * as chatbotController from '@/controllers/chatbotController'
import { endpoint } from './endpoint'

export default [
  endpoint(chatbotApi.read, chatbotController.read),
  endpoint(chatbotApi.save, chatbotController.save),
  endpoint(chatbotApi.change, chatbotController.change),
  endpoint(chatbotApi.inbound, chatbotController.inbound, { rate: 'program' }),
]
