import { DUE_FILTERS, type DueFilter, leadApi, reportApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Card, Choices, PagedList, Screen } from '@/components/kit'
import Tabs from '@/components/Tabs'
import { usePages, useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useMember } from '@/stores/session'
import FollowUpRow from './followUps/FollowUpRow'
import { useFollowUpActions } from './followUps/useFollowUpActions'
import { useVisibleSellers } from './useVisibleSellers'

const LISTS = [...DUE_FILTERS, 'after_sale'] as const

/** The open leads by when their next step is due, and the closed ones that have a task. */
const FollowUps = ({ navigation, route }: ScreenProps<'FollowUps'>): ReactElement => {
  const overdueCount = useRead(reportApi.home).data?.overdue_follow_ups
  // Chosen once: the list should not turn to another as its last row is ticked off.
  const [first] = useState<DueFilter>(overdueCount === 0 ? 'today' : 'overdue')
  const due = LISTS.find((known) => known === route.params?.due) ?? first
  const me = useMember()
  const [onlyMine, setOnlyMine] = useState(false)
  const which = due === 'after_sale' ? ({ after_sale: 'true' } as const) : { due }
  const leads = usePages(leadApi.list, { query: { ...which, assigned_member_id: onlyMine ? me.id : undefined } })
  const actions = useFollowUpActions()
  const whose = [
    { value: false, label: t('followUps.everyone') },
    { value: true, label: t('followUps.mine') },
  ]

  const tabs = (
    <Tabs
      options={LISTS.map((value) => ({
        value,
        label: t(value === 'none' ? 'followUps.noneTab' : `followUps.${value}`),
      }))}
      value={due}
      onChange={(value) => navigation.setParams({ due: value })}
    />
  )

  return (
    <Screen title={t('common.followUps')} scroll={false} tabs={tabs} width="full">
      <PagedList
        key={due}
        query={leads}
        columnWidth={400}
        header={
          useVisibleSellers().length > 1 && (
            <Choices label={t('leads.seller')} options={whose} value={onlyMine} onChange={setOnlyMine} />
          )
        }
        empty={{
          icon: 'alarm-check',
          title: t(`followUps.empty_${due}`),
          message:
            due === 'none'
              ? undefined
              : t(due === 'after_sale' ? 'followUps.emptyAfterSaleHint' : 'followUps.emptyHint'),
        }}
        renderItem={(lead) => (
          <Card flush>
            <FollowUpRow lead={lead} actions={actions} />
          </Card>
        )}
      />
      {actions.sheets}
    </Screen>
  )
}

export default FollowUps
