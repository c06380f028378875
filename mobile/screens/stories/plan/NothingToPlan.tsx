import { vehicleApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { EmptyState, Spinner } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'

/** Says why a plan is empty. A stock that came from a spreadsheet has no photos, and another week would not help it. */
const NothingToPlan = ({ onFillNext }: { onFillNext: () => void }): ReactElement => {
  const withPhotos = useRead(vehicleApi.list, { query: { status: 'in_stock', has_photos: 'true', limit: 1 } })
  if (withPhotos.isLoading) {
    return <Spinner />
  }
  if (withPhotos.data?.items.length === 0) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('planning.noPhotos')}
        message={t('planning.noPhotosWhy')}
        action={{ label: t('stockFiles.seeStock'), onPress: () => openTab('Stock') }}
      />
    )
  }
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={t('planning.nothingToAdd')}
      message={t('planning.nothingToAddWhy')}
      action={{ label: t('planning.fillNext'), onPress: onFillNext }}
    />
  )
}

export default NothingToPlan
