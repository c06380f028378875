import { type Channel, channelApi } from '@forecourt/contract'
import { isSocial } from '@forecourt/rules'
import { useState } from 'react'
import { useRead } from './useApi'

/** The channels that Stories can go out on, in any state; undefined until they are known. */
export const useSocialChannels = (): Channel[] | undefined =>
  useRead(channelApi.list).data?.items.filter(({ kind }) => isSocial(kind))

export interface ChannelChoice {
  connected: Channel[]
  /** The one that was chosen, else the preferred or the first that is connected. */
  channel: Channel | undefined
  choose: (id: string) => void
}

/** Where new Stories go. */
export const useChannelChoice = (preferredId?: string): ChannelChoice => {
  const social = useSocialChannels()
  const [chosen, choose] = useState<string>()
  const connected = social?.filter(({ state }) => state === 'connected') ?? []
  const channel = connected.find(({ id }) => id === (chosen ?? preferredId))
  return { connected, channel: chosen ? channel : (channel ?? connected[0]), choose }
}
