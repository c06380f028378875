import { nextRetryAt } from '@forecourt/rules'
import type { Model } from 'mongoose'
import {
  type Bodies,
  capabilitiesOf,
  type ChannelFault,
  type Driver,
  driverOf,
  orFault,
  type Resource,
} from '@/channels'
import type { ChannelRow, Connection } from '@/models/Channel'
import type { Attempt, DeliveryRow } from '@/models/deliveryFields'
import { now } from '@/utils/clock'
import { ask, connectionTo, nextRecheck, unchanged } from './attempts'
import * as ChannelService from './ChannelService'
import { BY_HAND, failed, NOTHING, type Outcome, setbackFor, TAKEN_DOWN, wentLive } from './outcomes'

/** A Story, an ad or a message on its way through a channel. */
export interface Delivery<Row extends DeliveryRow, Name extends Resource = Resource> {
  model: Model<Row>
  row: Row
  channel: ChannelRow
  resource: Name
}

/** Called just before sending, so that nothing stale goes out. `store` is written together with the attempt. */
type Prepare<Row, Name extends Resource> = (
  through: Connection,
) => Promise<{ body: Bodies[Name]; store?: Partial<Row> }>

const SAFE_TO_SEND = { kind: 'safe_to_send' } as const

const writeIfUnchanged = async <Row extends DeliveryRow>(
  { model, row }: Delivery<Row>,
  change: Partial<DeliveryRow>,
): Promise<boolean> => {
  const { matchedCount } = await (model as unknown as Model<DeliveryRow>).updateOne(unchanged(row), change)
  return matchedCount > 0
}

const isLastTry = (row: DeliveryRow): boolean => nextRetryAt(row.tries + 1, now()) === null

/** Finds out whether an earlier attempt went live, so that the row is not sent twice. */
const checkEarlierAttempt = async <Row extends DeliveryRow>({
  row,
  channel,
  resource,
}: Delivery<Row>): Promise<Outcome | typeof SAFE_TO_SEND> => {
  let provider = row.attempt && connectionTo(row.attempt, channel)
  if (!provider) {
    return SAFE_TO_SEND
  }
  let answer = await ask(row, channel, resource)

  // The channel may have been connected to another provider since the attempt, and the old one may never answer.
  // When the old one refuses, or the tries run out, the new one is asked.
  const outOfReach = answer.kind === 'fault' && (answer.type !== 'passing' || isLastTry(row))
  if (outOfReach && channel.connection && provider !== channel.connection) {
    provider = channel.connection
    answer = await orFault(driverOf(provider).find(resource, row._id))
  }

  if (answer.kind === 'live') {
    return wentLive(answer, provider)
  }
  if (answer.kind !== 'fault') {
    return SAFE_TO_SEND
  }
  // This provider cannot look a post up. It answered the attempt with an error, so the post is taken not to be live.
  if (answer.type === 'unsupported' && row.attempt?.state === 'unconfirmed') {
    return SAFE_TO_SEND
  }
  const setback = await setbackFor(row, channel, provider, answer)
  return setback.kind === 'retry' ? setback : failed(setback.change, nextRecheck({ ...row, tries: 0 }, answer))
}

/** The attempt to record before a send. An update to a live ad goes to where the ad is. */
const newAttempt = (
  { attempt }: DeliveryRow,
  channel: ChannelRow,
  current: Connection,
): Attempt & { through: Connection } => {
  if (attempt?.state === 'live') {
    return { state: 'live', through: connectionTo(attempt, channel) ?? current }
  }
  const { callsProvider, byHand } = capabilitiesOf(current)
  if (callsProvider) {
    return { state: 'unanswered', through: current }
  }
  return { state: byHand ? 'by_hand' : 'live', through: current }
}

/**
 * Calls the provider at `through`. If that fails and the channel's current address knows the same ad, the provider has
 * only changed address, so the call is repeated there.
 */
