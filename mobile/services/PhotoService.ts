import { mediaApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { type DraftPhoto, type Upload, useUploads } from '@/stores/uploads'
import { keptFile } from '@/utils/keptPhotos'
import { upload } from './api'
import { ApiError } from './ApiError'

export type UploadedPhoto = Required<DraftPhoto>

const started = new Map<string, Promise<UploadedPhoto>>()
/** One at a time: on a weak signal, some photos arrive instead of all timing out. */
let turn: Promise<unknown> = Promise.resolve()

const report = (id: string, state: Upload | undefined): void => useUploads.setState({ [id]: state })

const transfer = async ({ id, name }: DraftPhoto): Promise<UploadedPhoto> => {
  try {
    const file = await keptFile(id, name)
    if (!file) {
      throw new ApiError({ code: 'photo_lost', message: t('stock.photoLost', { file: name }) })
    }
    const { storage_key, thumb_url } = await upload(mediaApi.upload, file, {
      key: id,
      onProgress: (share) => report(id, { share }),
    })
    report(id, undefined)
    return { id, name, uploaded: { storage_key, thumb_url } }
  } catch (thrown) {
    const error = ApiError.from(thrown)
    started.delete(id)
    report(id, { share: 0, failure: { message: error.message, passing: error.isPassing } })
    throw error
  }
}

/** Uploads a kept photo, once however many ask. */
export const send = (photo: DraftPhoto): Promise<UploadedPhoto> => {
  const { id, uploaded } = photo
  const known = uploaded ? Promise.resolve({ ...photo, uploaded }) : started.get(id)
  if (known) {
    return known
  }
  report(id, { share: 0 })
  const sending = turn.then(() => transfer(photo))
  started.set(id, sending)
  turn = sending.catch(() => undefined)
  return sending
}
