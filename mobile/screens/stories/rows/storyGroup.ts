import type { Story } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { storyStatus } from '../story/storyStatus'

/** One Story on each of its channels. */
export type StoryGroup = [Story, ...Story[]]

/** Whether one pill can speak for all of a group's channels. */
export const isInStep = (group: StoryGroup): boolean =>
  new Set(group.map((story) => storyStatus(story).label)).size === 1

/** The Story through which a group is moved; none once it has gone out or stopped everywhere. */
export const movableOf = (group: StoryGroup): Story | undefined => group.find(({ state }) => state === 'scheduled')

/** "12 visits", "2 leads" and "1 sale", each only if there were any. */
export const broughtBy = (stories: Story[]): string[] => {
  const total = (field: 'visit_count' | 'lead_count' | 'sale_count'): number =>
    stories.reduce((sum, story) => sum + story[field], 0)
  const counts = [
    { key: 'planning.visits', count: total('visit_count') },
    { key: 'stories.leads', count: total('lead_count') },
    { key: 'planning.sales', count: total('sale_count') },
  ] as const
  return counts.filter(({ count }) => count > 0).map(({ key, count }) => t(key, { count }))
}

/** Where some Stories go, how, and what they brought. */
export const factsOf = (stories: Story[]): string => {
  const channels = stories.map(({ channel }) => channel.label).join(' + ')
  const byHand = stories.every(({ channel }) => channel.mode === 'manual')
  return [channels, ...(byHand ? [t('channels.manual')] : []), ...broughtBy(stories)].join(' · ')
}
