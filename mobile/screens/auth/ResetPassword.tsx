import { authApi, resetSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner, Button, Screen, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import * as EntryService from '@/services/EntryService'
import { currentMemberId } from '@/stores/session'
import { toast } from '@/utils/toast'

/** Where the e-mailed link leads: sets a new password and signs in. */
const ResetPassword = ({ route, navigation }: ScreenProps<'ResetPassword'>): ReactElement => {
  // A link cut short has no params at all.
  const token = route.params?.token
  const { control, submit, formState } = useZodForm(resetSchema.pick({ password: true }), {
    defaultValues: { password: '' },
  })
  const save = submit(async ({ password }) => {
    const before = currentMemberId()
    await EntryService.enter(authApi.reset, { token, password })
    toast(t('auth.passwordChanged'))
    // A change of member leaves this screen by itself.
    if (before === currentMemberId()) {
      openTab('Home')
    }
  })
  const fault = token ? formState.errors.root?.message : t('auth.brokenLink')

  return (
    <Screen title={t('auth.forgotTitle')} width="form">
      {Boolean(fault) && (
        <Banner
          tone="danger"
          message={fault}
          action={
            !currentMemberId() && { label: t('auth.newLink'), onPress: () => navigation.replace('ForgotPassword') }
          }
        />
      )}
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={save}
      />
      <Button label={t('auth.setPassword')} disabled={!token} loading={formState.isSubmitting} onPress={save} />
    </Screen>
  )
}

export default ResetPassword
