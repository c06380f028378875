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

/** Gives the values of some of a business's ids. An id that has none is left out. */
export type RowCache<Value> = (businessId: string, ids: string[]) => Promise<Map<string, Value>>

/** The same cache for values that are asked for many at a time, by id. `load` gets the ids that are not kept. */
export const createRowCache = <Value>(
  { outdatedBy, capacity }: Omit<CacheOptions<Value>, 'weigh'>,
  load: RowCache<Value>,
): RowCache<Value> => {
  const kept = new LRUCache<string, Kept<Value> & { businessId: string }>({ max: capacity })
  const revisionOf = followRevisions(outdatedBy)

  return async (businessId, ids) => {
    const revision = revisionOf(businessId)
    const values = new Map<string, Value>()
    const missing = new Set<string>()
    for (const id of ids) {
      const entry = kept.get(id)
      if (entry?.revision === revision && entry.businessId === businessId) {
        values.set(id, entry.value)
      } else {
        missing.add(id)
      }
    }
    const loaded = missing.size > 0 ? await load(businessId, [...missing]) : []
    for (const [id, value] of loaded) {
      values.set(id, value)
      if (revision !== null) {
        kept.set(id, { revision, businessId, value })
      }
    }
    return values
  }
}
