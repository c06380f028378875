import { authApi, forgotSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, EmptyState, Screen, Text, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'

/** Asks for a link by e-mail. */
const ForgotPassword = ({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement => {
  const { control, submit } = useZodForm(forgotSchema, { defaultValues: { email: '' } })
  const request = useWrite(authApi.forgot)
  const send = submit((body) => request.mutateAsync({ body }))
  return (
    <Screen title={t('auth.forgotTitle')} width="form">
      {request.isSuccess ? (
        <EmptyState
          icon="email-check-outline"
          title={t('auth.checkMail')}
          message={t('auth.linkSent', { email: request.variables.body.email })}
          action={{ label: t('auth.backToSignIn'), onPress: () => navigation.popTo('SignIn') }}
        />
      ) : (
        <>
          <Text>{t('auth.forgotIntro')}</Text>
          <TextField
            control={control}
            name="email"
            kind="email"
            autoComplete="email"
            label={t('auth.email')}
            onSubmitEditing={send}
          />
          <Button label={t('auth.sendLink')} loading={request.isPending} onPress={send} />
        </>
      )}
    </Screen>
  )
}

export default ForgotPassword
