import { type ReactElement, useEffect } from 'react'
import { EmptyState, Spinner } from '@/components/kit'
import { t } from '@/lang/i18n'
import { http } from '@/services/http'
import { toastError } from '@/utils/toast'
import AnyScreen from '../AnyScreen'
import type { ScreenName } from '../types'
import { fetchScreen, useScripts } from './scripts'

/**
 * After a release the old script is gone, and a reload gets the new one. Offline, a reload might show no app at all.
 */
const reload = (): Promise<void> => http.head(window.location.href).then(() => window.location.reload(), toastError)

/** Fetches a screen's script, and shows in its place meanwhile. */
const Fetching = ({ screen }: { screen: ScreenName }): ReactElement => {
  const failed = useScripts((scripts) => scripts.failed)
  useEffect(() => void fetchScreen(screen), [screen])

  return failed ? (
    <AnyScreen title={t('common.loadFailed')}>
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    </AnyScreen>
  ) : (
    <AnyScreen title={t('common.loading')}>
      <Spinner />
    </AnyScreen>
  )
}

export default Fetching
