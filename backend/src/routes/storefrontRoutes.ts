import { storefrontApi } from '@forecourt/contract'
import * as storefrontController from '@/controllers/storefrontController'
import { takesGzip } from '@/middlewares/takesGzip'
import { endpoint } from './endpoint'

export default [
  endpoint(storefrontApi.vehicles, storefrontController.gzippedVehicles, { when: takesGzip }),
  endpoint(storefrontApi.vehicles, storefrontController.vehicles),
  endpoint(storefrontApi.vehicle, storefrontController.gzippedVehicle, { when: takesGzip }),
  endpoint(storefrontApi.vehicle, storefrontController.vehicle),
  endpoint(storefrontApi.store, storefrontController.store),
]
