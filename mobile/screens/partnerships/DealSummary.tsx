import type { Partnership } from '@forecourt/contract'
import { formatMoney, type PartnershipState } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Picture, Pill, Row, Stack, Text } from '@/components/kit'
import type { Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'

const TONES: Record<PartnershipState, Tone> = {
  requested: 'warning',
  accepted: 'info',
  rejected: 'neutral',
  closed_won: 'success',
  closed_lost: 'neutral',
}

/** A request or deal: the car, the other side, and where it and its commission stand. */
const DealSummary = ({ deal }: { deal: Partnership }): ReactElement => {
  const { vehicle, state, commission_state, commission_cents, sale_price_cents } = deal
  const { locale, number } = useFormat()
  const ours = useBusiness().id === deal.owner_business_id
  const money = (cents: number): string => formatMoney(cents, deal.currency, locale)
  const whose = t(ours ? 'partnerships.yourCar' : 'partnerships.theirCar', {
    partner: deal.partner_name,
    seller: deal.requester_name,
  })
  const price =
    sale_price_cents === null
      ? money(vehicle.price_cents)
      : t('partnerships.soldFor', { amount: money(sale_price_cents) })

  return (
    <Row gap="md">
      <Picture uri={vehicle.thumb_url} width={80} />
      <Stack flex gap="xs">
        <Text variant="strong">{vehicle.title}</Text>
        <Text variant="caption">{`${whose}\n${price} · ${t('partnerships.commission', { percent: number(deal.commission_pct) })}`}</Text>
        <Row wrap gap="xs">
          <Pill label={t(`partnerships.${state}`)} tone={TONES[state]} />
          {commission_state !== 'none' && commission_cents !== null && (
            <Pill
              icon="cash"
              label={t(`partnerships.${commission_state}`, { amount: money(commission_cents) })}
              tone={commission_state === 'due' ? 'warning' : 'success'}
            />
          )}
        </Row>
      </Stack>
    </Row>
  )
}

export default DealSummary
