import { inboxApi, savedReplyApi } from '@forecourt/contract'
import * as inboxController from '@/controllers/inboxController'
import { endpoint } from './endpoint'

export default [
  endpoint(inboxApi.list, inboxController.list),
  endpoint(inboxApi.sentByHand, inboxController.sentByHand),
  endpoint(inboxApi.dismiss, inboxController.dismiss),
  endpoint(savedReplyApi.list, inboxController.replies),
  endpoint(savedReplyApi.create, inboxController.addReply),
  endpoint(savedReplyApi.change, inboxController.changeReply),
  endpoint(savedReplyApi.remove, inboxController.removeReply),
]
