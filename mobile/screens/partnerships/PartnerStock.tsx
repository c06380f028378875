import { partnershipApi, type PartnerVehicle } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Card, PagedList, SearchField } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import PartnerCar from './PartnerCar'
import RequestSheet from './RequestSheet'

/** Searches the cars that other dealers share. */
const PartnerStock = (): ReactElement => {
  const navigation = useNavigation()
  const [q, setQ] = useState('')
  const [wanted, setWanted] = useState<PartnerVehicle>()
  const cars = usePages(partnershipApi.stock, { query: { q } }, { keepPrevious: true })
  const reviewed = cars.items.find(({ id }) => id === wanted?.id) ?? wanted
  const open = (car: PartnerVehicle): void =>
    car.partnership_id ? navigation.navigate('Partnership', { id: car.partnership_id }) : setWanted(car)

  return (
    <>
      <PagedList
        query={cars}
        columnWidth={400}
        header={<SearchField label={t('partnerships.search')} onSearch={setQ} />}
        renderItem={(car) => (
          <Card testID="partner-car" onPress={() => open(car)}>
            <PartnerCar car={car} />
          </Card>
        )}
        empty={
          q
            ? { icon: 'magnify', title: t('common.noMatches') }
            : { icon: 'car-multiple', title: t('partnerships.noStock'), message: t('partnerships.noStockHint') }
        }
      />
      {reviewed && <RequestSheet car={reviewed} onClose={() => setWanted(undefined)} />}
    </>
  )
}

export default PartnerStock
