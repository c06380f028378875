import { type Story, storyApi, type StoryDesign, type Vehicle } from '@forecourt/contract'
import { groupStories, subjectOf } from '@forecourt/rules'
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { type Actions, Banner, Button, Screen, useKeyboardShown } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useChannelChoice } from '@/hooks/useChannels'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useStoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { Navigation } from '@/navigation/types'
import { toast } from '@/utils/toast'
import { designOf, isDesignReady } from '../design/designOf'
import DesignPanel from '../design/DesignPanel'
import TimeNotes from '../time/TimeNotes'
import WhenSection from '../time/WhenSection'
import ChannelChips from './ChannelChips'
import LostChannels from './LostChannels'
import NeedsChannel from './NeedsChannel'
import ReachChoices from './ReachChoices'
import ScheduleFooter from './ScheduleFooter'
import { useStoryReach } from './useStoryReach'

interface Props {
  /** Null for an Own picture. */
  vehicle: Vehicle | null
  /** Given, the editor moves or redesigns it. */
  story?: Story
  /** A Story whose design and channel a new one starts with. */
  like?: Story
  /** The day to propose a time on. */
  day?: string
  actions?: Actions
}

/** Designs and times a Story. It opens ready to save: on a connected channel, at the next free usual time. */
const StoryEditor = ({ vehicle, story, like, day, actions }: Props): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const format = useFormat()
  // While the headline is typed, the preview needs the room that the footer would take over the keyboard.
  const typing = useKeyboardShown()
  const choice = useChannelChoice(like?.channel_id)
  const { reach, setReach, others } = useStoryReach(story)
  const storiesToChange = story && [story, ...(reach.all_channels ? others : [])]
  const channels = storiesToChange?.map(({ channel }) => channel) ?? choice.ticked
  const channelIds = channels.map(({ id }) => id)
  // Only what was touched is sent for a change, so that the rest of a series keeps its own.
  const [edits, setEdits] = useState<Partial<StoryDesign>>({})
  const design = designOf(vehicle, (story ?? like)?.design, edits)
  const vehicle_id = vehicle?.id ?? null
  const times = useStoryTimes({ subject: subjectOf({ vehicle_id, design }), channelIds, story, reach, day })
  const redesigned = Object.keys(edits).length > 0
  const moved = story?.state === 'scheduled' && !times.unmoved
  const hasOwnWork = Boolean(edits.headline || edits.call_to_action || (!vehicle && edits.photo_key))
  const allowLeaving = useLeaveGuard(story ? redesigned || moved : hasOwnWork || times.repeat !== null)

  const leave = (message: string, saved: Story | undefined): void => {
    toast(message)
    allowLeaving()
    const previousRoute = navigation.getState().routes.at(-2)
    if (saved && previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Stories') {
      openTab('Stories', { date: format.wallClock(saved.scheduled_at).date })
    } else {
      navigation.goBack()
    }
  }
  const create = useWrite(storyApi.create, {
    once: true,
    onSuccess: ({ items }) => leave(t('stories.scheduledCount', { count: groupStories(items).length }), items[0]),
  })
  const change = useWrite(storyApi.change, { onSuccess: (saved) => leave(t('common.saved'), saved) })
  // The Story may have been stored though no answer came.
  // It then seems to clash with itself, which must not block saving again.
  const unanswered = create.isPending || Boolean(create.error?.isPassing)

  // A failed Story is only redesigned here; Retry or New time then sends it.
  const failed = story?.state === 'failed'
  const save = (): void => {
    const scheduled_at = times.unmoved || failed ? undefined : times.instants[0]?.toISOString()
    if (story) {
      const body = { scheduled_at, design: redesigned ? edits : undefined, ...reach }
      change.mutate({ params: { id: story.id }, body })
    } else {
      const when = times.repeat ? { repeat: times.repeat } : { scheduled_at }
      // Fixes the proposed time, so that a second try sends the same one even if the week's Stories load meanwhile.
      times.setOnce(times.once)
      create.mutate({ body: { vehicle_id, channel_ids: channelIds, design, ...when } })
    }
  }

  const sold = vehicle?.status === 'sold'
  const [openedSold] = useState(sold)
  const soldMeanwhile = sold && (story ? story.design.template !== 'sold' : !openedSold)
  const isFinished = story?.state === 'posted' || story?.state === 'cancelled'
  const clashes = Boolean(times.twin) && !unanswered
  const footer = failed ? (
    <Button label={t('common.save')} loading={change.isPending} onPress={save} />
  ) : (
    <>
      {!story && <LostChannels choice={choice} />}
      <TimeNotes times={unanswered ? { ...times, twin: undefined, nearby: [] } : times} />
      <ScheduleFooter
        instants={times.instants}
        // Another channel that is down does not stand in the way of a change.
        channels={channels.filter(({ id, state }) => !story || id === story.channel_id || state === 'connected')}
        label={story && t(reach.scope === 'one' ? 'common.save' : 'stories.saveFollowing')}
        blocked={!isDesignReady(vehicle, design) || soldMeanwhile || isFinished || times.settling || clashes}
        saving={create.isPending || change.isPending}
        onSave={save}
      />
    </>
  )

  return (
    <Screen title={t(story ? 'stories.edit' : 'stories.schedule')} actions={actions} footer={!typing && footer}>
      {soldMeanwhile && <Banner tone="danger" message={t('stories.sold')} />}
      {isFinished && !soldMeanwhile && <Banner tone="warning" message={t('stories.over')} />}
      {vehicle?.photos.length === 0 && !soldMeanwhile && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message={t('stories.needsPhoto')}
          action={{ label: t('stock.addPhoto'), onPress: () => navigation.navigate('VehicleForm', { id: vehicle.id }) }}
        />
      )}
      {!story && <NeedsChannel />}
      <DesignPanel
        vehicle={vehicle}
        at={times.instants[0]}
        channelId={channelIds[0]}
        storyId={story?.id}
        design={design}
        onChange={(part) => setEdits((before) => ({ ...before, ...part }))}
      >
        {!failed && <WhenSection times={times} canRepeat={!story} />}
        {story ? (
          <ReachChoices story={story} hasOtherChannels={others.length > 0} value={reach} onChange={setReach} />
        ) : (
          <ChannelChips choice={choice} />
        )}
      </DesignPanel>
    </Screen>
  )
}

export default StoryEditor
