import { partnershipApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, PagedList, Screen } from '@/components/kit'
import Tabs from '@/components/Tabs'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import DealSummary from './DealSummary'
import MyTerms from './MyTerms'
import PartnerStock from './PartnerStock'

const TABS = ['deals', 'stock', 'terms'] as const

/** Requests and deals, other dealers' cars, and the business's own terms. */
const Partnerships = ({ navigation, route }: ScreenProps<'Partnerships'>): ReactElement => {
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'deals'
  const deals = usePages(partnershipApi.list, undefined, { enabled: tab === 'deals' })
  const show = (next: string): void => navigation.setParams({ tab: next })

  const tabs = (
    <Tabs options={TABS.map((value) => ({ value, label: t(`partnerships.${value}`) }))} value={tab} onChange={show} />
  )

  return (
    <Screen title={t('common.partnerships')} scroll={false} tabs={tabs}>
      <MyTerms visible={tab === 'terms'} />
      {tab === 'stock' && <PartnerStock />}
      {tab === 'deals' && (
        <PagedList
          query={deals}
          columnWidth={400}
          renderItem={(deal) => (
            <Card testID="deal" onPress={() => navigation.navigate('Partnership', { id: deal.id })}>
              <DealSummary deal={deal} />
            </Card>
          )}
          empty={{
            icon: 'handshake-outline',
            title: t('partnerships.noDeals'),
            message: t('partnerships.noDealsHint'),
            action: { icon: 'magnify', label: t('partnerships.stock'), onPress: () => show('stock') },
          }}
        />
      )}
    </Screen>
  )
}

export default Partnerships
