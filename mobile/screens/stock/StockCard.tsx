import { type Vehicle, vehicleApi } from '@forecourt/contract'
import { arrivedAt, daysInStock } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import VehicleStatusPill from '@/components/VehicleStatusPill'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { setCached } from '@/services/cache'
import type { Format } from '@/utils/format'
import { detailOf, summaryOf } from '@/utils/vehicleText'

/** How long an unsold car has been here; nothing when its arrival is unknown. */
const stayOf = (car: Vehicle, format: Format): string | undefined => {
  const arrival = arrivedAt({ ...car, created_at: new Date(car.created_at) }, format.zone)
  if (!arrival || car.status === 'sold') {
    return undefined
  }
  const count = daysInStock(arrival, format.now, format.zone)
  return count === 0 ? t('stockList.arrivedToday') : t('stockList.daysInStock', { count })
}

/** A car in the inventory. */
const StockCard = ({ car }: { car: Vehicle }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const open = (): void => {
    // The row holds all that the next screen shows, so that it draws at once, and offline.
    setCached(vehicleApi.read, { params: { id: car.id } }, (held) =>
      held && held.updated_at > car.updated_at ? held : car,
    )
    navigation.navigate('Vehicle', { id: car.id })
  }
  return (
    <Card flush>
      <VehicleRow
        vehicle={summaryOf(car)}
        detail={detailOf(car, format)}
        badge={<VehicleStatusPill status={car.status} />}
        footnote={stayOf(car, format)}
        pictureWidth={104}
        right={null}
        onPress={open}
      />
    </Card>
  )
}

export default StockCard
