import type { Reservation } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { termsOf } from '@/utils/reservationText'
import { Card, IconButton, ListRow } from './kit'
import ReserveSheet from './ReserveSheet'

interface Props {
  reservation: Reservation
  title: string
  onPress?: () => void
}

/** A reservation, which those who may see its customer can change. */
const ReservationRow = ({ reservation, title, onPress }: Props): ReactElement => {
  const { lead_id, lead_name, vehicle_id, vehicle_title } = reservation
  const format = useFormat()
  const [changing, setChanging] = useState(false)
  return (
    <>
      <Card flush testID="reservation">
        <ListRow
          icon="bookmark"
          title={title}
          subtitle={termsOf(reservation, format)}
          onPress={onPress}
          right={
            lead_id && (
              <IconButton
                variant="plain"
                icon="pencil"
                label={t('reservations.change')}
                onPress={() => setChanging(true)}
              />
            )
          }
        />
      </Card>
      {changing && lead_id && (
        <ReserveSheet
          reservation={reservation}
          customer={{ id: lead_id, name: lead_name ?? '' }}
          car={{ id: vehicle_id, title: vehicle_title }}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  )
}

export default ReservationRow
