import { appraisalApi, type BodyInput, type Media, type Store, visitorUpload } from '@forecourt/contract'
import { type ApiError, call } from './api'

const RETRY_AFTER_MS = [1000, 3000]

/** Uploads a photo, trying again by itself after a passing fault. */
export const uploadPhoto = async (store: Store, file: File, waits = RETRY_AFTER_MS): Promise<Media> => {
  const body = new FormData()
  body.append('file', file)
  try {
    return await call<typeof visitorUpload>(store, visitorUpload, { query: { storefront: store.slug }, body })
  } catch (error) {
    const [wait, ...later] = waits
    if (!wait || !(error as ApiError).isPassing) {
      throw error
    }
    await new Promise((resolve) => setTimeout(resolve, wait))
    return uploadPhoto(store, file, later)
  }
}

/** Offers a car to the dealer. */
export const submit = (store: Store, body: BodyInput<typeof appraisalApi.submit>): Promise<unknown> =>
  call<typeof appraisalApi.submit>(store, appraisalApi.submit, { body })
