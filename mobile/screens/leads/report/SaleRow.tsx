import type { Sale } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { ListRow, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** One sale: its car and price, then when, to whom and by whom. An owner also sees its gross profit. */
const SaleRow = ({ sale, onPress }: { sale: Sale; onPress?: () => void }): ReactElement => {
  const format = useFormat()
  const { profit_cents, days_in_stock } = sale
  const buyer = sale.has_buyer ? sale.buyer_name : t('report.noBuyer')
  const credit = [
    sale.member_name ? t('report.soldBy', { name: sale.member_name }) : t('report.noSeller'),
    typeof days_in_stock === 'number' && t('report.daysInStock', { count: days_in_stock }),
  ]
  const amounts = (
    <Stack gap="none" align="flex-end">
      <Text variant="strong">{sale.price_cents > 0 ? format.money(sale.price_cents) : t('report.noPrice')}</Text>
      {typeof profit_cents === 'number' && (
        <Text variant="caption" color={profit_cents < 0 ? 'error' : 'success'}>
          {t('report.profitOf', { amount: format.money(profit_cents) })}
        </Text>
      )}
    </Stack>
  )
  return (
    <ListRow
      testID="sale"
      title={sale.vehicle_title ?? t('report.noCar')}
      subtitle={[format.day(format.wallClock(sale.sold_at).date), buyer].filter(Boolean).join(' · ')}
      right={amounts}
      onPress={onPress}
    >
      <Text variant="caption">{credit.filter(Boolean).join(' · ')}</Text>
    </ListRow>
  )
}

export default SaleRow
