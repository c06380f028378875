import { CHANNEL_KINDS, CHANNEL_MODES } from '@forecourt/rules'
import { z } from 'zod'
import { id, instant, page, phone, requiredText, text } from './common'
import { route } from './route'

export const channelSchema = z.object({
  id,
  business_id: id,
  kind: z.enum(CHANNEL_KINDS),
  /** `unavailable` is locked by the plan. */
  state: z.enum(['disconnected', 'connected', 'error', 'unavailable']),
  mode: z.enum(CHANNEL_MODES).nullable(),
  /** The owner's own label, else the kind's name. */
  label: z.string(),
  /** The connector's address, for owners only. */
  url: z.string().nullable(),
  /** Where a marketplace pulls the listings from, in `feed` mode. */
  feed_url: z.string().nullable(),
  /** The same listings in the format of Meta's vehicle catalogue. */
  meta_feed_url: z.string().nullable(),
  /** Where a messaging connector delivers what customers write. */
  inbound_url: z.string().nullable(),
  external_account: z.string().nullable(),
  /** Why it is in error; on a connected channel, the passing fault that its last check met. */
  last_error: z.string().nullable(),
  checked_at: instant.nullable(),
  /** How many Stories a disconnect would stop. */
  scheduled_stories: z.int(),
  /** How many Stories were stopped, and are neither restored nor dismissed. */
  stopped_stories: z.int(),
  /** What stopped them; null when there are none. */
  stopped_by: z.enum(['outage', 'zone_changed', 'sale_undone', 'several']).nullable(),
})
export type Channel = z.output<typeof channelSchema>

export const channelSummarySchema = channelSchema.pick({ id: true, kind: true, label: true, mode: true, state: true })
export type ChannelSummary = z.output<typeof channelSummarySchema>

/** With the address unchanged, a connector's `secret` may be left out. */
export const connectSchema = z.object({
  mode: z.enum(CHANNEL_MODES),
  label: text(40).optional(),
  url: text(500).optional(),
  secret: text(500).optional(),
})

/**
 * Messaging apps give an empty or null name for a customer who has none, no text for a photo, and
 * texts of up to 4,096 characters.
 */
export const inboundSchema = z.object({
  id: requiredText(200),
  from: phone,
  name: text(120).nullish(),
  body: text(4096).nullish(),
})

export const channelApi = {
  list: route({
    method: 'get',
    path: '/channels',
    summary: 'The five channels',
    access: 'member',
    response: page(channelSchema),
  }),
  connect: route({
    method: 'post',
    path: '/channels/{id}/connect',
    summary: 'Connect or reconnect',
    access: 'owner',
    body: connectSchema,
    response: channelSchema,
  }),
  disconnect: route({
    method: 'post',
    path: '/channels/{id}/disconnect',
    summary: 'Disconnect; its scheduled Stories fail',
    access: 'owner',
    response: channelSchema,
  }),
  check: route({
    method: 'post',
    path: '/channels/{id}/check',
    summary: 'Ask the provider whether the channel works',
    access: 'member',
    response: channelSchema,
  }),
  feed: route({
    method: 'get',
    path: '/feeds/{token}.csv',
    summary: 'The listings of a channel in feed mode',
    access: 'public',
    produces: 'text/csv',
  }),
}
