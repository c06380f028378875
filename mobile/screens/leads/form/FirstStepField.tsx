import { QUICK_FOLLOW_UP_NAMES, QUICK_FOLLOW_UPS, type QuickFollowUp } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { ChoiceField } from '@/components/kit'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

interface Props {
  value: QuickFollowUp | null
  onChange: (step: QuickFollowUp | null) => void
}

/** When to get back to a new lead, in one tap. A second tap clears it. */
const FirstStepField = ({ value, onChange }: Props): ReactElement => {
  const language = useLanguage()
  return (
    <ChoiceField
      optional
      label={t('intake.firstStep')}
      options={QUICK_FOLLOW_UPS.map((step) => ({ value: step, label: QUICK_FOLLOW_UP_NAMES[step][language] }))}
      value={value}
      onChange={(step: QuickFollowUp | null) => onChange(step === value ? null : step)}
    />
  )
}

export default FirstStepField
