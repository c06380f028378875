import { feesOn, MOST_FEES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Chip, IconButton, MoneyField, Row, Sheet, Text, TextField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness, useIsOwner } from '@/stores/session'
import { feeRulesOf, type TypedFee } from './simulation'
import type { SimulatorState } from './useSimulator'

/** A simulation's fees and taxes, and what is owed on its trade-in. Each change counts at once. */
const FeesSheet = ({ state, onClose }: { state: SimulatorState; onClose: () => void }): ReactElement => {
  const { typed, change, faults } = state
  const { fees } = typed
  const { usual_fees, currency } = useBusiness()
  const isOwner = useIsOwner()
  const format = useFormat()
  const charged = feesOn(typed.price || 0, feeRulesOf(typed), currency)
  const unused = usual_fees.filter((usual) => !fees.some(({ label }) => label === usual.label))

  const costOf = ({ amount_cents, percent }: TypedFee): string =>
    percent === null ? format.money(amount_cents ?? 0) : `${format.number(percent)}%`
  const add = (fee: TypedFee): void => change({ fees: [...fees, fee] })
  const edit = (fee: TypedFee, edited: Partial<TypedFee>): void =>
    change({ fees: fees.map((each) => (each === fee ? { ...fee, ...edited } : each)) })
  const remove = (fee: TypedFee): void => change({ fees: fees.filter((each) => each !== fee) })

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('proposals.fees')}
      footer={<Button label={t('proposals.done')} onPress={onClose} />}
    >
      {fees.map((fee, place) => (
        <Row key={place} align="flex-end">
          <TextField
            flex
            label={t('proposals.feeName', { number: place + 1 })}
            maxLength={40}
            value={fee.label}
            error={faults[`fees.${place}.label`]}
            onChange={(label) => edit(fee, { label })}
          />
          <MoneyField
            flex
            label={t('proposals.feeAmount', { number: place + 1 }) + (fee.percent === null ? '' : ` (${costOf(fee)})`)}
            placeholder="0"
            value={fee.percent === null ? fee.amount_cents : charged[place]?.amount_cents}
            error={faults[`fees.${place}.amount_cents`]}
            onChange={(amount_cents) => edit(fee, { amount_cents, percent: null })}
          />
          <IconButton
            icon="close"
            label={t('proposals.removeFee', { number: place + 1 })}
            onPress={() => remove(fee)}
          />
        </Row>
      ))}
      {fees.length < MOST_FEES && (
        <Row wrap gap="xs">
          {unused.map((usual, place) => (
            <Chip key={place} icon="plus" label={`${usual.label} ${costOf(usual)}`} onPress={() => add(usual)} />
          ))}
          <Chip
            icon="plus"
            label={t('proposals.addFee')}
            onPress={() => add({ label: '', amount_cents: null, percent: null })}
          />
        </Row>
      )}
      {isOwner && usual_fees.length === 0 && <Text variant="caption">{t('proposals.keepUsualFees')}</Text>}
      <MoneyField
        label={t('proposals.payoff')}
        hint={t('proposals.payoffHint')}
        placeholder="0"
        value={typed.payoff}
        error={faults.payoff}
        onChange={(payoff) => change({ payoff })}
      />
    </Sheet>
  )
}

export default FeesSheet
