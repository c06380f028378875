import type { ReactElement } from 'react'
import { Button } from '@/components/kit'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'

/** Goes under each form that makes an account. */
const PrivacyLink = (): ReactElement => (
  <Button
    small
    variant="text"
    icon="shield-outline"
    label={t('account.privacy')}
    onPress={AccountService.openPrivacy}
  />
)

export default PrivacyLink
