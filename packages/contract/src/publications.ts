import { z } from 'zod'
import { channelSummarySchema } from './channels'
import { flag, id, instant, items, page, pageQuery } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

export const PUBLICATION_STATES = ['queued', 'publishing', 'published', 'failed', 'removed'] as const

export const publicationSchema = z.object({
  id,
  vehicle_id: id,
  channel_id: id,
  vehicle: vehicleSummarySchema,
  channel: channelSummarySchema,
  state: z.enum(PUBLICATION_STATES),
  /** The ad is to come down and is not down yet; with `failed`, it is the removal that failed. */
  removing: z.boolean(),
  /** Posted by hand: it waits for someone to confirm that they put it up, or took it down. */
  awaiting_confirmation: z.boolean(),
  /** The ad is still up, but without the car's new price, or without its other changes. `error` says why. */
  failed_update: z.enum(['price', 'details']).nullable(),
  /** For an ad posted by hand, the picture to post. */
  artwork_url: z.string().nullable(),
  link: z.string().nullable(),
  caption: z.string(),
  external_id: z.string().nullable(),
  error: z.string().nullable(),
  next_attempt_at: instant.nullable(),
  updated_at: instant,
})
export type Publication = z.output<typeof publicationSchema>

export const publicationApi = {
  create: route({
    method: 'post',
    path: '/publications',
    summary: 'Publish a vehicle on some channels',
    access: 'member',
    creates: true,
    body: z.object({ vehicle_id: id, channel_ids: z.array(id).min(1).max(5) }),
    response: items(publicationSchema),
  }),
  list: route({
    method: 'get',
    path: '/publications',
    summary:
      'Ads, newest first; needs_attention=true gives those that failed, missed an update or must come down by hand',
    access: 'member',
    query: pageQuery.extend({
      vehicle_id: id.optional(),
      state: z.enum(PUBLICATION_STATES).optional(),
      needs_attention: flag.optional(),
    }),
    response: page(publicationSchema),
  }),
  retry: route({
    method: 'post',
    path: '/publications/{id}/retry',
    summary: 'Try a failed ad, update or removal again',
    access: 'member',
    response: publicationSchema,
  }),
  confirm: route({
    method: 'post',
    path: '/publications/{id}/confirm',
    summary: 'I posted it, or took it down, by hand; the latter also after a failed removal',
    access: 'member',
    response: publicationSchema,
  }),
  takeDown: route({
    method: 'post',
    path: '/publications/{id}/remove',
    summary: 'Take an ad down',
    access: 'member',
    response: publicationSchema,
  }),
}
