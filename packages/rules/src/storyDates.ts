import { after, DAY, HOUR, MINUTE } from './durations'
import { addDays, daysBetween, instantAt, type WallClock, wallClockOf, weekdayOf } from './zones'

export const STORY_LIMITS = {
  /** How far ahead a Story must be scheduled. */
  leadMinutes: 10,
  /** The most Stories that one repeat or one plan makes on a channel. */
  series: 200,
  /** The most days that one plan fills. */
  planDays: 31,
  /** Stories this close to each other are pointed out. */
  nearbyMinutes: 30,
} as const

/** The waits before the automatic tries that follow a first failed one. */
export const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 15 * MINUTE] as const

/** How late a Story may still go out by itself, and how long one posted by hand waits for "I posted it". */
export const STORY_GRACE = { automatic: HOUR, byHand: DAY } as const

const LEAD = STORY_LIMITS.leadMinutes * MINUTE
const PICKER_STEP = 5 * MINUTE

export type StoryTimeFault = 'too_soon' | 'too_far'
export type RepeatFault = StoryTimeFault | 'too_many' | 'ends_before_start' | 'no_dates' | 'all_quiet'

/** Wall-clock times on chosen weekdays (0 is Sunday), with both dates included. */
export interface StoryRepeat {
  weekdays: number[]
  times: string[]
  from: string
  until: string
}

/** A repeat's instants in order, and how many more were too soon or on quiet days. With a fault there are none. */
export interface StorySeries {
  instants: Date[]
  /** What each instant was asked for as; not what the clock shows then, if it skipped that time. */
  wallClocks: WallClock[]
  leftOut: number
  onQuietDays: number
  fault: RepeatFault | null
}

/** The last instant for which a Story can be scheduled: a calendar year from now. */
export const latestStoryTime = (now: Date): Date => {
  const latest = new Date(now)
  latest.setUTCFullYear(now.getUTCFullYear() + 1)
  return latest
}

/** Why a Story cannot be scheduled for an instant; null when it can. */
export const storyTimeFault = (at: Date, now: Date): StoryTimeFault | null => {
  if (at < after(now, LEAD)) {
    return 'too_soon'
  }
  return at > latestStoryTime(now) ? 'too_far' : null
}

/** The first round time to offer. It stays valid for two minutes or more, so that it can still be saved once read. */
export const earliestStoryTime = (now: Date): Date =>
  new Date(Math.ceil((now.getTime() + LEAD + 2 * MINUTE) / PICKER_STEP) * PICKER_STEP)

/** How many of the `days` dates from `from` on fall on the weekdays, without walking them. */
const countDates = (from: string, days: number, weekdays: Set<number>): number => {
  let count = 0
  for (const weekday of weekdays) {
    const daysToFirst = (weekday - weekdayOf(from) + 7) % 7
    count += Math.ceil((days - daysToFirst) / 7)
  }
  return count
}

const noSeries = (fault: RepeatFault, leftOut = 0): StorySeries => ({
  instants: [],
  wallClocks: [],
  leftOut,
  onQuietDays: 0,
  fault,
})

/**
 * The Stories that a repeat makes in `zone`. It walks only from yesterday to the first limit, however long the range.
 */
