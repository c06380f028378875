import { AsyncLocalStorage } from 'node:async_hooks'
import AsyncLock from 'async-lock'
import mongoose from 'mongoose'
import BusinessLock from '@/models/BusinessLock'
import { requireDatabase } from './outage'

interface OpenTransaction {
  lockedBusinesses: Set<string>
  afterCommit: (() => void)[]
}

const current = new AsyncLocalStorage<OpenTransaction>()
const queue = new AsyncLock({ maxPending: Infinity })

const lockBusiness = async (open: OpenTransaction, businessId: string): Promise<void> => {
  if (!open.lockedBusinesses.has(businessId)) {
    open.lockedBusinesses.add(businessId)
    await BusinessLock.updateOne({ _id: businessId }, { $inc: { taken: 1 } }, { upsert: true })
  }
}

/**
 * Runs `work` as one transaction, which every query inside it joins; a nested call joins too.
 *
 * It holds the business's lock, so what `work` checks still holds when it writes. On one node, transactions wait in a
 * queue. Between nodes, two that write the same lock row conflict, and one is run again. So `work` must be safe to
 * repeat, and do no slow or outside work.
 */
export const transact = async <Result>(businessId: string, work: () => Promise<Result>): Promise<Result> => {
  const outer = current.getStore()
  if (outer) {
    await lockBusiness(outer, businessId)
    return work()
  }
  const { result, steps } = await queue.acquire(businessId, () =>
    mongoose.connection.transaction(
      () => {
        // Fails the queued writes during an outage. Their callers got 503, so they must not happen when it ends.
        requireDatabase()
        const open: OpenTransaction = { lockedBusinesses: new Set(), afterCommit: [] }
        return current.run(open, async () => {
          await lockBusiness(open, businessId)
          return { result: await work(), steps: open.afterCommit }
        })
      },
      { readConcern: { level: 'local' }, writeConcern: { w: 'majority' } },
    ),
  )
  steps.forEach((step) => step())
  return result
}

/** Whether the running code is inside `transact`. */
export const inTransaction = (): boolean => current.getStore() !== undefined

/** Runs `step` once the open transaction has committed, or now when there is none. */
export const afterCommit = (step: () => void): void => {
  const open = current.getStore()
  if (open) {
    open.afterCommit.push(step)
  } else {
    step()
  }
}
