import { isDeepStrictEqual } from 'node:util'
import {
  type BodyOf,
  DEFAULT_STORY_DESIGN,
  type ResponseOf,
  type Story as StoryView,
  type storyApi,
} from '@forecourt/contract'
import {
  after,
  askedWallClock,
  expandRepeat,
  instantAt,
  MINUTE,
  moveWithSeries,
  nearbyStoryTimes,
  STORY_LIMITS,
  type StorySeries,
  type WallClock,
  wallClockOf,
} from '@forecourt/rules'
import type { ChannelRow } from '@/models/Channel'
import { newId } from '@/models/fields'
import Story, { type StoryRow } from '@/models/Story'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { now } from '@/utils/clock'
import { dateRefusal, readyChannel, requireFree, requireState, requireTime } from './checks'
import { redesign, requireShowable } from './design'
import * as StoryService from './StoryService'
import { announceAll, findAll, type Move, noting, OPEN, drawingTime, enqueue } from './storyWrites'

type NewStory = BodyOf<typeof storyApi.create>
type Draft = Pick<StoryRow, 'vehicle_id' | 'scheduled_at' | 'design' | 'series_id'> & { wall_clock?: WallClock }

const NEARBY = STORY_LIMITS.nearbyMinutes * MINUTE

const add = async (caller: Caller, channel: ChannelRow, drafts: Draft[]): Promise<StoryView[]> => {
  const history = [
    { at: now(), kind: 'scheduled', wording: { key: 'stories.scheduled_by', values: { name: caller.member.name } } },
  ]
  const shared = { ...inBusiness(caller), channel_id: channel._id, history, created_by_member_id: caller.member._id }
  const stories = drafts.map((draft) =>
    new Story({ ...draft, ...shared, run_at: drawingTime(draft.scheduled_at) }).toObject(),
  )
  await requireFree(channel, stories)
  await Story.insertMany(stories, { lean: true })
  await announceAll(stories, 'scheduled')
  return StoryService.present(caller, stories)
}

const timesOf = ({ scheduled_at = '', repeat }: NewStory, zone: string): Omit<StorySeries, 'fault'> => {
  if (!repeat) {
    return { instants: [requireTime(scheduled_at)], wallClocks: [], leftOut: 0 }
  }
  const series = expandRepeat(repeat, zone, now())
  if (series.fault) {
    throw dateRefusal('repeat', series.fault)
  }
  return series
}

const findNearby = async ({ _id, business_id }: ChannelRow, instants: Date[]): Promise<Date[]> => {
  const times = instants.map(Number)
  const period = {
    $gte: after(new Date(Math.min(...times)), -NEARBY),
    $lte: after(new Date(Math.max(...times)), NEARBY),
  }
  const filter = {
    business_id,
    scheduled_at: period,
    channel_id: _id,
    state: { $in: ['scheduled', 'posted'] },
  } as const
  return nearbyStoryTimes(instants, await Story.distinct('scheduled_at', filter))
}

/** Schedules one Story, or a series. */
export const create = async (caller: Caller, input: NewStory): Promise<ResponseOf<typeof storyApi.create>> => {
  const channel = await readyChannel(caller.business._id, input.channel_id)
  const businessId = caller.business._id
  const car = input.vehicle_id ? await VehicleService.find(businessId, input.vehicle_id) : null
  const design = await redesign({ businessId, car, before: DEFAULT_STORY_DESIGN, change: input.design })
  requireShowable(car, design)
  const shared = {
    vehicle_id: car?._id ?? null,
    design,
    series_id: input.repeat ? newId() : null,
  }
  const { instants, wallClocks, leftOut } = timesOf(input, caller.business.time_zone)
  const nearby = await findNearby(channel, instants)
  const items = await add(
    caller,
    channel,
    instants.map((scheduled_at, index) => ({ ...shared, scheduled_at, wall_clock: wallClocks[index] })),
  )
  return { items, left_out: leftOut, nearby: nearby.map((at) => at.toISOString()) }
}

/** Schedules several Stories, all or none. */
export const createMany = async (
  caller: Caller,
  { channel_id, items }: BodyOf<typeof storyApi.createMany>,
): Promise<{ items: StoryView[] }> => {
  const channel = await readyChannel(caller.business._id, channel_id)
  const cars = await StoryService.carsOf(caller.business._id, items)
  const drafts: Draft[] = []
  for (const [index, item] of items.entries()) {
    const at = `items.${index}.`
    const car = StoryService.carAmong(cars, item)
    const design = await redesign({
      businessId: caller.business._id,
      car,
      before: DEFAULT_STORY_DESIGN,
      change: item.design,
      at,
    })
    requireShowable(car, design, at)
    const scheduled_at = requireTime(item.scheduled_at, `${at}scheduled_at`)
    drafts.push({ vehicle_id: car?._id ?? null, design, scheduled_at, series_id: null })
  }
  return { items: await add(caller, channel, drafts) }
}

/** A Story alone, or with the later ones of its series that can still go out. */
export const inScope = async (story: StoryRow, scope: 'one' | 'following'): Promise<StoryRow[]> => {
  const { business_id, vehicle_id, series_id, scheduled_at } = story
  return [
    story,
    ...(scope === 'following' && series_id
      ? await findAll({ business_id, vehicle_id, scheduled_at: { $gt: scheduled_at }, series_id, ...OPEN })
      : []),
  ]
}

const move = async (caller: Caller, story: StoryRow, to: Date, all: StoryRow[]): Promise<void> => {
  const zone = caller.business.time_zone
  const asked = (one: StoryRow): WallClock => askedWallClock(one.scheduled_at, one.wall_clock, zone)
  const shift = { from: asked(story), to: wallClockOf(to, zone) }
  const moves = all
    .filter(({ state }) => state === 'scheduled')
    .map((one): Move => {
      const wall_clock = moveWithSeries(asked(one), shift)
      return { story: one, at: requireTime(one === story ? to : instantAt(wall_clock, zone)), wall_clock }
    })
  await requireFree(
    await ChannelService.find(story.business_id, story.channel_id),
    moves.map(({ story: one, at }) => ({ ...one, scheduled_at: at })),
  )
  await enqueue(moves, 'moved', (at) => ({
    key: 'stories.moved_by',
    values: { name: caller.member.name, when: { instant: at } },
  }))
}

/** Moves or redesigns a Story. A failed one can be redesigned before it is tried again. */
export const change = async (
  caller: Caller,
  id: string,
  { scheduled_at, design, scope }: BodyOf<typeof storyApi.change>,
): Promise<StoryView> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'scheduled', 'failed')
  const all = await inScope(story, scope)
  if (scheduled_at && Date.parse(scheduled_at) !== story.scheduled_at.getTime()) {
    await move(caller, requireState(story, 'scheduled'), new Date(scheduled_at), all)
  }
  const changes = Object.entries(design ?? {})
  const differing = all.filter((one) =>
    changes.some(([name, value]) => !isDeepStrictEqual(one.design[name as keyof StoryRow['design']], value)),
  )
  if (differing.length > 0) {
    const car = await StoryService.carOf(story)
    await redesign({ businessId: story.business_id, car, before: story.design, change: design })
    await Story.updateMany(
      { _id: { $in: differing.map(({ _id }) => _id) } },
      {
        $set: Object.fromEntries(changes.map(([name, value]) => [`design.${name}`, value])),
        ...noting('redesigned', { key: 'stories.redesigned_by', values: { name: caller.member.name } }),
      },
    )
    await announceAll(all, story.state)
  }
  return StoryService.read(caller, id)
}
