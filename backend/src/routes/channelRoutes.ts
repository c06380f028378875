import { channelApi } from '@forecourt/contract'
import * as channelController from '@/controllers/channelController'
import { endpoint } from './endpoint'

export default [
  endpoint(channelApi.list, channelController.list),
  endpoint(channelApi.connect, channelController.connect, { slow: true }),
  endpoint(channelApi.disconnect, channelController.disconnect, { slow: true }),
  endpoint(channelApi.check, channelController.check, { slow: true }),
]
