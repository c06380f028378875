import type { Story } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Row, Touchable } from '@/components/kit'
import { colors, radius, space, type Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import DayMark from './DayMark'
import { storyStatus } from '../story/storyStatus'
import WeekHeading from './WeekHeading'

const MOST_MARKS = 4
/** Brighter than the pills' text, which is too dark to tell apart in a dot. */
const MARK_COLORS: Record<Tone, string> = {
  info: colors.link,
  success: colors.success,
  warning: colors.brand,
  danger: colors.error,
  neutral: colors.inputBorder,
}

export interface WeekProps {
  date: string
  onChange: (date: string) => void
  storiesOn: (date: string) => Story[]
}

/** A day's marks, in the colours of its Stories' states. Those that need someone are never the ones left off. */
const marksOf = (stories: Story[]): { id: string; color: string }[] =>
  stories
    .map((story) => ({ id: story.id, tone: storyStatus(story).tone }))
    .sort(
      (one, other) =>
        Number(['danger', 'warning'].includes(other.tone)) - Number(['danger', 'warning'].includes(one.tone)),
    )
    .slice(0, MOST_MARKS)
    .map(({ id, tone }) => ({ id, color: MARK_COLORS[tone] }))

/** The week around the chosen date, with a mark for each Story. */
const WeekStrip = ({ date, onChange, storiesOn }: WeekProps): ReactElement => {
  const format = useFormat()

  return (
    <Card gap="none" style={styles.card}>
      <WeekHeading date={date} onChange={onChange} />
      <Row gap="none" role="radiogroup" aria-label={t('common.days')}>
        {format.week(date).map((day) => {
          const stories = storiesOn(day).filter(({ state }) => state !== 'cancelled')
          const chosen = day === date
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={chosen}
              label={`${format.date(day, 'longDay')}, ${t('stories.count', { count: stories.length })}`}
              onPress={() => onChange(day)}
              style={styles.day}
            >
              <DayMark date={day} chosen={chosen} />
              <View style={styles.marks}>
                {marksOf(stories).map(({ id, color }) => (
                  <View key={id} style={[styles.mark, { backgroundColor: color }]} />
                ))}
              </View>
            </Touchable>
          )
        })}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs },
  marks: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
})

export default WeekStrip
