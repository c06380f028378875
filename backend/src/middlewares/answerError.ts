import type { ErrorBody } from '@forecourt/contract'
import type { ErrorRequestHandler } from 'express'
import { type Reader, word } from '@/lang/i18n'
import { AppError, conflict, invalid } from '@/utils/AppError'
import { logFault } from '@/utils/logger'
import { isOutage } from '@/utils/outage'
import { SecretChangedError } from '@/utils/secrets'
import { languageOf } from './identify'

const asRefusal = (error: unknown, doing: string): AppError => {
  if (error instanceof AppError) {
    return error
  }
  if (error instanceof SecretChangedError) {
    return conflict('secret_changed', 'errors.secret_changed')
  }
  const { message = '', status = 500, syscall } = error as Partial<Error & { status: number; syscall: string }>
  if (status === 400) {
    return invalid('path', 'errors.unreadable', { cause: message })
  }
  logFault(doing, error)
  if (isOutage(error)) {
    return new AppError(503, 'unavailable', { key: 'errors.database_down' })
  }
  // sharp opens files itself, and gives no more than this message.
  const inFiles = syscall || message.startsWith('Input file is missing')
  return inFiles
    ? new AppError(503, 'unavailable', { key: 'errors.storage_down' })
    : new AppError(500, 'internal', { key: 'errors.internal' })
}

/** Any fault in the API's one error format. What is not a refusal is logged, and its cause is not shown. */
export const describeError = (error: unknown, reader: Reader, doing: string): ErrorBody & { status: number } => {
  const {
    status,
    code,
    wording,
    particulars: { fields, details },
  } = asRefusal(error, doing)
  const worded =
    fields && Object.fromEntries(Object.entries(fields).map(([field, text]) => [field, word(reader, text)]))
  return { status, error: { code, message: word(reader, wording), fields: worded, details } }
}

/** The one error middleware. */
export const answerError: ErrorRequestHandler = (fault, request, response, _next) => {
  if (response.headersSent) {
    response.destroy()
    return
  }
  const reader: Reader = response.locals.caller ?? { language: languageOf(request) ?? 'en' }
  const { status, error } = describeError(fault, reader, `${request.method} ${request.route?.path ?? 'page'}`)
  if (request.path.startsWith('/s/')) {
    // A storefront's visitor is reading this in a browser.
    response.status(status).type('text').send(error.message)
  } else {
    response.status(status).type('json').json({ error })
  }
}
