import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { after, MINUTE } from '@forecourt/rules'
import { type ArtworkImage, type ArtworkInput, type ArtworkSize, fingerprint, renderJpeg } from '@/artwork'
import { dataPath } from '@/config/env.config'
import Media from '@/models/Media'
import SentPicture, { type Recipe, type SentPictureRow } from '@/models/SentPicture'
import { mediaPath, mediaUrl, type Size } from '@/services/media/mediaFiles'
import { AppError, found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { publicUrl } from '@/utils/links'
import { keyFor, newToken, signature } from '@/utils/secrets'

/**
 * Files are drawn a minute later, so that drawing does not slow the posting of this minute's Stories.
 * One that is fetched sooner is drawn at once.
 */
const DRAW_AFTER = MINUTE

/** A recipe with its storage keys turned into files and addresses, which is what the renderer takes. */
export const inputOf = async ({ photo_key, gallery_keys, logo_key, ...facts }: Recipe): Promise<ArtworkInput> => {
  const uploads = await Media.find(
    { _id: { $in: [photo_key, ...gallery_keys, logo_key ?? ''] } },
    'use width height',
  ).lean()
  const imageOf = (key: string, size: Size = 'large'): ArtworkImage => {
    const { use, width, height } = found(uploads.find(({ _id }) => _id === key))
    return {
      path: mediaPath(key, use, size),
      smallPath: mediaPath(key, use, 'thumb'),
      url: mediaUrl(key, use, size),
      width,
      height,
    }
  }
  return {
    ...facts,
    photo: imageOf(photo_key),
    gallery: gallery_keys.map((key) => imageOf(key, 'medium')),
    logo: logo_key ? imageOf(logo_key) : null,
  }
}

/** Draws a picture. */
export const draw = async (recipe: Recipe, size: ArtworkSize): Promise<Buffer> =>
  renderJpeg(await inputOf(recipe), size)

/** Where a picture is served. */
export const pictureUrl = (key: string): string => publicUrl(`/artwork/${key}.jpg`)

/** The unguessable key of a Story's or a car's picture as it is now; it changes with the picture. */
export const liveKey = (of: 'story' | 'car', id: string, recipe: Recipe): string =>
  [of, id, fingerprint(recipe), signature(`artwork ${of} ${id}`)].join('.')

/** Records what a picture is made from, so that it never changes again, and gives its unguessable key. */
export const keep = async (businessId: string, recipe: Recipe): Promise<string> => {
  const key = keyFor(`picture ${businessId} ${fingerprint(recipe)}`).toString('hex')
  await SentPicture.updateOne(
    { _id: key },
    { $setOnInsert: { business_id: businessId, recipe, run_at: after(now(), DRAW_AFTER) } },
    { upsert: true },
  )
  return key
}

const pathOf = (key: string, size: ArtworkSize): string =>
  dataPath('media', 'stories', key.slice(0, 2), `${key}-${size}.jpg`)

const fileOf = async ({ _id, recipe }: SentPictureRow, size: ArtworkSize): Promise<string> => {
  const file = pathOf(_id, size)
  if (!existsSync(file)) {
    // Moved into place whole, so that no node serves half of it.
    const part = `${file}.${newToken()}`
    await mkdir(dirname(file), { recursive: true })
    await writeFile(part, await draw(recipe, size), { flush: true })
    await rename(part, file)
  }
  return file
}

/**
 * A picture that was kept, or 404.
 * An old one has only its thumbnail stored, which stands in once its photo is gone too.
 */
export const readKept = async (key: string, size: ArtworkSize): Promise<Buffer> => {
  const picture = found(await SentPicture.findById(key).lean())
  const file = await fileOf(picture, size).catch((error: unknown) => {
    const photoIsGone = error instanceof AppError && error.status === 404
    return photoIsGone ? fileOf(picture, 'thumb') : Promise.reject(error)
  })
  return readFile(file)
}

/** Deletes a kept picture and its files. */
export const discard = async (key: string): Promise<void> => {
  await rm(pathOf(key, 'full'), { force: true })
  await rm(pathOf(key, 'thumb'), { force: true })
  await SentPicture.deleteOne({ _id: key })
}

/** A kept picture's job: stores its files, which then outlast the car's photos. */
export const store = async (picture: SentPictureRow): Promise<void> => {
  await fileOf(picture, 'full')
  await fileOf(picture, 'thumb')
  await SentPicture.updateOne({ _id: picture._id }, { run_at: null })
}
