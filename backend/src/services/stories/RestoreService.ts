import type { BodyOf, ResponseOf, storyApi } from '@forecourt/contract'
import { offerStoryTimes, STORY_LIMITS, storyTimeFault } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import Story, { type StoryRow } from '@/models/Story'
import * as ChannelService from '@/services/channels/ChannelService'
import type { Caller } from '@/services/core/scope'
import { conflict, found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { readyChannel, requireFree, requireTime, takenSlots } from './checks'
import * as QuietDayService from './QuietDayService'
import * as StoryService from './StoryService'
import { announceAll, failAll, findAll, type Move, NO_PHOTO, enqueue } from './storyWrites'

const isAhead = ({ scheduled_at }: StoryRow): boolean => storyTimeFault(scheduled_at, now()) === null

/**
 * Schedules failed Stories again if their time is still far enough ahead.
 * One is dismissed if a new Story has taken its place.
 */
export const restoreAhead = async (
  channel: ChannelRow,
  failed: StoryRow[],
  why: (at: Date) => Wording,
): Promise<number> => {
  const ahead = failed.filter(isAhead)
  const takenIds = new Set((await takenSlots(channel, ahead)).map(({ _id }) => _id))
  const replaced = ahead.filter(({ _id }) => takenIds.has(_id))
  const moves = ahead.filter(({ _id }) => !takenIds.has(_id)).map((story) => ({ story, at: story.scheduled_at }))

  await Story.updateMany({ _id: { $in: [...takenIds] } }, { dismissed: true })
  await announceAll(replaced, 'failed')
  await enqueue(moves, 'restored', why)
  return moves.length
}

/**
 * The stopped Stories that can go out again. One whose car has lost its photos meanwhile fails for that reason instead.
 */
const findRestorable = async (channel: ChannelRow): Promise<StoryRow[]> => {
  const stopped = await findAll(ChannelService.stoppedStories(channel))
  const cars = await StoryService.carsOf(channel.business_id, stopped)
  const hasPhoto = (story: StoryRow): boolean =>
    story.design.template === 'own_picture' || found(StoryService.carAmong(cars, story)).photo_keys.length > 0
  await failAll(
    stopped.filter((story) => !hasPhoto(story)),
    NO_PHOTO,
  )
  return stopped.filter(hasPhoto)
}

const offerTimes = async (
  caller: Caller,
  { _id, business_id }: ChannelRow,
  late: StoryRow[],
): Promise<ResponseOf<typeof storyApi.restore>['too_late']> => {
  const taken = await Story.distinct('scheduled_at', { business_id, channel_id: _id, state: 'scheduled' })
  const offers = offerStoryTimes(
    late.map(({ scheduled_at }) => scheduled_at),
    taken,
    caller.business.time_zone,
    now(),
    await QuietDayService.datesOf(business_id),
  )
  const rows = await Story.find({ _id: { $in: late.map((story) => story._id) } })
    .sort({ scheduled_at: 1, _id: 1 })
    .lean()
  return (await StoryService.present(caller, rows)).map((story, index) => ({
    story,
    suggested_at: found(offers[index]).toISOString(),
  }))
}

/**
 * Restores a channel's stopped Stories that are still ahead or are given a new time, and offers a
 * time for each of the rest.
 */
export const restore = async (
  caller: Caller,
  { channel_id, times = [] }: BodyOf<typeof storyApi.restore>,
): Promise<ResponseOf<typeof storyApi.restore>> => {
  const channel = await readyChannel(caller.business._id, channel_id)
  const left = new Map((await findRestorable(channel)).map((story) => [story._id, story]))
  const why = (at: Date): Wording => ({
    key: 'stories.restored_by',
    values: { name: caller.member.name, when: { instant: at } },
  })

  const moves = times.map(({ id, scheduled_at }, index): Move => {
    const story = left.get(id)
    if (!story) {
      throw conflict('wrong_state', 'stories.not_stopped')
    }
    left.delete(id)
    return { story, at: requireTime(scheduled_at, `times.${index}.scheduled_at`) }
  })
  const restored = await restoreAhead(channel, [...left.values()], why)
  await requireFree(
    channel,
    moves.map(({ story, at }) => ({ ...story, scheduled_at: at })),
  )
  await enqueue(moves, 'restored', why)

  const late = [...left.values()].filter((story) => !isAhead(story)).slice(0, STORY_LIMITS.series)
  return { restored: restored + moves.length, too_late: await offerTimes(caller, channel, late) }
}
