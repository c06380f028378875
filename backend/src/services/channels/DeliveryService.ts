import { nextRetryAt } from '@forecourt/rules'
import type { Model } from 'mongoose'
import { BY_HAND, ChannelFault, driverOf, orFault, type Parcels, samePlace, type Shelf } from '@/channels'
import { stillLeased } from '@/jobs/runner'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow, Connection } from '@/models/Channel'
import { type DeliveryRow, type FailureCode, FRESH_START } from '@/models/deliveryFields'
import { now } from '@/utils/clock'
import * as ChannelService from './ChannelService'
import { loseAccess } from './channelWrites'

/** What came of a try. `progress` is what the row's job then writes, beside its own state. */
export type Outcome =
  | { kind: 'done', progress: Partial<DeliveryRow> }
  | { kind: 'by_hand', progress: Partial<DeliveryRow> }
  | { kind: 'retry', progress: { tries: number, error: Wording, run_at: Date } }
  | { kind: 'failed', progress: { error: Wording, error_code: FailureCode, run_at: null } }
    /** The row changed before anything was sent. Write nothing: the change has set its next job. */
  | { kind: 'overtaken' }

export interface Delivery<Row, Name extends Shelf> {
  model: Model<Row>
  row: Row
  channel: ChannelRow
  shelf: Name
  /** Called just before sending, so that nothing stale goes out. `marks` are written with the record of the attempt. */
  prepare: (through: Connection) => Promise<{ parcel: Parcels[Name], marks?: Partial<Row> }>
}

/** Matches a row only while nothing has overtaken the job that read it. */
export const unchanged = (row: DeliveryRow): { _id: string, lease: string | null, edition: number } => ({ ...stillLeased(row), edition: row.edition })

/** Whether a row's last attempt may or may not have arrived. */
export const inDoubt = (row: DeliveryRow): boolean => row.sent_through?.mode === 'connector' && !row.external_id

/** The way to where a row was sent: by the channel's newer secret, if it still leads there. */
const wayBack = (sent: Connection, { connection }: ChannelRow): Connection => (connection && samePlace(sent, connection) ? connection : sent)

/** Asks the provider that an attempt went to, even if the channel has left it since. Gives its id if it is live, else null. */
export const ask = async (row: DeliveryRow, channel: ChannelRow, shelf: Shelf): Promise<string | null | ChannelFault> =>
  (row.sent_through && inDoubt(row) ? orFault(driverOf(wayBack(row.sent_through, channel)).find(shelf, row._id)) : null)

const done = (external_id: string | null): Outcome => ({ kind: 'done', progress: { ...FRESH_START, external_id, run_at: null } })
const byHand = (): Outcome => ({ kind: 'by_hand', progress: { ...FRESH_START, run_at: null } })
const failed = (failure: { error: Wording, error_code: FailureCode }): Outcome => ({ kind: 'failed', progress: { ...failure, run_at: null } })

const setback = async (row: DeliveryRow, channel: ChannelRow, through: Connection, { kind, reason }: ChannelFault): Promise<Outcome> => {
  const inError = kind === 'denied' && await loseAccess(channel, through, reason)
  if (inError) {
    return failed(ChannelService.outageOf(inError))
  }
  const run_at = kind === 'refused' ? null : nextRetryAt(row.tries + 1, now())
  return run_at
    ? { kind: 'retry', progress: { tries: row.tries + 1, error: reason, run_at } }
    : failed({ error: reason, error_code: kind === 'refused' ? 'refused' : 'unreachable' })
}

/** Settles the doubt about an earlier attempt. Null means that it is safe to send. */
const settleDoubt = async (row: DeliveryRow, channel: ChannelRow, shelf: Shelf): Promise<Outcome | null> => {
  let answer = await ask(row, channel, shelf)
  if (!(answer instanceof ChannelFault) || !row.sent_through) {
    return typeof answer === 'string' ? done(answer) : null
  }
  let through = wayBack(row.sent_through, channel)
  // A provider that the channel has left may never answer again. Once that is plain, its successor speaks for it.
  if (channel.connection && through !== channel.connection && (answer.kind !== 'passing' || !nextRetryAt(row.tries + 1, now()))) {
    through = channel.connection
    answer = await orFault(driverOf(through).find(shelf, row._id))
  }
  if (answer instanceof ChannelFault) {
    return setback(row, channel, through, answer)
  }
  return answer === null ? null : done(answer)
}

/**
 * One try at sending a Story, an ad or a message, from its job. Never twice: the attempt is recorded before it is sent,
 * and after one whose outcome is unknown the provider is asked first. A row that is known to be live is sent again as an update.
 */
export const deliver = async <Row extends DeliveryRow, Name extends Shelf>({ model, row, channel, shelf, prepare }: Delivery<Row, Name>): Promise<Outcome> => {
  const settled = await settleDoubt(row, channel, shelf)
  if (settled) {
    return settled
  }
  if (channel.state !== 'connected' || !channel.connection) {
    return failed(ChannelService.outageOf(channel))
  }
  const through = row.external_id && row.sent_through ? wayBack(row.sent_through, channel) : channel.connection
  const { parcel, marks } = await prepare(through)
  const { matchedCount } = await (model as unknown as Model<DeliveryRow>).updateOne(unchanged(row), { ...marks, sent_through: through })
  if (matchedCount === 0) {
    return { kind: 'overtaken' }
  }

  const answer = await orFault(driverOf(through).send(shelf, row._id, parcel))
  if (!(answer instanceof ChannelFault)) {
    return answer === BY_HAND ? byHand() : done(answer)
  }
  const outcome = await setback(row, channel, through, answer)
  const lastWord = outcome.kind === 'failed' && answer.kind !== 'denied' && await ask({ ...row, sent_through: through }, channel, shelf)
  return typeof lastWord === 'string' ? done(lastWord) : outcome
}

/** One try at taking an ad down from where it was sent, by the same rule of retries. */
export const withdraw = async (row: DeliveryRow, channel: ChannelRow): Promise<Outcome> => {
  if (!row.sent_through) {
    return done(null)
  }
  const through = wayBack(row.sent_through, channel)
  const answer = await orFault(driverOf(through).remove(row._id))
  if (answer instanceof ChannelFault) {
    return setback(row, channel, through, answer)
  }
  return answer === BY_HAND ? byHand() : done(row.external_id)
}
