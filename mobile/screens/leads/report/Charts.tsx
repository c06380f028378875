import { LEAD_SOURCE_NAMES, type Report } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import Figure from '@/components/Figure'
import { EmptyState, Grid, Stack } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import BarChart, { type Bar } from './BarChart'

const duration = (minutes: number): string => {
  if (minutes < 90) {
    return t('report.minutes', { count: Math.max(1, Math.round(minutes)) })
  }
  const hours = Math.round(minutes / 60)
  return hours < 48 ? t('report.hours', { count: hours }) : t('report.days', { count: Math.round(hours / 24) })
}

/** A period's figures: its totals, how far leads got, who and what brought the sales, and why others were lost. */
const Charts = ({
  report: { total, funnel, by_seller, by_source, lost_reasons },
}: {
  report: Report
}): ReactElement => {
  const format = useFormat()
  const language = useLanguage()
  if (total.leads + total.sales + lost_reasons.length === 0) {
    return <EmptyState icon="chart-bar" title={t('report.empty')} message={t('report.emptyHint')} />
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
    { leads, sales, sales_cents, median_first_reply_minutes: reply }: Report['total'],
  ): Bar => ({
    key,
    label,
    count: leads,
    won: sales,
    figure: format.money(sales_cents),
    detail: [
      t('report.leadCount', { count: leads }),
      t('report.saleCount', { count: sales }),
      reply !== null && t('report.repliesIn', { time: duration(reply) }),
    ]
      .filter(Boolean)
      .join(' · '),
  })
  const reply = total.median_first_reply_minutes

  return (
    <>
      <Grid minWidth={140} gap="sm">
        <Figure label={t('report.leads')} value={format.number(total.leads)} />
        <Figure label={t('report.firstReply')} value={reply === null ? undefined : duration(reply)} />
        <Figure label={t('report.sales')} value={format.number(total.sales)} />
        <Figure label={t('report.revenue')} value={format.money(total.sales_cents)} />
      </Grid>
      <Grid minWidth={400}>
        <Stack>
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
        <Stack>
          <BarChart
            title={t('report.bySeller')}
            bars={by_seller.map((row) => barOf(row.member_id ?? '', row.name, row))}
          />
          <BarChart
            title={t('report.bySource')}
            bars={by_source.map((row) => barOf(row.source, LEAD_SOURCE_NAMES[row.source][language], row))}
          />
        </Stack>
      </Grid>
    </>
  )
}

export default Charts
