import {
  type BodyOf,
  DEFAULT_STORY_DESIGN,
  type ResponseOf,
  type Story as StoryView,
  type storyApi,
} from '@forecourt/contract'
import {
  after,
  expandRepeat,
  MINUTE,
  nearbyStoryTimes,
  STORY_LIMITS,
  type StorySeries,
  type WallClock,
} from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import type { ChannelRow } from '@/models/Channel'
import { newId } from '@/models/fields'
import Story, { type StoryRow } from '@/models/Story'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { now } from '@/utils/clock'
import { dateRefusal, readyChannels, requireFree, requireTime } from './checks'
import { redesign, requireShowable } from './design'
import * as QuietDayService from './QuietDayService'
import * as StoryService from './StoryService'
import { announceAll, drawingTime } from './storyWrites'

type NewStory = BodyOf<typeof storyApi.create>
type Draft = Pick<StoryRow, 'vehicle_id' | 'scheduled_at' | 'design' | 'series_id'> & { wall_clock?: WallClock }

const NEARBY = STORY_LIMITS.nearbyMinutes * MINUTE

/** Stores each draft once for each channel, so that each channel's Story posts, fails and recovers by itself. */
const add = async (caller: Caller, channels: ChannelRow[], drafts: Draft[]): Promise<StoryView[]> => {
  const history = [
    { at: now(), kind: 'scheduled', wording: { key: 'stories.scheduled_by', values: { name: caller.member.name } } },
  ]
  const shared = { ...inBusiness(caller), history, created_by_member_id: caller.member._id }
  const stories = drafts.flatMap((draft) => {
    const group_id = channels.length > 1 ? newId() : null
    const fields = { ...shared, ...draft, group_id, run_at: drawingTime(draft.scheduled_at) }
    return channels.map((channel) => new Story({ ...fields, channel_id: channel._id }).toObject())
  })
  for (const channel of channels) {
    const onChannel = stories.filter(({ channel_id }) => channel_id === channel._id)
    await requireFree(channel, onChannel)
  }
  await Story.insertMany(stories, { lean: true })
  await announceAll(stories, 'scheduled')
  return StoryService.present(caller, stories)
}

const timesOf = async (business: BusinessRow, { scheduled_at = '', repeat }: NewStory): Promise<StorySeries> => {
  if (!repeat) {
    return { instants: [requireTime(scheduled_at)], wallClocks: [], leftOut: 0, onQuietDays: 0, fault: null }
  }
  const quietDays = await QuietDayService.datesOf(business._id)
  const series = expandRepeat(repeat, business.time_zone, now(), quietDays)
  if (series.fault) {
    throw dateRefusal('repeat', series.fault)
  }
  return series
}

const findNearby = async (businessId: string, channels: ChannelRow[], instants: Date[]): Promise<Date[]> => {
  const first = new Date(Math.min(...instants.map(Number)))
  const last = new Date(Math.max(...instants.map(Number)))
  const others = await Story.distinct('scheduled_at', {
    business_id: businessId,
    scheduled_at: { $gte: after(first, -NEARBY), $lte: after(last, NEARBY) },
    channel_id: { $in: channels.map(({ _id }) => _id) },
    state: { $in: ['scheduled', 'posted'] },
  })
  return nearbyStoryTimes(instants, others)
}

/** Schedules one Story, or a series, on one channel or several. */
export const create = async (caller: Caller, input: NewStory): Promise<ResponseOf<typeof storyApi.create>> => {
  const businessId = caller.business._id
  const channels = await readyChannels(businessId, input)
  const car = input.vehicle_id ? await VehicleService.find(businessId, input.vehicle_id) : null
  const design = await redesign({ businessId, car, before: DEFAULT_STORY_DESIGN, change: input.design })
  requireShowable(car, design)
  const { instants, wallClocks, leftOut, onQuietDays } = await timesOf(caller.business, input)
  const nearby = await findNearby(businessId, channels, instants)
  const shared = { vehicle_id: car?._id ?? null, design, series_id: input.repeat ? newId() : null }
  const drafts = instants.map((scheduled_at, index) => ({ ...shared, scheduled_at, wall_clock: wallClocks[index] }))
  return {
    items: await add(caller, channels, drafts),
    left_out: leftOut,
    on_quiet_days: onQuietDays,
    nearby: nearby.map((at) => at.toISOString()),
  }
}

/** Schedules several Stories, all or none. */
export const createMany = async (
  caller: Caller,
  input: BodyOf<typeof storyApi.createMany>,
): Promise<{ items: StoryView[] }> => {
  const businessId = caller.business._id
  const channels = await readyChannels(businessId, input)
  const cars = await StoryService.carsOf(businessId, input.items)
  const drafts: Draft[] = []
  for (const [index, item] of input.items.entries()) {
    const fieldPrefix = `items.${index}.`
    const car = StoryService.carAmong(cars, item)
    const design = await redesign({ businessId, car, before: DEFAULT_STORY_DESIGN, change: item.design, fieldPrefix })
    requireShowable(car, design, fieldPrefix)
    const scheduled_at = requireTime(item.scheduled_at, `${fieldPrefix}scheduled_at`)
    drafts.push({ vehicle_id: car?._id ?? null, design, scheduled_at, series_id: null })
  }
  return { items: await add(caller, channels, drafts) }
}
