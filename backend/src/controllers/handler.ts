import type { BodyOf, ParamsOf, QueryOf, ResponseOf, Route } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import type { CommitPart } from '@/services/core/ReceiptService'
import type { Caller } from '@/services/core/scope'
import type { Upload } from '@/services/media/decodePhoto'
import type Payload from '@/utils/Payload'

/** A request, validated by its route's schemas. */
export interface Call<R extends Route> {
  caller: R['access'] extends 'public' ? undefined : Caller
  params: ParamsOf<R>
  query: QueryOf<R>
  body: BodyOf<R>
  /** On disk until the answer has been sent. */
  file: R extends { upload: true } ? Upload : undefined
  /** The Bearer token, or '', for public routes that check one of their own. */
  bearer: string
  /** The network address that the request came from, for limits. */
  address: string
  /** What Accept-Language asks for, if it is one of ours. */
  language: Language | undefined
  /** For a `slow` endpoint: runs its write in a transaction, once for its Idempotency-Key. */
  commit: (work: () => Promise<ResponseOf<R>>) => Promise<ResponseOf<R>>
  /**
   * For a `slow` endpoint whose write is too long for one transaction: a repeat goes on from the
   * first part that did not commit.
   */
  commitPart: CommitPart
}

type Answer<R extends Route> = R extends { response: unknown }
  ? ResponseOf<R> | Payload
  : R extends { produces: string }
    ? Payload
    : unknown

export type Handler<R extends Route> = (call: Call<R>) => Answer<R> | Promise<Answer<R>>
