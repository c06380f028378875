import { IMPORT_LIMITS, leadFileApi } from '@forecourt/contract'
import * as leadFileController from '@/controllers/leadFileController'
import { endpoint } from './endpoint'

export default [
  endpoint(leadFileApi.import, leadFileController.importFile, { fileBytes: IMPORT_LIMITS.bytes, slow: true }),
  endpoint(leadFileApi.export, leadFileController.exportFile),
]
