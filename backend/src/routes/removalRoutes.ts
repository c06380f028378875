import { removalApi } from '@forecourt/contract'
import * as removalController from '@/controllers/removalController'
import { endpoint } from './endpoint'

export default [endpoint(removalApi.check, removalController.check, { slow: true })]
