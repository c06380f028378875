import { PHOTO_LIMITS } from '@forecourt/rules'
import pLimit from 'p-limit'
import sharp, { type Sharp } from 'sharp'
import type { MediaUse } from '@/models/Media'
import { invalid, tooLarge } from '@/utils/AppError'
import { type Size, SIZES } from './mediaFiles'

export interface Upload {
  path: string
  name: string
}

export interface Decoded {
  width: number
  height: number
  sizes: [Size, Buffer][]
}

const FORMATS: Record<MediaUse, string[]> = {
  vehicle: ['jpeg', 'png', 'webp'],
  logo: ['jpeg', 'png', 'webp'],
  appraisal: ['jpeg', 'png'],
}

/** Leaves threads and memory for other requests while a batch of photos arrives. */
const fewAtOnce = pLimit(2)
/** A progressive picture is held whole while it is decoded, at up to six bytes a pixel, however small its file. */
const oneAtOnce = pLimit(1)

// Each file is read once, so libvips's cache would only hold memory.
sharp.cache(false)
// Several pictures are already worked on at once, so more threads for each would only use more memory.
sharp.concurrency(1)

const check = async ({ path, name: file }: Upload, use: MediaUse): Promise<{ isProgressive: boolean }> => {
  const { format, width, height, isProgressive } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw invalid('file', 'stock.not_a_picture', { file })
    })
  if (!FORMATS[use].includes(format)) {
    throw invalid('file', 'stock.wrong_format', { file, format: format.toUpperCase() })
  }
  const most = isProgressive && use === 'appraisal' ? PHOTO_LIMITS.progressivePixels : PHOTO_LIMITS.pixels
  if (width * height > most) {
    throw tooLarge('stock.too_many_pixels', { file, limit: most / 1e6 })
  }
  return { isProgressive }
}

const decode = (upload: Upload, use: MediaUse): Promise<Decoded> =>
  fewAtOnce(async () => {
    const encode = (picture: Sharp, size: Size): Sharp => {
      const resized = picture.resize({
        width: SIZES[size],
        height: SIZES[size],
        fit: 'inside',
        withoutEnlargement: true,
      })
      return use === 'logo' ? resized.png() : resized.flatten({ background: 'white' }).jpeg({ quality: 84 })
    }
    // Some cameras write harmless oddities that the default, "warning", would refuse.
    const upright = sharp(upload.path, { failOn: 'error', autoOrient: true }).toColourspace('srgb')
    const {
      data: large,
      info: { width, height },
    } = await encode(upright, 'large')
      .toBuffer({ resolveWithObject: true })
      .catch(() => {
        throw invalid('file', 'stock.damaged', { file: upload.name })
      })
    // The smaller sizes are made from the large file, because its 8 MB of raw pixels would stay in
    // memory until garbage collection.
    return {
      width,
      height,
      sizes: [
        ['large', large],
        ['medium', await encode(sharp(large), 'medium').toBuffer()],
        ['thumb', await encode(sharp(large), 'thumb').toBuffer()],
      ],
    }
  })

/** Checks that an upload is a whole picture, and makes its sizes: upright, and without metadata. */
export const decodePhoto = async (upload: Upload, use: MediaUse): Promise<Decoded> => {
  const { isProgressive } = await check(upload, use)
  return isProgressive ? oneAtOnce(decode, upload, use) : decode(upload, use)
}
