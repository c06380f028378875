import { promisify } from 'node:util'
import { gunzipSync, gzip } from 'node:zlib'
import { LRUCache } from 'lru-cache'
import type { BusinessRow } from '@/models/Business'
import { createCache } from '@/realtime/cache'
import * as BusinessService from '@/services/accounts/BusinessService'

const CAPACITY_BYTES = 12 * 1024 * 1024
const PLAIN_BYTES = 4 * 1024 * 1024
/** An entry's key and bookkeeping, so that a flood of empty searches also counts. */
const ENTRY_BYTES = 1000

/** An answer that is written once and sent many times. It is kept as every browser takes it, which is a tenth of its size. */
export interface ReadyMade {
  status: number
  gzipped: Buffer
}

const compress = promisify(gzip)

/** A copy in memory of its own: zlib's result, like any small Buffer, is a slice that holds on to a larger chunk. */
const trimmed = (bytes: Buffer): Buffer => Buffer.from(new Uint8Array(bytes).buffer)

const cache = createCache<ReadyMade>({
  outdatedBy: ['vehicle.changed', 'business.changed'],
  capacity: CAPACITY_BYTES,
  weigh: ({ gzipped }) => gzipped.length + ENTRY_BYTES,
})

const unpacked = new LRUCache<ReadyMade, Buffer>({
  maxSize: PLAIN_BYTES,
  sizeCalculation: ({ length }) => length + ENTRY_BYTES,
  memoMethod: ({ gzipped }) => trimmed(gunzipSync(gzipped)),
})

/** An answer for a client that does not take gzip. */
export const plainOf = (made: ReadyMade): Buffer => unpacked.memo(made)

/** What `write` gives for a business, kept until its stock or its branding changes. */
export const readyMade = (
  businessId: string,
  key: string,
  write: (business: BusinessRow) => Promise<{ status?: number; text: string }>,
): Promise<ReadyMade> =>
  cache(businessId, key, async () => {
    // Read inside the load: a business read before it could be older than the entry claims to be.
    const { status = 200, text } = await write(await BusinessService.byId(businessId))
    return { status, gzipped: trimmed(await compress(text)) }
  })
