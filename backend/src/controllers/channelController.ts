import type { channelApi } from '@forecourt/contract'
import * as ChannelService from '@/services/channels/ChannelService'
import * as ConnectionService from '@/services/channels/ConnectionService'
import type { Handler } from './handler'

export const list: Handler<typeof channelApi.list> = ({ caller }) => ChannelService.list(caller)

export const connect: Handler<typeof channelApi.connect> = ({ caller, params, body, commit }) =>
  ConnectionService.connect(caller, params.id, body, commit)

export const disconnect: Handler<typeof channelApi.disconnect> = ({ caller, params, commit }) =>
  ConnectionService.disconnect(caller, params.id, commit)

export const check: Handler<typeof channelApi.check> = ({ caller, params, commit }) =>
  ConnectionService.check(caller, params.id, commit)
