import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, Pill } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { t } from '@/lang/i18n'
import type { VehicleDraft } from '@/services/vehicleOutbox'
import type { OutboxEntry } from '@/stores/outbox'
import { usePhotoUri } from './usePhotoUri'

/** A car that the server does not have yet. It opens in the form. */
const DraftRow = ({ entry: { id, payload, refusal } }: { entry: OutboxEntry<VehicleDraft> }): ReactElement => {
  const navigation = useNavigation()
  const thumb_url = usePhotoUri(payload.photos[0])
  return (
    <Card flush tone={refusal && 'danger'}>
      <VehicleRow
        vehicle={{ id, title: payload.title, price_cents: payload.fields.price_cents, status: 'available', thumb_url }}
        detail={refusal?.message}
        badge={
          refusal ? (
            <Pill tone="danger" label={t('stock.notAccepted')} />
          ) : (
            <Pill icon="clock-outline" label={t('common.pending')} />
          )
        }
        pictureWidth={104}
        onPress={() => navigation.navigate('VehicleForm', { draftId: id })}
      />
    </Card>
  )
}

export default DraftRow
