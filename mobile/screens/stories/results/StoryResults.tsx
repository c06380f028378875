import { type ResponseOf, storyApi } from '@forecourt/contract'
import { addDays, weekdayOf } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { ScrollView } from 'react-native'
import Figure from '@/components/Figure'
import { Choices, EmptyState, Grid, QueryView, Section, Stack, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useIsOwner, useMember } from '@/stores/session'
import { shortWeekday } from '@/utils/week'
import StoryRow from '../rows/StoryRow'
import ResultBars from './ResultBars'

const PERIOD_DAYS = [7, 30, 90, 365]

const Results = ({ results }: { results: ResponseOf<typeof storyApi.results> }): ReactElement => {
  const format = useFormat()
  const owner = useIsOwner()
  const { see_all } = useMember()
  const { totals, best } = results
  if (totals.stories === 0) {
    return <EmptyState icon="chart-bar" title={t('planning.noResults')} message={t('planning.noResultsAbout')} />
  }
  const designs = results.by_design.map((row) => ({ ...row, label: t(`design.${row.template}`) }))
  const weekdays = format.week(format.today).flatMap((date) => {
    const row = results.by_weekday.find(({ weekday }) => weekday === weekdayOf(date))
    return row ? { ...row, label: shortWeekday(date, format) } : []
  })
  const hours = results.by_hour.map((row) => ({
    ...row,
    label: format.time(`${String(row.hour).padStart(2, '0')}:00`),
  }))
  return (
    <>
      <Grid minWidth={150}>
        <Figure label={t('planning.posted')} value={format.number(totals.stories)} />
        <Figure label={t('planning.visitsTitle')} value={format.number(totals.visits)} />
        <Figure label={t('common.leads')} value={format.number(totals.leads)} />
        <Figure label={t('planning.salesTitle')} value={format.number(totals.sales)} />
      </Grid>
      {!owner && !see_all && <Text variant="caption">{t('planning.ownOnly')}</Text>}
      <Grid minWidth={320}>
        <ResultBars title={t('planning.byDesign')} rows={designs} />
        <ResultBars title={t('planning.byWeekday')} rows={weekdays} />
        <ResultBars title={t('planning.byHour')} rows={hours} />
      </Grid>
      {best.length > 0 && (
        <Section title={t('planning.best')}>
          <Grid minWidth={400}>
            {best.map((story) => (
              <StoryRow key={story.id} story={story} />
            ))}
          </Grid>
        </Section>
      )}
    </>
  )
}

/** What the Stories of the last days brought, in all and by design, weekday and hour. */
const StoryResults = (): ReactElement => {
  const { today } = useFormat()
  const [days, setDays] = useState(30)
  const query = useRead(storyApi.results, { query: { from: addDays(today, 1 - days), to: today } })
  return (
    <ScrollView>
      <Stack padding="md">
        <Choices
          label={t('planning.period')}
          layout="fill"
          options={PERIOD_DAYS.map((count) => ({ value: count, label: t('planning.days', { count }) }))}
          value={days}
          onChange={setDays}
        />
        <QueryView query={query}>{(results) => <Results results={results} />}</QueryView>
      </Stack>
    </ScrollView>
  )
}

export default StoryResults
