import { businessChangeSchema } from '@forecourt/contract'
import { CHAT_APPS } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Button, Choices, Sheet, Text, TextField } from '@/components/kit'
import { useBusinessChange } from '@/hooks/useSettings'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'

/** What the field of a link of one's own starts with. */
const OTHER = 'https://'

/** Chooses the messaging app in which sellers write to customers by hand. */
const ChatAppSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const form = useZodForm(businessChangeSchema, { defaultValues: { chat_link: useBusiness().chat_link } })
  const change = useBusinessChange()
  const save = form.submit((body) => change.mutateAsync({ body }).then(onClose))
  const link = useWatch({ control: form.control, name: 'chat_link' }) ?? null
  const isOther = link !== null && !CHAT_APPS.some(({ pattern }) => pattern === link)
  const options = [
    ...CHAT_APPS.map(({ name, pattern }) => ({ value: pattern, label: name })),
    { value: OTHER, label: t('answers.otherChatApp') },
    { value: null, label: t('answers.noChatApp') },
  ]

  return (
    <Sheet
      visible
      title={t('answers.chatApp')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Text color="muted">{t('answers.chatAppHint')}</Text>
      <Choices<string | null>
        label={t('answers.chatApp')}
        options={options}
        value={isOther ? OTHER : link}
        onChange={(chosen) => form.setValue('chat_link', chosen, { shouldDirty: true })}
      />
      {link !== null && (
        <TextField
          control={form.control}
          name="chat_link"
          kind="url"
          label={t('answers.chatLink')}
          hint={t('answers.chatLinkHint')}
        />
      )}
    </Sheet>
  )
}

export default ChatAppSheet
