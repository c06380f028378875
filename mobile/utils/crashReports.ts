import type * as Sentry from '@sentry/react-native'
import { SENTRY_DSN } from '@/config/env.config'

let sentry: typeof Sentry | undefined

/** Starts crash reports if a DSN is set. Sentry is loaded only then, and on the web as a file of its own. */
export const startCrashReports = async (): Promise<void> => {
  if (SENTRY_DSN) {
    sentry = await import('@sentry/react-native')
    // Breadcrumbs hold addresses, and so searches for customers and the socket's token.
    sentry.init({ dsn: SENTRY_DSN, maxBreadcrumbs: 0 })
  }
}

/** Reports an error that the app caught but did not expect. */
export const reportCrash = (error: unknown): void => {
  console.error(error)
  sentry?.captureException(error)
}
