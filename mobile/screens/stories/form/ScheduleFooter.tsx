import type { ChannelSummary } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, NeedsConnection, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'

interface Props {
  instants: Date[]
  channels: ChannelSummary[]
  /** In place of "Schedule 3 Stories". */
  label?: string
  blocked?: boolean
  saving: boolean
  onSave: () => void
}

/** Says how many Stories will go out, when the first does and where, over the button that schedules them. */
const ScheduleFooter = ({ instants, channels, label, blocked, saving, onSave }: Props): ReactElement => {
  const format = useFormat()
  const online = useOnline()
  const desk = useIsDesk()
  const Group = desk ? Row : Stack
  const [first] = instants
  const last = instants.at(-1)
  const count = instants.length
  const connected = channels.length > 0 && channels.every(({ state }) => state === 'connected')
  const details = [
    last && count > 1 && t('stories.last', { date: format.day(format.wallClock(last).date) }),
    format.zoneName,
    channels.map((channel) => channel.label).join(' + '),
    channels.length > 0 && channels.every(({ mode }) => mode === 'manual') && t('channels.manual'),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <>
      <NeedsConnection message={t('stories.offline')} />
      <Group gap="sm" justify="flex-end">
        {first && (
          <Text center={!desk} flex={desk} testID="schedule-summary" aria-live="polite">
            <Text variant="strong">{t('stories.summary', { count, first: format.when(first) })}</Text>
            <Text variant="caption">{`\n${details}`}</Text>
          </Text>
        )}
        <Button
          label={label ?? t('stories.scheduleCount', { count: Math.max(1, count) })}
          disabled={blocked || !online || !first || !connected}
          loading={saving}
          onPress={onSave}
          style={desk && { minWidth: 280 }}
        />
      </Group>
    </>
  )
}

export default ScheduleFooter
