import type { Story } from '@forecourt/contract'
import { addDays } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Card, IconButton, Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, space, type Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { storyStatus } from './storyStatus'
import { shortWeekday, weekOf } from './week'

const MOST_MARKS = 4
/** Brighter than the pills' text, which is too dark to tell apart in a dot. */
const MARK_COLORS: Record<Tone, string> = { info: colors.link, success: colors.success, warning: colors.brand, danger: colors.error, neutral: colors.inputBorder }

interface Props {
  date: string
  onChange: (date: string) => void
  storiesOn: (date: string) => Story[]
}

/** A day's marks, in the colours of its Stories' states. Those that need someone are never the ones left off. */
const marksOf = (stories: Story[]): { id: string, color: string }[] => stories
  .map((story) => ({ id: story.id, tone: storyStatus(story).tone }))
  .sort((one, other) => Number(['danger', 'warning'].includes(other.tone)) - Number(['danger', 'warning'].includes(one.tone)))
  .slice(0, MOST_MARKS)
  .map(({ id, tone }) => ({ id, color: MARK_COLORS[tone] }))

/** The week around the chosen date, with a mark for each Story. */
const WeekStrip = ({ date, onChange, storiesOn }: Props): ReactElement => {
  const format = useFormat()

  return (
    <Card gap="none" style={styles.card}>
      <Row gap="none">
        <Stack flex gap="none" style={styles.heading}>
          <Text variant="heading">{format.date(date, 'month').replace(/^./, (initial) => initial.toUpperCase())}</Text>
          <Text variant="caption">{format.zoneName}</Text>
        </Stack>
        {date !== format.today && <Button small variant="text" label={t('common.today')} onPress={() => onChange(format.today)} />}
        <IconButton variant="plain" icon="chevron-left" label={t('stories.lastWeek')} onPress={() => onChange(addDays(date, -7))} />
        <IconButton variant="plain" icon="chevron-right" label={t('stories.nextWeek')} onPress={() => onChange(addDays(date, 7))} />
      </Row>
      <Row gap="none" role="radiogroup" aria-label={t('common.days')}>
        {weekOf(date).map((day) => {
          const stories = storiesOn(day).filter(({ state }) => state !== 'cancelled')
          const chosen = day === date
          const plain = day === format.today ? 'accentText' : 'text'
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={chosen}
              label={`${format.date(day, 'longDay')}, ${t('stories.count', { count: stories.length })}`}
              onPress={() => onChange(day)}
              style={styles.day}
            >
              <Text variant="caption" color={day === format.today ? 'accentText' : 'muted'}>{shortWeekday(day, format)}</Text>
              <View style={[styles.number, day === format.today && styles.today, chosen && styles.chosen]}>
                <Text variant="heading" color={chosen ? 'onAccent' : plain}>{Number(day.slice(-2))}</Text>
              </View>
              <View style={styles.marks}>{marksOf(stories).map(({ id, color }) => <View key={id} style={[styles.mark, { backgroundColor: color }]} />)}</View>
            </Touchable>
          )
        })}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  heading: { padding: space.sm },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs },
  number: { minWidth: 36, minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.accent },
  marks: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: { width: 6, height: 6, borderRadius: radius.pill },
})

export default WeekStrip
