import { inboxApi, leadApi, type Waiting } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, ListRow, Pill, Row, Text } from '@/components/kit'
import NoContactPill from '@/components/NoContactPill'
import { space } from '@/config/theme'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import * as LeadService from '@/services/LeadService'
import { messageOutbox } from '@/services/messageOutbox'
import { sentByHandOutbox } from '@/services/sentByHandOutbox'
import { confirm } from '@/utils/confirm'
import { waitText } from '@/utils/waitText'
import { useColleagueName } from '../leads/useColleagueName'

/** A seller is given an hour to answer. */
const LATE_AFTER_MINUTES = 60

/** A customer's words and how long they have waited. It opens their chat, and goes in a flush Card. */
const WaitingRow = ({ waiting }: { waiting: Waiting }): ReactElement => {
  const { lead_id: leadId, name } = waiting
  const navigation = useNavigation()
  const minutes = differenceInMinutes(useFormat().now, waiting.waiting_since)
  const seller = useColleagueName(waiting)
  const inChat = useOutbox(messageOutbox).some(({ payload, refusal }) => payload.thread_id === leadId && !refusal)
  const byHand = useOutbox(sentByHandOutbox).some(({ payload, refusal }) => payload.leadId === leadId && !refusal)
  const dismissal = useWrite(inboxApi.dismiss, { refreshes: [leadApi, ...LeadService.LEAD_AREAS] })

  const dismiss = async (): Promise<void> => {
    const action = t('answers.noAnswerNeeded')
    if (await confirm({ title: action, message: t('answers.leaveUnanswered', { name }), action })) {
      dismissal.mutate({ params: { id: leadId }, body: { expected_wrote_at: waiting.wrote_at } })
    }
  }

  return (
    <ListRow
      testID="waiting"
      title={name}
      right={
        <IconButton variant="plain" icon="close" label={t('answers.noAnswerNeededName', { name })} onPress={dismiss} />
      }
      onPress={() => navigation.navigate('Conversation', { leadId })}
    >
      <Text numberOfLines={3}>{waiting.body}</Text>
      <Row wrap style={styles.wait}>
        {inChat || byHand ? (
          <Pill icon="clock-outline" label={t('answers.answerPending')} />
        ) : (
          <Pill
            icon="timer-sand"
            tone={minutes < LATE_AFTER_MINUTES ? 'warning' : 'danger'}
            label={waitText(minutes)}
          />
        )}
        {waiting.do_not_contact && <NoContactPill />}
        <Text variant="caption" numberOfLines={1} flex>
          {seller}
        </Text>
      </Row>
    </ListRow>
  )
}

const styles = StyleSheet.create({ wait: { marginTop: space.xs } })

export default WaitingRow
