import { storyApi } from '@forecourt/contract'
import * as storyController from '@/controllers/storyController'
import { endpoint } from './endpoint'

export default [
  endpoint(storyApi.list, storyController.list),
  endpoint(storyApi.read, storyController.read),
  endpoint(storyApi.preview, storyController.preview, { slow: true }),
  endpoint(storyApi.artwork, storyController.artwork),
  endpoint(storyApi.suggest, storyController.suggest),
  endpoint(storyApi.results, storyController.results),
  endpoint(storyApi.quietDays, storyController.quietDays),
  endpoint(storyApi.setQuietDay, storyController.setQuietDay),
  endpoint(storyApi.create, storyController.create),
  endpoint(storyApi.createMany, storyController.createMany),
  endpoint(storyApi.change, storyController.change),
  endpoint(storyApi.cancel, storyController.cancel, { slow: true }),
  endpoint(storyApi.retry, storyController.retry),
  endpoint(storyApi.share, storyController.share),
  endpoint(storyApi.confirm, storyController.confirm),
  endpoint(storyApi.dismiss, storyController.dismiss),
  endpoint(storyApi.dismissAll, storyController.dismissAll),
  endpoint(storyApi.restore, storyController.restore),
]
