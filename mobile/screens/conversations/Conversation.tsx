import type { ReactElement } from 'react'
import { type Actions, Screen } from '@/components/kit'
import Thread from '@/components/Thread'
import { useLead } from '@/hooks/useLead'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { useNoticesSeen } from '@/hooks/useNoticesSeen'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useMember } from '@/stores/session'
import { useFollowUpActions } from '../leads/followUps/useFollowUpActions'
import { markContacted } from '../leads/stages/markContacted'

/** A lead's messages. */
const Conversation = ({
  navigation,
  route: {
    params: { leadId },
  },
}: ScreenProps<'Conversation'>): ReactElement => {
  const lead = useLead(leadId).data
  const followUps = useFollowUpActions()
  useNoticesSeen('conversation', leadId)
  const me = useMember()
  useLiveEvent(
    'message.new',
    ({ thread_id, sender_member_id, state }) =>
      thread_id === lead?.id && sender_member_id === me.id && state !== 'failed' && markContacted(lead),
  )
  const actions: Actions = [
    !!lead?.phone && { icon: 'phone', label: t('common.call'), onPress: () => followUps.call(lead) },
    lead && {
      icon: 'account-outline',
      label: t('conversations.openLead'),
      onPress: () => navigation.popTo('Lead', { id: leadId }),
    },
  ]
  return (
    <Screen title={lead?.name ?? t('conversations.title')} width="form" scroll={false} actions={actions}>
      <Thread kind="lead" id={leadId} />
      {followUps.sheets}
    </Screen>
  )
}

export default Conversation
