import { channelApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Banner, Button, Card, Row, Text } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useSocialChannels } from '@/hooks/useChannels'
import { t } from '@/lang/i18n'
import ChannelBanner, { isDown } from '@/screens/channels/ChannelBanner'
import { useIsOwner } from '@/stores/session'

/**
 * When no social channel is connected: says why, and lets an owner start posting by hand without leaving the screen.
 */
const NeedsChannel = (): ReactElement | null => {
  const navigation = useNavigation()
  const owner = useIsOwner()
  const connect = useWrite(channelApi.connect)
  const social = useSocialChannels()
  const { error, refetch } = useRead(channelApi.list)
  if (!social) {
    return (
      error && (
        <Banner
          tone="warning"
          message={error.message}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )
    )
  }
  if (social.some(({ state }) => state === 'connected')) {
    return null
  }
  const down = social.filter(isDown)
  if (down.length > 0) {
    return (
      <>
        {down.map((channel) => (
          <ChannelBanner key={channel.id} channel={channel} />
        ))}
      </>
    )
  }

  const free = social.find(({ state }) => state === 'disconnected')
  return (
    <Card tone="warning">
      <Text variant="strong">{t('stories.noChannel')}</Text>
      <Text variant="caption">{t(owner ? 'stories.noChannelOwner' : 'channels.askOwner')}</Text>
      {owner && free && (
        <Row align="stretch">
          <Button
            small
            flex
            label={t('channels.manualConnect')}
            loading={connect.isPending}
            onPress={() => connect.mutate({ params: { id: free.id }, body: { mode: 'manual' } })}
          />
          <Button
            small
            flex
            variant="secondary"
            label={t('channels.seeChannels')}
            onPress={() => navigation.navigate('Integrations')}
          />
        </Row>
      )}
    </Card>
  )
}

export default NeedsChannel
