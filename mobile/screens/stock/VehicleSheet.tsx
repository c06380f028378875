import { vehicleApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { type ReactElement, useRef } from 'react'
import QRCode from 'react-native-qrcode-svg'
import type Svg from 'react-native-svg'
import { Button, Card, EmptyState, Picture, QueryView, Row, Screen, Stack, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness } from '@/stores/session'
import { confirmLinkReach } from '@/utils/links'
import { printHtml, sharePdf } from '@/utils/print'
import { factsOf } from '@/utils/vehicleText'
import { sheetHtml } from './sheetHtml'

/** The printed code is a picture of the one on screen, so that one is drawn large. */
const QR_SIZE = 280

/** A car's PDF sheet: what it will hold, then print or share. */
const VehicleSheet = ({ navigation, route: { params: { id } } }: ScreenProps<'VehicleSheet'>): ReactElement => {
  const query = useRead(vehicleApi.read, { params: { id } })
  const business = useBusiness()
  const format = useFormat()
  const code = useRef<Svg | null>(null)

  const output = (send: (html: string, name: string) => Promise<void>) => async (): Promise<void> => {
    // Read again, so that no sheet goes out with an old price, or without its photo for want of a connection.
    const { data: vehicle } = await query.refetch({ throwOnError: true })
    if (vehicle?.photos[0] && await confirmLinkReach()) {
      const qr = await new Promise<string>((resolve) => code.current?.toDataURL(resolve))
      await send(sheetHtml(vehicle, business, format, qr), vehicleTitle(vehicle))
    }
  }
  const footer = query.data?.photos[0] && (
    <Row>
      <Button flex variant="secondary" icon="share-variant-outline" label={t('common.share')} onPress={output(sharePdf)} />
      <Button flex icon="printer-outline" label={t('common.print')} onPress={output(printHtml)} />
    </Row>
  )

  return (
    <Screen title={t('stock.sheet')} width="form" footer={footer}>
      <QueryView query={query}>
        {(vehicle) => (vehicle.photos[0] ? (
          <>
            <Text color="muted">{t('stock.sheetHint')}</Text>
            <Card>
              <Text variant="title">{vehicleTitle(vehicle)}</Text>
              <Picture uri={vehicle.photos[0].medium_url} fit="contain" />
              <Text variant="figure" center>{format.money(vehicle.price_cents)}</Text>
              <Text color="muted" center>{factsOf(vehicle, format).map(({ value }) => value).join(' · ')}</Text>
              <Stack align="center" aria-hidden>
                <QRCode
                  value={vehicle.storefront_url}
                  size={QR_SIZE}
                  quietZone={QR_SIZE / 10}
                  getRef={(svg) => {
                    code.current = svg
                  }}
                />
              </Stack>
            </Card>
          </>
        ) : <EmptyState icon="camera-outline" title={t('stock.sheetNeedsPhoto')} action={{ label: t('stock.addPhoto'), onPress: () => navigation.navigate('VehicleForm', { id }) }} />)}
      </QueryView>
    </Screen>
  )
}

export default VehicleSheet
