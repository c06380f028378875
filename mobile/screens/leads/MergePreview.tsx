import type { Lead } from '@forecourt/contract'
import { formatPhone, isBeingWorked, type Language, mergedStage, STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Banner, Card, ListRow, Section } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

const stageAfterMerge = (both: Lead[], language: Language): string => {
  const [one, other = one] = both.filter(({ in_funnel }) => in_funnel)
  if (!one || !other) {
    return t('leads.pastCustomer')
  }
  // An empty opportunity does not take a buyer out of Won, and only the server knows whether the customer made contact.
  const looksEmpty = both.some(
    (lead) => isBeingWorked(lead) && lead.vehicles.length === 0 && ['manual', 'import'].includes(lead.source),
  )
  if (looksEmpty && [one.stage, other.stage].includes('won')) {
    return t('leads.wonUnlessBack')
  }
  return STAGE_NAMES[mergedStage(one.stage, other.stage)][language]
}

/** The one lead that two will become. */
const MergePreview = ({ stays, joins }: { stays: Lead; joins: Lead }): ReactElement => {
  const format = useFormat()
  const both = [stays, joins]
  const seller = useMembers().find(({ id }) => id === stays.assigned_member_id)?.name
  const phones = both
    .flatMap(({ phone, other_phones }) => [phone, ...other_phones])
    .filter(Boolean)
    .map(formatPhone)
  const cars = new Map(both.flatMap(({ vehicles }) => vehicles.map(({ id, title }) => [id, title])))
  const [next, later] = both
    .flatMap(({ next_action_at: at, next_action_note: note }) => (at ? [{ at, note }] : []))
    .sort((one, other) => one.at.localeCompare(other.at))
  const stage = stageAfterMerge(both, useLanguage())

  return (
    <Section title={t('leads.afterMerge')} testID="merge-preview">
      <Card flush>
        <ListRow
          icon="account"
          title={stays.name}
          subtitle={[stage, seller, stays.email ?? joins.email].filter(Boolean).join(' · ')}
        />
        {phones.length > 0 && (
          <ListRow
            icon="phone"
            title={phones.join('\n')}
            subtitle={phones.length > 1 ? t('leads.phones') : undefined}
          />
        )}
        {cars.size > 0 && <ListRow icon="car" title={[...cars.values()].join('\n')} />}
        {next && (
          <ListRow
            icon="alarm"
            title={[format.when(next.at), next.note].filter(Boolean).join(' · ')}
            subtitle={later && t('leads.laterStep')}
          />
        )}
      </Card>
      <Banner message={t('leads.mergeKeeps')} />
    </Section>
  )
}

export default MergePreview
