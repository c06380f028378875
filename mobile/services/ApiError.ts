import { type ErrorBody, errorSchema } from '@forecourt/contract'
import { AxiosError, isAxiosError } from 'axios'
import { t } from '@/lang/i18n'

/** Why a call failed, with a message fit to show. */
export class ApiError extends Error {
  readonly code: string
  /** 0 when no answer came. */
  readonly status: number
  readonly fields?: Record<string, string>
  readonly details?: Record<string, unknown>

  constructor({ code, message, fields, details }: ErrorBody['error'], status = 0) {
    super(message)
    this.code = code
    this.status = status
    this.fields = fields
    this.details = details
  }

  /** Puts whatever was thrown into this form. */
  static from(error: unknown): ApiError {
    if (error instanceof ApiError) {
      return error
    }
    if (!isAxiosError(error)) {
      return new ApiError({ code: 'unexpected', message: t('common.unexpected') })
    }
    if (error.code === AxiosError.ETIMEDOUT) {
      return ApiError.timedOut()
    }
    if (!error.response) {
      return new ApiError({ code: 'offline', message: t('common.needsConnection') })
    }
    const { status, data } = error.response
    return new ApiError(
      errorSchema.safeParse(data).data?.error ?? { code: 'bad_answer', message: t('common.badAnswer', { status }) },
      status,
    )
  }

  /** The request was given up after waiting too long. */
  static timedOut(): ApiError {
    return new ApiError({ code: 'timeout', message: t('common.timedOut') })
  }

  /** No answer came, for want of a network or in time. `message` says which. */
  get isOffline(): boolean {
    return this.code === 'offline' || this.code === 'timeout'
  }

  /** The record is not there, or no longer the caller's to see. */
  get isGone(): boolean {
    return this.status === 403 || this.status === 404
  }

  /** Nothing was wrong with the request itself, so the same one may work later. */
  get isPassing(): boolean {
    return this.isOffline || this.status >= 500 || [401, 408, 429].includes(this.status)
  }
}
