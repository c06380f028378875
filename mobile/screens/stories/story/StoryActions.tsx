import { reportApi, type Story, storyApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Row } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import ReconnectButton from '@/screens/channels/ReconnectButton'
import * as ByHandService from '@/services/ByHandService'
import { serverNow } from '@/stores/clock'
import { toast } from '@/utils/toast'
import NewTimeSheet from '../time/NewTimeSheet'
import { awaitsConfirmation, canGoOutAgain } from './storyStatus'

/** What a Story waits for someone to do: post it by hand, or deal with its failure. */
const StoryActions = ({ story }: { story: Story }): ReactElement => {
  const format = useFormat()
  const [picking, setPicking] = useState(false)
  const confirm = useWrite(storyApi.confirm, { refreshes: [reportApi], success: t('stories.markedPosted') })
  const retry = useWrite(storyApi.retry, {
    refreshes: [reportApi],
    onSuccess: ({ scheduled_at, awaiting_confirmation }) => {
      const now = t(awaiting_confirmation ? 'stories.reminder' : 'stories.sendingNow')
      toast(new Date(scheduled_at) > serverNow() ? t('stories.scheduledFor', { when: format.when(scheduled_at) }) : now)
    },
  })
  const dismiss = useWrite(storyApi.dismiss, { refreshes: [reportApi] })
  const params = { id: story.id }

  const postedIt = (
    <Button
      small
      grow
      variant="secondary"
      icon="check"
      label={t('stories.postedIt')}
      loading={confirm.isPending}
      onPress={() => confirm.mutate({ params })}
    />
  )

  if (story.awaiting_confirmation) {
    return (
      <Row wrap>
        <Button
          small
          grow
          icon="share-variant"
          label={t('stories.postNow')}
          onPress={() => ByHandService.shareStory(story)}
        />
        {postedIt}
      </Row>
    )
  }

  const unconfirmed = awaitsConfirmation(story)
  const connected = story.channel.state === 'connected'
  const canReschedule = canGoOutAgain(story) && connected
  return (
    <Row wrap>
      {unconfirmed && postedIt}
      {canReschedule && !unconfirmed && (
        <Button
          small
          grow
          variant="tonal"
          label={t('stories.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate({ params, body: {} })}
        />
      )}
      {canReschedule && (
        <Button small grow variant="tonal" label={t('stories.newTime')} onPress={() => setPicking(true)} />
      )}
      {canGoOutAgain(story) && !connected && <ReconnectButton channel={story.channel} />}
      {!story.dismissed && (
        <Button
          small
          grow
          variant="text"
          label={t('stories.dismiss')}
          loading={dismiss.isPending}
          onPress={() => dismiss.mutate({ params })}
        />
      )}
      {picking && <NewTimeSheet story={story} onClose={() => setPicking(false)} />}
    </Row>
  )
}

export default StoryActions
