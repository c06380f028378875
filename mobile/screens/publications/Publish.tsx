import { type Channel, channelApi, publicationApi, vehicleApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import {
  Banner,
  Button,
  Card,
  ListRow,
  NeedsConnection,
  Pill,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { useRead, useWrite } from '@/hooks/useApi'
import { useOnline } from '@/hooks/useOnline'
import { useVehicleAds } from '@/hooks/useVehicleAds'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useIsOwner } from '@/stores/session'
import { summaryOf } from '@/utils/vehicleText'
import { channelStatus } from '@/screens/channels/channelDisplay'
import CheckRow from '@/screens/channels/CheckRow'
import { useTickedChannels } from './useTickedChannels'
import VehiclePublications from './VehiclePublications'

/** Sends a car's ad to the chosen channels, and shows how each one stands as it goes. */
const Publish = ({
  route: {
    params: { vehicleId },
  },
  navigation,
}: ScreenProps<'Publish'>): ReactElement => {
  const online = useOnline()
  const owner = useIsOwner()
  const vehicle = useRead(vehicleApi.read, { params: { id: vehicleId } })
  const channels = useRead(channelApi.list)
  const adsQuery = useVehicleAds(vehicleId)
  const { ads } = adsQuery
  const { ticked, tick, changed } = useTickedChannels(channels)
  const publish = useWrite(publicationApi.create, { refreshes: [channelApi] })

  const sold = vehicle.data?.status === 'sold'
  const hasAd = ({ id }: Channel): boolean => Boolean(ads?.some((ad) => ad.channel_id === id && ad.state !== 'removed'))
  const open = channels.data?.items.filter((channel) => channel.kind !== 'messaging' && !hasAd(channel)) ?? []
  const chosen = ads ? open.filter((channel) => channel.state === 'connected' && ticked(channel)) : []
  const channel_ids = chosen.map(({ id }) => id)
  const toIntegrations = (): void => navigation.navigate('Integrations')

  const row = (channel: Channel): ReactElement => {
    const { id, state, mode, label, last_error } = channel
    if (state === 'connected') {
      return (
        <CheckRow key={id} checked={ticked(channel)} onChange={(checked) => tick(channel, checked)}>
          <Stack flex gap="none">
            <Text variant="strong">{label}</Text>
            {mode && <Text variant="caption">{t(`ads.${mode}Ad`)}</Text>}
            {changed(channel) && (
              <Text variant="caption" color="error">
                {t('channels.changedMeanwhile')}
              </Text>
            )}
          </Stack>
        </CheckRow>
      )
    }
    if (state === 'error') {
      return (
        <Stack key={id} padding="sm">
          <Banner
            tone="danger"
            icon="link-variant-off"
            title={t('ads.reconnectToPublish', { channel: label })}
            message={[last_error, !owner && t('channels.askOwner')].filter(Boolean).join(' ')}
            action={owner && { label: t('channels.reconnect'), onPress: toIntegrations }}
          />
        </Stack>
      )
    }
    const status = channelStatus(state)
    const connectable = owner && state === 'disconnected'
    return (
      <ListRow
        key={id}
        icon={status.icon ?? 'link-variant-off'}
        title={label}
        subtitle={connectable ? status.label : undefined}
        right={
          connectable ? (
            <Button small variant="text" label={t('channels.connect')} onPress={toIntegrations} />
          ) : (
            <Pill label={status.label} />
          )
        }
      />
    )
  }

  const footer = vehicle.data && !sold && (
    <>
      <NeedsConnection message={t('ads.offline')} />
      {ads?.length && !open.some(({ state }) => state === 'connected') ? (
        <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          label={chosen.length > 0 ? t('ads.publishOn', { count: chosen.length }) : t('ads.publish')}
          disabled={!online || chosen.length === 0}
          loading={publish.isPending}
          onPress={() => publish.mutate({ body: { vehicle_id: vehicleId, channel_ids } })}
        />
      )}
    </>
  )

  return (
    <Screen title={t('ads.publish')} width="form" footer={footer}>
      <QueryView query={vehicle}>
        {(car) => (
          <>
            <Card flush>
              <VehicleRow vehicle={summaryOf(car)} />
            </Card>
            {sold && <Banner tone="warning" message={t('ads.sold')} />}
            <VehiclePublications vehicleId={vehicleId} />
            {!sold && (
              <QueryView<unknown> query={ads ? channels : adsQuery}>
                {() =>
                  open.length > 0 && (
                    <Section title={t('ads.chooseChannels')}>
                      <Card flush>{open.map(row)}</Card>
                    </Section>
                  )
                }
              </QueryView>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default Publish
