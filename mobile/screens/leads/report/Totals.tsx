import type { Report } from '@forecourt/contract'
import type { ReactElement } from 'react'
import Figure from '@/components/Figure'
import { Grid, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { duration } from './duration'

/** A period's totals. Gross profit and days in stock reach only an owner, who sees them once there is a sale. */
const Totals = ({ total }: { total: Report['total'] }): ReactElement => {
  const format = useFormat()
  const { sales, sales_with_cost, profit_cents, average_days_in_stock, median_first_reply_minutes: reply } = total
  const showsProfit = sales_with_cost !== undefined && sales > 0
  return (
    <>
      <Grid minWidth={140} gap="sm">
        <Figure label={t('report.leads')} value={format.number(total.leads)} />
        <Figure label={t('report.firstReply')} value={reply === null ? undefined : duration(reply)} />
        <Figure label={t('report.sales')} value={format.number(sales)} />
        <Figure label={t('report.revenue')} value={format.money(total.sales_cents)} />
        {showsProfit && (
          <Figure
            label={t('report.grossProfit')}
            value={typeof profit_cents === 'number' ? format.money(profit_cents) : undefined}
            alarming={(profit_cents ?? 0) < 0}
          />
        )}
        {showsProfit && <Figure label={t('report.averageDays')} value={average_days_in_stock?.toString()} />}
      </Grid>
      {showsProfit && sales_with_cost < sales && (
        <Text variant="caption">{t('report.withoutCost', { count: sales - sales_with_cost })}</Text>
      )}
    </>
  )
}

export default Totals
