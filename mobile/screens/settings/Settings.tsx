import type { Language } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Card, ChoiceField, ListRow, Screen, Section, Stack, SwitchField } from '@/components/kit'
import { useProfileChange } from '@/hooks/useSettings'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import * as SessionService from '@/services/SessionService'
import { useIsOwner, useLanguage, useMember, useSession } from '@/stores/session'
import { LANGUAGE_OPTIONS } from '@/utils/languages'
import BusinessSettings from './BusinessSettings'
import NameSheet from './NameSheet'
import AnswerSettings from '../answers/AnswerSettings'
import CalendarSheet from '../answers/CalendarSheet'

/** One's own settings and, for an owner, the business's. Each is saved as it is changed. */
const Settings = ({ navigation }: ScreenProps<'Settings'>): ReactElement => {
  const member = useMember()
  const change = useProfileChange()
  const [renaming, setRenaming] = useState(false)
  const [calendarOpen, setCalendarOpen] = useState(false)
  const isOwner = useIsOwner()
  const speak = (language: Language): void => {
    useSession.setState({ chosenLanguage: language })
    // E-mail, and the next device that they sign in on, follow the app's language.
    change.mutate({ body: { language } })
  }

  return (
    <Screen title={t('common.settings')} width="form">
      <Section title={t('common.you')}>
        <Card flush>
          <ListRow
            icon="account-circle-outline"
            title={member.name}
            subtitle={member.email}
            onPress={() => setRenaming(true)}
          />
          <ListRow
            icon="shield-account-outline"
            title={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          <Stack padding="md">
            <ChoiceField
              label={t('auth.appLanguage')}
              layout="fill"
              options={LANGUAGE_OPTIONS}
              value={useLanguage()}
              onChange={speak}
            />
          </Stack>
          <Stack padding="md">
            <SwitchField
              label={t('settings.morningEmail')}
              hint={t('settings.morningEmailHint')}
              value={(change.isPending ? change.variables.body?.morning_email : undefined) ?? member.morning_email}
              onChange={(morning_email) => change.mutate({ body: { morning_email } })}
            />
          </Stack>
          <Stack padding="md">
            <SwitchField
              label={t('answers.enquiryEmail')}
              hint={t('answers.enquiryEmailHint')}
              value={(change.isPending ? change.variables.body?.enquiry_email : undefined) ?? member.enquiry_email}
              onChange={(enquiry_email) => change.mutate({ body: { enquiry_email } })}
            />
          </Stack>
          <ListRow icon="calendar-sync-outline" title={t('answers.calendar')} onPress={() => setCalendarOpen(true)} />
        </Card>
      </Section>
      {isOwner && <BusinessSettings />}
      {isOwner && <AnswerSettings />}
      <Button variant="secondary" icon="logout" label={t('settings.signOut')} onPress={SessionService.signOut} />
      {calendarOpen && <CalendarSheet onClose={() => setCalendarOpen(false)} />}
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Screen>
  )
}

export default Settings
