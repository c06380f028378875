import type { Lead } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, ListRow, Row, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { useColleagueName } from '../useColleagueName'
import DuePill from './DuePill'
import type { FollowUpActions } from './useFollowUpActions'

/** A lead's next step, with Call and Done on the row. It goes in a flush Card. */
const FollowUpRow = ({ lead, actions }: { lead: Lead; actions: FollowUpActions }): ReactElement => {
  const navigation = useNavigation()
  const { name } = lead
  const buttons = (
    <>
      {lead.phone !== '' && (
        <IconButton icon="phone" label={t('followUps.callName', { name })} onPress={() => actions.call(lead)} />
      )}
      {lead.next_action_at ? (
        <IconButton icon="check" label={t('followUps.doneName', { name })} onPress={() => actions.finish(lead)} />
      ) : (
        <IconButton
          icon="alarm-plus"
          label={t('followUps.scheduleName', { name })}
          onPress={() => actions.schedule(lead)}
        />
      )}
    </>
  )
  const detail = lead.next_action_note || lead.vehicles[0]?.title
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
        <DuePill lead={lead} />
        <Text variant="caption" numberOfLines={1} flex>
          {useColleagueName(lead)}
        </Text>
      </Row>
    </ListRow>
  )
}

const styles = StyleSheet.create({ due: { marginTop: space.xs } })

export default FollowUpRow
