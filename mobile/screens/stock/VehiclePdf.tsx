import { vehicleApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState, QueryView, Row, Screen, Text } from '@/components/kit'
import WebPage from '@/components/WebPage'
import { colors } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness } from '@/stores/session'
import { confirmLinkReach } from '@/utils/links'
import { printHtml, sharePdf } from '@/utils/print'
import { PAGE_HEIGHT } from '@/utils/printedPage'
import QrPicture from './QrPicture'
import { vehiclePdfHtml } from './vehiclePdfHtml'

/** A car's PDF sheet: the page itself, to print or share. */
const VehiclePdf = ({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'VehiclePdf'>): ReactElement => {
  const query = useRead(vehicleApi.read, { params: { id } })
  const business = useBusiness()
  const [qrPicture, setQrPicture] = useState<string>()

  const output = (send: (html: string, name: string) => Promise<void>) => async (): Promise<void> => {
    // Read again, so that no PDF goes out with an old price, or without its photo for want of a connection.
    const { data: vehicle } = await query.refetch({ throwOnError: true })
    if (vehicle?.photos[0] && (await confirmLinkReach())) {
      await send(vehiclePdfHtml(vehicle, business, qrPicture), vehicleTitle(vehicle))
    }
  }
  const footer = query.data?.photos[0] && qrPicture && (
    <Row>
      <Button
        flex
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={output(sharePdf)}
      />
      <Button flex icon="printer-outline" label={t('common.print')} onPress={output(printHtml)} />
    </Row>
  )

  return (
    <Screen title={t('stock.pdf')} width="form" footer={footer}>
      <QueryView query={query}>
        {(vehicle) =>
          vehicle.photos[0] ? (
            <>
              <Text variant="caption" center>
                {t('stock.pdfHint')}
              </Text>
              <View style={styles.paper}>
                <QrPicture link={vehicle.storefront_url} onDrawn={setQrPicture} />
                <View style={styles.page}>
                  <WebPage source={{ html: vehiclePdfHtml(vehicle, business, qrPicture) }} title={t('stock.pdf')} />
                </View>
              </View>
            </>
          ) : (
            <EmptyState
              icon="camera-outline"
              title={t('stock.pdfNeedsPhoto')}
              action={{ label: t('stock.addPhoto'), onPress: () => navigation.navigate('VehicleForm', { id }) }}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 460,
    aspectRatio: 100 / PAGE_HEIGHT,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  page: { flex: 1, backgroundColor: colors.card },
})

export default VehiclePdf
