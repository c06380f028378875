import type { mongo } from 'mongoose'
import { logFault, logger } from '@/utils/logger'
import { markDatabase } from '@/utils/outage'

// Missed pings are counted in place of elapsed time, so that a stall of this process does not look like an outage.
const PING_MS = 1000
/** Outlasts a restart of the database, and ends before the app gives a request up. */
const DOWN_AFTER_PINGS = 10
const ABANDONED_AFTER_PINGS = 3

interface IdleSession {
  lsid: { id: mongo.UUID }
  transaction: { parameters: { txnNumber: number }; timeActiveMicros: number }
}

/**
 * Ends the transactions of nodes that have died.
 * MongoDB would keep each for over a minute, holding up its business's writes.
 * One whose node was only stalled is run again by that node.
 */
const abandonedSweeper = (client: mongo.MongoClient): (() => Promise<void>) => {
  const admin = client.db('admin')
  let idleCounts = new Map<string, number>()
  return async () => {
    const idle = await admin
      .aggregate<IdleSession>([
        { $currentOp: { idleSessions: true } },
        { $match: { type: 'idleSession', appName: client.options.appName, transaction: { $exists: true } } },
      ])
      .toArray()
    const before = idleCounts
    idleCounts = new Map()
    for (const { lsid, transaction } of idle) {
      const { id } = lsid
      // A transaction that does any work gets a new key, and its count starts again.
      const key = `${id} ${transaction.parameters.txnNumber} ${transaction.timeActiveMicros}`
      const pings = before.get(key) ?? 0
      idleCounts.set(key, pings + 1)
      if (pings >= ABANDONED_AFTER_PINGS) {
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

  const onAnswer = (): void => {
    if (unanswered > DOWN_AFTER_PINGS) {
      logger.warn('The database answers again')
      markDatabase('up')
    }
    unanswered = 0
  }

  const timer = setInterval(() => {
    if (unanswered++ === DOWN_AFTER_PINGS) {
      logger.error('The database does not answer; requests are refused until it does')
      markDatabase('down')
    }
    client
      .db()
      .command({ ping: 1 })
      .then(onAnswer, () => undefined)
    sweeping ??= sweep()
      .catch((error: unknown) => logFault('Looking for transactions left open', error))
      .finally(() => {
        sweeping = undefined
      })
  }, PING_MS)
  return () => clearInterval(timer)
}
