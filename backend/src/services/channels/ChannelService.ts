import type { Channel as ChannelView, ChannelSummary, Page } from '@forecourt/contract'
import { CHANNEL_KINDS, type ChannelKind, isSocial } from '@forecourt/rules'
import { addressOf } from '@/channels'
import { type Reader, word, type Wording } from '@/lang/i18n'
import Channel, { type ChannelRow, type Connector } from '@/models/Channel'
import { type Failure, OUTAGES } from '@/models/deliveryFields'
import Story from '@/models/Story'
import { createCache } from '@/realtime/cache'
import type { Caller } from '@/services/core/scope'
import { conflict, forbidden, found, unauthorized } from '@/utils/AppError'
import { isoOrNull } from '@/utils/clock'
import { publicUrl } from '@/utils/links'
import { matchesSealed } from '@/utils/secrets'

const OUTAGE_OF_STATE = {
  connected: 'disconnected',
  disconnected: 'disconnected',
  error: 'access_lost',
  unavailable: 'plan_locked',
} as const

const cache = createCache<ChannelRow[]>({ outdatedBy: ['channel.state'], capacity: 2000 })

/** A business's five channels, in the order of their kinds. */
export const allOf = (businessId: string): Promise<ChannelRow[]> =>
  cache(businessId, '', async () =>
    (await Channel.find({ business_id: businessId }).lean()).sort(
      (one, other) => CHANNEL_KINDS.indexOf(one.kind) - CHANNEL_KINDS.indexOf(other.kind),
    ),
  )

/** One of a business's channels as it is stored this instant, or 404. */
export const find = async (businessId: string, id: string): Promise<ChannelRow> =>
  found(await Channel.findOne({ _id: id, business_id: businessId }).lean())

/** A business's channel of one kind. */
export const ofKind = async (businessId: string, kind: ChannelKind): Promise<ChannelRow> =>
  found(await Channel.findOne({ business_id: businessId, kind }).lean())

/** What a channel is called: the owner's label, else its kind's name. */
export const nameOf = ({ label, kind }: ChannelRow): Wording | string => label || { key: `channels.${kind}` }

/** Why nothing can go out on a channel that is not connected. */
export const outageOf = (channel: ChannelRow): Failure => {
  const error_code = OUTAGE_OF_STATE[channel.state]
  return { error_code, error: { key: `channels.${error_code}`, values: { channel: nameOf(channel) } } }
}

/** A channel that can take something new: 403 when the plan locks it, 409 when it is not connected. */
export const requireConnected = (channel: ChannelRow): ChannelRow => {
  if (channel.state === 'unavailable') {
    throw forbidden('plan_locked')
  }
  if (channel.state !== 'connected') {
    const key = channel.state === 'error' ? 'channels.reconnect_first' : 'channels.connect_first'
    throw conflict('reconnect_required', key, { channel: nameOf(channel) }, { details: { channel_id: channel._id } })
  }
  return channel
}

/**
 * The channel whose connector presents this secret; 401 for any other, so that a stranger learns nothing.
 * Its state is the caller's to check.
 */
export const authenticate = async (id: string, secret: string): Promise<ChannelRow & { connection: Connector }> => {
  const channel = await Channel.findById(id).lean()
  if (channel?.connection?.mode !== 'connector' || !matchesSealed(secret, channel.connection.secret)) {
    throw unauthorized('channels.wrong_secret')
  }
  return { ...channel, connection: channel.connection }
}

/** A channel as other records show it. */
export const summarize = (reader: Reader, channel: ChannelRow): ChannelSummary => ({
  id: channel._id,
  kind: channel.kind,
  label: word(reader, nameOf(channel)),
  mode: channel.connection?.mode ?? null,
  state: channel.state,
})

/** Matches the Stories of a channel that wait for Restore: after an outage, a change of time zone or an undone sale. */
export const stoppedStories = ({ _id, business_id }: ChannelRow): object => ({
  business_id,
  channel_id: _id,
  state: 'failed',
  dismissed: false,
  error_code: { $in: [...OUTAGES, 'zone_changed', 'sale_undone'] },
})

/** How many Stories an outage of a channel would stop. */
export const countScheduled = async ({ _id, business_id, kind }: ChannelRow): Promise<number> =>
  isSocial(kind) ? Story.countDocuments({ business_id, channel_id: _id, state: 'scheduled' }) : 0

type StoryCounts = Pick<ChannelView, 'scheduled_stories' | 'stopped_stories' | 'stopped_by'>

const storyCounts = createCache<StoryCounts>({ outdatedBy: ['story.state', 'stories.changed'], capacity: 5000 })

const stopCause = async (channel: ChannelRow): Promise<ChannelView['stopped_by']> => {
  const [code, ...others] = await Story.distinct('error_code', stoppedStories(channel))
  if (others.length > 0) {
    return 'several'
  }
  return code === 'zone_changed' || code === 'sale_undone' ? code : 'outage'
}

const countStories = (channel: ChannelRow): Promise<StoryCounts> =>
  storyCounts(channel.business_id, channel._id, async () => {
    const stopped_stories = isSocial(channel.kind) ? await Story.countDocuments(stoppedStories(channel)) : 0
    return {
      scheduled_stories: await countScheduled(channel),
      stopped_stories,
      stopped_by: stopped_stories > 0 ? await stopCause(channel) : null,
    }
  })

/** A channel as its team sees it. */
export const present = async (caller: Caller, channel: ChannelRow): Promise<ChannelView> => {
  const { _id, kind, connection } = channel
  return {
    ...summarize(caller, channel),
    business_id: channel.business_id,
    url: caller.member.role === 'owner' ? addressOf(connection) : null,
    feed_url: connection?.mode === 'feed' ? publicUrl(`/feeds/${connection.token}.csv`) : null,
    meta_feed_url: connection?.mode === 'feed' ? publicUrl(`/feeds/${connection.token}/meta.csv`) : null,
    inbound_url: kind === 'messaging' ? publicUrl(`/channels/${_id}/inbound`) : null,
    external_account: channel.external_account,
    last_error: channel.last_error && word(caller, channel.last_error),
    checked_at: isoOrNull(channel.checked_at),
    ...(await countStories(channel)),
  }
}

/** The five channels. */
export const list = async (caller: Caller): Promise<Page<ChannelView>> => ({
  items: await Promise.all((await allOf(caller.business._id)).map((channel) => present(caller, channel))),
  next_cursor: null,
})
