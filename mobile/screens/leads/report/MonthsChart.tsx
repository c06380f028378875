import { type CreditFilter, reportApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Row, Section, Stack, Text } from '@/components/kit'
import { colors, radius } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

const TALLEST_BAR = 64
const SHORTEST_BAR = 2

/** How many sales each of the last twelve months had; nothing before the first sale. */
const MonthsChart = ({ filter }: { filter: CreditFilter }): ReactElement | null => {
  const format = useFormat()
  const months = useRead(reportApi.months, { query: filter }).data?.items ?? []
  const most = Math.max(0, ...months.map(({ sales }) => sales))
  if (most === 0) {
    return null
  }
  const count = months.reduce((total, { sales }) => total + sales, 0)
  const cents = months.reduce((total, { sales_cents }) => total + sales_cents, 0)

  return (
    <Section title={t('report.twelveMonths')}>
      <Card>
        <Row gap="xs" align="flex-end">
          {months.map(({ month, sales, sales_cents }) => (
            <Stack
              key={month}
              flex
              gap="none"
              accessible
              role="img"
              aria-label={`${format.date(month, 'month')}: ${t('report.saleCount', { count: sales })}, ${format.money(sales_cents)}`}
            >
              <Text variant="caption" center numberOfLines={1} style={styles.label}>
                {sales > 0 ? sales : ''}
              </Text>
              <View
                style={[
                  styles.bar,
                  sales === 0 && styles.noBar,
                  { height: Math.max(SHORTEST_BAR, (TALLEST_BAR * sales) / most) },
                ]}
              />
              <Text variant="caption" center numberOfLines={1} style={styles.label}>
                {format.date(month, 'monthInitial')}
              </Text>
            </Stack>
          ))}
        </Row>
        <Text variant="caption">{`${t('report.saleCount', { count })} · ${format.money(cents)}`}</Text>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.success, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm },
  noBar: { backgroundColor: colors.divider },
  label: { fontSize: 12 },
})

export default MonthsChart
