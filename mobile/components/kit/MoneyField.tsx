import { parseTypedMoney, writeTypedMoney } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import AmountInput, { type AmountProps } from './AmountInput'
import { asField, type Held } from './Field'

const MoneyInput = (props: AmountProps & Held<number, number | null>): ReactElement => {
  const { locale, currencySymbol } = useFormat()
  return (
    <AmountInput
      prefix={currencySymbol}
      {...props}
      decimals
      locale={locale}
      example={2_140_050}
      parse={(typed) => parseTypedMoney(typed, locale)}
      write={(cents) => writeTypedMoney(cents, locale)}
    />
  )
}

/**
 * An amount in the business's currency, typed as the user's language or the business's country
 * writes it and held in cents.
 */
const MoneyField = asField<AmountProps, number, number | null>(MoneyInput)

export default MoneyField
