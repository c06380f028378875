import { setTimeout as sleep } from 'node:timers/promises'
import mongoose, { type mongo } from 'mongoose'
import Event, { type EventRow } from '@/models/Event'
import { logFault } from '@/utils/logger'
import { signals } from './events'

const REOPEN_MS = 500

type Stream = mongo.ChangeStream<EventRow, mongo.ChangeStreamInsertDocument<EventRow>>

const open = async (): Promise<Stream> => {
  // A stream opens lazily, so it is told where to start: nothing after this call is missed.
  const reply = await mongoose.connection.getClient().db().command({ ping: 1 })
  const stream: Stream = Event.collection.watch([{ $match: { operationType: 'insert' } }], {
    startAtOperationTime: reply.operationTime,
  })
  signals.emit('listening', true)
  return stream
}

/** Passes on the events of every node until the function that it returns is called. */
export const followEvents = async (): Promise<() => Promise<void>> => {
  let stream: Stream | null = await open()
  let stopped = false

  const follow = async (): Promise<void> => {
    while (!stopped) {
      try {
        stream ??= await open()
        for await (const { fullDocument: row } of stream) {
          signals.emit('committed', row.business_id, row.event.type)
          signals.emit('arrived', row)
        }
      } catch (error) {
        if (!stopped) {
          logFault('Following events', error)
          await sleep(REOPEN_MS)
        }
      }
      stream = null
      signals.emit('listening', false)
    }
  }
  void follow()

  return async () => {
    stopped = true
    await stream?.close()
  }
}
