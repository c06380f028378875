import type { Channel, Page } from '@forecourt/contract'
import { useIsFocused } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

interface TickedChannels {
  ticked: (channel: Channel) => boolean
  tick: (channel: Channel, on: boolean) => void
  /** It was connected, or changed its mode, while the member was looking at the list. */
  changed: (channel: Channel) => boolean
}

const workingMode = ({ state, mode }: Channel): Channel['mode'] => (state === 'connected' ? mode : null)

/**
 * Every connected channel starts ticked.
 * One that changes under the member's eyes is unticked until they tick it themselves.
 */
export const useTickedChannels = ({ data, isFetching }: UseQueryResult<Page<Channel>>): TickedChannels => {
  const focused = useIsFocused()
  const [seen, setSeen] = useState<Channel[]>()
  const [choices, setChoices] = useState<Record<string, { on: boolean; mode: Channel['mode'] }>>({})
  // What the member connects on another screen, and comes back to, is no surprise to them.
  if (!focused && seen) {
    setSeen(undefined)
  }
  if (focused && !seen && data && !isFetching) {
    setSeen(data.items)
  }

  const changed = (channel: Channel): boolean => {
    const first = seen?.find(({ id }) => id === channel.id) ?? channel
    const reviewedMode = choices[channel.id]?.mode ?? workingMode(first)
    return reviewedMode !== workingMode(channel)
  }
  return {
    changed,
    ticked: (channel) => !changed(channel) && (choices[channel.id]?.on ?? true),
    tick: ({ id, mode }, on) => setChoices({ ...choices, [id]: { on, mode } }),
  }
}
