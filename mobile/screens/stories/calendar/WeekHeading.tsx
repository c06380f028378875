import { addDays } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import { Button, IconButton, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { capitalized } from '@/utils/week'

/** The month and the zone of the week in view, and the way to another. */
const WeekHeading = ({
  date,
  onChange,
  children,
}: {
  date: string
  onChange: (date: string) => void
  children?: ReactNode
}): ReactElement => {
  const format = useFormat()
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
        label={t('stories.lastWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('stories.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
      {children}
    </Row>
  )
}

export default WeekHeading
