import type { BodyOf, Story as StoryView, storyApi } from '@forecourt/contract'
import Story from '@/models/Story'
import { emit } from '@/realtime/events'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import { conflict } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { readyChannel, requireFree, requireState, requireTime } from './checks'
import { requireShowable } from './design'
import * as RecheckService from './RecheckService'
import * as PostingService from './PostingService'
import * as ScheduleService from './ScheduleService'
import * as StoryService from './StoryService'
import { announceState, cancelAll, markPosted, enqueue } from './storyWrites'

type Commit = (work: () => Promise<StoryView>) => Promise<StoryView>

/** Asks about an attempt in doubt, and then cancels. A Story that proves live comes back posted, and the rest of its scope is still cancelled. */
export const cancel = async (
  caller: Caller,
  id: string,
  { scope }: BodyOf<typeof storyApi.cancel>,
  commit: Commit,
): Promise<StoryView> => {
  const businessId = caller.business._id
  const asked = await StoryService.find(businessId, id)
  await RecheckService.askBeforeStopping(businessId, { _id: id })
  return commit(async () => {
    const story = await StoryService.find(businessId, id)
    requireState(story.state === 'posted' ? asked : story, 'scheduled', 'failed')
    const open = (await ScheduleService.inScope(story, scope)).filter(({ state }) => state !== 'posted')
    await cancelAll(open, { key: 'stories.cancelled_by', values: { name: caller.member.name } })
    return StoryService.read(caller, id)
  })
}

/** Tries a failed Story again: at a new time, else at its own if that is still ahead, else now. */
export const retry = async (
  caller: Caller,
  id: string,
  { scheduled_at }: BodyOf<typeof storyApi.retry>,
): Promise<StoryView> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'failed')
  const channel = await readyChannel(story.business_id, story.channel_id)
  requireShowable(await StoryService.carOf(story), story.design)
  const at = scheduled_at
    ? requireTime(scheduled_at)
    : new Date(Math.max(story.scheduled_at.getTime(), now().getTime()))
  await requireFree(channel, [{ ...story, scheduled_at: at }])
  await enqueue([{ story, at }], 'restored', () => ({
    key: 'stories.restored_by',
    values: { name: caller.member.name, when: { instant: at } },
  }))
  return StoryService.read(caller, id)
}

/** "I posted it", which someone who posts early may also say. */
export const confirm = async (caller: Caller, id: string): Promise<StoryView> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'scheduled')
  const channel = await ChannelService.find(story.business_id, story.channel_id)
  if (!StoryService.isByHand(story, channel)) {
    throw conflict('wrong_state', 'stories.not_by_hand')
  }
  const { sent } = await PostingService.freezeContent(story, channel.connection)
  await markPosted(story, { sent }, { key: 'stories.posted_by', values: { name: caller.member.name } })
  return StoryService.read(caller, id)
}

/** Stops counting a failure. */
export const dismiss = async (caller: Caller, id: string): Promise<StoryView> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'failed')
  await Story.updateOne({ _id: id }, { dismissed: true })
  await announceState(story, 'failed')
  return StoryService.read(caller, id)
}

/** Stops counting every failure of the business's Stories. */
export const dismissAll = async (caller: Caller): Promise<{ dismissed: number }> => {
  const { modifiedCount } = await Story.updateMany(
    { ...inBusiness(caller), state: 'failed', dismissed: false },
    { dismissed: true },
  )
  await emit(caller.business._id, 'stories.changed', { id: caller.business._id })
  return { dismissed: modifiedCount }
}
