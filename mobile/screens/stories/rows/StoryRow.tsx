import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import StoryActions from '../story/StoryActions'
import { failureOf, needsFixing, storyStatus } from '../story/storyStatus'
import { factsOf, isInStep, movableOf, type StoryGroup } from './storyGroup'

interface Props {
  story: Story
  /** The same Story on its other channels, which share this row. */
  others?: Story[]
  /** The list's heading has the date already. */
  timeOnly?: boolean
  /** The screen names the car already, so the row names the design. */
  ofCar?: boolean
  /** Offers the ways out of a failure, which are otherwise on the Story's own screen. */
  fixable?: boolean
  /** A button at the row's end. */
  right?: ReactNode
  /** In place of opening the Story's screen. */
  onOpen?: (story: Story) => void
}

const Failure = ({ story }: { story: Story }): ReactElement | null =>
  story.state === 'failed' ? (
    <Text variant="caption" color={story.dismissed ? 'muted' : 'error'} numberOfLines={3}>
      {failureOf(story)}
    </Text>
  ) : null

/**
 * A Story in a list: its picture, time, car and state.
 * Its channels get a line each only when they differ or need someone.
 */
const StoryRow = ({ story, others = [], timeOnly, ofCar, fixable, right, onOpen }: Props): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const { scheduled_at, title, design } = story
  const group: StoryGroup = [story, ...others]
  const open = onOpen ?? (({ id }: Story) => navigation.navigate('Story', { id }))
  const waits = group.some(({ awaiting_confirmation }) => awaiting_confirmation)
  const byChannel = others.length > 0 && (!isInStep(group) || waits || group.some(needsFixing))
  const cancelled = group.every(({ state }) => state === 'cancelled')

  const actionsOf = (one: Story): ReactNode =>
    (one.awaiting_confirmation || (fixable && needsFixing(one))) && (
      <Stack padding="sm">
        <StoryActions story={one} />
      </Stack>
    )
  const channelLine = (one: Story): ReactElement => (
    <Stack key={one.id} gap="none" testID="story-channel">
      <Touchable onPress={() => open(one)} style={styles.channel}>
        <Stack flex gap="none">
          <Text variant="caption">{factsOf([one])}</Text>
          <Failure story={one} />
        </Stack>
        <Stack>
          <Pill {...storyStatus(one)} />
        </Stack>
      </Touchable>
      {actionsOf(one)}
    </Stack>
  )

  return (
    <Card flush testID="story" tone={waits ? 'warning' : undefined}>
      <Row gap="none">
        <Touchable onPress={() => open(movableOf(group) ?? story)} style={[styles.main, !right && styles.alone]}>
          <Picture uri={story.thumb_url} width={54} height={96} style={cancelled && styles.faded} />
          <Stack flex gap="none">
            <Row justify="space-between" wrap gap="xs">
              <Text variant="heading">
                {timeOnly ? format.instant(scheduled_at, 'time') : format.when(scheduled_at)}
              </Text>
              {!byChannel && <Pill {...storyStatus(story)} />}
            </Row>
            <Text numberOfLines={2}>{ofCar ? design.headline || t(`design.${design.template}`) : title}</Text>
            {!byChannel && <Text variant="caption">{factsOf(group)}</Text>}
            {!byChannel && <Failure story={story} />}
          </Stack>
        </Touchable>
        {right}
      </Row>
      {byChannel ? group.map(channelLine) : actionsOf(story)}
    </Card>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: 0 },
  alone: { paddingRight: space.md },
  channel: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  faded: { opacity: 0.4 },
})

export default StoryRow
