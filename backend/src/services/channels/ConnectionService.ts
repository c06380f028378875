import type { BodyOf, Channel as ChannelView, channelApi } from '@forecourt/contract'
import { modesOf } from '@forecourt/rules'
import { driverOf, orFault } from '@/channels'
import { addressFault } from '@/channels/addressGuard'
import type { ChannelRow, Connection } from '@/models/Channel'
import type { Caller } from '@/services/core/scope'
import { forbidden, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { newToken, seal } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import * as ChannelService from './ChannelService'
import { saveChannel, stillUses } from './channelWrites'

type ConnectRequest = BodyOf<typeof channelApi.connect>
type Commit = (work: () => Promise<ChannelView>) => Promise<ChannelView>

const findUnlocked = async (caller: Caller, id: string): Promise<ChannelRow> => {
  const channel = await ChannelService.find(caller.business._id, id)
  if (channel.state === 'unavailable') {
    throw forbidden('plan_locked')
  }
  return channel
}

const connectionFor = ({ kind, connection }: ChannelRow, { mode, url, secret }: ConnectRequest): Connection => {
  if (!modesOf(kind).includes(mode)) {
    throw invalid('mode', 'channels.wrong_mode')
  }
  if (mode === 'manual') {
    return { mode }
  }
  if (mode === 'feed') {
    // A marketplace already has the address, so only a disconnect ends it.
    return connection?.mode === 'feed' ? connection : { mode, token: newToken() }
  }
  const fault = addressFault(url ?? '')
  if (fault || !url) {
    throw invalid('url', fault ?? 'channels.bad_address')
  }
  const address = new URL(url).href.replace(/\/+$/, '')
  // A stored secret only ever goes back to the address that it was given for.
  if (!secret && connection?.mode === 'connector' && connection.url === address) {
    return connection
  }
  if (!secret || !/^[ -~]+$/.test(secret)) {
    throw invalid('secret', 'channels.bad_secret')
  }
  return { mode, url: address, secret: seal(secret) }
}

/** Connects a channel, once its provider has accepted the secret. A refusal leaves it as it was. */
export const connect = async (
  caller: Caller,
  id: string,
  request: ConnectRequest,
  commit: Commit,
): Promise<ChannelView> => {
  const connection = connectionFor(await findUnlocked(caller, id), request)
  const status = await orFault(driverOf(connection).status())
  if (status.kind === 'fault') {
    const { type, reason } = status
    throw type === 'denied' ? invalid('secret', 'channels.wrong_secret') : invalid('url', reason.key, reason.values)
  }
  return commit(async () => {
    const before = await findUnlocked(caller, id)
    const change = {
      state: 'connected',
      label: request.label ?? before.label,
      connection,
      external_account: status.account,
      last_error: null,
      checked_at: now(),
    } as const
    return ChannelService.present(caller, await saveChannel(before, change))
  })
}

/** Disconnects a channel and forgets its secret. */
export const disconnect = async (caller: Caller, id: string): Promise<ChannelView> => {
  const before = await ChannelService.find(caller.business._id, id)
  const channel = await saveChannel(before, {
    state: before.state === 'unavailable' ? 'unavailable' : 'disconnected',
    connection: null,
    external_account: null,
    last_error: null,
    checked_at: null,
  })
  return ChannelService.present(caller, channel)
}

/** Asks a channel's provider whether it works, and gives what to store. Only a denial puts the channel in error. */
const examine = async ({ connection }: ChannelRow): Promise<Partial<ChannelRow>> => {
  if (!connection) {
    return {}
  }
  const status = await orFault(driverOf(connection).status())
  if (status.kind === 'works') {
    return { state: 'connected', external_account: status.account, last_error: null }
  }
  return { last_error: status.reason, ...(status.type === 'denied' && { state: 'error' }) }
}

/**
 * Drops a check's result if the channel changed while the answer was on its way, as when a post was denied meanwhile.
 */
const recordCheck = async (checked: ChannelRow, result: Partial<ChannelRow>): Promise<ChannelRow> => {
  const channel = await ChannelService.find(checked.business_id, checked._id)
  const unchanged = checked.connection && stillUses(channel, checked.connection) && channel.state === checked.state
  return unchanged ? saveChannel(channel, { ...result, checked_at: now() }) : channel
}

/** A member's check, which also brings a channel in error back once its provider accepts the secret again. */
export const check = async (caller: Caller, id: string, commit: Commit): Promise<ChannelView> => {
  const channel = await findUnlocked(caller, id)
  const result = await examine(channel)
  return commit(async () => ChannelService.present(caller, await recordCheck(channel, result)))
}

/** The channel's job: the hourly check. */
export const checkOnTime = async (channel: ChannelRow): Promise<void> => {
  const result = await examine(channel)
  await transact(channel.business_id, () => recordCheck(channel, result))
}

/** A check that keeps throwing shows on the channel's card. The next one is in an hour, as ever. */
export const giveUpCheck = (channel: ChannelRow): Promise<unknown> =>
  transact(channel.business_id, () => recordCheck(channel, { last_error: { key: 'channels.check_failed' } }))
