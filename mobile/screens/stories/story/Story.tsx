import { reportApi, type Story as StoryRecord, storyApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, QueryView, Row, Screen, Stack } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useOtherChannels } from '@/hooks/useOtherChannels'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import * as ByHandService from '@/services/ByHandService'
import { confirm } from '@/utils/confirm'
import { toastError } from '@/utils/toast'
import CancelMenu from './CancelMenu'
import StoryActions from './StoryActions'
import StoryDetails from './StoryDetails'
import { awaitsConfirmation, canGoOutAgain, canStillGoOut } from './storyStatus'

/** One Story: its picture, what became of it, and what can still be done. */
const Story = ({ route, navigation }: ScreenProps<'Story'>): ReactElement => {
  const params = { id: route.params.id }
  const desk = useIsDesk()
  const query = useRead(storyApi.read, { params })
  const [choosingReach, setChoosingReach] = useState(false)
  const cancel = useWrite(storyApi.cancel, {
    onSuccess: ({ state }) => state === 'posted' && toastError(t('stories.alreadyLive')),
  })
  const markPosted = useWrite(storyApi.confirm, { refreshes: [reportApi], success: t('stories.markedPosted') })
  const story = query.data
  const confirmInMenu = story && ByHandService.isForMemberToPost(story) && !awaitsConfirmation(story)

  const others = useOtherChannels(story)
  const shared = others.some(canStillGoOut)

  const askToCancel = async (): Promise<void> => {
    if (story?.series_id || shared) {
      setChoosingReach(true)
    } else if (
      await confirm({
        title: t('stories.cancelTitle'),
        message: t('stories.cancelAbout'),
        action: t('stories.cancel'),
        cancel: t('common.keep'),
        danger: true,
      })
    ) {
      cancel.mutate({ params, body: { all_channels: false } })
    }
  }
  const edit = {
    icon: 'pencil-outline',
    label: t('stories.moveOrRedesign'),
    onPress: () => navigation.navigate('StoryForm', { storyId: params.id }),
  } as const
  const drop = { icon: 'close-circle-outline', label: t('stories.cancel'), danger: true, onPress: askToCancel } as const

  const footerOf = (shown: StoryRecord): ReactElement | false => {
    if (shown.awaiting_confirmation || shown.state === 'failed') {
      return <StoryActions story={shown} />
    }
    if (shown.state === 'scheduled') {
      return (
        <Row wrap>
          <Button small grow variant="dangerText" label={drop.label} loading={cancel.isPending} onPress={askToCancel} />
          <Button small grow label={edit.label} onPress={edit.onPress} />
        </Row>
      )
    }
    return (
      canGoOutAgain(shown) && (
        <Button
          variant="secondary"
          icon="repeat"
          label={t('stories.another')}
          onPress={() => navigation.navigate('StoryForm', { likeId: shown.id })}
        />
      )
    )
  }

  const footer = story && footerOf(story)

  return (
    <Screen
      title={t('stories.story')}
      actions={[
        story && {
          icon: 'share-variant',
          label: t('stories.sharePicture'),
          onPress: () => ByHandService.shareStory(story),
        },
      ]}
      menu={[
        story?.awaiting_confirmation && edit,
        story?.state === 'failed' && { ...edit, label: t('stories.redesign') },
        confirmInMenu && { icon: 'check', label: t('stories.postedIt'), onPress: () => markPosted.mutate({ params }) },
        (story?.awaiting_confirmation || story?.state === 'failed') && drop,
      ]}
      footer={footer && <Stack style={desk && { width: 420, alignSelf: 'flex-end' }}>{footer}</Stack>}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(shown) => (
          <StoryDetails
            story={shown}
            others={others}
            onOther={({ id }) => navigation.setParams({ id })}
            onVehicle={() => shown.vehicle_id && navigation.navigate('Vehicle', { id: shown.vehicle_id })}
          />
        )}
      </QueryView>
      {story && choosingReach && (
        <CancelMenu
          story={story}
          shared={shared}
          onCancel={(body) => cancel.mutate({ params, body })}
          onClose={() => setChoosingReach(false)}
        />
      )}
    </Screen>
  )
}

export default Story
