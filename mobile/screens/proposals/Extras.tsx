import { type ReactElement, useState } from 'react'
import { Chip, Row, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import BudgetSheet from './BudgetSheet'
import FeesSheet from './FeesSheet'
import type { SimulatorState } from './useSimulator'

/** What a plain simulation does without, each behind one chip. */
const Extras = ({ state }: { state: SimulatorState }): ReactElement => {
  const [sheet, setSheet] = useState<'fees' | 'budget'>()
  const close = (): void => setSheet(undefined)
  const feesAreWrong = Object.keys(state.faults).some((field) => field === 'payoff' || field.startsWith('fees.'))
  return (
    <>
      <Row wrap gap="xs">
        <Chip icon="receipt-text-outline" label={t('proposals.fees')} onPress={() => setSheet('fees')} />
        {state.typed.kind === 'financed' && (
          <Chip icon="wallet-outline" label={t('proposals.budget')} onPress={() => setSheet('budget')} />
        )}
      </Row>
      {feesAreWrong && (
        <Text variant="caption" color="error" role="alert">
          {t('proposals.fixFees')}
        </Text>
      )}
      {sheet === 'fees' && <FeesSheet state={state} onClose={close} />}
      {sheet === 'budget' && <BudgetSheet state={state} onClose={close} />}
    </>
  )
}

export default Extras
