import type { Story } from '@forecourt/contract'
import type { StoryReach } from '@forecourt/rules'
import { useState } from 'react'
import { useOtherChannels } from '@/hooks/useOtherChannels'
import { canStillGoOut } from '../story/storyStatus'

interface Reach {
  reach: StoryReach
  setReach: (reach: StoryReach) => void
  /** The same Story on other channels, where it can still go out. */
  others: Story[]
}

/**
 * How far a change to a Story is to reach. A failed one recovers by itself, so it starts without its other channels.
 */
export const useStoryReach = (story: Story | undefined): Reach => {
  const [chosen, setReach] = useState<StoryReach>()
  const others = useOtherChannels(story).filter(canStillGoOut)
  return { reach: chosen ?? { scope: 'one', all_channels: story?.state !== 'failed' }, setReach, others }
}
