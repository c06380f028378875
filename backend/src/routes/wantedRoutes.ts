import { wantedApi } from '@forecourt/contract'
import * as wantedController from '@/controllers/wantedController'
import { endpoint } from './endpoint'

export default [
  endpoint(wantedApi.customers, wantedController.customers),
  endpoint(wantedApi.vehicles, wantedController.vehicles),
  endpoint(wantedApi.demand, wantedController.demand),
]
