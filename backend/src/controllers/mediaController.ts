import type { mediaApi, visitorUpload } from '@forecourt/contract'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MediaService from '@/services/media/MediaService'
import * as VisitorUploadService from '@/services/media/VisitorUploadService'
import type { Handler } from './handler'

export const upload: Handler<typeof mediaApi.upload> = async ({ caller, query, file, commit }) => {
  const media = await MediaService.store(caller.business._id, query.use, file)
  return commit(async () => media)
}

export const uploadAsVisitor: Handler<typeof visitorUpload> = async ({ query, address, file }) =>
  VisitorUploadService.store((await BusinessService.bySlug(query.storefront))._id, address, file)
