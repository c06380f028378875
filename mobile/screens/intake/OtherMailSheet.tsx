import type { OtherMail } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Divider, Sheet, SubmitFooter, Text, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { reachableLeadSchema } from '../leads/form/typedLead'
import { useMakeLead } from './useMakeLead'

/** A whole message, with what was found in it open to correction. */
const OtherMailSheet = ({ mail, onClose }: { mail: OtherMail; onClose: () => void }): ReactElement => {
  const form = useZodForm(reachableLeadSchema, {
    defaultValues: { name: mail.name, phone: formatPhone(mail.phone ?? ''), email: mail.email ?? '' },
  })
  const makeLead = useMakeLead({ inForm: true })
  const save = form.submit(async ({ name, phone, email }) => {
    await makeLead.mutateAsync({ params: { id: mail.id }, body: { name, phone, email } })
    onClose()
  })
  const { control } = form
  return (
    <Sheet
      visible
      title={mail.subject || t('intake.noSubject')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitFooter control={control} label={t('intake.makeLead')} onPress={save} />}
    >
      <TextField control={control} name="name" label={t('leads.name')} kind="name" />
      <TextField control={control} name="phone" label={t('leads.phone')} kind="phone" />
      <TextField optional control={control} name="email" label={t('leads.email')} kind="email" />
      <Divider />
      <Text variant="caption">{mail.sender}</Text>
      <Text selectable>{mail.body}</Text>
    </Sheet>
  )
}

export default OtherMailSheet
