import { isDeepStrictEqual } from 'node:util'
import { after, HOUR } from '@forecourt/rules'
import { capabilitiesOf } from '@/channels'
import type { Wording } from '@/lang/i18n'
import Channel, { type ChannelRow, type Connection } from '@/models/Channel'
import { emit } from '@/realtime/events'
import { announce } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import * as ChannelService from './ChannelService'
import { alert } from './alerts'

const tellOfOutage = async (channel: ChannelRow, count: number): Promise<void> => {
  const cause: Wording =
    channel.state === 'error'
      ? { key: 'channels.reconnect_first', values: { channel: ChannelService.nameOf(channel) } }
      : ChannelService.outageOf(channel).error
  if (count > 0) {
    await alert(channel.business_id, {
      kind: 'stories_stopped',
      wording: { key: 'channels.stories_stopped', values: { cause, count } },
      target: { screen: 'failed_stories' },
    })
  } else if (channel.state === 'error') {
    await alert(channel.business_id, { kind: 'channel_error', wording: cause, target: { screen: 'integrations' } })
  }
}

/**
 * The one way in which a channel is written.
 * When it stops working, what waits on it fails at once and the owners get one notice.
 */
export const saveChannel = async (before: ChannelRow, change: Partial<ChannelRow>): Promise<ChannelRow> => {
  const channel = { ...before, ...change }
  const checkedHourly = channel.state === 'connected' && capabilitiesOf(channel.connection).callsProvider
  const run_at = checkedHourly ? (change.run_at ?? after(now(), HOUR)) : null
  await Channel.updateOne({ _id: channel._id }, { ...change, run_at })
  if (before.state === 'connected' && channel.state !== 'connected') {
    await tellOfOutage(channel, await ChannelService.countScheduled(channel))
  }
  if ('connection' in change || before.state !== channel.state) {
    await announce('channelChanged', before, channel)
  }
  await emit(channel.business_id, 'channel.state', { id: channel._id, state: channel.state })
  return channel
}

/**
 * Whether a channel still uses the connection that a call went through: not reconnected, disconnected or locked since.
 */
export const stillUses = ({ connection, state }: ChannelRow, used: Connection): boolean =>
  state !== 'unavailable' && capabilitiesOf(used).callsProvider && isDeepStrictEqual(connection, used)

/**
 * Puts a channel in error because its provider denied a call.
 * Gives null when it has been connected anew since, or disconnected.
 */
export const loseAccess = (
  { _id, business_id }: ChannelRow,
  used: Connection,
  reason: Wording,
): Promise<ChannelRow | null> =>
  transact(business_id, async () => {
    const channel = await ChannelService.find(business_id, _id)
    if (!stillUses(channel, used)) {
      return null
    }
    return channel.state === 'error' ? channel : saveChannel(channel, { state: 'error', last_error: reason })
  })
