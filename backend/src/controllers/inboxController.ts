import type { inboxApi, savedReplyApi } from '@forecourt/contract'
import * as InboxService from '@/services/inbox/InboxService'
import * as SavedReplyService from '@/services/inbox/SavedReplyService'
import type { Handler } from './handler'

export const list: Handler<typeof inboxApi.list> = ({ caller, query }) => InboxService.list(caller, query)

export const sentByHand: Handler<typeof inboxApi.sentByHand> = ({ caller, params, body }) =>
  InboxService.recordSentByHand(caller, params.id, body)

export const dismiss: Handler<typeof inboxApi.dismiss> = ({ caller, params, body }) =>
  InboxService.dismiss(caller, params.id, body.expected_wrote_at)

export const replies: Handler<typeof savedReplyApi.list> = ({ caller }) => SavedReplyService.list(caller)

export const addReply: Handler<typeof savedReplyApi.create> = ({ caller, body }) =>
  SavedReplyService.create(caller, body)

export const changeReply: Handler<typeof savedReplyApi.change> = ({ caller, params, body }) =>
  SavedReplyService.change(caller, params.id, body)

export const removeReply: Handler<typeof savedReplyApi.remove> = ({ caller, params }) =>
  SavedReplyService.remove(caller, params.id)
