import type { Route } from '@forecourt/contract'
import { nanoid } from 'nanoid'
import { type Answer, call, type Input } from './api'
import { ApiError } from './ApiError'

/** One thing that a user means to do once, however many taps it takes. */
export interface Intention<R extends Route> {
  /** The Idempotency-Key of every try. */
  key: string
  /** The tries that got no answer. The server may have carried out one of them. */
  unanswered: Input<R>[]
}

export interface Fulfilled<R extends Route> {
  answer: Answer<R>
  /** An earlier try with other values had arrived, so the answer is that try's. */
  byEarlierTry: boolean
}

/** An intention that has not been tried yet. */
export const newIntention = <R extends Route>(): Intention<R> => ({ key: nanoid(), unanswered: [] })

const isKeyTaken = (error: unknown): boolean => ApiError.from(error).code === 'key_reused'

/** The server gives a stored answer only for the very request that it answered, so each earlier try is repeated. */
const earlierAnswer = async <R extends Route>(route: R, key: string, tries: Input<R>[]): Promise<Answer<R>> => {
  const [first, ...others] = tries
  try {
    return await call(route, first, { key })
  } catch (error) {
    if (isKeyTaken(error) && others.length > 0) {
      return earlierAnswer(route, key, others)
    }
    throw error
  }
}

/**
 * Makes a POST that takes effect once for its intention, even if its values have changed since a
 * try whose answer was lost.
 */
export const fulfil = async <R extends Route>(
  intention: Intention<R>,
  route: R,
  input: Input<R>,
): Promise<Fulfilled<R>> => {
  const { key, unanswered } = intention
  try {
    return { answer: await call(route, input, { key }), byEarlierTry: false }
  } catch (error) {
    if (isKeyTaken(error) && unanswered.length > 0) {
      return { answer: await earlierAnswer(route, key, unanswered), byEarlierTry: true }
    }
    if (ApiError.from(error).isPassing) {
      unanswered.push(input)
    }
    throw error
  }
}
