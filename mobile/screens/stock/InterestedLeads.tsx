import { leadApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section, ShowMore, Text } from '@/components/kit'
import StagePill from '@/components/StagePill'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

/** The leads that want a car. */
const InterestedLeads = ({ vehicleId }: { vehicleId: string }): ReactElement => {
  const navigation = useNavigation()
  const leads = usePages(leadApi.list, { query: { vehicle_id: vehicleId, limit: 5 } })
  return (
    <Section
      title={t('stock.interested')}
      action={{ label: t('common.add'), onPress: () => navigation.navigate('LeadForm', { vehicleId }) }}
    >
      {leads.items.length > 0 ? (
        <Card flush>
          {leads.items.map(({ id, name, stage, in_funnel }) => (
            <ListRow
              key={id}
              title={name}
              right={<StagePill lead={{ stage, in_funnel }} />}
              onPress={() => navigation.navigate('Lead', { id })}
            />
          ))}
        </Card>
      ) : (
        !leads.isPending && <Text color="muted">{leads.data ? t('stock.nobodyInterested') : leads.error?.message}</Text>
      )}
      <ShowMore query={leads} />
    </Section>
  )
}

export default InterestedLeads
