import { type Demand, wantedApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, EmptyState, ListRow, Pill, QueryView, Screen, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { limitsOf } from '@/utils/wantedText'

const Demands = ({ demands }: { demands: Demand[] }): ReactElement => {
  const format = useFormat()
  if (demands.length === 0) {
    return <EmptyState icon="binoculars" title={t('wanted.mostEmpty')} message={t('wanted.mostEmptyHint')} />
  }
  return (
    <>
      <Text color="muted">{t('wanted.mostHint')}</Text>
      <Card flush>
        {demands.map((demand) => (
          <ListRow
            key={demand.words}
            title={demand.words}
            subtitle={limitsOf(demand, format)}
            right={<Pill tone="info" label={t('wanted.customerCount', { count: demand.customer_count })} />}
          />
        ))}
      </Card>
    </>
  )
}

/** For an owner who is buying stock: what customers are looking for and cannot find. */
const MostWanted = (): ReactElement => {
  const query = useRead(wantedApi.demand)
  return (
    <Screen title={t('wanted.most')} width="form" onRefresh={query.refetch}>
      <QueryView query={query}>{({ items }) => <Demands demands={items} />}</QueryView>
    </Screen>
  )
}

export default MostWanted
