import { parseTypedNumber, writeTypedNumber } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useFormat } from '@/hooks/useFormat'
import AmountInput, { type AmountProps } from './AmountInput'
import { asField, type Held } from './Field'

interface Props extends AmountProps {
  /** How many decimals it may have; none by default. */
  decimals?: number
  /** False for a year. */
  grouped?: boolean
  /** Shown when the text is not a clear number. */
  example?: number
}

const NumberInput = ({
  decimals = 0,
  grouped = true,
  example = decimals > 0 ? 1.5 : 2400,
  ...props
}: Props & Held<number, number | null>): ReactElement => {
  const { locale } = useFormat()
  return (
    <AmountInput
      {...props}
      decimals={decimals > 0}
      locale={locale}
      example={example}
      parse={(typed) => parseTypedNumber(typed, locale, decimals)}
      write={(value) => writeTypedNumber(value, locale, grouped)}
    />
  )
}

/** A number, typed as the user's language writes it. */
const NumberField = asField<Props, number, number | null>(NumberInput)

export default NumberField
