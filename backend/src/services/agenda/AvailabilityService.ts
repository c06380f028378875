import { isDeepStrictEqual } from 'node:util'
import {
  type appointmentApi,
  type Availability as AvailabilityView,
  type BodyOf,
  MOST_OPENINGS,
} from '@forecourt/contract'
import {
  after,
  BOOKING_WINDOW,
  dayRange,
  freeSlots,
  HOLDING_STATES,
  isInBookingWindow,
  MINUTE,
  type Opening,
  type Slot,
  SLOT_MINUTES,
  slotsFrom,
  wallClockOf,
} from '@forecourt/rules'
import Appointment from '@/models/Appointment'
import Availability from '@/models/Availability'
import type { BusinessRow } from '@/models/Business'
import { createCache } from '@/realtime/cache'
import { emit } from '@/realtime/events'
import type { Caller } from '@/services/core/scope'
import { conflict, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'

/** The window's last instant can fall a day later still, when the clocks go forward in between. */
const DAYS_OF_SLOTS = BOOKING_WINDOW.days + 2

/** A business's weekly hours; it has none until its owner sets some. */
export const openingsOf = async (businessId: string): Promise<Opening[]> =>
  (await Availability.findById(businessId).lean())?.openings ?? []

/** The weekly hours, for the team. */
export const read = async ({ business }: Caller): Promise<AvailabilityView> => ({
  items: await openingsOf(business._id),
})

/** Replaces the weekly hours. Appointments that are booked keep their times. */
export const save = async ({ business: { _id } }: Caller, { items }: AvailabilityView): Promise<AvailabilityView> => {
  const openings = [...new Map(items.map((opening) => [JSON.stringify(opening), opening])).values()].sort(
    (one, other) => one.weekday - other.weekday || one.start_time.localeCompare(other.start_time),
  )
  await Availability.updateOne({ _id }, { openings }, { upsert: true })
  await emit(_id, 'appointment.changed', { id: _id })
  return { items: openings }
}

/** Removes and adds some hours, so that those which a colleague set meanwhile stay. */
export const change = async (
  caller: Caller,
  { remove, add }: BodyOf<typeof appointmentApi.changeAvailability>,
): Promise<AvailabilityView> => {
  const { items } = await read(caller)
  const kept = items.filter((held) => !remove.some((opening) => isDeepStrictEqual(opening, held)))
  const hours = [...kept, ...add]
  if (hours.length > MOST_OPENINGS) {
    throw invalid('add', 'agenda.too_many_openings', { limit: MOST_OPENINGS })
  }
  return save(caller, { items: hours })
}

const holding = (businessId: string, from: Date, to: Date): Promise<(Slot & { _id: string })[]> =>
  Appointment.find(
    {
      business_id: businessId,
      // Nothing lasts longer than the longest slot, which bounds the index range from below.
      starts_at: { $gt: after(from, -SLOT_MINUTES.most * MINUTE), $lt: to },
      ends_at: { $gt: from },
      state: { $in: HOLDING_STATES },
    },
    'starts_at ends_at',
  ).lean()

/**
 * Refuses a time that another appointment holds.
 * Inside `transact` the answer stands until the commit, so the first write wins.
 */
export const requireFree = async (
  businessId: string,
  { starts_at, ends_at }: Slot,
  exceptId?: string,
): Promise<void> => {
  if ((await holding(businessId, starts_at, ends_at)).some(({ _id }) => _id !== exceptId)) {
    throw conflict('slot_taken', 'agenda.slot_taken')
  }
}

const freeStarts = createCache<Date[]>({
  outdatedBy: ['appointment.new', 'appointment.changed', 'business.changed'],
  capacity: 100_000,
  weigh: (starts) => starts.length,
})

/** Every slot that a visitor can book now. */
export const offered = async ({ _id, time_zone }: BusinessRow): Promise<{ items: { starts_at: string }[] }> => {
  const moment = now()
  const today = wallClockOf(moment, time_zone).date
  const starts = await freeStarts(_id, `${time_zone} ${today}`, async () => {
    const { from, to } = dayRange(today, time_zone, DAYS_OF_SLOTS)
    const [openings, taken] = await Promise.all([openingsOf(_id), holding(_id, from, to)])
    return freeSlots(slotsFrom(openings, time_zone, today, DAYS_OF_SLOTS), taken).map(({ starts_at }) => starts_at)
  })
  return {
    items: starts
      .filter((start) => isInBookingWindow(start, moment))
      .map((start) => ({ starts_at: start.toISOString() })),
  }
}
