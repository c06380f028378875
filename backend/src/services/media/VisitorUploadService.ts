import { stat } from 'node:fs/promises'
import type { Media as MediaView } from '@forecourt/contract'
import * as LimitService from '@/services/core/LimitService'
import type { Upload } from './decodePhoto'
import * as MediaService from './MediaService'

/** What the stored sizes of a photo can take, however small its file was. */
const LEAST_BYTES = 500 * 1024

/** Stores a visitor's photo for an appraisal, within what one address may send, and one business receive, in a day. */
export const store = async (businessId: string, address: string, upload: Upload): Promise<MediaView> => {
  const counts: LimitService.Count[] = [
    ['uploadsFromAddress', address],
    ['uploadsToBusiness', businessId],
  ]
  const bytes = Math.max((await stat(upload.path)).size, LEAST_BYTES)
  await LimitService.spend(counts, bytes)
  return MediaService.store(businessId, 'appraisal', upload).catch(async (error: unknown) => {
    await LimitService.refund(counts, bytes)
    throw error
  })
}
