import type { ReactElement } from 'react'
import { z } from 'zod'
import { Button, Sheet, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as EntryService from '@/services/EntryService'
import { serverUrl } from '@/stores/session'

/** Asks a phone's user where their server is. */
const ServerSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const schema = z.object({
    address: z
      .string()
      .trim()
      .regex(/^(https?:\/\/)?[\w.[\]:-]+(\/\S*)?$/i, t('auth.serverInvalid')),
  })
  const form = useZodForm(schema, { defaultValues: { address: serverUrl() } })
  const connect = form.submit(async ({ address }) => {
    if (await EntryService.chooseServer(address)) {
      onClose()
    } else {
      form.setError('address', { message: t('auth.serverSilent') })
    }
  })
  return (
    <Sheet
      visible
      title={t('auth.server')}
      onClose={onClose}
      footer={<Button label={t('auth.connect')} loading={form.formState.isSubmitting} onPress={connect} />}
    >
      <TextField
        control={form.control}
        name="address"
        kind="url"
        label={t('auth.server')}
        hint={t('auth.serverHint')}
        placeholder="https://"
        onSubmitEditing={connect}
      />
    </Sheet>
  )
}

export default ServerSheet
