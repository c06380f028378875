import { DUE_FILTERS, type DueFilter, leadApi, leadBulkApi, reportApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, Choices, PagedList, Screen } from '@/components/kit'
import Tabs from '@/components/Tabs'
import { usePages, useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { call } from '@/services/api'
import { useMember } from '@/stores/session'
import { useWorkList } from '@/stores/workList'
import FollowUpRow from './followUps/FollowUpRow'
import { useFollowUpActions } from './followUps/useFollowUpActions'
import { useVisibleSellers } from './useVisibleSellers'

const EVERYONE = 'everyone'
const LISTS = [...DUE_FILTERS, 'after_sale'] as const

/** The open leads by when their next step is due, and the closed ones that have a task. */
const FollowUps = ({ navigation, route }: ScreenProps<'FollowUps'>): ReactElement => {
  const overdueCount = useRead(reportApi.home).data?.overdue_follow_ups
  // Chosen once: the list should not turn to another as its last row is ticked off.
  const [first] = useState<DueFilter>(overdueCount === 0 ? 'today' : 'overdue')
  const due = LISTS.find((known) => known === route.params?.due) ?? first
  const me = useMember()
  const format = useFormat()
  const sellers = useVisibleSellers()
  const [sellerId, setSellerId] = useState(EVERYONE)
  const whose = { assigned_member_id: sellerId === EVERYONE ? undefined : sellerId }
  const which = due === 'after_sale' ? ({ after_sale: 'true' } as const) : { due }
  const query = { ...which, ...whose }
  const leads = usePages(leadApi.list, { query })
  const counts = useRead(leadApi.dueCounts, { query: whose }).data
  const actions = useFollowUpActions()
  const sellerOptions = [
    { value: EVERYONE, label: t('followUps.everyone') },
    { value: me.id, label: t('followUps.mine') },
    ...sellers.filter(({ id }) => id !== me.id).map(({ id, name }) => ({ value: id, label: name })),
  ]

  const work = async (): Promise<void> => {
    // Without a connection, the rows that were loaded can still be worked.
    const loaded = { ids: leads.items.map(({ id }) => id) }
    const { ids } = await call(leadBulkApi.matching, { query }).catch(() => loaded)
    useWorkList.setState({ ids })
    if (ids[0]) {
      navigation.navigate('Lead', { id: ids[0], place: '1' })
    }
  }

  const tabs = (
    <Tabs
      options={LISTS.map((value) => ({
        value,
        label: t(value === 'none' ? 'followUps.noneTab' : `followUps.${value}`),
        detail: counts ? format.number(counts[value]) : ' ',
      }))}
      value={due}
      onChange={(value) => navigation.setParams({ due: value })}
    />
  )

  return (
    <Screen
      title={t('common.followUps')}
      scroll={false}
      tabs={tabs}
      width="full"
      footer={leads.items.length > 1 && <Button small icon="play" label={t('teamwork.workList')} onPress={work} />}
    >
      <PagedList
        key={due}
        query={leads}
        columnWidth={400}
        header={
          sellers.length > 1 && (
            <Choices
              label={t('leads.seller')}
              layout="scroll"
              options={sellerOptions}
              value={sellerId}
              onChange={setSellerId}
            />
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
