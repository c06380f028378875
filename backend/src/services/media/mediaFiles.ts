import type { Media, Photo } from '@forecourt/contract'
import { DAY } from '@forecourt/rules'
import { dataPath } from '@/config/env.config'
import type { MediaUse } from '@/models/Media'
import { found } from '@/utils/AppError'
import { publicUrl } from '@/utils/links'
import { sameSecret, signature } from '@/utils/secrets'

/** The longest side of each size, in pixels. */
export const SIZES = { large: 1920, medium: 800, thumb: 320 } as const
export type Size = keyof typeof SIZES

const PRIVATE_PATH = /^\/\w{2}\/([\w-]{36})-\w+\.jpg$/

/** The folder that anyone may read, or the one that needs a signed address. */
export const mediaFolder = (access: 'public' | 'private'): string => dataPath('media', access)

/** The part of a file's name that is the same for all sizes of an upload, and the part that is not. */
const stemOf = (key: string): string => `${key.slice(0, 2)}/${key}`
const endingOf = (use: MediaUse, size: Size): string => `-${size}.${use === 'logo' ? 'png' : 'jpg'}`

const stemUrl = (key: string, use: MediaUse): string =>
  publicUrl(`/${use === 'appraisal' ? 'private-media' : 'media'}/${stemOf(key)}`)

/** Where one size of an upload is stored. */
export const mediaPath = (key: string, use: MediaUse, size: Size): string =>
  `${mediaFolder(use === 'appraisal' ? 'private' : 'public')}/${stemOf(key)}${endingOf(use, size)}`

/** Where one size of an upload is served. An appraisal's needs a proof after it. */
export const mediaUrl = (key: string, use: MediaUse, size: Size): string => stemUrl(key, use) + endingOf(use, size)

/**
 * The signature that opens a private photo.
 * It lasts one to two days, and stays the same for a day so that browsers can cache the photo.
 */
const proofOf = (key: string): string => {
  const until = (Math.floor(Date.now() / DAY) + 2) * DAY
  return `?until=${until}&proof=${signature(`photo ${key} ${until}`)}`
}

/** Whether `presentPhotos` made this private address, and it has not expired. */
export const isProven = (path: string, until: string, proof: string): boolean => {
  const key = PRIVATE_PATH.exec(path)?.[1]
  return key !== undefined && Number(until) > Date.now() && sameSecret(proof, signature(`photo ${key} ${until}`))
}

/** A record's photos as the API shows them. */
export const presentPhotos = (keys: string[], use: MediaUse): Photo[] => {
  return keys.map((storage_key, position) => {
    const stem = stemUrl(storage_key, use)
    const proof = use === 'appraisal' ? proofOf(storage_key) : ''
    return {
      storage_key,
      position,
      url: stem + endingOf(use, 'large') + proof,
      medium_url: stem + endingOf(use, 'medium') + proof,
      thumb_url: stem + endingOf(use, 'thumb') + proof,
    }
  })
}

/** An upload as the API shows it. */
export const presentMedia = (key: string, use: MediaUse): Media => {
  const { position, ...media } = found(presentPhotos([key], use)[0])
  return media
}
