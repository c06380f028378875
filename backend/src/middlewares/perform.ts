import type { Route } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import type { Call } from '@/controllers/handler'
import * as ReceiptService from '@/services/core/ReceiptService'
import type { Caller } from '@/services/core/scope'
import type { Upload } from '@/services/media/decodePhoto'
import { validate } from './validate'

/** A request before validation, from HTTP or from a socket. */
export interface Input {
  caller?: Caller
  params?: Record<string, string>
  query?: unknown
  body: unknown
  file?: Upload
  fileDigest?: string
  bearer?: string
  address?: string
  language?: Language
  /** The Idempotency-Key. */
  key?: string
}

interface Served {
  route: Route
  handler: (call: Call<Route>) => unknown
  /** The handler does long work outside the transaction, and itself calls `commit` or `commitPart` to write. */
  slow?: true
}

/**
 * Validates a request and runs its handler. A signed-in write runs as one transaction, once for its Idempotency-Key.
 */
export const perform = async (
  { route, handler, slow }: Served,
  { key, fileDigest, ...input }: Input,
): Promise<unknown> => {
  const { caller, params } = input
  const language = caller?.language ?? input.language ?? 'en'
  const query = route.query && validate(route.query, input.query, language)
  const body = route.body && validate(route.body, input.body, language)
  const call = { ...input, query, body } as Call<Route>
  if (!caller || route.method === 'get') {
    return handler(call)
  }

  const idempotency = key ? { key, content: [route.path, params, query, body, fileDigest], about: params?.id } : null
  const commit = <Reply>(work: () => Promise<Reply>): Promise<Reply> =>
    ReceiptService.commitOnce(caller, idempotency, work)
  if (!slow) {
    return commit(async () => handler(call))
  }
  // A header cannot hold a line break, so no client can send a key that equals a part's key.
  const commitPart: ReceiptService.CommitPart = (part, work) =>
    ReceiptService.commitOnce(caller, idempotency && { ...idempotency, key: `${idempotency.key}\n${part}` }, work)
  const earlier = idempotency && (await ReceiptService.earlierReply(caller, idempotency))
  return earlier ? earlier.reply : handler({ ...call, commit, commitPart })
}
