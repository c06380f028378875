import { nextRetryAt } from '@forecourt/rules'
import type { Model } from 'mongoose'
import { BY_HAND, ChannelFault, type Driver, driverOf, orFault, type Bodies, type Resource } from '@/channels'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow, Connection } from '@/models/Channel'
import { type DeliveryRow, type Failure, FRESH_START } from '@/models/deliveryFields'
import { stillLeased } from '@/models/fields'
import { now } from '@/utils/clock'
import * as ChannelService from './ChannelService'
import { loseAccess } from './channelWrites'
import { ask, type Recheck, nextRecheck, connectionTo } from './attempts'

type Setback =
  | { kind: 'retry'; progress: { tries: number; error: Wording; run_at: Date; unanswered?: boolean } }
  | { kind: 'failed'; progress: Failure & Recheck }

/** What came of a try. `progress` is what the row's job then writes, beside its own state. */
export type Outcome =
  | { kind: 'done'; progress: Partial<DeliveryRow> }
  | { kind: 'by_hand'; progress: Partial<DeliveryRow> }
  | Setback
  /** Write nothing: the row's next job is set already, as by a change that came before anything was sent. */
  | { kind: 'nothing' }

export interface Delivery<Row, Name extends Resource> {
  model: Model<Row>
  row: Row
  channel: ChannelRow
  resource: Name
  /** Called just before sending, so that nothing stale goes out. `marks` are written with the record of the attempt. */
  prepare: (through: Connection) => Promise<{ parcel: Bodies[Name]; marks?: Partial<Row> }>
}

/** Matches a row only while nothing has overtaken the job that read it. */
export const unchanged = (row: DeliveryRow): { _id: string; lease: string | null; revision: number } => ({
  ...stillLeased(row),
  revision: row.revision,
})

const done = (external_id: string | null, sent_through: Connection | null): Outcome => ({
  kind: 'done',
  progress: { ...FRESH_START, external_id, sent_through, run_at: null },
})
const byHand = (): Outcome => ({ kind: 'by_hand', progress: { ...FRESH_START, run_at: null } })
const failed = (failure: Failure): Setback => ({ kind: 'failed', progress: { ...failure, run_at: null } })

const setback = async (
  row: DeliveryRow,
  channel: ChannelRow,
  through: Connection,
  { kind, reason }: ChannelFault,
): Promise<Setback> => {
  const inError = kind === 'denied' && (await loseAccess(channel, through, reason))
  if (inError) {
    return failed(ChannelService.outageOf(inError))
  }
  const final = kind === 'refused' || kind === 'unsupported'
  const run_at = final ? null : nextRetryAt(row.tries + 1, now())
  return run_at
    ? { kind: 'retry', progress: { tries: row.tries + 1, error: reason, run_at } }
    : failed({ error: reason, error_code: final ? 'refused' : 'unreachable' })
}

/** Settles the doubt about an earlier attempt. Null means that it is safe to send. */
const settleDoubt = async (row: DeliveryRow, channel: ChannelRow, resource: Resource): Promise<Outcome | null> => {
  if (!row.sent_through) {
    return null
  }
  let through = connectionTo(row.sent_through, channel)
  let answer = await ask(row, channel, resource)
  // A provider that the channel has left may never answer again. Once that is plain, its successor speaks for it.
  if (
    answer instanceof ChannelFault &&
    channel.connection &&
    through !== channel.connection &&
    (answer.kind !== 'passing' || !nextRetryAt(row.tries + 1, now()))
  ) {
    through = channel.connection
    answer = await orFault(driverOf(through).find(resource, row._id))
  }
  if (!(answer instanceof ChannelFault)) {
    return answer === null ? null : done(answer, through)
  }
  // A connector that cannot be asked is taken at its word when it answered the attempt with an error.
  if (answer.kind === 'unsupported' && !row.unanswered) {
    return null
  }
  const outcome = await setback(row, channel, through, answer)
  return outcome.kind === 'retry'
    ? outcome
    : { ...outcome, progress: { ...outcome.progress, ...nextRecheck({ ...row, tries: 0 }, answer) } }
}

