import type { Story } from '@forecourt/contract'
import {
  addDays,
  daysBetween,
  earliestStoryTime,
  expandRepeat,
  freeStoryTimes,
  instantAt,
  nearbyStoryTimes,
  type StoryRepeat,
  type StorySeries,
  storyTimeFault,
  type WallClock,
} from '@forecourt/rules'
import { useMemo, useState } from 'react'
import { useBusiness } from '@/stores/session'
import { useFormat } from './useFormat'
import { useStoriesBetween } from './useStoriesBetween'

interface Subject {
  vehicleId: string | null
  channelId: string | undefined
  /** The Story that is being moved, if any. */
  story?: Story
  /** The day that the dealer started from. */
  day?: string
}

export interface StoryTimes extends StorySeries {
  /** The one time, which counts while `repeat` is null. */
  once: WallClock
  setOnce: (once: WallClock) => void
  repeat: StoryRepeat | null
  setRepeat: (repeat: StoryRepeat | null) => void
  earliest: Date
  /** The next of the business's usual times that are free. */
  usual: Date[]
  /** A scheduled Story is left at its time, which no rule then applies to. */
  unmoved: boolean
  /** Other Stories of the channel within 30 minutes. */
  nearby: Story[]
  /** The same car, already on the channel at one of these instants. */
  twin: Story | undefined
  /** The default time may still change, since the week's Stories are on their way. */
  settling: boolean
}

const SPARE_TIME = '15:00'

const timeOf = (story: Story): Date => new Date(story.scheduled_at)

/** When a Story goes out, with the date rules run on each pick, in the business's zone and by the server's clock. */
export const useStoryTimes = ({ vehicleId, channelId, story, day }: Subject): StoryTimes => {
  const { zone, now, today, wallClock } = useFormat()
  const { story_times: times } = useBusiness()
  const [picked, setOnce] = useState<WallClock>()
  const [repeat, setRepeat] = useState<StoryRepeat | null>(null)
  const onChannel = channelId ? { channel_id: channelId, state: 'scheduled' as const } : null

  const from = day && day > today ? day : today
  const week = useStoriesBetween(from, 7, onChannel)
  const usual = useMemo(
    () => freeStoryTimes({ from, days: 7, times, quietDays: [], zone, now }, week.items.map(timeOf)).slice(0, 3),
    [from, times, zone, now, week.items],
  )
  const earliest = earliestStoryTime(now)
  const standing = story?.state === 'scheduled' ? wallClock(story.scheduled_at) : undefined
  const proposed = wallClock(usual[0] ?? earliest)
  // A day that was asked for is kept, even when its usual times are taken.
  const once =
    picked ?? standing ?? (from > today && proposed.date !== from ? { date: from, time: SPARE_TIME } : proposed)
  const { date, time } = once
  const unmoved = date === standing?.date && time === standing.time

  const series = useMemo((): StorySeries => {
    if (repeat) {
      return expandRepeat(repeat, zone, now)
    }
    const at = instantAt({ date, time }, zone)
    const fault = unmoved ? null : storyTimeFault(at, now)
    return { instants: fault ? [] : [at], wallClocks: fault ? [] : [{ date, time }], leftOut: 0, onQuietDays: 0, fault }
  }, [repeat, date, time, unmoved, zone, now])

  // A day's margin on each side catches a neighbour across midnight.
  const first = addDays(wallClock(series.instants[0] ?? now).date, -1)
  const around = useStoriesBetween(
    first,
    daysBetween(first, wallClock(series.instants.at(-1) ?? now).date) + 2,
    onChannel,
  ).items
  const nearby = around.filter(
    (other) => other.id !== story?.id && nearbyStoryTimes(series.instants, [timeOf(other)]).length > 0,
  )
  const twin = nearby.find(
    (other) => other.vehicle_id === vehicleId && series.instants.some((at) => at.getTime() === timeOf(other).getTime()),
  )

  return {
    ...series,
    once,
    setOnce,
    repeat,
    setRepeat,
    earliest,
    usual,
    unmoved,
    nearby,
    twin,
    settling: !picked && !standing && !repeat && week.isLoading,
  }
}
