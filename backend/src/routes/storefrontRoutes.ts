import { storefrontApi } from '@forecourt/contract'
import * as storefrontController from '@/controllers/storefrontController'
import { endpoint } from './endpoint'

export default [
  endpoint(storefrontApi.vehicles, storefrontController.vehicles),
  endpoint(storefrontApi.vehicle, storefrontController.vehicle),
  endpoint(storefrontApi.store, storefrontController.store),
]
