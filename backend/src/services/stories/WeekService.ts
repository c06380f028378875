import {
  DEFAULT_STORY_DESIGN,
  type PaymentTerms,
  type QueryOf,
  type storyApi,
  type StorySuggestion,
} from '@forecourt/contract'
import {
  after,
  arrivedAt,
  DAY,
  dayRange,
  designsFor,
  hasPriceDrop,
  HOUR,
  type PlanCar,
  planWeek,
  type StoryTemplate,
  wallClockOf,
} from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import Story, { type StoryRow } from '@/models/Story'
import type { VehicleRow } from '@/models/Vehicle'
import * as ChannelService from '@/services/channels/ChannelService'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { channelIdsOf, requireSocial } from './checks'
import { designCar } from './design'
import { findCandidates } from './planStock'
import * as QuietDayService from './QuietDayService'

/** A car whose last Story is further back than this counts as never shown, so that years of Stories cost nothing. */
const REMEMBERED = { time: 90 * DAY, stories: 400 }

type Shown = Pick<StoryRow, '_id' | 'vehicle_id' | 'scheduled_at' | 'design'>

/** Some channels' scheduled and posted Stories, the latest first. A `limit` of 0 is none. */
const findShown = (businessId: string, channelIds: string[], from: Date, to: Date, limit = 0): Promise<Shown[]> =>
  Story.find(
    {
      business_id: businessId,
      scheduled_at: { $gte: from, $lt: to },
      channel_id: { $in: channelIds },
      state: { $in: ['scheduled', 'posted'] },
    },
    'vehicle_id scheduled_at design.template design.payment',
  )
    .sort({ scheduled_at: -1 })
    .limit(limit)
    .lean()

/** The instants at which each car was shown, the latest first. A Story on several channels counts once. */
const instantsByCar = (stories: Shown[]): Map<string | null, Set<number>> => {
  const instants = new Map<string | null, Set<number>>()
  for (const { vehicle_id, scheduled_at } of stories) {
    const ofCar = instants.get(vehicle_id) ?? new Set<number>()
    instants.set(vehicle_id, ofCar.add(scheduled_at.getTime()))
  }
  return instants
}

/** A plan never advertises a rate that the dealer has not chosen, so Monthly payment waits until they have used it. */
const plannedDesigns = (car: VehicleRow, terms: PaymentTerms | undefined): StoryTemplate[] =>
  designsFor(designCar(car)).filter((template) => template !== 'payment' || terms)

const planCar = (
  car: VehicleRow,
  zone: string,
  terms: PaymentTerms | undefined,
  shownAt = new Set<number>(),
): PlanCar => {
  const [last] = shownAt
  return {
    id: car._id,
    arrivedAt: arrivedAt(car, zone),
    priceDroppedAt: hasPriceDrop(car.price_cents, car.previous_price_cents) ? car.price_dropped_at : null,
    templates: plannedDesigns(car, terms),
    photoCount: car.photo_keys.length,
    lastShownAt: last ? new Date(last) : null,
    timesShown: shownAt.size,
  }
}

/** The terms of the latest Story that showed a monthly payment. */
const lastTerms = (stories: Shown[]): PaymentTerms | undefined =>
  stories.find(({ design }) => design.template === 'payment')?.design.payment

/** Fill my week: a Story for each usual time that is free on all of some channels. */
export const suggest = async (
  business: BusinessRow,
  query: QueryOf<typeof storyApi.suggest>,
): Promise<{ items: StorySuggestion[] }> => {
  const { _id, time_zone: zone, story_times: times } = business
  const channelIds = channelIdsOf(query)
  for (const id of channelIds) {
    requireSocial(await ChannelService.find(_id, id))
  }
  const { days, from = wallClockOf(now(), zone).date } = query
  const period = dayRange(from, zone, days)
  // An hour's margin catches a neighbour across midnight.
  const existing = await findShown(_id, channelIds, after(period.from, -HOUR), after(period.to, HOUR))
  const earlier = await findShown(
    _id,
    channelIds,
    after(period.from, -REMEMBERED.time),
    period.from,
    REMEMBERED.stories,
  )
  const recent = [...existing, ...earlier]
  const shownIds = new Set(recent.flatMap(({ vehicle_id }) => vehicle_id ?? []))
  const stock = await findCandidates(business, [...shownIds], days * times.length)
  const shownAt = instantsByCar(earlier)
  const terms = lastTerms(recent)

  const plan = planWeek({
    from,
    days,
    times,
    zone,
    now: now(),
    quietDays: await QuietDayService.datesOf(_id),
    cars: stock.map((car) => planCar(car, zone, terms, shownAt.get(car._id))),
    existing: existing.map(({ vehicle_id, scheduled_at }) => ({ vehicleId: vehicle_id, at: scheduled_at })),
  })
  const cars = await VehicleService.byIds(
    _id,
    plan.map(({ vehicleId }) => vehicleId),
  )
  const payment = terms ?? DEFAULT_STORY_DESIGN.payment
  const items = plan.map(({ vehicleId, at, reason, template, photo }): StorySuggestion => {
    const car = found(cars.get(vehicleId))
    const fromItsPhoto = VehicleService.summarize({ ...car, photo_keys: car.photo_keys.slice(photo) })
    // The first photo is left unnamed, so that the Story follows a new cover.
    const photo_key = photo === 0 ? null : (car.photo_keys[photo] ?? null)
    return {
      vehicle: VehicleService.summarize(car),
      scheduled_at: at.toISOString(),
      reason,
      template,
      design: { ...DEFAULT_STORY_DESIGN, template, photo_key, payment },
      thumb_url: fromItsPhoto.thumb_url,
    }
  })
  return { items }
}
