import {
  channelApi,
  type Chatbot,
  chatbotApi,
  chatbotSettingsSchema,
  MOST_CHATBOT_QUESTIONS,
} from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import {
  Banner,
  Button,
  Card,
  IconButton,
  Screen,
  Section,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useMembers } from '@/hooks/useMembers'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'
import { useIsOwner } from '@/stores/session'

/** The chatbot's greeting, questions and handoff seller. */
const ChatbotForm = ({ saved }: { saved: Chatbot }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const disabled = !useIsOwner()
  const members = useMembers()
  const messaging = useRead(channelApi.list).data?.items.find(({ kind }) => kind === 'messaging')
  const [suggested] = useState(!saved.enabled && !saved.greeting && saved.questions.length === 0)
  const form = useZodForm(chatbotSettingsSchema, {
    defaultValues: suggested ? { ...saved, questions: [t('chatbot.whichCar'), t('chatbot.whatBudget')] } : saved,
  })
  const { control } = form
  const allowLeaving = useLeaveGuard(form.formState.isDirty)
  const write = useWrite(chatbotApi.change, { success: t('common.saved') })
  const questions = form.watch('questions')
  const setQuestions = (next: string[]): void =>
    form.setValue('questions', next, { shouldDirty: true, shouldValidate: form.formState.isSubmitted })
  const save = form.submit(async (all, edited) => {
    // The suggested questions are not on the server yet, edited or not.
    const body = suggested ? { questions: all.questions, ...edited } : edited
    await write.mutateAsync({ body })
    allowLeaving()
    navigation.popTo('Integrations')
  })

  return (
    <Screen
      title={t('chatbot.title')}
      width="form"
      footer={!disabled && <Button label={t('common.save')} onPress={save} />}
    >
      {disabled && <Banner tone="neutral" icon="lock-outline" message={t('common.ownerOnly')} />}
      {messaging && messaging.state !== 'connected' && (
        <Banner
          tone="warning"
          message={t('chatbot.notConnected')}
          action={!disabled && { label: t('channels.connect'), onPress: () => navigation.navigate('Integrations') }}
        />
      )}
      <Card>
        <SwitchField
          control={control}
          name="enabled"
          label={t('chatbot.enabled')}
          hint={t('chatbot.enabledHint')}
          disabled={disabled}
        />
      </Card>
      <TextField
        control={control}
        name="greeting"
        label={t('chatbot.greeting')}
        hint={t('chatbot.greetingHint')}
        multiline
        optional
        disabled={disabled}
      />
      <Section title={t('chatbot.questions')}>
        <Text variant="caption">{t('chatbot.questionsHint')}</Text>
        {questions.map((_, place) => (
          <TextField
            key={place}
            control={control}
            name={`questions.${place}`}
            label={t('chatbot.question', { place: place + 1 })}
            disabled={disabled}
            suffix={
              !disabled && (
                <IconButton
                  variant="plain"
                  icon="trash-can-outline"
                  label={t('chatbot.removeQuestion', { place: place + 1 })}
                  onPress={() => setQuestions(questions.filter((_question, at) => at !== place))}
                />
              )
            }
          />
        ))}
        {!disabled && questions.length < MOST_CHATBOT_QUESTIONS && (
          <Button
            small
            variant="secondary"
            icon="plus"
            label={t('chatbot.addQuestion')}
            onPress={() => setQuestions([...questions, ''])}
          />
        )}
      </Section>
      <SelectField
        control={control}
        name="handoff_member_id"
        label={t('chatbot.handoff')}
        hint={t('chatbot.handoffHint')}
        disabled={disabled}
        options={[
          { value: null, label: t('chatbot.usualRule') },
          ...members.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </Screen>
  )
}

export default ChatbotForm
