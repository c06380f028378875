import { leadApi } from '@forecourt/contract'
import { addDays } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import FollowUpRow from '../leads/followUps/FollowUpRow'
import { useFollowUpActions } from '../leads/followUps/useFollowUpActions'

const SHOWN = 3
const DAYS_AHEAD = 7

/** The after-sale tasks that are due within a week; nothing when there are none. */
const AfterSale = ({ exceptIds }: { exceptIds: string[] }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const actions = useFollowUpActions()
  const earliest = useRead(leadApi.list, { query: { after_sale: 'true', limit: SHOWN } }).data?.items ?? []
  const lastDay = addDays(format.today, DAYS_AHEAD)
  const soon = earliest
    .filter(({ id }) => !exceptIds.includes(id))
    .filter(({ next_action_at: at }) => at !== null && format.wallClock(at).date <= lastDay)
  const seeAll = { label: t('home.seeAll'), onPress: () => navigation.navigate('FollowUps', { due: 'after_sale' }) }

  return (
    <>
      {soon.length > 0 && (
        <Section title={t('followUps.after_sale')} action={seeAll} testID="after-sale">
          <Card flush>
            {soon.map((lead) => (
              <FollowUpRow key={lead.id} lead={lead} actions={actions} />
            ))}
          </Card>
        </Section>
      )}
      {actions.sheets}
    </>
  )
}

export default AfterSale
