import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { settings } from '@/config/env.config'

/** helmet's headers, for a server that may be reached over plain http, and by another name than its public one. */
export const securityHeaders = (): RequestHandler => {
  const ours = ["'self'", settings.PUBLIC_URL]
  const secure = settings.PUBLIC_URL.startsWith('https:')
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: [...ours, 'data:', 'blob:'],
        connectSrc: [...ours, 'data:', 'blob:'],
        frameSrc: [...ours, 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    // Providers and link previews load our pictures.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
  })
}
