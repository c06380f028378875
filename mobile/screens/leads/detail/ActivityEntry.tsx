import { type Activity, type ActivityKind, appointmentApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card, Pill, Text } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useMember } from '@/stores/session'
import { authorOf } from './activityText'
import Entry from './Entry'

/** Something that happened to a lead; it opens the record that it is about. */
const ActivityEntry = ({ activity }: { activity: Activity }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const { kind, lead_id: leadId, record_id: id, story_id, origin, unsent, vehicles } = activity
  const author = authorOf(activity, useMember())
  const appointments = useRead(
    appointmentApi.list,
    { query: { lead_id: leadId, limit: 100 } },
    { enabled: kind === 'appointment' },
  ).data
  const startsAt = appointments?.items.find((appointment) => appointment.id === id)?.starts_at

  const openConversation = (): void => navigation.navigate('Conversation', { leadId })
  const openers: Partial<Record<ActivityKind, () => void>> = {
    message: openConversation,
    handoff: openConversation,
    ...(id && {
      proposal: () => navigation.navigate('Proposal', { leadId, id }),
      appraisal: () => navigation.navigate('Appraisal', { id }),
      stock: () => navigation.navigate('Partnership', { id }),
    }),
    appointment: startsAt ? () => navigation.navigate('Agenda', { date: format.wallClock(startsAt).date }) : undefined,
  }

  return (
    <Entry
      kind={kind}
      body={activity.body}
      byline={[author, !story_id && !unsent && origin, format.ago(activity.created_at)].filter(Boolean).join(' · ')}
      badge={unsent && origin !== null && <Pill tone="warning" label={origin} />}
      onPress={openers[kind]}
    >
      {story_id !== null && origin !== null && (
        <Button
          small
          variant="text"
          icon="image-multiple"
          label={origin}
          onPress={() => navigation.navigate('Story', { id: story_id })}
          style={styles.story}
        />
      )}
      {kind === 'stock' && !id && vehicles.length > 0 && <Text variant="caption">{t('leads.similar')}</Text>}
      {vehicles.length > 0 && (
        <Card flush>
          {vehicles.map((car) => (
            <VehicleRow
              key={car.id}
              vehicle={car}
              pictureWidth={48}
              onPress={() => navigation.navigate('Vehicle', { id: car.id })}
            />
          ))}
        </Card>
      )}
    </Entry>
  )
}

const styles = StyleSheet.create({ story: { alignSelf: 'flex-start' } })

export default memo(ActivityEntry)
