import { type Publication, publicationApi, reportApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card, Icon, IconButton, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { space } from '@/config/theme'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { channelIcon } from '@/screens/channels/channelDisplay'
import ReconnectButton from '@/screens/channels/ReconnectButton'
import * as ByHandService from '@/services/ByHandService'
import { confirm } from '@/utils/confirm'
import { adStatus, hasFailed } from './adStatus'

/** An ad on one channel, with what it waits for. With `ofCar`, the screen names the car already. */
const AdRow = ({ ad, ofCar }: { ad: Publication; ofCar?: boolean }): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const retry = useWrite(publicationApi.retry, { refreshes: [reportApi] })
  const done = useWrite(publicationApi.confirm, { refreshes: [reportApi] })
  const takeDown = useWrite(publicationApi.takeDown, { refreshes: [reportApi] })
  const { vehicle, channel, state, removing, error, next_attempt_at, awaiting_confirmation: byHand } = ad
  const params = { id: ad.id }

  const askToTakeDown = async (): Promise<void> => {
    if (
      await confirm({
        title: t('ads.takeDownFrom', { channel: channel.label }),
        message: vehicle.title,
        action: t('ads.takeDown'),
        danger: true,
      })
    ) {
      takeDown.mutate({ params })
    }
  }

  const content = (
    <>
      {ofCar ? <Icon name={channelIcon(channel.kind)} /> : <Picture uri={vehicle.thumb_url} width={72} />}
      <Stack flex gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {ofCar ? channel.label : vehicle.title}
        </Text>
        {!ofCar && <Text variant="caption">{channel.label}</Text>}
        <Row wrap>
          <Pill {...adStatus(ad)} />
          <Text variant="caption">{format.ago(ad.updated_at)}</Text>
        </Row>
        {byHand && (
          <Text variant="caption">
            {t(removing ? 'ads.takeDownByHand' : 'ads.postByHand', { channel: channel.label })}
          </Text>
        )}
        {error !== null && (
          <Text variant="caption" color="error">
            {error}
          </Text>
        )}
        {error !== null && next_attempt_at !== null && (
          <Text variant="caption">{t('ads.nextTry', { when: format.when(next_attempt_at) })}</Text>
        )}
      </Stack>
    </>
  )

  return (
    <Card flush testID="ad" tone={byHand ? 'warning' : undefined}>
      <Row gap="none">
        {ofCar ? (
          <Row style={styles.main}>{content}</Row>
        ) : (
          <Touchable onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })} style={styles.main}>
            {content}
          </Touchable>
        )}
        {state !== 'removed' && !removing && (
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('ads.takeDownFrom', { channel: channel.label })}
            loading={takeDown.isPending}
            onPress={askToTakeDown}
          />
        )}
      </Row>
      {(byHand || hasFailed(ad)) && (
        <Row wrap padding="sm">
          {byHand && !removing && (
            <Button
              small
              grow
              icon="share-variant"
              label={t('stories.postNow')}
              onPress={() => ByHandService.shareAd(ad)}
            />
          )}
          {(byHand || removing) && (
            <Button
              small
              grow
              variant="secondary"
              icon="check"
              label={t(removing ? 'ads.tookItDown' : 'stories.postedIt')}
              loading={done.isPending}
              onPress={() => done.mutate({ params })}
            />
          )}
          {!byHand &&
            (channel.state === 'connected' ? (
              <Button
                small
                grow
                variant="tonal"
                icon="refresh"
                label={t('stories.retry')}
                loading={retry.isPending}
                onPress={() => retry.mutate({ params })}
              />
            ) : (
              <ReconnectButton channel={channel} />
            ))}
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})

export default AdRow
