import { reservationApi, type Vehicle, vehicleApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Row, Stack } from '@/components/kit'
import SaleSheet from '@/components/SaleSheet'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useRelease, useReservationOf } from '@/hooks/useReservation'
import { useUndoSale } from '@/hooks/useUndoSale'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import VehicleReservation from './VehicleReservation'

/** What can be done with a car; once it is sold, its sale. */
const VehicleActions = ({ vehicle }: { vehicle: Vehicle }): ReactElement => {
  const { id, status, photos, sale_price_cents, sold_at } = vehicle
  const navigation = useNavigation()
  const format = useFormat()
  const isOwner = useIsOwner()
  const undoSale = useUndoSale()
  const setStatus = useWrite(vehicleApi.setStatus, { refreshes: [reservationApi] })
  const reserved = status === 'reserved'
  const reservation = useReservationOf(reserved ? id : undefined)
  const release = useRelease()
  const [selling, setSelling] = useState(false)

  if (sold_at && sale_price_cents) {
    const message = t('stock.soldFor', { price: format.money(sale_price_cents), date: format.instant(sold_at, 'date') })
    return (
      <Stack gap="sm">
        <Banner
          tone="success"
          message={message}
          action={isOwner && { label: t('stock.undoSale'), onPress: () => undoSale(id) }}
        />
        {photos.length > 0 && (
          <Button
            small
            variant="secondary"
            icon="party-popper"
            label={t('design.scheduleSold')}
            onPress={() => navigation.navigate('StoryForm', { vehicleId: id })}
          />
        )}
      </Stack>
    )
  }
  const toggleReserved = (): void =>
    setStatus.mutate({ params: { id }, body: { status: reserved ? 'available' : 'reserved', expected_status: status } })
  const plain = { flex: true, small: true, variant: 'secondary' } as const
  return (
    <Stack gap="sm">
      <Row align="stretch">
        <Button
          flex
          small
          icon="calendar-clock"
          label={t('stories.schedule')}
          onPress={() => navigation.navigate('StoryForm', { vehicleId: id })}
        />
        <Button
          {...plain}
          icon="bullhorn-outline"
          label={t('ads.publish')}
          onPress={() => navigation.navigate('Publish', { vehicleId: id })}
        />
      </Row>
      <Row align="stretch">
        <Button
          {...plain}
          icon="calculator-variant-outline"
          label={t('stock.simulate')}
          onPress={() => navigation.navigate('Simulator', { vehicleId: id })}
        />
        <Button
          {...plain}
          icon="file-document-outline"
          label={t('stock.pdf')}
          onPress={() => navigation.navigate('VehiclePdf', { id })}
        />
      </Row>
      <Row align="stretch">
        <Button
          {...plain}
          icon={reserved ? 'bookmark-off-outline' : 'bookmark-outline'}
          label={t(reserved ? 'stock.release' : 'stock.reserve')}
          loading={setStatus.isPending}
          disabled={reservation?.lead_id === null}
          onPress={() => (reservation ? release(reservation) : toggleReserved())}
        />
        <Button {...plain} icon="handshake-outline" label={t('stock.markSold')} onPress={() => setSelling(true)} />
      </Row>
      {reservation !== undefined && <VehicleReservation vehicle={vehicle} reservation={reservation} />}
      <SaleSheet visible={selling} vehicleId={id} onClose={() => setSelling(false)} />
    </Stack>
  )
}

export default VehicleActions
