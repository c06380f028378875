import { after, MINUTE, nextRetryAt } from '@forecourt/rules'
import { type ChannelFault, driverOf, orFault, samePlace, type Resource } from '@/channels'
import type { ChannelRow, Connection } from '@/models/Channel'
import type { DeliveryRow } from '@/models/deliveryFields'
import { now } from '@/utils/clock'

/** A provider that never answered may still be at work on the post, so its "not live" is put to it once more after this. */
const SECOND_LOOK = MINUTE

/** When a row that is no longer being sent next asks about its last attempt. */
export type Recheck = Partial<Pick<DeliveryRow, 'tries' | 'unanswered'>> & Pick<DeliveryRow, 'run_at'>

/** Whether a row's last attempt may or may not have arrived. */
export const isUnconfirmed = (row: DeliveryRow): boolean => row.sent_through?.mode === 'connector' && !row.external_id

/** Matches the rows that `isUnconfirmed` holds for. */
export const UNCONFIRMED = { 'sent_through.mode': 'connector', external_id: null } as const

/** The way to where a row was sent: by the channel's newer secret, if it still leads there. */
export const connectionTo = (sent: Connection, { connection }: ChannelRow): Connection =>
  connection && samePlace(sent, connection) ? connection : sent

/** Asks the provider that an attempt went to, even if the channel has left it since. Gives its id if it is live, else null. */
export const ask = async (
  row: DeliveryRow,
  channel: ChannelRow,
  resource: Resource,
): Promise<string | null | ChannelFault> =>
  row.sent_through && isUnconfirmed(row)
    ? orFault(driverOf(connectionTo(row.sent_through, channel)).find(resource, row._id))
    : null

/** The next look after an answer other than "live": by the rule of retries after a fault, and otherwise at most one more. */
export const nextRecheck = (row: DeliveryRow, answer: null | ChannelFault): Recheck =>
  answer
    ? { tries: row.tries + 1, run_at: answer.kind === 'passing' ? nextRetryAt(row.tries + 1, now()) : null }
    : { unanswered: false, run_at: isUnconfirmed(row) && row.unanswered ? after(now(), SECOND_LOOK) : null }
