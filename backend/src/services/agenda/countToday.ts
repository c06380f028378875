import { dayRange, wallClockOf } from '@forecourt/rules'
import Appointment from '@/models/Appointment'
import { type Caller, inSight } from '@/services/core/scope'
import { now } from '@/utils/clock'

/** How many appointments the caller's leads have in the business's day, cancelled ones aside. */
export const countAppointmentsToday = (caller: Caller): Promise<number> => {
  const zone = caller.business.time_zone
  const { from, to } = dayRange(wallClockOf(now(), zone).date, zone)
  return Appointment.countDocuments({
    ...inSight(caller),
    starts_at: { $gte: from, $lt: to },
    state: { $ne: 'cancelled' },
  })
}
