import { termMonths } from '@forecourt/contract'
import { FINANCING_LIMITS } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { Button, Chip, Field, NumberField, Row, Sheet } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { toastError } from '@/utils/toast'

const { shortestTerm, longestTerm, comparedTerms } = FINANCING_LIMITS
const USUAL_TERMS = [24, 36, 48, 60, 72]
const otherTermSchema = z.object({ months: termMonths })

const ascending = (terms: number[]): number[] => [...new Set(terms)].sort((one, other) => one - other)

const OtherTerm = ({ onAdd, onClose }: { onAdd: (months: number) => void; onClose: () => void }): ReactElement => {
  const form = useZodForm(otherTermSchema)
  const add = form.submit(({ months }) => {
    onClose()
    onAdd(months)
  })
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('proposals.otherTerm')}
      footer={<Button label={t('common.add')} onPress={add} />}
    >
      <NumberField
        autoFocus
        control={form.control}
        name="months"
        example={18}
        label={t('proposals.termMonths')}
        hint={t('proposals.termRange', { from: shortestTerm, to: longestTerm })}
        onSubmitEditing={add}
      />
    </Sheet>
  )
}

/** The terms to compare: the usual ones to tap, and any other to type. */
const TermChips = ({ terms, onChange }: { terms: number[]; onChange: (terms: number[]) => void }): ReactElement => {
  const [typing, setTyping] = useState(false)
  const ifRoom = (go: () => void): void =>
    terms.length < comparedTerms ? go() : toastError(t('proposals.tooManyTerms', { count: comparedTerms }))
  const add = (months: number): void => onChange(ascending([...terms, months]))
  const toggle = (months: number): void =>
    terms.includes(months) ? onChange(terms.filter((term) => term !== months)) : ifRoom(() => add(months))
  return (
    <Field label={t('proposals.terms', { count: comparedTerms })}>
      <Row wrap gap="xs">
        {ascending([...USUAL_TERMS, ...terms]).map((months) => (
          <Chip
            key={months}
            label={String(months)}
            accessibilityLabel={t('proposals.months', { count: months })}
            selected={terms.includes(months)}
            onPress={() => toggle(months)}
          />
        ))}
        <Chip label="+" accessibilityLabel={t('proposals.otherTerm')} onPress={() => ifRoom(() => setTyping(true))} />
      </Row>
      {typing && <OtherTerm onAdd={add} onClose={() => setTyping(false)} />}
    </Field>
  )
}

export default TermChips