/** Makes a call, and says where it went. When it fails at an ad's former address and the channel's present one has that ad, the provider has only moved. */
const reach = async <Answer>(
  id: string,
  { connection }: ChannelRow,
  through: Connection,
  call: (driver: Driver) => Promise<Answer>,
): Promise<[Answer | ChannelFault, Connection]> => {
  const answer = await orFault(call(driverOf(through)))
  const moved =
    answer instanceof ChannelFault &&
    connection &&
    connection !== through &&
    typeof (await orFault(driverOf(connection).find('listings', id))) === 'string'
  return moved ? [await orFault(call(driverOf(connection))), connection] : [answer, through]
}

/** What follows an attempt that did not succeed. Straight after the last one, the provider is asked whether it went live. */
const afterFault = async (
  tried: DeliveryRow,
  channel: ChannelRow,
  resource: Resource,
  through: Connection,
  fault: ChannelFault,
): Promise<Outcome> => {
  const { unanswered } = fault
  const outcome = await setback(tried, channel, through, fault)
  if (outcome.kind === 'retry') {
    return { ...outcome, progress: { ...outcome.progress, unanswered } }
  }
  const row = { ...tried, sent_through: through, unanswered, tries: 0 }
  const lastWord = fault.kind === 'denied' ? fault : await ask(row, channel, resource)
  return typeof lastWord === 'string'
    ? done(lastWord, through)
    : { ...outcome, progress: { ...outcome.progress, unanswered, ...nextRecheck(row, lastWord) } }
}

/**
 * One try at sending a Story, an ad or a message, from its job. Never twice: the attempt is recorded before it is sent,
 * and after one whose outcome is unknown the provider is asked first. A row that is known to be live is sent again as an update.
 */
export const deliver = async <Row extends DeliveryRow, Name extends Resource>({
  model,
  row,
  channel,
  resource,
  prepare,
}: Delivery<Row, Name>): Promise<Outcome> => {
  const settled = await settleDoubt(row, channel, resource)
  if (settled) {
    return settled
  }
  if (channel.state !== 'connected' || !channel.connection) {
    return failed(ChannelService.outageOf(channel))
  }
  const sent_through =
    row.external_id && row.sent_through ? connectionTo(row.sent_through, channel) : channel.connection
  const { parcel, marks } = await prepare(sent_through)
  const { matchedCount } = await (model as unknown as Model<DeliveryRow>).updateOne(unchanged(row), {
    ...marks,
    sent_through,
    unanswered: true,
  })
  if (matchedCount === 0) {
    return { kind: 'nothing' }
  }

  const [answer, through] = await reach(row._id, channel, sent_through, (driver) =>
    driver.send(resource, row._id, parcel),
  )
  if (answer instanceof ChannelFault) {
    return afterFault(row, channel, resource, through, answer)
  }
  return answer === BY_HAND ? byHand() : done(answer, through)
}

/** The job of a row that has failed: it sends nothing, and is `done` if its last attempt proves live. */
export const recheck = async <Row extends DeliveryRow>({
  model,
  row,
  channel,
  resource,
}: Omit<Delivery<Row, Resource>, 'prepare'>): Promise<Outcome> => {
  const answer = await ask(row, channel, resource)
  if (typeof answer === 'string') {
    return done(answer, row.sent_through)
  }
  await (model as unknown as Model<DeliveryRow>).updateOne(unchanged(row), nextRecheck(row, answer))
  return { kind: 'nothing' }
}

/** One try at taking an ad down from where it was sent, by the same rule of retries. A last try that fails may have worked, so it too is asked about. */
export const withdraw = async (row: DeliveryRow, channel: ChannelRow): Promise<Outcome> => {
  const gone = done(row.external_id, null)
  if (!row.sent_through) {
    return gone
  }
  const [answer, through] = await reach(row._id, channel, connectionTo(row.sent_through, channel), (driver) =>
    driver.remove(row._id),
  )
  if (!(answer instanceof ChannelFault)) {
    return answer === BY_HAND ? byHand() : gone
  }
  const outcome = await setback(row, channel, through, answer)
  return outcome.kind === 'failed' &&
    answer.kind !== 'denied' &&
    (await orFault(driverOf(through).find('listings', row._id))) === null
    ? gone
    : outcome
}
