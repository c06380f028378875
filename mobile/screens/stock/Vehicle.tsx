import { vehicleApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { QueryView, Screen } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { SALE_AREAS } from '@/hooks/useSale'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { refresh } from '@/services/cache'
import { confirm } from '@/utils/confirm'
import { shareLink } from '@/utils/links'
import VehicleDetails from './VehicleDetails'

/** Vehicle detail. */
const Vehicle = ({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'Vehicle'>): ReactElement => {
  const query = useRead(vehicleApi.read, { params: { id } })
  const remove = useWrite(vehicleApi.remove, { refreshes: SALE_AREAS, onSuccess: () => openTab('Stock') })
  const vehicle = query.data
  const title = vehicle ? vehicleTitle(vehicle) : t('stock.vehicle')
  const forSale = vehicle?.status !== 'sold' && vehicle
  const edit = (): void => navigation.navigate('VehicleForm', { id })

  const askToDelete = async (): Promise<void> => {
    if (
      await confirm({
        title: t('stock.deleteTitle', { title }),
        message: t('stock.deleteMessage'),
        action: t('common.delete'),
        danger: true,
      })
    ) {
      remove.mutate({ params: { id } })
    }
  }

  return (
    <Screen
      title={title}
      onRefresh={() => refresh(...SALE_AREAS)}
      actions={[vehicle && { icon: 'pencil-outline', label: t('common.edit'), onPress: edit }]}
      menu={[
        forSale && {
          icon: 'share-variant-outline',
          label: t('stock.shareLink'),
          onPress: () => shareLink(forSale.storefront_url, title),
        },
        forSale && { icon: 'trash-can-outline', label: t('common.delete'), danger: true, onPress: askToDelete },
      ]}
    >
      <QueryView query={query}>{(found) => <VehicleDetails vehicle={found} onEdit={edit} />}</QueryView>
    </Screen>
  )
}

export default Vehicle
