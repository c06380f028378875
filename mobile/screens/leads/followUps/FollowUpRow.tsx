import type { Lead } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Pill, Row, Text, Touchable } from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import LeadMarks from '../LeadMarks'
import { useColleagueName } from '../useColleagueName'
import DuePill from './DuePill'
import type { FollowUpActions } from './useFollowUpActions'
import { useNextTask } from './useTasks'

/** A lead's next step, its car and the last thing said, with Snooze, Call and Done. It goes in a flush Card. */
const FollowUpRow = ({ lead, actions }: { lead: Lead; actions: FollowUpActions }): ReactElement => {
  const navigation = useNavigation()
  const { name, last_word } = lead
  const task = useNextTask(lead)
  const doneOnDevice = lead.next_task_id !== null && task === undefined
  const car = lead.vehicles.find(({ id }) => id === lead.sold_vehicle_id) ?? lead.vehicles[0]
  const noteNamesCar = car && task?.note?.includes(car.title)
  const detail = [task?.note, !noteNamesCar && car?.title].filter(Boolean).join(' · ')

  return (
    <View testID="follow-up">
      <Touchable onPress={() => navigation.navigate('Lead', { id: lead.id })} style={styles.body}>
        <Row>
          <Text variant="strong" numberOfLines={2} flex>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.seller}>
            {useColleagueName(lead)}
          </Text>
        </Row>
        {detail !== '' && (
          <Text variant="caption" color="text" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {last_word && (
          <Row gap="xs">
            <Icon name={last_word.from_customer ? 'message-text-outline' : 'pencil-outline'} size={14} />
            <Text variant="caption" numberOfLines={1} flex>
              {last_word.body}
            </Text>
          </Row>
        )}
        {lead.do_not_contact && <LeadMarks lead={lead} />}
        <Row style={styles.due}>
          {doneOnDevice ? (
            <Pill icon="clock-outline" label={`${t('common.pending')} · ${t('followUps.done')}`} />
          ) : (
            <DuePill lead={lead} task={task} />
          )}
        </Row>
      </Touchable>
      <Row style={styles.buttons}>
        {task && (
          <IconButton
            icon="alarm-snooze"
            label={t('teamwork.snoozeName', { name })}
            onPress={() => actions.schedule(lead, task)}
          />
        )}
        {lead.phone !== '' && (
          <IconButton icon="phone" label={t('followUps.callName', { name })} onPress={() => actions.call(lead, task)} />
        )}
        {task ? (
          <IconButton
            icon="check"
            label={t('followUps.doneName', { name })}
            onPress={() => actions.finish(lead, task)}
          />
        ) : (
          <IconButton
            icon="alarm-plus"
            label={t('followUps.scheduleName', { name })}
            onPress={() => actions.schedule(lead)}
          />
        )}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.md, paddingVertical: space.sm },
  seller: { maxWidth: '40%' },
  // The buttons lie over the end of this line, since a button cannot hold others.
  due: { marginTop: space.xs, minHeight: sizes.touch, paddingRight: 3 * (sizes.touch + space.sm) },
  buttons: { position: 'absolute', right: space.md, bottom: space.sm },
})

export default FollowUpRow
