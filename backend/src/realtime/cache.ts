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

let listening = false
signals.on('listening', (open) => {
  listening = open
})

/** A cache that is never stale on the node that took a write, and follows the others' through the change stream. */
export const createCache = <Value>({ outdatedBy, capacity, weigh = () => 1 }: CacheOptions<Value>): Cache<Value> => {
  const kept = new LRUCache<string, { value: Value }>({ maxSize: capacity, sizeCalculation: ({ value }) => Math.max(1, Math.ceil(weigh(value))) })
  const loading = new Map<string, Promise<Value>>()
  // Keys carry the generation in which their load began, so a load that overlaps a write is never served after it.
  const generations = new Map<string, number>()
  let latest = 0
  let oldest = 0

  signals.on('committed', (businessId, type) => {
    if (outdatedBy.includes(type)) {
      generations.set(businessId, ++latest).set(EVERY_BUSINESS, latest)
    }
  })
  signals.on('listening', () => {
    oldest = ++latest
    generations.clear()
  })

  return async (businessId, key, load) => {
    if (!listening || inTransaction()) {
      return load()
    }
    const fullKey = `${businessId} ${generations.get(businessId) ?? oldest} ${key}`
    const entry = kept.get(fullKey)
    if (entry) {
      return entry.value
    }
    const pending = loading.get(fullKey) ?? load().then((value) => {
      kept.set(fullKey, { value })
      return value
    }).finally(() => loading.delete(fullKey))
    loading.set(fullKey, pending)
    return pending
  }
}
