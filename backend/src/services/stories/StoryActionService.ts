import type { BodyOf, Story as StoryView, storyApi } from '@forecourt/contract'
import type { ChannelRow } from '@/models/Channel'
import Story, { type StoryRow } from '@/models/Story'
import { emit } from '@/realtime/events'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import { conflict } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { readyChannel, requireFree, requireState, requireTime } from './checks'
import { requireShowable } from './design'
import * as RecheckService from './RecheckService'
import * as PostingService from './PostingService'
import * as StoryEditService from './StoryEditService'
import * as StoryService from './StoryService'
import { announceState, cancelAll, markPosted, enqueue } from './storyWrites'

type Commit = (work: () => Promise<StoryView>) => Promise<StoryView>

/**
 * Asks about an unconfirmed attempt, and then cancels.
 * A Story that proves live comes back posted, and the rest of its scope is still cancelled.
 */
export const cancel = async (
  caller: Caller,
  id: string,
  reach: BodyOf<typeof storyApi.cancel>,
  commit: Commit,
): Promise<StoryView> => {
  const businessId = caller.business._id
  const asked = await StoryService.find(businessId, id)
  await RecheckService.askBeforeStopping(businessId, { _id: id })
  return commit(async () => {
    const story = await StoryService.find(businessId, id)
    // If the question has just found it live, the cancel is judged by the state that the member saw.
    requireState(story.state === 'posted' ? asked : story, 'scheduled', 'failed')
    const open = (await StoryEditService.inReach(story, reach)).filter(({ state }) => state !== 'posted')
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

/** A Story that a member can post by hand, also after it has failed for want of a confirmation. */
const findByHand = async (caller: Caller, id: string): Promise<{ story: StoryRow; channel: ChannelRow }> => {
  const story = requireState(await StoryService.find(caller.business._id, id), 'scheduled', 'failed')
  const channel = await ChannelService.find(story.business_id, story.channel_id)
  if (!StoryService.isByHand(story, channel)) {
    throw conflict('wrong_state', story.state === 'failed' ? 'stories.is_failed' : 'stories.not_by_hand')
  }
  return { story, channel }
}

/** Notes which picture a member has taken to post, since the car may change before they confirm. */
export const share = async (caller: Caller, id: string): Promise<StoryView> => {
  const { story, channel } = await findByHand(caller, id)
  await Story.updateOne({ _id: id }, { shared: await PostingService.freezeContent(story, channel.connection) })
  return StoryService.read(caller, id)
}

/**
 * "I posted it".
 * One confirmed early moves to now, and one confirmed after its day is taken to have gone out at its time.
 */
export const confirm = async (caller: Caller, id: string): Promise<StoryView> => {
  const { story, channel } = await findByHand(caller, id)
  const sent = story.shared ?? (await PostingService.freezeContent(story, channel.connection))
  const early = story.scheduled_at > now()
  const late = story.error_code === 'missed'
  const posted_at = late && !early ? story.scheduled_at : now()
  await markPosted(
    story,
    { sent, posted_mode: 'manual', posted_at, ...(early && { scheduled_at: posted_at, wall_clock: null }) },
    { key: 'stories.posted_by', values: { name: caller.member.name } },
  )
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
