import type { Request } from 'express'

/** Whether a request may be answered with bytes that were compressed beforehand. */
export const takesGzip = (request: Request): boolean => request.acceptsEncodings('gzip') === 'gzip'
