import type { Key, Values, Wording } from '@/lang/i18n'

interface Particulars {
  /** A text is already in the caller's language. */
  fields?: Record<string, Wording | string>
  details?: Record<string, unknown>
}

/** A refusal, which the error middleware words in the caller's language. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly particulars: Particulars = {},
  ) {
    super(code)
  }
}

/** 401. */
export const unauthorized = (key: Key = 'errors.unauthorized'): AppError => new AppError(401, 'unauthorized', { key })

/** 403. */
export const forbidden = (code: 'not_assigned' | 'owner_only' | 'plan_locked'): AppError =>
  new AppError(403, code, { key: `errors.${code}` })

/** 404, also for another business's record. */
export const notFound = (): AppError => new AppError(404, 'not_found', { key: 'errors.not_found' })

/** 409. */
export const conflict = (code: string, key: Key, values?: Values, particulars?: Particulars): AppError =>
  new AppError(409, code, { key, values }, particulars)

/** 413. */
export const tooLarge = (key: Key, values?: Values): AppError => new AppError(413, 'too_large', { key, values })

/** 422, naming the field. */
export const invalid = (field: string, key: Key, values?: Values, code = 'invalid'): AppError =>
  new AppError(422, code, { key, values }, { fields: { [field]: { key, values } } })

/** The record, or 404 when there is none. */
export const found = <Row>(row: Row | null | undefined): Row => {
  if (row === null || row === undefined) {
    throw notFound()
  }
  return row
}

/** Refuses, with 409 `stale`, an action whose caller saw another state than the present one. */
export const requireAsSeen = <State>(expected: State | undefined, present: State): void => {
  if (expected !== undefined && expected !== present) {
    throw conflict('stale', 'errors.stale', {}, { details: { present } })
  }
}
