import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { factsOf, isInStep, movableOf, type StoryGroup } from '../rows/storyGroup'
import { needsFixing, storyStatus } from '../story/storyStatus'
import DayMark from './DayMark'
import DraggableStory from './DraggableStory'
import MoveButton from './MoveButton'
import type { CalendarDays } from './useCalendarDays'
import type { DayDrag } from './useDayDrag'

/** Leaves off the artwork's top and bottom, which hold no text. */
const TILE_SHAPE = 3 / 4

interface Moving {
  drag: DayDrag
  onMove: (story: Story) => void
}

const Tile = ({ group, drag, onMove }: Moving & { group: StoryGroup }): ReactElement => {
  const format = useFormat()
  const movable = movableOf(group)
  const urgent = group.find((story) => story.awaiting_confirmation || needsFixing(story))
  const story = urgent ?? movable ?? group[0]
  const lines = isInStep(group) ? [group] : group.map((one): StoryGroup => [one])
  const tile = (
    <Card testID="story" gap="none" tone={urgent && storyStatus(urgent).tone} style={styles.tile}>
      <Touchable onPress={() => drag.open(story)}>
        <Picture uri={story.thumb_url} aspectRatio={TILE_SHAPE} style={story.state === 'cancelled' && styles.faded} />
        <Stack gap="none" padding="xs">
          <Text variant="heading">{format.instant(story.scheduled_at, 'time')}</Text>
          <Text variant="label" numberOfLines={1}>
            {story.title}
          </Text>
          {lines.map((stories) => (
            <Stack key={stories[0].id} gap="xs">
              <Text variant="caption" numberOfLines={3}>
                {factsOf(stories)}
              </Text>
              <Pill {...storyStatus(stories[0])} />
            </Stack>
          ))}
        </Stack>
      </Touchable>
      {movable && (
        <View style={styles.corner}>
          <MoveButton story={movable} variant="onPicture" onPress={onMove} />
        </View>
      )}
    </Card>
  )
  return movable ? (
    <DraggableStory story={movable} drag={drag}>
      {tile}
    </DraggableStory>
  ) : (
    tile
  )
}

/** For a wide window: the whole week's artwork at once, a column a day. */
const WeekBoard = ({ date, days, drag, onMove }: Moving & { date: string; days: CalendarDays }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <Row align="stretch">
      {format.week(date).map((day) => (
        <View
          key={day}
          ref={day >= format.today ? drag.target(day) : undefined}
          role="group"
          aria-label={format.date(day, 'longDay')}
          style={[styles.column, drag.lifted && drag.over === day && styles.over]}
        >
          <DayMark date={day} chosen={day === format.today} />
          {days.isQuiet(day) && (
            <Text variant="caption" center>
              {t('planning.quietDay')}
            </Text>
          )}
          {days.groupsOn(day).map((group) => (
            <Tile key={group[0].id} group={group} drag={drag} onMove={onMove} />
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
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, gap: space.sm, borderRadius: radius.md },
  over: { backgroundColor: colors.tint },
  tile: { padding: space.xs },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
  faded: { opacity: 0.4 },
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
