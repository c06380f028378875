/** What ties a Story to others. A group is one Story on several channels; a series is one Story on several dates. */
export interface LinkedStory {
  channel_id: string
  group_id: string | null
  series_id: string | null
  scheduled_at: Date | string
}

/** How far a change to one Story reaches. */
export interface StoryReach {
  scope: 'one' | 'following'
  all_channels: boolean
}

const timeOf = (story: LinkedStory): number => new Date(story.scheduled_at).getTime()

/** Whether two Stories were scheduled together and still share their time. One given a time of its own stands alone. */
export const areOneGroup = (story: LinkedStory, other: LinkedStory): boolean =>
  story.group_id !== null && story.group_id === other.group_id && timeOf(story) === timeOf(other)

/** Whether a change to `story` also applies to `other`. */
export const changesWith = (story: LinkedStory, other: LinkedStory, reach: StoryReach): boolean => {
  if (!reach.all_channels && other.channel_id !== story.channel_id) {
    return false
  }
  const inSeries = story.series_id !== null && story.series_id === other.series_id
  const follows = reach.scope === 'following' && inSeries && timeOf(other) > timeOf(story)
  return follows || areOneGroup(story, other)
}

/** Stories in their order, with those of one group side by side. */
export const groupStories = <Story extends LinkedStory>(stories: Story[]): [Story, ...Story[]][] => {
  const groups: [Story, ...Story[]][] = []
  for (const story of stories) {
    const group = groups.find(([first]) => areOneGroup(first, story))
    if (group) {
      group.push(story)
    } else {
      groups.push([story])
    }
  }
  return groups
}

/** What a Story shows: its car, or else its own picture. A channel never shows the same thing twice at one time. */
export const subjectOf = (story: { vehicle_id: string | null; design: { photo_key: string | null } }): string | null =>
  story.vehicle_id ?? story.design.photo_key
