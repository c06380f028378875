import { emailChangeSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Sheet, SubmitFooter, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import { toast } from '@/utils/toast'

/** Changes the e-mail that one signs in with. */
const EmailSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { control, submit, setFocus, formState } = useZodForm(emailChangeSchema, {
    defaultValues: { email: '', current_password: '' },
  })
  const save = submit(async (body) => {
    await AccountService.changeEmail(body)
    toast(t('account.emailChanged', { email: body.email }))
    onClose()
  })
  return (
    <Sheet
      visible
      title={t('account.changeEmail')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<SubmitFooter control={control} label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('account.newEmail')}
        hint={t('account.newEmailHint')}
        onSubmitEditing={() => setFocus('current_password')}
      />
      <TextField
        control={control}
        name="current_password"
        kind="password"
        label={t('account.yourPassword')}
        onSubmitEditing={save}
      />
    </Sheet>
  )
}

export default EmailSheet
