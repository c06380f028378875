import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Card, ListRow, OptionSheet, Section } from '@/components/kit'
import { useBusinessChange } from '@/hooks/useSettings'
import { chatAppName } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { waitText } from '@/utils/waitText'
import ChatAppSheet from './ChatAppSheet'

const NEVER = 0
const WAITS_IN_MINUTES = [NEVER, 15, 30, 60, 120, 240]

const labelOf = (minutes: number): string =>
  minutes === NEVER ? t('answers.never') : t('answers.afterOpenTime', { time: waitText(minutes) })

/** An owner's settings for how customers are answered. */
const AnswerSettings = (): ReactElement => {
  const navigation = useNavigation()
  const { chat_link, waiting_alert_minutes } = useBusiness()
  const change = useBusinessChange()
  const [sheet, setSheet] = useState<'chatApp' | 'longWait'>()
  const close = (): void => setSheet(undefined)
  const longWait = waiting_alert_minutes ?? NEVER

  return (
    <Section title={t('answers.section')}>
      <Card flush>
        <ListRow
          icon="message-text-outline"
          title={t('answers.savedReplies')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <ListRow
          icon="chat-outline"
          title={t('answers.chatApp')}
          subtitle={chat_link ? chatAppName(chat_link) : t('answers.noChatApp')}
          onPress={() => setSheet('chatApp')}
        />
        <ListRow
          icon="timer-sand"
          title={t('answers.longWait')}
          subtitle={labelOf(longWait)}
          onPress={() => setSheet('longWait')}
        />
      </Card>
      {sheet === 'chatApp' && <ChatAppSheet onClose={close} />}
      <OptionSheet
        visible={sheet === 'longWait'}
        onClose={close}
        title={t('answers.longWait')}
        options={WAITS_IN_MINUTES.map((minutes) => ({ value: minutes, label: labelOf(minutes) }))}
        value={longWait}
        onChange={(minutes) => change.mutate({ body: { waiting_alert_minutes: minutes === NEVER ? null : minutes } })}
      />
    </Section>
  )
}

export default AnswerSettings
