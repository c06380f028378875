import type { StoryTotals } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, Row, Section, Stack, Text } from '@/components/kit'
import Meter from '@/components/Meter'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

const visitsPerStory = ({ visits, stories }: StoryTotals): number => visits / stories

/** Compares kinds of Stories by their visits per Story, so that the kind that was posted most does not win for that. */
const ResultBars = ({ title, rows }: { title: string; rows: (StoryTotals & { label: string })[] }): ReactElement => {
  const format = useFormat()
  const most = Math.max(...rows.map(visitsPerStory)) || 1
  return (
    <Section title={title}>
      <Card gap="lg">
        {rows.map((row) => (
          <Stack key={row.label} gap="xs" accessible testID="result">
            <Row wrap justify="space-between">
              <Text variant="strong">{row.label}</Text>
              <Text>
                {t('planning.perStory', { number: format.number(Math.round(10 * visitsPerStory(row)) / 10) })}
              </Text>
            </Row>
            <Meter share={visitsPerStory(row) / most} />
            <Text variant="caption">
              {[
                t('stories.count', { count: row.stories }),
                t('planning.visits', { count: row.visits }),
                t('stories.leads', { count: row.leads }),
                t('planning.sales', { count: row.sales }),
              ].join(' · ')}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  )
}

export default ResultBars
