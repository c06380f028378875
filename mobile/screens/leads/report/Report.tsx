import { reportApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Choices, DateField, QueryView, Row } from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { Filters } from '../useLeadFilters'
import Charts from './Charts'
import { PERIODS } from './periods'

const CHOICES = ['last7', 'last30', 'thisMonth', 'lastMonth', 'custom'] as const

/** The sales report for a period. */
const Report = ({ filter: { assigned_member_id, source, source_label } }: { filter: Filters }): ReactElement => {
  const { today } = useFormat()
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('last30')
  const [custom, setCustom] = useState(() => PERIODS.last30(today))
  const period = choice === 'custom' ? custom : PERIODS[choice](today)
  const backwards = period.to < period.from
  const complete = Boolean(period.from && period.to) && !backwards
  const query = { ...period, assigned_member_id, source, source_label }
  const report = useRead(reportApi.funnel, { query }, { enabled: complete })

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Choices
        layout="scroll"
        label={t('report.period')}
        options={CHOICES.map((value) => ({ value, label: t(`report.${value}`) }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <Row>
          <DateField
            flex
            label={t('common.from')}
            max={today}
            value={custom.from}
            onChange={(from) => setCustom({ ...custom, from })}
          />
          <DateField
            flex
            label={t('report.to')}
            value={custom.to}
            onChange={(to) => setCustom({ ...custom, to })}
            error={backwards ? t('report.backwards') : undefined}
          />
        </Row>
      )}
      {complete && <QueryView query={report}>{(figures) => <Charts report={figures} filter={query} />}</QueryView>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    gap: space.md,
    padding: space.md,
    paddingBottom: space.xl,
  },
})

export default Report
