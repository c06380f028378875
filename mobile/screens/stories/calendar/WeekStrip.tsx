import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Row, Touchable } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import CalendarHeading from './CalendarHeading'
import DayDots, { describeDay } from './DayDots'
import DayMark from './DayMark'
import type { CalendarDays } from './useCalendarDays'
import type { DayDrag } from './useDayDrag'

interface Props {
  date: string
  days: CalendarDays
  drag: DayDrag
  onChange: (date: string) => void
}

/** The week around the chosen date, with a dot for each Story. A dragged Story is dropped on one of its days. */
const WeekStrip = ({ date, days, drag, onChange }: Props): ReactElement => {
  const format = useFormat()
  return (
    <Card gap="none" style={styles.card}>
      <CalendarHeading unit="week" date={date} onChange={onChange} />
      <Row gap="none" role="radiogroup" aria-label={t('common.days')}>
        {format.week(date).map((day) => {
          const takesDrop = day >= format.today
          const invites = drag.lifted && takesDrop
          return (
            <View
              key={day}
              ref={takesDrop ? drag.target(day) : undefined}
              collapsable={false}
              style={[styles.place, invites && styles.inviting, invites && drag.over === day && styles.over]}
            >
              <Touchable
                role="radio"
                aria-checked={day === date}
                label={describeDay(day, days, format)}
                onPress={() => onChange(day)}
                style={styles.day}
              >
                <DayMark date={day} chosen={day === date} />
                <DayDots date={day} days={days} />
              </Touchable>
            </View>
          )
        })}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.xs, margin: space.md, marginBottom: 0 },
  place: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.clear, borderRadius: radius.md },
  inviting: { borderColor: colors.inputBorder },
  over: { borderColor: colors.accent, backgroundColor: colors.tint },
  day: { alignItems: 'center', paddingVertical: space.xs },
})

export default WeekStrip
