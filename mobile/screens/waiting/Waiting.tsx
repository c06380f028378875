import { inboxApi, type Waiting as WaitingCustomer } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, PagedList, Screen } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import WaitingRow from './WaitingRow'

const renderRow = (waiting: WaitingCustomer): ReactElement => (
  <Card flush>
    <WaitingRow waiting={waiting} />
  </Card>
)

/** Every customer who has had no answer, the longest wait first. */
const Waiting = (): ReactElement => {
  const query = usePages(inboxApi.list)
  return (
    <Screen title={t('answers.waiting')} scroll={false} width="full">
      <PagedList
        query={query}
        columnWidth={400}
        empty={{
          icon: 'check-circle-outline',
          title: t('answers.nobodyWaiting'),
          message: t('answers.nobodyWaitingHint'),
        }}
        renderItem={renderRow}
      />
    </Screen>
  )
}

export default Waiting
