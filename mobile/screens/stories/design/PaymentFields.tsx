import { inLanguage, type PaymentTerms, paymentTermsSchema } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { NumberField, Row, Stack, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'

const DECIMALS: Record<keyof PaymentTerms, number> = { down_pct: 1, term_months: 0, monthly_rate_pct: 2 }

interface Props {
  terms: PaymentTerms
  /** A term that is empty or unclear is given as NaN, which keeps the design from being saved. */
  onChange: (terms: PaymentTerms) => void
}

/** The terms that the Monthly payment design prints. */
const PaymentFields = ({ terms, onChange }: Props): ReactElement => {
  const [emptied, setEmptied] = useState<Partial<Record<keyof PaymentTerms, boolean>>>({})

  const field = (name: keyof PaymentTerms): ReactElement => {
    const value = emptied[name] ? null : terms[name]
    const { error } = paymentTermsSchema.shape[name].safeParse(value, inLanguage(currentLanguage()))
    return (
      <NumberField
        flex
        label={t(`design.${name}`)}
        decimals={DECIMALS[name]}
        example={name === 'term_months' ? 48 : undefined}
        value={value}
        error={error?.issues[0]?.message}
        onChange={(typed) => {
          setEmptied({ ...emptied, [name]: typed === null })
          onChange({ ...terms, [name]: typed ?? NaN })
        }}
      />
    )
  }

  return (
    <Stack gap="xs">
      <Row>
        {field('down_pct')}
        {field('term_months')}
        {field('monthly_rate_pct')}
      </Row>
      <Text variant="caption">{t('design.termsHint')}</Text>
    </Stack>
  )
}

export default PaymentFields
