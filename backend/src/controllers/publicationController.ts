import type { channelApi, metaFeedApi, publicationApi } from '@forecourt/contract'
import * as FeedService from '@/services/publications/FeedService'
import { META_FEED } from '@/services/publications/metaFeed'
import { PLAIN_FEED } from '@/services/publications/plainFeed'
import * as PublicationService from '@/services/publications/PublicationService'
import type { Handler } from './handler'

export const list: Handler<typeof publicationApi.list> = ({ caller, query }) => PublicationService.list(caller, query)

export const create: Handler<typeof publicationApi.create> = ({ caller, body }) =>
  PublicationService.create(caller, body)

export const retry: Handler<typeof publicationApi.retry> = ({ caller, params }) =>
  PublicationService.retry(caller, params.id)

export const confirm: Handler<typeof publicationApi.confirm> = ({ caller, params }) =>
  PublicationService.confirm(caller, params.id)

export const takeDown: Handler<typeof publicationApi.takeDown> = ({ caller, params }) =>
  PublicationService.takeDown(caller, params.id)

export const feed: Handler<typeof channelApi.feed> = ({ params }) => FeedService.read(params.token, PLAIN_FEED)

export const metaFeed: Handler<typeof metaFeedApi.read> = ({ params }) => FeedService.read(params.token, META_FEED)

export const feedGaps: Handler<typeof metaFeedApi.gaps> = ({ caller, query }) => FeedService.gaps(caller, query)
