import type { ChannelSummary } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button } from '@/components/kit'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'

/** Opens Integrations from a failure. It says Reconnect only to someone who can reconnect. */
const ReconnectButton = ({ channel }: { channel: ChannelSummary }): ReactElement => {
  const navigation = useNavigation()
  const fixable = useIsOwner() && channel.state !== 'unavailable'
  return (
    <Button
      small
      grow
      variant="tonal"
      label={t(fixable ? 'channels.reconnect' : 'channels.seeChannels')}
      onPress={() => navigation.navigate('Integrations')}
    />
  )
}

export default ReconnectButton
