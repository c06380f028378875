import type { Story } from '@forecourt/contract'
import type { ReactElement } from 'react'
import {
  Banner,
  Card,
  Grid,
  Icon,
  type IconName,
  ListRow,
  Picture,
  Pill,
  Row,
  Section,
  Stack,
  Text,
} from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { STORY_EDGE, STORY_SHAPE } from '../design/ArtworkPreview'
import { broughtBy } from '../rows/storyGroup'
import { awaitsConfirmation, failureOf, isRetrying, storyStatus } from './storyStatus'

const EVENT_ICONS: Record<Story['history'][number]['kind'], IconName> = {
  scheduled: 'calendar-plus',
  moved: 'calendar-arrow-right',
  redesigned: 'palette-outline',
  reminded: 'bell-ring-outline',
  attempt_failed: 'alert-outline',
  posted: 'check-circle-outline',
  failed: 'alert-circle-outline',
  restored: 'restore',
  cancelled: 'close-circle-outline',
}

const Fact = ({ label, value, detail }: { label: string; value: string; detail?: string | false }): ReactElement => (
  <Stack gap="none">
    <Text variant="overline">{label}</Text>
    <Text variant="heading">{value}</Text>
    {Boolean(detail) && <Text variant="caption">{detail}</Text>}
  </Stack>
)

interface Props {
  story: Story
  /** The same Story on its other channels. */
  others: Story[]
  onOther: (story: Story) => void
  onVehicle: () => void
}

/** A Story's picture and facts, over its history. */
const StoryDetails = ({ story, others, onOther, onVehicle }: Props): ReactElement => {
  const format = useFormat()
  const { state, error, channel, next_attempt_at } = story
  const brought = broughtBy([story])
  return (
    <>
      {state === 'failed' && (
        <Banner
          tone={story.dismissed ? 'neutral' : 'danger'}
          title={t(awaitsConfirmation(story) ? 'channels.wasItPosted' : 'stories.didNotGoOut')}
          message={failureOf(story)}
        />
      )}
      {isRetrying(story) && next_attempt_at && (
        <Banner tone="warning" title={t('ads.nextTry', { when: format.when(next_attempt_at) })} message={error} />
      )}
      {story.awaiting_confirmation && (
        <Banner
          tone="warning"
          icon="bell-ring-outline"
          title={t('stories.reminder')}
          message={t('stories.byHandSteps', { channel: channel.label })}
        />
      )}
      <Grid minWidth={400} gap="lg">
        <Row align="flex-start" gap="lg">
          <Picture
            uri={story.artwork_url}
            smallUri={story.thumb_url}
            label={t('stories.artworkOf', { car: story.title })}
            width="56%"
            aspectRatio={STORY_SHAPE}
            style={{ maxWidth: 280, boxShadow: STORY_EDGE }}
          />
          <Stack flex gap="lg">
            <Pill {...storyStatus(story)} />
            <Fact
              label={t('stories.when')}
              value={format.when(story.posted_at ?? story.scheduled_at)}
              detail={format.zoneName}
            />
            <Fact
              label={t('stories.channel')}
              value={channel.label}
              detail={channel.mode === 'manual' && t('channels.manual')}
            />
            {(state === 'posted' || brought.length > 0) && (
              <Fact label={t('stories.brought')} value={brought.join('\n') || t('planning.visits', { count: 0 })} />
            )}
            {story.series_id !== null && <Pill icon="repeat" label={t('stories.inSeries')} />}
            {state === 'scheduled' && <Text variant="caption">{t('stories.staysFresh')}</Text>}
          </Stack>
        </Row>
        <Stack>
          {story.vehicle && (
            <Card flush>
              <VehicleRow vehicle={story.vehicle} onPress={story.vehicle_deleted ? undefined : onVehicle} />
            </Card>
          )}
          {others.length > 0 && (
            <Section title={t('planning.alsoOn')}>
              <Card flush>
                {others.map((other) => (
                  <ListRow
                    key={other.id}
                    title={other.channel.label}
                    right={<Pill {...storyStatus(other)} />}
                    onPress={() => onOther(other)}
                  />
                ))}
              </Card>
            </Section>
          )}
          {story.history.length > 0 && (
            <Section title={t('stories.history')} testID="story-history">
              <Card gap="md">
                {story.history
                  .map(({ at, kind, body }, place) => (
                    <Row key={place} gap="md" align="flex-start">
                      <Icon name={EVENT_ICONS[kind]} size={20} />
                      <Stack flex gap="none">
                        <Text>{body}</Text>
                        <Text variant="caption">{format.when(at)}</Text>
                      </Stack>
                    </Row>
                  ))
                  .reverse()}
              </Card>
            </Section>
          )}
        </Stack>
      </Grid>
    </>
  )
}

export default StoryDetails
