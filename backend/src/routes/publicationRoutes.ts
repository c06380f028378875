import { channelApi, metaFeedApi, publicationApi } from '@forecourt/contract'
import * as publicationController from '@/controllers/publicationController'
import { endpoint } from './endpoint'

export default [
  endpoint(publicationApi.list, publicationController.list),
  endpoint(publicationApi.create, publicationController.create),
  endpoint(publicationApi.retry, publicationController.retry),
  endpoint(publicationApi.confirm, publicationController.confirm),
  endpoint(publicationApi.takeDown, publicationController.takeDown),
  endpoint(channelApi.feed, publicationController.feed, { rate: 'program' }),
  endpoint(metaFeedApi.read, publicationController.metaFeed, { rate: 'program' }),
  endpoint(metaFeedApi.gaps, publicationController.feedGaps),
]
