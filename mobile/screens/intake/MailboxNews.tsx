import { mailboxApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import OtherMailLink from './OtherMailLink'

/** For an owner's Home: a mailbox that has stopped, and mail that waits. Nothing when all is well. */
const MailboxNews = (): ReactElement => {
  const navigation = useNavigation()
  const { mailbox, other_mail_count = 0 } = useRead(mailboxApi.read).data ?? {}
  return (
    <>
      {mailbox?.state === 'error' && (
        <Banner
          tone="danger"
          icon="email-alert-outline"
          title={t('intake.stoppedTitle')}
          message={mailbox.last_error ?? undefined}
          action={{ label: t('intake.reconnect'), onPress: () => navigation.navigate('LeadSources') }}
        />
      )}
      {other_mail_count > 0 && <OtherMailLink total={other_mail_count} />}
    </>
  )
}

export default MailboxNews
