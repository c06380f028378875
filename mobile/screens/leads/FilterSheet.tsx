import type { ReactElement } from 'react'
import { Button, ChoiceField, Row, Sheet } from '@/components/kit'
import { t } from '@/lang/i18n'
import type { LeadFilters } from './useLeadFilters'

/** Filters the leads. A choice applies at once, and a second tap clears it. */
const FilterSheet = ({
  filters: { facets, values, set, clear },
  ...sheet
}: {
  filters: LeadFilters
  visible: boolean
  onClose: () => void
}): ReactElement => {
  const footer = (
    <Row>
      <Button flex variant="secondary" label={t('leads.clearFilters')} onPress={clear} />
      <Button flex label={t('common.done')} onPress={sheet.onClose} />
    </Row>
  )
  return (
    <Sheet {...sheet} title={t('leads.filter')} footer={footer}>
      {facets.map(({ name, label, options }) => (
        <ChoiceField
          key={name}
          label={label}
          options={options}
          value={values[name] ?? null}
          onChange={(value: string) => set(name, value === values[name] ? undefined : value)}
        />
      ))}
    </Sheet>
  )
}

export default FilterSheet
