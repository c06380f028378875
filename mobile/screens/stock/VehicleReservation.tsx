import type { Reservation, Vehicle } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Card, ListRow } from '@/components/kit'
import ReservationRow from '@/components/ReservationRow'
import ReserveSheet from '@/components/ReserveSheet'
import { t } from '@/lang/i18n'
import { holderOf } from '@/utils/reservationText'
import { summaryOf } from '@/utils/vehicleText'

/** Whom a reserved car is held for, or the way to say so. */
const VehicleReservation = ({
  vehicle,
  reservation,
}: {
  vehicle: Vehicle
  reservation: Reservation | null
}): ReactElement => {
  const navigation = useNavigation()
  const [naming, setNaming] = useState(false)
  const leadId = reservation?.lead_id
  return (
    <>
      {reservation ? (
        <ReservationRow
          reservation={reservation}
          title={holderOf(reservation)}
          onPress={leadId ? () => navigation.navigate('Lead', { id: leadId }) : undefined}
        />
      ) : (
        <Card flush>
          <ListRow
            icon="bookmark-plus-outline"
            title={t('reservations.forCustomer')}
            subtitle={t('reservations.forCustomerHint')}
            onPress={() => setNaming(true)}
          />
        </Card>
      )}
      {naming && <ReserveSheet car={summaryOf(vehicle)} onClose={() => setNaming(false)} />}
    </>
  )
}

export default VehicleReservation
