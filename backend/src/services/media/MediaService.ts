import { randomUUID } from 'node:crypto'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import type { Media as MediaView } from '@forecourt/contract'
import { after, DAY } from '@forecourt/rules'
import Media, { type MediaRow, type MediaUse } from '@/models/Media'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { decodePhoto, type Upload } from './decodePhoto'
import { mediaPath, presentMedia, type Size, SIZES } from './mediaFiles'

/** How long an upload that nothing shows is kept. A member's may belong to a draft on a phone that is offline. */
const UNUSED_DAYS: Record<MediaUse, number> = { vehicle: 60, logo: 60, appraisal: 2 }

const sweepTime = (use: MediaUse): Date => after(now(), UNUSED_DAYS[use] * DAY)

/** Stores an upload in every size. It is slow, so it is called outside a transaction. */
export const store = async (businessId: string, use: MediaUse, upload: Upload): Promise<MediaView> => {
  const { width, height, sizes } = await decodePhoto(upload, use)
  const key = randomUUID()
  // The row comes first, so that the sweep also finds the files of an upload that was cut short.
  await Media.create({ _id: key, business_id: businessId, use, width, height, run_at: sweepTime(use) })
  await mkdir(dirname(mediaPath(key, use, 'large')), { recursive: true })
  await Promise.all(sizes.map(([size, content]) => writeFile(mediaPath(key, use, size), content, { flush: true })))
  return presentMedia(key, use)
}

/** Lets go of a record's uploads; those that nothing else holds are swept at `sweepAt`. */
export const release = async (businessId: string, holderId: string, sweepAt: Date): Promise<void> => {
  await Media.updateMany(
    { business_id: businessId, holders: holderId },
    { $pull: { holders: holderId }, run_at: sweepAt },
  )
}

/** Makes `keys` the uploads that a record shows, refusing any that is not this business's upload for this use. */
export const hold = async (businessId: string, holderId: string, use: MediaUse, keys: string[]): Promise<void> => {
  await release(businessId, holderId, sweepTime(use))
  const { matchedCount } = await Media.updateMany(
    { _id: { $in: keys }, business_id: businessId, use },
    { $addToSet: { holders: holderId }, run_at: null },
  )
  if (matchedCount !== new Set(keys).size) {
    throw invalid(use === 'logo' ? 'logo_key' : 'photo_keys', 'stock.unknown_photo')
  }
}

/** Whether a key is a business's own upload, other than a customer's private photo. */
export const isPublicUpload = async (businessId: string, key: string): Promise<boolean> =>
  Boolean(await Media.exists({ _id: key, business_id: businessId, use: { $ne: 'appraisal' } }))

/**
 * Keeps an upload for good: a Story is never deleted, and even a cancelled one shows its picture
 * and can be scheduled again.
 */
export const holdForStories = async (key: string): Promise<void> => {
  await Media.updateOne({ _id: key }, { $addToSet: { holders: 'stories' }, run_at: null })
}

/** The media job: deletes an upload that nothing holds. */
export const sweep = async ({ _id, business_id, use }: MediaRow): Promise<void> => {
  const unused = await transact(business_id, async () => {
    const { deletedCount } = await Media.deleteOne({ _id, holders: { $size: 0 } })
    await Media.updateOne({ _id }, { run_at: null })
    return deletedCount > 0
  })
  if (unused) {
    await Promise.all((Object.keys(SIZES) as Size[]).map((size) => rm(mediaPath(_id, use, size), { force: true })))
  }
}
