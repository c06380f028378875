import type { RequestHandler } from 'express'
import expressStaticGzip from 'express-static-gzip'

/** How to serve files whose content never changes while their name stays the same. */
export const FOR_GOOD = { immutable: true, maxAge: '1y', index: false, redirect: false }

/**
 * Serves a build, whose files have their content's hash in their names, from the compressed copies
 * that lie beside them.
 */
export const builtFiles = (folder: string): RequestHandler =>
  expressStaticGzip(folder, { enableBrotli: true, orderPreference: ['br'], index: false, serveStatic: FOR_GOOD })
