import type { BusinessRow } from '@/models/Business'
import { createCache } from '@/realtime/cache'
import * as BusinessService from '@/services/accounts/BusinessService'

const CAPACITY_BYTES = 12 * 1024 * 1024
/** An entry's key and bookkeeping, so that a flood of empty searches also counts. */
const ENTRY_BYTES = 1000

/** A public page or JSON answer, as it is sent. */
export interface CachedResponse {
  status: number
  body: Buffer
}

// Speed target: the public stock list and a public car answer 1.5 times as fast as one bare query.
const cache = createCache<CachedResponse>({
  outdatedBy: ['vehicle.changed', 'business.changed'],
  capacity: CAPACITY_BYTES,
  weigh: ({ body }) => body.length + ENTRY_BYTES,
})

/** What `write` gives for a business, kept until its stock or its branding changes. */
export const cachedResponse = (
  businessId: string,
  key: string,
  write: (business: BusinessRow) => Promise<{ status?: number; text: string }>,
): Promise<CachedResponse> =>
  cache(businessId, key, async () => {
    // The business is read in here because one that was read earlier could predate the change that emptied the cache.
    const { status = 200, text } = await write(await BusinessService.byId(businessId))
    // Buffer.from(text) would take a slice of a shared pool, and keep all of that pool in memory.
    return { status, body: Buffer.from(new TextEncoder().encode(text).buffer) }
  })
