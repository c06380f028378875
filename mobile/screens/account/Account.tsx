import { type ReactElement, useState } from 'react'
import { Card, ListRow, Screen } from '@/components/kit'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import { useMember } from '@/stores/session'
import DeleteAccountSheet from './DeleteAccountSheet'
import EmailSheet from './EmailSheet'
import PasswordSheet from './PasswordSheet'

/** How one signs in, the privacy page, and the way out. */
const Account = (): ReactElement => {
  const { email } = useMember()
  const [sheet, setSheet] = useState<'email' | 'password' | 'delete' | null>(null)
  const close = (): void => setSheet(null)
  return (
    <Screen title={t('account.title')} width="form">
      <Card flush>
        <ListRow
          icon="email-outline"
          title={t('account.changeEmail')}
          subtitle={email}
          onPress={() => setSheet('email')}
        />
        <ListRow icon="lock-outline" title={t('account.changePassword')} onPress={() => setSheet('password')} />
        <ListRow
          icon="shield-outline"
          title={t('account.privacy')}
          subtitle={t('account.privacyHint')}
          onPress={AccountService.openPrivacy}
        />
      </Card>
      <Card flush>
        <ListRow danger icon="trash-can-outline" title={t('account.delete')} onPress={() => setSheet('delete')} />
      </Card>
      {sheet === 'email' && <EmailSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  )
}

export default Account
