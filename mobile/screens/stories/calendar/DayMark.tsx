import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Stack, Text } from '@/components/kit'
import { colors, radius } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { shortWeekday } from '@/utils/week'

/** A day's name over its number, which is tinted today and filled when chosen. */
const DayMark = ({ date, chosen }: { date: string; chosen?: boolean }): ReactElement => {
  const format = useFormat()
  const today = date === format.today
  const plain = today ? 'accentText' : 'text'
  return (
    <Stack gap="none" align="center">
      <Text variant="caption" color={today ? 'accentText' : 'muted'}>
        {shortWeekday(date, format)}
      </Text>
      <View style={[styles.number, today && styles.today, chosen && styles.chosen]}>
        <Text variant="heading" color={chosen ? 'onAccent' : plain}>
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  number: {
    minWidth: 36,
    minHeight: 36,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.accent },
})

export default DayMark
