import type { Reservation } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { holderOf, termsOf } from '@/utils/reservationText'
import { Banner } from './kit'

/** Warns whoever is about to sell a car that is reserved for someone else. */
const ReservationWarning = ({ reservation }: { reservation: Reservation }): ReactElement => (
  <Banner
    tone="warning"
    title={holderOf(reservation)}
    message={`${termsOf(reservation, useFormat())}\n${t('reservations.sellWarning')}`}
  />
)

export default ReservationWarning
