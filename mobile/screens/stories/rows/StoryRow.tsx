import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import StoryActions from '../story/StoryActions'
import { factsOf, failureOf, needsFixing, storyStatus } from '../story/storyStatus'

interface Props {
  story: Story
  /** The list's heading has the date already. */
  timeOnly?: boolean
  /** The screen names the car already, so the row names the design. */
  ofCar?: boolean
  /** Offers the ways out of a failure, which are otherwise on the Story's own screen. */
  fixable?: boolean
}

/** A Story in a list: its picture, time, car and state, and why it failed. */
const StoryRow = ({ story, timeOnly, ofCar, fixable }: Props): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const { id, scheduled_at, title, design, state } = story

  return (
    <Card flush testID="story" tone={story.awaiting_confirmation ? 'warning' : undefined}>
      <Touchable onPress={() => navigation.navigate('Story', { id })} style={styles.main}>
        <Picture uri={story.thumb_url} width={54} height={96} style={state === 'cancelled' && styles.faded} />
        <Stack flex gap="none">
          <Row justify="space-between" wrap gap="xs">
            <Text variant="heading">{timeOnly ? format.instant(scheduled_at, 'time') : format.when(scheduled_at)}</Text>
            <Pill {...storyStatus(story)} />
          </Row>
          <Text numberOfLines={2}>{ofCar ? design.headline || t(`design.${design.template}`) : title}</Text>
          <Text variant="caption">{factsOf(story)}</Text>
          {state === 'failed' && (
            <Text variant="caption" color={story.dismissed ? 'muted' : 'error'} numberOfLines={3}>
              {failureOf(story)}
            </Text>
          )}
        </Stack>
      </Touchable>
      {(story.awaiting_confirmation || (fixable && needsFixing(story))) && (
        <Stack padding="sm">
          <StoryActions story={story} />
        </Stack>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: space.md },
  faded: { opacity: 0.4 },
})

export default StoryRow
