import { copyFile, mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'
import { v5 as namedUuid } from 'uuid'
import Media from '@/models/Media'
import { now } from '@/utils/clock'
import { mediaPath, type Size, SIZES } from './mediaFiles'

/*
 * A car in stock shows copies of an appraisal's photos, which outlive the customer's erasure.
 * Each step is safe to repeat.
 */

/** The key of a private photo's public copy. */
export const keyOf = (privateKey: string): string => namedUuid('public copy', privateKey)

/** Adds the copies' rows, for a car to hold in the same transaction. */
export const register = async (privateKeys: string[]): Promise<void> => {
  for (const { _id, business_id, width, height } of await Media.find({ _id: { $in: privateKeys } }).lean()) {
    const copy = { business_id, use: 'vehicle', width, height, run_at: now() }
    await Media.updateOne({ _id: keyOf(_id) }, { $setOnInsert: copy }, { upsert: true })
  }
}

/** Writes the copies' files. */
export const writeFiles = async (privateKeys: string[]): Promise<void> => {
  for (const key of privateKeys) {
    await mkdir(dirname(mediaPath(keyOf(key), 'vehicle', 'large')), { recursive: true })
    const copySize = (size: Size): Promise<void> =>
      copyFile(mediaPath(key, 'appraisal', size), mediaPath(keyOf(key), 'vehicle', size))
    await Promise.all((Object.keys(SIZES) as Size[]).map(copySize))
  }
}
