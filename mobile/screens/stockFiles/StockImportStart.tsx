import { NEW_CAR_ROLES, STOCK_ROLE_NAMES, STOCK_ROLES, stockFileApi, type StockRole } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section, Text } from '@/components/kit'
import { useCsvExport } from '@/hooks/useCsvExport'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { useIsOwner, useLanguage } from '@/stores/session'

/** What the member can take a column for. */
export const useStockRoles = (): StockRole[] => {
  const isOwner = useIsOwner()
  return STOCK_ROLES.filter((role) => isOwner || role !== 'cost')
}

/** What a stock file needs, and an owner's export. */
const StockImportStart = (): ReactElement => {
  const language = useLanguage()
  const isOwner = useIsOwner()
  const { today } = useFormat()
  const save = useCsvExport(`stock-${today}`, (separator) => call(stockFileApi.export, { query: { separator } }))
  const needed: readonly StockRole[] = NEW_CAR_ROLES
  const optional = useStockRoles().filter((role) => role !== 'ignore' && role !== 'id' && !needed.includes(role))
  const namesOf = (roles: readonly StockRole[]): string =>
    roles.map((role) => STOCK_ROLE_NAMES[role][language]).join(', ')
  return (
    <>
      <Card>
        <Text variant="title">{t('stockFiles.introTitle')}</Text>
        <Text color="muted">{t('stockFiles.intro')}</Text>
      </Card>
      <Card flush>
        <ListRow icon="table" title={t('stockFiles.needed')} subtitle={namesOf(needed)} />
        <ListRow icon="table-plus" title={t('stockFiles.optional')} subtitle={namesOf(optional)} />
      </Card>
      {isOwner && (
        <Section title={t('leadFiles.export')}>
          <Card>
            <Text color="muted">{t('stockFiles.exportHint')}</Text>
            <Button
              small
              variant="secondary"
              icon="file-download-outline"
              label={t('stockFiles.export')}
              onPress={save}
            />
          </Card>
        </Section>
      )}
    </>
  )
}

export default StockImportStart
