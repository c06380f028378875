import { type CarGaps, channelApi, LOT_ADDRESS_FIELDS, metaFeedApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner, Card, ListRow, PagedList, Screen, Text } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { usePages, useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useBusiness, useIsOwner } from '@/stores/session'
import AddressToCopy from './AddressToCopy'
import LotAddressSheet from './LotAddressSheet'

const CarWithGaps = ({ car }: { car: CarGaps }): ReactElement => {
  const navigation = useNavigation()
  const what = car.lacks.map((gap) => t(`metaFeed.${gap}`)).join(', ')
  return (
    <Card flush>
      <VehicleRow
        vehicle={car}
        footnote={t('metaFeed.lacks', { what })}
        onPress={() => navigation.navigate('VehicleForm', { id: car.id })}
      />
    </Card>
  )
}

const renderCar = (car: CarGaps): ReactElement => <CarWithGaps car={car} />

const LotAddress = (): ReactElement => {
  const business = useBusiness()
  const [editing, setEditing] = useState(false)
  const edit = useIsOwner() ? () => setEditing(true) : undefined
  const lacking = LOT_ADDRESS_FIELDS.filter((field) => !business[field]).map((field) => t(`metaFeed.${field}`))
  const { address, city, province, postal_code } = business
  return (
    <>
      {lacking.length > 0 ? (
        <Banner
          tone="warning"
          title={t('metaFeed.addressLacks')}
          message={t('metaFeed.lacks', { what: lacking.join(', ').toLowerCase() })}
          action={edit && { label: t('metaFeed.complete'), onPress: edit }}
        />
      ) : (
        <Card flush>
          <ListRow
            icon="map-marker-outline"
            title={t('metaFeed.lotAddress')}
            subtitle={[address, city, province, postal_code].join(', ')}
            onPress={edit}
          />
        </Card>
      )}
      {editing && <LotAddressSheet onClose={() => setEditing(false)} />}
    </>
  )
}

/** The feed in Meta's format: its address, and what the business and its cars still lack for it. */
const MetaFeed = (): ReactElement => {
  const feeds = useRead(channelApi.list).data?.items.filter(
    ({ state, mode }) => state === 'connected' && mode === 'feed',
  )
  const cars = usePages(metaFeedApi.gaps)
  const header = (
    <>
      <Card>
        <Text color="muted">{t('metaFeed.about')}</Text>
        {feeds?.map(
          ({ id, label, meta_feed_url }) =>
            meta_feed_url && <AddressToCopy key={id} label={label} url={meta_feed_url} />,
        )}
        {feeds?.length === 0 && <Text variant="strong">{t('metaFeed.noFeed')}</Text>}
      </Card>
      <LotAddress />
      {cars.items.length > 0 && (
        <Text variant="heading" role="heading" aria-level={2}>
          {t('metaFeed.carsThatLack')}
        </Text>
      )}
    </>
  )
  return (
    <Screen title={t('metaFeed.title')} width="form" scroll={false}>
      <PagedList
        query={cars}
        header={header}
        empty={{ icon: 'check-circle-outline', title: t('metaFeed.noGaps') }}
        renderItem={renderCar}
      />
    </Screen>
  )
}

export default MetaFeed
