import type { Lead } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, ListRow, Pill, Row, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { useColleagueName } from '../useColleagueName'
import DuePill from './DuePill'
import type { FollowUpActions } from './useFollowUpActions'
import { useNextTask } from './useTasks'

/** A lead's next step, with Call and Done on the row. It goes in a flush Card. */
const FollowUpRow = ({ lead, actions }: { lead: Lead; actions: FollowUpActions }): ReactElement => {
  const navigation = useNavigation()
  const { name } = lead
  const task = useNextTask(lead)
  const doneOnDevice = lead.next_task_id !== null && task === undefined
  const buttons = (
    <>
      {lead.phone !== '' && (
        <IconButton icon="phone" label={t('followUps.callName', { name })} onPress={() => actions.call(lead, task)} />
      )}
      {task ? (
        <IconButton icon="check" label={t('followUps.doneName', { name })} onPress={() => actions.finish(lead, task)} />
      ) : (
        <IconButton
          icon="alarm-plus"
          label={t('followUps.scheduleName', { name })}
          onPress={() => actions.schedule(lead)}
        />
      )}
    </>
  )
  const detail = task?.note || lead.vehicles[0]?.title
  return (
    <ListRow
      testID="follow-up"
      title={name}
      right={buttons}
      onPress={() => navigation.navigate('Lead', { id: lead.id })}
    >
      {Boolean(detail) && (
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      )}
      <Row style={styles.due}>
        {doneOnDevice ? (
          <Pill icon="clock-outline" label={`${t('common.pending')} · ${t('followUps.done')}`} />
        ) : (
          <DuePill lead={lead} task={task} />
        )}
        <Text variant="caption" numberOfLines={1} flex>
          {useColleagueName(lead)}
        </Text>
      </Row>
    </ListRow>
  )
}

const styles = StyleSheet.create({ due: { marginTop: space.xs } })

export default FollowUpRow
