import { type Channel, channelApi } from '@forecourt/contract'
import { isSocial } from '@forecourt/rules'
import { useState } from 'react'
import { useRead } from './useApi'

/** The channels that Stories can go out on, in any state; undefined until they are known. */
export const useSocialChannels = (): Channel[] | undefined =>
  useRead(channelApi.list).data?.items.filter(({ kind }) => isSocial(kind))

export interface ChannelChoice {
  /** Those that are connected, and any that was when it was ticked. */
  offered: Channel[]
  ticked: Channel[]
  /** Ticked, and no longer connected. */
  lost: Channel[]
  toggle: (id: string) => void
}

/** Where new Stories go. It starts on the preferred or the first connected channel, and then changes only by a tap. */
export const useChannelChoice = (preferredId?: string): ChannelChoice => {
  const social = useSocialChannels() ?? []
  const [tickedIds, setTickedIds] = useState<string[]>()
  const connected = social.filter(({ state }) => state === 'connected')
  const first = connected.find(({ id }) => id === preferredId) ?? connected[0]
  if (!tickedIds && first) {
    setTickedIds([first.id])
  }
  const ticked = social.filter(({ id }) => tickedIds?.includes(id))
  return {
    offered: social.filter((channel) => connected.includes(channel) || ticked.includes(channel)),
    ticked,
    lost: ticked.filter((channel) => !connected.includes(channel)),
    toggle: (id) => setTickedIds((ids = []) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
  }
}
