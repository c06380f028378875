import { type Vehicle, vehicleApi } from '@forecourt/contract'
import { VEHICLE_STATUS_NAMES, VEHICLE_STATUSES, type VehicleStatus } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useMemo, useState } from 'react'
import { Card, Choices, PagedList, Screen, SearchField } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import VehicleStatusPill from '@/components/VehicleStatusPill'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { setCached } from '@/services/cache'
import { vehicleOutbox } from '@/services/vehicleOutbox'
import { useLanguage } from '@/stores/session'
import { detailOf, summaryOf } from '@/utils/vehicleText'
import DraftRow from './DraftRow'

const CarCard = ({ car }: { car: Vehicle }): ReactElement => {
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
        pictureWidth={104}
        right={null}
        onPress={open}
      />
    </Card>
  )
}

const renderCar = (car: Vehicle): ReactElement => <CarCard car={car} />

/** The inventory. */
const Stock = ({ navigation }: ScreenProps<'Stock'>): ReactElement => {
  const language = useLanguage()
  const [q, setQ] = useState('')
  const [status, setStatus] = useState<VehicleStatus>()
  const cars = usePages(vehicleApi.list, { query: { q: q || undefined, status } }, { keepPrevious: true })
  const drafts = useOutbox(vehicleOutbox)
  // A car with an unsent edit is listed once, as that edit.
  const items = useMemo(
    () => cars.items.filter(({ id }) => !drafts.some(({ payload }) => payload.edits?.id === id)),
    [cars.items, drafts],
  )
  const add = { label: t('stock.add'), onPress: () => navigation.navigate('VehicleForm') }

  const header = (
    <>
      <SearchField label={t('stock.search')} onSearch={setQ} />
      <Choices
        layout="scroll"
        label={t('stock.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_STATUS_NAMES[value][language] })),
        ]}
        value={status}
        onChange={setStatus}
      />
      {drafts.map((entry) => (
        <DraftRow key={entry.id} entry={entry} />
      ))}
    </>
  )
  const firstCar =
    drafts.length > 0
      ? null
      : ({ icon: 'car-outline', title: t('stock.emptyTitle'), message: t('stock.emptyMessage'), action: add } as const)

  return (
    <Screen title={t('common.stock')} scroll={false} fab={add}>
      <PagedList
        query={{ ...cars, items }}
        header={header}
        columnWidth={400}
        empty={
          q || status
            ? { icon: 'car-search-outline', title: t('common.noMatches'), message: t('stock.noMatchesHint') }
            : firstCar
        }
        renderItem={renderCar}
      />
    </Screen>
  )
}

export default Stock
