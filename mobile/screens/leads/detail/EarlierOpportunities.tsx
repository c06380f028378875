import { type Lead, type Opportunity, opportunityApi } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Card, ListRow, Pill, Section } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import { lostReasonText } from '../lostReasonText'

const SHOWN_AT_FIRST = 2

const OpportunityRow = ({ opportunity }: { opportunity: Opportunity }): ReactElement => {
  const { outcome, stage, vehicles, lost_reason, created_at, closed_at } = opportunity
  const format = useFormat()
  const stageName = STAGE_NAMES[stage][useLanguage()]
  const cars = vehicles.map(({ title }) => title).join(', ')

  return (
    <ListRow
      title={cars || t('leads.noCarChosen')}
      subtitle={[format.instant(closed_at ?? created_at, 'date'), lostReasonText(lost_reason)]
        .filter(Boolean)
        .join(' · ')}
      right={
        <Pill
          tone={outcome === 'won' ? 'success' : 'neutral'}
          label={outcome === 'withdrawn' ? t('leads.takenOut') : stageName}
        />
      }
    />
  )
}

/** A lead's passes through the funnel before the current one; nothing when there are none. */
const EarlierOpportunities = ({ lead }: { lead: Lead }): ReactElement | null => {
  const query = usePages(opportunityApi.list, { params: { id: lead.id } })
  const [expanded, setExpanded] = useState(false)
  const isCurrent = ({ id, outcome }: Opportunity): boolean =>
    outcome === null || (lead.in_funnel && id === lead.opportunity_id)
  const earlier = query.items.filter((opportunity) => !isCurrent(opportunity))
  const shown = expanded ? earlier : earlier.slice(0, SHOWN_AT_FIRST)

  if (earlier.length === 0) {
    return null
  }
  return (
    <Section title={t('leads.earlierOpportunities')} testID="earlier-opportunities">
      <Card flush>
        {shown.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        ))}
        {(shown.length < earlier.length || query.hasNextPage) && (
          <Button
            small
            variant="text"
            label={t('common.showMore')}
            onPress={() => (expanded ? query.fetchNextPage() : setExpanded(true))}
          />
        )}
      </Card>
    </Section>
  )
}

export default EarlierOpportunities
