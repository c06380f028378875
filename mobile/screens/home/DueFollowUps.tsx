import { leadApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, Icon, ListRow, QueryView, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import FollowUpRow from '../leads/followUps/FollowUpRow'
import { useFollowUpActions } from '../leads/followUps/useFollowUpActions'

const SHOWN = 4

/** Whom to call now: the overdue follow-ups, then the rest of today's. */
const DueFollowUps = ({ overdueCount = 0 }: { overdueCount?: number }): ReactElement => {
  const navigation = useNavigation()
  const actions = useFollowUpActions()
  const overdue = useRead(leadApi.list, { query: { due: 'overdue', limit: SHOWN } })
  const today = useRead(leadApi.list, { query: { due: 'today', limit: SHOWN } }).data

  return (
    <Section title={t('common.followUps')} action={{ label: t('home.seeAll'), onPress: () => navigation.navigate('FollowUps') }} testID="due-follow-ups">
      <QueryView query={overdue}>
        {({ items: late }) => {
          // The two lists are read apart, so a follow-up that has just come due can be in both.
          const coming = today?.items.filter(({ id }) => !late.some((lead) => lead.id === id)) ?? []
          const hidden = overdue.data?.next_cursor ? overdueCount - late.length : 0
          return (
            <Card flush>
              {late.map((lead) => <FollowUpRow key={lead.id} lead={lead} actions={actions} />)}
              {hidden > 0 && <ListRow title={t('home.moreOverdue', { count: hidden })} onPress={() => navigation.navigate('FollowUps', { due: 'overdue' })} />}
              {coming.map((lead) => <FollowUpRow key={lead.id} lead={lead} actions={actions} />)}
              {Boolean(today?.next_cursor) && <ListRow title={t('home.moreToday')} onPress={() => navigation.navigate('FollowUps', { due: 'today' })} />}
              {today && late.length + coming.length === 0 && (
                <ListRow
                  left={<Icon name="check-circle" color="success" />}
                  title={t('home.caughtUp')}
                  subtitle={t('home.caughtUpHint')}
                  onPress={() => navigation.navigate('FollowUps', { due: 'upcoming' })}
                />
              )}
            </Card>
          )
        }}
      </QueryView>
      {actions.sheets}
    </Section>
  )
}

export default DueFollowUps
