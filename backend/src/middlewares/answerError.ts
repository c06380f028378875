import type { ErrorBody } from '@forecourt/contract'
import type { ErrorRequestHandler } from 'express'
import { type Reader, word } from '@/lang/i18n'
import { AppError, invalid } from '@/utils/AppError'
import { logFault } from '@/utils/logger'
import { languageOf } from './identify'

const DATABASE_DOWN = /^Mongo(ose)?(Network|ServerSelection|PoolCleared|NotConnected|TopologyClosed|OperationTimeout|WaitQueueTimeout)/
/** The server's codes for a primary that is stepping down or shutting down. */
const PRIMARY_LOST = new Set([91, 189, 10107, 11600, 11602, 13435, 13436])

const asRefusal = (error: unknown, doing: string): AppError => {
  if (error instanceof AppError) {
    return error
  }
  const { name = '', message = '', status = 500, syscall, code } = error as Partial<Error & { status: number, syscall: string, code: number }>
  if (status === 400) {
    return invalid('path', 'errors.unreadable', { cause: message })
  }
  logFault(doing, error)
  if (DATABASE_DOWN.test(name) || PRIMARY_LOST.has(code ?? 0)) {
    return new AppError(503, 'unavailable', { key: 'errors.database_down' })
  }
  return syscall ? new AppError(503, 'unavailable', { key: 'errors.storage_down' }) : new AppError(500, 'internal', { key: 'errors.internal' })
}

/** Any fault in the API's one error format. What is not a refusal is logged, and its cause is not shown. */
export const describeError = (error: unknown, reader: Reader, doing: string): ErrorBody & { status: number } => {
  const { status, code, wording, particulars: { fields, details } } = asRefusal(error, doing)
  const worded = fields && Object.fromEntries(Object.entries(fields).map(([field, text]) => [field, word(reader, text)]))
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
  response.status(status).type('json').json({ error })
}
