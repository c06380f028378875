import type { Sale } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Row, Stack, Text, Touchable } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { profitText } from './profitText'

/**
 * One sale: its car and price, then when, to whom, by whom, and its corrections. An owner also sees its gross profit.
 */
const SaleRow = ({ sale, onPress }: { sale: Sale; onPress?: () => void }): ReactElement => {
  const format = useFormat()
  const { profit_cents, days_in_stock } = sale
  const buyer = sale.has_buyer ? sale.buyer_name : t('report.noBuyer')
  const credit = [
    sale.member_name ? t('report.soldBy', { name: sale.member_name }) : t('report.noSeller'),
    typeof days_in_stock === 'number' && t('report.daysInStock', { count: days_in_stock }),
  ]
  const day = format.day(format.wallClock(sale.sold_at).date)

  const content = (
    <Row gap="md" padding="md">
      <Stack flex gap="none">
        <Text variant="strong">{sale.vehicle_title ?? t('report.noCar')}</Text>
        <Text variant="caption">{[day, buyer].filter(Boolean).join(' · ')}</Text>
        <Text variant="caption">{credit.filter(Boolean).join(' · ')}</Text>
        {sale.corrections.map(({ at, author_name, what }, place) => (
          <Text key={place} variant="caption">
            {t('report.correctedBy', { name: author_name, day: format.instant(at, 'date'), what })}
          </Text>
        ))}
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="strong">{sale.price_cents > 0 ? format.money(sale.price_cents) : t('report.noPrice')}</Text>
        {typeof profit_cents === 'number' && (
          <Text variant="caption" color={profit_cents < 0 ? 'error' : 'success'}>
            {profitText(profit_cents, format)}
          </Text>
        )}
      </Stack>
    </Row>
  )
  return <Stack testID="sale">{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Stack>
}

export default SaleRow
