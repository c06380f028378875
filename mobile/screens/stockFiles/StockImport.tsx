import {
  type CarSample,
  leadApi,
  namesCars,
  STOCK_ROLE_NAMES,
  stockFileApi,
  type StockRole,
  vehicleApi,
} from '@forecourt/contract'
import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ImportKind } from '@/screens/import/importKind'
import ImportScreen from '@/screens/import/ImportScreen'
import { upload } from '@/services/api'
import { useLanguage } from '@/stores/session'
import StockImportStart, { useStockRoles } from './StockImportStart'

/** Imports cars from a CSV file; an owner also exports from here. */
const StockImport = (): ReactElement => {
  const language = useLanguage()
  const roles = useStockRoles()
  const cars: ImportKind<StockRole, CarSample, null> = {
    send: (file, options) => upload(stockFileApi.import, file, options),
    refreshes: [vehicleApi, leadApi],
    roles: () => roles.map((value) => ({ value, label: STOCK_ROLE_NAMES[value][language] })),
    singleRoles: roles,
    missing: (chosen) => (namesCars(chosen) ? undefined : t('stockFiles.needsCarColumn')),
  }
  return (
    <ImportScreen
      kind={cars}
      title={t('stockFiles.title')}
      renderStart={() => <StockImportStart />}
      effects={t('stockFiles.effects')}
      choice={null}
      describe={({ title, details }) => ({ title, lines: details })}
      done={{ label: t('stockFiles.seeStock'), onPress: () => openTab('Stock') }}
    />
  )
}

export default StockImport
