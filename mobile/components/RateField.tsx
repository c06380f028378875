import {
  FINANCING_LIMITS,
  formatRate,
  looksYearly,
  monthlyRateOf,
  RATE_DECIMALS,
  rateIn,
  type RatePeriod,
} from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { useUsualTerms } from '@/stores/simulator'
import { Banner, Button, NumberField, Row, Text } from './kit'

interface Props {
  /** Always the monthly rate, whichever period it is typed for. Null when empty, and NaN when unclear. */
  value: number | null
  onChange: (monthlyRate: number | null) => void
}

const useRatePeriod = (): RatePeriod => useUsualTerms(({ period }) => period)
const setRatePeriod = (period: RatePeriod): void => {
  useUsualTerms.setState({ period })
}

/** An interest rate, typed for the period that this device last used. It shares a Row, with a `RateNote` below. */
export const RateField = ({ value, onChange, error }: Props & { error?: string }): ReactElement => {
  const period = useRatePeriod()
  const { highestRate } = FINANCING_LIMITS
  const isTooHigh = value !== null && value > highestRate
  return (
    <NumberField
      flex
      label={t(`rates.${period}`)}
      suffix="%"
      decimals={RATE_DECIMALS}
      value={value === null ? null : rateIn(period, value)}
      error={isTooHigh ? t('rates.tooHigh', { most: rateIn(period, highestRate) }) : error}
      onChange={(typed) => onChange(typed === null ? null : monthlyRateOf(period, typed))}
    />
  )
}

/** Shows a rate both ways, switches the period, and questions a monthly rate that looks yearly. */
export const RateNote = ({ value, onChange }: Props): ReactElement => {
  const period = useRatePeriod()
  const { locale } = useFormat()
  const { currency } = useBusiness()
  const rate = value || 0
  const both = { monthly: formatRate('monthly', rate, locale), yearly: formatRate('yearly', rate, locale) }

  if (period === 'monthly' && looksYearly(rate, currency)) {
    const takeAsYearly = (): void => {
      setRatePeriod('yearly')
      onChange(monthlyRateOf('yearly', rate))
    }
    const action = { label: t('rates.itIsYearly'), onPress: takeAsYearly }
    return <Banner tone="warning" message={t('rates.looksYearly', both)} action={action} />
  }
  const other = period === 'monthly' ? 'yearly' : 'monthly'
  return (
    <Row>
      <Text flex variant="caption">
        {rate > 0 ? t('rates.both', both) : t('rates.twelveTimes')}
      </Text>
      <Button small variant="text" label={t(`rates.use_${other}`)} onPress={() => setRatePeriod(other)} />
    </Row>
  )
}
