import { leadSourceApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { ChoiceField } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

interface Props {
  value: string | null | undefined
  onChange: (label: string | null) => void
}

/** Where a customer came from, in one tap. A second tap clears it. */
const SourceField = ({ value = null, onChange }: Props): ReactElement | null => {
  const offered = useRead(leadSourceApi.list).data?.offered ?? []
  const [first] = useState(value)
  const labels = first && !offered.includes(first) ? [first, ...offered] : offered
  return labels.length === 0 ? null : (
    <ChoiceField
      optional
      label={t('leads.source')}
      options={labels.map((label) => ({ value: label, label }))}
      value={value}
      onChange={(label: string | null) => onChange(label === value ? null : label)}
    />
  )
}

export default SourceField