export const expandRepeat = (repeat: StoryRepeat, zone: string, now: Date, quietDays: string[] = []): StorySeries => {
  const weekdays = new Set(repeat.weekdays)
  const times = [...new Set(repeat.times)]
  const days = daysBetween(repeat.from, repeat.until) + 1
  if (days < 1) {
    return noSeries('ends_before_start')
  }
  if (times.length * countDates(repeat.from, days, weekdays) === 0) {
    return noSeries('no_dates')
  }

  const daysToYesterday = daysBetween(repeat.from, wallClockOf(now, zone).date) - 1
  // Days before yesterday are all too soon, so they are counted and not walked.
  const pastDays = Math.min(days, Math.max(0, daysToYesterday))
  let leftOut = times.length * countDates(repeat.from, pastDays, weekdays)
  let onQuietDays = 0
  // By instant, since a skipped 02:30 and a chosen 03:30 are one instant.
  const kept = new Map<number, WallClock>()
  for (let day = pastDays; day < days; day += 1) {
    const date = addDays(repeat.from, day)
    for (const time of weekdays.has(weekdayOf(date)) ? times : []) {
      const at = instantAt({ date, time }, zone)
      const fault = storyTimeFault(at, now)
      if (fault === 'too_far') {
        return noSeries(fault)
      }
      if (fault === 'too_soon') {
        leftOut += 1
      } else if (quietDays.includes(date)) {
        onQuietDays += 1
      } else {
        kept.set(at.getTime(), { date, time })
      }
      if (kept.size > STORY_LIMITS.series) {
        return noSeries('too_many')
      }
    }
  }
  if (kept.size === 0) {
    return noSeries(onQuietDays > 0 ? 'all_quiet' : 'too_soon', leftOut)
  }
  const inOrder = [...kept].sort(([a], [b]) => a - b)
  return {
    instants: inOrder.map(([at]) => new Date(at)),
    wallClocks: inOrder.map(([, wallClock]) => wallClock),
    leftOut,
    onQuietDays,
    fault: null,
  }
}

/** Those of `others` that are within 30 minutes of any of `instants`. */
export const nearbyStoryTimes = (instants: Date[], others: Date[]): Date[] =>
  others.filter((other) =>
    instants.some((at) => Math.abs(at.getTime() - other.getTime()) <= STORY_LIMITS.nearbyMinutes * MINUTE),
  )

/**
 * The wall-clock time that a Story was asked for. It differs from the clock's when 02:30 was skipped and became 03:30.
 * `asked` is ignored once the Story has been given another time.
 */
export const askedWallClock = (at: Date, asked: WallClock | null, zone: string): WallClock =>
  asked && instantAt(asked, zone).getTime() === at.getTime() ? asked : wallClockOf(at, zone)

/** A wall clock as if it were UTC's, where days and minutes add up with no clock change. */
const asUtcTime = (wallClock: WallClock): number => instantAt(wallClock, 'UTC').getTime()

/**
 * Where a Story goes when one of its series moves `from` one wall-clock time `to` another: by the
 * same days and minutes.
 */
export const moveWithSeries = (at: WallClock, { from, to }: { from: WallClock; to: WallClock }): WallClock =>
  wallClockOf(new Date(asUtcTime(at) + asUtcTime(to) - asUtcTime(from)), 'UTC')

/**
 * New times for Stories that missed theirs, in the same order: each at its own time of day,
 * on the first date that is far enough ahead, not quiet, and clear of `taken` and of the other offers.
 */
export const offerStoryTimes = (
  missed: Date[],
  taken: Date[],
  zone: string,
  now: Date,
  quietDays: string[] = [],
): Date[] => {
  const earliest = earliestStoryTime(now)
  const today = wallClockOf(now, zone).date
  const busy = [...taken]
  const nextDay = new Map<string, number>()
  return missed.map((was) => {
    const { time } = wallClockOf(was, zone)
    for (let day = nextDay.get(time) ?? 0; ; day += 1) {
      const date = addDays(today, day)
      const at = instantAt({ date, time }, zone)
      if (storyTimeFault(at, now) === 'too_far') {
        return earliest
      }
      nextDay.set(time, day + 1)
      if (at >= earliest && !quietDays.includes(date) && nearbyStoryTimes([at], busy).length === 0) {
        busy.push(at)
        return at
      }
    }
  })
}

/** When to try again after `failedTries` tries have failed; null once the automatic ones are used up. */
export const nextRetryAt = (failedTries: number, now: Date): Date | null => {
  const delay = RETRY_DELAYS[failedTries - 1]
  return delay === undefined ? null : after(now, delay)
}

/** Whether a Story is too late to go out, or to be confirmed. */
export const isStoryMissed = (scheduledAt: Date, now: Date, posting: keyof typeof STORY_GRACE): boolean =>
  posting === 'byHand' ? now >= after(scheduledAt, STORY_GRACE.byHand) : now > after(scheduledAt, STORY_GRACE.automatic)
