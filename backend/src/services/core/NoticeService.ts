import type { notificationApi, NoticeTarget, PageQuery, ResponseOf } from '@forecourt/contract'
import type { QueryFilter } from 'mongoose'
import { word, type Wording } from '@/lang/i18n'
import Notification, { type NotificationRow } from '@/models/Notification'
import { emit } from '@/realtime/events'
import { pageOf } from '@/utils/paging'
import { coversOf } from './cover'
import { type Assigned, type Caller, inBusiness, inSight, seesAll } from './scope'

const MOST_COUNTED = 100

export interface Notice {
  kind: string
  wording: Wording
  target: NoticeTarget
  /** The lead that it names; it then shows only while its reader may see that lead. */
  lead?: Assigned & { _id: string }
  /** True when it would make no sense to whoever covers for its reader. */
  personal?: boolean
}

/** What a lead's seller is told, whoever covers for them is told too. */
const readersOf = async (businessId: string, memberIds: (string | null)[], notice: Notice): Promise<Set<string>> => {
  const sellerId = notice.lead?.assigned_member_id ?? null
  const covers = !notice.personal && memberIds.includes(sellerId) ? await coversOf(businessId, sellerId) : []
  return new Set([...memberIds.filter((id) => id !== null), ...covers.map(({ _id }) => _id)])
}

/** Puts a notice in some members' inboxes, and tells their apps. */
export const send = async (businessId: string, memberIds: (string | null)[], notice: Notice): Promise<void> => {
  const { kind, wording, target, lead } = notice
  for (const member_id of await readersOf(businessId, memberIds, notice)) {
    const row = await Notification.create({
      kind,
      wording,
      target,
      business_id: businessId,
      member_id,
      lead_id: lead?._id,
      assigned_member_id: lead?.assigned_member_id,
    })
    await emit(businessId, 'notification.new', { id: row._id }, { member_id })
  }
}

const inboxOf = (caller: Caller): QueryFilter<NotificationRow> => ({
  ...inBusiness(caller),
  member_id: caller.member._id,
  ...(!seesAll(caller.member) && { $or: [{ lead_id: null }, inSight(caller)] }),
})

const countUnread = (caller: Caller): Promise<number> =>
  Notification.countDocuments({ ...inboxOf(caller), read: false }, { limit: MOST_COUNTED })

/** The caller's inbox. */
export const list = async (caller: Caller, query: PageQuery): Promise<ResponseOf<typeof notificationApi.list>> => {
  const [{ rows, next_cursor }, unread] = await Promise.all([
    pageOf(Notification, { filter: inboxOf(caller), by: 'created_at', order: 'descending' }, query),
    countUnread(caller),
  ])
  const items = rows.map(({ _id, kind, wording, read, target, lead_id, created_at }) => ({
    id: _id,
    kind,
    body: word(caller, wording),
    read,
    target,
    lead_id,
    created_at: created_at.toISOString(),
  }))
  return { items, next_cursor, unread }
}

/** Marks some notices read, or all of them. */
export const markRead = async (caller: Caller, ids?: string[]): Promise<{ unread: number }> => {
  await Notification.updateMany({ ...inboxOf(caller), read: false, ...(ids && { _id: { $in: ids } }) }, { read: true })
  return { unread: await countUnread(caller) }
}
