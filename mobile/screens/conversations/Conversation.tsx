import type { ReactElement } from 'react'
import { type Actions, Screen } from '@/components/kit'
import NoContactBanner from '@/components/NoContactBanner'
import Thread from '@/components/Thread'
import { useLead } from '@/hooks/useLead'
import { useMergedLead } from '@/hooks/useMergedLead'
import { useNoticesSeen } from '@/hooks/useNoticesSeen'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useFollowUpActions } from '../leads/followUps/useFollowUpActions'
import { nextTaskOf } from '../leads/followUps/useTasks'

/** A lead's messages. When the lead is merged away, the screen follows it. */
const Conversation = ({ navigation, route }: ScreenProps<'Conversation'>): ReactElement => {
  const { leadId } = route.params
  const lead = useLead(leadId).data
  const followUps = useFollowUpActions()
  useNoticesSeen('conversation', leadId)
  useMergedLead(leadId, lead?.id, (keptId) => navigation.setParams({ leadId: keptId }))

  const actions: Actions = [
    !!lead?.phone && { icon: 'phone', label: t('common.call'), onPress: () => followUps.call(lead, nextTaskOf(lead)) },
    lead && {
      icon: 'account-outline',
      label: t('conversations.openLead'),
      onPress: () => navigation.popTo('Lead', { id: leadId }),
    },
  ]

  return (
    <Screen title={lead?.name ?? t('conversations.title')} width="form" scroll={false} actions={actions}>
      {lead?.do_not_contact && <NoContactBanner />}
      <Thread kind="lead" id={leadId} />
      {followUps.sheets}
    </Screen>
  )
}

export default Conversation
