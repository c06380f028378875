import { z } from 'zod'
import { activitySchema } from './activities'
import { id, instant, page, pageQuery, text } from './common'
import { LONGEST_MESSAGE } from './messages'
import { route } from './route'

export const waitingSchema = z.object({
  /** The same as `lead_id`. */
  id,
  lead_id: id,
  name: z.string(),
  do_not_contact: z.boolean(),
  assigned_member_id: id.nullable(),
  /** When they first wrote without getting an answer. */
  waiting_since: instant,
  /** The start of what they wrote last, and when. */
  body: z.string(),
  wrote_at: instant,
})
export type Waiting = z.output<typeof waitingSchema>

/** The device's own apps through which a member can write to a customer. */
export const WAYS_BY_HAND = ['messaging', 'sms', 'email'] as const
export type WayByHand = (typeof WAYS_BY_HAND)[number]

export const sentByHandSchema = z.object({
  via: z.enum(WAYS_BY_HAND),
  /** Empty when it was written in the other app. */
  body: text(2 * LONGEST_MESSAGE).default(''),
  /** When it was sent, for a write that waited offline. */
  written_at: instant.optional(),
})

export const inboxApi = {
  list: route({
    method: 'get',
    path: '/inbox',
    summary: 'The customers who are waiting for an answer, the longest wait first unless `order=newest`',
    access: 'member',
    query: pageQuery.extend({ order: z.enum(['oldest', 'newest']).optional() }),
    response: page(waitingSchema),
  }),
  sentByHand: route({
    method: 'post',
    path: '/leads/{id}/sent-by-hand',
    summary: 'Record a message sent from a messaging app, by SMS or by e-mail. It counts as an answer',
    access: 'member',
    body: sentByHandSchema,
    response: activitySchema,
    creates: true,
  }),
  dismiss: route({
    method: 'post',
    path: '/leads/{id}/no-answer-needed',
    summary: 'Take a customer off Waiting without an answer; 409 stale if they wrote after `expected_wrote_at`',
    access: 'member',
    body: z.object({ expected_wrote_at: instant.optional() }),
  }),
}
