import { nextRetryAt } from '@forecourt/rules'
import type { ChannelFault, Live } from '@/channels'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow, Connection } from '@/models/Channel'
import { type Attempt, type DeliveryRow, type Failure, FRESH_START } from '@/models/deliveryFields'
import { now } from '@/utils/clock'
import type { Recheck } from './attempts'
import * as ChannelService from './ChannelService'
import { loseAccess } from './channelWrites'

interface Done {
  kind: 'done'
  change: Partial<DeliveryRow>
}

/** A try that did not work: another one follows, or the row fails. */
export type Setback =
  | { kind: 'retry'; change: { tries: number; error: Wording; run_at: Date; attempt?: Attempt } }
  | { kind: 'failed'; change: Failure & Recheck }

/** What came of a try. The row's job writes `change`, together with the row's own state. */
export type Outcome =
  | Done
  | { kind: 'by_hand'; change: Partial<DeliveryRow> }
  | Setback
  /** The job has nothing to write, as when the row was cancelled before anything was sent. */
  | { kind: 'nothing' }

const FINISHED = { ...FRESH_START, run_at: null }

/** Why a row fails when its own job keeps throwing. The error itself is in the log and in `job_fault`. */
export const SERVER_FAULT: Failure = { error: { key: 'channels.server_fault' }, error_code: 'server_fault' }

export const NOTHING: Outcome = { kind: 'nothing' }

export const BY_HAND: Outcome = { kind: 'by_hand', change: FINISHED }

export const TAKEN_DOWN: Outcome = { kind: 'done', change: { ...FINISHED, attempt: null } }

export const wentLive = ({ external_id }: Live, through: Connection | null): Done => ({
  kind: 'done',
  change: { ...FINISHED, external_id, attempt: through && { state: 'live', through } },
})

export const failed = (failure: Failure, recheck: Recheck = { run_at: null }): Setback => ({
  kind: 'failed',
  change: { ...failure, ...recheck },
})

/** What follows a fault. A denial also puts the channel in error. */
export const setbackFor = async (
  row: DeliveryRow,
  channel: ChannelRow,
  through: Connection,
  { type, reason }: ChannelFault,
): Promise<Setback> => {
  if (type === 'refused' || type === 'unsupported') {
    return failed({ error: reason, error_code: 'refused' })
  }
  const channelInError = type === 'denied' && (await loseAccess(channel, through, reason))
  if (channelInError) {
    return failed(ChannelService.outageOf(channelInError))
  }
  const tries = row.tries + 1
  const run_at = nextRetryAt(tries, now())
  return run_at
    ? { kind: 'retry', change: { tries, error: reason, run_at } }
    : failed({ error: reason, error_code: 'unreachable' })
}
