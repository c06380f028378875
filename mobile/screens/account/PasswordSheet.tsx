import { passwordChangeSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Sheet, SubmitFooter, Text, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import { toast } from '@/utils/toast'

/** Changes one's own password. */
const PasswordSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { control, submit, setFocus, formState } = useZodForm(passwordChangeSchema, {
    defaultValues: { current_password: '', new_password: '' },
  })
  const save = submit(async (body) => {
    await AccountService.changePassword(body)
    toast(t('auth.passwordChanged'))
    onClose()
  })
  return (
    <Sheet
      visible
      title={t('account.changePassword')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<SubmitFooter control={control} label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="current_password"
        kind="password"
        label={t('account.currentPassword')}
        onSubmitEditing={() => setFocus('new_password')}
      />
      <TextField
        control={control}
        name="new_password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={save}
      />
      <Text variant="caption">{t('account.signsOthersOut')}</Text>
    </Sheet>
  )
}

export default PasswordSheet
