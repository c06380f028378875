import { addDays, after, DAY, NEW_ARRIVAL_DAYS, PRICE_DROP_DAYS, wallClockOf } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { BusinessRow } from '@/models/Business'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { now } from '@/utils/clock'

/** A stock of up to this many cars is read whole. */
const SHORTEST_LIST = 100
/** A car may be entered this long before it arrives. */
const ENTERED_AHEAD_DAYS = 30

const FIELDS = 'status photo_keys price_cents previous_price_cents price_dropped_at arrived_on entered_late created_at'

/**
 * The cars that could win one of a plan's `slots`: those shown lately, and the best of the others for each reason.
 * Reading every car would miss the speed target of Fill my week at 10,000.
 */
export const findCandidates = async (
  { _id, time_zone }: BusinessRow,
  shownIds: string[],
  slots: number,
): Promise<VehicleRow[]> => {
  const showable = { business_id: _id, in_stock: true, 'photo_keys.0': { $exists: true } }
  const unshown = (filter: QueryFilter<VehicleRow>, order: string): Promise<VehicleRow[]> =>
    Vehicle.find({ ...showable, _id: { $nin: shownIds }, ...filter }, FIELDS)
      .sort(order)
      .limit(Math.max(SHORTEST_LIST, slots))
      .lean()
  const daysAgo = (days: number): Date => after(now(), -days * DAY)
  const firstNewDay = addDays(wallClockOf(now(), time_zone).date, -NEW_ARRIVAL_DAYS)

  const shown = await Vehicle.find({ ...showable, _id: { $in: shownIds } }, FIELDS).lean()
  const oldest = await unshown({}, 'created_at')
  const dropped = await unshown({ price_dropped_at: { $gte: daysAgo(PRICE_DROP_DAYS) } }, '-price_dropped_at')
  const arrived = await unshown(
    {
      created_at: { $gte: daysAgo(NEW_ARRIVAL_DAYS + ENTERED_AHEAD_DAYS) },
      $or: [{ arrived_on: { $gte: firstNewDay } }, { arrived_on: null, entered_late: false }],
    },
    '-created_at',
  )
  const byId = new Map([...shown, ...oldest, ...dropped, ...arrived].map((car) => [car._id, car]))
  return [...byId.values()]
}