const callProvider = async <Result extends { kind: string }>(
  id: string,
  { connection: current }: ChannelRow,
  through: Connection,
  call: (driver: Driver) => Promise<Result>,
): Promise<{ answer: Result | ChannelFault; through: Connection }> => {
  const answer = await orFault(call(driverOf(through)))
  if (answer.kind === 'fault' && current && current !== through) {
    const atCurrentAddress = await orFault(driverOf(current).find('listings', id))
    if (atCurrentAddress.kind === 'live') {
      return { answer: await orFault(call(driverOf(current))), through: current }
    }
  }
  return { answer, through }
}

/**
 * What follows a send that met a fault. Before the row is failed, the provider is asked whether it went live anyway.
 */
const afterFault = async <Row extends DeliveryRow>(
  { row, channel, resource }: Delivery<Row>,
  through: Connection,
  fault: ChannelFault,
): Promise<Outcome> => {
  const stateOfNewPost = fault.unanswered ? 'unanswered' : 'unconfirmed'
  const attempt: Attempt = { state: row.attempt?.state === 'live' ? 'live' : stateOfNewPost, through }
  const setback = await setbackFor(row, channel, through, fault)
  if (setback.kind === 'retry') {
    return { kind: 'retry', change: { ...setback.change, attempt } }
  }
  // A provider that has just refused the channel's secret would refuse this call too.
  const answer = fault.type === 'denied' ? fault : await ask({ ...row, attempt }, channel, resource)
  return answer.kind === 'live'
    ? wentLive(answer, through)
    : failed(setback.change, { attempt, ...nextRecheck({ attempt, tries: 0 }, answer) })
}

/**
 * One try at sending a row.
 * Nothing goes out twice: an earlier attempt is asked about first, and this one is recorded before it is made.
 */
export const deliver = async <Row extends DeliveryRow, Name extends Resource>(
  delivery: Delivery<Row, Name>,
  prepare: Prepare<Row, Name>,
): Promise<Outcome> => {
  const { row, channel, resource } = delivery
  const earlier = await checkEarlierAttempt(delivery)
  if (earlier.kind !== 'safe_to_send') {
    return earlier
  }
  if (channel.state !== 'connected' || !channel.connection) {
    return failed(ChannelService.outageOf(channel))
  }

  const attempt = newAttempt(row, channel, channel.connection)
  const { body, store } = await prepare(attempt.through)
  const recorded = await writeIfUnchanged(delivery, { ...store, attempt })
  if (!recorded) {
    return NOTHING
  }

  const { answer, through } = await callProvider(row._id, channel, attempt.through, (driver) =>
    driver.send(resource, row._id, body),
  )
  switch (answer.kind) {
    case 'live':
      return wentLive(answer, through)
    case 'by_hand':
      return BY_HAND
    case 'fault':
      return afterFault(delivery, through, answer)
  }
}

/** The job of a row that has failed. It sends nothing, and is `done` if the last attempt turns out to be live. */
export const recheck = async <Row extends DeliveryRow>(delivery: Delivery<Row>): Promise<Outcome> => {
  const { row, channel, resource } = delivery
  const answer = await ask(row, channel, resource)
  if (answer.kind === 'live') {
    return wentLive(answer, row.attempt && connectionTo(row.attempt, channel))
  }
  await writeIfUnchanged(delivery, nextRecheck(row, answer))
  return NOTHING
}

/** One try at taking an ad down from where it was sent. It is retried as a send is. */
export const withdraw = async (ad: DeliveryRow, channel: ChannelRow): Promise<Outcome> => {
  const provider = ad.attempt && connectionTo(ad.attempt, channel)
  if (!provider) {
    return TAKEN_DOWN
  }
  const { answer, through } = await callProvider(ad._id, channel, provider, (driver) => driver.remove(ad._id))
  if (answer.kind !== 'fault') {
    return answer.kind === 'by_hand' ? BY_HAND : TAKEN_DOWN
  }
  const setback = await setbackFor(ad, channel, through, answer)
  if (setback.kind === 'retry' || answer.type === 'denied') {
    return setback
  }
  // The last try may have worked in spite of its error.
  const afterwards = await orFault(driverOf(through).find('listings', ad._id))
  return afterwards.kind === 'not_live' ? TAKEN_DOWN : setback
}
