import { type Story, storyApi } from '@forecourt/contract'
import { after, areOneGroup, MINUTE } from '@forecourt/rules'
import { useRead } from './useApi'

/** The same Story on its other channels. */
export const useOtherChannels = (story: Story | undefined): Story[] => {
  const query = story && {
    from: story.scheduled_at,
    to: after(new Date(story.scheduled_at), MINUTE).toISOString(),
    limit: 100,
  }
  const sameTime = useRead(storyApi.list, { query }, { enabled: Boolean(story?.group_id) }).data?.items ?? []
  return sameTime.filter((other) => story && other.id !== story.id && areOneGroup(story, other))
}
