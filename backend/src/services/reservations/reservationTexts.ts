import { startOfWork } from '@forecourt/rules'
import type { Value, Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import type { ReservationRow } from '@/models/Reservation'

/** A reservation's last day, to be worded for each reader. */
export const lastDayOf = ({ time_zone }: BusinessRow, { last_day }: Pick<ReservationRow, 'last_day'>): Value => ({
  instant: startOfWork(last_day, time_zone),
  style: 'day',
})

/** A timeline entry, followed by the deposit if there is one. */
export const withDeposit = (what: Wording, { deposit_cents }: Pick<ReservationRow, 'deposit_cents'>): Wording =>
  deposit_cents ? { key: 'reservations.with_deposit', values: { what, deposit: { cents: deposit_cents } } } : what
