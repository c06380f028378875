import { reservationApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import ReservationRow from '@/components/ReservationRow'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

/** The cars that are reserved for a customer. */
const Reservations = ({ leadId }: { leadId: string }): ReactElement[] => {
  const navigation = useNavigation()
  const reservations = useRead(reservationApi.ofLead, { params: { id: leadId } }).data?.items ?? []
  return reservations.map((reservation) => (
    <ReservationRow
      key={reservation.id}
      reservation={reservation}
      title={t('reservations.heldCar', { car: reservation.vehicle_title })}
      onPress={() => navigation.navigate('Vehicle', { id: reservation.vehicle_id })}
    />
  ))
}

export default Reservations
