import type { QueryOf, storyApi, StorySuggestion } from '@forecourt/contract'
import { after, DAY, dayRange, hasPriceDrop, HOUR, planWeek, wallClockOf } from '@forecourt/rules'
import Story from '@/models/Story'
import Vehicle from '@/models/Vehicle'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { requireSocial } from './checks'

/** A car not shown for this long counts as never shown, so that years of Stories cost nothing. */
const REMEMBERED = 90 * DAY
/** A price drop is news for this long. */
const DROP_IS_NEWS = 30 * DAY

/** Fill my week: a proposal for the free usual times of seven days on one channel. */
export const suggest = async (
  caller: Caller,
  query: QueryOf<typeof storyApi.suggest>,
): Promise<{ items: StorySuggestion[] }> => {
  const { _id, time_zone: zone, story_times: times } = caller.business
  const channel = requireSocial(await ChannelService.find(_id, query.channel_id))
  const from = query.from ?? wallClockOf(now(), zone).date
  const week = dayRange(from, zone, 7)
  const period = { $gte: after(week.from, -REMEMBERED), $lt: after(week.to, HOUR) }
  const [stock, stories] = await Promise.all([
    Vehicle.find(
      { ...inBusiness(caller), in_stock: true, 'photo_keys.0': { $exists: true } },
      'created_at price_cents previous_price_cents price_dropped_at',
    ).lean(),
    Story.find(
      { ...inBusiness(caller), scheduled_at: period, channel_id: channel._id, state: { $in: ['scheduled', 'posted'] } },
      'vehicle_id scheduled_at',
    )
      .sort({ scheduled_at: 1 })
      .lean(),
  ])

  const lastShown = new Map(
    stories
      .filter(({ scheduled_at }) => scheduled_at < week.from)
      .map(({ vehicle_id, scheduled_at }) => [vehicle_id, scheduled_at]),
  )
  const cars = stock.map((car) => ({
    id: car._id,
    createdAt: car.created_at,
    priceDropped:
      hasPriceDrop(car.price_cents, car.previous_price_cents) &&
      now() < after(car.price_dropped_at ?? car.created_at, DROP_IS_NEWS),
    lastShownAt: lastShown.get(car._id) ?? null,
  }))
  const existing = stories
    .filter(({ scheduled_at }) => scheduled_at >= after(week.from, -HOUR))
    .map(({ vehicle_id, scheduled_at }) => ({ vehicleId: vehicle_id ?? '', at: scheduled_at }))
  const plan = planWeek({ from, times, zone, now: now(), cars, existing })
  const summaries = await VehicleService.summaries(
    _id,
    plan.map(({ vehicleId }) => vehicleId),
  )
  return {
    items: plan.map(({ vehicleId, at, reason, template }) => ({
      vehicle: found(summaries.get(vehicleId)),
      scheduled_at: at.toISOString(),
      reason,
      template,
    })),
  }
}
