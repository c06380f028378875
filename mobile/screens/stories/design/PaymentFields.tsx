import { inLanguage, type PaymentTerms, paymentTermsSchema } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { NumberField, Row, Stack, Text } from '@/components/kit'
import { RateField, RateNote } from '@/components/RateField'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'

const DECIMALS = { down_pct: 1, term_months: 0 }

interface Props {
  terms: PaymentTerms
  /** A term that is empty or unclear is given as NaN, which keeps the design from being saved. */
  onChange: (terms: PaymentTerms) => void
}

/** The terms that the Monthly payment design prints. */
const PaymentFields = ({ terms, onChange }: Props): ReactElement => {
  const [emptied, setEmptied] = useState<Partial<Record<keyof PaymentTerms, boolean>>>({})

  const held = (
    name: keyof PaymentTerms,
  ): { value: number | null; error?: string; onChange: (typed: number | null) => void } => {
    const value = emptied[name] ? null : terms[name]
    const { error } = paymentTermsSchema.shape[name].safeParse(value, inLanguage(currentLanguage()))
    const change = (typed: number | null): void => {
      setEmptied({ ...emptied, [name]: typed === null })
      onChange({ ...terms, [name]: typed ?? NaN })
    }
    return { value, error: error?.issues[0]?.message, onChange: change }
  }
  const field = (name: keyof typeof DECIMALS): ReactElement => (
    <NumberField
      flex
      label={t(`design.${name}`)}
      decimals={DECIMALS[name]}
      example={name === 'term_months' ? 48 : undefined}
      {...held(name)}
    />
  )

  return (
    <Stack gap="xs">
      <Row>
        {field('down_pct')}
        {field('term_months')}
        <RateField {...held('monthly_rate_pct')} />
      </Row>
      <RateNote {...held('monthly_rate_pct')} />
      <Text variant="caption">{t('design.termsHint')}</Text>
    </Stack>
  )
}

export default PaymentFields
