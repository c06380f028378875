import type { ReactElement } from 'react'
import { Card, Icon, Row, Section, Stack, Text } from '@/components/kit'
import Meter from '@/components/Meter'
import type { ColorName } from '@/config/theme'
import { t } from '@/lang/i18n'

export interface Bar {
  key: string
  label: string
  count: number
  /** Drawn in green over the count. */
  won?: number
  /** What is written at the end of the line. */
  figure: string
  detail?: string
  color?: ColorName
}

/** Labelled bars on one scale; nothing when there are none. */
const BarChart = ({
  title,
  bars,
  height = 10,
}: {
  title: string
  bars: Bar[]
  height?: number
}): ReactElement | null => {
  const most = Math.max(1, ...bars.flatMap(({ count, won = 0 }) => [count, won]))
  return bars.length === 0 ? null : (
    <Section title={title}>
      <Card gap="lg">
        {bars.some(({ won }) => won) && (
          <Row aria-hidden gap="xs">
            <Icon name="square-rounded" size={14} color="brand" />
            <Text variant="caption">{t('common.leads')}</Text>
            <Icon name="square-rounded" size={14} color="success" />
            <Text variant="caption">{t('report.sales')}</Text>
          </Row>
        )}
        {bars.map(({ key, label, count, won = 0, figure, detail, color }) => (
          <Stack key={key} gap="xs" accessible testID="bar">
            <Row>
              <Text flex numberOfLines={2}>
                {label}
              </Text>
              <Text variant="strong">{figure}</Text>
            </Row>
            <Meter share={count / most} wonShare={won / most} color={color} height={height} />
            {Boolean(detail) && <Text variant="caption">{detail}</Text>}
          </Stack>
        ))}
      </Card>
    </Section>
  )
}

export default BarChart
