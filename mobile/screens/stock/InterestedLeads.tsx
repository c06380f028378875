import { leadApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section, ShowMore, Text } from '@/components/kit'
import StagePill from '@/components/StagePill'
import { usePages, useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

/** The leads that want a car. */
const InterestedLeads = ({ vehicleId }: { vehicleId: string }): ReactElement => {
  const navigation = useNavigation()
  const leads = usePages(leadApi.list, { query: { vehicle_id: vehicleId, limit: 5 } })
  const colleagues = useRead(leadApi.colleaguesInterest, { params: { id: vehicleId } })
  const isNobody = leads.data && leads.items.length === 0 && colleagues.data?.asked === false
  const error = leads.items.length === 0 && !isNobody && (leads.error ?? colleagues.error)
  return (
    <Section
      title={t('stock.interested')}
      action={{ label: t('common.add'), onPress: () => navigation.navigate('LeadForm', { vehicleId }) }}
    >
      {leads.items.length > 0 && (
        <Card flush>
          {leads.items.map(({ id, name, stage, in_funnel, do_not_contact }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={do_not_contact ? t('teamwork.noContact') : undefined}
              right={<StagePill lead={{ stage, in_funnel }} />}
              onPress={() => navigation.navigate('Lead', { id })}
            />
          ))}
        </Card>
      )}
      {colleagues.data?.asked && <Text color="muted">{t('teamwork.colleaguesAsked')}</Text>}
      {isNobody && <Text color="muted">{t('stock.nobodyInterested')}</Text>}
      {error && <Text color="muted">{error.message}</Text>}
      <ShowMore query={leads} />
    </Section>
  )
}

export default InterestedLeads
