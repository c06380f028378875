import { randomUUID } from 'node:crypto'
import { after } from '@forecourt/rules'
import type { Model, QueryFilter } from 'mongoose'
import { HAS_JOB, type JobRow, stillLeased } from '@/models/fields'
import { now } from '@/utils/clock'
import { logFault } from '@/utils/logger'
import { type GiveUp, recordFault } from './faults'

const POLL_MS = 500
/** Longer than any outside call, so that a dead node's last call is over before its row is taken again. */
const LEASE_MS = 20_000
const RENEW_MS = 4000

export interface Job<Row extends JobRow> {
  model: Model<Row>
  /** How many rows a node runs at once. */
  concurrency: number
  /** Rows that share this field share a smaller limit, so that one slow provider cannot take every place. */
  lane?: { field: keyof Row & string; concurrency: number }
  /** Must end by deleting the row or setting its next `run_at`. It runs again if it throws or its node dies. */
  run: (row: Row) => Promise<void>
  /** Called when `run` has thrown too often. Without it, the job simply ends. */
  giveUp?: GiveUp<Row>
}

export interface Worker {
  start: () => void
  stop: () => Promise<void>
  /** Runs what is due until nothing is; says whether there was anything. */
  drain: () => Promise<boolean>
}

/** Runs the rows of one model as they fall due, each on one node at a time. */
export const createWorker = <Row extends JobRow>({ model, concurrency, lane, run, giveUp }: Job<Row>): Worker => {
  const rows = model as unknown as Model<JobRow>
  const running = new Map<Row, Promise<void>>()
  let filling: Promise<void> | null = null
  let timer: NodeJS.Timeout | undefined
  let stopped = false
  let claimed = 0

  const report = (error: unknown): void => logFault(`Running a ${model.modelName} job`, error)
  const renewLease = (row: Row): Promise<unknown> =>
    rows.updateOne(stillLeased(row), { leased_until: after(new Date(), LEASE_MS) }).catch(report)

  const freeLanes = (): QueryFilter<JobRow> => {
    if (!lane) {
      return {}
    }
    const taken = [...running.keys()].map((row) => row[lane.field])
    const isFull = (name: unknown): boolean => taken.filter((other) => other === name).length >= lane.concurrency
    return { [lane.field]: { $nin: [...new Set(taken)].filter(isFull) } }
  }

  const claim = (): Promise<Row | null> =>
    rows
      .findOneAndUpdate(
        { run_at: { ...HAS_JOB, $lte: now() }, leased_until: { $not: { $gt: new Date() } }, ...freeLanes() },
        { lease: randomUUID(), leased_until: after(new Date(), LEASE_MS) },
        { sort: { run_at: 1 }, returnDocument: 'after' },
      )
      .lean<Row>()
      .exec()

  const work = async (row: Row): Promise<void> => {
    const renewal = setInterval(() => void renewLease(row), RENEW_MS)
    try {
      await run(row)
      await rows.updateOne(stillLeased(row), { $set: { lease: null, leased_until: null }, $unset: { job_fault: true } })
    } catch (error) {
      report(error)
      await recordFault(rows, row, error, giveUp).catch(report)
    } finally {
      clearInterval(renewal)
    }
  }

  const claimWhileThereIsRoom = async (): Promise<void> => {
    while (!stopped && running.size < concurrency) {
      const row = await claim()
      if (!row) {
        return
      }
      claimed++
      const finished = work(row).finally(() => {
        running.delete(row)
        void fill()
      })
      running.set(row, finished)
    }
  }

  /** Starts claiming rows, unless that is under way already. */
  const fill = (): Promise<void> => {
    filling ??= claimWhileThereIsRoom()
      .catch(report)
      .finally(() => {
        filling = null
      })
    return filling
  }

  const settle = async (): Promise<void> => {
    while (filling || running.size > 0) {
      await Promise.all([filling, ...running.values()])
    }
  }

  return {
    start: () => {
      stopped = false
      timer = setInterval(() => void fill(), POLL_MS)
    },
    stop: () => {
      stopped = true
      clearInterval(timer)
      return settle()
    },
    drain: async () => {
      const finishedBefore = claimed - running.size
      // A claim under way may have read the time before a test moved the clock, so it ends first and a new one starts.
      await filling
      await fill()
      await settle()
      return claimed > finishedBefore
    },
  }
}
