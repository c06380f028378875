import { type Channel, channelApi, publicationApi, reportApi, storyApi } from '@forecourt/contract'
import { type ChannelMode, modesOf } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Row } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { useIsOwner } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { toast, toastError } from '@/utils/toast'
import ConnectSheet from './ConnectSheet'

/** The buttons of a channel's card. Anyone can check a connector; the rest is for owners. */
const ChannelActions = ({ channel }: { channel: Channel }): ReactElement | null => {
  const owner = useIsOwner()
  const [editing, setEditing] = useState<ChannelMode>()
  const refreshes = [storyApi, publicationApi, reportApi]
  const connect = useWrite(channelApi.connect, { refreshes })
  const disconnect = useWrite(channelApi.disconnect, { refreshes })
  const check = useWrite(channelApi.check, {
    refreshes,
    onSuccess: ({ label, last_error }) =>
      last_error ? toastError(last_error) : toast(t('channels.works', { channel: label })),
  })
  const { id, state, mode, label } = channel
  const params = { id }
  const checkable = mode === 'connector' && state !== 'disconnected'

  const askToDisconnect = async (): Promise<void> => {
    // The count is read afresh: a colleague may have scheduled more since this card was drawn.
    const count = (await call(channelApi.list)).items.find((fresh) => fresh.id === id)?.scheduled_stories ?? 0
    const message =
      count > 0
        ? t('channels.disconnectStops', { count })
        : t(mode === 'feed' ? 'channels.disconnectFeed' : 'channels.disconnectAbout')
    if (
      await confirm({
        title: t('channels.disconnectTitle', { channel: label }),
        message,
        action: t('channels.disconnect'),
        danger: true,
      })
    ) {
      disconnect.mutate({ params })
    }
  }

  if (!owner && !checkable) {
    return null
  }
  return (
    <Row wrap style={{ marginTop: 'auto' }}>
      {state === 'disconnected' &&
        modesOf(channel.kind).map((way) => (
          <Button
            key={way}
            small
            grow
            variant={way === 'connector' ? 'secondary' : 'tonal'}
            label={t(`channels.${way}Connect`)}
            loading={way !== 'connector' && connect.isPending}
            onPress={() => (way === 'connector' ? setEditing(way) : connect.mutate({ params, body: { mode: way } }))}
          />
        ))}
      {owner && state === 'error' && (
        <Button small grow label={t('channels.reconnect')} onPress={() => setEditing('connector')} />
      )}
      {checkable && (
        <Button
          small
          grow
          variant="secondary"
          label={t('channels.check')}
          loading={check.isPending}
          onPress={() => check.mutate({ params })}
        />
      )}
      {owner && mode && state === 'connected' && (
        <Button small grow variant="secondary" label={t('common.edit')} onPress={() => setEditing(mode)} />
      )}
      {owner && state !== 'disconnected' && (
        <Button
          small
          grow
          variant="dangerText"
          label={t('channels.disconnect')}
          loading={disconnect.isPending}
          onPress={askToDisconnect}
        />
      )}
      {editing && <ConnectSheet channel={channel} startMode={editing} onClose={() => setEditing(undefined)} />}
    </Row>
  )
}

export default ChannelActions
