import { type QueryInput, type Vehicle, vehicleApi, type VehiclePage } from '@forecourt/contract'
import { type CarSort, VEHICLE_STATUS_NAMES, VEHICLE_STATUSES, type VehicleStatus } from '@forecourt/rules'
import { type ReactElement, useMemo, useState } from 'react'
import { Button, Choices, PagedList, Screen, SearchField } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { vehicleOutbox } from '@/services/vehicleOutbox'
import { useIsOwner, useLanguage } from '@/stores/session'
import DraftRow from './DraftRow'
import StockCard from './StockCard'
import StockOrder from './StockOrder'

/** The cars of one status, or the unsold ones that lack a photo. */
type Shown = VehicleStatus | 'without_photos'

const queryOf = (q: string, shown: Shown | undefined, sort: CarSort): QueryInput<typeof vehicleApi.list> => {
  const search = { q: q || undefined, sort: sort === 'newest' ? undefined : sort }
  if (shown === 'without_photos') {
    return { ...search, status: 'in_stock', has_photos: 'false' }
  }
  // The cars that were sold long ago would otherwise come first.
  return { ...search, status: shown ?? (sort === 'longest_in_stock' ? 'in_stock' : undefined) }
}

const renderCar = (car: Vehicle): ReactElement => <StockCard car={car} />

/** The inventory. */
const Stock = ({ navigation }: ScreenProps<'Stock'>): ReactElement => {
  const language = useLanguage()
  const [q, setQ] = useState('')
  const [shown, setShown] = useState<Shown>()
  const [sort, setSort] = useState<CarSort>('newest')
  const cars = usePages(vehicleApi.list, { query: queryOf(q, shown, sort) }, { keepPrevious: true })
  const count = (cars.data?.pages[0] as VehiclePage | undefined)?.total
  const drafts = useOutbox(vehicleOutbox)
  // A car with an unsent edit is listed once, as that edit.
  const items = useMemo(
    () => cars.items.filter(({ id }) => !drafts.some(({ payload }) => payload.edits?.id === id)),
    [cars.items, drafts],
  )
  const add = { label: t('stock.add'), onPress: () => navigation.navigate('VehicleForm') }

  const openImport = (): void => navigation.navigate('StockImport')
  const isOwner = useIsOwner()
  const importLabel = t(isOwner ? 'stockFiles.importExport' : 'stockFiles.title')

  const header = (
    <>
      <SearchField label={t('stock.search')} onSearch={setQ} />
      <Choices<Shown | undefined>
        layout="scroll"
        label={t('stock.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_STATUS_NAMES[value][language] })),
          { value: 'without_photos', label: t('stockList.withoutPhotos') },
        ]}
        value={shown}
        onChange={setShown}
      />
      {(count !== 0 || sort !== 'newest') && <StockOrder count={count} sort={sort} onSort={setSort} />}
      {drafts.map((entry) => (
        <DraftRow key={entry.id} entry={entry} />
      ))}
    </>
  )
  const firstCar =
    drafts.length > 0
      ? null
      : ({
          icon: 'car-outline',
          title: t('stock.emptyTitle'),
          message: t('stock.emptyMessage'),
          action: add,
        } as const)

  const noMatch =
    shown === 'without_photos' && !q
      ? ({ icon: 'camera-outline', title: t('stockList.allHavePhotos') } as const)
      : ({ icon: 'car-search-outline', title: t('common.noMatches'), message: t('stock.noMatchesHint') } as const)

  return (
    <Screen
      title={t('common.stock')}
      scroll={false}
      fab={add}
      menu={[
        { icon: 'file-swap-outline', label: importLabel, onPress: openImport },
        isOwner && { icon: 'binoculars', label: t('wanted.most'), onPress: () => navigation.navigate('MostWanted') },
      ]}
    >
      <PagedList
        query={{ ...cars, items }}
        header={header}
        footer={
          count === 0 && !q && !shown && <Button variant="text" label={t('stockFiles.fromFile')} onPress={openImport} />
        }
        columnWidth={400}
        empty={q || shown ? noMatch : firstCar}
        renderItem={renderCar}
      />
    </Screen>
  )
}

export default Stock
