import {
  type BodyInput,
  type ParamsOf,
  pathOf,
  type QueryInput,
  type ResponseOf,
  type Route,
} from '@forecourt/contract'
import { MINUTE } from '@forecourt/rules'
import type { AxiosRequestConfig } from 'axios'
import { nanoid } from 'nanoid'
import { FILE_TIMEOUT, REQUEST_TIMEOUT, WRITE_TIMEOUT } from '@/config/env.config'
import { currentMemberId } from '@/stores/session'
import { ApiError } from './ApiError'
import { http } from './http'
import * as TokenService from './TokenService'

/** A part of a request, which may be left out when all of it may. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : object extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>

/** What a route takes: `params` for its path, `query` and `body`. */
export type Input<R extends Route> = Part<'params', ParamsOf<R>> &
  Part<'query', QueryInput<R>> &
  Part<'body', BodyInput<R>>

/** What a route answers: its record, or the text of the file that it produces. */
export type Answer<R extends Route> = R extends { produces: string } ? string : ResponseOf<R>

export interface AnyInput {
  params?: Record<string, string>
  query?: Record<string, unknown>
  body?: unknown
}

interface CallOptions {
  /** An Idempotency-Key of the caller's own, such as an outbox entry's id. */
  key?: string
  signal?: AbortSignal
}

/** A file on the phone, or a Blob in a browser. */
export type UploadFile = { uri: string; name: string; type: string } | Blob

const KEY_LIFETIME = 10 * MINUTE

/**
 * The Idempotency-Keys of writes that got no answer, by request. The same request reuses its key, so it happens once.
 */
const unsettled = new Map<string, { key: string; until: number }>()

const timeoutOf = (route: Route): number => {
  if (route.produces || route.upload) {
    return FILE_TIMEOUT
  }
  return route.method === 'get' ? REQUEST_TIMEOUT : WRITE_TIMEOUT
}

const send = async <R extends Route>(
  route: R,
  { params, query, body }: AnyInput,
  key?: string,
  config?: AxiosRequestConfig,
): Promise<Answer<R>> => {
  const request = (token?: string): Promise<Answer<R>> =>
    http
      .request<Answer<R>>({
        method: route.method,
        url: pathOf<Route>(route, params),
        params: query,
        data: body ?? (route.body ? {} : undefined),
        responseType: route.produces ? 'text' : 'json',
        timeout: timeoutOf(route),
        headers: token ? { Authorization: `Bearer ${token}`, 'Idempotency-Key': key } : {},
        ...config,
      })
      .then(
        ({ data }) => data,
        (error) => Promise.reject(ApiError.from(error)),
      )

  if (route.access === 'public') {
    return request()
  }
  const memberId = currentMemberId()
  const asMember = async (token: string): Promise<Answer<R>> => {
    TokenService.requireMember(memberId)
    // An answer that comes after a sign-out must neither enter the next member's cache nor end their sign-in.
    return request(token).finally(() => TokenService.requireMember(memberId))
  }
  const token = await TokenService.accessToken()
  return asMember(token).catch(async (error: ApiError) => {
    if (error.status !== 401) {
      throw error
    }
    TokenService.requireMember(memberId)
    return asMember(await TokenService.accessToken(token)).catch(async (again: ApiError) => {
      if (again.status === 401 && memberId === currentMemberId()) {
        await TokenService.end({ expired: true })
      }
      throw again
    })
  })
}

/** Calls a route of the contract. It fails with an `ApiError`. */
export const call = async <R extends Route>(
  route: R,
  input?: Input<R>,
  { key, signal }: CallOptions = {},
): Promise<Answer<R>> => {
  const parts = (input ?? {}) as AnyInput
  if (route.method !== 'post' || route.access === 'public' || key) {
    return send(route, parts, key, { signal })
  }
  const request = JSON.stringify([route.path, parts])
  const earlier = unsettled.get(request)
  const attempt = earlier && earlier.until > Date.now() ? earlier : { key: nanoid(), until: Date.now() + KEY_LIFETIME }
  unsettled.set(request, attempt)
  try {
    const answer = await send(route, parts, attempt.key, { signal })
    unsettled.delete(request)
    return answer
  } catch (error) {
    if (!ApiError.from(error).isPassing) {
      unsettled.delete(request)
    }
    throw error
  }
}

/** Sends a file to a multipart route. `onProgress` hears a share from 0 to 1. */
export const upload = <R extends Route & { upload: true }>(
  route: R,
  file: UploadFile,
  {
    query,
    key,
    signal,
    onProgress,
  }: CallOptions & { query?: QueryInput<R>; onProgress?: (share: number) => void } = {},
): Promise<Answer<R>> => {
  const body = new FormData()
  if ('uri' in file) {
    // React Native percent-encodes a file's name, and leaves a field as it is.
    body.append('file_name', file.name)
  }
  // React Native's FormData takes a file's address where a browser's takes its bytes.
  body.append('file', file as Blob)
  return send(route, { query, body } as AnyInput, key, {
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  })
}
