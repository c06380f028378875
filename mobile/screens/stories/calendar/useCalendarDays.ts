import type { Story } from '@forecourt/contract'
import { groupStories, wallClockOf } from '@forecourt/rules'
import { useMemo } from 'react'
import type { Pages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useQuietDays } from '@/hooks/useQuietDays'
import { useStoriesBetween } from '@/hooks/useStoriesBetween'
import type { StoryGroup } from '../rows/storyGroup'

export interface CalendarDays {
  query: Pages<Story>
  groupsOn: (date: string) => StoryGroup[]
  isQuiet: (date: string) => boolean
  /** A day still to come, on which nothing is to go out although it is not quiet. */
  isGap: (date: string) => boolean
}

const byDate = (stories: Story[], zone: string): Map<string, StoryGroup[]> => {
  const days = new Map<string, StoryGroup[]>()
  for (const group of groupStories(stories)) {
    const { date } = wallClockOf(new Date(group[0].scheduled_at), zone)
    days.set(date, [...(days.get(date) ?? []), group])
  }
  return days
}

/** What some days of the calendar hold. */
export const useCalendarDays = (firstDate: string, count: number): CalendarDays => {
  const { zone, today } = useFormat()
  const { quietDays } = useQuietDays()
  const query = useStoriesBetween(firstDate, count)
  const days = useMemo(() => byDate(query.items, zone), [query.items, zone])
  const groupsOn = (date: string): StoryGroup[] => days.get(date) ?? []
  const isQuiet = (date: string): boolean => quietDays.includes(date)
  const allKnown = query.data !== undefined && !query.hasNextPage
  const goesOut = ({ state }: Story): boolean => state === 'scheduled' || state === 'posted'
  const isGap = (date: string): boolean =>
    allKnown && date >= today && !isQuiet(date) && !groupsOn(date).flat().some(goesOut)
  return { query, groupsOn, isQuiet, isGap }
}
