import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { monthOf, shortWeekday } from '@/utils/week'
import CalendarHeading from './CalendarHeading'
import DayDots, { describeDay } from './DayDots'
import type { CalendarDays } from './useCalendarDays'

interface Props {
  /** Any date of the month. */
  date: string
  days: CalendarDays
  chosen?: string
  /** Past days cannot be picked. */
  aheadOnly?: boolean
  onMonth: (date: string) => void
  onPick: (date: string) => void
}

/** A month with a dot for each Story. A gap has a dashed edge, and a quiet day is grey. */
const MonthGrid = ({ date, days, chosen, aheadOnly, onMonth, onPick }: Props): ReactElement => {
  const format = useFormat()
  const dates = monthOf(date)
  const weekStarts = [...new Set(dates.map(format.weekStart))]

  const cell = (day: string): ReactElement => {
    if (!dates.includes(day)) {
      return <View key={day} style={styles.day} />
    }
    const gap = days.isGap(day)
    const past = day < format.today
    const ahead = day === format.today ? 'accentText' : 'text'
    return (
      <Touchable
        key={day}
        testID={gap ? 'gap' : undefined}
        label={describeDay(day, days, format)}
        disabled={aheadOnly && past}
        onPress={() => onPick(day)}
        style={[styles.day, gap && styles.gap, days.isQuiet(day) && styles.quiet, day === chosen && styles.chosen]}
      >
        <Text variant={past ? 'body' : 'strong'} color={past ? 'muted' : ahead}>
          {Number(day.slice(-2))}
        </Text>
        <DayDots date={day} days={days} />
      </Touchable>
    )
  }

  return (
    <Stack gap="xs">
      <CalendarHeading unit="month" date={date} onChange={onMonth} />
      <Row gap="xs" aria-hidden>
        {format.week(date).map((day) => (
          <Text key={day} variant="caption" flex center>
            {shortWeekday(day, format)}
          </Text>
        ))}
      </Row>
      {weekStarts.map((start) => (
        <Row key={start} gap="xs">
          {format.week(start).map(cell)}
        </Row>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radius.md,
  },
  gap: { borderStyle: 'dashed', borderColor: colors.accent },
  quiet: { backgroundColor: colors.divider },
  chosen: { backgroundColor: colors.tint },
})

export default MonthGrid
