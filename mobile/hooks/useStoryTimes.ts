import type { Story } from '@forecourt/contract'
import {
  addDays,
  changesWith,
  daysBetween,
  earliestStoryTime,
  expandRepeat,
  freeStoryTimes,
  groupStories,
  instantAt,
  nearbyStoryTimes,
  type StoryReach,
  type StoryRepeat,
  type StorySeries,
  storyTimeFault,
  subjectOf,
  type WallClock,
} from '@forecourt/rules'
import { useMemo, useState } from 'react'
import { useBusiness } from '@/stores/session'
import { useFormat } from './useFormat'
import { useQuietDays } from './useQuietDays'
import { useStoriesBetween } from './useStoriesBetween'

interface Options {
  /** What the Story shows, by `subjectOf`. */
  subject: string | null
  channelIds: string[]
  /** The Story that is being moved, if any. */
  story?: Story
  /** Which others move with it. They leave their times, so none of them is in its way. */
  reach?: StoryReach
  /** The day that the dealer started from. */
  day?: string
}

export interface StoryTimes extends StorySeries {
  /** The one time, which counts while `repeat` is null. */
  once: WallClock
  setOnce: (once: WallClock) => void
  /** Sets a time of day that the dealer typed. */
  typeTime: (time: string) => void
  repeat: StoryRepeat | null
  setRepeat: (repeat: StoryRepeat | null) => void
  /** The time of day that a new repeat starts with. */
  repeatTime: string
  earliest: Date
  /** The next of the business's usual times that are free. */
  usual: Date[]
  /** A scheduled Story is left at its time, which no rule then applies to. */
  unmoved: boolean
  onQuietDay: boolean
  /** Other Stories of these channels within 30 minutes. */
  nearby: Story[]
  /** The same car or picture, already on one of the channels at one of these instants. */
  twin: Story | undefined
  /** The default time may still change, since the week's Stories are on their way. */
  settling: boolean
}

const SPARE_TIME = '15:00'
const ALONE: StoryReach = { scope: 'one', all_channels: false }

const timeOf = (story: Story): Date => new Date(story.scheduled_at)

/** When a Story goes out, with the date rules run on each pick, in the business's zone and by the server's clock. */
export const useStoryTimes = ({ subject, channelIds, story, reach = ALONE, day }: Options): StoryTimes => {
  const { zone, now, today, wallClock } = useFormat()
  const { story_times: times } = useBusiness()
  const { quietDays, isLoading: quietDaysLoading } = useQuietDays()
  const [picked, setOnce] = useState<WallClock>()
  const [typedTime, setTypedTime] = useState<string>()
  const [repeat, setRepeat] = useState<StoryRepeat | null>(null)
  const isOnChannels = (other: Story): boolean => channelIds.includes(other.channel_id)

  const from = day && day > today ? day : today
  const week = useStoriesBetween(from, 7, { state: 'scheduled' })
  const taken = week.items.filter(isOnChannels).map(timeOf)
  const usual = freeStoryTimes({ from, days: 7, times, quietDays, zone, now }, taken).slice(0, 3)
  const earliest = earliestStoryTime(now)
  const standing = story?.state === 'scheduled' ? wallClock(story.scheduled_at) : undefined
  const nextFree = wallClock(usual[0] ?? earliest)
  // A day that was asked for is kept, even when its usual times are taken.
  const offered = from > today && nextFree.date !== from ? { date: from, time: SPARE_TIME } : nextFree
  const once = picked ?? standing ?? offered
  const { date, time } = once
  const unmoved = date === standing?.date && time === standing.time

  // Once the week is known, the offered time stays, whatever is scheduled meanwhile.
  const followsOffer = !picked && !standing
  if (followsOffer && channelIds.length > 0 && week.isSuccess && !week.isFetching && !quietDaysLoading) {
    setOnce(offered)
  }

  const series = useMemo((): StorySeries => {
    if (repeat) {
      return expandRepeat(repeat, zone, now, quietDays)
    }
    const at = instantAt({ date, time }, zone)
    const fault = unmoved ? null : storyTimeFault(at, now)
    return { instants: fault ? [] : [at], wallClocks: fault ? [] : [{ date, time }], leftOut: 0, onQuietDays: 0, fault }
  }, [repeat, date, time, unmoved, zone, now, quietDays])

  // A day's margin on each side catches a neighbour across midnight.
  const dayBefore = addDays(wallClock(series.instants[0] ?? now).date, -1)
  const dayAfter = addDays(wallClock(series.instants.at(-1) ?? now).date, 1)
  const around = useStoriesBetween(dayBefore, daysBetween(dayBefore, dayAfter) + 1, { state: 'scheduled' }).items
  const movesToo = (other: Story): boolean =>
    Boolean(story && (other.id === story.id || changesWith(story, other, reach)))
  const isNear = (other: Story): boolean => nearbyStoryTimes(series.instants, [timeOf(other)]).length > 0
  const nearby = around.filter((other) => isOnChannels(other) && !movesToo(other) && isNear(other))
  const instants = series.instants.map(Number)

  return {
    ...series,
    once,
    setOnce,
    typeTime: (typed) => {
      setTypedTime(typed)
      setOnce({ date, time: typed })
    },
    repeat,
    setRepeat,
    // The earliest time on offer, such as 06:25, suits one Story and no series.
    repeatTime: time === typedTime || times.includes(time) ? time : (times[0] ?? SPARE_TIME),
    earliest,
    usual,
    unmoved,
    onQuietDay: !repeat && !unmoved && quietDays.includes(date),
    nearby: groupStories(nearby).map(([first]) => first),
    twin: nearby.find((other) => subjectOf(other) === subject && instants.includes(timeOf(other).getTime())),
    settling: followsOffer && !repeat && (week.isLoading || quietDaysLoading),
  }
}
