import { profileChangeSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Sheet, TextField } from '@/components/kit'
import { useProfileChange } from '@/hooks/useSettings'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useMember } from '@/stores/session'

/** Changes one's own name. */
const NameSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { control, submit, formState } = useZodForm(profileChangeSchema, { defaultValues: { name: useMember().name } })
  const change = useProfileChange()
  const save = submit((body) => change.mutateAsync({ body }).then(onClose))
  return (
    <Sheet
      visible
      title={t('auth.aboutYou')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={change.isPending} onPress={save} />}
    >
      <TextField control={control} name="name" kind="name" label={t('auth.yourName')} onSubmitEditing={save} />
    </Sheet>
  )
}

export default NameSheet
