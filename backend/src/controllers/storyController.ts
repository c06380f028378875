import type { storyApi } from '@forecourt/contract'
import * as ArtworkService from '@/services/stories/ArtworkService'
import * as StoryActionService from '@/services/stories/StoryActionService'
import * as QuietDayService from '@/services/stories/QuietDayService'
import * as RestoreService from '@/services/stories/RestoreService'
import * as ResultService from '@/services/stories/ResultService'
import * as ScheduleService from '@/services/stories/ScheduleService'
import * as StoryEditService from '@/services/stories/StoryEditService'
import * as StoryService from '@/services/stories/StoryService'
import * as WeekService from '@/services/stories/WeekService'
import type { Handler } from './handler'

export const list: Handler<typeof storyApi.list> = ({ caller, query }) => StoryService.list(caller, query)

export const read: Handler<typeof storyApi.read> = ({ caller, params }) => StoryService.read(caller, params.id)

export const preview: Handler<typeof storyApi.preview> = ({ caller, body }) => ArtworkService.preview(caller, body)

export const artwork: Handler<typeof storyApi.artwork> = ({ params, query }) =>
  ArtworkService.serve(params.key, query.size)

export const suggest: Handler<typeof storyApi.suggest> = ({ caller, query }) =>
  WeekService.suggest(caller.business, query)

export const results: Handler<typeof storyApi.results> = ({ caller, query }) => ResultService.read(caller, query)

export const quietDays: Handler<typeof storyApi.quietDays> = async ({ caller }) => ({
  dates: await QuietDayService.datesOf(caller.business._id),
})

export const setQuietDay: Handler<typeof storyApi.setQuietDay> = async ({ caller, body }) => ({
  dates: await QuietDayService.set(caller, body),
})

export const create: Handler<typeof storyApi.create> = ({ caller, body }) => ScheduleService.create(caller, body)

export const createMany: Handler<typeof storyApi.createMany> = ({ caller, body }) =>
  ScheduleService.createMany(caller, body)

export const change: Handler<typeof storyApi.change> = ({ caller, params, body }) =>
  StoryEditService.change(caller, params.id, body)

export const cancel: Handler<typeof storyApi.cancel> = ({ caller, params, body, commit }) =>
  StoryActionService.cancel(caller, params.id, body, commit)

export const retry: Handler<typeof storyApi.retry> = ({ caller, params, body }) =>
  StoryActionService.retry(caller, params.id, body)

export const share: Handler<typeof storyApi.share> = ({ caller, params }) => StoryActionService.share(caller, params.id)

export const confirm: Handler<typeof storyApi.confirm> = ({ caller, params }) =>
  StoryActionService.confirm(caller, params.id)

export const dismiss: Handler<typeof storyApi.dismiss> = ({ caller, params }) =>
  StoryActionService.dismiss(caller, params.id)

export const dismissAll: Handler<typeof storyApi.dismissAll> = ({ caller }) => StoryActionService.dismissAll(caller)

export const restore: Handler<typeof storyApi.restore> = ({ caller, body }) => RestoreService.restore(caller, body)
