import type { Channel } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Banner, Button, Card, Icon, Pill, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import AddressToCopy from './AddressToCopy'
import ChannelActions from './ChannelActions'
import ChannelBanner from './ChannelBanner'
import { channelIcon, channelStatus, FAMILIES } from './channelDisplay'

/** One channel: its state, the cause of any trouble, and what can be done about it. */
const ChannelCard = ({ channel }: { channel: Channel }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const {
    kind,
    state,
    mode,
    label,
    last_error,
    checked_at,
    feed_url,
    inbound_url,
    scheduled_stories,
    stopped_stories,
  } = channel
  const connected = state === 'connected'
  const stopped = stopped_stories > 0 && t('channels.willNotGoOut', { count: stopped_stories })
  const facts = [
    channel.external_account,
    scheduled_stories > 0 && t('stories.scheduledCount', { count: scheduled_stories }),
  ].filter(Boolean)

  return (
    <Card testID={`channel-${kind}`} tone={state === 'error' ? 'danger' : undefined} gap="md" style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name={channelIcon(kind)} size={26} color={connected ? 'accent' : 'muted'} />
        <Stack flex gap="xs">
          <Row wrap justify="space-between" gap="xs">
            <Text variant="heading" role="heading" aria-level={3}>
              {label}
            </Text>
            <Pill {...channelStatus(state)} />
          </Row>
          <Text variant="caption">
            {connected && mode && kind !== 'messaging'
              ? t(`channels.${mode}About`)
              : t(`channels.${FAMILIES[kind]}About`)}
          </Text>
          {connected && facts.length > 0 && <Text variant="label">{facts.join(' · ')}</Text>}
          {connected && mode === 'connector' && checked_at && (
            <Text variant="caption">{t('channels.checked', { when: format.when(checked_at) })}</Text>
          )}
          {state === 'unavailable' && <Text variant="label">{t('channels.lockedAbout')}</Text>}
        </Stack>
      </Row>
      {connected && last_error !== null && <Banner tone="warning" message={last_error} />}
      {connected && <ChannelBanner channel={channel} />}
      {!connected && (state === 'error' || stopped) && (
        <Banner tone="danger" message={[state === 'error' && last_error, stopped].filter(Boolean).join('\n')} />
      )}
      {connected && feed_url !== null && <AddressToCopy label={t('channels.feedAddress')} url={feed_url} />}
      {connected && feed_url !== null && (
        <Button
          small
          variant="secondary"
          icon="playlist-check"
          label={t('metaFeed.title')}
          onPress={() => navigation.navigate('MetaFeed')}
        />
      )}
      {connected && inbound_url !== null && <AddressToCopy label={t('channels.inboundAddress')} url={inbound_url} />}
      {state !== 'unavailable' && <ChannelActions channel={channel} />}
      {kind === 'messaging' && state !== 'unavailable' && (
        <Button
          small
          variant="secondary"
          icon="robot-outline"
          label={t('channels.chatbotSettings')}
          onPress={() => navigation.navigate('ChatbotSettings')}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
})

export default ChannelCard
