import { channelApi, reportApi, type Story, storyApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Picture, Sheet, Stack, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import CheckRow from './CheckRow'

export interface LateStory {
  story: Story
  suggested_at: string
}

const MOST_AT_ONCE = 200

/** Offers new times to the Stories whose time passed while they were stopped. `onLate([])` closes it. */
const LateStoriesSheet = ({
  channelId,
  late,
  onLate,
}: {
  channelId: string
  late: LateStory[]
  onLate: (late: LateStory[]) => void
}): ReactElement => {
  const format = useFormat()
  const [skipped, setSkipped] = useState<Record<string, boolean>>({})
  const offers = late.slice(0, MOST_AT_ONCE)
  const times = offers
    .filter(({ story }) => !skipped[story.id])
    .map(({ story, suggested_at }) => ({ id: story.id, scheduled_at: suggested_at }))
  const restore = useWrite(storyApi.restore, {
    refreshes: [channelApi, reportApi],
    onSuccess: ({ restored, too_late }) => {
      if (restored > 0) {
        toast(t('stories.scheduledCount', { count: restored }))
      }
      // An offer that went stale while the sheet was open comes back with a later time.
      onLate(too_late.filter(({ story }) => !skipped[story.id]))
    },
  })

  return (
    <Sheet
      visible
      flush
      title={t('channels.lateTitle', { count: late.length })}
      onClose={() => onLate([])}
      footer={
        <Button
          label={t('channels.useNewTimes', { count: Math.max(1, times.length) })}
          disabled={times.length === 0}
          loading={restore.isPending}
          onPress={() => restore.mutate({ body: { channel_id: channelId, times } })}
        />
      }
    >
      {offers.map(({ story, suggested_at }) => (
        <CheckRow
          key={story.id}
          checked={!skipped[story.id]}
          onChange={(checked) => setSkipped({ ...skipped, [story.id]: !checked })}
        >
          <Picture uri={story.thumb_url} width={36} height={64} />
          <Stack flex gap="none">
            <Text variant="strong">{format.when(suggested_at)}</Text>
            <Text>{story.title}</Text>
            <Text variant="caption">{t('channels.wasFor', { when: format.when(story.scheduled_at) })}</Text>
          </Stack>
        </CheckRow>
      ))}
    </Sheet>
  )
}

export default LateStoriesSheet
