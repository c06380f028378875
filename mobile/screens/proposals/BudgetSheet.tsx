import { cents, price as aPrice, vehicleApi, type VehicleSummary } from '@forecourt/contract'
import { priceWithin } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Card, Choices, MoneyField, QueryView, Row, Sheet, Text } from '@/components/kit'
import { RateField, RateNote } from '@/components/RateField'
import VehicleRow from '@/components/VehicleRow'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness, useLanguage } from '@/stores/session'
import { summaryOf } from '@/utils/vehicleText'
import Disclaimer from './Disclaimer'
import { installmentsOf } from './offerText'
import { feeRulesOf, mainTermOf, simulate, type Typed } from './simulation'
import type { SimulatorState } from './useSimulator'

const MOST_CARS = 20

/**
 * The highest price that a monthly amount pays for, on the simulator's terms.
 * Undefined while a figure is missing or wrong.
 */
const topPriceFor = (monthly: number | null, typed: Typed, currency: string): number | undefined => {
  const term_months = mainTermOf(typed)
  const down_cents = (typed.down ?? 0) + (typed.tradeIn ?? 0)
  const trade_in_payoff_cents = typed.payoff ?? 0
  const fees = feeRulesOf(typed)
  const amounts = [monthly, down_cents, trade_in_payoff_cents, ...fees.map((fee) => fee.amount_cents)]
  const isSound = amounts.every((amount) => cents.safeParse(amount).success) && !Number.isNaN(typed.rate)
  if (!monthly || !term_months || typed.rate === null || !isSound) {
    return undefined
  }
  const budget = { monthly_cents: monthly, monthly_rate_pct: typed.rate, term_months }
  return priceWithin({ ...budget, down_cents, fees, trade_in_payoff_cents }, currency)
}

interface CarsProps {
  topPrice: number
  typed: Typed
  onPick: (car: VehicleSummary) => void
}

const CarsThatFit = ({ topPrice, typed, onPick }: CarsProps): ReactElement => {
  const format = useFormat()
  const language = useLanguage()
  const { currency } = useBusiness()
  const query = { status: 'in_stock', sort: 'price_desc', max_price_cents: topPrice, limit: MOST_CARS } as const
  const cars = useRead(vehicleApi.list, { query }, { keepPrevious: true })
  const installmentsAt = (price: number): string | undefined => {
    const { chosen } = simulate({ ...typed, price, terms: [mainTermOf(typed) ?? 0] }, language, currency)
    return chosen && installmentsOf(chosen, format)
  }
  return (
    <QueryView query={cars}>
      {({ items, total }) => (
        <>
          <Text variant="label">
            {total > 0 ? t('proposals.carsThatFit', { count: total }) : t('proposals.noCarFits')}
          </Text>
          {total > 0 && (
            <Card flush>
              {items.map(summaryOf).map((car) => (
                <VehicleRow
                  key={car.id}
                  vehicle={car}
                  footnote={installmentsAt(car.price_cents)}
                  onPress={() => onPick(car)}
                />
              ))}
            </Card>
          )}
        </>
      )}
    </QueryView>
  )
}

/** From what a customer can pay a month, back to a price and the cars in stock within it. */
const BudgetSheet = ({ state, onClose }: { state: SimulatorState; onClose: () => void }): ReactElement => {
  const { typed, change, faults } = state
  const { currency } = useBusiness()
  const format = useFormat()
  const [monthly, setMonthly] = useState<number | null>(null)
  const topPrice = faults.rate ? undefined : topPriceFor(monthly, typed, currency)
  const rate = { value: typed.rate, onChange: (value: number | null) => change({ rate: value }) }
  const pick = (car: VehicleSummary): void => {
    state.pickCar(car)
    change({ price: car.price_cents })
    onClose()
  }

  return (
    <Sheet visible onClose={onClose} title={t('proposals.budget')} footer={<Disclaimer />}>
      <Row>
        <MoneyField flex autoFocus label={t('proposals.canPay')} value={monthly} onChange={setMonthly} />
        <RateField {...rate} error={faults.rate} />
      </Row>
      <RateNote {...rate} />
      <Choices
        layout="fill"
        label={t('proposals.termMonths')}
        options={typed.terms.map((count) => ({ value: String(count), label: t('proposals.months', { count }) }))}
        value={String(mainTermOf(typed))}
        onChange={(term) => change({ term: Number(term) })}
      />
      {topPrice !== undefined && (
        <Text variant="title" color="accentText">
          {t('proposals.upTo', { amount: format.money(topPrice) })}
        </Text>
      )}
      <Text variant="caption">{t('proposals.budgetHint')}</Text>
      {topPrice !== undefined && aPrice.safeParse(topPrice).success && (
        <CarsThatFit topPrice={topPrice} typed={typed} onPick={pick} />
      )}
    </Sheet>
  )
}

export default BudgetSheet
