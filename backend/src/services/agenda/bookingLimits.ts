import Appointment, { type AppointmentRow } from '@/models/Appointment'
import * as LimitService from '@/services/core/LimitService'
import { AppError } from '@/utils/AppError'
import { now } from '@/utils/clock'

/** A visit, a test drive and an appraisal. */
const MOST_PENDING = 3

/**
 * Refuses a visitor's new booking, inside its transaction, if they hold too many.
 * Anyone can type another phone, so their network address counts too.
 */
export const requireWithinLimits = async ({ business_id, lead_id }: AppointmentRow, address: string): Promise<void> => {
  const most = LimitService.scaled(MOST_PENDING)
  const pending = await Appointment.countDocuments({
    business_id,
    lead_id,
    state: 'pending',
    starts_at: { $gt: now() },
  })
  if (pending > most) {
    throw new AppError(429, 'rate_limited', { key: 'limits.pending_bookings' }, { details: { lasting: true } })
  }
  await LimitService.spend([['bookingsFromAddress', business_id, address]])
}
