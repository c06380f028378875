import { addDays } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import { Button, IconButton, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { capitalized, monthOf, monthStart } from '@/utils/week'

interface Props {
  unit: 'week' | 'month'
  date: string
  onChange: (date: string) => void
  children?: ReactNode
}

const UNITS = {
  week: {
    previous: { label: 'stories.lastWeek', of: (date: string) => addDays(date, -7) },
    next: { label: 'stories.nextWeek', of: (date: string) => addDays(date, 7) },
  },
  month: {
    previous: { label: 'planning.lastMonth', of: (date: string) => monthStart(addDays(monthStart(date), -1)) },
    next: { label: 'planning.nextMonth', of: (date: string) => addDays(monthStart(date), monthOf(date).length) },
  },
} as const

/** The month and the zone of the week or month in view, and the way to another. */
const CalendarHeading = ({ unit, date, onChange, children }: Props): ReactElement => {
  const format = useFormat()
  const { previous, next } = UNITS[unit]
  return (
    <Row gap="none">
      <Stack flex gap="none" padding="sm">
        <Text variant="heading">{capitalized(format.date(date, 'month'))}</Text>
        <Text variant="caption">{format.zoneName}</Text>
      </Stack>
      {date !== format.today && (
        <Button small variant="text" label={t('common.today')} onPress={() => onChange(format.today)} />
      )}
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t(previous.label)}
        onPress={() => onChange(previous.of(date))}
      />
      <IconButton variant="plain" icon="chevron-right" label={t(next.label)} onPress={() => onChange(next.of(date))} />
      {children}
    </Row>
  )
}

export default CalendarHeading
