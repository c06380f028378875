import type { channelApi } from '@forecourt/contract'
import * as ChannelService from '@/services/channels/ChannelService'
import * as ConnectionService from '@/services/channels/ConnectionService'
import * as RecheckService from '@/services/stories/RecheckService'
import type { Handler } from './handler'

export const list: Handler<typeof channelApi.list> = ({ caller }) => ChannelService.list(caller)

export const connect: Handler<typeof channelApi.connect> = ({ caller, params, body, commit }) =>
  ConnectionService.connect(caller, params.id, body, commit)

export const disconnect: Handler<typeof channelApi.disconnect> = async ({ caller, params, commit }) => {
  await RecheckService.askBeforeStopping(caller.business._id, { channel_id: params.id, state: 'scheduled' })
  return commit(() => ConnectionService.disconnect(caller, params.id))
}

export const check: Handler<typeof channelApi.check> = ({ caller, params, commit }) =>
  ConnectionService.check(caller, params.id, commit)
