import { guessPriceChange, PRICE_CHANGES, type PriceChange } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import { ChoiceField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { PriceBefore, VehicleFields } from '@/services/vehicleOutbox'
import { serverNow } from '@/stores/clock'

const guessFor = ({ cents, since }: PriceBefore, newCents: number): ReturnType<typeof guessPriceChange> =>
  guessPriceChange({ cents, since: new Date(since) }, newCents, serverNow())

/**
 * What a new price is saved as: the member's answer where the form asks, else the likely one.
 * Nothing unless it is lower.
 */
export const priceChangeOf = (before: PriceBefore, newCents: number, answer?: PriceChange): PriceChange | undefined => {
  const guess = guessFor(before, newCents)
  return guess?.shouldAsk && answer ? answer : guess?.likely
}

interface Props {
  control: Control<VehicleFields, unknown, VehicleFields>
  before: PriceBefore
  answer: PriceChange | undefined
  onAnswer: (answer: PriceChange) => void
}

/** Asks whether a lower price is a drop or a correction, when it could be either. */
const PriceChangeField = ({ control, before, answer, onAnswer }: Props): ReactElement | null => {
  const format = useFormat()
  const newCents = useWatch({ control, name: 'price_cents' })
  const guess = newCents > 0 ? guessFor(before, newCents) : null
  if (!guess?.shouldAsk) {
    return null
  }
  const change = answer ?? guess.likely
  return (
    <ChoiceField
      label={t('prices.dropOrCorrection')}
      layout="fill"
      hint={t(`prices.${change}About`, { price: format.money(before.cents) })}
      options={PRICE_CHANGES.map((value) => ({ value, label: t(`prices.${value}`) }))}
      value={change}
      onChange={onAnswer}
    />
  )
}

export default PriceChangeField
