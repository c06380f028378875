import { partnershipApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, Choices, PagedList, Screen } from '@/components/kit'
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
  const tabs = (change: (next: string) => unknown = show): ReactElement =>
    <Choices label={t('common.partnerships')} layout="fill" options={TABS.map((value) => ({ value, label: t(`partnerships.${value}`) }))} value={tab} onChange={change} />

  return (
    <Screen title={t('common.partnerships')} width="form" scroll={tab === 'terms'}>
      {tab === 'terms' && <MyTerms tabs={tabs} onLeave={show} />}
      {tab === 'stock' && <PartnerStock tabs={tabs()} />}
      {tab === 'deals' && (
        <PagedList
          query={deals}
          header={tabs()}
          renderItem={(deal) => <Card testID="deal" onPress={() => navigation.navigate('Partnership', { id: deal.id })}><DealSummary deal={deal} /></Card>}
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
