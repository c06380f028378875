import type { Reservation } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import type { Format } from './format'

/** Whom a car is reserved for, as far as the reader may know. */
export const holderOf = ({ lead_name, seller_name }: Reservation): string =>
  lead_name
    ? t('reservations.heldFor', { name: lead_name })
    : t('reservations.heldForColleague', { seller: seller_name ?? '…' })

/** A reservation's last day and deposit, on one line. */
export const termsOf = ({ last_day, deposit_cents }: Reservation, format: Format): string => {
  const day = t(last_day < format.today ? 'reservations.ended' : 'reservations.until', { day: format.day(last_day) })
  return deposit_cents ? `${day} · ${t('reservations.depositOf', { amount: format.money(deposit_cents) })}` : day
}
