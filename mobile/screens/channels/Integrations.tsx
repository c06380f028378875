import { channelApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner, Grid, QueryView, Screen } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import ChannelCard from './ChannelCard'
import Features from './Features'

/** The five channels, and the features that depend on them. */
const Integrations = (): ReactElement => {
  const channels = useRead(channelApi.list)
  const owner = useIsOwner()

  return (
    <Screen title={t('common.integrations')} onRefresh={channels.refetch}>
      {!owner && <Banner tone="neutral" icon="lock-outline" message={t('channels.ownersConnect')} />}
      <QueryView query={channels}>
        {({ items }) => (
          <>
            <Grid minWidth={400}>
              {items.map((channel) => (
                <ChannelCard key={channel.id} channel={channel} />
              ))}
            </Grid>
            <Features channels={items} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default Integrations
