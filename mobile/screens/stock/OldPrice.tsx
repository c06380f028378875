import { storyApi, type Vehicle, vehicleApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { IconButton, Row, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'

/** The price before a car's last drop, with a way to stop advertising it. */
const OldPrice = ({ vehicle: { id, previous_price_cents } }: { vehicle: Vehicle }): ReactElement | null => {
  const format = useFormat()
  const clear = useWrite(vehicleApi.change, { refreshes: [storyApi] })
  if (previous_price_cents === null) {
    return null
  }
  const price = format.money(previous_price_cents)

  const askToClear = async (): Promise<void> => {
    const sure = await confirm({
      title: t('prices.clearTitle'),
      message: t('prices.clearAbout', { price }),
      action: t('prices.clear'),
      cancel: t('common.keep'),
    })
    if (sure) {
      clear.mutate({ params: { id }, body: { previous_price_cents: null } })
    }
  }

  return (
    <Row gap="none">
      <Text variant="caption">{t('stock.was', { price })}</Text>
      <IconButton
        variant="plain"
        icon="close-circle-outline"
        label={t('prices.clearOld')}
        loading={clear.isPending}
        onPress={askToClear}
      />
    </Row>
  )
}

export default OldPrice
