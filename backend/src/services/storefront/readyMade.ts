import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import type { BusinessRow } from '@/models/Business'
import { createCache } from '@/realtime/cache'
import * as BusinessService from '@/services/accounts/BusinessService'

const CAPACITY_BYTES = 16 * 1024 * 1024
/** An entry's key and bookkeeping, so that a flood of empty searches also counts. */
const ENTRY_BYTES = 1500

/** An answer that is written once and sent many times. */
export interface ReadyMade {
  status: number
  plain: Buffer
  gzipped: Buffer
}

const compress = promisify(gzip)

const cache = createCache<ReadyMade>({
  outdatedBy: ['vehicle.changed', 'business.changed'],
  capacity: CAPACITY_BYTES,
  weigh: ({ plain, gzipped }) => plain.length + gzipped.length + ENTRY_BYTES,
})

/** What `write` gives for a business, kept until its stock or its branding changes. */
export const readyMade = (businessId: string, key: string, write: (business: BusinessRow) => Promise<{ status?: number, text: string }>): Promise<ReadyMade> =>
  cache(businessId, key, async () => {
    // Read inside the load: a business read before it could be older than the entry claims to be.
    const { status = 200, text } = await write(await BusinessService.byId(businessId))
    const plain = Buffer.from(text)
    // Copied, since zlib's result can be a slice that holds on to a whole 16 kB chunk.
    return { status, plain, gzipped: Buffer.from(await compress(plain)) }
  })
