import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/kit'
import { colors, radius, type Tone } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { Format } from '@/utils/format'
import type { StoryGroup } from '../rows/storyGroup'
import { storyStatus } from '../story/storyStatus'
import type { CalendarDays } from './useCalendarDays'

const MOST_DOTS = 4
/** Brighter than the pills' text, which is too dark to tell apart in a dot. */
const DOT_COLORS: Record<Tone, string> = {
  info: colors.link,
  success: colors.success,
  warning: colors.brand,
  danger: colors.error,
  neutral: colors.inputBorder,
}
/** Those that need someone come first, so that they are never the ones left off. */
const BY_URGENCY: Tone[] = ['danger', 'warning', 'success', 'info', 'neutral']

const byUrgency = (tones: Tone[]): Tone[] => [...tones].sort((a, b) => BY_URGENCY.indexOf(a) - BY_URGENCY.indexOf(b))

const toneOf = (group: StoryGroup): Tone => byUrgency(group.map((story) => storyStatus(story).tone))[0] ?? 'neutral'

const standingOn = (date: string, days: CalendarDays): StoryGroup[] =>
  days.groupsOn(date).filter((group) => group.some(({ state }) => state !== 'cancelled'))

/** What a screen reader says of a day: "Monday, March 1, 2 Stories". */
export const describeDay = (date: string, days: CalendarDays, format: Format): string => {
  const count = t('stories.count', { count: standingOn(date, days).length })
  const quiet = days.isQuiet(date) ? [t('planning.quietDay')] : []
  return [format.date(date, 'longDay'), count, ...quiet].join(', ')
}

/** A dot for each of a day's Stories, in the colour of its state, and a sign on a quiet day. */
const DayDots = ({ date, days }: { date: string; days: CalendarDays }): ReactElement => (
  <View style={styles.dots}>
    {days.isQuiet(date) && <Icon name="sleep" size={14} />}
    {byUrgency(standingOn(date, days).map(toneOf))
      .slice(0, MOST_DOTS)
      .map((tone, place) => (
        <View key={place} style={[styles.dot, { backgroundColor: DOT_COLORS[tone] }]} />
      ))}
  </View>
)

const styles = StyleSheet.create({
  dots: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
})

export default DayDots
