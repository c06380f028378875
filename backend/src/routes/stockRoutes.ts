import { IMPORT_LIMITS, mediaApi, stockFileApi, vehicleApi, visitorUpload } from '@forecourt/contract'
import { PHOTO_LIMITS } from '@forecourt/rules'
import * as mediaController from '@/controllers/mediaController'
import * as stockFileController from '@/controllers/stockFileController'
import * as vehicleController from '@/controllers/vehicleController'
import { endpoint } from './endpoint'

export default [
  endpoint(visitorUpload, mediaController.uploadAsVisitor, {
    fileBytes: PHOTO_LIMITS.appraisal.bytes,
    when: ({ query }) => 'storefront' in query,
  }),
  endpoint(mediaApi.upload, mediaController.upload, { fileBytes: PHOTO_LIMITS.vehicle.bytes, slow: true }),
  endpoint(stockFileApi.import, stockFileController.importFile, { fileBytes: IMPORT_LIMITS.bytes, slow: true }),
  endpoint(stockFileApi.export, stockFileController.exportFile),
  endpoint(vehicleApi.list, vehicleController.list),
  endpoint(vehicleApi.create, vehicleController.create),
  endpoint(vehicleApi.read, vehicleController.read),
  endpoint(vehicleApi.change, vehicleController.change),
  endpoint(vehicleApi.remove, vehicleController.remove),
  endpoint(vehicleApi.setStatus, vehicleController.setStatus),
]
