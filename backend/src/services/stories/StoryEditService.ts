import { isDeepStrictEqual } from 'node:util'
import type { BodyOf, Story as StoryView, storyApi, StoryDesign } from '@forecourt/contract'
import { askedWallClock, changesWith, instantAt, moveWithSeries, type WallClock, wallClockOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Story, { type StoryRow } from '@/models/Story'
import * as ChannelService from '@/services/channels/ChannelService'
import type { Caller } from '@/services/core/scope'
import { requireFree, requireState, requireTime } from './checks'
import { redesign } from './design'
import * as StoryService from './StoryService'
import { announceAll, enqueue, findAll, type Move, addToHistory, OPEN } from './storyWrites'

type Reach = BodyOf<typeof storyApi.cancel>

/** A failed Story recovers by itself, so by default its other channels are left alone. */
const reachesAllChannels = (story: StoryRow, reach: Reach): boolean => reach.all_channels ?? story.state !== 'failed'

/** A Story, followed by the others that a change to it reaches and that can still go out. */
export const inReach = async (story: StoryRow, reach: Reach): Promise<StoryRow[]> => {
  const { _id, business_id, vehicle_id, group_id, series_id, scheduled_at } = story
  if (!group_id && !series_id) {
    return [story]
  }
  const linked = await findAll({
    business_id,
    vehicle_id,
    scheduled_at: reach.scope === 'following' ? { $gte: scheduled_at } : scheduled_at,
    _id: { $ne: _id },
    series_id,
    ...OPEN,
  })
  const all_channels = reachesAllChannels(story, reach)
  return [story, ...linked.filter((other) => changesWith(story, other, { scope: reach.scope, all_channels }))]
}

const requireRoom = async (businessId: string, moves: Move[]): Promise<void> => {
  for (const channel of await ChannelService.allOf(businessId)) {
    const onChannel = moves.filter(({ story }) => story.channel_id === channel._id)
    if (onChannel.length > 0) {
      await requireFree(
        channel,
        onChannel.map(({ story, at }) => ({ ...story, scheduled_at: at })),
      )
    }
  }
}

/** Stopped Stories stay stopped, but take their new time, so that Restore puts them back in step with the rest. */
const moveStopped = async (moves: Move[], why: (at: Date) => Wording): Promise<void> => {
  if (moves.length > 0) {
    const writes = moves.map(({ story, at, wall_clock }) => ({
      updateOne: {
        filter: { _id: story._id },
        update: { $set: { scheduled_at: at, wall_clock }, ...addToHistory('moved', why(at)) },
      },
    }))
    await Story.bulkWrite(writes)
    await announceAll(
      moves.map(({ story }) => story),
      'failed',
    )
  }
}

const move = async (caller: Caller, story: StoryRow, to: Date, reached: StoryRow[]): Promise<void> => {
  const zone = caller.business.time_zone
  const asked = (one: StoryRow): WallClock => askedWallClock(one.scheduled_at, one.wall_clock, zone)
  const shift = { from: asked(story), to: wallClockOf(to, zone) }
  const moves = reached.map((one): Move => {
    const wall_clock = moveWithSeries(asked(one), shift)
    // The Story and its group take the very instant, which the wall clock cannot tell in an hour that happens twice.
    const sharesTime = one.scheduled_at.getTime() === story.scheduled_at.getTime()
    return { story: one, at: requireTime(sharesTime ? to : instantAt(wall_clock, zone)), wall_clock }
  })
  const scheduled = moves.filter((one) => one.story.state === 'scheduled')
  const stopped = moves.filter((one) => one.story.state === 'failed')
  const why = (at: Date): Wording => ({
    key: 'stories.moved_by',
    values: { name: caller.member.name, when: { instant: at } },
  })
  await requireRoom(story.business_id, scheduled)
  await enqueue(scheduled, 'moved', why)
  await moveStopped(stopped, why)
}

/** Sets only the parts that were sent, so that the rest of a series keeps its own. Gives the Stories that changed. */
const changeDesign = async (
  caller: Caller,
  story: StoryRow,
  change: Partial<StoryDesign>,
  reached: StoryRow[],
): Promise<string[]> => {
  const parts = Object.entries(change)
  const differs = ({ design }: StoryRow): boolean =>
    parts.some(([name, value]) => !isDeepStrictEqual(design[name as keyof StoryDesign], value))
  const changedIds = reached.filter(differs).map(({ _id }) => _id)
  if (changedIds.length > 0) {
    const car = await StoryService.carOf(story)
    await redesign({ businessId: story.business_id, car, before: story.design, change })
    await Story.updateMany(
      { _id: { $in: changedIds } },
      {
        $set: Object.fromEntries(parts.map(([name, value]) => [`design.${name}`, value])),
        ...addToHistory('redesigned', { key: 'stories.redesigned_by', values: { name: caller.member.name } }),
      },
    )
    await announceAll(reached, story.state)
  }
  return changedIds
}

/** Moves or redesigns a Story. A failed one can be redesigned before it is tried again. */
export const change = async (
  caller: Caller,
  id: string,
  { scheduled_at, design = {}, ...reach }: BodyOf<typeof storyApi.change>,
): Promise<StoryView> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'scheduled', 'failed')
  const reached = await inReach(story, reach)
  if (scheduled_at && Date.parse(scheduled_at) !== story.scheduled_at.getTime()) {
    requireState(story, 'scheduled')
    await move(caller, story, new Date(scheduled_at), reached)
  }
  const redesignedIds = await changeDesign(caller, story, design, reached)
  if (!reachesAllChannels(story, reach)) {
    // With a design of its own, it is no longer the same Story as on the other channels.
    await Story.updateMany({ _id: { $in: redesignedIds } }, { group_id: null })
  }
  return StoryService.read(caller, id)
}
