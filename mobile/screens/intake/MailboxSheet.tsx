import { type Mailbox, mailboxApi, mailboxFormSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, FormError, NumberField, Sheet, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'

const USUAL = { host: '', port: 993, user: '', folder: 'INBOX' }

/** Connects a mailbox, or changes how it is reached. The server signs in before it saves anything. */
const MailboxSheet = ({ mailbox, onClose }: { mailbox: Mailbox | null; onClose: () => void }): ReactElement => {
  const { host, port, user, folder } = mailbox ?? USUAL
  const form = useZodForm(mailboxFormSchema, { defaultValues: { host, port, user, folder, password: '' } })
  const connect = useWrite(mailboxApi.connect, { onSuccess: onClose, onError: () => true })
  const save = form.submit((body) => connect.mutateAsync({ body }))
  const { control } = form
  return (
    <Sheet
      visible
      title={t('intake.mailbox')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('intake.connectAction')} loading={form.formState.isSubmitting} onPress={save} />}
    >
      <FormError control={control} />
      <TextField control={control} name="user" kind="email" label={t('intake.user')} />
      <TextField
        control={control}
        name="password"
        kind="secret"
        label={t('intake.password')}
        hint={t(mailbox?.state === 'connected' ? 'intake.passwordKept' : 'intake.passwordHint')}
      />
      <TextField control={control} name="host" kind="url" label={t('intake.host')} placeholder="imap.example.com" />
      <NumberField control={control} name="port" label={t('intake.port')} grouped={false} example={USUAL.port} />
      <TextField
        control={control}
        name="folder"
        label={t('intake.folder')}
        hint={t('intake.folderHint')}
        onSubmitEditing={save}
      />
    </Sheet>
  )
}

export default MailboxSheet
