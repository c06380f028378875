import { after, MINUTE, nextRetryAt } from '@forecourt/rules'
import {
  capabilitiesOf,
  type ChannelFault,
  driverOf,
  type Live,
  type NotLive,
  orFault,
  type Resource,
  samePlace,
} from '@/channels'
import type { ChannelRow, Connection } from '@/models/Channel'
import type { Attempt, DeliveryRow } from '@/models/deliveryFields'
import { stillLeased } from '@/models/fields'
import { now } from '@/utils/clock'

/** How long a provider gets to finish an unanswered attempt before its "not live" is believed. */
const TIME_TO_FINISH = MINUTE

const UNCONFIRMED_STATES: Attempt['state'][] = ['unanswered', 'unconfirmed', 'from_backup']

/** What a provider said of an attempt. `not_asked`: there is no unconfirmed attempt, or no provider to ask. */
export type Answer = Live | NotLive | ChannelFault | { kind: 'not_asked' }

/** When a stopped row next asks about its attempt; never, if `run_at` is null. */
export type Recheck = Pick<DeliveryRow, 'run_at'> & Partial<Pick<DeliveryRow, 'tries' | 'attempt'>>

/** Whether a row may or may not have gone out. */
export const isUnconfirmed = ({ attempt }: DeliveryRow): boolean =>
  attempt !== null && UNCONFIRMED_STATES.includes(attempt.state)

/** Matches the rows for which `isUnconfirmed` holds. */
export const UNCONFIRMED = { 'attempt.state': { $in: UNCONFIRMED_STATES } }

/** Matches a row only if it has not changed since its job read it. */
export const unchanged = (row: DeliveryRow): { _id: string; lease: string | null; revision: number } => ({
  ...stillLeased(row),
  revision: row.revision,
})

/**
 * The connection to the provider that an attempt was sent to.
 * If the channel still uses that provider, this is the channel's connection, whose secret may be newer.
 */
export const connectionTo = ({ through }: Attempt, { connection }: ChannelRow): Connection | null =>
  !through || (connection && samePlace(through, connection)) ? connection : through

/**
 * Asks whether an unconfirmed attempt went live.
 * It asks the provider that the attempt was sent to, even if the channel now uses another.
 */
export const ask = async (row: DeliveryRow, channel: ChannelRow, resource: Resource): Promise<Answer> => {
  const provider = row.attempt && connectionTo(row.attempt, channel)
  if (!isUnconfirmed(row) || !provider || !capabilitiesOf(provider).callsProvider) {
    return { kind: 'not_asked' }
  }
  return orFault(driverOf(provider).find(resource, row._id))
}

/**
 * When to ask the provider again. After a temporary fault, it waits as a send does.
 * "Not live" is checked once more if the attempt got no answer, since the provider may still be working on it.
 */
export const nextRecheck = (
  { attempt, tries }: Pick<DeliveryRow, 'attempt' | 'tries'>,
  answer: Exclude<Answer, Live>,
): Recheck => {
  if (answer.kind === 'fault') {
    return { tries: tries + 1, run_at: answer.type === 'passing' ? nextRetryAt(tries + 1, now()) : null }
  }
  if (attempt?.state === 'unanswered') {
    return { attempt: { ...attempt, state: 'unconfirmed' }, run_at: after(now(), TIME_TO_FINISH) }
  }
  return { run_at: null }
}
