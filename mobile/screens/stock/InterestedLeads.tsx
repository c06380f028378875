import { leadApi } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section, Text } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

/** The leads that want a car. */
const InterestedLeads = ({ vehicleId }: { vehicleId: string }): ReactElement => {
  const navigation = useNavigation()
  const language = useLanguage()
  const leads = usePages(leadApi.list, { query: { vehicle_id: vehicleId, limit: 5 } })
  return (
    <Section title={t('stock.interested')} action={{ label: t('common.add'), onPress: () => navigation.navigate('LeadForm', { vehicleId }) }}>
      {leads.items.length > 0 ? (
        <Card flush>
          {leads.items.map(({ id, name, stage }) => <ListRow key={id} title={name} subtitle={STAGE_NAMES[stage][language]} onPress={() => navigation.navigate('Lead', { id })} />)}
        </Card>
      ) : leads.isSuccess && <Text color="muted">{t('stock.nobodyInterested')}</Text>}
      {leads.hasNextPage && <Button small variant="text" label={t('common.showMore')} onPress={() => leads.fetchNextPage()} />}
    </Section>
  )
}

export default InterestedLeads
