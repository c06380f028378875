import type { notificationApi } from '@forecourt/contract'
import * as NoticeService from '@/services/core/NoticeService'
import type { Handler } from './handler'

export const list: Handler<typeof notificationApi.list> = ({ caller, query }) => NoticeService.list(caller, query)

export const markRead: Handler<typeof notificationApi.markRead> = ({ caller, body }) =>
  NoticeService.markRead(caller, body.ids)
