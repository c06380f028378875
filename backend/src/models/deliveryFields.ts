import type { Story } from '@forecourt/contract'
import type { Wording } from '@/lang/i18n'
import type { Connection } from './Channel'
import { type BusinessOwned, jobFields, type JobRow, nullString, whole } from './fields'

type FailureCode = NonNullable<Story['error_code']>

/** Why something did not go out. */
export interface Failure {
  error: Wording
  error_code: FailureCode
}

/** The failures that reconnecting a channel mends. */
export const OUTAGES = ['disconnected', 'access_lost', 'plan_locked'] as const satisfies FailureCode[]

/** What is known of the last attempt to send a row, and where it went. docs/developer/delivery.md draws the states. */
export type Attempt =
  /** Recorded before the call. No answer has come, so the provider may still be working on it. */
  | { state: 'unanswered'; through: Connection }
  /** The provider answered without confirming it. Providers report errors for posts that did go live. */
  | { state: 'unconfirmed'; through: Connection }
  /** The row comes from a backup, and may have been sent after that backup was made. */
  | { state: 'from_backup'; through: null }
  /** A member was asked to post it. */
  | { state: 'by_hand'; through: Connection }
  /** It is up. Only an ad stays in this state, because its updates and its removal go to the same place. */
  | { state: 'live'; through: Connection }

/** A row whose job sends it out through a channel: a Story, an ad or a message. */
export interface DeliveryRow extends JobRow, Pick<BusinessOwned, 'business_id'> {
  /** Null before the first attempt, and once nothing more will be asked of the provider. */
  attempt: Attempt | null
  /** The provider's id for it. */
  external_id: string | null
  /** How many tries have failed since it was last enqueued. */
  tries: number
  error: Wording | null
  error_code: FailureCode | null
  /** Raised by a cancel, a move or the like. A job that read an older revision neither sends nor writes. */
  revision: number
}

const zero = { type: Number, default: 0 }

export const deliveryFields = {
  ...jobFields,
  attempt: whole,
  external_id: nullString,
  tries: zero,
  error: whole,
  error_code: nullString,
  revision: zero,
}

/** The fields of a row that has all its tries ahead of it. */
export const FRESH_START = { tries: 0, error: null, error_code: null } as const
