import type { EventType } from '@forecourt/contract'
import { LRUCache } from 'lru-cache'
import { inTransaction } from '@/utils/transaction'
import { signals } from './events'

/** The scope of entries that any business's change outdates. */
export const EVERY_BUSINESS = '*'

interface CacheOptions<Value> {
  /** The events that outdate a business's entries. */
  outdatedBy: EventType[]
  /** The most that it holds, in the unit of `weigh`; entries when there is none. */
  capacity: number
  weigh?: (value: Value) => number
}

/** Gives the value kept for a business under a key, or loads it. */
export type Cache<Value> = (businessId: string, key: string, load: () => Promise<Value>) => Promise<Value>

interface Kept<Value> {
  revision: number
  value: Value
}

let listening = false
signals.on('listening', (open) => {
  listening = open
})

/**
 * Gives a function that answers a business's revision, a number that rises with each event that outdates its entries.
 * It answers null when the cache must not be used: in a transaction, or while events from other nodes may be missed.
 * An entry keeps the revision at which its load began, so a load that overlaps a write is not served after that write.
 */
const followRevisions = (outdatedBy: EventType[]): ((businessId: string) => number | null) => {
  const revisions = new Map<string, number>()
  let latest = 0
  let oldest = 0

  signals.on('committed', (businessId, type) => {
    if (outdatedBy.includes(type)) {
      revisions.set(businessId, ++latest).set(EVERY_BUSINESS, latest)
    }
  })
  signals.on('listening', () => {
    oldest = ++latest
    revisions.clear()
  })
  return (businessId) => (!listening || inTransaction() ? null : (revisions.get(businessId) ?? oldest))
}

/** A cache that is never stale on the node that took a write, and follows the others' through the change stream. */
export const createCache = <Value>({ outdatedBy, capacity, weigh = () => 1 }: CacheOptions<Value>): Cache<Value> => {
  const kept = new LRUCache<string, Kept<Value>>({
    maxSize: capacity,
    sizeCalculation: ({ value }) => Math.max(1, Math.ceil(weigh(value))),
  })
  const loading = new Map<string, Promise<Value>>()
  const revisionOf = followRevisions(outdatedBy)

  return async (businessId, key, load) => {
    const revision = revisionOf(businessId)
    if (revision === null) {
      return load()
    }
    const fullKey = `${businessId} ${key}`
    const entry = kept.get(fullKey)
    if (entry?.revision === revision) {
      return entry.value
    }
    const loadKey = `${revision} ${fullKey}`
    const pending =
      loading.get(loadKey) ??
      load()
        .then((value) => {
          kept.set(fullKey, { revision, value })
          return value
        })
        .finally(() => loading.delete(loadKey))
    loading.set(loadKey, pending)
    return pending
  }
}
