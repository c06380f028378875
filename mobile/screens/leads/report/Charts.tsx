import type { Report, SaleFilter } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { EmptyState, Grid, Stack } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import BarChart, { type Bar } from './BarChart'
import { duration } from './duration'
import MonthsChart from './MonthsChart'
import { profitText } from './profitText'
import SaleList from './SaleList'
import Totals from './Totals'

/** A period's figures: its totals and sales, who and what brought them, how far leads got, and why others were lost. */
const Charts = ({ report, filter }: { report: Report; filter: SaleFilter }): ReactElement => {
  const { total, funnel, by_seller, by_source_label, lost_reasons } = report
  const format = useFormat()
  const language = useLanguage()
  const { assigned_member_id, source, source_label } = filter
  const months = <MonthsChart filter={{ assigned_member_id, source, source_label }} />
  if (total.leads + total.sales + lost_reasons.length === 0) {
    return (
      <>
        <EmptyState icon="chart-bar" title={t('report.empty')} message={t('report.emptyHint')} />
        {months}
      </>
    )
  }

  const stageBars = funnel.map(({ stage, reached }, place, steps): Bar => {
    const before = steps[place - 1]?.reached
    return {
      key: stage,
      label: STAGE_NAMES[stage][language],
      count: reached,
      figure: format.number(reached),
      detail: before ? t('report.ofPrevious', { share: `${Math.round((100 * reached) / before)}%` }) : undefined,
      color: stage === 'won' ? 'success' : 'brand',
    }
  })
  const barOf = (
    key: string,
    label: string,
    { leads, sales, sales_cents, profit_cents, median_first_reply_minutes: reply }: Report['total'],
  ): Bar => ({
    key,
    label,
    count: leads,
    won: sales,
    figure: format.money(sales_cents),
    detail: [
      t('report.leadCount', { count: leads }),
      t('report.saleCount', { count: sales }),
      typeof profit_cents === 'number' && profitText(profit_cents, format),
      reply !== null && t('report.repliesIn', { time: duration(reply) }),
    ]
      .filter(Boolean)
      .join(' · '),
  })

  return (
    <>
      <Totals total={total} />
      <Grid minWidth={400}>
        <Stack>
          {total.sales > 0 && <SaleList filter={filter} />}
          <BarChart
            title={t('report.bySeller')}
            bars={by_seller.map((row) => barOf(row.member_id ?? '', row.name, row))}
          />
          <BarChart title={t('report.bySource')} bars={by_source_label.map((row) => barOf(row.name, row.name, row))} />
        </Stack>
        <Stack>
          {months}
          <BarChart title={t('report.funnel')} bars={stageBars} height={18} />
          <BarChart
            title={t('report.lostReasons')}
            bars={lost_reasons.map(({ reason, count }) => ({
              key: reason,
              label: reason,
              count,
              figure: format.number(count),
              color: 'muted',
            }))}
          />
        </Stack>
      </Grid>
    </>
  )
}

export default Charts
