import type { Lead } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Divider, Icon, IconButton, Row, Stack, Text, Touchable } from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import DuePill from '../followUps/DuePill'
import type { FollowUpActions } from '../followUps/useFollowUpActions'
import type { ShownTask } from '../followUps/useTasks'

interface Props {
  lead: Lead
  tasks: ShownTask[]
  actions: FollowUpActions
}

/** The tasks after the next one. They start as one line, so that the phone and the stage stay in view. */
const LaterTasks = ({ lead, tasks, actions }: Props): ReactElement => {
  const [expanded, setExpanded] = useState(false)

  const row = (task: ShownTask): ReactElement => {
    const what = task.note || t('followUps.unnamed')
    return (
      <Row key={task.id} testID="later-task">
        <Stack flex gap="xs" align="flex-start">
          <Text>{what}</Text>
          <DuePill lead={lead} task={task} />
        </Stack>
        <IconButton
          icon="alarm-snooze"
          label={t('followUps.snoozeTask', { what })}
          onPress={() => actions.schedule(lead, task)}
        />
        <IconButton icon="check" label={t('followUps.doneTask', { what })} onPress={() => actions.finish(lead, task)} />
      </Row>
    )
  }

  return (
    <>
      <Divider />
      <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
        <Text variant="label" color="accentText" flex>
          {t('followUps.moreTasks', { count: tasks.length })}
        </Text>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {expanded && tasks.map(row)}
    </>
  )
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touch, marginVertical: -space.sm, flexDirection: 'row', alignItems: 'center' },
})

export default LaterTasks
