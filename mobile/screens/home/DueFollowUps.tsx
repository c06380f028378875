import { leadApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, Icon, ListRow, QueryView, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import FollowUpRow from '../leads/followUps/FollowUpRow'
import { useFollowUpActions } from '../leads/followUps/useFollowUpActions'
import type { DueLeads } from './useDueLeads'

/** Shown when nothing is due. It links to the leads with no next step, or else to the upcoming follow-ups. */
const CaughtUp = (): ReactElement => {
  const navigation = useNavigation()
  const unplanned = Boolean(useRead(leadApi.list, { query: { due: 'none', limit: 1 } }).data?.items.length)
  return (
    <ListRow
      left={<Icon name="check-circle" color="success" />}
      title={t('home.caughtUp')}
      subtitle={t(unplanned ? 'home.unplannedHint' : 'home.caughtUpHint')}
      onPress={() => navigation.navigate('FollowUps', { due: unplanned ? 'none' : 'upcoming' })}
    />
  )
}

interface Props extends DueLeads {
  overdueCount?: number
  anyoneWaiting: boolean
  onRetry: () => unknown
}

/** Whom to call now: the overdue follow-ups, then the rest of today's. */
const DueFollowUps = ({
  overdue,
  today,
  late,
  coming,
  error,
  overdueCount = 0,
  anyoneWaiting,
  onRetry,
}: Props): ReactElement => {
  const navigation = useNavigation()
  const actions = useFollowUpActions()
  const hidden = overdue?.next_cursor ? overdueCount - overdue.items.length : 0
  // "All caught up" would be a guess until both lists have loaded.
  const known = late.length + coming.length > 0 || (overdue && today)
  const isEmpty = late.length + coming.length === 0 && hidden <= 0 && !today?.next_cursor

  // Nobody is "all caught up" while a customer waits.
  if (known && isEmpty && anyoneWaiting) {
    return actions.sheets
  }

  return (
    <Section
      title={t('common.followUps')}
      action={{ label: t('home.seeAll'), onPress: () => navigation.navigate('FollowUps') }}
      testID="due-follow-ups"
    >
      <QueryView query={{ data: known, error, refetch: onRetry }}>
        {() => (
          <Card flush>
            {late.map((lead) => (
              <FollowUpRow key={lead.id} lead={lead} actions={actions} />
            ))}
            {hidden > 0 && (
              <ListRow
                title={t('home.moreOverdue', { count: hidden })}
                onPress={() => navigation.navigate('FollowUps', { due: 'overdue' })}
              />
            )}
            {coming.map((lead) => (
              <FollowUpRow key={lead.id} lead={lead} actions={actions} />
            ))}
            {Boolean(today?.next_cursor) && (
              <ListRow title={t('home.moreToday')} onPress={() => navigation.navigate('FollowUps', { due: 'today' })} />
            )}
            {isEmpty && <CaughtUp />}
          </Card>
        )}
      </QueryView>
      {actions.sheets}
    </Section>
  )
}

export default DueFollowUps
