import type { Story } from '@forecourt/contract'
import type { Wording } from '@/lang/i18n'
import type { Connection } from './Channel'
import { type BusinessOwned, falseFlag, jobFields, type JobRow, nullString, whole } from './fields'

type FailureCode = NonNullable<Story['error_code']>

/** Why something did not go out. */
export interface Failure {
  error: Wording
  error_code: FailureCode
}

/** The failures that reconnecting a channel mends. */
export const OUTAGES = ['disconnected', 'access_lost', 'plan_locked'] as const satisfies FailureCode[]

/** A row whose job sends it out through a channel: a Story, an ad or a message. */
export interface DeliveryRow extends JobRow, Pick<BusinessOwned, 'business_id'> {
  /** Where its last attempt went, written before sending. Without an `external_id`, nobody knows yet whether it arrived. */
  sent_through: Connection | null
  /** No answer to its last attempt has come, so the provider may still be at work on it. */
  unanswered: boolean
  external_id: string | null
  /** The tries that have failed since it was last set going. */
  tries: number
  error: Wording | null
  error_code: FailureCode | null
  /** Raised by a change that its job must not send past or write over, such as a cancel. */
  revision: number
}

const zero = { type: Number, default: 0 }

export const deliveryFields = {
  ...jobFields,
  sent_through: whole,
  unanswered: falseFlag,
  external_id: nullString,
  tries: zero,
  error: whole,
  error_code: nullString,
  revision: zero,
}

/** The fields of a row that starts its tries anew. */
export const FRESH_START = { tries: 0, error: null, error_code: null } as const
