import { weekStartOf } from './dates'
import { earliestStoryTime, nearbyStoryTimes, STORY_LIMITS, storyTimeFault } from './storyDates'
import type { StoryTemplate } from './storyDesigns'
import { after, DAY } from './durations'
import { addDays, dayRange, instantAt, wallClockOf } from './zones'

/** In the order in which a plan takes turns among them. */
export const STORY_REASONS = ['new_arrival', 'price_drop', 'longest_unshown'] as const
export type StoryReason = (typeof STORY_REASONS)[number]

export const NEW_ARRIVAL_DAYS = 14
/** A price drop is news for this long. */
export const PRICE_DROP_DAYS = 30
/** A car's later photos are mostly of its dashboard and wheels, so a plan takes turns among the first few. */
const LEADING_PHOTOS = 3
/** The next week counts as coming this many days before it starts. */
const COMING_DAYS = 3

/** A car that can be shown: not sold, and with a photo. */
export interface PlanCar {
  id: string
  /** Null when nobody knows, which is never "just in". */
  arrivedAt: Date | null
  /** Null unless its price is below an earlier one. */
  priceDroppedAt: Date | null
  /** The designs that it can have. */
  templates: StoryTemplate[]
  photoCount: number
  /** Its last Story before the plan's first day; null when it has had none. */
  lastShownAt: Date | null
  timesShown: number
}

/** The days that a plan fills, and the times of day at which it does. */
export interface PlanPeriod {
  from: string
  days: number
  /** The business's usual wall-clock times. */
  times: string[]
  quietDays: string[]
  zone: string
  now: Date
}

export interface WeekPlanInput extends PlanPeriod {
  cars: PlanCar[]
  /** The Stories that the period already has, scheduled or posted. */
  existing: { vehicleId: string | null; at: Date }[]
}

export interface PlannedStory {
  vehicleId: string
  at: Date
  reason: StoryReason
  template: StoryTemplate
  /** The place of its photo among the car's. */
  photo: number
}

/** A car, with what the plan has given it so far. */
interface Candidate {
  car: PlanCar
  dates: Set<string>
  lastShown: number
}

/** Whether a car still counts as just in. */
export const isNewArrival = (arrival: Date, now: Date): boolean => now < after(arrival, NEW_ARRIVAL_DAYS * DAY)

/** The first date of next week once that is near; null earlier in the week. */
export const comingWeek = (today: string, country: string): string | null => {
  const start = weekStartOf(addDays(today, COMING_DAYS), country)
  return start > today ? start : null
}

/** The usual times of a period that are far enough ahead, on no quiet day, and near none of `taken`. */
export const freeStoryTimes = ({ from, days, times, quietDays, zone, now }: PlanPeriod, taken: Date[]): Date[] => {
  const dates = Array.from({ length: days }, (_, day) => addDays(from, day)).filter((date) => !quietDays.includes(date))
  // A set, since a skipped 02:30 and a usual 03:30 are one instant.
  const usual = new Set(dates.flatMap((date) => times.map((time) => instantAt({ date, time }, zone).getTime())))
  const earliest = earliestStoryTime(now)
  const isFree = (at: Date): boolean =>
    at >= earliest && !storyTimeFault(at, now) && nearbyStoryTimes([at], taken).length === 0
  return [...usual]
    .sort((a, b) => a - b)
    .map((at) => new Date(at))
    .filter(isFree)
}

const reasonFor = ({ arrivedAt, priceDroppedAt }: PlanCar, at: Date): StoryReason => {
  if (priceDroppedAt && at < after(priceDroppedAt, PRICE_DROP_DAYS * DAY)) {
    return 'price_drop'
  }
  return arrivedAt && isNewArrival(arrivedAt, at) ? 'new_arrival' : 'longest_unshown'
}

/** The items that share the lowest score. */
const lowest = <Item>(items: Item[], score: (item: Item) => number): Item[] => {
  const scores = items.map(score)
  const least = Math.min(...scores)
  return items.filter((_, place) => scores[place] === least)
}

/** Each step narrows the cars down, and the next settles its ties. */
const chooseCar = (free: Candidate[], at: Date, turn: StoryReason | undefined): Candidate | undefined => {
  let best = lowest(free, ({ dates }) => dates.size)
  // The first round leads with news. Once cars repeat, the longest wait alone decides, which spaces them out.
  if (best[0]?.dates.size === 0) {
    best = lowest(best, ({ car }) => (reasonFor(car, at) === turn ? 0 : 1))
    best = lowest(best, ({ car }) => (reasonFor(car, at) === 'longest_unshown' ? 1 : 0))
  }
  best = lowest(best, ({ lastShown }) => lastShown)
  return lowest(best, ({ car }) => car.arrivedAt?.getTime() ?? 0)[0]
}

/** A design unlike the last Story's, that the car has had least, and that the plan has gone longest without. */
const chooseTemplate = (car: PlanCar, reason: StoryReason, plan: PlannedStory[]): StoryTemplate => {
  const used = plan.map(({ template }) => template)
  const usedForCar = plan.filter(({ vehicleId }) => vehicleId === car.id).map(({ template }) => template)
  // A car whose price has dropped says so every other time.
  if (reason === 'price_drop' && usedForCar.at(-1) !== 'price_drop') {
    return 'price_drop'
  }
  let best: StoryTemplate[] = car.templates.filter((template) => template !== 'price_drop')
  best = lowest(best, (template) => (template === used.at(-1) ? 1 : 0))
  best = lowest(best, (template) => usedForCar.filter((other) => other === template).length)
  return lowest(best, (template) => used.lastIndexOf(template))[0] ?? 'showroom'
}

/**
 * Fill my week: a Story for each free usual time, with no car twice in a day and none again before
 * every other has had its turn.
 */
export const planWeek = (input: WeekPlanInput): PlannedStory[] => {
  const { cars, existing, zone } = input
  const candidates = cars.map((car): Candidate => ({ car, dates: new Set(), lastShown: Number(car.lastShownAt) }))
  const period = dayRange(input.from, zone, input.days)
  const noteShown = (candidate: Candidate, at: Date): void => {
    candidate.lastShown = Math.max(candidate.lastShown, at.getTime())
    if (at >= period.from && at < period.to) {
      candidate.dates.add(wallClockOf(at, zone).date)
    }
  }
  for (const { vehicleId, at } of existing) {
    const candidate = candidates.find(({ car }) => car.id === vehicleId)
    if (candidate) {
      noteShown(candidate, at)
    }
  }

  const taken = existing.map(({ at }) => at)
  const plan: PlannedStory[] = []
  for (const at of freeStoryTimes(input, taken)) {
    const { date } = wallClockOf(at, zone)
    const free = candidates.filter(({ dates }) => !dates.has(date))
    const chosen = chooseCar(free, at, STORY_REASONS[plan.length % STORY_REASONS.length])
    if (chosen && plan.length < STORY_LIMITS.series) {
      const { car, dates } = chosen
      const reason = reasonFor(car, at)
      const photo = (car.timesShown + dates.size) % Math.min(car.photoCount, LEADING_PHOTOS)
      plan.push({ vehicleId: car.id, at, reason, template: chooseTemplate(car, reason, plan), photo })
      noteShown(chosen, at)
    }
  }
  return plan
}
