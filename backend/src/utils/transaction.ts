import { AsyncLocalStorage } from 'node:async_hooks'
import AsyncLock from 'async-lock'
import mongoose from 'mongoose'
import Turn from '@/models/Turn'
import { requireDatabase } from './outage'

interface Open {
  businesses: Set<string>
  afterwards: (() => void)[]
}

const current = new AsyncLocalStorage<Open>()
const queue = new AsyncLock({ maxPending: Infinity })

const lockBusiness = async (open: Open, businessId: string): Promise<void> => {
  if (!open.businesses.has(businessId)) {
    open.businesses.add(businessId)
    await Turn.updateOne({ _id: businessId }, { $inc: { taken: 1 } }, { upsert: true })
  }
}

/**
 * Runs `work` as one transaction, which every query inside it joins; a nested call joins too.
 *
 * A business's transactions take turns, by a queue within a node and by a conflict on its `Turn` row between nodes,
 * so what `work` checks still holds when it writes. It may be run again after a conflict: it does no slow or outside work.
 */
export const transact = async <Result>(businessId: string, work: () => Promise<Result>): Promise<Result> => {
  const outer = current.getStore()
  if (outer) {
    await lockBusiness(outer, businessId)
    return work()
  }
  const { result, afterwards } = await queue.acquire(businessId, () =>
    mongoose.connection.transaction(
      () => {
        // Empties the queue, so that a write which was refused long ago does not happen when the database returns.
        requireDatabase()
        const open: Open = { businesses: new Set(), afterwards: [] }
        return current.run(open, async () => {
          await lockBusiness(open, businessId)
          return { result: await work(), afterwards: open.afterwards }
        })
      },
      { readConcern: { level: 'local' }, writeConcern: { w: 'majority' } },
    ),
  )
  afterwards.forEach((step) => step())
  return result
}

/** Whether the running code is inside `transact`. */
export const inTransaction = (): boolean => current.getStore() !== undefined

/** Runs `step` once the open transaction has committed, or now when there is none. */
export const afterCommit = (step: () => void): void => {
  const open = current.getStore()
  if (open) {
    open.afterwards.push(step)
  } else {
    step()
  }
}
