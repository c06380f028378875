import { newInviteSchema, teamApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Sheet, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { toast } from '@/utils/toast'
import RoleField from './RoleField'

/** Invites someone by e-mail. */
const InviteSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { mail_is_sent } = useBusiness()
  const { control, submit, watch, setValue, formState } = useZodForm(newInviteSchema, {
    defaultValues: { email: '', role: 'seller' },
  })
  const invite = useWrite(teamApi.invite, { once: true })
  const send = submit(async (body) => {
    const { email } = await invite.mutateAsync({ body })
    toast(mail_is_sent ? t('settings.invited', { email }) : t('settings.invitedNoMail'))
    onClose()
  })
  return (
    <Sheet
      visible
      title={t('settings.invite')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('settings.sendInvite')} onPress={send} />}
    >
      <TextField control={control} name="email" kind="email" label={t('auth.email')} />
      <RoleField value={watch('role')} onChange={(role) => setValue('role', role)} />
    </Sheet>
  )
}

export default InviteSheet
