import type { BodyInput, ErrorBody, QueryInput, ResponseOf, Route, Store } from '@forecourt/contract'
import { word } from '@/lang/i18n'
import pages from '@/lang/pages'

const TIMEOUT_MS = 20_000
const UPLOAD_TIMEOUT_MS = 180_000

/** A refusal, or a request that did not get through (status 0). Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly details?: Record<string, unknown>,
  ) {
    super(message)
  }

  /** Whether the same request may work in a moment. A lasting limit, such as a day's, is a refusal to show. */
  get isPassing(): boolean {
    return this.status === 0 || (this.status === 429 && !this.details?.lasting) || this.status >= 500
  }
}

interface Input<R extends Route> {
  id?: string
  query?: QueryInput<R>
  body?: BodyInput<R> | FormData
  token?: string
}

/**
 * Calls a public route of the contract.
 * It needs only the method and path, so a caller can leave the schemas out of its bundle.
 */
export const call = async <R extends Route>(
  store: Store,
  route: Pick<R, 'method' | 'path'>,
  { id = '', query, body, token }: Input<R> = {},
): Promise<ResponseOf<R>> => {
  const path = route.path.replace('{slug}', store.slug).replace('{id}', encodeURIComponent(id))
  const given = Object.entries(query ?? {}).filter(([, value]) => value)
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString()
  const isUpload = body instanceof FormData
  const unreachable = (): never => {
    throw new ApiError(0, 'unreachable', word(store.language, pages.unreachable))
  }
  const response = await fetch(search ? `${path}?${search}` : path, {
    method: route.method,
    headers: {
      'Accept-Language': store.language,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && !isUpload && { 'Content-Type': 'application/json' }),
    },
    body: isUpload ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
  }).catch(unreachable)
  const answer = await response.json().catch(response.ok ? unreachable : () => null)
  if (response.ok) {
    return answer
  }
  // A proxy answers with a page of its own while the server is down.
  const refusal = (answer as Partial<ErrorBody> | null)?.error
  throw refusal
    ? new ApiError(response.status, refusal.code, refusal.message, refusal.fields, refusal.details)
    : new ApiError(response.status, 'unavailable', word(store.language, pages.unavailable))
}
