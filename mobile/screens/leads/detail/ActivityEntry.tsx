import type { Activity, ActivityKind } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useMember } from '@/stores/session'
import Entry from './Entry'

/** Something that happened to a lead; it opens the record that it is about. */
const ActivityEntry = ({ activity, isLast }: { activity: Activity, isLast: boolean }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const { kind, lead_id: leadId, record_id: id, story_id, origin, vehicles } = activity
  const author = activity.author_member_id === useMember().id ? t('common.you') : activity.author_name

  const openConversation = (): void => navigation.navigate('Conversation', { leadId })
  const openers: Partial<Record<ActivityKind, () => void>> = {
    message: openConversation,
    handoff: openConversation,
    ...id && {
      proposal: () => navigation.navigate('Proposal', { leadId, id }),
      appraisal: () => navigation.navigate('Appraisal', { id }),
      appointment: () => navigation.navigate('Agenda'),
    },
  }

  return (
    <Entry kind={kind} body={activity.body} byline={[author, !story_id && origin, format.ago(activity.created_at)].filter(Boolean).join(' · ')} isLast={isLast} onPress={openers[kind]}>
      {story_id !== null && origin !== null && (
        <Button small variant="text" icon="image-multiple" label={origin} onPress={() => navigation.navigate('Story', { id: story_id })} style={styles.story} />
      )}
      {vehicles.length > 0 && (
        <Card flush>{vehicles.map((car) => <VehicleRow key={car.id} vehicle={car} pictureWidth={48} onPress={() => navigation.navigate('Vehicle', { id: car.id })} />)}</Card>
      )}
    </Entry>
  )
}

const styles = StyleSheet.create({ story: { alignSelf: 'flex-start' } })

export default ActivityEntry
