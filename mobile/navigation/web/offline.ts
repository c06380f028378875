import { HOUR } from '@forecourt/rules'
import { BASE_PATH } from '@/config/env.config'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/**
 * The app never reloads by itself, since someone may be typing. Without this offer, the next start has the new release.
 */
const offerReload = (): void =>
  toast(t('common.newRelease'), { label: t('common.reload'), onPress: () => window.location.reload() })

/** Starts the service worker, which keeps the app's files so that it opens offline, and fetches each new release. */
export const keepForOffline = async (): Promise<void> => {
  // Browsers have service workers only on https and localhost, and the dev server builds none.
  if (!('serviceWorker' in navigator) || !BASE_PATH) {
    return
  }
  const workers = navigator.serviceWorker
  let isControlled = Boolean(workers.controller)
  workers.addEventListener('controllerchange', () => {
    if (isControlled) {
      offerReload()
    }
    isControlled = true
  })

  // Both calls fail offline, and the app works on without them.
  const worker = await workers.register(`${BASE_PATH}/sw.js`, { scope: BASE_PATH }).catch(() => undefined)
  const lookForRelease = (): void => void worker?.update().catch(() => {})
  setInterval(lookForRelease, HOUR)
  window.document.addEventListener('visibilitychange', lookForRelease)
}
