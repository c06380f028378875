import { earliestStoryTime, nearbyStoryTimes, storyTimeFault } from './storyDates'
import { addDays, after, DAY, dayRange, instantAt, wallClockOf } from './zones'

/** In the order in which a week takes turns among them. */
export const STORY_REASONS = ['new_arrival', 'price_drop', 'longest_unshown'] as const
export type StoryReason = (typeof STORY_REASONS)[number]

export const NEW_ARRIVAL_DAYS = 14

/** A car that can be shown: not sold, and with a photo. */
export interface PlanCar {
  id: string
  createdAt: Date
  priceDropped: boolean
  /** Its last Story before the week; null when it has had none. */
  lastShownAt: Date | null
}

export interface WeekPlanInput {
  /** The first of the seven dates. */
  from: string
  /** The business's usual wall-clock times. */
  times: string[]
  zone: string
  now: Date
  cars: PlanCar[]
  /** The Stories that the week already has, scheduled or posted. */
  existing: { vehicleId: string; at: Date }[]
}

export interface PlannedStory {
  vehicleId: string
  at: Date
  reason: StoryReason
  template: 'showroom' | 'full_photo' | 'price_drop'
}

interface Candidate {
  car: PlanCar
  reason: StoryReason
  /** The dates of the week on which it shows. */
  dates: string[]
  lastShown: number
}

/** Whether a car still counts as just in. */
export const isNewArrival = (createdAt: Date, now: Date): boolean => now < after(createdAt, NEW_ARRIVAL_DAYS * DAY)

/** Whether a car has a real earlier price, above its present one. */
export const hasPriceDrop = (priceCents: number, previousPriceCents: number | null): boolean =>
  previousPriceCents !== null && previousPriceCents > priceCents

const reasonFor = (car: PlanCar, now: Date): StoryReason => {
  if (car.priceDropped) {
    return 'price_drop'
  }
  return isNewArrival(car.createdAt, now) ? 'new_arrival' : 'longest_unshown'
}

/** The usual times of the seven dates that are far enough ahead and near none of `taken`. */
export const freeStoryTimes = (
  { from, times, zone, now }: Pick<WeekPlanInput, 'from' | 'times' | 'zone' | 'now'>,
  taken: Date[],
): Date[] => {
  const usual = Array.from({ length: 7 }, (_, day) =>
    times.map((time) => instantAt({ date: addDays(from, day), time }, zone).getTime()),
  ).flat()
  return [...new Set(usual)]
    .sort((a, b) => a - b)
    .map((at) => new Date(at))
    .filter(
      (at) => at >= earliestStoryTime(now) && !storyTimeFault(at, now) && nearbyStoryTimes([at], taken).length === 0,
    )
}

/** Orders cars for one time: fewest Stories this week, then the reason whose turn it is, then news, then the longest wait. */
const precedence =
  (turn: StoryReason | undefined) =>
  (a: Candidate, b: Candidate): number =>
    a.dates.length - b.dates.length ||
    Number(b.reason === turn) - Number(a.reason === turn) ||
    Number(a.reason === 'longest_unshown') - Number(b.reason === 'longest_unshown') ||
    a.lastShown - b.lastShown ||
    a.car.createdAt.getTime() - b.car.createdAt.getTime()

/** Fill my week: a Story for each free usual time, with no car twice in a day and none again before every other has had its turn. */
export const planWeek = (input: WeekPlanInput): PlannedStory[] => {
  const { zone, now } = input
  const candidates = new Map(
    input.cars.map((car): [string, Candidate] => [
      car.id,
      { car, reason: reasonFor(car, now), dates: [], lastShown: car.lastShownAt?.getTime() ?? 0 },
    ]),
  )
  const week = dayRange(input.from, zone, 7)
  const show = (candidate: Candidate, at: Date): void => {
    candidate.lastShown = Math.max(candidate.lastShown, at.getTime())
    if (at >= week.from && at < week.to) {
      candidate.dates.push(wallClockOf(at, zone).date)
    }
  }
  for (const { vehicleId, at } of input.existing) {
    const candidate = candidates.get(vehicleId)
    if (candidate) {
      show(candidate, at)
    }
  }

  const plan: PlannedStory[] = []
  for (const at of freeStoryTimes(
    input,
    input.existing.map((story) => story.at),
  )) {
    const { date } = wallClockOf(at, zone)
    const free = [...candidates.values()].filter(({ dates }) => !dates.includes(date))
    if (free.length > 0) {
      // The first round leads with news; once cars repeat, the longest wait alone decides, which spaces them out.
      const order = free.some(({ dates }) => dates.length === 0)
        ? precedence(STORY_REASONS[plan.length % STORY_REASONS.length])
        : (a: Candidate, b: Candidate) => a.dates.length - b.dates.length || a.lastShown - b.lastShown
      const chosen = free.reduce((best, other) => (order(other, best) < 0 ? other : best))
      const plain = plan.at(-1)?.template === 'showroom' ? 'full_photo' : 'showroom'
      plan.push({
        vehicleId: chosen.car.id,
        at,
        reason: chosen.reason,
        template: chosen.reason === 'price_drop' ? 'price_drop' : plain,
      })
      show(chosen, at)
    }
  }
  return plan
}
