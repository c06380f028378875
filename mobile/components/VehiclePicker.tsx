import { type Vehicle, vehicleApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useState } from 'react'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { detailOf, summaryOf } from '@/utils/vehicleText'
import { Card, PagedList, SearchField, Sheet } from './kit'
import VehicleRow from './VehicleRow'

interface Props {
  visible: boolean
  onClose: () => void
  onPick: (vehicle: Vehicle) => void
  title?: string
  /** Another choice, over the cars. */
  other?: ReactNode
}

const Cars = ({ onPick, other }: Pick<Props, 'onPick' | 'other'>): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const add = (): void => navigation.navigate('VehicleForm')
  const [q, setQ] = useState('')
  const cars = usePages(vehicleApi.list, { query: { status: 'in_stock', q: q || undefined } }, { keepPrevious: true })
  return (
    <PagedList
      query={cars}
      header={
        <>
          <SearchField label={t('stock.search')} onSearch={setQ} />
          {!q && other}
        </>
      }
      empty={{
        icon: 'car-search-outline',
        title: t(q ? 'common.noMatches' : 'stock.noneInStock'),
        action: !q && { label: t('stock.add'), onPress: add },
      }}
      renderItem={(car) => (
        <Card flush>
          <VehicleRow
            vehicle={summaryOf(car)}
            detail={detailOf(car, format)}
            right={null}
            onPress={() => onPick(car)}
          />
        </Card>
      )}
    />
  )
}

/** Searches the cars in stock, and closes once one is picked. */
const VehiclePicker = ({ visible, onClose, onPick, other, title = t('stock.chooseCar') }: Props): ReactElement => (
  <Sheet visible={visible} onClose={onClose} title={title} scroll={false}>
    <Cars
      other={other}
      onPick={(vehicle) => {
        onClose()
        onPick(vehicle)
      }}
    />
  </Sheet>
)

export default VehiclePicker
