import { type Channel, channelApi, reportApi, storyApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import { toast } from '@/utils/toast'
import LateStoriesSheet, { type LateStory } from './LateStoriesSheet'

const STOPPED_TITLES = {
  outage: 'channels.backTitle',
  zone_changed: 'channels.zoneChangedTitle',
  sale_undone: 'channels.saleUndoneTitle',
  several: 'channels.stoppedTitle',
} as const

/** Whether a channel has stopped working, as opposed to never having been set up. */
export const isDown = ({ state, stopped_stories }: Channel): boolean =>
  state === 'error' || (state !== 'connected' && stopped_stories > 0)

/**
 * A channel's trouble and the next step: reconnect while it is down, then restore its stopped Stories.
 * Nothing when all is well.
 */
const ChannelBanner = ({ channel }: { channel: Channel }): ReactElement | null => {
  const navigation = useNavigation()
  const owner = useIsOwner()
  const [late, setLate] = useState<LateStory[]>([])
  const restore = useWrite(storyApi.restore, {
    refreshes: [channelApi, reportApi],
    onSuccess: ({ restored, too_late }) => {
      if (restored > 0) {
        toast(t('channels.restored', { count: restored }))
      }
      setLate(too_late)
    },
  })
  const { id, state, label, stopped_stories: count, stopped_by } = channel

  if (state !== 'connected') {
    const cause = count > 0 ? t('channels.willNotGoOut', { count }) : channel.last_error
    const fixable = owner && state !== 'unavailable'
    return isDown(channel) ? (
      <Banner
        tone="danger"
        icon={state === 'unavailable' ? 'lock-outline' : 'link-variant-off'}
        title={t(`channels.${state}Title`, { channel: label })}
        message={[cause, !owner && t('channels.askOwner')].filter(Boolean).join(' ')}
        action={fixable && { label: t('channels.reconnect'), onPress: () => navigation.navigate('Integrations') }}
      />
    ) : null
  }
  return count === 0 ? null : (
    <>
      <Banner
        tone="warning"
        icon="restore"
        title={t(STOPPED_TITLES[stopped_by ?? 'outage'], { channel: label })}
        message={t('channels.stopped', { count })}
        action={{
          label: t('channels.restore'),
          onPress: () => !restore.isPending && restore.mutate({ body: { channel_id: id } }),
        }}
      />
      {late.length > 0 && <LateStoriesSheet channelId={id} late={late} onLate={setLate} />}
    </>
  )
}

export default ChannelBanner
