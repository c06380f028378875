import type { ReactElement } from 'react'
import { EmptyState, QueryView, Screen } from '@/components/kit'
import { useLead } from '@/hooks/useLead'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { useNoticesSeen } from '@/hooks/useNoticesSeen'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import LeadPage from './detail/LeadPage'

/** One lead, or why it cannot be shown. When it is merged away, the screen follows it. */
const Lead = ({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'Lead'>): ReactElement => {
  const lead = useLead(id)
  useNoticesSeen('lead', id)
  useLiveEvent(
    'lead.removed',
    (removed) => removed.id === id && removed.merged_into && navigation.setParams({ id: removed.merged_into }),
  )

  if (lead.data) {
    return <LeadPage lead={lead.data} />
  }
  const { error } = lead
  return (
    <Screen title={t('leads.lead')}>
      {error?.isGone ? (
        <EmptyState
          icon={error.status === 403 ? 'lock-outline' : 'account-off-outline'}
          title={error.message}
          message={error.status === 403 ? t('leads.askOwner') : undefined}
          action={{ label: t('leads.backToLeads'), onPress: () => openTab('Leads') }}
        />
      ) : (
        <QueryView query={lead} />
      )}
    </Screen>
  )
}

export default Lead
