import { wantedApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section, ShowMore } from '@/components/kit'
import StagePill from '@/components/StagePill'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { limitsOf } from '@/utils/wantedText'

/** The customers who are looking for a car like this one; nothing when there are none. */
const LookingCustomers = ({ vehicleId }: { vehicleId: string }): ReactElement | null => {
  const navigation = useNavigation()
  const format = useFormat()
  const leads = usePages(wantedApi.customers, { params: { id: vehicleId }, query: { limit: 5 } })
  return leads.items.length === 0 ? null : (
    <Section title={t('wanted.customers')} testID="looking-customers">
      <Card flush>
        {leads.items.map(({ id, name, wanted, stage, in_funnel }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={wanted && [wanted.words, limitsOf(wanted, format)].filter(Boolean).join(' · ')}
            right={<StagePill lead={{ stage, in_funnel }} />}
            onPress={() => navigation.navigate('Lead', { id })}
          />
        ))}
      </Card>
      <ShowMore query={leads} />
    </Section>
  )
}

export default LookingCustomers
