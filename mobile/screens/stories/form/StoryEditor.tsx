import { DEFAULT_STORY_DESIGN, type Story, storyApi, type StoryDesign, type Vehicle } from '@forecourt/contract'
import { hasPriceDrop } from '@forecourt/rules'
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { type Actions, Banner, Button, Choices, Screen, Section, useKeyboardShown } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useChannelChoice } from '@/hooks/useChannels'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useStoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { Navigation } from '@/navigation/types'
import { toast } from '@/utils/toast'
import ChannelChips from './ChannelChips'
import DesignPanel from '../design/DesignPanel'
import NeedsChannel from './NeedsChannel'
import ScheduleFooter from './ScheduleFooter'
import TimeNotes from '../time/TimeNotes'
import WhenSection from '../time/WhenSection'

interface Props {
  vehicle: Vehicle
  /** Given, the editor moves or redesigns it. */
  story?: Story
  /** A Story whose design and channel a new one starts with. */
  like?: Story
  /** The day to propose a time on. */
  day?: string
  actions?: Actions
}

const firstDesign = ({ price_cents, previous_price_cents }: Vehicle): StoryDesign => ({
  ...DEFAULT_STORY_DESIGN,
  template: hasPriceDrop(price_cents, previous_price_cents) ? 'price_drop' : 'showroom',
})

/** Designs and times a car's Story. It opens ready to save: on a connected channel, at the next free usual time. */
const StoryEditor = ({ vehicle, story, like, day, actions }: Props): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const format = useFormat()
  // While the headline is typed, the preview needs the room that the footer would take over the keyboard.
  const typing = useKeyboardShown()
  const choice = useChannelChoice(like?.channel_id)
  const channel = story?.channel ?? choice.channel
  const times = useStoryTimes({ vehicleId: vehicle.id, channelId: channel?.id, story, day })
  // Only what was touched is sent for a change, so that the rest of a series keeps its own.
  const [edits, setEdits] = useState<Partial<StoryDesign>>({})
  const [scope, setScope] = useState<'one' | 'following'>('one')
  const fallback = firstDesign(vehicle)
  const wanted = { ...((story ?? like)?.design ?? fallback), ...edits }
  // The car can change under the form: its price can go back up, and a photo can go.
  const design: StoryDesign = {
    ...wanted,
    template: wanted.template === 'price_drop' ? fallback.template : wanted.template,
    photo_key: vehicle.photos.some(({ storage_key }) => storage_key === wanted.photo_key) ? wanted.photo_key : null,
  }
  const redesigned = Object.keys(edits).length > 0
  const moved = story?.state === 'scheduled' && !times.unmoved
  const allowLeaving = useLeaveGuard(story ? redesigned || moved : Boolean(edits.headline) || times.repeat !== null)

  const leave = (message: string, saved: Story | undefined): void => {
    toast(message)
    allowLeaving()
    const under = navigation.getState().routes.at(-2)
    if (saved && under && getFocusedRouteNameFromRoute(under) === 'Stories') {
      openTab('Stories', { date: format.wallClock(saved.scheduled_at).date })
    } else {
      navigation.goBack()
    }
  }
  const create = useWrite(storyApi.create, {
    onSuccess: ({ items }) => leave(t('stories.scheduledCount', { count: items.length }), items[0]),
  })
  const change = useWrite(storyApi.change, { onSuccess: (saved) => leave(t('common.saved'), saved) })

  // A failed Story is only redesigned here; Retry or New time then sends it.
  const failed = story?.state === 'failed'
  const save = (): void => {
    const scheduled_at = times.unmoved || failed ? undefined : times.instants[0]?.toISOString()
    if (story) {
      change.mutate({ params: { id: story.id }, body: { scheduled_at, design: redesigned ? edits : undefined, scope } })
    } else if (channel) {
      create.mutate({
        body: {
          vehicle_id: vehicle.id,
          channel_id: channel.id,
          design,
          ...(times.repeat ? { repeat: times.repeat } : { scheduled_at }),
        },
      })
    }
  }

  const sold = vehicle.status === 'sold'
  const noPhoto = vehicle.photos.length === 0
  const over = story?.state === 'posted' || story?.state === 'cancelled'
  const footer = failed ? (
    <Button label={t('common.save')} loading={change.isPending} onPress={save} />
  ) : (
    <>
      <TimeNotes times={times} />
      <ScheduleFooter
        instants={times.instants}
        channel={channel}
        label={story && t(scope === 'one' ? 'common.save' : 'stories.saveFollowing')}
        blocked={sold || noPhoto || over || times.settling || Boolean(times.twin)}
        saving={create.isPending || change.isPending}
        onSave={save}
      />
    </>
  )

  return (
    <Screen title={t(story ? 'stories.edit' : 'stories.schedule')} actions={actions} footer={!typing && footer}>
      {sold && <Banner tone="danger" message={t('stories.sold')} />}
      {over && !sold && <Banner tone="warning" message={t('stories.over')} />}
      {noPhoto && !sold && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message={t('stories.needsPhoto')}
          action={{ label: t('stock.addPhoto'), onPress: () => navigation.navigate('VehicleForm', { id: vehicle.id }) }}
        />
      )}
      {!story && !sold && <NeedsChannel />}
      <DesignPanel
        vehicle={vehicle}
        channelId={channel?.id}
        storyId={story?.id}
        design={design}
        onChange={(part) => setEdits({ ...edits, ...part })}
      >
        {!failed && <WhenSection times={times} canRepeat={!story} />}
        {!story && <ChannelChips choice={choice} />}
        {story?.series_id && (
          <Section title={t('stories.applyTo')}>
            <Choices
              label={t('stories.applyTo')}
              layout="fill"
              options={
                [
                  { value: 'one', label: t('stories.onlyThis') },
                  { value: 'following', label: t('stories.thisAndLater') },
                ] as const
              }
              value={scope}
              onChange={setScope}
            />
          </Section>
        )}
      </DesignPanel>
    </Screen>
  )
}

export default StoryEditor
