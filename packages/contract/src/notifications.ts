import { z } from 'zod'
import { id, instant, localDate, page, pageQuery } from './common'
import { route } from './route'

/** What a notice opens; `id` is the record's, where there is one. */
export const noticeTargetSchema = z.object({
  screen: z.enum([
    'lead',
    'follow_ups',
    'leads',
    'conversation',
    'waiting',
    'story',
    'failed_stories',
    'fill_week',
    'publications',
    'integrations',
    'lead_sources',
    'agenda',
    'appraisal',
    'partnership',
    'vehicle',
    'settings',
  ]),
  id: id.optional(),
  /** For `fill_week`, the week's first date. */
  date: localDate.optional(),
})
export type NoticeTarget = z.output<typeof noticeTargetSchema>

export const notificationSchema = z.object({
  id,
  kind: z.string(),
  body: z.string(),
  read: z.boolean(),
  target: noticeTargetSchema,
  /** The lead that it names, so that a device can drop it with that lead. */
  lead_id: id.nullable(),
  created_at: instant,
})
export type Notification = z.output<typeof notificationSchema>

const unread = z.int()

export const notificationApi = {
  list: route({
    method: 'get',
    path: '/notifications',
    summary: "The caller's notices, newest first; `unread` counts up to 100",
    access: 'member',
    query: pageQuery,
    response: page(notificationSchema).extend({ unread }),
  }),
  markRead: route({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark some notices read, or all',
    access: 'member',
    body: z.object({ ids: z.array(id).max(100).optional() }),
    response: z.object({ unread }),
  }),
}
