import { NEW_CAR_ROLES, STOCK_ROLE_NAMES, STOCK_ROLES, stockFileApi, type StockRole } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, ListRow, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import ExportSection from '@/screens/import/ExportSection'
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
        <ExportSection
          subject="stock"
          hint={t('stockFiles.exportHint')}
          label={t('stockFiles.export')}
          download={(separator) => call(stockFileApi.export, { query: { separator } })}
        />
      )}
    </>
  )
}

export default StockImportStart
