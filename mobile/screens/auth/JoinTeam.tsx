import { acceptInviteSchema, authApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Screen, SubmitFooter, TextField } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import * as EntryService from '@/services/EntryService'
import { currentLanguage, currentMemberId } from '@/stores/session'
import InviteWhileSignedIn from './InviteWhileSignedIn'
import PrivacyLink from './PrivacyLink'

const JoinForm = ({ code }: { code: string }): ReactElement => {
  const { control, submit, formState } = useZodForm(acceptInviteSchema, {
    defaultValues: { code, name: '', email: '', password: '' },
  })
  useLeaveGuard(formState.isDirty)
  const join = submit((body) => EntryService.enter(authApi.acceptInvite, { ...body, language: currentLanguage() }))
  return (
    <Screen
      title={t('auth.joinTitle')}
      width="form"
      footer={<SubmitFooter control={control} label={t('auth.join')} onPress={join} />}
    >
      <TextField control={control} name="code" kind="code" label={t('auth.code')} hint={t('auth.codeHint')} />
      <TextField control={control} name="name" kind="name" autoComplete="name" label={t('auth.yourName')} />
      <TextField control={control} name="email" kind="email" autoComplete="email" label={t('auth.email')} />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={join}
      />
      <PrivacyLink />
    </Screen>
  )
}

/** Makes an account with an invite code. */
const JoinTeam = ({ route }: ScreenProps<'JoinTeam'>): ReactElement => {
  const code = route.params?.code ?? ''
  // Read once: signing in or out closes this screen, which must not change on its way out.
  const [signedInAs] = useState(currentMemberId)
  return signedInAs ? <InviteWhileSignedIn code={code} /> : <JoinForm code={code} />
}

export default JoinTeam
