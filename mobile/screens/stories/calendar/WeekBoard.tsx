import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Icon, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import DayMark from './DayMark'
import { factsOf, needsFixing, storyStatus } from '../story/storyStatus'
import type { WeekProps } from './WeekStrip'

/** Leaves off the artwork's top and bottom, which hold no text. */
const TILE_SHAPE = 3 / 4

const Tile = ({ story }: { story: Story }): ReactElement => {
  const navigation = useNavigation()
  const status = storyStatus(story)
  return (
    <Card
      testID="story"
      gap="none"
      tone={story.awaiting_confirmation || needsFixing(story) ? status.tone : undefined}
      style={styles.tile}
      onPress={() => navigation.navigate('Story', { id: story.id })}
    >
      <Picture uri={story.thumb_url} aspectRatio={TILE_SHAPE} style={story.state === 'cancelled' && styles.faded} />
      <Stack gap="none" padding="xs">
        <Text variant="heading">{useFormat().instant(story.scheduled_at, 'time')}</Text>
        <Text variant="label" numberOfLines={1}>
          {story.title}
        </Text>
        <Text variant="caption" numberOfLines={2} style={styles.facts}>
          {factsOf(story)}
        </Text>
        <Pill {...status} />
      </Stack>
    </Card>
  )
}

/** For a wide window: the whole week's artwork at once, a column a day. */
const WeekBoard = ({ date, storiesOn }: Omit<WeekProps, 'onChange'>): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <Row align="flex-start">
      {format.week(date).map((day) => (
        <Stack key={day} flex gap="sm" role="group" aria-label={format.date(day, 'longDay')}>
          <DayMark date={day} chosen={day === format.today} />
          {storiesOn(day).map((story) => (
            <Tile key={story.id} story={story} />
          ))}
          {day >= format.today && (
            <Touchable
              label={t('stories.scheduleOn', { day: format.date(day, 'longDay') })}
              onPress={() => navigation.navigate('StoryForm', { date: day })}
              style={styles.add}
            >
              <Icon name="plus" color="accent" />
            </Touchable>
          )}
        </Stack>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  tile: { padding: space.xs },
  faded: { opacity: 0.4 },
  facts: { marginBottom: space.xs },
  add: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
})

export default WeekBoard
