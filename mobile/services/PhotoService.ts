import { type Media, mediaApi } from '@forecourt/contract'
import debounce from 'lodash.debounce'
import { t } from '@/lang/i18n'
import { type DraftPhoto, type Upload, useUploads } from '@/stores/uploads'
import { keptFile } from '@/utils/keptPhotos'
import { upload, type UploadFile } from './api'
import { ApiError } from './ApiError'

export type UploadedPhoto = DraftPhoto & Required<Pick<DraftPhoto, 'uploaded'>>

/** An upload that has made no progress for this long is given up, so that it does not hold up the outbox. */
const STALL_TIMEOUT = 30_000

const started = new Map<string, Promise<UploadedPhoto>>()
/** One at a time: on a weak signal, some photos arrive instead of all timing out. */
let lastUpload: Promise<unknown> = Promise.resolve()

const report = (id: string, state: Upload | undefined): void => useUploads.setState({ [id]: state })

const uploadUnlessStalled = async ({ id, use }: DraftPhoto, file: UploadFile): Promise<Media> => {
  const stall = new AbortController()
  const abortIfStalled = debounce(() => stall.abort(), STALL_TIMEOUT)
  const onProgress = (share: number): void => {
    abortIfStalled()
    report(id, { share })
  }
  abortIfStalled()
  try {
    return await upload(mediaApi.upload, file, { query: { use }, key: id, signal: stall.signal, onProgress })
  } catch (error) {
    throw stall.signal.aborted ? ApiError.timedOut() : error
  } finally {
    abortIfStalled.cancel()
  }
}

const transfer = async (photo: DraftPhoto): Promise<UploadedPhoto> => {
  const { id, name } = photo
  try {
    const file = await keptFile(id, name)
    if (!file) {
      throw new ApiError({ code: 'photo_lost', message: t('stock.photoLost', { file: name }) })
    }
    const { storage_key, thumb_url } = await uploadUnlessStalled(photo, file)
    report(id, undefined)
    return { ...photo, uploaded: { storage_key, thumb_url } }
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
  const sending = lastUpload.then(() => transfer(photo))
  started.set(id, sending)
  lastUpload = sending.catch(() => undefined)
  return sending
}
