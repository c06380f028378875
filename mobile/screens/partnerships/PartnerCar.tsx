import type { PartnerVehicle } from '@forecourt/contract'
import { formatDistance, formatMoney, vehicleTitle } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Picture, Pill, Row, Stack, Text } from '@/components/kit'
import VehicleStatusPill from '@/components/VehicleStatusPill'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** Another dealer's car, in that dealer's currency and unit. */
const PartnerCar = ({ car }: { car: PartnerVehicle }): ReactElement => {
  const { business, photos, version, mileage, price_cents, status, commission_pct, partnership_id } = car
  const { locale, number } = useFormat()
  return (
    <Row gap="md">
      <Picture uri={photos[0]?.thumb_url} width={96} />
      <Stack flex gap="xs">
        <Text variant="strong">{vehicleTitle(car)}</Text>
        <Text variant="caption">{`${[version, formatDistance(mileage, business.distance_unit, locale)].filter(Boolean).join(' · ')}\n${business.name}, ${business.city}`}</Text>
        <Row wrap>
          <Text variant="strong">{formatMoney(price_cents, business.currency, locale)}</Text>
          <Pill tone="success" label={t('partnerships.commission', { percent: number(commission_pct) })} />
          {status === 'reserved' && <VehicleStatusPill status={status} />}
          {partnership_id && <Pill tone="info" label={t('partnerships.asked')} />}
        </Row>
      </Stack>
    </Row>
  )
}

export default PartnerCar
