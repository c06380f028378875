import type { ReactElement } from 'react'
import { type Actions, Screen } from '@/components/kit'
import Thread from '@/components/Thread'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { dial } from '@/utils/links'

/** A lead's messages. */
const Conversation = ({ navigation, route: { params: { leadId } } }: ScreenProps<'Conversation'>): ReactElement => {
  const lead = useLead(leadId).data
  const phone = lead?.phone
  const actions: Actions = [
    !!phone && { icon: 'phone', label: t('common.call'), onPress: () => dial(phone) },
    lead && { icon: 'account-outline', label: t('conversations.openLead'), onPress: () => navigation.popTo('Lead', { id: leadId }) },
  ]
  return (
    <Screen title={lead?.name ?? t('conversations.title')} width="form" scroll={false} actions={actions}>
      <Thread kind="lead" id={leadId} />
    </Screen>
  )
}

export default Conversation
