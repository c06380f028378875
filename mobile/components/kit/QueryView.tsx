import type { ReactElement, ReactNode } from 'react'
import { t } from '@/lang/i18n'
import { ApiError } from '@/services/ApiError'
import Banner from './Banner'
import EmptyState from './EmptyState'
import Spinner from './Spinner'

interface Props<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch: () => unknown }
  /** Left out where the answer is drawn by something else. */
  children?: (data: Data) => ReactNode
}

/** Draws a read's answer, or says why there is none: loading, offline, not yours, or failed. */
const QueryView = <Data = unknown,>({
  query: { data, error: thrown, refetch },
  children,
}: Props<Data>): ReactElement => {
  // A fault of the app's own is put in words too.
  const error = thrown && ApiError.from(thrown)
  const retry = { label: t('common.retry'), onPress: () => refetch() }
  if (data !== undefined) {
    return (
      <>
        {error && !error.isOffline && (
          <Banner tone="warning" message={t('common.notUpdated', { reason: error.message })} action={retry} />
        )}
        {children?.(data)}
      </>
    )
  }
  if (!error) {
    return <Spinner />
  }
  if (error.isGone) {
    return <EmptyState icon={error.status === 403 ? 'lock-outline' : 'file-question-outline'} title={error.message} />
  }
  return error.isOffline ? (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={t('common.offlineEmpty')}
      action={retry}
    />
  ) : (
    <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} message={error.message} action={retry} />
  )
}

export default QueryView
