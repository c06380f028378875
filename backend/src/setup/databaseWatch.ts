import type { mongo } from 'mongoose'
import { logFault, logger } from '@/utils/logger'
import { markDatabase } from '@/utils/outage'

// Beats are counted, and not time, so that a stall of this process is not taken for the database's.
const BEAT_MS = 1000
/** Outlasts a restart of the database, and ends before the app gives a request up. */
const DOWN_AFTER_BEATS = 10
const ABANDONED_AFTER_BEATS = 3

interface IdleSession {
  lsid: { id: mongo.UUID }
  transaction: { parameters: { txnNumber: number }; timeActiveMicros: number }
}

/**
 * Ends the transactions of nodes that have died. MongoDB would keep each for over a minute, holding up its business's writes.
 * One whose node was only stalled is run again by that node.
 */
const abandonedSweeper = (client: mongo.MongoClient): (() => Promise<void>) => {
  const admin = client.db('admin')
  let stillFor = new Map<string, number>()
  return async () => {
    const idle = await admin
      .aggregate<IdleSession>([
        { $currentOp: { idleSessions: true } },
        { $match: { type: 'idleSession', appName: client.options.appName, transaction: { $exists: true } } },
      ])
      .toArray()
    const before = stillFor
    stillFor = new Map()
    for (const {
      lsid: { id },
      transaction,
    } of idle) {
      const step = `${id} ${transaction.parameters.txnNumber} ${transaction.timeActiveMicros}`
      const beats = before.get(step) ?? 0
      stillFor.set(step, beats + 1)
      if (beats >= ABANDONED_AFTER_BEATS) {
        logger.warn('Ending a transaction that a node left open')
        await admin.command({ killSessions: [{ id }] })
      }
    }
  }
}

/** Notices when the database stops answering and when it is back, until the function that it returns is called. */
export const watchDatabase = (client: mongo.MongoClient): (() => void) => {
  const sweep = abandonedSweeper(client)
  let sweeping: Promise<void> | undefined
  let unanswered = 0

  const heard = (): void => {
    if (unanswered > DOWN_AFTER_BEATS) {
      logger.warn('The database answers again')
      markDatabase('up')
    }
    unanswered = 0
  }

  const timer = setInterval(() => {
    if (unanswered++ === DOWN_AFTER_BEATS) {
      logger.error('The database does not answer; requests are refused until it does')
      markDatabase('down')
    }
    client
      .db()
      .command({ ping: 1 })
      .then(heard, () => undefined)
    sweeping ??= sweep()
      .catch((error: unknown) => logFault('Looking for transactions left open', error))
      .finally(() => {
        sweeping = undefined
      })
  }, BEAT_MS)
  return () => clearInterval(timer)
}
