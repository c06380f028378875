import type { Media, Photo } from '@forecourt/contract'
import { DAY } from '@forecourt/rules'
import { dataPath } from '@/config/env.config'
import type { MediaUse } from '@/models/Media'
import { publicUrl } from '@/utils/links'
import { sameSecret, signature } from '@/utils/secrets'

/** The longest side of each size, in pixels. */
export const SIZES = { large: 1920, medium: 800, thumb: 320 } as const
export type Size = keyof typeof SIZES

const PRIVATE_PATH = /^\/\w{2}\/([\w-]{36})-\w+\.jpg$/

/** The folder that anyone may read, or the one that needs a signed address. */
export const mediaFolder = (shelf: 'public' | 'private'): string => dataPath('media', shelf)

const nameOf = (key: string, use: MediaUse, size: Size): string => `${key.slice(0, 2)}/${key}-${size}.${use === 'logo' ? 'png' : 'jpg'}`

/** Where one size of an upload is stored. */
export const mediaPath = (key: string, use: MediaUse, size: Size): string => `${mediaFolder(use === 'appraisal' ? 'private' : 'public')}/${nameOf(key, use, size)}`

/** Where one size of an upload is served. An appraisal's needs a proof after it. */
export const mediaUrl = (key: string, use: MediaUse, size: Size): string => publicUrl(`/${use === 'appraisal' ? 'private-media' : 'media'}/${nameOf(key, use, size)}`)

/** It lasts one to two days, and stays the same for a day so that the picture caches. */
const proofOf = (key: string): string => {
  const until = (Math.floor(Date.now() / DAY) + 2) * DAY
  return `?until=${until}&proof=${signature(`photo ${key} ${until}`)}`
}

/** Whether `presentMedia` made this private address, and it has not expired. */
export const isProven = (path: string, until: string, proof: string): boolean => {
  const key = PRIVATE_PATH.exec(path)?.[1]
  return key !== undefined && Number(until) > Date.now() && sameSecret(proof, signature(`photo ${key} ${until}`))
}

/** An upload as the API shows it. */
export const presentMedia = (key: string, use: MediaUse): Media => {
  const proof = use === 'appraisal' ? proofOf(key) : ''
  return { storage_key: key, url: mediaUrl(key, use, 'large') + proof, medium_url: mediaUrl(key, use, 'medium') + proof, thumb_url: mediaUrl(key, use, 'thumb') + proof }
}

/** A record's photos as the API shows them. */
export const presentPhotos = (keys: string[], use: MediaUse): Photo[] => keys.map((key, position) => Object.assign(presentMedia(key, use), { position }))
