import { type Channel, channelApi, connectSchema, requiredText } from '@forecourt/contract'
import { type ChannelMode, modesOf } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { Banner, Button, ChoiceField, FormError, Sheet, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'

/** A connector needs its address, and its secret unless the working one is being kept. */
const formSchema = (keepsSecret: boolean) =>
  z.discriminatedUnion('mode', [
    connectSchema.extend({ mode: z.enum(['manual', 'feed']) }),
    connectSchema.extend({
      mode: z.literal('connector'),
      url: requiredText(500),
      secret: keepsSecret ? connectSchema.shape.secret : requiredText(500),
    }),
  ])

/** Connects a channel, or changes its name and how it is reached. */
const ConnectSheet = ({
  channel,
  startMode,
  onClose,
}: {
  channel: Channel
  startMode: ChannelMode
  onClose: () => void
}): ReactElement => {
  const [opened] = useState(channel)
  const connected = channel.state === 'connected'
  const keepsSecret = connected && channel.mode === 'connector'
  const form = useZodForm(formSchema(keepsSecret), {
    defaultValues: { mode: startMode, label: channel.label, url: channel.url ?? '', secret: '' },
  })
  const connect = useWrite(channelApi.connect, { onSuccess: onClose, onError: () => true })
  const {
    control,
    formState: { isDirty },
  } = form
  const mode = form.watch('mode')
  const modes = modesOf(channel.kind)

  const changedMeanwhile = (['state', 'mode', 'label', 'url'] as const).some(
    (field) => channel[field] !== opened[field],
  )

  const save = form.submit(({ label, url, secret }) =>
    connect.mutateAsync({
      params: { id: channel.id },
      // An untouched name is not sent: it may be the default one, which each member reads in their own language.
      body: {
        mode,
        label: label === opened.label ? undefined : label,
        ...(mode === 'connector' && { url, secret: secret || undefined }),
      },
    }),
  )

  return (
    <Sheet
      visible
      title={channel.label}
      unsaved={isDirty}
      onClose={onClose}
      footer={<Button label={t(connected ? 'common.save' : 'channels.connect')} onPress={save} />}
    >
      <FormError control={control} />
      {changedMeanwhile && !connect.isPending && <Banner tone="warning" message={t('channels.editedMeanwhile')} />}
      {modes.length > 1 && (
        <ChoiceField
          control={control}
          name="mode"
          label={t('channels.how')}
          layout="fill"
          hint={t(`channels.${mode}About`)}
          options={modes.map((value) => ({ value, label: t(`channels.${value}`) }))}
        />
      )}
      {channel.mode === 'feed' && mode !== 'feed' && <Banner tone="info" message={t('channels.leavingFeed')} />}
      <TextField
        control={control}
        name="label"
        label={t('channels.name')}
        hint={t('channels.nameHint')}
        maxLength={40}
      />
      {mode === 'connector' && (
        <>
          <TextField
            control={control}
            name="url"
            kind="url"
            label={t('channels.address')}
            placeholder="https://"
            hint={t('channels.addressHint')}
          />
          <TextField
            control={control}
            name="secret"
            kind="secret"
            label={t('channels.secret')}
            hint={t(keepsSecret ? 'channels.secretKept' : 'channels.secretHint')}
            onSubmitEditing={save}
          />
        </>
      )}
    </Sheet>
  )
}

export default ConnectSheet
