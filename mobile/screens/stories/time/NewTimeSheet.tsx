import { reportApi, type Story, storyApi } from '@forecourt/contract'
import { subjectOf } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Sheet, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useStoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import OncePicker from './OncePicker'
import TimeNotes from './TimeNotes'

/** Gives a failed Story another time. */
const NewTimeSheet = ({ story, onClose }: { story: Story; onClose: () => void }): ReactElement => {
  const format = useFormat()
  const times = useStoryTimes({ subject: subjectOf(story), channelIds: [story.channel_id], story })
  const retry = useWrite(storyApi.retry, {
    refreshes: [reportApi],
    onSuccess: ({ scheduled_at }) => {
      toast(t('stories.scheduledFor', { when: format.when(scheduled_at) }))
      onClose()
    },
  })
  const [at] = times.instants
  const save = (): void => retry.mutate({ params: { id: story.id }, body: { scheduled_at: at?.toISOString() } })

  return (
    <Sheet
      visible
      title={t('stories.newTime')}
      onClose={onClose}
      footer={
        <Button
          label={t('stories.scheduleCount', { count: 1 })}
          disabled={!at || Boolean(times.twin) || times.settling}
          loading={retry.isPending}
          onPress={save}
        />
      }
    >
      <Text color="muted">{`${story.title} · ${format.zoneName}`}</Text>
      <OncePicker times={times} />
      <TimeNotes times={times} />
    </Sheet>
  )
}

export default NewTimeSheet
